//! The handle through which any thread reaches a connection.

use actix::Addr;
use futures_util::FutureExt;
use serde::Serialize;
use serde::de::DeserializeOwned;

use super::connection::Connection;
use super::endpoint::{Task, parse_payload};
use super::packet::{EncodedPacket, Payload};
use crate::error::Result;

/// Builds the task that handles an acknowledgement.
pub type AckCallback = Box<dyn FnOnce(Payload) -> Task + Send>;

#[derive(actix::Message)]
#[rtype(result = "()")]
pub enum Command {
    Send(EncodedPacket),
    EmitWithAck {
        event_name: &'static str,
        payload: Payload,
        callback: AckCallback,
    },
    /// Sends DISCONNECT, after which the client does not reconnect.
    Disconnect,
    /// Closes the transport, after which the client reconnects.
    Close,
}

impl Command {
    pub fn emit_with_ack<
        A: DeserializeOwned + 'static,
        F: Future<Output = Result<()>> + 'static,
    >(
        event_name: &'static str,
        payload: &impl Serialize,
        on_ack: impl FnOnce(A) -> F + Send + 'static,
    ) -> Self {
        let callback = Box::new(|ack_payload| {
            let acknowledgement = parse_payload(ack_payload);
            async { on_ack(acknowledgement?).await }.boxed_local()
        });
        Self::EmitWithAck { event_name, payload: Payload::from_json(payload), callback }
    }
}

#[derive(Clone, PartialEq)]
pub struct Socket(Addr<Connection>);

impl Socket {
    pub fn new(address: Addr<Connection>) -> Self {
        Self(address)
    }

    /// The mailbox needs no limit: the transport always drains it into its bounded queue.
    pub fn send(&self, command: Command) {
        self.0.do_send(command);
    }
}
