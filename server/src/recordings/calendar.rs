//! Recordings by calendar day, in the phone's time zone.

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::{GapInfo, Tz};

use super::TimeRange;
use crate::error::{ApiError, Result};

/// UTC when `name` is absent.
pub fn parse_time_zone(name: Option<&str>) -> Result<Tz> {
    name.map_or(Ok(Tz::UTC), str::parse)
        .map_err(|_| ApiError::invalid_request("timeZone must be an IANA time zone name"))
}

/// The days that `recordings`, which are sorted, touch.
pub fn list_days(recordings: &[TimeRange], time_zone: Tz) -> Vec<NaiveDate> {
    let get_day = |time: DateTime<Utc>| time.with_timezone(&time_zone).date_naive();
    let mut days = Vec::new();
    for recording in recordings {
        let last_day = get_day(recording.end - TimeDelta::nanoseconds(1));
        days.extend(get_day(recording.start).iter_days().take_while(|&day| day <= last_day));
    }
    days.dedup();
    days
}

/// Lasts 23 to 25 hours around a daylight saving change.
pub fn get_day_range(day: NaiveDate, time_zone: Tz) -> Result<TimeRange> {
    get_day_start(day, time_zone)
        .zip(day.succ_opt().and_then(|next_day| get_day_start(next_day, time_zone)))
        .map(|(start, end)| TimeRange { start, end })
        .ok_or_else(|| ApiError::invalid_request("day is out of range"))
}

/// Where daylight saving skips midnight, the day starts at the end of the gap.
fn get_day_start(day: NaiveDate, time_zone: Tz) -> Option<DateTime<Utc>> {
    let midnight = day.and_time(NaiveTime::MIN);
    let start = midnight.and_local_timezone(time_zone).earliest();
    start.or_else(|| GapInfo::new(&midnight, &time_zone)?.end).map(|start| start.to_utc())
}
