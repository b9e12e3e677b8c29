//! The recent segments of a live stream, and the window that its playlist lists.

use std::collections::{BTreeMap, BTreeSet};
use std::ops::Range;

use bytes::Bytes;
use uuid::Uuid;

use crate::streams::SegmentKey;

/// Players refuse a shorter live playlist.
pub const MIN_WINDOW_LENGTH: u32 = 3;
const MAX_WINDOW_LENGTH: u32 = 6;
/// HLS requires a segment to stay available for one playlist duration after it leaves the window.
const MAX_STORED_SEGMENTS: usize = 14;

#[derive(Default)]
pub struct SegmentBuffer {
    init_segment: Option<Bytes>,
    segments: BTreeMap<u32, Segment>,
    /// Consecutive sequence numbers. Neither end ever moves back.
    window: Range<u32>,
}

#[derive(Default)]
struct Segment {
    bytes: Bytes,
    viewer_link_ids: BTreeSet<Uuid>,
}

impl SegmentBuffer {
    /// Segments may arrive twice, out of order or not at all.
    pub fn insert(&mut self, key: SegmentKey, segment: Bytes) {
        match key {
            SegmentKey::Init => self.init_segment = Some(segment),
            SegmentKey::Media(sequence) => {
                self.segments.entry(sequence).or_default().bytes = segment;
                if self.segments.len() > MAX_STORED_SEGMENTS {
                    self.segments.pop_first();
                }
                self.advance_window(sequence);
            }
        }
    }

    pub fn get(&self, key: SegmentKey) -> Option<Bytes> {
        match key {
            SegmentKey::Init => self.init_segment.clone(),
            SegmentKey::Media(sequence) => {
                self.segments.get(&sequence).map(|segment| segment.bytes.clone())
            }
        }
    }

    /// Returns false if the segment is not stored, or already has this viewer.
    pub fn add_viewer(&mut self, sequence: u32, link_id: Uuid) -> bool {
        self.segments
            .get_mut(&sequence)
            .is_some_and(|segment| segment.viewer_link_ids.insert(link_id))
    }

    /// Returns `None` until the stream can be played.
    pub fn get_window(&self) -> Option<Range<u32>> {
        (self.init_segment.is_some() && !self.window.is_empty()).then(|| self.window.clone())
    }

    /// Moves the window to the run around `sequence`, which skips a gap once enough segments follow it.
    fn advance_window(&mut self, sequence: u32) {
        let is_stored = |sequence: &u32| self.segments.contains_key(sequence);
        let end =
            (sequence..u32::MAX).take_while(is_stored).last().map_or(sequence, |last| last + 1);
        let earliest_start = end.saturating_sub(MAX_WINDOW_LENGTH).max(self.window.start);
        let start = (earliest_start..end).rev().take_while(is_stored).last().unwrap_or(end);
        if end > self.window.end && end - start >= MIN_WINDOW_LENGTH {
            self.window = start..end;
        }
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn build_buffer(sequences: impl IntoIterator<Item = u32>) -> SegmentBuffer {
        let mut buffer = SegmentBuffer::default();
        buffer.insert(SegmentKey::Init, "init".into());
        for sequence in sequences {
            buffer.insert(SegmentKey::Media(sequence), "media".into());
        }
        buffer
    }

    #[test]
    fn has_no_window_with_two_segments() {
        assert_eq!(build_buffer([0, 1]).get_window(), None);
    }

    #[test]
    fn has_no_window_without_the_init_segment() {
        let buffer = SegmentBuffer { init_segment: None, ..build_buffer(0..3) };

        assert_eq!(buffer.get_window(), None);
    }

    #[test]
    fn accepts_segments_out_of_order() {
        assert_eq!(build_buffer([2, 0, 1]).get_window(), Some(0..3));
    }

    #[test]
    fn lists_the_last_six_segments() {
        assert_eq!(build_buffer(0..20).get_window(), Some(14..20));
    }

    #[test]
    fn waits_at_a_missing_segment() {
        assert_eq!(build_buffer([0, 1, 2, 4, 5]).get_window(), Some(0..3));
    }

    #[test]
    fn skips_a_missing_segment_once_three_follow_it() {
        assert_eq!(build_buffer([0, 1, 2, 4, 5, 6]).get_window(), Some(4..7));
    }

    #[test]
    fn keeps_a_bounded_number_of_segments() {
        assert_eq!(build_buffer(0..300).segments.len(), MAX_STORED_SEGMENTS);
    }

    proptest! {
        #![proptest_config(ProptestConfig {
            rng_seed: RngSeed::Fixed(7),
            failure_persistence: None,
            ..ProptestConfig::default()
        })]

        #[test]
        fn window_lists_stored_segments_and_never_moves_back(sequences in prop::collection::vec(0..14_u32, 0..40)) {
            let mut buffer = build_buffer(0..3);
            for sequence in sequences {
                let previous = buffer.get_window().unwrap();
                buffer.insert(SegmentKey::Media(sequence), "media".into());

                let mut window = buffer.get_window().unwrap();
                prop_assert!(window.start >= previous.start && window.end >= previous.end);
                prop_assert!((3..=6).contains(&window.len()));
                prop_assert!(window.all(|sequence| buffer.get(SegmentKey::Media(sequence)).is_some()));
            }
        }
    }
}
