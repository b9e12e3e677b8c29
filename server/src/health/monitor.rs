//! Detects the cameras that have stopped making contact, which no request can do.

use std::time::Duration;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use super::episodes::{INACTIVITY_THRESHOLD, check_connection};
use super::heartbeat::{Heartbeat, record_heartbeat};
use super::reachability::is_reachable;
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
/// While the relay is unreachable it records no heartbeat, so that time counts as an outage.
pub async fn check_connections(state: &SharedState) -> Result<()> {
    if !is_reachable(state).await {
        return Ok(());
    }
    let now = state.clock.now();
    let Heartbeat { previous_at, outage_ended_at } =
        state.database.run(move |connection| record_heartbeat(connection, now)).await?;
    emit_offline_statuses(state, previous_at, now).await?;
    send_connection_alerts(state, outage_ended_at, now).await
}

/// Covers the cameras that have turned offline between `since` and `now`.
async fn emit_offline_statuses(
    state: &SharedState,
    since: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Result<()> {
    let query = cameras::table
        .filter(cameras::last_seen.ge(since - OFFLINE_TIMEOUT))
        .filter(cameras::last_seen.lt(now - OFFLINE_TIMEOUT))
        .select(cameras::id);
    for camera_id in state.database.run(move |connection| Ok(query.load(connection)?)).await? {
        let status =
            state.database.run(move |connection| load_status(connection, camera_id, now)).await?;
        emit_status(state, status);
    }
    Ok(())
}

async fn send_connection_alerts(
    state: &SharedState,
    outage_ended_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> Result<()> {
    let camera_ids = state
        .database
        .run(move |connection| list_candidates(connection, outage_ended_at, now))
        .await?;
    for camera_id in camera_ids {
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

/// The cameras whose offline episode may begin or end. Inactivity before `outage_ended_at` does not
/// count, because the camera could not have made contact.
fn list_candidates(
    connection: &mut PgConnection,
    outage_ended_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> Result<Vec<Uuid>> {
    let is_announced = health_states::offline_announced_at.is_not_null();
    let mut query = cameras::table
        .inner_join(health_states::table)
        .filter(is_announced.and(cameras::last_seen.ge(now - OFFLINE_TIMEOUT)))
        .select(cameras::id)
        .into_boxed();
    if outage_ended_at.is_none_or(|since| now - since >= INACTIVITY_THRESHOLD) {
        query = query.or_filter(
            diesel::dsl::not(is_announced).and(cameras::last_seen.le(now - INACTIVITY_THRESHOLD)),
        );
    }
    Ok(query.load(connection)?)
}
