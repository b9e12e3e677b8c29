//! Deletes the files that a crash left without a row: whole photos and temporary files alike.

use std::collections::HashSet;

use chrono::TimeDelta;
use diesel::prelude::*;
use uuid::Uuid;

use crate::cameras::list_camera_ids;
use crate::error::Result;
use crate::schema::passages;
use crate::state::SharedState;

/// A younger file may belong to an upload that has yet to commit.
const MIN_ORPHAN_AGE: TimeDelta = TimeDelta::hours(1);

/// Visits only the cameras in the database, so that a relay started on the wrong database, or on
/// one that is not restored yet, deletes nothing.
pub async fn delete_orphans(state: &SharedState) -> Result<()> {
    let mut file_count = 0;
    for camera_id in list_camera_ids(state).await? {
        match delete_camera_orphans(state, camera_id).await {
            Ok(count) => file_count += count,
            Err(error) if state.database.is_reachable() => {
                tracing::error!(%camera_id, error = error.format_chain(), "cannot delete orphaned files");
            }
            Err(error) => return Err(error),
        }
    }
    tracing::info!(file_count, "deleted orphaned files");
    Ok(())
}

async fn delete_camera_orphans(state: &SharedState, camera_id: Uuid) -> Result<usize> {
    // Taken before the rows are read, so that any file whose row they miss is younger.
    let cutoff = state.clock.now() - MIN_ORPHAN_AGE;
    let files = state.photos.list_files(camera_id).await?;
    if files.is_empty() {
        return Ok(0);
    }
    let query = passages::table.filter(passages::camera_id.eq(camera_id)).select(passages::id);
    let stored_ids: Vec<Uuid> =
        state.database.run(move |connection| Ok(query.load(connection)?)).await?;
    let stored_ids: HashSet<_> = stored_ids.into_iter().collect();
    let orphans =
        files.into_iter().filter(|file| file.passage_id.is_none_or(|id| !stored_ids.contains(&id)));
    state
        .photos
        .delete_files_older_than(orphans.map(|file| file.path).collect(), cutoff.into())
        .await
}
