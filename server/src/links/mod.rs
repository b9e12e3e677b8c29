//! Links: each is one phone's access to one camera.

mod attempt_limiter;
mod linking;
mod management;
mod routes;
mod types;

use diesel::dsl::exists;
use diesel::prelude::*;
use uuid::Uuid;

use crate::auth::{AuthenticatedLink, create_revoked_error};
use crate::cameras::lock_camera;
use crate::error::Result;
use crate::schema::links;
use crate::state::SharedState;
use crate::streams;
use crate::text::{normalize_text, validate_text};
pub use attempt_limiter::AttemptLimiter;
pub use routes::configure;
pub use types::*;

const MAX_NAME_LENGTH: usize = 30;

/// Locks the link's camera, and fails if the link was revoked after the request was authenticated.
pub fn lock_link(connection: &mut PgConnection, link: AuthenticatedLink) -> Result<()> {
    lock_camera(connection, link.camera_id)?;
    let is_linked: bool =
        diesel::select(exists(links::table.find(link.link_id))).get_result(connection)?;
    is_linked.then_some(()).ok_or_else(create_revoked_error)
}

/// Ends the sockets and streams of a link. Call it after the link's deletion is committed.
pub fn end_link_access(state: &SharedState, camera_id: Uuid, link_id: Uuid) {
    state.hub.disconnect_link(camera_id, link_id);
    streams::end_link_streams(state, camera_id, link_id);
}

fn parse_camera_name(text: &str) -> Result<String> {
    let name = normalize_text(text);
    validate_text("name", &name, MAX_NAME_LENGTH)?;
    Ok(name)
}
