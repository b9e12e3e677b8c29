//! Live view. A camera uploads one stream while any of its phones holds a session.

mod buffer;
mod registry;
mod routes;
mod stream;
mod types;

pub use registry::{
    LiveStreams, end_link_sessions, has_session, record_talk, resend_pending_start, store_segment,
    sweep_streams,
};
pub use routes::configure;
