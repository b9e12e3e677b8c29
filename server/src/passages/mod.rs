//! Passages: their upload by the camera, their photos, and their sync to phones.

mod category;
mod image_response;
mod orphans;
mod photo_store;
mod routes;
mod row;
mod sync;
mod thumbnail;
mod types;
mod upload;
mod upload_form;

use chrono::TimeDelta;

pub use orphans::delete_orphans;
pub use photo_store::{ImageKind, PhotoStore};
pub use routes::configure;
pub use row::{PassageRow, format_image_url};
pub use types::*;

/// A passage whose `at` is older than this is never returned.
pub const RETENTION_PERIOD: TimeDelta = TimeDelta::days(14);
