//! Sends the request to the camera until the camera confirms it.

use chrono::{DateTime, Utc};
use diesel::{Connection, PgConnection};
use uuid::Uuid;

use super::request_order::record_sequence;
use super::{
    DetectionAck, DetectionRequest, DetectionSettings, DetectionState, VersionedDetection,
};
use crate::auth::AuthenticatedLink;
use crate::cameras::lock_camera;
use crate::error::Result;
use crate::links::lock_link;
use crate::state::SharedState;

const REQUESTED_EVENT: &str = "detection:requested";
const CONFIRMED_EVENT: &str = "detection:confirmed";

/// The state after a request or a confirmation.
pub struct DetectionUpdate {
    detection: DetectionState,
    has_changed: bool,
}

pub async fn request_settings(
    state: &SharedState,
    link: AuthenticatedLink,
    request: DetectionRequest,
) -> Result<DetectionSettings> {
    let (task_state, now) = (state.clone(), state.clock.now());
    // Emits on the thread that commits, so that a phone that disconnects meanwhile delays nothing.
    let apply_request = move |connection: &mut PgConnection| {
        let update =
            connection.transaction(|connection| record_request(connection, link, request, now))?;
        emit_update(&task_state, REQUESTED_EVENT, &update);
        // The request is committed, and the camera's next report sends it again.
        if let Err(error) = send_if_pending(&task_state, connection, &update.detection) {
            tracing::warn!(error = error.format_chain(), "cannot send a detection request");
        }
        Ok(update.detection.to_settings())
    };
    state.database.run(apply_request).await
}

fn record_request(
    connection: &mut PgConnection,
    link: AuthenticatedLink,
    request: DetectionRequest,
    now: DateTime<Utc>,
) -> Result<DetectionUpdate> {
    lock_link(connection, link)?;
    let mut detection = DetectionState::load(connection, link.camera_id)?;
    let has_changed = record_sequence(connection, link.link_id, request.request_sequence, now)?
        && detection.set_requested(request.values, now);
    if has_changed {
        detection.save(connection)?;
    }
    Ok(DetectionUpdate { detection, has_changed })
}

/// Records the settings that the camera has in force. The caller holds the camera's row lock.
pub fn record_confirmation(
    connection: &mut PgConnection,
    camera_id: Uuid,
    confirmed: VersionedDetection,
    now: DateTime<Utc>,
) -> Result<DetectionUpdate> {
    let mut detection = DetectionState::load(connection, camera_id)?;
    let has_changed = detection.get_confirmed() != confirmed;
    if has_changed {
        detection.set_confirmed(confirmed, now);
        detection.save(connection)?;
    }
    Ok(DetectionUpdate { detection, has_changed })
}

/// Follows a committed report: tells the phones of a change, and resends a pending request.
pub async fn publish_confirmation(state: &SharedState, update: DetectionUpdate) -> Result<()> {
    emit_update(state, CONFIRMED_EVENT, &update);
    if update.detection.is_pending() {
        resend_if_pending(state, update.detection.camera_id).await?;
    }
    Ok(())
}

/// Called when the camera connects.
pub async fn resend_if_pending(state: &SharedState, camera_id: Uuid) -> Result<()> {
    let task_state = state.clone();
    let resend = move |connection: &mut PgConnection| {
        let detection = DetectionState::load(connection, camera_id)?;
        send_if_pending(&task_state, connection, &detection)
    };
    state.database.run(resend).await
}

fn emit_update(state: &SharedState, event_name: &str, update: &DetectionUpdate) {
    if update.has_changed {
        state.hub.emit_to_phones(
            update.detection.camera_id,
            event_name,
            &update.detection.to_settings(),
        );
    }
}

/// Sends the latest request under the camera's row lock, so that the camera never receives an older
/// version after a newer one.
fn send_if_pending(
    state: &SharedState,
    connection: &mut PgConnection,
    detection: &DetectionState,
) -> Result<()> {
    let camera_id = detection.camera_id;
    if !detection.is_pending() || !state.hub.is_camera_connected(camera_id) {
        return Ok(());
    }
    connection.transaction(|connection| {
        lock_camera(connection, camera_id)?;
        let (ack_state, sent) =
            (state.clone(), DetectionState::load(connection, camera_id)?.get_requested());
        let on_ack = move |ack| record_ack(ack_state, camera_id, sent, ack);
        state.hub.emit_to_camera_with_ack(camera_id, "detection:apply", &sent, on_ack);
        Ok(())
    })
}

/// An acknowledgement of a superseded request leaves the newer one pending. It is ignored if the
/// camera has already confirmed a later version.
async fn record_ack(
    state: SharedState,
    camera_id: Uuid,
    sent: VersionedDetection,
    ack: DetectionAck,
) -> Result<()> {
    if ack.version != sent.version {
        return Ok(());
    }
    let now = state.clock.now();
    let confirm = move |connection: &mut PgConnection| {
        lock_camera(connection, camera_id)?;
        let detection = DetectionState::load(connection, camera_id)?;
        let is_stale =
            sent != detection.get_requested() && sent.version <= detection.get_confirmed().version;
        (!is_stale).then(|| record_confirmation(connection, camera_id, sent, now)).transpose()
    };
    if let Some(update) = state.database.run_transaction(confirm).await? {
        emit_update(&state, CONFIRMED_EVENT, &update);
    }
    Ok(())
}
