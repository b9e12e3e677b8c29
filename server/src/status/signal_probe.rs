//! Asks a camera to report every 5 s for 3 minutes, while its owner chooses its location.

use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use parking_lot::Mutex;
use uuid::Uuid;

use crate::state::AppState;

const PROBE_EVENT: &str = "signal:probe";
const PROBE_DURATION: TimeDelta = TimeDelta::minutes(3);

/// When each camera's latest request expires. A camera that is being set up is often not connected
/// yet, or loses its connection while it is moved.
#[derive(Default)]
pub struct SignalProbes(Mutex<HashMap<Uuid, DateTime<Utc>>>);

pub fn request_probe(state: &AppState, camera_id: Uuid) {
    let now = state.clock.now();
    let mut expiries = state.signal_probes.0.lock();
    expiries.retain(|_, expires_at| *expires_at > now);
    expiries.insert(camera_id, now + PROBE_DURATION);
    state.hub.emit_empty_to_camera(camera_id, PROBE_EVENT);
}

/// Called when the camera connects.
pub fn resend_active_probe(state: &AppState, camera_id: Uuid) {
    let expires_at = state.signal_probes.0.lock().get(&camera_id).copied();
    if expires_at.is_some_and(|expires_at| expires_at > state.clock.now()) {
        state.hub.emit_empty_to_camera(camera_id, PROBE_EVENT);
    }
}
