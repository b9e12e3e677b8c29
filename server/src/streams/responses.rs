use actix_web::HttpResponse;
use actix_web::http::header::{CacheControl, CacheDirective};
use bytes::Bytes;

use super::Playlist;
use crate::error::{ApiError, ErrorCode, Result};

pub fn create_playlist_response(playlist: &Playlist) -> Result<HttpResponse> {
    let mut body = Vec::new();
    playlist.to_media_playlist().write_to(&mut body).map_err(ApiError::internal)?;
    Ok(create_response("application/vnd.apple.mpegurl", body.into()))
}

pub fn create_media_response(segment: Bytes) -> HttpResponse {
    create_response("video/mp4", segment)
}

pub fn create_stream_not_found_error() -> ApiError {
    ApiError::new(ErrorCode::StreamNotFound, "stream has ended or has no such segment")
}

/// `no-store` keeps a cache from serving a stream after its session has ended.
fn create_response(content_type: &'static str, body: Bytes) -> HttpResponse {
    HttpResponse::Ok()
        .content_type(content_type)
        .insert_header(CacheControl(vec![CacheDirective::NoStore]))
        .body(body)
}
