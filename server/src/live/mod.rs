//! Live view. A camera uploads one stream while any of its phones holds a session.

mod buffer;
mod registry;
mod routes;
mod stream;
mod types;

pub use registry::{
    LiveStreams, end_link_sessions, resend_pending_start, run_sweeper, store_segment, sweep_streams,
};
pub use routes::configure;
