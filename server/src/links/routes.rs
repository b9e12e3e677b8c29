use actix_web::web::{Json, Path};
use actix_web::{HttpRequest, HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{LinkRequest, LinkResponse, LinkedPhone, RenameRequest, linking, management};
use crate::app::get_client_address;
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::state::SharedState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(link_camera)
        .service(rename_camera)
        .service(unlink_camera)
        .service(list_links)
        .service(revoke_link);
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

/// Renames the camera for this phone.
#[utoipa::path(responses((status = NO_CONTENT, description = "Renamed")))]
#[patch("/cameras/{cameraId}/link")]
async fn rename_camera(
    state: SharedState,
    link: AuthenticatedLink,
    body: Json<RenameRequest>,
) -> Result<HttpResponse> {
    management::rename_camera(&state, link, &body.name).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Unlinks this phone and frees its slot. A repeated request gets `link_revoked`.
#[utoipa::path(responses((status = NO_CONTENT, description = "Unlinked")))]
#[delete("/cameras/{cameraId}/link")]
async fn unlink_camera(state: SharedState, link: AuthenticatedLink) -> Result<HttpResponse> {
    management::revoke_link(&state, link, link.link_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// The phones that are linked to the camera.
#[utoipa::path(responses((status = OK, description = "The phones, oldest first", body = [LinkedPhone])))]
#[get("/cameras/{cameraId}/links")]
async fn list_links(state: SharedState, link: AuthenticatedLink) -> Result<Json<Vec<LinkedPhone>>> {
    Ok(Json(management::list_phones(&state, link).await?))
}

/// Revokes a phone's link. Its sockets, streams and notifications end at once.
#[utoipa::path(
    params(("cameraId" = Uuid, Path), ("linkId" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The link is gone, now or earlier")),
)]
#[delete("/cameras/{cameraId}/links/{linkId}")]
async fn revoke_link(
    state: SharedState,
    link: AuthenticatedLink,
    path: Path<(Uuid, Uuid)>,
) -> Result<HttpResponse> {
    let (_, link_id) = path.into_inner();
    management::revoke_link(&state, link, link_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
