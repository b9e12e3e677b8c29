//! Runs queued jobs, and retries those that fail.

use std::time::Duration;

use anyhow::Result;
use apalis::prelude::{BackendExt, Data, WorkerBuilder, WorkerBuilderExt, WorkerError};
use tokio::sync::watch;
use uuid::Uuid;

use super::queue::{Attempt, Job, JobQueue};
use super::{operator_mail, webhook};
use crate::mail::{AlertCause, raise_alert};

const CONCURRENCY: usize = 32;
const POLL_INTERVAL: Duration = Duration::from_millis(500);
const RESTART_DELAY: Duration = Duration::from_secs(2);
const RETRY_DELAYS: [Duration; 4] = [
    Duration::from_secs(5),
    Duration::from_secs(30),
    Duration::from_mins(2),
    Duration::from_mins(10),
];

/// Returns once `shutdown` is true and the jobs in progress have finished. An apalis worker ends
/// at its first database error, so it is replaced until then.
pub async fn run_worker(queue: JobQueue, shutdown: watch::Receiver<bool>) {
    while !*shutdown.borrow() {
        let mut shutdown = shutdown.clone();
        let signal = async move {
            shutdown.changed().await.map_err(|error| WorkerError::BackendError(error.into()))
        };
        // A new name, because apalis recovers a job only when its worker's name has no heartbeat.
        let worker = WorkerBuilder::new(format!("relay-{}", Uuid::new_v4()))
            .backend(queue.create_storage().poll_with_interval(POLL_INTERVAL))
            .concurrency(CONCURRENCY)
            .data(queue.clone())
            .build(run_attempt);
        if let Err(error) = worker.run_until(signal).await {
            tracing::error!(%error, "job worker failed");
            tokio::time::sleep(RESTART_DELAY).await;
        }
    }
}

/// Fails only if a retry cannot be enqueued; apalis then repeats this attempt.
async fn run_attempt(attempt: Attempt, queue: Data<JobQueue>) -> Result<()> {
    let Attempt { job, failure_count } = attempt;
    let Err(error) = run_job(&queue, &job).await else {
        return Ok(());
    };
    let error = format!("{error:#}");
    let Some(&delay) = RETRY_DELAYS.get(failure_count) else {
        tracing::error!(?job, error, "job is out of retries");
        if matches!(job, Job::PushWebhook { .. }) {
            raise_alert(&queue.state, AlertCause::PushWebhook, error);
        }
        return Ok(());
    };
    tracing::warn!(?job, error, ?delay, "job failed and will be retried");
    queue.push_attempts(vec![Attempt { job, failure_count: failure_count + 1 }], delay).await
}

async fn run_job(queue: &JobQueue, job: &Job) -> Result<()> {
    match job {
        Job::OperatorMail(alert) => operator_mail::send_mail(queue, alert).await,
        Job::PushWebhook { notification_id } => {
            webhook::send_notification(queue, *notification_id).await
        }
    }
}
