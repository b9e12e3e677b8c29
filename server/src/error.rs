//! The one error type of the relay, and its mapping to `{code, message}` responses.

use std::borrow::Cow;

use actix_web::http::StatusCode;
use actix_web::{HttpResponse, ResponseError};
use diesel::result::{DatabaseErrorKind, Error as DieselError};
use serde::Serialize;
use utoipa::ToSchema;

pub type Result<T, E = ApiError> = std::result::Result<T, E>;

/// Clients choose their wording by this code.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidToken,
    LinkRevoked,
    NotFound,
    UnknownCode,
    NoRecording,
    StreamNotFound,
    AlreadyAdded,
    PhoneLimitReached,
    CameraOffline,
    StreamEnded,
    PayloadTooLarge,
    InvalidPassage,
    RateLimited,
    InternalError,
    ServiceUnavailable,
    CameraUnreachable,
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        use ErrorCode::*;
        match code {
            InvalidRequest => Self::BAD_REQUEST,
            InvalidToken | LinkRevoked => Self::UNAUTHORIZED,
            NotFound | UnknownCode | NoRecording | StreamNotFound => Self::NOT_FOUND,
            AlreadyAdded | PhoneLimitReached | CameraOffline => Self::CONFLICT,
            StreamEnded => Self::GONE,
            PayloadTooLarge => Self::PAYLOAD_TOO_LARGE,
            InvalidPassage => Self::UNPROCESSABLE_ENTITY,
            RateLimited => Self::TOO_MANY_REQUESTS,
            InternalError => Self::INTERNAL_SERVER_ERROR,
            ServiceUnavailable => Self::SERVICE_UNAVAILABLE,
            CameraUnreachable => Self::GATEWAY_TIMEOUT,
        }
    }
}

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    pub code: ErrorCode,
    pub message: String,
}

#[derive(Debug, thiserror::Error)]
#[error("{message}")]
pub struct ApiError {
    code: ErrorCode,
    message: Cow<'static, str>,
    /// Logged, and never sent to the client.
    source: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<Cow<'static, str>>) -> Self {
        Self { code, message: message.into(), source: None }
    }

    pub fn invalid_request(message: impl Into<Cow<'static, str>>) -> Self {
        Self::new(ErrorCode::InvalidRequest, message)
    }

    pub fn internal(source: impl Into<anyhow::Error>) -> Self {
        Self::new(ErrorCode::InternalError, "internal error").with_source(source)
    }

    /// A 503: `dependency` failed or is saturated, and the client should retry.
    pub fn unavailable(dependency: &str, source: impl Into<anyhow::Error>) -> Self {
        Self::new(ErrorCode::ServiceUnavailable, format!("{dependency} is unavailable"))
            .with_source(source)
    }

    fn with_source(self, source: impl Into<anyhow::Error>) -> Self {
        Self { source: Some(source.into()), ..self }
    }

    pub fn code(&self) -> ErrorCode {
        self.code
    }

    /// True when the same request may succeed later.
    pub fn is_transient(&self) -> bool {
        self.status_code().is_server_error()
    }

    pub fn to_body(&self) -> ErrorBody {
        ErrorBody { code: self.code, message: self.message.to_string() }
    }

    /// The message followed by its causes, for logs.
    pub fn format_chain(&self) -> String {
        match &self.source {
            Some(source) => format!("{}: {source:#}", self.message),
            None => self.message.to_string(),
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.into()
    }

    fn error_response(&self) -> HttpResponse {
        HttpResponse::build(self.status_code()).json(self.to_body())
    }
}

impl From<DieselError> for ApiError {
    fn from(error: DieselError) -> Self {
        use DatabaseErrorKind::{ClosedConnection, UnableToSendCommand, Unknown};
        match error {
            // `Unknown` covers shutdown, statement timeout and resource exhaustion.
            DieselError::DatabaseError(ClosedConnection | UnableToSendCommand | Unknown, _)
            | DieselError::RollbackErrorOnCommit { .. }
            | DieselError::BrokenTransactionManager => Self::unavailable("database", error),
            _ => Self::internal(error),
        }
    }
}
