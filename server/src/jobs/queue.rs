//! The apalis queue. It has its own sqlx pool, so a push cannot join a Diesel transaction.

use std::time::Duration;

use anyhow::{Context, Result};
use apalis::prelude::{TaskBuilder, TaskSink};
use apalis_postgres::{Config, PgPool, PostgresStorage};
use futures_util::stream;
use reqwest::redirect::Policy;
use serde::{Deserialize, Serialize};
use sqlx::postgres::PgPoolOptions;
use uuid::Uuid;

use crate::mail::{Mailer, OperatorAlert};
use crate::state::SharedState;

/// Names the format of [`Attempt`], which must stay readable by later releases.
const QUEUE_NAME: &str = "sunpost-v1";
const POOL_SIZE: u32 = 2;
const CHECKOUT_TIMEOUT: Duration = Duration::from_secs(3);
/// The jobs of a killed process run again after `MISSED_HEARTBEATS` of these intervals.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(10);
const MISSED_HEARTBEATS: usize = 3;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Job {
    PushWebhook { notification_id: Uuid },
    OperatorMail(OperatorAlert),
}

/// One run of a job. A retry is a new attempt with a later start, which survives a restart and
/// occupies no worker while it waits.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Attempt {
    pub job: Job,
    pub failure_count: usize,
}

/// The queue, and what its jobs need. Clones share their connections.
#[derive(Clone)]
pub struct JobQueue {
    pub(super) state: SharedState,
    pub(super) http_client: reqwest::Client,
    pub(super) mailer: Option<Mailer>,
    pool: PgPool,
}

impl JobQueue {
    /// Applies the migrations of the `apalis` schema.
    pub async fn connect(state: &SharedState) -> Result<Self> {
        let options =
            PgPoolOptions::new().max_connections(POOL_SIZE).acquire_timeout(CHECKOUT_TIMEOUT);
        let pool = options
            .connect(&state.config.database_url)
            .await
            .context("cannot connect the job queue")?;
        PostgresStorage::setup(&pool).await.context("cannot migrate the job queue")?;
        // A redirect would turn the POST into a GET, whose 200 would pass for a delivery.
        let http_client =
            reqwest::Client::builder().timeout(REQUEST_TIMEOUT).redirect(Policy::none()).build()?;
        let mailer = state.config.mail.as_ref().map(Mailer::new).transpose()?;
        Ok(Self { state: state.clone(), http_client, mailer, pool })
    }

    pub(super) fn create_storage(&self) -> PostgresStorage<Attempt> {
        let config = Config::default()
            .queue(QUEUE_NAME)
            .heartbeat_interval(HEARTBEAT_INTERVAL)
            .missed_heartbeats(MISSED_HEARTBEATS);
        PostgresStorage::new(&self.pool).with_config(config)
    }

    pub(super) async fn push_jobs(&self, jobs: impl Iterator<Item = Job>) -> Result<()> {
        let attempts = jobs.map(|job| Attempt { job, failure_count: 0 }).collect();
        self.push_attempts(attempts, Duration::ZERO).await
    }

    pub(super) async fn push_attempts(
        &self,
        attempts: Vec<Attempt>,
        delay: Duration,
    ) -> Result<()> {
        let tasks = attempts.into_iter().map(|attempt| {
            // Mail must not wait behind the backlog of the webhook that it reports.
            let priority = usize::from(matches!(attempt.job, Job::OperatorMail(_)));
            TaskBuilder::new(attempt).priority(priority).run_after(delay).build()
        });
        Ok(self.create_storage().push_all(&mut stream::iter(tasks.collect::<Vec<_>>())).await?)
    }

    /// apalis keeps every finished job, and a row for each worker that has ever run.
    pub async fn delete_finished_jobs(&self) -> Result<()> {
        sqlx::raw_sql(
            "DELETE FROM apalis.jobs
             WHERE status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts);
             DELETE FROM apalis.workers
             WHERE last_seen < now() - interval '1 day'
               AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
        )
        .execute(&self.pool)
        .await?;
        Ok(())
    }
}
