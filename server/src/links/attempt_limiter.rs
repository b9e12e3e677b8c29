//! The limit on failed link attempts per client address.
//!
//! A sliding window, because a token bucket refills while it drains and admits twice the limit.

use std::collections::{HashMap, VecDeque};
use std::net::{IpAddr, Ipv6Addr};

use chrono::{DateTime, TimeDelta, Utc};
use parking_lot::Mutex;
use tokio::sync::OwnedSemaphorePermit;

use crate::blocking::ConcurrencyLimit;
use crate::clock::Clock;
use crate::error::{ApiError, ErrorCode, Result};

const MAX_FAILURES_PER_WINDOW: usize = 10;
const WINDOW: TimeDelta = TimeDelta::minutes(1);

pub struct AttemptLimiter {
    clock: Clock,
    failures: Mutex<FailureLog>,
    /// Attempts run one at a time. Concurrent ones therefore cannot overrun the limit, and hashing
    /// occupies at most one core.
    concurrency: ConcurrencyLimit,
}

/// The failures inside the window.
#[derive(Default)]
struct FailureLog {
    /// Oldest first.
    entries: VecDeque<(DateTime<Utc>, IpAddr)>,
    counts: HashMap<IpAddr, usize>,
}

impl FailureLog {
    fn add(&mut self, key: IpAddr, now: DateTime<Utc>) {
        self.entries.push_back((now, key));
        *self.counts.entry(key).or_default() += 1;
    }

    fn get_count(&mut self, key: IpAddr, now: DateTime<Utc>) -> usize {
        while let Some((_, expired_key)) = self.entries.pop_front_if(|(at, _)| now - *at >= WINDOW)
        {
            if let Some(count @ 2..) = self.counts.remove(&expired_key) {
                self.counts.insert(expired_key, count - 1);
            }
        }
        self.counts.get(&key).copied().unwrap_or(0)
    }
}

impl AttemptLimiter {
    pub fn new(clock: Clock) -> Self {
        Self { clock, failures: Mutex::default(), concurrency: ConcurrencyLimit::new("linking", 1) }
    }

    /// The permit must be held until the attempt has succeeded or `record_failure` has returned.
    pub(super) async fn begin_attempt(&self, address: IpAddr) -> Result<OwnedSemaphorePermit> {
        self.refuse_if_exhausted(address)?;
        let permit = self.concurrency.acquire().await?;
        self.refuse_if_exhausted(address)?;
        Ok(permit)
    }

    pub(super) fn record_failure(&self, address: IpAddr) {
        self.failures.lock().add(get_limit_key(address), self.clock.now());
    }

    fn refuse_if_exhausted(&self, address: IpAddr) -> Result<()> {
        let failure_count =
            self.failures.lock().get_count(get_limit_key(address), self.clock.now());
        if failure_count >= MAX_FAILURES_PER_WINDOW {
            let message =
                format!("limit of {MAX_FAILURES_PER_WINDOW} failed link attempts a minute reached");
            return Err(ApiError::new(ErrorCode::RateLimited, message));
        }
        Ok(())
    }
}

/// An IPv6 client controls a whole /64.
fn get_limit_key(address: IpAddr) -> IpAddr {
    match address {
        IpAddr::V4(_) => address,
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
    }
}
