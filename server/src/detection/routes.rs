use actix_web::web::Json;
use actix_web::{get, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{DetectionRequest, DetectionSettings, DetectionState, reconciliation};
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::state::SharedState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_detection).service(update_detection);
}

/// The requested detection settings, beside those that the camera has confirmed.
#[utoipa::path(responses((status = OK, description = "The settings", body = DetectionSettings)))]
#[get("/cameras/{cameraId}/detection")]
async fn get_detection(
    state: SharedState,
    link: AuthenticatedLink,
) -> Result<Json<DetectionSettings>> {
    let detection = state
        .database
        .run(move |connection| DetectionState::load(connection, link.camera_id))
        .await?;
    Ok(Json(detection.to_settings()))
}

/// Requests detection settings. They are pending until the camera confirms them, however long it
/// stays offline. Repeating a request changes nothing.
#[utoipa::path(responses((status = OK, description = "The settings", body = DetectionSettings)))]
#[put("/cameras/{cameraId}/detection")]
async fn update_detection(
    state: SharedState,
    link: AuthenticatedLink,
    body: Json<DetectionRequest>,
) -> Result<Json<DetectionSettings>> {
    Ok(Json(reconciliation::request_settings(&state, link, body.into_inner()).await?))
}
