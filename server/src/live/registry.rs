//! The active live streams, and the commands that start and stop their cameras.

use std::collections::HashMap;

use bytes::Bytes;
use chrono::{DateTime, Utc};
use parking_lot::Mutex;
use tokio::sync::oneshot;
use uuid::Uuid;

use super::stream::LiveStream;
use super::types::LiveSession;
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::state::SharedState;
use crate::streams::{
    LIVE_SEGMENT_DURATION, Playlist, SegmentKey, StreamCommand, create_stream_not_found_error,
    create_unreachable_error, ensure_still_linked,
};
use crate::viewing::Usage;

/// By camera ID. Commands are emitted under the lock, so a camera receives them in order.
#[derive(Default)]
pub struct LiveStreams(Mutex<HashMap<Uuid, LiveStream>>);

/// Joins the camera's stream or starts one, and waits until it can be played.
pub async fn start_session(state: &SharedState, link: AuthenticatedLink) -> Result<LiveSession> {
    let (session, ready_receiver) = add_session(state, link);
    ready_receiver.await.map_err(|_| create_unreachable_error())?;
    ensure_still_linked(state, link).await.inspect_err(|_| end_session(state, link, session.id))?;
    Ok(session)
}

fn add_session(
    state: &SharedState,
    link: AuthenticatedLink,
) -> (LiveSession, oneshot::Receiver<()>) {
    let (camera_id, now) = (link.camera_id, state.clock.now());
    let mut streams = state.live.0.lock();
    let stream = streams.entry(camera_id).or_insert_with(|| {
        let stream = LiveStream::new(now);
        emit_command(state, camera_id, "live:start", &stream);
        stream
    });
    if stream.is_stalled(now) {
        emit_command(state, camera_id, "live:stop", stream);
        stream.restart(now);
        emit_command(state, camera_id, "live:start", stream);
    }
    stream.add_session(link, now)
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

pub fn has_session(state: &SharedState, link: AuthenticatedLink, session_id: Uuid) -> bool {
    update_stream(state, link.camera_id, |stream, _| stream.has_session(link.link_id, session_id))
        .unwrap_or(false)
}

/// A speaking phone pauses its player, so its talk keeps the stream from going idle.
pub fn record_talk(state: &SharedState, camera_id: Uuid) {
    update_stream(state, camera_id, LiveStream::record_activity);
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
        (stream.id == stream_id).then(|| {
            stream.store_segment(key, segment, now);
            if let SegmentKey::Media(sequence) = key
                && let Some(link_id) = stream.assign_upload(sequence)
            {
                let usage = Usage::from_upload(LIVE_SEGMENT_DURATION);
                state.viewing.record_usage(AuthenticatedLink { camera_id, link_id }, usage, now);
            }
        })
    })
    .flatten()
    .is_some()
}

pub fn read_playlist(state: &SharedState, camera_id: Uuid, token: &str) -> Result<Playlist> {
    update_stream(state, camera_id, |stream, now| stream.read_playlist(token, now))
        .flatten()
        .ok_or_else(create_stream_not_found_error)
}

pub fn read_segment(
    state: &SharedState,
    camera_id: Uuid,
    token: &str,
    key: SegmentKey,
) -> Result<Bytes> {
    update_stream(state, camera_id, |stream, now| {
        if let SegmentKey::Media(sequence) = key
            && let Some(link_id) = stream.assign_share(token, sequence)
        {
            let usage = Usage::from_shared(LIVE_SEGMENT_DURATION);
            state.viewing.record_usage(AuthenticatedLink { camera_id, link_id }, usage, now);
        }
        stream.read_segment(token, key, now)
    })
    .flatten()
    .ok_or_else(create_stream_not_found_error)
}

/// Repeats a `live:start` that the camera missed while its socket was reconnecting.
pub fn resend_pending_start(state: &SharedState, camera_id: Uuid) {
    update_stream(state, camera_id, |stream, _| {
        if !stream.is_playable() {
            emit_command(state, camera_id, "live:start", stream);
        }
    });
}

/// Applies the timeouts to streams that no request touches.
pub fn sweep_streams(state: &SharedState) {
    let now = state.clock.now();
    state.live.0.lock().retain(|camera_id, stream| sweep_stream(state, *camera_id, stream, now));
}

/// Runs `update` on the camera's active stream, if it has one, and stops a stream left without sessions.
fn update_stream<T>(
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
