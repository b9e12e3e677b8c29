//! When each kind of episode begins and ends. Every function runs under the camera's row lock.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use crate::cameras::LockedCamera;
use crate::error::Result;
use crate::notifications::{Alert, Delivery, create_alerts};
use crate::schema::health_states;
use crate::status::{CardState, Telemetry, is_online};

pub const INACTIVITY_THRESHOLD: TimeDelta = TimeDelta::minutes(30);
/// A camera that is announced offline this soon after a recovery has a flapping link.
const FLAP_DETECTION_PERIOD: TimeDelta = TimeDelta::hours(2);
/// How long a flapping camera must stay in contact, and a card must work, for its episode to end.
const STABLE_DURATION: TimeDelta = TimeDelta::minutes(10);
/// Lowest first.
const BATTERY_THRESHOLDS_PCT: [i32; 2] = [10, 20];
/// Well above the thresholds, so that a level that hovers around one alerts once.
const BATTERY_RECOVERED_PCT: i32 = 30;

#[derive(Clone, PartialEq, Queryable, Selectable, AsChangeset)]
#[diesel(table_name = health_states, treat_none_as_null = true)]
struct HealthState {
    offline_announced_at: Option<DateTime<Utc>>,
    recovery_announced_at: Option<DateTime<Utc>>,
    announced_battery_pct: Option<i32>,
    is_card_fault_announced: bool,
    card_working_since: Option<DateTime<Utc>>,
}

/// Called with each status report.
pub fn check_telemetry(
    connection: &mut PgConnection,
    camera_id: Uuid,
    telemetry: &Telemetry,
    now: DateTime<Utc>,
) -> Result<Vec<Delivery>> {
    update_state(connection, camera_id, now, |state| {
        let battery_alert = telemetry.battery_pct.and_then(|percent| state.track_battery(percent));
        battery_alert.into_iter().chain(state.track_card(telemetry.card, now)).collect()
    })
}

/// Called by the monitor.
pub fn check_connection(
    connection: &mut PgConnection,
    camera: &LockedCamera,
    now: DateTime<Utc>,
) -> Result<Vec<Delivery>> {
    update_state(connection, camera.id, now, |state| {
        Vec::from_iter(state.track_connection(camera, now))
    })
}

fn update_state(
    connection: &mut PgConnection,
    camera_id: Uuid,
    now: DateTime<Utc>,
    track: impl FnOnce(&mut HealthState) -> Vec<Alert>,
) -> Result<Vec<Delivery>> {
    let row = health_states::table.find(camera_id);
    let stored = row.select(HealthState::as_select()).first(connection)?;
    let mut state = stored.clone();
    let alerts = track(&mut state);
    if state != stored {
        diesel::update(row).set(state).execute(connection)?;
    }
    let mut deliveries = Vec::new();
    for alert in alerts {
        deliveries.extend(create_alerts(connection, camera_id, &alert, now)?);
    }
    Ok(deliveries)
}

impl HealthState {
    fn track_connection(&mut self, camera: &LockedCamera, now: DateTime<Utc>) -> Option<Alert> {
        let last_seen = camera.last_seen?;
        let Some(announced_at) = self.offline_announced_at else {
            self.offline_announced_at = (now - last_seen >= INACTIVITY_THRESHOLD).then_some(now);
            return self.offline_announced_at.map(|_| Alert::CameraOffline);
        };

        let is_flapping = self
            .recovery_announced_at
            .is_some_and(|recovered_at| announced_at - recovered_at < FLAP_DETECTION_PERIOD);
        let is_stable = last_seen - camera.online_since? >= STABLE_DURATION;
        if !is_online(last_seen, now) || (is_flapping && !is_stable) {
            return None;
        }
        (self.offline_announced_at, self.recovery_announced_at) = (None, Some(now));
        Some(Alert::CameraOnline)
    }

    fn track_battery(&mut self, percent: i32) -> Option<Alert> {
        if percent >= BATTERY_RECOVERED_PCT {
            self.announced_battery_pct = None;
        }
        let threshold =
            BATTERY_THRESHOLDS_PCT.into_iter().find(|&threshold| percent <= threshold)?;
        if self.announced_battery_pct.is_some_and(|announced| announced <= threshold) {
            return None;
        }
        self.announced_battery_pct = Some(threshold);
        Some(Alert::BatteryLow { percent })
    }

    fn track_card(&mut self, card: CardState, now: DateTime<Utc>) -> Option<Alert> {
        if self.card_working_since.is_some_and(|since| now - since >= STABLE_DURATION) {
            (self.is_card_fault_announced, self.card_working_since) = (false, None);
        }
        let alert = match card {
            CardState::Missing => Alert::CardMissing,
            CardState::Error => Alert::CardError,
            CardState::Ok | CardState::Full => {
                if self.is_card_fault_announced {
                    self.card_working_since.get_or_insert(now);
                }
                return None;
            }
        };
        self.card_working_since = None;
        let was_announced = std::mem::replace(&mut self.is_card_fault_announced, true);
        (!was_announced).then_some(alert)
    }
}
