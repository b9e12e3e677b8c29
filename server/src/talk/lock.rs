use std::collections::HashMap;
use std::ops::RangeInclusive;

use bytes::Bytes;
use chrono::{DateTime, TimeDelta, Utc};
use parking_lot::Mutex;
use uuid::Uuid;

use super::{TalkAck, TalkCommand, TalkRefusal, TalkRequest};
use crate::auth::AuthenticatedLink;
use crate::error::{ApiError, Result};
use crate::live;
use crate::state::SharedState;

const SILENCE_TIMEOUT: TimeDelta = TimeDelta::seconds(3);
const MAX_DURATION: TimeDelta = TimeDelta::seconds(60);
const SAMPLE_RATES: RangeInclusive<u32> = 8000..=96_000;
const BYTES_PER_SAMPLE: usize = 2;

/// One socket of a phone.
#[derive(Clone, Copy)]
pub struct Speaker {
    pub link: AuthenticatedLink,
    pub connection_id: Uuid,
}

/// By camera ID. Events are emitted under the mutex, so a camera receives them in order.
#[derive(Default)]
pub struct TalkLocks(Mutex<HashMap<Uuid, TalkLock>>);

struct TalkLock {
    connection_id: Uuid,
    command: TalkCommand,
    started_at: DateTime<Utc>,
    last_audio_at: DateTime<Utc>,
}

impl TalkLock {
    fn is_expired(&self, now: DateTime<Utc>) -> bool {
        now - self.last_audio_at >= SILENCE_TIMEOUT || now - self.started_at >= MAX_DURATION
    }
}

pub fn start_talk(state: &SharedState, speaker: Speaker, request: &TalkRequest) -> Result<TalkAck> {
    if !SAMPLE_RATES.contains(&request.sample_rate) {
        let (min, max) = SAMPLE_RATES.into_inner();
        return Err(ApiError::invalid_request(format!("sampleRate must be from {min} to {max}")));
    }
    let reason = acquire_lock(state, speaker, request).err();
    Ok(TalkAck { granted: reason.is_none(), reason })
}

/// The holder of the lock may acquire it again, which ends its previous utterance.
fn acquire_lock(
    state: &SharedState,
    speaker: Speaker,
    request: &TalkRequest,
) -> Result<(), TalkRefusal> {
    let (Speaker { link, connection_id }, now) = (speaker, state.clock.now());
    if !live::has_session(state, link, request.session_id) {
        return Err(TalkRefusal::NoSession);
    }
    let mut locks = state.talk.0.lock();
    let held_lock = locks.get(&link.camera_id);
    if held_lock.is_some_and(|lock| lock.connection_id != connection_id && !lock.is_expired(now)) {
        return Err(TalkRefusal::Busy);
    }
    if locks.remove(&link.camera_id).is_some() {
        emit_stop(state, link.camera_id);
    }
    let command = TalkCommand { sample_rate: request.sample_rate };
    if !state.hub.emit_to_camera(link.camera_id, "talk:start", &command) {
        return Err(TalkRefusal::CameraUnreachable);
    }
    locks.insert(
        link.camera_id,
        TalkLock { connection_id, command, started_at: now, last_audio_at: now },
    );
    Ok(())
}

/// Drops the audio of a socket that does not hold the lock.
pub fn forward_audio(state: &SharedState, speaker: Speaker, samples: Bytes) -> Result<()> {
    if !samples.len().is_multiple_of(BYTES_PER_SAMPLE) {
        return Err(ApiError::invalid_request("talk:audio must hold whole 16-bit samples"));
    }
    let (camera_id, now) = (speaker.link.camera_id, state.clock.now());
    if let Some(lock) = state.talk.0.lock().get_mut(&camera_id)
        && lock.connection_id == speaker.connection_id
        && !lock.is_expired(now)
    {
        lock.last_audio_at = now;
        state.hub.emit_binary_to_camera(camera_id, "talk:audio", samples);
        live::record_talk(state, camera_id);
    }
    Ok(())
}

/// Does nothing unless `speaker` holds the lock.
pub fn stop_talk(state: &SharedState, speaker: Speaker) {
    let camera_id = speaker.link.camera_id;
    let mut locks = state.talk.0.lock();
    if locks.get(&camera_id).is_some_and(|lock| lock.connection_id == speaker.connection_id) {
        locks.remove(&camera_id);
        emit_stop(state, camera_id);
    }
}

/// Tells a camera that reconnects during an utterance how to play the rest of it.
pub fn resend_active_start(state: &SharedState, camera_id: Uuid) {
    if let Some(lock) = state.talk.0.lock().get(&camera_id) {
        state.hub.emit_to_camera(camera_id, "talk:start", &lock.command);
    }
}

pub fn sweep_locks(state: &SharedState) {
    let now = state.clock.now();
    for (camera_id, _) in state.talk.0.lock().extract_if(|_, lock| lock.is_expired(now)) {
        emit_stop(state, camera_id);
    }
}

fn emit_stop(state: &SharedState, camera_id: Uuid) {
    state.hub.signal_camera(camera_id, "talk:stop");
}
