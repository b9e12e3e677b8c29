//! Mail to the operator: at most one an hour for each cause.
//!
//! An alert is raised in memory, which cannot fail or wait. A scheduled task turns it into a job.

mod alerts;
mod smtp;

pub use alerts::{
    AlertCause, OperatorAlert, OperatorAlerts, list_due_alerts, mark_alert_enqueued, raise_alert,
};
pub use smtp::Mailer;
