//! Authentication of phones and cameras. A handler opts in by taking one of the two extractors.

mod tokens;

use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest};
use anyhow::anyhow;
use chrono::{DateTime, TimeDelta, Utc};
use diesel::dsl::exists;
use diesel::prelude::*;
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use crate::error::{ApiError, ErrorCode, Result};
use crate::schema::{cameras, links};
use crate::state::SharedState;
pub use tokens::{Audience, TokenKeys};

/// `links.last_used_at` is written at most this often.
const LAST_USE_RESOLUTION: TimeDelta = TimeDelta::minutes(1);

/// A phone whose link to the camera in the path exists.
#[derive(Clone, Copy, Debug)]
pub struct AuthenticatedLink {
    pub camera_id: Uuid,
    pub link_id: Uuid,
}

/// The camera in the path, holding its current token.
#[derive(Clone, Copy, Debug)]
pub struct AuthenticatedCamera {
    pub camera_id: Uuid,
}

pub async fn authenticate_link(
    state: &SharedState,
    camera_id: Uuid,
    token: &str,
) -> Result<AuthenticatedLink> {
    let link_id = state.token_keys.verify_token(token, Audience::Phone, camera_id)?;
    let now = state.clock.now();
    state.database.run(move |connection| record_link_use(connection, link_id, now)).await?;
    Ok(AuthenticatedLink { camera_id, link_id })
}

pub async fn authenticate_camera(
    state: &SharedState,
    camera_id: Uuid,
    token: &str,
) -> Result<AuthenticatedCamera> {
    let token_id = state.token_keys.verify_token(token, Audience::Camera, camera_id)?;
    let query = diesel::select(exists(
        cameras::table.find(camera_id).filter(cameras::token_id.eq(token_id)),
    ));
    let is_current: bool =
        state.database.run(move |connection| Ok(query.get_result(connection)?)).await?;
    if !is_current {
        return Err(ApiError::new(ErrorCode::InvalidToken, "camera token has been replaced"));
    }
    Ok(AuthenticatedCamera { camera_id })
}

/// The error that tells the app that it has lost the camera.
pub fn create_revoked_error() -> ApiError {
    ApiError::new(ErrorCode::LinkRevoked, "link has been revoked")
}

pub fn record_link_use(
    connection: &mut PgConnection,
    link_id: Uuid,
    now: DateTime<Utc>,
) -> Result<()> {
    let link = links::table.find(link_id);
    let last_used_at: DateTime<Utc> = link
        .select(links::last_used_at)
        .first(connection)
        .optional()?
        .ok_or_else(create_revoked_error)?;
    if now - last_used_at >= LAST_USE_RESOLUTION {
        diesel::update(link).set(links::last_used_at.eq(now)).execute(connection)?;
    }
    Ok(())
}

/// Returns the state, the path's `cameraId` and the bearer token.
fn read_credentials(request: &HttpRequest) -> Result<(&SharedState, Uuid, &str)> {
    let state = request
        .app_data()
        .ok_or_else(|| ApiError::internal(anyhow!("AppState is not registered")))?;
    let camera_id = request.match_info().query("cameraId").parse();
    let camera_id = camera_id.map_err(|_| ApiError::invalid_request("cameraId must be a UUID"))?;
    let token = request
        .headers()
        .get(AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.split_once(' '))
        .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("Bearer"))
        .map(|(_, token)| token.trim())
        .ok_or_else(|| {
            ApiError::new(ErrorCode::InvalidToken, "Authorization must hold a bearer token")
        })?;
    Ok((state, camera_id, token))
}

impl FromRequest for AuthenticatedLink {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let (state, camera_id, token) = read_credentials(&request)?;
            authenticate_link(state, camera_id, token).await
        })
    }
}

impl FromRequest for AuthenticatedCamera {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let (state, camera_id, token) = read_credentials(&request)?;
            authenticate_camera(state, camera_id, token).await
        })
    }
}
