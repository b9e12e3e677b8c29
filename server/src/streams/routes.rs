//! The camera's segment uploads.

use actix_web::web::{Path, Payload};
use actix_web::{HttpResponse, put};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::SegmentKey;
use crate::auth::AuthenticatedCamera;
use crate::error::{ApiError, ErrorBody, ErrorCode, Result};
use crate::state::SharedState;
use crate::{live, replay};

const MAX_SEGMENT_BYTES: usize = 2 * 1024 * 1024;

pub fn configure(config: &mut ServiceConfig) {
    config.service(upload_init_segment).service(upload_media_segment);
}

/// Uploads the init segment of a live or replay stream.
#[utoipa::path(
    params(("cameraId" = Uuid, Path), ("streamId" = Uuid, Path)),
    request_body(content_type = "video/mp4"),
    responses(
        (status = NO_CONTENT, description = "Stored"),
        (status = GONE, description = "`stream_ended`: stop uploading", body = ErrorBody),
        (status = PAYLOAD_TOO_LARGE, description = "`payload_too_large`", body = ErrorBody),
    ),
)]
#[put("/cameras/{cameraId}/uplink/streams/{streamId}/init.mp4")]
async fn upload_init_segment(
    state: SharedState,
    camera: AuthenticatedCamera,
    path: Path<(Uuid, Uuid)>,
    body: Payload,
) -> Result<HttpResponse> {
    let (_, stream_id) = path.into_inner();
    store_segment(&state, camera, stream_id, SegmentKey::Init, body).await
}

/// Uploads one media segment of a live or replay stream.
#[utoipa::path(
    params(("cameraId" = Uuid, Path), ("streamId" = Uuid, Path), ("sequence" = u32, Path)),
    request_body(content_type = "video/mp4"),
    responses(
        (status = NO_CONTENT, description = "Stored"),
        (status = GONE, description = "`stream_ended`: stop uploading", body = ErrorBody),
        (status = PAYLOAD_TOO_LARGE, description = "`payload_too_large`", body = ErrorBody),
    ),
)]
#[put("/cameras/{cameraId}/uplink/streams/{streamId}/{sequence}.m4s")]
async fn upload_media_segment(
    state: SharedState,
    camera: AuthenticatedCamera,
    path: Path<(Uuid, Uuid, u32)>,
    body: Payload,
) -> Result<HttpResponse> {
    let (_, stream_id, sequence) = path.into_inner();
    store_segment(&state, camera, stream_id, SegmentKey::Media(sequence), body).await
}

async fn store_segment(
    state: &SharedState,
    camera: AuthenticatedCamera,
    stream_id: Uuid,
    key: SegmentKey,
    body: Payload,
) -> Result<HttpResponse> {
    let segment = body
        .to_bytes_limited(MAX_SEGMENT_BYTES)
        .await
        .map_err(|_| {
            ApiError::new(
                ErrorCode::PayloadTooLarge,
                format!("segment exceeds {MAX_SEGMENT_BYTES} bytes"),
            )
        })?
        .map_err(|error| ApiError::invalid_request(format!("segment is incomplete: {error}")))?;
    if segment.is_empty() {
        return Err(ApiError::invalid_request("segment is empty"));
    }
    let is_stored = live::store_segment(state, camera.camera_id, stream_id, key, segment.clone())
        || replay::store_segment(state, camera.camera_id, stream_id, key, segment);
    if !is_stored {
        return Err(ApiError::new(ErrorCode::StreamEnded, "streamId names no active stream"));
    }
    Ok(HttpResponse::NoContent().finish())
}
