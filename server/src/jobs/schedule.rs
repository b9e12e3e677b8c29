use std::sync::Arc;

use anyhow::Result;
use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler};

pub struct Schedule(JobScheduler);

impl Schedule {
    pub async fn start() -> Result<Self> {
        let scheduler = JobScheduler::new().await?;
        scheduler.start().await?;
        Ok(Self(scheduler))
    }

    /// A run is skipped while the previous one is in progress.
    pub async fn add_task<C, F>(
        &self,
        name: &'static str,
        cron_expression: &str,
        context: C,
        task: fn(C) -> F,
    ) -> Result<()>
    where
        C: Clone + Send + Sync + 'static,
        F: Future<Output = Result<()>> + Send + 'static,
    {
        let run_lock = Arc::new(Mutex::new(()));
        let job = Job::new_async(cron_expression, move |_, _| {
            let (run_lock, context) = (run_lock.clone(), context.clone());
            Box::pin(async move {
                if let Ok(_guard) = run_lock.try_lock() {
                    log_failure(name, task(context)).await;
                }
            })
        })?;
        self.0.add(job).await?;
        Ok(())
    }

    pub async fn stop(mut self) -> Result<()> {
        Ok(self.0.shutdown().await?)
    }
}

pub async fn log_failure(name: &str, task: impl Future<Output = Result<()>>) {
    if let Err(error) = task.await {
        tracing::error!(task = name, error = format!("{error:#}"), "scheduled task failed");
    }
}
