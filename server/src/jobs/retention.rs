//! Deletes the passages, photos and notifications that are older than the retention period.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use crate::cameras::list_camera_ids;
use crate::error::{ApiError, Result};
use crate::mail::{AlertCause, raise_alert};
use crate::passages::RETENTION_PERIOD;
use crate::schema::{notifications, passages};
use crate::state::SharedState;
use crate::viewing;

/// Batches are small and sequential, so that they do not delay requests.
const BATCH_SIZE: i64 = 100;

/// A camera whose files cannot be deleted keeps its rows for the next run, and delays no other.
pub async fn delete_expired_data(state: &SharedState) -> Result<()> {
    viewing::delete_expired_periods(state).await?;
    let cutoff = state.clock.now() - RETENTION_PERIOD;
    let delete_notifications =
        diesel::delete(notifications::table).filter(notifications::at.lt(cutoff));
    state.database.run(move |connection| Ok(delete_notifications.execute(connection)?)).await?;

    let (mut passage_count, mut storage_error) = (0, None);
    for camera_id in list_camera_ids(state).await? {
        match delete_camera_passages(state, camera_id, cutoff).await {
            Ok(count) => passage_count += count,
            Err(RetentionError::Storage(error)) => storage_error = Some(error),
            Err(RetentionError::Database(error)) => return Err(error),
        }
    }
    tracing::info!(passage_count, "deleted expired passages");
    let Some(error) = storage_error else {
        return Ok(());
    };
    raise_alert(state, AlertCause::PhotoStorage, error.format_chain());
    Err(error)
}

#[derive(Debug, thiserror::Error)]
enum RetentionError {
    #[error(transparent)]
    Storage(ApiError),
    #[error(transparent)]
    Database(#[from] ApiError),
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
        state
            .photos
            .delete_images(camera_id, &passage_ids)
            .await
            .map_err(RetentionError::Storage)?;
        let delete = diesel::delete(camera_passages).filter(passages::id.eq_any(passage_ids));
        passage_count +=
            state.database.run(move |connection| Ok(delete.execute(connection)?)).await?;
    }
}
