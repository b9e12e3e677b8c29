//! Replay. The relay fetches a recording from the camera's card in chunks, as the player needs them.

mod cache;
mod registry;
mod routes;
mod types;

pub use registry::{
    ReplayStreams, end_link_stream, resend_pending_fetches, store_segment, sweep_streams,
};
pub use routes::configure;
pub use types::ReplayFetch;
