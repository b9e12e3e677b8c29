//! A link that has a push registration: its preferences and its throttle window.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use super::NotificationKind;
use super::row::NotificationRow;
use crate::error::Result;
use crate::passages::{PassageCategory, RETENTION_PERIOD};
use crate::schema::{detection_states, links, push_registrations};

const THROTTLE_WINDOW: TimeDelta = TimeDelta::seconds(60);

#[derive(Queryable)]
pub struct Recipient {
    pub link_id: Uuid,
    pub camera_name: String,
    window_opened_at: Option<DateTime<Utc>>,
    window_category: Option<PassageCategory>,
    pub summary_released_at: Option<DateTime<Utc>>,
    enabled_categories: Vec<Option<PassageCategory>>,
    snoozed_until: Option<DateTime<Utc>>,
    /// The requested value: "off" suppresses notifications before the camera confirms it.
    is_detection_enabled: bool,
}

pub struct ThrottleWindow {
    pub ends_at: DateTime<Utc>,
    /// The category of the notification that opened it.
    pub category: PassageCategory,
}

pub fn load_recipients(connection: &mut PgConnection, camera_id: Uuid) -> Result<Vec<Recipient>> {
    Ok(links::table
        .inner_join(push_registrations::table)
        .inner_join(detection_states::table.on(detection_states::camera_id.eq(links::camera_id)))
        .filter(links::camera_id.eq(camera_id))
        .select((
            links::id,
            links::camera_name,
            links::window_opened_at,
            links::window_category,
            links::summary_released_at,
            push_registrations::enabled_categories,
            push_registrations::snoozed_until,
            detection_states::enabled,
        ))
        .load(connection)?)
}

pub fn find_recipient(
    connection: &mut PgConnection,
    camera_id: Uuid,
    link_id: Uuid,
) -> Result<Option<Recipient>> {
    Ok(load_recipients(connection, camera_id)?
        .into_iter()
        .find(|recipient| recipient.link_id == link_id))
}

impl Recipient {
    /// Checked when `row` is created and again when it is delivered.
    pub fn accepts(&self, row: &NotificationRow, now: DateTime<Utc>) -> bool {
        let Some(category) = row.category else {
            return true;
        };
        let switch = match category {
            PassageCategory::Other => PassageCategory::Animal,
            _ => category,
        };
        self.is_detection_enabled
            && self.enabled_categories.contains(&Some(switch))
            && self.snoozed_until.is_none_or(|until| until <= now)
            && now - row.at <= RETENTION_PERIOD
    }

    pub fn get_open_window(&self, now: DateTime<Utc>) -> Option<ThrottleWindow> {
        let window = ThrottleWindow {
            ends_at: self.window_opened_at? + THROTTLE_WINDOW,
            category: self.window_category?,
        };
        (now < window.ends_at).then_some(window)
    }

    /// A passage notification opens a throttle window. A summary and an alert open none.
    pub fn record_release(
        &mut self,
        connection: &mut PgConnection,
        row: &NotificationRow,
        now: DateTime<Utc>,
    ) -> Result<()> {
        match row.kind {
            NotificationKind::Passage => {
                (self.window_opened_at, self.window_category) = (Some(now), row.category)
            }
            NotificationKind::Summary => self.summary_released_at = Some(now),
            _ => return Ok(()),
        }
        diesel::update(links::table.find(self.link_id))
            .set((
                links::window_opened_at.eq(self.window_opened_at),
                links::window_category.eq(self.window_category),
                links::summary_released_at.eq(self.summary_released_at),
            ))
            .execute(connection)?;
        Ok(())
    }
}
