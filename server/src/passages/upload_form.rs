//! The multipart body of a passage upload.

use actix_multipart::MultipartError;
use actix_multipart::form::bytes::Bytes;
use actix_multipart::form::{MultipartForm, MultipartFormConfig};
use actix_web::error::PayloadError;
use utoipa::ToSchema;

use super::PassageMetadata;
use crate::error::{ApiError, ErrorCode, Result};

const MAX_UPLOAD_BYTES: usize = 8 * 1024 * 1024;

#[derive(MultipartForm, ToSchema)]
pub struct PassageUpload {
    #[schema(value_type = PassageMetadata)]
    metadata: Option<Bytes>,
    /// A JPEG of at most 4 MiB and 16 megapixels. Without a valid one the passage has no photo.
    #[schema(value_type = String, format = Binary, content_media_type = "image/jpeg", required = false)]
    photo: Option<Bytes>,
}

impl PassageUpload {
    /// Fails with `invalid_passage`, on which the camera drops the passage.
    pub fn into_parts(self) -> Result<(PassageMetadata, bytes::Bytes)> {
        let metadata = self
            .metadata
            .ok_or_else(|| ApiError::new(ErrorCode::InvalidPassage, "metadata part is missing"))?;
        let metadata = serde_json::from_slice(&metadata.data).map_err(|error| {
            ApiError::new(ErrorCode::InvalidPassage, format!("metadata is invalid: {error}"))
        })?;
        Ok((metadata, self.photo.map(|photo| photo.data).unwrap_or_default()))
    }
}

pub fn create_form_config() -> MultipartFormConfig {
    MultipartFormConfig::default()
        .total_limit(MAX_UPLOAD_BYTES)
        .memory_limit(MAX_UPLOAD_BYTES)
        .error_handler(|error, _| convert_form_error(&error).into())
}

/// Never `invalid_passage`: a body that was truncated in transit has to be retried.
fn convert_form_error(error: &MultipartError) -> ApiError {
    match error {
        MultipartError::Payload(PayloadError::Overflow) => ApiError::new(
            ErrorCode::PayloadTooLarge,
            format!("upload exceeds {MAX_UPLOAD_BYTES} bytes"),
        ),
        _ => ApiError::invalid_request(format!("multipart body is invalid: {error}")),
    }
}
