//! Blocking work, off the async workers and with bounded concurrency.

use std::sync::Arc;
use std::time::Duration;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, Result};

/// A task that has waited this long for a permit is refused with a 503.
const QUEUE_TIMEOUT: Duration = Duration::from_secs(3);

pub struct ConcurrencyLimit {
    resource_name: &'static str,
    semaphore: Arc<Semaphore>,
}

impl ConcurrencyLimit {
    pub fn new(resource_name: &'static str, permit_count: usize) -> Self {
        Self { resource_name, semaphore: Arc::new(Semaphore::new(permit_count)) }
    }

    pub async fn acquire(&self) -> Result<OwnedSemaphorePermit> {
        tokio::time::timeout(QUEUE_TIMEOUT, self.semaphore.clone().acquire_owned())
            .await
            .map_err(|error| ApiError::unavailable(self.resource_name, error))?
            .map_err(ApiError::internal)
    }

    /// Once started, `task` runs to completion even if the returned future is dropped.
    pub async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> Result<T> + Send + 'static,
    ) -> Result<T> {
        let permit = self.acquire().await?;
        let handle = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        });
        handle.await.map_err(ApiError::internal)?
    }
}
