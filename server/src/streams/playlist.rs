use std::ops::Range;

use chrono::{DateTime, TimeDelta, Utc};
use m3u8_rs::{Map, MediaPlaylist, MediaPlaylistType, MediaSegment};

/// The first version that allows `EXT-X-MAP` in a media playlist.
const HLS_VERSION: usize = 6;

/// A run of equal segments named `{sequence}.m4s`, beside an `init.mp4`.
#[derive(Clone, Debug)]
pub struct Playlist {
    /// The wall-clock time at which sequence 0 starts.
    pub start: DateTime<Utc>,
    pub segment_duration: TimeDelta,
    pub sequences: Range<u32>,
    /// The end of a VOD playlist, which may shorten its last segment. A live playlist has none.
    pub end: Option<DateTime<Utc>>,
}

impl Playlist {
    pub(super) fn to_media_playlist(&self) -> MediaPlaylist {
        MediaPlaylist {
            version: Some(HLS_VERSION),
            target_duration: self.segment_duration.num_seconds().unsigned_abs(),
            media_sequence: self.sequences.start.into(),
            segments: self.sequences.clone().map(|sequence| self.build_segment(sequence)).collect(),
            independent_segments: true,
            playlist_type: self.end.map(|_| MediaPlaylistType::Vod),
            end_list: self.end.is_some(),
            ..MediaPlaylist::default()
        }
    }

    /// Returns the segment's start and duration.
    pub fn get_segment_span(&self, sequence: u32) -> (DateTime<Utc>, TimeDelta) {
        let start = self.start
            + TimeDelta::milliseconds(
                self.segment_duration.num_milliseconds() * i64::from(sequence),
            );
        let duration =
            self.end.map_or(self.segment_duration, |end| self.segment_duration.min(end - start));
        (start, duration)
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
    use proptest::{prelude::*, test_runner::RngSeed};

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
        let playlist = Playlist {
            start: get_start(),
            segment_duration: TimeDelta::seconds(1),
            sequences: 4..6,
            end: None,
        };

        let expected_lines = [
            "#EXTM3U",
            "#EXT-X-VERSION:6",
            "#EXT-X-INDEPENDENT-SEGMENTS",
            "#EXT-X-TARGETDURATION:1",
            "#EXT-X-MEDIA-SEQUENCE:4",
            "#EXT-X-MAP:URI=\"init.mp4\"",
            "#EXT-X-PROGRAM-DATE-TIME:2027-01-10T09:30:04.000Z",
            "#EXTINF:1,",
            "4.m4s",
            "#EXTINF:1,",
            "5.m4s",
        ];
        assert_eq!(render_playlist(&playlist).lines().collect::<Vec<_>>(), expected_lines);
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
            let playlist = Playlist {
                start: get_start(),
                segment_duration: TimeDelta::seconds(2),
                sequences: 0..duration_ms.div_ceil(2000),
                end: Some(get_start() + TimeDelta::milliseconds(duration_ms.into())),
            };

            let parsed = m3u8_rs::parse_media_playlist_res(render_playlist(&playlist).as_bytes()).unwrap();

            let total_ms: u32 = parsed.segments.iter().map(|segment| (segment.duration * 1000.0).round() as u32).sum();
            prop_assert_eq!((total_ms, parsed.end_list), (duration_ms, true));
        }
    }
}
