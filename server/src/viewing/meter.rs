use std::collections::HashMap;

use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use diesel::prelude::*;
use diesel::upsert::excluded;
use parking_lot::Mutex;
use uuid::Uuid;

use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::schema::viewing_periods;
use crate::state::SharedState;

/// Every time zone's midnight falls on a quarter of an hour.
const PERIOD_DURATION: TimeDelta = TimeDelta::minutes(15);
/// Covers a whole month in any time zone.
const RETENTION_PERIOD: TimeDelta = TimeDelta::days(32);
/// Keeps a statement under PostgreSQL's limit of 65,535 parameters.
const ROWS_PER_INSERT: usize = 10_000;

/// A duration of media that a link received.
#[derive(Clone, Copy, Debug, Default, PartialEq, Insertable, Queryable, Selectable)]
#[diesel(table_name = viewing_periods)]
pub struct Usage {
    pub(super) uploaded_ms: i64,
    pub(super) shared_ms: i64,
}

impl Usage {
    pub fn from_upload(duration: TimeDelta) -> Self {
        Self { uploaded_ms: duration.num_milliseconds(), shared_ms: 0 }
    }

    pub fn from_shared(duration: TimeDelta) -> Self {
        Self { uploaded_ms: 0, shared_ms: duration.num_milliseconds() }
    }
}

#[derive(Clone, Copy, PartialEq, Eq, Hash, Insertable, Queryable, Selectable)]
#[diesel(table_name = viewing_periods)]
pub struct PeriodKey {
    camera_id: Uuid,
    pub link_id: Uuid,
    pub start_at: DateTime<Utc>,
}

/// The usage that is not in the database yet.
#[derive(Default)]
pub struct ViewingMeter(Mutex<HashMap<PeriodKey, Usage>>);

impl ViewingMeter {
    pub fn record_usage(&self, link: AuthenticatedLink, usage: Usage, now: DateTime<Utc>) {
        let period_start = now.duration_trunc(PERIOD_DURATION).unwrap_or(now);
        self.add_usage(
            PeriodKey { camera_id: link.camera_id, link_id: link.link_id, start_at: period_start },
            usage,
        );
    }

    fn add_usage(&self, key: PeriodKey, usage: Usage) {
        let mut unsaved = self.0.lock();
        let total = unsaved.entry(key).or_default();
        total.uploaded_ms += usage.uploaded_ms;
        total.shared_ms += usage.shared_ms;
    }
}

/// What cannot be saved is kept for the next call.
pub async fn save_viewing(state: &SharedState) -> Result<()> {
    let rows: Vec<_> = state.viewing.0.lock().drain().collect();
    if rows.is_empty() {
        return Ok(());
    }
    let task_rows = rows.clone();
    let result =
        state.database.run_transaction(move |connection| add_rows(connection, &task_rows)).await;
    result.inspect_err(|_| {
        rows.into_iter().for_each(|(key, usage)| state.viewing.add_usage(key, usage))
    })
}

/// The camera's saved and unsaved usage. Rows that are being saved are missing for that moment.
pub async fn load_usage(state: &SharedState, camera_id: Uuid) -> Result<Vec<(PeriodKey, Usage)>> {
    let query = viewing_periods::table.filter(viewing_periods::camera_id.eq(camera_id));
    let mut rows = state
        .database
        .run(move |connection| {
            Ok(query.select((PeriodKey::as_select(), Usage::as_select())).load(connection)?)
        })
        .await?;
    let unsaved = state.viewing.0.lock();
    rows.extend(
        unsaved
            .iter()
            .filter(|(key, _)| key.camera_id == camera_id)
            .map(|(key, usage)| (*key, *usage)),
    );
    Ok(rows)
}

pub async fn delete_expired_periods(state: &SharedState) -> Result<()> {
    let delete = diesel::delete(viewing_periods::table)
        .filter(viewing_periods::start_at.lt(state.clock.now() - RETENTION_PERIOD));
    state.database.run(move |connection| Ok(delete.execute(connection)?)).await?;
    Ok(())
}

fn add_rows(connection: &mut PgConnection, rows: &[(PeriodKey, Usage)]) -> Result<()> {
    use viewing_periods::{camera_id, link_id, shared_ms, start_at, uploaded_ms};
    for batch in rows.chunks(ROWS_PER_INSERT) {
        diesel::insert_into(viewing_periods::table)
            .values(batch.to_vec())
            .on_conflict((camera_id, link_id, start_at))
            .do_update()
            .set((
                uploaded_ms.eq(uploaded_ms + excluded(uploaded_ms)),
                shared_ms.eq(shared_ms + excluded(shared_ms)),
            ))
            .execute(connection)?;
    }
    Ok(())
}
