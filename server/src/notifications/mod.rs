//! Notifications: their recipients, their scheduling and their delivery.
//!
//! A row is stored per phone, in the transaction of its cause. It is released once `deliver_at` has
//! passed, emitted on the phone's socket, and deleted when it is acknowledged.

mod alerts;
mod delivery;
mod recipient;
mod registration;
mod routes;
mod row;
mod scheduling;
mod types;

pub use alerts::{Alert, create_alerts};
pub use delivery::{
    acknowledge_notification, deliver_due_notifications, deliver_pending_notifications,
    emit_deliveries, load_deliverable, run_dispatcher,
};
pub use routes::configure;
pub use row::Delivery;
pub use scheduling::schedule_for_passage;
pub use types::*;
