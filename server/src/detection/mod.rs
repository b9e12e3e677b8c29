//! Detection settings: what the phones requested, and what the camera has confirmed.

mod reconciliation;
mod request_order;
mod routes;
mod state;
mod types;

pub use reconciliation::{publish_confirmation, record_confirmation, resend_if_pending};
pub use routes::configure;
pub use state::DetectionState;
pub use types::*;
