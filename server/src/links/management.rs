//! Changes to existing links.

use diesel::prelude::*;
use uuid::Uuid;

use super::{lock_link, parse_camera_name};
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::schema::links;
use crate::socketio;
use crate::state::SharedState;

pub async fn rename_camera(state: &SharedState, link: AuthenticatedLink, name: &str) -> Result<()> {
    let update = diesel::update(links::table.find(link.link_id))
        .set(links::camera_name.eq(parse_camera_name(name)?));
    let rename = move |connection: &mut PgConnection| {
        lock_link(connection, link)?;
        update.execute(connection)?;
        Ok(())
    };
    state.database.run_transaction(rename).await
}

/// Deletes the link `link_id` of the requester's camera, if it exists.
pub async fn revoke_link(
    state: &SharedState,
    requester: AuthenticatedLink,
    link_id: Uuid,
) -> Result<()> {
    let (camera_id, task_state) = (requester.camera_id, state.clone());
    let delete = diesel::delete(links::table.find(link_id).filter(links::camera_id.eq(camera_id)));
    // Access ends on the thread that commits, so it also ends if the requester disconnects.
    let revoke = move |connection: &mut PgConnection| {
        connection.transaction(|connection| {
            lock_link(connection, requester)?;
            Result::<_>::Ok(delete.execute(connection)?)
        })?;
        socketio::end_link_access(&task_state, camera_id, link_id);
        Ok(())
    };
    state.database.run(revoke).await
}
