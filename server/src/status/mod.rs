//! Status reports, and the online state that follows from a camera's last contact.

mod online_state;
mod reports;
mod routes;
mod signal_probe;
mod types;

pub use online_state::{OFFLINE_TIMEOUT, is_camera_online, is_online, record_contact};
pub use reports::{emit_status, load_status, record_report};
pub use routes::configure;
pub use signal_probe::{SignalProbes, resend_active_probe};
pub use types::*;
