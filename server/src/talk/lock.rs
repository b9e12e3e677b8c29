use std::collections::HashMap;
use std::ops::RangeInclusive;

use bytes::Bytes;
use chrono::{DateTime, TimeDelta, Utc};
use parking_lot::Mutex;
use uuid::Uuid;

use super::{TalkAck, TalkCommand, TalkEndReason, TalkEnded, TalkRefusal, TalkRequest};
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
    speaker: Speaker,
    command: TalkCommand,
    started_at: DateTime<Utc>,
    last_audio_at: DateTime<Utc>,
}

impl TalkLock {
    fn is_held_by(&self, speaker: Speaker) -> bool {
        self.speaker.connection_id == speaker.connection_id
    }

    fn get_expiry_reason(&self, now: DateTime<Utc>) -> Option<TalkEndReason> {
        if now - self.started_at >= MAX_DURATION {
            return Some(TalkEndReason::TimeLimit);
        }
        (now - self.last_audio_at >= SILENCE_TIMEOUT).then_some(TalkEndReason::Silence)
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
    let (link, now) = (speaker.link, state.clock.now());
    if !live::has_session(state, link, request.session_id) {
        return Err(TalkRefusal::NoSession);
    }
    let mut locks = state.talk.0.lock();
    if locks.get(&link.camera_id).is_some_and(|lock| !lock.is_held_by(speaker)) {
        return Err(TalkRefusal::Busy);
    }
    if locks.remove(&link.camera_id).is_some() {
        emit_stop(state, link.camera_id);
    }
    let command = TalkCommand { sample_rate: request.sample_rate };
    if !state.hub.emit_to_camera(link.camera_id, "talk:start", &command) {
        return Err(TalkRefusal::CameraUnreachable);
    }
    locks
        .insert(link.camera_id, TalkLock { speaker, command, started_at: now, last_audio_at: now });
    Ok(())
}

/// Drops the audio of a socket that does not hold the lock.
pub fn forward_audio(state: &SharedState, speaker: Speaker, samples: Bytes) -> Result<()> {
    if !samples.len().is_multiple_of(BYTES_PER_SAMPLE) {
        return Err(ApiError::invalid_request("talk:audio must hold whole 16-bit samples"));
    }
    let camera_id = speaker.link.camera_id;
    let mut locks = state.talk.0.lock();
    let Some(lock) = locks.get_mut(&camera_id).filter(|lock| lock.is_held_by(speaker)) else {
        return Ok(());
    };
    if state.hub.emit_binary_to_camera(camera_id, "talk:audio", samples) {
        lock.last_audio_at = state.clock.now();
        live::record_talk(state, camera_id);
    } else {
        locks.remove(&camera_id);
        emit_interruption(state, speaker, TalkEndReason::CameraUnreachable);
    }
    Ok(())
}

/// Does nothing unless `speaker` holds the lock.
pub fn stop_talk(state: &SharedState, speaker: Speaker) {
    let camera_id = speaker.link.camera_id;
    let mut locks = state.talk.0.lock();
    if locks.get(&camera_id).is_some_and(|lock| lock.is_held_by(speaker)) {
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
    state.talk.0.lock().retain(|_, lock| {
        let reason = lock.get_expiry_reason(now);
        reason.inspect(|reason| emit_interruption(state, lock.speaker, *reason)).is_none()
    });
}

fn emit_interruption(state: &SharedState, speaker: Speaker, reason: TalkEndReason) {
    let AuthenticatedLink { camera_id, link_id } = speaker.link;
    emit_stop(state, camera_id);
    state.hub.emit_to_link(camera_id, link_id, "talk:ended", &TalkEnded { reason });
}

fn emit_stop(state: &SharedState, camera_id: Uuid) {
    state.hub.emit_empty_to_camera(camera_id, "talk:stop");
}
