//! The sockets and the streams.

mod detection_model;
mod live_lifecycle;
mod live_stream;
mod replay_chunks;
mod replay_scenario;
mod replay_start;
mod revocation;
pub mod scenario;
mod socket_endpoints;
mod talk;
mod viewing;
