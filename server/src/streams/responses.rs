use actix_web::HttpResponse;
use bytes::Bytes;

use super::Playlist;
use crate::error::{ApiError, ErrorCode, Result};

pub fn create_playlist_response(playlist: &Playlist) -> Result<HttpResponse> {
    let mut body = Vec::new();
    playlist.to_media_playlist().write_to(&mut body).map_err(ApiError::internal)?;
    Ok(HttpResponse::Ok().content_type("application/vnd.apple.mpegurl").body(body))
}

pub fn create_media_response(segment: Bytes) -> HttpResponse {
    HttpResponse::Ok().content_type("video/mp4").body(segment)
}

pub fn create_stream_not_found_error() -> ApiError {
    ApiError::new(ErrorCode::StreamNotFound, "stream has ended or has no such segment")
}

pub fn create_unreachable_error() -> ApiError {
    ApiError::new(
        ErrorCode::CameraUnreachable,
        "camera did not upload the requested segments in time",
    )
}
