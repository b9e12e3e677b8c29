use std::collections::BTreeMap;

use actix_web::get;
use actix_web::web::{Json, Query};
use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::save_viewing;
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::recordings::parse_time_zone;
use crate::schema::viewing_periods;
use crate::state::SharedState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_other_viewing);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ViewingQuery {
    /// An IANA name. UTC by default.
    time_zone: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OtherViewing {
    /// By `YYYY-MM-DD`, for the last 32 days. A day without viewing is left out.
    seconds_by_day: BTreeMap<NaiveDate, i64>,
}

/// The live and replay media that the camera uploaded for other phones, removed ones included, and
/// that this phone did not receive too.
#[utoipa::path(params(ViewingQuery), responses((status = OK, description = "The viewing", body = OtherViewing)))]
#[get("/cameras/{cameraId}/viewing")]
async fn get_other_viewing(
    state: SharedState,
    link: AuthenticatedLink,
    query: Query<ViewingQuery>,
) -> Result<Json<OtherViewing>> {
    let time_zone = parse_time_zone(query.time_zone.as_deref())?;
    save_viewing(&state).await?;
    let query =
        viewing_periods::table.filter(viewing_periods::camera_id.eq(link.camera_id)).select((
            viewing_periods::link_id,
            viewing_periods::start_at,
            viewing_periods::uploaded_ms,
            viewing_periods::shared_ms,
        ));
    let rows: Vec<(Uuid, DateTime<Utc>, i64, i64)> =
        state.database.run(move |connection| Ok(query.load(connection)?)).await?;

    let mut milliseconds_by_day = BTreeMap::<NaiveDate, i64>::new();
    for (link_id, start_at, uploaded_ms, shared_ms) in rows {
        let day = start_at.with_timezone(&time_zone).date_naive();
        *milliseconds_by_day.entry(day).or_default() +=
            if link_id == link.link_id { -shared_ms } else { uploaded_ms };
    }
    let days =
        milliseconds_by_day.into_iter().map(|(day, milliseconds)| (day, milliseconds / 1000));
    Ok(Json(OtherViewing { seconds_by_day: days.filter(|(_, seconds)| *seconds > 0).collect() }))
}
