//! Carries the effect of an operator command, which runs in a process of its own, to the relay.
//!
//! The command stores a row in its transaction and sends a NOTIFY. The row makes the revocation
//! durable: a NOTIFY is lost if the relay's listener is reconnecting.

use std::time::Duration;

use diesel::prelude::*;
use sqlx::postgres::PgListener;
use tokio::sync::Notify;
use uuid::Uuid;

use crate::error::Result;
use crate::links::end_link_access;
use crate::schema::{links, revocations};
use crate::state::SharedState;
use crate::streams::end_link_streams;

const CHANNEL: &str = "sunpost_revocations";
const POLL_INTERVAL: Duration = Duration::from_secs(10);
const RECONNECT_DELAY: Duration = Duration::from_secs(5);

/// Ends the access of `link_id`, or of the camera's token if it is `None`, once the transaction commits.
pub(super) fn publish_revocation(
    connection: &mut PgConnection,
    camera_id: Uuid,
    link_id: Option<Uuid>,
) -> Result<()> {
    diesel::insert_into(revocations::table)
        .values((revocations::camera_id.eq(camera_id), revocations::link_id.eq(link_id)))
        .execute(connection)?;
    diesel::sql_query(format!("NOTIFY {CHANNEL}")).execute(connection)?;
    Ok(())
}

/// Applies revocations as they are published, and never returns.
pub async fn run_revocation_listener(state: SharedState) {
    let published = Notify::new();
    let receive_notifications = async {
        loop {
            if let Err(error) = forward_notifications(&state.config.database_url, &published).await
            {
                tracing::warn!(%error, "cannot listen for operator commands");
            }
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
    };
    let apply_published = async {
        loop {
            let task_state = state.clone();
            if let Err(error) = state
                .database
                .run(move |connection| apply_revocations(&task_state, connection))
                .await
            {
                tracing::error!(error = error.format_chain(), "cannot apply operator commands");
            }
            tokio::select! {
                () = published.notified() => {}
                () = tokio::time::sleep(POLL_INTERVAL) => {}
            }
        }
    };
    tokio::join!(receive_notifications, apply_published);
}

async fn forward_notifications(database_url: &str, published: &Notify) -> sqlx::Result<()> {
    let mut listener = PgListener::connect(database_url).await?;
    listener.listen(CHANNEL).await?;
    loop {
        published.notify_one();
        // Also returns after a reconnection, when a notification may have been missed.
        listener.try_recv().await?;
    }
}

/// The rows are deleted only if every one of them has been applied.
fn apply_revocations(state: &SharedState, connection: &mut PgConnection) -> Result<()> {
    connection.transaction(|connection| {
        let delete = diesel::delete(revocations::table)
            .returning((revocations::camera_id, revocations::link_id));
        for (camera_id, link_id) in delete.load(connection)? {
            match link_id {
                Some(link_id) => end_link_access(state, camera_id, link_id),
                None => end_camera_access(state, connection, camera_id)?,
            }
        }
        Ok(())
    })
}

/// The phones stay connected, and lose only the streams that the old token was feeding.
fn end_camera_access(
    state: &SharedState,
    connection: &mut PgConnection,
    camera_id: Uuid,
) -> Result<()> {
    for link_id in
        links::table.filter(links::camera_id.eq(camera_id)).select(links::id).load(connection)?
    {
        end_link_streams(state, camera_id, link_id);
    }
    state.hub.disconnect_camera(camera_id);
    Ok(())
}
