use std::collections::BTreeMap;

use actix_web::get;
use actix_web::web::{Json, Query};
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;

use super::meter::load_usage;
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::recordings::parse_time_zone;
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

    let mut milliseconds_by_day = BTreeMap::<NaiveDate, i64>::new();
    for (period, usage) in load_usage(&state, link.camera_id).await? {
        let day = period.start_at.with_timezone(&time_zone).date_naive();
        *milliseconds_by_day.entry(day).or_default() +=
            if period.link_id == link.link_id { -usage.shared_ms } else { usage.uploaded_ms };
    }
    let days =
        milliseconds_by_day.into_iter().map(|(day, milliseconds)| (day, milliseconds / 1000));
    Ok(Json(OtherViewing { seconds_by_day: days.filter(|(_, seconds)| *seconds > 0).collect() }))
}
