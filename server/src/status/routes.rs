use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{CameraStatus, load_status, signal_probe};
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::state::SharedState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_status).service(start_signal_probe);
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

/// Asks the camera to report every 5 s for 3 minutes. A camera that connects within that time is
/// asked as it does.
#[utoipa::path(responses((status = ACCEPTED, description = "Requested, whether or not the camera is connected")))]
#[post("/cameras/{cameraId}/signal-probe")]
async fn start_signal_probe(state: SharedState, link: AuthenticatedLink) -> HttpResponse {
    signal_probe::request_probe(&state, link.camera_id);
    HttpResponse::Accepted().finish()
}
