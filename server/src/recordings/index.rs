use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use diesel::dsl::{exists, not};
use diesel::prelude::*;
use uuid::Uuid;

use super::ranges::merge_update;
use super::{RecordingsAck, RecordingsUpdate, TimeRange};
use crate::cameras::lock_camera;
use crate::clock::MIN_PLAUSIBLE_TIME;
use crate::error::{ApiError, Result};
use crate::schema::{recording_segments, status_reports};
use crate::state::SharedState;
use crate::status::CardState;

const MAX_RECORDINGS_PER_CAMERA: usize = 10_000;
/// What a camera stamps further ahead of the relay's clock than this is left out.
const MAX_CLOCK_LEAD: TimeDelta = TimeDelta::days(1);

/// Handles the `recordings:update` event.
pub async fn apply_update(
    state: &SharedState,
    camera_id: Uuid,
    update: RecordingsUpdate,
) -> Result<RecordingsAck> {
    let update = normalize_update(update, state.clock.now())?;
    state
        .database
        .run_transaction(move |connection| store_update(connection, camera_id, &update))
        .await?;
    Ok(RecordingsAck {})
}

/// The recording that contains `at`, or else the next one.
pub async fn find_recording(
    state: &SharedState,
    camera_id: Uuid,
    at: DateTime<Utc>,
) -> Result<Option<TimeRange>> {
    Ok(list_recordings(state, camera_id).await?.into_iter().find(|recording| recording.end > at))
}

/// Oldest first. Empty while the camera reports its card as missing.
pub async fn list_recordings(state: &SharedState, camera_id: Uuid) -> Result<Vec<TimeRange>> {
    let missing_card =
        status_reports::table.find(camera_id).filter(status_reports::card.eq(CardState::Missing));
    let query = recording_segments::table
        .filter(recording_segments::camera_id.eq(camera_id))
        .filter(not(exists(missing_card)))
        .order(recording_segments::start_at)
        .select(TimeRange::as_select());
    state.database.run(move |connection| Ok(query.load(connection)?)).await
}

/// Drops what a camera stamped before it had set its clock, and truncates times to milliseconds.
fn normalize_update(update: RecordingsUpdate, now: DateTime<Utc>) -> Result<RecordingsUpdate> {
    if update.segments.iter().any(|segment| segment.end < segment.start) {
        return Err(ApiError::invalid_request("a segment's end must not precede its start"));
    }
    let segments = update.segments.into_iter().filter_map(|TimeRange { start, end }| {
        TimeRange { start: start.trunc_subsecs(3), end: end.trunc_subsecs(3) }
            .clip(MIN_PLAUSIBLE_TIME, now + MAX_CLOCK_LEAD)
    });
    Ok(RecordingsUpdate {
        oldest_start: update.oldest_start.trunc_subsecs(3),
        replace_from: update.replace_from.trunc_subsecs(3),
        segments: segments.collect(),
    })
}

/// Writes only the rows that differ, which for a routine update are the first and the last.
fn store_update(
    connection: &mut PgConnection,
    camera_id: Uuid,
    update: &RecordingsUpdate,
) -> Result<()> {
    lock_camera(connection, camera_id)?;
    let camera_rows = recording_segments::table.filter(recording_segments::camera_id.eq(camera_id));
    let stored = camera_rows
        .order(recording_segments::start_at)
        .select(TimeRange::as_select())
        .load(connection)?;
    let merged = merge_update(&stored, update);
    if merged.len() > MAX_RECORDINGS_PER_CAMERA {
        return Err(ApiError::invalid_request(format!(
            "a card can hold at most {MAX_RECORDINGS_PER_CAMERA} separate recordings"
        )));
    }

    let removed_starts = subtract_sorted(&stored, &merged).map(|range| range.start);
    diesel::delete(camera_rows.filter(recording_segments::start_at.eq_any(removed_starts)))
        .execute(connection)?;
    let added_rows: Vec<_> = subtract_sorted(&merged, &stored)
        .map(|range| (recording_segments::camera_id.eq(camera_id), range))
        .collect();
    diesel::insert_into(recording_segments::table).values(added_rows).execute(connection)?;
    Ok(())
}

/// The items of `ranges` that are not among `others`, which are sorted.
fn subtract_sorted(ranges: &[TimeRange], others: &[TimeRange]) -> impl Iterator<Item = TimeRange> {
    ranges.iter().copied().filter(|range| others.binary_search(range).is_err())
}
