use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use super::online_state::{OFFLINE_TIMEOUT, is_online, record_contact};
use super::{CameraStatus, StatusReport, StatusReportAck, Telemetry};
use crate::cameras::lock_camera;
use crate::error::{ApiError, Result};
use crate::schema::{cameras, status_reports};
use crate::state::{AppState, SharedState};
use crate::{detection, health, notifications};

/// Handles the `status:report` event.
pub async fn record_report(
    state: &SharedState,
    camera_id: Uuid,
    report: StatusReport,
) -> Result<StatusReportAck> {
    validate_telemetry(&report.telemetry)?;
    let now = state.clock.now();
    let store_report = move |connection: &mut PgConnection| {
        let camera = lock_camera(connection, camera_id)?;
        record_contact(connection, &camera, now)?;
        let values = (status_reports::reported_at.eq(now), &report.telemetry);
        diesel::insert_into(status_reports::table)
            .values((status_reports::camera_id.eq(camera_id), values))
            .on_conflict(status_reports::camera_id)
            .do_update()
            .set(values)
            .execute(connection)?;
        let confirmation =
            detection::record_confirmation(connection, camera_id, report.detection, now)?;
        let alerts = health::check_telemetry(connection, camera_id, &report.telemetry, now)?;
        Ok((load_status(connection, camera_id, now)?, confirmation, alerts))
    };
    let (status, confirmation, alerts) = state.database.run_transaction(store_report).await?;

    emit_status(state, status);
    notifications::emit_deliveries(state, alerts);
    detection::publish_confirmation(state, confirmation).await?;
    Ok(StatusReportAck { relay_time: state.clock.now() })
}

/// Returns `None` until the camera first reports.
pub fn load_status(
    connection: &mut PgConnection,
    camera_id: Uuid,
    now: DateTime<Utc>,
) -> Result<Option<CameraStatus>> {
    let row = status_reports::table
        .find(camera_id)
        .inner_join(cameras::table)
        .select((
            Telemetry::as_select(),
            status_reports::reported_at,
            cameras::last_seen.assume_not_null(),
            cameras::online_since.assume_not_null(),
        ))
        .first(connection)
        .optional()?;
    Ok(row.map(|(telemetry, reported_at, last_seen, online_since)| {
        let online = is_online(last_seen, now);
        let state_since = if online { online_since } else { last_seen + OFFLINE_TIMEOUT };
        CameraStatus {
            camera_id,
            online,
            state_since,
            last_seen,
            reported_at,
            relay_time: now,
            telemetry,
        }
    }))
}

pub fn emit_status(state: &AppState, status: Option<CameraStatus>) {
    if let Some(status) = status {
        state.hub.emit_to_phones(status.camera_id, "status", &status);
    }
}

fn validate_telemetry(telemetry: &Telemetry) -> Result<()> {
    let sizes = [
        f64::from(telemetry.card_used_mb),
        f64::from(telemetry.card_total_mb),
        telemetry.data_month_mb,
        telemetry.data_30d_mb,
    ];
    if sizes.iter().any(|&size| size < 0.0) {
        return Err(ApiError::invalid_request(
            "cardUsedMB, cardTotalMB, dataMonthMB and data30dMB must not be negative",
        ));
    }
    if telemetry.battery_pct.is_some_and(|percent| !(0..=100).contains(&percent)) {
        return Err(ApiError::invalid_request("batteryPct must be 0 to 100"));
    }
    Ok(())
}
