use actix_web::get;
use actix_web::web::Json;
use utoipa_actix_web::service_config::ServiceConfig;

use super::{DetectionSettings, DetectionState};
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::state::SharedState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_detection);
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
