use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use tracing::Instrument;

use crate::error::ApiError;
use crate::state::SharedState;

/// Logs and measures a request.
///
/// Logs the route pattern in place of the path, which can hold a stream token, and only the code
/// of a refusal, whose message can quote the request.
pub async fn log_request(
    state: SharedState,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let route = request.match_pattern();
    let span = tracing::info_span!("request", method = %request.method(), route);
    let start = Instant::now();
    let response = next.call(request).instrument(span.clone()).await?;

    let _entered = span.enter();
    let status = response.status().as_u16();
    let duration = start.elapsed();
    state.metrics.record_request(response.request().method(), route, status, duration);
    let camera_id = response
        .request()
        .match_info()
        .get("cameraId")
        .and_then(|id| id.parse::<uuid::Uuid>().ok())
        .map(tracing::field::display);
    match response.response().error().and_then(|error| error.as_error::<ApiError>()) {
        Some(error) if error.is_transient() => {
            tracing::error!(status, camera_id, ?duration, error = error.format_chain(), "failed");
        }
        Some(error) => {
            tracing::info!(status, camera_id, ?duration, code = ?error.code(), "refused")
        }
        None => tracing::debug!(status, camera_id, ?duration, "answered"),
    }
    Ok(response)
}
