//! The checks at the start of a stream, and its end when access is revoked.

use uuid::Uuid;

use crate::auth::AuthenticatedLink;
use crate::error::{ApiError, ErrorCode, Result};
use crate::links::lock_link;
use crate::state::SharedState;
use crate::{live, replay, status};

pub async fn ensure_camera_online(state: &SharedState, camera_id: Uuid) -> Result<()> {
    let is_online = status::is_camera_online(state, camera_id).await?;
    is_online
        .then_some(())
        .ok_or_else(|| ApiError::new(ErrorCode::CameraOffline, "camera is offline"))
}

/// Call it once the stream is registered: a revocation before that found no stream to end.
pub async fn ensure_still_linked(state: &SharedState, link: AuthenticatedLink) -> Result<()> {
    state.database.run(move |connection| lock_link(connection, link)).await
}

pub fn end_link_streams(state: &SharedState, camera_id: Uuid, link_id: Uuid) {
    live::end_link_sessions(state, camera_id, link_id);
    replay::end_link_stream(state, camera_id, link_id);
}
