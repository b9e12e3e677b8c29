use chrono::{DateTime, Utc};
use diesel_derive_enum::DbEnum;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::schema::sql_types::PassageCategory"]
pub enum PassageCategory {
    Person,
    Vehicle,
    Animal,
    Other,
}

/// Also the payload of the `passage` event.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Passage {
    pub id: Uuid,
    pub camera_id: Uuid,
    pub at: DateTime<Utc>,
    pub category: PassageCategory,
    #[schema(max_length = 140)]
    pub sentence: String,
    /// Answers 404 when the uploaded photo could not be decoded, as does `thumbUrl`.
    pub photo_url: String,
    pub thumb_url: String,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PassageQuery {
    /// The `nextSince` of the previous sync. Without it, all 14 days are returned.
    pub since: Option<i64>,
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    #[param(minimum = 1, maximum = 1000, default = 200)]
    pub limit: Option<u32>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PassagePage {
    /// Newest `at` first.
    pub passages: Vec<Passage>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The `since` of the next sync. The same on every page of this one.
    pub next_since: i64,
}

/// The `metadata` part of a passage upload.
#[derive(Debug, Deserialize, ToSchema)]
pub struct PassageMetadata {
    /// Chosen by the camera, and the same on every retry.
    pub id: Uuid,
    pub at: DateTime<Utc>,
    /// A `PassageCategory`. Any other value, or none, is stored as `other`.
    #[schema(nullable = false)]
    pub category: Option<String>,
    #[schema(nullable = false)]
    pub sentence: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct PassageReceipt {
    pub id: Uuid,
}
