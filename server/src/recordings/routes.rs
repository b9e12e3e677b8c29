use actix_web::get;
use actix_web::web::{Json, Query};
use utoipa_actix_web::service_config::ServiceConfig;

use super::calendar::{get_day_range, list_days, parse_time_zone};
use super::index::list_recordings;
use super::{RecordingDays, RecordingDaysQuery, RecordingSegment, SegmentsQuery, TimeRange};
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::state::SharedState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_recording_days).service(list_segments);
}

/// The calendar days that hold a recording.
#[utoipa::path(params(RecordingDaysQuery), responses((status = OK, description = "The days", body = RecordingDays)))]
#[get("/cameras/{cameraId}/recording-days")]
async fn list_recording_days(
    state: SharedState,
    link: AuthenticatedLink,
    query: Query<RecordingDaysQuery>,
) -> Result<Json<RecordingDays>> {
    let time_zone = parse_time_zone(query.time_zone.as_deref())?;
    let recordings = list_recordings(&state, link.camera_id).await?;
    Ok(Json(RecordingDays { days: list_days(&recordings, time_zone) }))
}

/// The recordings of one calendar day, clipped to it.
#[utoipa::path(params(SegmentsQuery), responses((status = OK, description = "The recordings, oldest first", body = [RecordingSegment])))]
#[get("/cameras/{cameraId}/segments")]
async fn list_segments(
    state: SharedState,
    link: AuthenticatedLink,
    query: Query<SegmentsQuery>,
) -> Result<Json<Vec<RecordingSegment>>> {
    let day = get_day_range(query.day, parse_time_zone(query.time_zone.as_deref())?)?;
    let segments = list_recordings(&state, link.camera_id)
        .await?
        .into_iter()
        .filter_map(|recording| recording.clip(day.start, day.end))
        .map(|TimeRange { start, end }| RecordingSegment { camera_id: link.camera_id, start, end });
    Ok(Json(segments.collect()))
}
