//! Links: each is one phone's access to one camera.

mod attempt_limiter;
mod linking;
mod management;
mod routes;
mod types;

use diesel::dsl::exists;
use diesel::prelude::*;

use crate::auth::{AuthenticatedLink, create_revoked_error};
use crate::cameras::lock_camera;
use crate::error::Result;
use crate::schema::links;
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

fn parse_camera_name(text: &str) -> Result<String> {
    let name = normalize_text(text);
    validate_text("name", &name, MAX_NAME_LENGTH)?;
    Ok(name)
}
