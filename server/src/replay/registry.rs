//! The active replay streams, and the fetches that fill them.

use std::collections::HashMap;

use bytes::Bytes;
use chrono::{DateTime, Utc};
use parking_lot::Mutex;
use uuid::Uuid;

use super::cache::ChunkCache;
use super::types::{ReplayFetch, ReplayStream};
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::state::SharedState;
use crate::streams::{
    Playlist, SegmentKey, create_stream_not_found_error, create_unreachable_error,
    ensure_still_linked,
};
use crate::viewing::Usage;

/// By camera ID, with one stream a link at most.
#[derive(Default)]
pub struct ReplayStreams(Mutex<HashMap<Uuid, Vec<ChunkCache>>>);

/// Replaces the link's stream, and waits until the new one can be played.
pub async fn start_stream(
    state: &SharedState,
    link: AuthenticatedLink,
    start: DateTime<Utc>,
    end: DateTime<Utc>,
) -> Result<ReplayStream> {
    let AuthenticatedLink { camera_id, link_id } = link;
    let cache = ChunkCache::new(link_id, start, end, state.clock.now());
    let token = cache.token.clone();
    {
        let mut caches_by_camera = state.replay.0.lock();
        let caches = caches_by_camera.entry(camera_id).or_default();
        caches.retain(|cache| cache.link_id != link_id);
        caches.push(cache);
    }
    let wait_until_playable = async {
        read_segment(state, camera_id, &token, SegmentKey::Media(0)).await?;
        read_segment(state, camera_id, &token, SegmentKey::Init).await?;
        ensure_still_linked(state, link).await
    };
    wait_until_playable
        .await
        .inspect_err(|_| remove_streams(state, camera_id, |cache| cache.token == token))?;
    let stream_url = format!("/cameras/{camera_id}/replay/{token}/index.m3u8");
    Ok(ReplayStream { stream_url, start, end })
}

pub fn read_playlist(state: &SharedState, camera_id: Uuid, token: &str) -> Result<Playlist> {
    handle_request(state, camera_id, token, |cache, _| Some(cache.playlist.clone()))
}

/// Waits for the camera if it has not uploaded the segment yet.
pub async fn read_segment(
    state: &SharedState,
    camera_id: Uuid,
    token: &str,
    key: SegmentKey,
) -> Result<Bytes> {
    let mut receiver = handle_request(state, camera_id, token, |cache, now| {
        let (receiver, fetches) = cache.request_segment(key, now)?;
        emit_fetches(state, camera_id, &fetches);
        Some(receiver)
    })?;
    if let Some(segment) =
        receiver.wait_for(Option::is_some).await.ok().and_then(|slot| slot.clone())
    {
        return Ok(segment);
    }
    // The wait also ends when the stream does, which is a 404 and not a timeout.
    handle_request(state, camera_id, token, |_, _| Some(()))?;
    Err(create_unreachable_error())
}

/// Returns false if `stream_id` is none of the camera's active streams.
pub fn store_segment(
    state: &SharedState,
    camera_id: Uuid,
    stream_id: Uuid,
    key: SegmentKey,
    segment: Bytes,
) -> bool {
    let mut caches_by_camera = state.replay.0.lock();
    let mut caches = caches_by_camera.get_mut(&camera_id).into_iter().flatten();
    let Some(cache) = caches.find(|cache| cache.stream_id == stream_id) else {
        return false;
    };
    let now = state.clock.now();
    if let SegmentKey::Media(sequence) = key
        && cache.playlist.sequences.contains(&sequence)
    {
        let link = AuthenticatedLink { camera_id, link_id: cache.link_id };
        let (_, duration) = cache.playlist.get_segment_span(sequence);
        state.viewing.record_usage(link, Usage::from_upload(duration), now);
    }
    cache.store_segment(key, segment, now);
    true
}

/// Repeats the fetches that the camera may have missed while its socket was reconnecting.
pub fn resend_pending_fetches(state: &SharedState, camera_id: Uuid) {
    for cache in state.replay.0.lock().get(&camera_id).into_iter().flatten() {
        emit_fetches(state, camera_id, &cache.list_pending_fetches());
    }
}

pub fn end_link_stream(state: &SharedState, camera_id: Uuid, link_id: Uuid) {
    remove_streams(state, camera_id, |cache| cache.link_id == link_id);
}

pub fn sweep_streams(state: &SharedState) {
    let now = state.clock.now();
    state.replay.0.lock().retain(|_, caches| {
        caches.retain_mut(|cache| cache.sweep(now));
        !caches.is_empty()
    });
}

/// Runs `read` on the stream that `token` names, and restarts its idle timeout.
fn handle_request<T>(
    state: &SharedState,
    camera_id: Uuid,
    token: &str,
    read: impl FnOnce(&mut ChunkCache, DateTime<Utc>) -> Option<T>,
) -> Result<T> {
    let now = state.clock.now();
    let mut caches_by_camera = state.replay.0.lock();
    let mut caches = caches_by_camera.get_mut(&camera_id).into_iter().flatten();
    let cache =
        caches.find(|cache| cache.token == token).ok_or_else(create_stream_not_found_error)?;
    cache.record_request(now);
    read(cache, now).ok_or_else(create_stream_not_found_error)
}

fn remove_streams(state: &SharedState, camera_id: Uuid, is_ended: impl Fn(&ChunkCache) -> bool) {
    if let Some(caches) = state.replay.0.lock().get_mut(&camera_id) {
        caches.retain(|cache| !is_ended(cache));
    }
}

fn emit_fetches(state: &SharedState, camera_id: Uuid, fetches: &[ReplayFetch]) {
    for fetch in fetches {
        state.hub.emit_to_camera(camera_id, "replay:fetch", fetch);
    }
}
