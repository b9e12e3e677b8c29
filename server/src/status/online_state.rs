//! The online state is computed from `last_seen` when it is read, so no job has to maintain it.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use crate::cameras::LockedCamera;
use crate::error::Result;
use crate::schema::cameras;
use crate::state::SharedState;

pub const OFFLINE_TIMEOUT: TimeDelta = TimeDelta::minutes(10);

pub fn is_online(last_seen: DateTime<Utc>, now: DateTime<Utc>) -> bool {
    now - last_seen <= OFFLINE_TIMEOUT
}

pub async fn is_camera_online(state: &SharedState, camera_id: Uuid) -> Result<bool> {
    let query = cameras::table.find(camera_id).select(cameras::last_seen);
    let last_seen: Option<DateTime<Utc>> =
        state.database.run(move |connection| Ok(query.first(connection)?)).await?;
    Ok(last_seen.is_some_and(|last_seen| is_online(last_seen, state.clock.now())))
}

/// Records a report or an upload.
pub fn record_contact(
    connection: &mut PgConnection,
    camera: &LockedCamera,
    now: DateTime<Utc>,
) -> Result<()> {
    let was_online = camera.last_seen.is_some_and(|last_seen| is_online(last_seen, now));
    diesel::update(cameras::table.find(camera.id))
        .set((cameras::last_seen.eq(now), (!was_online).then_some(cameras::online_since.eq(now))))
        .execute(connection)?;
    Ok(())
}
