use actix_multipart::form::MultipartForm;
use actix_web::http::StatusCode;
use actix_web::web::{Json, Path, Query};
use actix_web::{HttpRequest, HttpResponse, get, post};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::image_response::create_image_response;
use super::upload::{UploadOutcome, receive_passage};
use super::upload_form::{PassageUpload, create_form_config};
use super::{ImageKind, Passage, PassagePage, PassageQuery, PassageReceipt, PassageRow, sync};
use crate::auth::{AuthenticatedCamera, AuthenticatedLink};
use crate::error::Result;
use crate::state::SharedState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .app_data(create_form_config())
        .service(upload_passage)
        .service(list_passages)
        .service(get_passage)
        .service(get_photo)
        .service(get_thumbnail);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
struct PassagePath {
    passage_id: Uuid,
}

/// Stores a passage. Success means that its row and its files are durable.
///
/// The camera retries after any error but `invalid_passage`.
#[utoipa::path(
    request_body(content = PassageUpload, content_type = "multipart/form-data"),
    responses(
        (status = CREATED, description = "Stored", body = PassageReceipt),
        (status = OK, description = "Already stored, or discarded by rule", body = PassageReceipt),
    ),
)]
#[post("/cameras/{cameraId}/uplink/passages")]
async fn upload_passage(
    state: SharedState,
    camera: AuthenticatedCamera,
    form: MultipartForm<PassageUpload>,
) -> Result<(Json<PassageReceipt>, StatusCode)> {
    let (metadata, photo) = form.into_inner().into_parts()?;
    let receipt = PassageReceipt { id: metadata.id };
    let status = match receive_passage(&state, camera.camera_id, metadata, photo).await? {
        UploadOutcome::Stored => StatusCode::CREATED,
        UploadOutcome::Skipped => StatusCode::OK,
    };
    Ok((Json(receipt), status))
}

/// One page of the last 14 days' passages.
#[utoipa::path(params(PassageQuery), responses((status = OK, description = "The page", body = PassagePage)))]
#[get("/cameras/{cameraId}/passages")]
async fn list_passages(
    state: SharedState,
    link: AuthenticatedLink,
    query: Query<PassageQuery>,
) -> Result<Json<PassagePage>> {
    let now = state.clock.now();
    let page = state
        .database
        .run(move |connection| sync::load_page(connection, link.camera_id, &query, now))
        .await?;
    Ok(Json(page))
}

/// One passage.
#[utoipa::path(params(PassagePath), responses((status = OK, description = "The passage", body = Passage)))]
#[get("/cameras/{cameraId}/passages/{passageId}")]
async fn get_passage(
    state: SharedState,
    link: AuthenticatedLink,
    path: Path<PassagePath>,
) -> Result<Json<Passage>> {
    Ok(Json(find_passage(&state, link, path.passage_id).await?.into()))
}

/// A passage's photo, as the camera uploaded it.
#[utoipa::path(params(PassagePath), responses((status = OK, description = "The photo", content_type = "image/jpeg")))]
#[get("/cameras/{cameraId}/passages/{passageId}/photo.jpg")]
async fn get_photo(
    state: SharedState,
    link: AuthenticatedLink,
    path: Path<PassagePath>,
    request: HttpRequest,
) -> Result<HttpResponse> {
    let passage = find_passage(&state, link, path.passage_id).await?;
    create_image_response(&state, &request, &passage, ImageKind::Photo).await
}

/// A passage's thumbnail, at most 480 pixels a side.
#[utoipa::path(params(PassagePath), responses((status = OK, description = "The thumbnail", content_type = "image/jpeg")))]
#[get("/cameras/{cameraId}/passages/{passageId}/thumb.jpg")]
async fn get_thumbnail(
    state: SharedState,
    link: AuthenticatedLink,
    path: Path<PassagePath>,
    request: HttpRequest,
) -> Result<HttpResponse> {
    let passage = find_passage(&state, link, path.passage_id).await?;
    create_image_response(&state, &request, &passage, ImageKind::Thumbnail).await
}

async fn find_passage(
    state: &SharedState,
    link: AuthenticatedLink,
    passage_id: Uuid,
) -> Result<PassageRow> {
    let now = state.clock.now();
    state
        .database
        .run(move |connection| sync::load_passage(connection, link.camera_id, passage_id, now))
        .await
}
