//! The index of what each camera's memory card holds.

mod types;

pub use types::*;
