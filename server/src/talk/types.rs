use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// The payload of a phone's `talk:start` event.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TalkRequest {
    /// A live session of this phone.
    pub session_id: Uuid,
    /// In hertz.
    #[schema(minimum = 8000, maximum = 96000)]
    pub sample_rate: u32,
}

/// The acknowledgement of a phone's `talk:start` event.
#[derive(Serialize, ToSchema)]
pub struct TalkAck {
    pub granted: bool,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub reason: Option<TalkRefusal>,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TalkRefusal {
    Busy,
    NoSession,
    CameraUnreachable,
}

/// The payload of the `talk:start` event to the camera.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TalkCommand {
    /// Of the mono, 16-bit, little-endian PCM in the `talk:audio` events that follow.
    pub sample_rate: u32,
}

/// The payload of the `talk:ended` event, which tells a phone that the relay has ended its talk.
#[derive(Serialize, ToSchema)]
pub struct TalkEnded {
    pub reason: TalkEndReason,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TalkEndReason {
    Silence,
    TimeLimit,
    CameraUnreachable,
}
