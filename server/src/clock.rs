//! The source of the current time for every rule.

use std::sync::Arc;

use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use parking_lot::Mutex;

/// 2020-01-01. An earlier time comes from a camera whose clock was reset.
pub const MIN_PLAUSIBLE_TIME: DateTime<Utc> = DateTime::from_timestamp(1_577_836_800, 0).unwrap();

#[derive(Clone, Debug)]
pub enum Clock {
    System,
    Manual(ManualClock),
}

impl Clock {
    /// Truncated to milliseconds, so that PostgreSQL and JavaScript both hold the value exactly.
    pub fn now(&self) -> DateTime<Utc> {
        let now = match self {
            Self::System => Utc::now(),
            Self::Manual(clock) => clock.now(),
        };
        now.trunc_subsecs(3)
    }
}

/// A clock that moves only through `advance`. Its clones share one time.
#[derive(Clone, Debug)]
pub struct ManualClock(Arc<Mutex<DateTime<Utc>>>);

impl ManualClock {
    pub fn new(start: DateTime<Utc>) -> Self {
        Self(Arc::new(Mutex::new(start)))
    }

    pub fn now(&self) -> DateTime<Utc> {
        *self.0.lock()
    }

    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock() += duration;
    }
}
