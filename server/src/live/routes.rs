use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::registry::{end_session, read_playlist, read_segment, start_session};
use super::types::LiveSession;
use crate::auth::AuthenticatedLink;
use crate::error::{ErrorBody, Result};
use crate::state::SharedState;
use crate::streams::{
    SegmentKey, create_media_response, create_playlist_response, ensure_camera_online,
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_live_session)
        .service(delete_live_session)
        .service(get_live_playlist)
        .service(get_live_init_segment)
        .service(get_live_media_segment);
}

/// Starts a 5-minute session, and answers once its stream can be played.
#[utoipa::path(
    responses(
        (status = OK, description = "The session", body = LiveSession),
        (status = CONFLICT, description = "`camera_offline`", body = ErrorBody),
        (status = GATEWAY_TIMEOUT, description = "`camera_unreachable`", body = ErrorBody),
    ),
)]
#[post("/cameras/{cameraId}/live")]
async fn create_live_session(
    state: SharedState,
    link: AuthenticatedLink,
) -> Result<Json<LiveSession>> {
    ensure_camera_online(&state, link.camera_id).await?;
    start_session(&state, link).await.map(Json)
}

/// Ends one of this phone's sessions.
#[utoipa::path(
    params(("cameraId" = Uuid, Path), ("sessionId" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The session has ended, now or earlier")),
)]
#[delete("/cameras/{cameraId}/live/{sessionId}")]
async fn delete_live_session(
    state: SharedState,
    link: AuthenticatedLink,
    path: Path<(Uuid, Uuid)>,
) -> HttpResponse {
    let (_, session_id) = path.into_inner();
    end_session(&state, link, session_id);
    HttpResponse::NoContent().finish()
}

/// A session's `streamUrl`.
#[utoipa::path(
    security(),
    params(("cameraId" = Uuid, Path), ("streamToken" = String, Path)),
    responses(
        (status = OK, description = "The latest segments", content_type = "application/vnd.apple.mpegurl"),
        (status = NOT_FOUND, description = "`stream_not_found`", body = ErrorBody),
    ),
)]
#[get("/cameras/{cameraId}/live/{streamToken}/index.m3u8")]
async fn get_live_playlist(state: SharedState, path: Path<(Uuid, String)>) -> Result<HttpResponse> {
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
#[get("/cameras/{cameraId}/live/{streamToken}/init.mp4")]
async fn get_live_init_segment(
    state: SharedState,
    path: Path<(Uuid, String)>,
) -> Result<HttpResponse> {
    let (camera_id, token) = path.into_inner();
    read_segment(&state, camera_id, &token, SegmentKey::Init).map(create_media_response)
}

/// A media segment that the playlist names.
#[utoipa::path(
    security(),
    params(("cameraId" = Uuid, Path), ("streamToken" = String, Path), ("sequence" = u32, Path)),
    responses(
        (status = OK, description = "Fragmented MP4", content_type = "video/mp4"),
        (status = NOT_FOUND, description = "`stream_not_found`", body = ErrorBody),
    ),
)]
#[get("/cameras/{cameraId}/live/{streamToken}/{sequence}.m4s")]
async fn get_live_media_segment(
    state: SharedState,
    path: Path<(Uuid, String, u32)>,
) -> Result<HttpResponse> {
    let (camera_id, token, sequence) = path.into_inner();
    read_segment(&state, camera_id, &token, SegmentKey::Media(sequence)).map(create_media_response)
}
