//! Refuses queries at once while PostgreSQL is unreachable, so that requests do not queue behind it.

use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};

use super::ConnectionPool;

#[derive(Clone, Default)]
pub struct CircuitBreaker {
    is_open: Arc<AtomicBool>,
}

impl CircuitBreaker {
    pub fn is_open(&self) -> bool {
        self.is_open.load(Ordering::Relaxed)
    }

    /// Opens the breaker until `pool` yields a connection, which it tests before each checkout.
    pub fn trip(&self, pool: &ConnectionPool) {
        if self.is_open.swap(true, Ordering::Relaxed) {
            return;
        }
        tracing::error!("database is unreachable; refusing queries");
        let (is_open, pool) = (Arc::downgrade(&self.is_open), pool.clone());
        // Not a runtime thread, which would delay shutdown for as long as a probe hangs.
        std::thread::spawn(move || {
            while is_open.strong_count() > 0 && pool.get().is_err() {}
            if let Some(is_open) = is_open.upgrade() {
                is_open.store(false, Ordering::Relaxed);
                tracing::info!("database is reachable again");
            }
        });
    }
}
