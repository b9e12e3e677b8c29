//! Notices the cameras that fall silent, which no request does.

use std::time::Duration;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use super::episodes::{SILENCE_THRESHOLD, check_connection};
use super::heartbeat::{Heartbeat, record_heartbeat};
use crate::cameras::lock_camera;
use crate::error::Result;
use crate::notifications::emit_deliveries;
use crate::schema::{cameras, health_states};
use crate::state::SharedState;
use crate::status::{OFFLINE_TIMEOUT, emit_status, load_status};

const CHECK_INTERVAL: Duration = Duration::from_secs(5);

/// Calls `check_connections` periodically, and never returns.
pub async fn run_monitor(state: SharedState) {
    loop {
        if let Err(error) = check_connections(&state).await {
            tracing::error!(error = error.format_chain(), "cannot check camera connections");
        }
        tokio::time::sleep(CHECK_INTERVAL).await;
    }
}

/// Emits the status of each camera that has turned offline, and sends the offline and online alerts.
pub async fn check_connections(state: &SharedState) -> Result<()> {
    let now = state.clock.now();
    let heartbeat = state.database.run(move |connection| record_heartbeat(connection, now)).await?;

    let timed_out = cameras::table
        .filter(cameras::last_seen.ge(heartbeat.previous_at - OFFLINE_TIMEOUT))
        .filter(cameras::last_seen.lt(now - OFFLINE_TIMEOUT))
        .select(cameras::id);
    for camera_id in state.database.run(move |connection| Ok(timed_out.load(connection)?)).await? {
        let status =
            state.database.run(move |connection| load_status(connection, camera_id, now)).await?;
        emit_status(state, status);
    }

    let Heartbeat { observed_since, .. } = heartbeat;
    for camera_id in state
        .database
        .run(move |connection| list_candidates(connection, observed_since, now))
        .await?
    {
        let check = move |connection: &mut PgConnection| {
            let camera = lock_camera(connection, camera_id)?;
            check_connection(connection, &camera, now)
        };
        match state.database.run_transaction(check).await {
            Ok(deliveries) => emit_deliveries(state, deliveries),
            Err(error) => {
                tracing::error!(%camera_id, error = error.format_chain(), "cannot send a health alert")
            }
        }
    }
    Ok(())
}

/// The cameras whose offline episode may begin or end. Silence before `observed_since`, when the
/// relay itself was down, does not count.
fn list_candidates(
    connection: &mut PgConnection,
    observed_since: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> Result<Vec<Uuid>> {
    let is_announced = health_states::offline_announced_at.is_not_null();
    let mut query = cameras::table
        .inner_join(health_states::table)
        .filter(is_announced.and(cameras::last_seen.ge(now - OFFLINE_TIMEOUT)))
        .select(cameras::id)
        .into_boxed();
    if observed_since.is_none_or(|since| now - since >= SILENCE_THRESHOLD) {
        query = query.or_filter(
            diesel::dsl::not(is_announced).and(cameras::last_seen.le(now - SILENCE_THRESHOLD)),
        );
    }
    Ok(query.load(connection)?)
}
