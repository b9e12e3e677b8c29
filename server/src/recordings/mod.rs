//! The index of what each camera's memory card holds.

mod calendar;
mod index;
mod ranges;
mod routes;
mod types;

pub use calendar::parse_time_zone;
pub use index::{apply_update, find_recording};
pub use routes::configure;
pub use types::*;
