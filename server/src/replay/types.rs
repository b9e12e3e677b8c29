use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Deserialize, ToSchema)]
pub struct ReplayRequest {
    pub at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReplayStream {
    /// An HLS playlist that needs no header. The phone's next stream ends it.
    pub stream_url: String,
    /// `at` to the second, or the start of the next recording if `at` is in a gap.
    pub start: DateTime<Utc>,
    /// The end of that recording, an hour after `start` at most.
    pub end: DateTime<Utc>,
}

/// The payload of the `replay:fetch` event.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReplayFetch {
    pub stream_id: Uuid,
    pub sequence: u32,
    /// The position on the card.
    pub start: DateTime<Utc>,
    /// The position in the stream: the decode time of the chunk's first frame.
    pub offset_ms: i64,
    pub duration_ms: i64,
}
