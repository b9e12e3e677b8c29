//! Sends the request to the camera until the camera confirms it.

use chrono::{DateTime, Utc};
use diesel::PgConnection;
use uuid::Uuid;

use super::{DetectionAck, DetectionState, VersionedDetection};
use crate::cameras::lock_camera;
use crate::error::Result;
use crate::state::SharedState;

/// The state after the camera has named its settings.
pub struct Confirmation {
    detection: DetectionState,
    has_changed: bool,
}

/// Records the settings that the camera has in force. The caller holds the camera's row lock.
pub fn record_confirmation(
    connection: &mut PgConnection,
    camera_id: Uuid,
    confirmed: VersionedDetection,
    now: DateTime<Utc>,
) -> Result<Confirmation> {
    let mut detection = DetectionState::load(connection, camera_id)?;
    let has_changed = detection.get_confirmed() != confirmed;
    if has_changed {
        detection.set_confirmed(confirmed, now);
        detection.save(connection)?;
    }
    Ok(Confirmation { detection, has_changed })
}

/// Follows a committed report: tells the phones of a change, and resends a pending request.
pub fn publish_confirmation(state: &SharedState, confirmation: &Confirmation) {
    emit_confirmation(state, confirmation);
    send_if_pending(state, &confirmation.detection);
}

/// Called when the camera connects.
pub async fn resend_if_pending(state: &SharedState, camera_id: Uuid) -> Result<()> {
    let detection =
        state.database.run(move |connection| DetectionState::load(connection, camera_id)).await?;
    send_if_pending(state, &detection);
    Ok(())
}

fn emit_confirmation(state: &SharedState, confirmation: &Confirmation) {
    let Confirmation { detection, has_changed } = confirmation;
    if *has_changed {
        state.hub.emit_to_phones(
            detection.camera_id,
            "detection:confirmed",
            &detection.to_settings(),
        );
    }
}

fn send_if_pending(state: &SharedState, detection: &DetectionState) {
    if detection.is_pending() {
        let (ack_state, camera_id, sent) =
            (state.clone(), detection.camera_id, detection.get_requested());
        let on_ack = move |ack| record_ack(ack_state, camera_id, sent, ack);
        state.hub.emit_to_camera_with_ack(camera_id, "detection:apply", &sent, on_ack);
    }
}

/// An acknowledgement counts only for the current request. The camera reports each change as well,
/// which covers a superseded request that it did apply.
async fn record_ack(
    state: SharedState,
    camera_id: Uuid,
    sent: VersionedDetection,
    ack: DetectionAck,
) -> Result<()> {
    let now = state.clock.now();
    let confirm_if_current = move |connection: &mut PgConnection| {
        lock_camera(connection, camera_id)?;
        let requested = DetectionState::load(connection, camera_id)?.get_requested();
        let is_current = ack.version == sent.version && sent == requested;
        is_current.then(|| record_confirmation(connection, camera_id, sent, now)).transpose()
    };
    if let Some(confirmation) = state.database.run_transaction(confirm_if_current).await? {
        emit_confirmation(&state, &confirmation);
    }
    Ok(())
}
