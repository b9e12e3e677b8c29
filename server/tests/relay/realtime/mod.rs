//! The sockets and the streams.

mod live_lifecycle;
mod live_stream;
mod scenario;
mod socket_endpoints;
