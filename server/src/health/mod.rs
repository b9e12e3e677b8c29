//! Alerts about a camera's connection, battery and memory card, each sent once per episode.

mod episodes;
mod heartbeat;
mod monitor;
mod reachability;

pub use episodes::check_telemetry;
pub use monitor::{check_connections, run_monitor};
pub use reachability::PublicUrlProbe;
