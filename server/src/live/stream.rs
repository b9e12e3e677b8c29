//! One camera's live stream and the rules of its sessions.

use std::collections::HashMap;

use bytes::Bytes;
use chrono::{DateTime, TimeDelta, Utc};
use tokio::sync::oneshot;
use uuid::Uuid;

use super::buffer::{MIN_WINDOW_LENGTH, SegmentBuffer};
use super::types::LiveSession;
use crate::auth::AuthenticatedLink;
use crate::streams::{
    LIVE_SEGMENT_DURATION, Playlist, SegmentKey, UPLOAD_TIMEOUT, generate_stream_token,
};

const SESSION_DURATION: TimeDelta = TimeDelta::minutes(5);
const IDLE_TIMEOUT: TimeDelta = TimeDelta::seconds(15);
/// A new viewer restarts a stream whose last upload is this old, instead of joining it.
const STALL_TIMEOUT: TimeDelta = TimeDelta::seconds(3);
/// A further session replaces the link's oldest.
const MAX_SESSIONS_PER_LINK: usize = 4;

pub struct LiveStream {
    pub id: Uuid,
    buffer: SegmentBuffer,
    /// By stream token.
    sessions: HashMap<String, Session>,
    started_at: DateTime<Utc>,
    last_upload_at: DateTime<Utc>,
    last_activity_at: DateTime<Utc>,
}

pub struct Session {
    pub id: Uuid,
    pub link_id: Uuid,
    created_at: DateTime<Utc>,
    last_request_at: DateTime<Utc>,
    /// Present while `POST /live` waits for the first segments.
    ready_sender: Option<oneshot::Sender<()>>,
}

impl LiveStream {
    pub fn new(now: DateTime<Utc>) -> Self {
        Self {
            id: Uuid::new_v4(),
            buffer: SegmentBuffer::default(),
            sessions: HashMap::new(),
            started_at: now,
            last_upload_at: now,
            last_activity_at: now,
        }
    }

    pub fn is_playable(&self) -> bool {
        self.buffer.get_window().is_some()
    }

    pub fn is_stalled(&self, now: DateTime<Utc>) -> bool {
        now - self.last_upload_at >= STALL_TIMEOUT
    }

    /// Begins again under a new ID. Only the sessions that still wait for their first segments are
    /// kept, because a player cannot follow a playlist whose sequence numbers start over.
    pub fn restart(&mut self, now: DateTime<Utc>) {
        self.remove_sessions(|session| session.ready_sender.is_none());
        *self = Self { sessions: std::mem::take(&mut self.sessions), ..Self::new(now) };
    }

    pub fn has_sessions(&self) -> bool {
        !self.sessions.is_empty()
    }

    pub fn has_session(&self, link_id: Uuid, session_id: Uuid) -> bool {
        self.sessions.values().any(|session| session.id == session_id && session.link_id == link_id)
    }

    pub fn record_activity(&mut self, now: DateTime<Utc>) {
        self.last_activity_at = now;
    }

    /// The receiver completes when the stream can be played, and fails if the session ends first.
    pub fn add_session(
        &mut self,
        link: AuthenticatedLink,
        now: DateTime<Utc>,
    ) -> (LiveSession, oneshot::Receiver<()>) {
        let AuthenticatedLink { camera_id, link_id } = link;
        self.evict_excess_session(link_id);
        let (id, token) = (Uuid::new_v4(), generate_stream_token());
        let live_session = LiveSession {
            id,
            camera_id,
            stream_url: format!("/cameras/{camera_id}/live/{token}/index.m3u8"),
            talk_url: format!("/cameras/{camera_id}/socket.io"),
            expires_at: now + SESSION_DURATION,
            state: "playing",
        };
        let (ready_sender, ready_receiver) = oneshot::channel();
        self.sessions.insert(
            token,
            Session {
                id,
                link_id,
                created_at: now,
                last_request_at: now,
                ready_sender: Some(ready_sender),
            },
        );
        self.record_activity(now);
        self.notify_waiting_sessions();
        (live_session, ready_receiver)
    }

    pub fn remove_sessions(&mut self, is_ended: impl Fn(&Session) -> bool) {
        self.sessions.retain(|_, session| !is_ended(session));
    }

    pub fn remove_expired_sessions(&mut self, now: DateTime<Utc>) {
        let is_idle = now - self.last_activity_at >= IDLE_TIMEOUT;
        self.remove_sessions(|session| {
            let lifetime =
                if session.ready_sender.is_some() { UPLOAD_TIMEOUT } else { SESSION_DURATION };
            is_idle || now - session.created_at >= lifetime
        });
    }

    pub fn store_segment(&mut self, key: SegmentKey, segment: Bytes, now: DateTime<Utc>) {
        self.buffer.insert(key, segment);
        self.last_upload_at = now;
        self.notify_waiting_sessions();
    }

    pub fn read_playlist(&mut self, token: &str, now: DateTime<Utc>) -> Option<Playlist> {
        self.record_request(token, now)?;
        // The first segments were recorded before `live:start`.
        let start = self.started_at - LIVE_SEGMENT_DURATION * MIN_WINDOW_LENGTH.cast_signed();
        Some(Playlist::for_live(start, self.buffer.get_window()?))
    }

    pub fn read_segment(
        &mut self,
        token: &str,
        key: SegmentKey,
        now: DateTime<Utc>,
    ) -> Option<Bytes> {
        self.record_request(token, now)?;
        self.buffer.get(key)
    }

    /// Returns the link that an uploaded segment is metered for: the one with the latest request.
    pub fn assign_upload(&mut self, sequence: u32) -> Option<Uuid> {
        let link_id = self.sessions.values().max_by_key(|session| session.last_request_at)?.link_id;
        self.buffer.add_viewer(sequence, link_id);
        Some(link_id)
    }

    /// Returns the link of `token` if the segment has not been counted for that link yet.
    pub fn assign_share(&mut self, token: &str, sequence: u32) -> Option<Uuid> {
        let link_id = self.sessions.get(token)?.link_id;
        self.buffer.add_viewer(sequence, link_id).then_some(link_id)
    }

    /// Returns `None` if `token` names no session.
    fn record_request(&mut self, token: &str, now: DateTime<Utc>) -> Option<()> {
        self.sessions.get_mut(token)?.last_request_at = now;
        self.record_activity(now);
        Some(())
    }

    fn notify_waiting_sessions(&mut self) {
        if self.is_playable() {
            for ready_sender in
                self.sessions.values_mut().filter_map(|session| session.ready_sender.take())
            {
                // The request may have been cancelled; the idle timeout then ends the stream.
                ready_sender.send(()).ok();
            }
        }
    }

    fn evict_excess_session(&mut self, link_id: Uuid) {
        let link_sessions = self.sessions.values().filter(|session| session.link_id == link_id);
        if link_sessions.clone().count() >= MAX_SESSIONS_PER_LINK {
            let oldest_id =
                link_sessions.min_by_key(|session| session.created_at).map(|session| session.id);
            self.remove_sessions(|session| Some(session.id) == oldest_id);
        }
    }
}
