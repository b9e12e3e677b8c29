//! Cameras: their credentials, and the row lock that serializes changes to one camera.

mod activation_code;
mod provisioning;
mod revocations;

use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use crate::error::{ApiError, ErrorCode, Result};
use crate::schema::cameras;
use crate::state::SharedState;
pub use activation_code::ActivationCode;
pub use provisioning::{ProvisionedCamera, provision_camera, reset_camera, rotate_camera_token};
pub use revocations::run_revocation_listener;

/// A camera's row, locked until the end of the transaction.
#[derive(Debug, Queryable, Selectable)]
#[diesel(table_name = cameras)]
pub struct LockedCamera {
    pub id: Uuid,
    pub last_seen: Option<DateTime<Utc>>,
    pub online_since: Option<DateTime<Utc>>,
    pub last_passage_sequence: i64,
    pub quota_day: Option<NaiveDate>,
    pub quota_count: i32,
}

pub async fn list_camera_ids(state: &SharedState) -> Result<Vec<Uuid>> {
    state.database.run(|connection| Ok(cameras::table.select(cameras::id).load(connection)?)).await
}

/// Every transaction that changes a camera's links, detection, passages or notifications begins
/// with this call.
pub fn lock_camera(connection: &mut PgConnection, camera_id: Uuid) -> Result<LockedCamera> {
    cameras::table
        .find(camera_id)
        .select(LockedCamera::as_select())
        .for_no_key_update()
        .first(connection)
        .optional()?
        .ok_or_else(|| {
            ApiError::new(ErrorCode::NotFound, format!("camera {camera_id} does not exist"))
        })
}
