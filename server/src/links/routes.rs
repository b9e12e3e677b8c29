use actix_web::web::Json;
use actix_web::{HttpRequest, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{LinkRequest, LinkResponse, linking};
use crate::app::get_client_address;
use crate::error::Result;
use crate::state::SharedState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(link_camera);
}

/// Links this phone to the camera that has the activation code.
///
/// Errors: `unknown_code`, `already_added`, `phone_limit_reached`, `rate_limited`.
#[utoipa::path(security(), responses((status = OK, description = "The new link", body = LinkResponse)))]
#[post("/cameras/link")]
async fn link_camera(
    state: SharedState,
    request: HttpRequest,
    body: Json<LinkRequest>,
) -> Result<Json<LinkResponse>> {
    let client_address = get_client_address(&request, &state.config.trusted_proxies);
    Ok(Json(linking::create_link(&state, client_address, body.into_inner()).await?))
}
