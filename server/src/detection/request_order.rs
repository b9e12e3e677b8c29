//! Keeps a request that was delayed in transit from undoing a later one of the same phone.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use crate::error::Result;
use crate::schema::links;

/// After this long any sequence is accepted, so a phone whose numbering restarts is not locked out.
const MAX_REQUEST_DELAY: TimeDelta = TimeDelta::minutes(2);

/// Returns false, and records nothing, if the link has recently sent a higher `sequence`.
pub fn record_sequence(
    connection: &mut PgConnection,
    link_id: Uuid,
    sequence: Option<i64>,
    now: DateTime<Utc>,
) -> Result<bool> {
    let Some(sequence) = sequence else {
        return Ok(true);
    };
    let is_in_order = links::request_sequence
        .is_null()
        .or(links::request_sequence.le(sequence))
        .or(links::request_sequence_at.le(now - MAX_REQUEST_DELAY));
    let row_count = diesel::update(links::table.find(link_id).filter(is_in_order))
        .set((links::request_sequence.eq(sequence), links::request_sequence_at.eq(now)))
        .execute(connection)?;
    Ok(row_count == 1)
}
