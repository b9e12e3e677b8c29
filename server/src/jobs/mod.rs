//! Background work: tasks on a schedule (tokio-cron-scheduler), and a durable queue (apalis).

mod operator_mail;
mod queue;
mod retention;
mod schedule;
mod webhook;
mod worker;

use tokio::sync::watch;
use tokio::task::JoinHandle;

use crate::passages::delete_orphans;
use crate::state::SharedState;
use crate::viewing::save_viewing;
pub use operator_mail::enqueue_operator_mail;
pub use queue::JobQueue;
pub use retention::delete_expired_data;
use schedule::{Schedule, log_failure};
pub use webhook::enqueue_webhooks;
pub use worker::run_worker;

// Second, minute, hour, day, month and weekday, in UTC.
const EVERY_SECOND: &str = "* * * * * *";
const EVERY_MINUTE: &str = "0 * * * * *";
const EVERY_HOUR: &str = "0 17 * * * *";
const EVERY_DAY: &str = "0 43 3 * * *";

pub struct RunningJobs {
    state: SharedState,
    schedule: Schedule,
    shutdown_sender: watch::Sender<bool>,
    worker: Option<JoinHandle<()>>,
}

/// The queue and its database connections exist only where a job could be enqueued.
pub async fn start_jobs(state: &SharedState) -> anyhow::Result<RunningJobs> {
    let schedule = Schedule::start().await?;
    let run_retention = |state| async move { Ok(delete_expired_data(&state).await?) };
    schedule.add_task("retention", EVERY_HOUR, state.clone(), run_retention).await?;
    // Catches up on any downtime.
    tokio::spawn(log_failure("retention", run_retention(state.clone())));
    schedule
        .add_task("viewing meter", EVERY_MINUTE, state.clone(), |state| async move {
            Ok(save_viewing(&state).await?)
        })
        .await?;
    schedule
        .add_task("orphan sweep", EVERY_DAY, state.clone(), |state| async move {
            Ok(delete_orphans(&state).await?)
        })
        .await?;

    let (shutdown_sender, shutdown_receiver) = watch::channel(false);
    let mut worker = None;
    if state.config.webhook.is_some() || state.config.mail.is_some() {
        let queue = JobQueue::connect(state).await?;
        schedule_queue_tasks(&schedule, &queue).await?;
        worker = Some(tokio::spawn(run_worker(queue, shutdown_receiver)));
    }
    Ok(RunningJobs { state: state.clone(), schedule, shutdown_sender, worker })
}

async fn schedule_queue_tasks(schedule: &Schedule, queue: &JobQueue) -> anyhow::Result<()> {
    if queue.state.config.webhook.is_some() {
        schedule
            .add_task("webhook sweep", EVERY_SECOND, queue.clone(), |queue| async move {
                enqueue_webhooks(&queue).await
            })
            .await?;
    }
    if queue.state.config.mail.is_some() {
        schedule
            .add_task("alert sweep", EVERY_SECOND, queue.clone(), |queue| async move {
                enqueue_operator_mail(&queue).await
            })
            .await?;
    }
    schedule
        .add_task("job cleanup", EVERY_HOUR, queue.clone(), |queue| async move {
            queue.delete_finished_jobs().await
        })
        .await?;
    Ok(())
}

impl RunningJobs {
    /// Waits for the queued jobs in progress. A scheduled task can be interrupted at any point.
    pub async fn stop(self) -> anyhow::Result<()> {
        self.schedule.stop().await?;
        self.shutdown_sender.send_replace(true);
        if let Some(worker) = self.worker {
            worker.await?;
        }
        Ok(save_viewing(&self.state).await?)
    }
}
