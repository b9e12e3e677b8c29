//! The sockets and the streams.

mod detection_model;
mod live_lifecycle;
mod live_stream;
mod scenario;
mod socket_endpoints;
