//! Alerts about a camera's connection, battery and memory card, each sent once per episode.

mod episodes;
mod heartbeat;
mod monitor;

pub use episodes::check_telemetry;
pub use monitor::{check_connections, run_monitor};
