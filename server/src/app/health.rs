use actix_web::{HttpResponse, get};
use diesel::connection::SimpleConnection;

use crate::error::Result;
use crate::state::SharedState;

/// Answers 204 while the database answers, otherwise 503.
#[utoipa::path(security(), responses((status = NO_CONTENT, description = "The relay is healthy")))]
#[get("/health")]
pub async fn check_health(state: SharedState) -> Result<HttpResponse> {
    state.database.run(|connection| Ok(connection.batch_execute("SELECT 1")?)).await?;
    Ok(HttpResponse::NoContent().finish())
}
