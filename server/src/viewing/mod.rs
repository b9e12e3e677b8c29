//! Meters live and replay media, which the camera's own data counters leave out.
//!
//! Several phones share one live upload, so each second is an upload for one link, and a shared
//! second for every other link that receives it.

mod meter;
mod routes;

pub use meter::{Usage, ViewingMeter, delete_expired_periods, save_viewing};
pub use routes::configure;
