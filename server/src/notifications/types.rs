use chrono::{DateTime, Utc};
use diesel_derive_enum::DbEnum;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::passages::PassageCategory;

/// `passage` shows one passage and `summary` stands for several. The rest are alerts.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::schema::sql_types::NotificationKind"]
pub enum NotificationKind {
    Passage,
    Summary,
    CameraOffline,
    CameraOnline,
    BatteryLow,
    CardFault,
    PhoneLinked,
}

/// The payload of the `notification` event. It is sent again until it is acknowledged: with the
/// same `id`, or merged into a summary with a new one. A receiver therefore collapses by `passageId`.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub kind: NotificationKind,
    pub camera_id: Uuid,
    /// This phone's name for the camera. Plain text, as is `body`.
    pub title: String,
    pub body: String,
    pub at: DateTime<Utc>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub passage_id: Option<Uuid>,
    /// The category of the passage shown.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub category: Option<PassageCategory>,
    /// Absent when the passage has no photo.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub thumb_url: Option<String>,
}

/// Replaces the link's previous registration.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushRegistration {
    #[schema(min_length = 1, max_length = 4096)]
    pub push_token: String,
    #[schema(min_length = 1, max_length = 32)]
    pub platform: String,
    /// The categories that notify; all of them when absent. `other` follows `animal`.
    #[schema(nullable = false)]
    pub enabled_categories: Option<Vec<PassageCategory>>,
    /// No passage notifies before this time.
    pub snoozed_until: Option<DateTime<Utc>>,
}
