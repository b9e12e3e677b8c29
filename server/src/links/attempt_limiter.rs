//! The limit on failed link attempts per client address.

use std::collections::HashMap;
use std::net::{IpAddr, Ipv6Addr};
use std::num::NonZeroU32;
use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use governor::middleware::StateInformationMiddleware;
use governor::state::keyed::DashMapStateStore;
use governor::{Quota, RateLimiter};
use parking_lot::Mutex;
use tokio::sync::OwnedSemaphorePermit;

use crate::blocking::ConcurrencyLimit;
use crate::clock::Clock;
use crate::error::{ApiError, ErrorCode, Result};

const FAILURES_PER_MINUTE: NonZeroU32 = NonZeroU32::new(10).unwrap();
const BLOCK_DURATION: TimeDelta = TimeDelta::minutes(1);

pub struct AttemptLimiter {
    clock: Clock,
    failures: RateLimiter<IpAddr, DashMapStateStore<IpAddr>, Clock, StateInformationMiddleware>,
    /// governor cannot test a quota without consuming it, so an exhausted one is recorded here.
    blocked_until: Mutex<HashMap<IpAddr, DateTime<Utc>>>,
    /// Attempts run one at a time. Concurrent ones therefore cannot overrun the quota, and hashing
    /// occupies at most one core.
    concurrency: ConcurrencyLimit,
}

impl AttemptLimiter {
    pub fn new(clock: Clock) -> Self {
        let quota = Quota::per_minute(FAILURES_PER_MINUTE);
        Self {
            failures: RateLimiter::new(quota, DashMapStateStore::default(), clock.clone()),
            blocked_until: Mutex::default(),
            concurrency: ConcurrencyLimit::new("linking", 1),
            clock,
        }
    }

    /// The permit must be held until the attempt has succeeded or `record_failure` has returned.
    pub(super) async fn begin_attempt(&self, address: IpAddr) -> Result<OwnedSemaphorePermit> {
        self.refuse_if_blocked(address)?;
        let permit = self.concurrency.acquire().await?;
        self.refuse_if_blocked(address)?;
        Ok(permit)
    }

    pub(super) fn record_failure(&self, address: IpAddr) {
        let key = get_limit_key(address);
        let has_quota =
            self.failures.check_key(&key).is_ok_and(|state| state.remaining_burst_capacity() > 0);
        self.failures.retain_recent();
        if !has_quota {
            let now = self.clock.now();
            let mut blocked_until = self.blocked_until.lock();
            blocked_until.retain(|_, until| *until > now);
            blocked_until.insert(key, now + BLOCK_DURATION);
        }
    }

    fn refuse_if_blocked(&self, address: IpAddr) -> Result<()> {
        let blocked_until = self.blocked_until.lock().get(&get_limit_key(address)).copied();
        if blocked_until.is_some_and(|until| until > self.clock.now()) {
            let message =
                format!("limit of {FAILURES_PER_MINUTE} failed link attempts a minute reached");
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

impl governor::clock::Clock for Clock {
    type Instant = Duration;

    fn now(&self) -> Duration {
        (Clock::now(self) - DateTime::UNIX_EPOCH).to_std().unwrap_or_default()
    }
}
