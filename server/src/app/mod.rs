//! The HTTP application: its routes, middleware and OpenAPI document.

mod client_address;
mod drain;
mod health;
mod openapi;
mod request_log;

use std::net::TcpListener;

use actix_cors::Cors;
use actix_server::ServerBuilder;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::error::JsonPayloadError;
use actix_web::http::header::{AUTHORIZATION, CACHE_CONTROL, CONTENT_TYPE};
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::{App, HttpResponse, web};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ErrorCode, Result};
use crate::state::SharedState;
use crate::{
    detection, links, live, notifications, passages, recordings, replay, socketio, status, streams,
    viewing,
};
pub use client_address::get_client_address;
pub use drain::ActiveRequests;
pub use openapi::render_openapi;

const MAX_JSON_BYTES: usize = 64 * 1024;
const CORS_MAX_AGE_SECONDS: usize = 3600;

/// A server for the HTTP routes and the sockets. The caller handles signals.
pub fn build_server(listener: TcpListener, state: &SharedState) -> std::io::Result<ServerBuilder> {
    let app_state = state.clone();
    let builder = socketio::build_server(listener, state.clone(), move || create_app(&app_state))?;
    Ok(builder.disable_signals())
}

fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(health::check_health)
        .configure(links::configure)
        .configure(status::configure)
        .configure(detection::configure)
        .configure(passages::configure)
        .configure(notifications::configure)
        .configure(recordings::configure)
        .configure(live::configure)
        .configure(replay::configure)
        .configure(streams::configure)
        .configure(viewing::configure);
}

fn create_app(
    state: &SharedState,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody + use<>>,
        Error = actix_web::Error,
        InitError = (),
    > + use<>,
> {
    App::new()
        .app_data(state.clone())
        .app_data(
            web::JsonConfig::default()
                .limit(MAX_JSON_BYTES)
                .error_handler(|error, _| convert_json_error(error).into()),
        )
        .app_data(
            web::PathConfig::default()
                .error_handler(|error, _| ApiError::invalid_request(error.to_string()).into()),
        )
        .app_data(
            web::QueryConfig::default()
                .error_handler(|error, _| ApiError::invalid_request(error.to_string()).into()),
        )
        .into_utoipa_app()
        .configure(configure_routes)
        .into_app()
        .default_service(web::to(refuse_unknown_route))
        // A copy in the HTTP cache of a phone would outlive its camera's link or its stream.
        .wrap(DefaultHeaders::new().add((CACHE_CONTROL, "no-store")))
        .wrap(create_cors(&state.config.allowed_origins))
        .wrap(from_fn(request_log::log_request))
        .wrap(from_fn(drain::track_request))
}

fn create_cors(allowed_origins: &[String]) -> Cors {
    let cors = Cors::default()
        .allow_any_method()
        .allowed_headers([AUTHORIZATION, CACHE_CONTROL, CONTENT_TYPE])
        .max_age(CORS_MAX_AGE_SECONDS);
    allowed_origins.iter().fold(cors, |cors, origin| cors.allowed_origin(origin))
}

fn convert_json_error(error: JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
            ApiError::new(
                ErrorCode::PayloadTooLarge,
                format!("JSON body exceeds {MAX_JSON_BYTES} bytes"),
            )
        }
        _ => ApiError::invalid_request(error.to_string()),
    }
}

async fn refuse_unknown_route() -> Result<HttpResponse> {
    Err(ApiError::new(ErrorCode::NotFound, "no route matches this method and path"))
}
