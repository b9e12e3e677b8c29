//! One phone's replay stream: the chunks around its player's position.

use std::collections::BTreeMap;

use bytes::Bytes;
use chrono::{DateTime, TimeDelta, Utc};
use tokio::sync::watch;
use uuid::Uuid;

use super::types::ReplayFetch;
use crate::streams::{Playlist, SegmentKey, UPLOAD_TIMEOUT, generate_stream_token};

const READ_AHEAD_COUNT: u32 = 3;
/// Kept for a player that repeats a request.
const KEEP_BEHIND_COUNT: u32 = 2;
/// A player's request repeats a fetch that has been unanswered for this long.
const REFETCH_DELAY: TimeDelta = TimeDelta::seconds(5);
const IDLE_TIMEOUT: TimeDelta = TimeDelta::minutes(5);

/// Holds `None` until the upload. It closes when the relay stops waiting for it.
pub type SegmentReceiver = watch::Receiver<Option<Bytes>>;

pub struct ChunkCache {
    pub stream_id: Uuid,
    pub link_id: Uuid,
    pub token: String,
    pub playlist: Playlist,
    slots: BTreeMap<SegmentKey, Slot>,
    /// The chunk that the player asked for last.
    position: u32,
    last_request_at: DateTime<Utc>,
}

struct Slot {
    /// The fetch, or the last upload of an earlier chunk: a camera uploads its chunks in order.
    waiting_since: DateTime<Utc>,
    sender: watch::Sender<Option<Bytes>>,
}

impl Slot {
    fn new(now: DateTime<Utc>) -> Self {
        Self { waiting_since: now, sender: watch::Sender::new(None) }
    }

    fn has_waited(&self, duration: TimeDelta, now: DateTime<Utc>) -> bool {
        self.sender.borrow().is_none() && now - self.waiting_since >= duration
    }
}

impl ChunkCache {
    pub fn new(
        link_id: Uuid,
        start: DateTime<Utc>,
        end: DateTime<Utc>,
        now: DateTime<Utc>,
    ) -> Self {
        Self {
            stream_id: Uuid::new_v4(),
            link_id,
            token: generate_stream_token(),
            playlist: Playlist::for_vod(start, end),
            // The camera uploads the init segment with the first chunk.
            slots: BTreeMap::from([(SegmentKey::Init, Slot::new(now))]),
            position: 0,
            last_request_at: now,
        }
    }

    pub fn record_request(&mut self, now: DateTime<Utc>) {
        self.last_request_at = now;
    }

    /// Returns `None` for a chunk past the end. The fetches are for the caller to emit.
    pub fn request_segment(
        &mut self,
        key: SegmentKey,
        now: DateTime<Utc>,
    ) -> Option<(SegmentReceiver, Vec<ReplayFetch>)> {
        let fetches = match key {
            SegmentKey::Init => Vec::new(),
            SegmentKey::Media(sequence) if sequence < self.playlist.sequences.end => {
                self.move_position(sequence, now)
            }
            SegmentKey::Media(_) => return None,
        };
        Some((self.slots.get(&key)?.sender.subscribe(), fetches))
    }

    /// Drops a segment that the player no longer needs.
    pub fn store_segment(&mut self, key: SegmentKey, segment: Bytes, now: DateTime<Utc>) {
        if key != SegmentKey::Init {
            self.slots.range_mut(key..).for_each(|(_, slot)| slot.waiting_since = now);
        }
        if is_near(key, self.position) || self.slots.contains_key(&key) {
            self.slots
                .entry(key)
                .or_insert_with(|| Slot::new(now))
                .sender
                .send_replace(Some(segment));
        }
    }

    pub fn list_pending_fetches(&self) -> Vec<ReplayFetch> {
        let pending_slots = self.slots.iter().filter(|(_, slot)| slot.sender.borrow().is_none());
        pending_slots
            .filter_map(|(key, _)| match key {
                SegmentKey::Init => None,
                SegmentKey::Media(sequence) => Some(self.build_fetch(*sequence)),
            })
            .collect()
    }

    /// Drops overdue and distant chunks. Returns false once the stream has ended.
    pub fn sweep(&mut self, now: DateTime<Utc>) -> bool {
        self.slots.retain(|key, slot| {
            let is_needed = is_near(*key, self.position) || slot.sender.receiver_count() > 0;
            is_needed && !slot.has_waited(UPLOAD_TIMEOUT, now)
        });
        now - self.last_request_at < IDLE_TIMEOUT
    }

    fn move_position(&mut self, position: u32, now: DateTime<Utc>) -> Vec<ReplayFetch> {
        self.position = position;
        let mut fetches = Vec::new();
        for sequence in position..self.playlist.sequences.end.min(position + READ_AHEAD_COUNT + 1) {
            let key = SegmentKey::Media(sequence);
            let should_fetch = self
                .slots
                .get(&key)
                .is_none_or(|slot| sequence == position && slot.has_waited(REFETCH_DELAY, now));
            if should_fetch {
                self.slots.entry(key).or_insert_with(|| Slot::new(now)).waiting_since = now;
                fetches.push(self.build_fetch(sequence));
            }
        }
        fetches
    }

    fn build_fetch(&self, sequence: u32) -> ReplayFetch {
        let (start, duration) = self.playlist.get_segment_span(sequence);
        ReplayFetch {
            stream_id: self.stream_id,
            sequence,
            start,
            offset_ms: (start - self.playlist.start).num_milliseconds(),
            duration_ms: duration.num_milliseconds(),
        }
    }
}

fn is_near(key: SegmentKey, position: u32) -> bool {
    match key {
        SegmentKey::Init => true,
        SegmentKey::Media(sequence) => (position.saturating_sub(KEEP_BEHIND_COUNT)
            ..=position + READ_AHEAD_COUNT)
            .contains(&sequence),
    }
}
