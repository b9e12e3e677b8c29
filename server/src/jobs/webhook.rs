//! Hands a notification that no socket acknowledged to the operator's push webhook.

use anyhow::{Result, ensure};
use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use serde::Serialize;
use uuid::Uuid;

use super::queue::{Job, JobQueue};
use crate::notifications::{Notification, acknowledge_notification, load_deliverable};
use crate::schema::{notifications, push_registrations};

const ACK_TIMEOUT: TimeDelta = TimeDelta::seconds(10);
/// An older notification, from a downtime or from before the webhook was configured, waits for
/// the phone's next connect and is summarized there.
const MAX_AGE: TimeDelta = TimeDelta::hours(1);
const SWEEP_BATCH_SIZE: i64 = 1000;

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct WebhookBody {
    push_token: String,
    platform: String,
    notification: Notification,
}

/// Enqueues before it marks, so a crash can repeat a notification and never loses one.
pub async fn enqueue_webhooks(queue: &JobQueue) -> Result<()> {
    let (database, now) = (&queue.state.database, queue.state.clock.now());
    let is_overdue = notifications::released_at.between(now - MAX_AGE, now - ACK_TIMEOUT);
    let query = notifications::table
        .filter(notifications::webhook_enqueued_at.is_null().and(is_overdue))
        .order(notifications::released_at)
        .limit(SWEEP_BATCH_SIZE)
        .select(notifications::id);
    let notification_ids: Vec<Uuid> =
        database.run(move |connection| Ok(query.load(connection)?)).await?;
    if notification_ids.is_empty() {
        return Ok(());
    }

    queue
        .push_jobs(
            notification_ids.iter().map(|&notification_id| Job::PushWebhook { notification_id }),
        )
        .await?;
    let update = diesel::update(notifications::table)
        .filter(notifications::id.eq_any(notification_ids))
        .set(notifications::webhook_enqueued_at.eq(now));
    database.run(move |connection| Ok(update.execute(connection)?)).await?;
    Ok(())
}

/// Does nothing if the notification was acknowledged, muted or unregistered since it was enqueued.
pub async fn send_notification(queue: &JobQueue, notification_id: Uuid) -> Result<()> {
    let (state, now) = (&queue.state, queue.state.clock.now());
    let body = state
        .database
        .run_transaction(move |connection| load_body(connection, notification_id, now))
        .await?;
    let (Some(webhook), Some(mut body)) = (&state.config.webhook, body) else {
        return Ok(());
    };
    body.notification.thumb_url =
        body.notification.thumb_url.map(|path| webhook.format_public_url(&path));

    // The URL can hold the webhook's secret, so it is kept out of the error.
    let request = queue.http_client.post(webhook.url.clone()).json(&body);
    let status = request.send().await.map_err(reqwest::Error::without_url)?.status();
    ensure!(status.is_success(), "push webhook answered {status}");
    Ok(acknowledge_notification(state, notification_id).await?)
}

fn load_body(
    connection: &mut PgConnection,
    notification_id: Uuid,
    now: DateTime<Utc>,
) -> crate::error::Result<Option<WebhookBody>> {
    let Some(delivery) = load_deliverable(connection, notification_id, now)? else {
        return Ok(None);
    };
    let registration = push_registrations::table
        .find(delivery.link_id)
        .select((push_registrations::push_token, push_registrations::platform))
        .first(connection)
        .optional()?;
    Ok(registration.map(|(push_token, platform)| WebhookBody {
        push_token,
        platform,
        notification: delivery.notification,
    }))
}
