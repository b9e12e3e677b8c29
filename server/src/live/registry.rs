//! The active live streams, and the commands that start and stop their cameras.

use std::collections::HashMap;
use std::time::Duration;

use bytes::Bytes;
use chrono::{DateTime, Utc};
use parking_lot::Mutex;
use uuid::Uuid;

use super::stream::LiveStream;
use super::types::LiveSession;
use crate::auth::AuthenticatedLink;
use crate::error::{ApiError, ErrorCode, Result};
use crate::state::SharedState;
use crate::streams::{SegmentKey, StreamCommand};

const SWEEP_INTERVAL: Duration = Duration::from_millis(250);

/// By camera ID. Commands are emitted under the lock, so a camera receives them in order.
#[derive(Default)]
pub struct LiveStreams(Mutex<HashMap<Uuid, LiveStream>>);

/// Joins the camera's stream or starts one, and waits until it can be played.
pub async fn start_session(state: &SharedState, link: AuthenticatedLink) -> Result<LiveSession> {
    let (session, ready_receiver) = {
        let (camera_id, now) = (link.camera_id, state.clock.now());
        let mut streams = state.live.0.lock();
        let active_stream = streams.remove(&camera_id).and_then(|mut stream| {
            if stream.is_stalled(now) {
                stream.remove_sessions(|_| true);
            }
            sweep_stream(state, camera_id, &mut stream, now).then_some(stream)
        });
        let mut stream = active_stream.unwrap_or_else(|| {
            let stream = LiveStream::new(now);
            emit_command(state, camera_id, "live:start", &stream);
            stream
        });
        let pending_session = stream.add_session(link, now);
        streams.insert(camera_id, stream);
        pending_session
    };
    ready_receiver.await.map_err(|_| {
        ApiError::new(
            ErrorCode::CameraUnreachable,
            "camera did not upload the first segments in time",
        )
    })?;
    Ok(session)
}

pub fn end_session(state: &SharedState, link: AuthenticatedLink, session_id: Uuid) {
    update_stream(state, link.camera_id, |stream, _| {
        stream
            .remove_sessions(|session| session.id == session_id && session.link_id == link.link_id);
    });
}

pub fn end_link_sessions(state: &SharedState, camera_id: Uuid, link_id: Uuid) {
    update_stream(state, camera_id, |stream, _| {
        stream.remove_sessions(|session| session.link_id == link_id)
    });
}

/// Returns false if `stream_id` is not the camera's active stream.
pub fn store_segment(
    state: &SharedState,
    camera_id: Uuid,
    stream_id: Uuid,
    key: SegmentKey,
    segment: Bytes,
) -> bool {
    update_stream(state, camera_id, |stream, now| {
        (stream.id == stream_id).then(|| stream.store_segment(key, segment, now))
    })
    .flatten()
    .is_some()
}

/// Repeats a `live:start` that the camera missed while its socket was reconnecting.
pub fn resend_pending_start(state: &SharedState, camera_id: Uuid) {
    update_stream(state, camera_id, |stream, _| {
        if !stream.is_playable() {
            emit_command(state, camera_id, "live:start", stream);
        }
    });
}

/// Never returns.
pub async fn run_sweeper(state: SharedState) {
    loop {
        tokio::time::sleep(SWEEP_INTERVAL).await;
        sweep_streams(&state);
    }
}

/// Applies the timeouts to streams that no request touches.
pub fn sweep_streams(state: &SharedState) {
    let now = state.clock.now();
    state.live.0.lock().retain(|camera_id, stream| sweep_stream(state, *camera_id, stream, now));
}

/// Runs `update` on the camera's active stream, if it has one, and stops a stream left without sessions.
pub fn update_stream<T>(
    state: &SharedState,
    camera_id: Uuid,
    update: impl FnOnce(&mut LiveStream, DateTime<Utc>) -> T,
) -> Option<T> {
    let now = state.clock.now();
    let mut streams = state.live.0.lock();
    let stream = streams.get_mut(&camera_id)?;
    stream.remove_expired_sessions(now);
    let result = stream.has_sessions().then(|| update(stream, now));
    if !sweep_stream(state, camera_id, stream, now) {
        streams.remove(&camera_id);
    }
    result
}

/// Ends the expired sessions. If none remains, stops the camera's upload and returns false.
fn sweep_stream(
    state: &SharedState,
    camera_id: Uuid,
    stream: &mut LiveStream,
    now: DateTime<Utc>,
) -> bool {
    stream.remove_expired_sessions(now);
    if !stream.has_sessions() {
        emit_command(state, camera_id, "live:stop", stream);
    }
    stream.has_sessions()
}

fn emit_command(state: &SharedState, camera_id: Uuid, event_name: &str, stream: &LiveStream) {
    state.hub.emit_to_camera(camera_id, event_name, &StreamCommand { stream_id: stream.id });
}
