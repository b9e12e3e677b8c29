//! Decides when a passage notifies each phone. Every function runs under the camera's row lock.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;

use super::NotificationKind;
use super::recipient::{Recipient, ThrottleWindow, load_recipients};
use super::row::{Delivery, NotificationRow};
use crate::error::Result;
use crate::passages::PassageRow;
use crate::schema::notifications;

/// A passage that arrives later than this after its capture belongs to a backlog.
const BACKLOG_THRESHOLD: TimeDelta = TimeDelta::minutes(5);
/// A backlog has ended when no late passage has arrived for this long.
const BACKLOG_DEBOUNCE: TimeDelta = TimeDelta::seconds(15);
/// Replaces `BACKLOG_DEBOUNCE` for `SLOW_BACKLOG_PERIOD` after a summary. On a weak signal one photo
/// takes longer to upload than the short debounce, and each would otherwise get its own summary.
const SLOW_BACKLOG_DEBOUNCE: TimeDelta = TimeDelta::minutes(3);
const SLOW_BACKLOG_PERIOD: TimeDelta = TimeDelta::hours(1);
/// A backlog that never pauses must not hold back a visitor for longer than this.
const MAX_SUMMARY_DELAY: TimeDelta = TimeDelta::minutes(10);

pub fn schedule_for_passage(
    connection: &mut PgConnection,
    passage: &PassageRow,
) -> Result<Vec<Delivery>> {
    let now = passage.received_at;
    let mut deliveries = Vec::new();
    for mut recipient in load_recipients(connection, passage.camera_id)? {
        // A deferred row that is due opens its window before this passage is considered.
        deliveries.extend(release_due_rows(connection, &mut recipient, now)?);

        let row = NotificationRow::from_passage(passage, recipient.link_id);
        if !recipient.accepts(&row, now) {
            continue;
        }
        if now - passage.at > BACKLOG_THRESHOLD {
            add_to_summary(connection, &recipient, row, now)?;
        } else if let Some(window) = recipient.get_open_window(now) {
            defer_if_highest(connection, row, &window)?;
        } else {
            deliveries.push(release_row(connection, &mut recipient, row, now)?);
        }
    }
    Ok(deliveries)
}

/// Releases the recipient's scheduled rows that are due, and drops those that it no longer accepts.
pub fn release_due_rows(
    connection: &mut PgConnection,
    recipient: &mut Recipient,
    now: DateTime<Utc>,
) -> Result<Vec<Delivery>> {
    let mut rows = diesel::delete(notifications::table)
        .filter(notifications::link_id.eq(recipient.link_id))
        .filter(notifications::released_at.is_null())
        .filter(notifications::deliver_at.le(now))
        .returning(NotificationRow::as_returning())
        .load(connection)?;
    rows.retain(|row| recipient.accepts(row, now));
    rows.into_iter().map(|row| release_row(connection, recipient, row, now)).collect()
}

fn release_row(
    connection: &mut PgConnection,
    recipient: &mut Recipient,
    mut row: NotificationRow,
    now: DateTime<Utc>,
) -> Result<Delivery> {
    recipient.record_release(connection, &row, now)?;
    row.released_at = Some(now);
    row.insert(connection)?;
    Ok(row.into_delivery(recipient))
}

fn defer_if_highest(
    connection: &mut PgConnection,
    row: NotificationRow,
    window: &ThrottleWindow,
) -> Result<()> {
    if row.get_priority() <= Some(window.category.get_priority()) {
        return Ok(());
    }
    let deferred = take_scheduled_row(connection, &row, NotificationKind::Passage)?;
    let highest =
        deferred.filter(|deferred| deferred.get_priority() >= row.get_priority()).unwrap_or(row);
    NotificationRow { deliver_at: window.ends_at, ..highest }.insert(connection)
}

fn add_to_summary(
    connection: &mut PgConnection,
    recipient: &Recipient,
    row: NotificationRow,
    now: DateTime<Utc>,
) -> Result<()> {
    let is_slow = recipient
        .summary_released_at
        .is_some_and(|released_at| now - released_at < SLOW_BACKLOG_PERIOD);
    let debounce = if is_slow { SLOW_BACKLOG_DEBOUNCE } else { BACKLOG_DEBOUNCE };
    let summary = match take_scheduled_row(connection, &row, NotificationKind::Summary)? {
        Some(summary) => summary.merge(row),
        None => row,
    };
    let deliver_at = (now + debounce).min(summary.created_at + MAX_SUMMARY_DELAY);
    NotificationRow { kind: NotificationKind::Summary, deliver_at, ..summary }.insert(connection)
}

/// Deletes and returns the unreleased row of `kind` for the link of `row`. There is at most one.
fn take_scheduled_row(
    connection: &mut PgConnection,
    row: &NotificationRow,
    kind: NotificationKind,
) -> Result<Option<NotificationRow>> {
    Ok(diesel::delete(notifications::table)
        .filter(notifications::link_id.eq(row.link_id))
        .filter(notifications::released_at.is_null())
        .filter(notifications::kind.eq(kind))
        .returning(NotificationRow::as_returning())
        .get_result(connection)
        .optional()?)
}
