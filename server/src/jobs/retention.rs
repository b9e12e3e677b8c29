//! Deletes the passages, photos and notifications that are older than the retention period.

use std::{fs, io};

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use crate::error::{ApiError, Result};
use crate::mail::AlertCause;
use crate::passages::{ImageKind, RETENTION_PERIOD};
use crate::schema::{cameras, notifications, passages};
use crate::state::SharedState;
use crate::viewing;

/// Small batches, one at a time, leave the database and the disk to the requests.
const BATCH_SIZE: i64 = 100;

/// A camera whose files cannot be deleted keeps its rows for the next run, and delays no other.
pub async fn delete_expired_data(state: &SharedState) -> Result<()> {
    viewing::delete_expired_periods(state).await?;
    let cutoff = state.clock.now() - RETENTION_PERIOD;
    let delete_notifications =
        diesel::delete(notifications::table).filter(notifications::at.lt(cutoff));
    state.database.run(move |connection| Ok(delete_notifications.execute(connection)?)).await?;

    let camera_ids: Vec<Uuid> = state
        .database
        .run(|connection| Ok(cameras::table.select(cameras::id).load(connection)?))
        .await?;
    let (mut passage_count, mut storage_error) = (0, None);
    for camera_id in camera_ids {
        match delete_camera_passages(state, camera_id, cutoff).await {
            Ok(count) => passage_count += count,
            Err(RetentionError::Storage(error)) => storage_error = Some(error),
            Err(RetentionError::Other(error)) => return Err(error),
        }
    }
    tracing::info!(passage_count, "deleted expired passages");
    let Some(error) = storage_error else {
        return Ok(());
    };
    let error = ApiError::unavailable("photo storage", error);
    state.operator_alerts.raise_alert(
        AlertCause::PhotoStorage,
        error.format_chain(),
        state.clock.now(),
    );
    Err(error)
}

#[derive(Debug, thiserror::Error)]
enum RetentionError {
    #[error(transparent)]
    Storage(#[from] io::Error),
    #[error(transparent)]
    Other(#[from] ApiError),
}

/// Files go before their rows, so an interrupted run leaves no orphan. An expired row is not served.
async fn delete_camera_passages(
    state: &SharedState,
    camera_id: Uuid,
    cutoff: DateTime<Utc>,
) -> Result<usize, RetentionError> {
    let camera_passages = passages::table.filter(passages::camera_id.eq(camera_id));
    let mut passage_count = 0;
    loop {
        let query = camera_passages
            .filter(passages::at.lt(cutoff))
            .order(passages::at)
            .limit(BATCH_SIZE)
            .select(passages::id);
        let passage_ids: Vec<Uuid> =
            state.database.run(move |connection| Ok(query.load(connection)?)).await?;
        if passage_ids.is_empty() {
            return Ok(passage_count);
        }
        delete_photos(state, camera_id, &passage_ids).await?;
        let delete = diesel::delete(camera_passages).filter(passages::id.eq_any(passage_ids));
        passage_count +=
            state.database.run(move |connection| Ok(delete.execute(connection)?)).await?;
    }
}

async fn delete_photos(
    state: &SharedState,
    camera_id: Uuid,
    passage_ids: &[Uuid],
) -> io::Result<()> {
    let paths: Vec<_> = passage_ids
        .iter()
        .flat_map(|&id| {
            [ImageKind::Photo, ImageKind::Thumbnail]
                .map(|kind| state.photos.get_path(camera_id, id, kind))
        })
        .collect();
    let delete_files = move || {
        paths.iter().try_for_each(|path| match fs::remove_file(path) {
            Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
            result => result,
        })
    };
    tokio::task::spawn_blocking(delete_files).await?
}
