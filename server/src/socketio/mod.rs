//! Socket.IO v5 over Engine.IO v4, on the WebSocket transport and the main namespace.
//!
//! Subject modules emit through the [`Hub`]. Incoming events reach them through the `phone` and
//! `camera` endpoints. No other module deals with packets or actors.

mod camera;
mod connection;
mod endpoint;
mod hub;
mod message_reader;
mod packet;
mod phone;
mod server;
mod socket;
mod socket_thread;
mod task_queue;
mod transport;
mod upgrade;

pub use hub::{ConnectionCounts, Hub};
pub use server::build_server;

/// The largest incoming message, after reassembly of its fragments.
const MAX_MESSAGE_BYTES: usize = 256 * 1024;
