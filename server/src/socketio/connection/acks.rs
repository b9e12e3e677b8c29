use std::collections::VecDeque;

use crate::socketio::socket::AckCallback;

/// A client need not answer, so the oldest callback is dropped beyond this count.
const MAX_PENDING_ACKS: usize = 128;

/// The callbacks of emitted events that the client has not acknowledged yet.
pub struct PendingAcks {
    next_ack_id: u64,
    callbacks: VecDeque<(u64, AckCallback)>,
}

impl PendingAcks {
    /// The IDs start at a random value: a client that reconnects still sends the acknowledgements
    /// of its previous connection, and those must not match an event of this one.
    pub fn new() -> Self {
        Self { next_ack_id: rand::random::<u32>().into(), callbacks: VecDeque::new() }
    }

    /// Returns the ack ID to send with the event.
    pub fn insert(&mut self, callback: AckCallback) -> u64 {
        if self.callbacks.len() == MAX_PENDING_ACKS {
            self.callbacks.pop_front();
        }
        let ack_id = self.next_ack_id;
        self.next_ack_id += 1;
        self.callbacks.push_back((ack_id, callback));
        ack_id
    }

    pub fn remove(&mut self, ack_id: u64) -> Option<AckCallback> {
        let index = self.callbacks.iter().position(|(id, _)| *id == ack_id)?;
        self.callbacks.remove(index).map(|(_, callback)| callback)
    }
}
