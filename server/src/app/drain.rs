//! Lets the requests in progress finish at shutdown.
//!
//! The graceful stop of actix-server waits for connections, so an idle keep-alive connection would
//! take its whole timeout. The relay waits for the requests instead.

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::ConnectionType;
use actix_web::middleware::Next;
use tokio::sync::watch;

use crate::state::SharedState;

/// Holds true once the drain has begun. Each request in progress holds one receiver.
#[derive(Default)]
pub struct ActiveRequests(watch::Sender<bool>);

impl ActiveRequests {
    /// Completes when no request is in progress. Every later response closes its connection.
    pub async fn drain(&self) {
        self.0.send_replace(true);
        self.0.closed().await;
    }
}

pub async fn track_request(
    state: SharedState,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let is_draining = state.active_requests.0.subscribe();
    let mut response = next.call(request).await?;
    if *is_draining.borrow() {
        response.response_mut().head_mut().set_connection_type(ConnectionType::Close);
    }
    Ok(response)
}
