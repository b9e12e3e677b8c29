//! Stores an uploaded passage exactly once.

use bytes::Bytes;
use chrono::{DateTime, SubsecRound, Utc};
use diesel::dsl::exists;
use diesel::prelude::*;
use uuid::Uuid;

use super::{Passage, PassageCategory, PassageMetadata, PassageRow, RETENTION_PERIOD};
use crate::cameras::{LockedCamera, lock_camera};
use crate::clock::MIN_PLAUSIBLE_TIME;
use crate::detection::DetectionState;
use crate::error::{ApiError, ErrorCode, Result};
use crate::mail::{AlertCause, raise_alert};
use crate::notifications::{self, Delivery};
use crate::schema::{cameras, passages};
use crate::state::SharedState;
use crate::status;
use crate::text::truncate_text;

const MAX_SENTENCE_LENGTH: usize = 140;
const MAX_PASSAGES_PER_DAY: i32 = 10_000;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum UploadOutcome {
    Stored,
    /// Already stored, or discarded by rule.
    Skipped,
}

pub async fn receive_passage(
    state: &SharedState,
    camera_id: Uuid,
    metadata: PassageMetadata,
    photo: Bytes,
) -> Result<UploadOutcome> {
    let now = state.clock.now();
    let mut passage = build_row(camera_id, metadata, now);

    // Decided before the photo is processed, so that a retry costs no decoding and replaces no file.
    let (candidate, task_state) = (passage.clone(), state.clone());
    let is_admitted = state
        .database
        .run(move |connection| admit_upload(&task_state, connection, &candidate))
        .await?;
    if !is_admitted {
        return Ok(UploadOutcome::Skipped);
    }

    passage.has_photo = store_photo(state, camera_id, passage.id, photo).await?;
    let task_state = state.clone();
    state.database.run(move |connection| commit_passage(&task_state, connection, passage)).await
}

/// Returns false, and stores nothing, if `photo` does not decode.
async fn store_photo(
    state: &SharedState,
    camera_id: Uuid,
    passage_id: Uuid,
    photo: Bytes,
) -> Result<bool> {
    let thumbnail = match state.photos.decode_thumbnail(photo.clone()).await? {
        Ok(thumbnail) => thumbnail,
        Err(error) => {
            tracing::warn!(%camera_id, %passage_id, %error, "storing a passage without its photo");
            return Ok(false);
        }
    };
    let result = state.photos.write_images(camera_id, passage_id, photo, thumbnail).await;
    result
        .inspect_err(|error| raise_alert(state, AlertCause::PhotoStorage, error.format_chain()))?;
    Ok(true)
}

fn build_row(camera_id: Uuid, metadata: PassageMetadata, now: DateTime<Utc>) -> PassageRow {
    let category = PassageCategory::from_name(&metadata.category.unwrap_or_default());
    let sentence = metadata.sentence.and_then(|text| truncate_text(&text, MAX_SENTENCE_LENGTH));
    let is_plausible = (MIN_PLAUSIBLE_TIME..=now).contains(&metadata.at);
    PassageRow {
        camera_id,
        id: metadata.id,
        at: if is_plausible { metadata.at.trunc_subsecs(3) } else { now },
        received_at: now,
        category,
        sentence: sentence.unwrap_or_else(|| category.get_default_sentence().to_owned()),
        has_photo: false,
    }
}

/// Records the contact, which counts for a skipped passage too.
fn admit_upload(
    state: &SharedState,
    connection: &mut PgConnection,
    passage: &PassageRow,
) -> Result<bool> {
    let now = passage.received_at;
    let (status, admission) = connection.transaction(|connection| {
        let camera = lock_camera(connection, passage.camera_id)?;
        status::record_contact(connection, &camera, now)?;
        let status = status::load_status(connection, camera.id, now)?;
        Result::<_>::Ok((status, check_admission(connection, &camera, passage)))
    })?;
    status::emit_status(state, status);
    admission
}

/// Returns false for a passage to skip, and an error past the daily limit.
fn check_admission(
    connection: &mut PgConnection,
    camera: &LockedCamera,
    passage: &PassageRow,
) -> Result<bool> {
    let is_stored: bool = diesel::select(exists(passages::table.find((camera.id, passage.id))))
        .get_result(connection)?;
    let is_expired = passage.received_at - passage.at > RETENTION_PERIOD;
    if is_stored
        || is_expired
        || DetectionState::load(connection, camera.id)?.discards_passage(passage.at)
    {
        return Ok(false);
    }
    if get_quota_count(camera, passage) >= MAX_PASSAGES_PER_DAY {
        let message = format!("limit of {MAX_PASSAGES_PER_DAY} passages a day reached");
        return Err(ApiError::new(ErrorCode::RateLimited, message));
    }
    Ok(true)
}

fn get_quota_count(camera: &LockedCamera, passage: &PassageRow) -> i32 {
    let is_same_day = camera.quota_day == Some(passage.received_at.date_naive());
    if is_same_day { camera.quota_count } else { 0 }
}

/// Emits on the thread that commits, so that a camera that disconnects meanwhile loses no event.
fn commit_passage(
    state: &SharedState,
    connection: &mut PgConnection,
    passage: PassageRow,
) -> Result<UploadOutcome> {
    let Some(deliveries) =
        connection.transaction(|connection| insert_passage(connection, &passage))?
    else {
        return Ok(UploadOutcome::Skipped);
    };
    state.hub.emit_to_phones(passage.camera_id, "passage", &Passage::from(passage));
    notifications::emit_deliveries(state, deliveries);
    Ok(UploadOutcome::Stored)
}

/// Returns `None` if the passage stopped being admissible while its photo was written.
fn insert_passage(
    connection: &mut PgConnection,
    passage: &PassageRow,
) -> Result<Option<Vec<Delivery>>> {
    let camera = lock_camera(connection, passage.camera_id)?;
    if !check_admission(connection, &camera, passage)? {
        return Ok(None);
    }
    // Assigned under the lock, so sequence order is commit order and a sync can miss no row.
    let sequence = camera.last_passage_sequence + 1;
    diesel::insert_into(passages::table)
        .values((passage, passages::sequence.eq(sequence)))
        .execute(connection)?;
    diesel::update(cameras::table.find(camera.id))
        .set((
            cameras::last_passage_sequence.eq(sequence),
            cameras::quota_day.eq(passage.received_at.date_naive()),
            cameras::quota_count.eq(get_quota_count(&camera, passage) + 1),
        ))
        .execute(connection)?;
    notifications::schedule_for_passage(connection, passage).map(Some)
}
