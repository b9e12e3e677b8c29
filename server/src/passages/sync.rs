//! Incremental sync: pages of the passages stored since a sequence number.

use std::fmt;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use super::{Passage, PassagePage, PassageQuery, PassageRow, RETENTION_PERIOD};
use crate::error::{ApiError, ErrorCode, Result};
use crate::schema::{cameras, passages};

const DEFAULT_PAGE_SIZE: u32 = 200;
const MAX_PAGE_SIZE: u32 = 1000;

/// The sequence numbers that one sync covers: `since` < sequence <= `next_since`.
#[derive(Clone, Copy)]
struct SequenceRange {
    since: i64,
    next_since: i64,
}

/// The range of the sync in progress, and the last passage of the previous page.
struct Cursor {
    range: SequenceRange,
    at: DateTime<Utc>,
    id: Uuid,
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let SequenceRange { since, next_since } = self.range;
        write!(formatter, "{since}_{next_since}_{}_{}", self.at.timestamp_micros(), self.id)
    }
}

fn parse_cursor(text: &str) -> Option<Cursor> {
    let [since, next_since, at, id] = text.split('_').collect::<Vec<_>>().try_into().ok()?;
    Some(Cursor {
        range: SequenceRange { since: since.parse().ok()?, next_since: next_since.parse().ok()? },
        at: DateTime::from_timestamp_micros(at.parse::<u64>().ok()?.try_into().ok()?)?,
        id: id.parse().ok()?,
    })
}

pub fn load_page(
    connection: &mut PgConnection,
    camera_id: Uuid,
    query: &PassageQuery,
    now: DateTime<Utc>,
) -> Result<PassagePage> {
    let page_size = query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    if !(1..=MAX_PAGE_SIZE).contains(&page_size) {
        return Err(ApiError::invalid_request(format!("limit must be 1 to {MAX_PAGE_SIZE}")));
    }
    let cursor = query
        .cursor
        .as_deref()
        .map(|text| {
            parse_cursor(text)
                .ok_or_else(|| ApiError::invalid_request("cursor must be a nextCursor value"))
        })
        .transpose()?;
    let range = match &cursor {
        Some(cursor) => cursor.range,
        None => load_range(connection, camera_id, query.since)?,
    };

    let mut select = passages::table
        .filter(passages::camera_id.eq(camera_id))
        .filter(passages::at.ge(now - RETENTION_PERIOD))
        .filter(passages::sequence.gt(range.since))
        .filter(passages::sequence.le(range.next_since))
        .order((passages::at.desc(), passages::id.desc()))
        .limit(i64::from(page_size) + 1)
        .select(PassageRow::as_select())
        .into_boxed();
    if let Some(Cursor { at, id, .. }) = cursor {
        select =
            select.filter(passages::at.le(at)).filter(passages::at.lt(at).or(passages::id.lt(id)));
    }
    let mut rows = select.load(connection)?;

    let has_next_page = rows.len() > page_size as usize;
    rows.truncate(page_size as usize);
    let next_cursor = rows
        .last()
        .filter(|_| has_next_page)
        .map(|row| Cursor { range, at: row.at, id: row.id }.to_string());
    Ok(PassagePage {
        passages: rows.into_iter().map(Passage::from).collect(),
        next_cursor,
        next_since: range.next_since,
    })
}

fn load_range(
    connection: &mut PgConnection,
    camera_id: Uuid,
    since: Option<i64>,
) -> Result<SequenceRange> {
    let next_since =
        cameras::table.find(camera_id).select(cameras::last_passage_sequence).first(connection)?;
    // A phone that is ahead of the relay, as after a restore from backup, starts again.
    let since = since.filter(|&since| since <= next_since).unwrap_or(0);
    Ok(SequenceRange { since, next_since })
}

pub fn load_passage(
    connection: &mut PgConnection,
    camera_id: Uuid,
    passage_id: Uuid,
    now: DateTime<Utc>,
) -> Result<PassageRow> {
    passages::table
        .find((camera_id, passage_id))
        .filter(passages::at.ge(now - RETENTION_PERIOD))
        .select(PassageRow::as_select())
        .first(connection)
        .optional()?
        .ok_or_else(|| ApiError::new(ErrorCode::NotFound, "passage does not exist or has expired"))
}
