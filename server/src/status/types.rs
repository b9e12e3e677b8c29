use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_derive_enum::DbEnum;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::detection::VersionedDetection;
use crate::schema::status_reports;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::schema::sql_types::SignalQuality"]
pub enum SignalQuality {
    None,
    Weak,
    Fair,
    Good,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, DbEnum)]
#[serde(rename_all = "snake_case")]
#[ExistingTypePath = "crate::schema::sql_types::CardState"]
pub enum CardState {
    Ok,
    Full,
    Missing,
    Error,
}

/// What a camera measures about itself.
#[derive(
    Clone, Debug, Serialize, Deserialize, ToSchema, Queryable, Selectable, Insertable, AsChangeset,
)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = status_reports, treat_none_as_null = true)]
pub struct Telemetry {
    pub signal: SignalQuality,
    pub card: CardState,
    #[serde(rename = "cardUsedMB")]
    pub card_used_mb: i32,
    #[serde(rename = "cardTotalMB")]
    pub card_total_mb: i32,
    /// 4G data used this month, without live and replay media.
    #[serde(rename = "dataMonthMB")]
    pub data_month_mb: f64,
    #[serde(rename = "data30dMB")]
    pub data_30d_mb: f64,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false, minimum = 0, maximum = 100)]
    pub battery_pct: Option<i32>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub charging: Option<bool>,
}

/// The response of `GET /status` and the payload of the `status` event.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CameraStatus {
    pub camera_id: Uuid,
    pub online: bool,
    /// The last change between online and offline.
    pub state_since: DateTime<Utc>,
    /// The last report or upload.
    pub last_seen: DateTime<Utc>,
    /// The last report, which dates the telemetry.
    pub reported_at: DateTime<Utc>,
    /// The relay's clock, to use in place of the phone's.
    pub relay_time: DateTime<Utc>,
    #[serde(flatten)]
    pub telemetry: Telemetry,
}

/// The payload of the `status:report` event.
#[derive(Debug, Deserialize, ToSchema)]
pub struct StatusReport {
    #[serde(flatten)]
    pub telemetry: Telemetry,
    pub detection: VersionedDetection,
}

/// The acknowledgement of `status:report`. The camera sets its clock from it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatusReportAck {
    pub relay_time: DateTime<Utc>,
}
