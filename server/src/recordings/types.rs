use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordingSegment {
    pub camera_id: Uuid,
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct RecordingDays {
    /// The calendar days that hold a recording, oldest first.
    pub days: Vec<NaiveDate>,
}

/// From `start` up to, and not including, `end`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
pub struct TimeRange {
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
}

/// The payload of the `recordings:update` event.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordingsUpdate {
    /// Everything before this time has been overwritten on the card.
    pub oldest_start: DateTime<Utc>,
    /// `segments` replaces everything from this time on.
    pub replace_from: DateTime<Utc>,
    pub segments: Vec<TimeRange>,
}
