use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use parking_lot::Mutex;
use serde::{Deserialize, Serialize};

use crate::error::Result;
use crate::schema::operator_alerts;
use crate::state::SharedState;

const MIN_INTERVAL: TimeDelta = TimeDelta::hours(1);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum AlertCause {
    PhotoStorage,
    PushWebhook,
}

impl AlertCause {
    fn get_key(self) -> &'static str {
        match self {
            Self::PhotoStorage => "photo_storage",
            Self::PushWebhook => "push_webhook",
        }
    }
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct OperatorAlert {
    pub cause: AlertCause,
    pub error: String,
    pub at: DateTime<Utc>,
}

/// The first unhandled alert of each cause.
#[derive(Default)]
pub struct OperatorAlerts(Mutex<HashMap<AlertCause, OperatorAlert>>);

pub fn raise_alert(state: &SharedState, cause: AlertCause, error: String) {
    let alert = OperatorAlert { cause, error, at: state.clock.now() };
    state.operator_alerts.0.lock().entry(cause).or_insert(alert);
}

/// Drops the alerts whose cause was mailed within the hour. The rest stay until they are marked.
pub async fn list_due_alerts(state: &SharedState) -> Result<Vec<OperatorAlert>> {
    if state.operator_alerts.0.lock().is_empty() {
        return Ok(Vec::new());
    }
    let query = operator_alerts::table
        .filter(operator_alerts::enqueued_at.gt(state.clock.now() - MIN_INTERVAL))
        .select(operator_alerts::cause);
    let recent_keys: Vec<String> =
        state.database.run(move |connection| Ok(query.load(connection)?)).await?;
    let mut alerts = state.operator_alerts.0.lock();
    alerts.retain(|cause, _| !recent_keys.iter().any(|key| key == cause.get_key()));
    Ok(alerts.values().cloned().collect())
}

/// The time is in the database, so that a relay that keeps restarting sends no more mail.
pub async fn mark_alert_enqueued(state: &SharedState, cause: AlertCause) -> Result<()> {
    state.operator_alerts.0.lock().remove(&cause);
    let enqueued_at = operator_alerts::enqueued_at.eq(state.clock.now());
    let upsert = diesel::insert_into(operator_alerts::table)
        .values((operator_alerts::cause.eq(cause.get_key()), enqueued_at))
        .on_conflict(operator_alerts::cause)
        .do_update()
        .set(enqueued_at);
    state.database.run(move |connection| Ok(upsert.execute(connection)?)).await?;
    Ok(())
}
