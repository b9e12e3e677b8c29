use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveSession {
    pub id: Uuid,
    pub camera_id: Uuid,
    /// An HLS playlist that needs no header. It stops working when the session ends.
    pub stream_url: String,
    /// The path of the phone socket.
    pub talk_url: String,
    pub expires_at: DateTime<Utc>,
    /// Always `playing`: the relay answers once the stream can be played. The app tracks the rest.
    pub state: &'static str,
}
