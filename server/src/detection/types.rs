use chrono::{DateTime, Utc};
use diesel_derive_enum::DbEnum;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::schema::sql_types::DetectionLevel"]
pub enum DetectionLevel {
    Low,
    Medium,
    High,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct DetectionValues {
    pub enabled: bool,
    pub level: DetectionLevel,
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DetectionRequest {
    #[serde(flatten)]
    pub values: DetectionValues,
    /// A number that rises with each request of this phone, such as its time in milliseconds. A
    /// request that arrives within 2 minutes after one with a higher number changes nothing.
    #[schema(nullable = false)]
    pub request_sequence: Option<i64>,
}

/// The payload of the `detection:apply` event, and the detection part of a status report.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct VersionedDetection {
    pub version: i32,
    pub enabled: bool,
    pub level: DetectionLevel,
}

/// The acknowledgement of `detection:apply`.
#[derive(Debug, Deserialize, ToSchema)]
pub struct DetectionAck {
    pub version: i32,
}

/// The requested settings beside those in force. Also the payload of the `detection:requested`
/// and `detection:confirmed` events.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DetectionSettings {
    pub camera_id: Uuid,
    pub enabled: bool,
    pub level: DetectionLevel,
    /// The time of the last change.
    pub updated_at: DateTime<Utc>,
    /// True while the camera's version or values differ from the request.
    pub pending: bool,
    /// Incremented by each request that changes a value.
    pub version: i32,
    /// Incremented by each request and each confirmation: of two responses or events, the one
    /// with the higher revision is the newer.
    pub revision: i64,
    /// What the camera last acknowledged or reported.
    pub confirmed_settings: DetectionValues,
}
