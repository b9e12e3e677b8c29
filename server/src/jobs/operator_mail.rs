//! Sends operator alerts through the queue, so that a mail server's outage loses none.

use anyhow::Result;

use super::queue::{Job, JobQueue};
use crate::mail::{OperatorAlert, list_due_alerts, mark_alert_enqueued};

pub async fn enqueue_operator_mail(queue: &JobQueue) -> Result<()> {
    for alert in list_due_alerts(&queue.state).await? {
        let cause = alert.cause;
        queue.push_jobs([Job::OperatorMail(alert)].into_iter()).await?;
        mark_alert_enqueued(&queue.state, cause).await?;
    }
    Ok(())
}

/// Does nothing if mail was turned off since the job was enqueued.
pub async fn send_mail(queue: &JobQueue, alert: &OperatorAlert) -> Result<()> {
    match &queue.mailer {
        Some(mailer) => mailer.send_alert(alert).await,
        None => Ok(()),
    }
}
