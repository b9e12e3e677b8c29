//! What live and replay streams share: the camera's uploads, and HLS over fragmented MP4.

mod access;
mod playlist;
mod responses;
mod routes;
mod sweeper;

use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub use access::{end_link_streams, ensure_camera_online, ensure_still_linked};
pub use playlist::{LIVE_SEGMENT_DURATION, Playlist};
pub use responses::{
    create_media_response, create_playlist_response, create_stream_not_found_error,
    create_unreachable_error,
};
pub use routes::configure;
pub use sweeper::{apply_timeouts, run_sweeper};

/// How long a request waits for the camera's segments. The 504 must reach the phone within 8 s.
pub const UPLOAD_TIMEOUT: TimeDelta = TimeDelta::seconds(7);

/// The payload of `live:start` and `live:stop`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StreamCommand {
    pub stream_id: Uuid,
}

/// One file of a stream.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum SegmentKey {
    Init,
    Media(u32),
}

/// The secret in a stream's URL, which stands in for the header that a player cannot send.
pub fn generate_stream_token() -> String {
    hex::encode(rand::random::<[u8; 24]>())
}
