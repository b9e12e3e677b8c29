use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::schema::recording_segments;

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
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Deserialize,
    ToSchema,
    Queryable,
    Selectable,
    Insertable,
)]
#[diesel(table_name = recording_segments)]
pub struct TimeRange {
    #[diesel(column_name = start_at)]
    pub start: DateTime<Utc>,
    #[diesel(column_name = end_at)]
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

/// The acknowledgement of `recordings:update`.
#[derive(Debug, Serialize, ToSchema)]
pub struct RecordingsAck {}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RecordingDaysQuery {
    /// An IANA name. UTC by default.
    pub time_zone: Option<String>,
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct SegmentsQuery {
    pub day: NaiveDate,
    /// An IANA name. UTC by default.
    pub time_zone: Option<String>,
}
