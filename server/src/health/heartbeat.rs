//! The relay's record of its own availability, which distinguishes its outages from a camera's.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;

use crate::error::Result;
use crate::schema::relay_heartbeat;

/// A longer gap between two heartbeats means that the relay was down or unreachable.
const MAX_HEARTBEAT_GAP: TimeDelta = TimeDelta::minutes(5);

pub struct Heartbeat {
    pub previous_at: DateTime<Utc>,
    /// The end of the last outage, if there has been one.
    pub outage_ended_at: Option<DateTime<Utc>>,
}

pub fn record_heartbeat(connection: &mut PgConnection, now: DateTime<Utc>) -> Result<Heartbeat> {
    let (previous_at, outage_ended_at): (Option<DateTime<Utc>>, _) = relay_heartbeat::table
        .select((relay_heartbeat::beat_at, relay_heartbeat::outage_ended_at))
        .first(connection)?;
    let previous_at = previous_at.unwrap_or(now);
    let outage_ended_at =
        if now - previous_at > MAX_HEARTBEAT_GAP { Some(now) } else { outage_ended_at };
    diesel::update(relay_heartbeat::table)
        .set((
            relay_heartbeat::beat_at.eq(now),
            relay_heartbeat::outage_ended_at.eq(outage_ended_at),
        ))
        .execute(connection)?;
    Ok(Heartbeat { previous_at, outage_ended_at })
}
