use sunpost_relay::jobs::{JobQueue, run_worker};
use tokio::sync::watch;
use tokio::task::JoinHandle;

use crate::support::TestApp;

const UNFINISHED_JOBS: &str = "apalis.jobs WHERE status <> 'Done'";

/// A running worker, stopped with this value.
pub struct TestWorker {
    task: JoinHandle<()>,
    _shutdown_sender: watch::Sender<bool>,
}

impl TestWorker {
    pub fn start(queue: JobQueue) -> Self {
        let (shutdown_sender, shutdown_receiver) = watch::channel(false);
        let task = tokio::spawn(run_worker(queue, shutdown_receiver));
        Self { task, _shutdown_sender: shutdown_sender }
    }

    /// Returns when every job has finished, with all of its retries. They are made due at once,
    /// because apalis takes its time from PostgreSQL.
    pub async fn finish_jobs(&self, app: &TestApp) {
        let skip_delays = async {
            loop {
                app.database.execute("UPDATE apalis.jobs SET run_at = now() WHERE run_at > now()");
                tokio::time::sleep(std::time::Duration::from_millis(200)).await;
            }
        };
        tokio::select! {
            () = app.database.wait_for_row_count(UNFINISHED_JOBS, 0) => {}
            () = skip_delays => {}
        }
    }
}

impl Drop for TestWorker {
    fn drop(&mut self) {
        self.task.abort();
    }
}
