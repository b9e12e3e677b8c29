//! Push-to-talk. One socket at a time holds a camera's talk lock, and only its audio is forwarded.

mod lock;
mod types;

pub use lock::{
    Speaker, TalkLocks, forward_audio, resend_active_start, start_talk, stop_talk, sweep_locks,
};
pub use types::*;
