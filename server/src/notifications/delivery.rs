//! Sends released notifications over the phones' sockets.

use std::time::Duration;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::de::IgnoredAny;
use uuid::Uuid;

use super::recipient::{find_recipient, load_recipients};
use super::row::{Delivery, NotificationRow};
use super::scheduling::release_due_rows;
use crate::cameras::lock_camera;
use crate::error::Result;
use crate::schema::notifications;
use crate::state::SharedState;

const DISPATCH_INTERVAL: Duration = Duration::from_secs(1);

pub fn emit_deliveries(state: &SharedState, deliveries: Vec<Delivery>) {
    for Delivery { link_id, notification } in deliveries {
        let (ack_state, notification_id) = (state.clone(), notification.id);
        let on_ack = move |_: IgnoredAny| async move {
            acknowledge_notification(&ack_state, notification_id).await
        };
        state.hub.emit_to_link_with_ack(
            notification.camera_id,
            link_id,
            "notification",
            &notification,
            on_ack,
        );
    }
}

pub async fn acknowledge_notification(state: &SharedState, notification_id: Uuid) -> Result<()> {
    let delete = diesel::delete(notifications::table.find(notification_id));
    state.database.run(move |connection| Ok(delete.execute(connection)?)).await?;
    Ok(())
}

/// Returns `None` if the notification has been acknowledged or merged into another, or if its
/// phone no longer accepts it.
pub fn load_deliverable(
    connection: &mut PgConnection,
    notification_id: Uuid,
    now: DateTime<Utc>,
) -> Result<Option<Delivery>> {
    let query = notifications::table.find(notification_id).select(NotificationRow::as_select());
    let Some(row) = query.first(connection).optional()? else {
        return Ok(None);
    };
    let recipient = find_recipient(connection, row.camera_id, row.link_id)?;
    Ok(recipient
        .filter(|recipient| recipient.accepts(&row, now))
        .map(|recipient| row.into_delivery(&recipient)))
}

/// Calls `deliver_due_notifications` periodically, and never returns.
pub async fn run_dispatcher(state: SharedState) {
    loop {
        if let Err(error) = deliver_due_notifications(&state).await {
            tracing::error!(error = error.format_chain(), "cannot deliver scheduled notifications");
        }
        tokio::time::sleep(DISPATCH_INTERVAL).await;
    }
}

/// Releases and emits the deferred notifications and summaries that are due.
pub async fn deliver_due_notifications(state: &SharedState) -> Result<()> {
    let query = notifications::table
        .filter(notifications::released_at.is_null())
        .filter(notifications::deliver_at.le(state.clock.now()))
        .select(notifications::camera_id)
        .distinct();
    for camera_id in state.database.run(move |connection| Ok(query.load(connection)?)).await? {
        let now = state.clock.now();
        let release = move |connection: &mut _| release_for_camera(connection, camera_id, now);
        match state.database.run_transaction(release).await {
            Ok(deliveries) => emit_deliveries(state, deliveries),
            Err(error) => {
                tracing::error!(%camera_id, error = error.format_chain(), "cannot release notifications")
            }
        }
    }
    Ok(())
}

fn release_for_camera(
    connection: &mut PgConnection,
    camera_id: Uuid,
    now: DateTime<Utc>,
) -> Result<Vec<Delivery>> {
    lock_camera(connection, camera_id)?;
    let mut deliveries = Vec::new();
    for mut recipient in load_recipients(connection, camera_id)? {
        deliveries.extend(release_due_rows(connection, &mut recipient, now)?);
    }
    Ok(deliveries)
}

/// Called when a phone connects: emits what it has not acknowledged.
pub async fn deliver_pending_notifications(
    state: &SharedState,
    camera_id: Uuid,
    link_id: Uuid,
) -> Result<()> {
    let now = state.clock.now();
    let deliveries = state
        .database
        .run_transaction(move |connection| collapse_pending(connection, camera_id, link_id, now))
        .await?;
    emit_deliveries(state, deliveries);
    Ok(())
}

/// Replaces the link's released passage notifications with one. Alerts stay as they are.
fn collapse_pending(
    connection: &mut PgConnection,
    camera_id: Uuid,
    link_id: Uuid,
    now: DateTime<Utc>,
) -> Result<Vec<Delivery>> {
    lock_camera(connection, camera_id)?;
    let Some(mut recipient) = find_recipient(connection, camera_id, link_id)? else {
        return Ok(Vec::new());
    };
    release_due_rows(connection, &mut recipient, now)?;

    let released = notifications::table
        .filter(notifications::link_id.eq(link_id))
        .filter(notifications::released_at.is_not_null());
    let passage_rows = diesel::delete(released.filter(notifications::passage_id.is_not_null()))
        .returning(NotificationRow::as_returning())
        .load(connection)?;
    let accepted_rows = passage_rows.into_iter().filter(|row| recipient.accepts(row, now));
    if let Some(row) = accepted_rows.reduce(NotificationRow::merge) {
        NotificationRow { released_at: Some(now), ..row }.insert(connection)?;
    }

    let rows = released
        .order((notifications::at, notifications::id))
        .select(NotificationRow::as_select())
        .load(connection)?;
    Ok(rows.into_iter().map(|row| row.into_delivery(&recipient)).collect())
}
