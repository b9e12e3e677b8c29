//! Lists, renames and revokes existing links.

use diesel::prelude::*;
use uuid::Uuid;

use super::{LinkedPhone, end_link_access, lock_link, parse_camera_name};
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::schema::links;
use crate::state::SharedState;

/// Oldest first. A phone whose socket is open counts as in use now.
pub async fn list_phones(
    state: &SharedState,
    requester: AuthenticatedLink,
) -> Result<Vec<LinkedPhone>> {
    let query = links::table
        .filter(links::camera_id.eq(requester.camera_id))
        .order((links::linked_at, links::id))
        .select((links::id, links::phone_label, links::linked_at, links::last_used_at));
    let rows = state.database.run(move |connection| Ok(query.load(connection)?)).await?;
    let phones = rows.into_iter().map(|(id, phone_label, linked_at, last_used_at)| {
        let is_connected = state.hub.is_link_connected(requester.camera_id, id);
        let last_used_at = if is_connected { state.clock.now() } else { last_used_at };
        LinkedPhone {
            id,
            phone_label,
            linked_at,
            last_used_at,
            is_current: id == requester.link_id,
        }
    });
    Ok(phones.collect())
}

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
        end_link_access(&task_state, camera_id, link_id);
        Ok(())
    };
    state.database.run(revoke).await
}
