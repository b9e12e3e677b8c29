use actix_web::web::Json;
use actix_web::{HttpResponse, delete, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{PushRegistration, registration};
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::state::SharedState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(register_push).service(unregister_push);
}

/// Turns notifications on for this phone, or changes its preferences.
#[utoipa::path(responses((status = NO_CONTENT, description = "Registered")))]
#[put("/cameras/{cameraId}/push")]
async fn register_push(
    state: SharedState,
    link: AuthenticatedLink,
    body: Json<PushRegistration>,
) -> Result<HttpResponse> {
    state
        .database
        .run_transaction(move |connection| registration::save_registration(connection, link, &body))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Turns notifications off for this phone, and drops those that are undelivered.
#[utoipa::path(responses((status = NO_CONTENT, description = "Unregistered")))]
#[delete("/cameras/{cameraId}/push")]
async fn unregister_push(state: SharedState, link: AuthenticatedLink) -> Result<HttpResponse> {
    state
        .database
        .run_transaction(move |connection| registration::delete_registration(connection, link))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
