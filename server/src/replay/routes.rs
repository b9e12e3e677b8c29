use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, get, post};
use chrono::{SubsecRound, TimeDelta};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::registry::{read_playlist, read_segment, start_stream};
use super::types::{ReplayRequest, ReplayStream};
use crate::auth::AuthenticatedLink;
use crate::error::{ApiError, ErrorBody, ErrorCode, Result};
use crate::recordings::find_recording;
use crate::state::SharedState;
use crate::streams::{
    SegmentKey, create_media_response, create_playlist_response, ensure_camera_online,
};

const MAX_STREAM_DURATION: TimeDelta = TimeDelta::hours(1);

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_replay_stream)
        .service(get_replay_playlist)
        .service(get_replay_init_segment)
        .service(get_replay_media_segment);
}

/// Starts a stream from the camera's card, and answers once it can be played.
#[utoipa::path(responses(
    (status = OK, description = "The stream", body = ReplayStream),
    (status = NOT_FOUND, description = "`no_recording`, or `stream_not_found` if a newer request replaced this one", body = ErrorBody),
    (status = CONFLICT, description = "`camera_offline`", body = ErrorBody),
    (status = GATEWAY_TIMEOUT, description = "`camera_unreachable`", body = ErrorBody),
))]
#[post("/cameras/{cameraId}/replay")]
async fn create_replay_stream(
    state: SharedState,
    link: AuthenticatedLink,
    body: Json<ReplayRequest>,
) -> Result<Json<ReplayStream>> {
    ensure_camera_online(&state, link.camera_id).await?;
    // `at` is truncated only after the lookup, so that a recording's own end selects the next one.
    let recording = find_recording(&state, link.camera_id, body.at)
        .await?
        .ok_or_else(|| ApiError::new(ErrorCode::NoRecording, "no recording ends after `at`"))?;
    let start = body.at.trunc_subsecs(0).max(recording.start);
    let duration = MAX_STREAM_DURATION.min(recording.end - start);
    start_stream(&state, link, start, start + duration).await.map(Json)
}

/// A stream's `streamUrl`.
#[utoipa::path(
    security(),
    params(("cameraId" = Uuid, Path), ("streamToken" = String, Path)),
    responses(
        (status = OK, description = "Every chunk", content_type = "application/vnd.apple.mpegurl"),
        (status = NOT_FOUND, description = "`stream_not_found`", body = ErrorBody),
    ),
)]
#[get("/cameras/{cameraId}/replay/{streamToken}/index.m3u8")]
async fn get_replay_playlist(
    state: SharedState,
    path: Path<(Uuid, String)>,
) -> Result<HttpResponse> {
    let (camera_id, token) = path.into_inner();
    create_playlist_response(&read_playlist(&state, camera_id, &token)?)
}

/// The init segment that the playlist names.
#[utoipa::path(
    security(),
    params(("cameraId" = Uuid, Path), ("streamToken" = String, Path)),
    responses(
        (status = OK, description = "Fragmented MP4", content_type = "video/mp4"),
        (status = NOT_FOUND, description = "`stream_not_found`", body = ErrorBody),
    ),
)]
#[get("/cameras/{cameraId}/replay/{streamToken}/init.mp4")]
async fn get_replay_init_segment(
    state: SharedState,
    path: Path<(Uuid, String)>,
) -> Result<HttpResponse> {
    let (camera_id, token) = path.into_inner();
    read_segment(&state, camera_id, &token, SegmentKey::Init).await.map(create_media_response)
}

/// A chunk that the playlist names. The request waits while the camera uploads it.
#[utoipa::path(
    security(),
    params(("cameraId" = Uuid, Path), ("streamToken" = String, Path), ("sequence" = u32, Path)),
    responses(
        (status = OK, description = "Fragmented MP4", content_type = "video/mp4"),
        (status = NOT_FOUND, description = "`stream_not_found`", body = ErrorBody),
        (status = GATEWAY_TIMEOUT, description = "`camera_unreachable`", body = ErrorBody),
    ),
)]
#[get("/cameras/{cameraId}/replay/{streamToken}/{sequence}.m4s")]
async fn get_replay_media_segment(
    state: SharedState,
    path: Path<(Uuid, String, u32)>,
) -> Result<HttpResponse> {
    let (camera_id, token, sequence) = path.into_inner();
    read_segment(&state, camera_id, &token, SegmentKey::Media(sequence))
        .await
        .map(create_media_response)
}
