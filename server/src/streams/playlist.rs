use std::ops::Range;

use chrono::{DateTime, TimeDelta, Utc};
use m3u8_rs::{Map, MediaPlaylist, MediaPlaylistType, MediaSegment};

/// The first version that allows `EXT-X-MAP` in a media playlist.
const HLS_VERSION: usize = 6;

pub const LIVE_SEGMENT_DURATION: TimeDelta = TimeDelta::seconds(1);
const VOD_SEGMENT_DURATION: TimeDelta = TimeDelta::seconds(2);
/// A player waits for two segments before its first frame, so a VOD playlist begins with two of
/// the shorter live duration.
const SHORT_VOD_SEGMENT_COUNT: u32 = 2;

/// A run of segments named `{sequence}.m4s`, beside an `init.mp4`.
#[derive(Clone, Debug)]
pub struct Playlist {
    /// The wall-clock time at which sequence 0 starts.
    pub start: DateTime<Utc>,
    pub sequences: Range<u32>,
    /// The end of a VOD playlist, which may shorten its last segment. A live playlist has none.
    end: Option<DateTime<Utc>>,
}

impl Playlist {
    pub fn for_live(start: DateTime<Utc>, sequences: Range<u32>) -> Self {
        Self { start, sequences, end: None }
    }

    pub fn for_vod(start: DateTime<Utc>, end: DateTime<Utc>) -> Self {
        let mut playlist = Self { start, sequences: 0..0, end: Some(end) };
        while playlist.get_segment_start(playlist.sequences.end) < end {
            playlist.sequences.end += 1;
        }
        playlist
    }

    pub(super) fn to_media_playlist(&self) -> MediaPlaylist {
        let target_duration = self.end.map_or(LIVE_SEGMENT_DURATION, |_| VOD_SEGMENT_DURATION);
        MediaPlaylist {
            version: Some(HLS_VERSION),
            target_duration: target_duration.num_seconds().unsigned_abs(),
            // m3u8-rs omits a media sequence of 0, and Chromium never reloads a playlist without one.
            media_sequence: u64::from(self.sequences.start) + 1,
            segments: self.sequences.clone().map(|sequence| self.build_segment(sequence)).collect(),
            independent_segments: true,
            playlist_type: self.end.map(|_| MediaPlaylistType::Vod),
            end_list: self.end.is_some(),
            ..MediaPlaylist::default()
        }
    }

    /// Returns the segment's start and duration.
    pub fn get_segment_span(&self, sequence: u32) -> (DateTime<Utc>, TimeDelta) {
        let (start, next_start) =
            (self.get_segment_start(sequence), self.get_segment_start(sequence + 1));
        (start, self.end.map_or(next_start, |end| end.min(next_start)) - start)
    }

    fn get_segment_start(&self, sequence: u32) -> DateTime<Utc> {
        let short_count = self.end.map_or(sequence, |_| sequence.min(SHORT_VOD_SEGMENT_COUNT));
        let offset_seconds = LIVE_SEGMENT_DURATION.num_seconds() * i64::from(short_count)
            + VOD_SEGMENT_DURATION.num_seconds() * i64::from(sequence - short_count);
        self.start + TimeDelta::seconds(offset_seconds)
    }

    fn build_segment(&self, sequence: u32) -> MediaSegment {
        let (start, duration) = self.get_segment_span(sequence);
        let is_first = sequence == self.sequences.start;
        MediaSegment {
            uri: format!("{sequence}.m4s"),
            duration: duration.as_seconds_f32(),
            map: is_first.then(|| Map { uri: "init.mp4".to_owned(), ..Map::default() }),
            program_date_time: is_first.then(|| start.fixed_offset()),
            ..MediaSegment::default()
        }
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn get_start() -> DateTime<Utc> {
        "2027-01-10T09:30:00Z".parse().unwrap()
    }

    fn render_playlist(playlist: &Playlist) -> String {
        let mut bytes = Vec::new();
        playlist.to_media_playlist().write_to(&mut bytes).unwrap();
        String::from_utf8(bytes).unwrap()
    }

    #[test]
    fn live_playlist_dates_its_first_segment_and_has_no_end() {
        let playlist = Playlist::for_live(get_start(), 4..6);

        let expected_lines = [
            "#EXTM3U",
            "#EXT-X-VERSION:6",
            "#EXT-X-INDEPENDENT-SEGMENTS",
            "#EXT-X-TARGETDURATION:1",
            "#EXT-X-MEDIA-SEQUENCE:5",
            "#EXT-X-MAP:URI=\"init.mp4\"",
            "#EXT-X-PROGRAM-DATE-TIME:2027-01-10T09:30:04.000Z",
            "#EXTINF:1,",
            "4.m4s",
            "#EXTINF:1,",
            "5.m4s",
        ];
        assert_eq!(render_playlist(&playlist).lines().collect::<Vec<_>>(), expected_lines);
    }

    #[test]
    fn first_live_playlist_has_a_media_sequence() {
        assert!(
            render_playlist(&Playlist::for_live(get_start(), 0..3))
                .contains("#EXT-X-MEDIA-SEQUENCE:1\n")
        );
    }

    proptest! {
        #![proptest_config(ProptestConfig {
            cases: 64,
            rng_seed: RngSeed::Fixed(6),
            failure_persistence: None,
            ..ProptestConfig::default()
        })]

        #[test]
        fn vod_segments_add_up_to_the_duration(duration_ms in 1..600_000_u32) {
            let playlist = Playlist::for_vod(get_start(), get_start() + TimeDelta::milliseconds(duration_ms.into()));

            let parsed = m3u8_rs::parse_media_playlist_res(render_playlist(&playlist).as_bytes()).unwrap();

            let total_ms: u32 = parsed.segments.iter().map(|segment| (segment.duration * 1000.0).round() as u32).sum();
            prop_assert_eq!((total_ms, parsed.end_list), (duration_ms, true));
        }
    }
}
