//! Set operations on time ranges.

use chrono::{DateTime, Utc};

use super::{RecordingsUpdate, TimeRange};

impl TimeRange {
    /// The part of this range from `start` to `end`, unless that is empty.
    pub fn clip(self, start: DateTime<Utc>, end: DateTime<Utc>) -> Option<Self> {
        let clipped = Self { start: self.start.max(start), end: self.end.min(end) };
        (clipped.start < clipped.end).then_some(clipped)
    }
}

/// The recordings after `update`: sorted, and with a gap between any two.
pub fn merge_update(recordings: &[TimeRange], update: &RecordingsUpdate) -> Vec<TimeRange> {
    let kept =
        recordings.iter().filter_map(|range| range.clip(update.oldest_start, update.replace_from));
    let added =
        update.segments.iter().filter_map(|range| range.clip(update.oldest_start, range.end));
    let mut ranges: Vec<_> = kept.chain(added).collect();
    ranges.sort_unstable();
    ranges.dedup_by(|next, previous| {
        let is_continuation = next.start <= previous.end;
        if is_continuation {
            previous.end = previous.end.max(next.end);
        }
        is_continuation
    });
    ranges
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    const SECOND_COUNT: i64 = 40;

    fn to_time(second: i64) -> DateTime<Utc> {
        DateTime::from_timestamp(second, 0).unwrap()
    }

    fn generate_ranges() -> impl Strategy<Value = Vec<TimeRange>> {
        let range = (0..SECOND_COUNT, 0..8_i64).prop_map(|(start, length)| TimeRange {
            start: to_time(start),
            end: to_time(start + length),
        });
        prop::collection::vec(range, 0..6)
    }

    fn generate_update() -> impl Strategy<Value = RecordingsUpdate> {
        (0..SECOND_COUNT, 0..SECOND_COUNT, generate_ranges()).prop_map(
            |(oldest_start, replace_from, segments)| RecordingsUpdate {
                oldest_start: to_time(oldest_start),
                replace_from: to_time(replace_from),
                segments,
            },
        )
    }

    fn is_covered(ranges: &[TimeRange], time: DateTime<Utc>) -> bool {
        ranges.iter().any(|range| (range.start..range.end).contains(&time))
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn the_result_covers_exactly_what_is_kept_or_added(recordings in generate_ranges(), update in generate_update()) {
            let merged = merge_update(&recordings, &update);
            for time in (0..SECOND_COUNT + 8).map(to_time) {
                let is_kept = time < update.replace_from && is_covered(&recordings, time);
                let expected = time >= update.oldest_start && (is_kept || is_covered(&update.segments, time));
                prop_assert_eq!(is_covered(&merged, time), expected);
            }
        }

        #[test]
        fn a_gap_separates_any_two_recordings(recordings in generate_ranges(), update in generate_update()) {
            let merged = merge_update(&recordings, &update);
            prop_assert!(merged.windows(2).all(|pair| pair[0].end < pair[1].start));
        }
    }
}
