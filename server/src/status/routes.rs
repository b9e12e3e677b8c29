use actix_web::{HttpResponse, get};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{CameraStatus, load_status};
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::state::SharedState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_status);
}

/// The camera's online state and its last report.
#[utoipa::path(responses(
    (status = OK, description = "The status", body = CameraStatus),
    (status = NO_CONTENT, description = "The camera has never reported"),
))]
#[get("/cameras/{cameraId}/status")]
async fn get_status(state: SharedState, link: AuthenticatedLink) -> Result<HttpResponse> {
    let now = state.clock.now();
    let status =
        state.database.run(move |connection| load_status(connection, link.camera_id, now)).await?;
    Ok(match status {
        Some(status) => HttpResponse::Ok().json(status),
        None => HttpResponse::NoContent().finish(),
    })
}
