use std::time::Duration;

use crate::state::SharedState;
use crate::{live, replay, talk};

const SWEEP_INTERVAL: Duration = Duration::from_millis(250);

/// Never returns.
pub async fn run_sweeper(state: SharedState) {
    loop {
        tokio::time::sleep(SWEEP_INTERVAL).await;
        apply_timeouts(&state);
    }
}

/// Ends the sessions, streams and talk locks that have timed out.
pub fn apply_timeouts(state: &SharedState) {
    live::sweep_streams(state);
    replay::sweep_streams(state);
    talk::sweep_locks(state);
}
