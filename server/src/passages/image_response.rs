use std::io::ErrorKind;

use actix_files::NamedFile;
use actix_web::http::header::{CACHE_CONTROL, CacheControl, CacheDirective};
use actix_web::{HttpMessage, HttpRequest, HttpResponse, web};

use super::{ImageKind, PassageRow, RETENTION_PERIOD};
use crate::error::{ApiError, ErrorCode, Result};
use crate::state::SharedState;

/// The image is privately cacheable until its passage expires. A client that keeps its own copy
/// asks for `no-store`, so that deleting that copy leaves no other.
pub async fn create_image_response(
    state: &SharedState,
    request: &HttpRequest,
    passage: &PassageRow,
    kind: ImageKind,
) -> Result<HttpResponse> {
    let path = state.photos.get_path(passage.camera_id, passage.id, kind);
    let file = web::block(|| NamedFile::open(path)).await.map_err(ApiError::internal)?;
    let file = file.map_err(|error| match error.kind() {
        ErrorKind::NotFound => ApiError::new(ErrorCode::NotFound, "passage has no photo"),
        _ => ApiError::unavailable("photo storage", error),
    })?;

    let mut response = file.into_response(request);
    let directives = request.get_header::<CacheControl>();
    if !directives.is_some_and(|directives| directives.contains(&CacheDirective::NoStore)) {
        let max_age = (passage.at + RETENTION_PERIOD - state.clock.now()).num_seconds().max(0);
        let value = format!("private, max-age={max_age}, immutable").try_into();
        response.headers_mut().insert(CACHE_CONTROL, value.map_err(ApiError::internal)?);
    }
    Ok(response)
}
