//! The packet codec. A text message is an Engine.IO type digit; after digit `4` (MESSAGE) follows
//! `<Socket.IO type>[<attachment count>-][<namespace>,][<ack ID>][<JSON>]`.

mod decode;
mod encode;
#[cfg(test)]
mod tests;

use bytes::Bytes;
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::Value;

pub use decode::Decoder;
pub use encode::EncodedPacket;

/// The first argument of an event or acknowledgement. The relay's contract uses no second one.
#[derive(Clone, Debug, PartialEq)]
pub enum Payload {
    Empty,
    Json(Value),
    Binary(Bytes),
}

impl Payload {
    /// `value` is a wire type with a derived serializer, which does not fail.
    pub fn from_json(value: &impl Serialize) -> Self {
        Self::Json(serde_json::json!(value))
    }

    /// Deserializes a JSON payload. An empty or binary payload is read as `null`.
    pub fn into_json<T: DeserializeOwned>(self) -> serde_json::Result<T> {
        match self {
            Self::Json(value) => serde_json::from_value(value),
            Self::Empty | Self::Binary(_) => serde_json::from_value(Value::Null),
        }
    }
}

#[derive(Clone, Debug, PartialEq)]
pub struct Event {
    pub name: String,
    pub payload: Payload,
    /// Present when the sender expects an acknowledgement.
    pub ack_id: Option<u64>,
}

/// A packet from the client.
#[derive(Debug, PartialEq)]
pub enum IncomingPacket {
    Close,
    Pong,
    Noop,
    Connect { auth: Value },
    ConnectToUnknownNamespace { namespace: String },
    Disconnect,
    Event(Event),
    Ack { ack_id: u64, payload: Payload },
}

/// A packet to the client.
pub enum OutgoingPacket<'a> {
    Open { handshake: Value },
    Ping,
    Connect { socket_id: &'a str },
    ConnectError { namespace: Option<&'a str>, error: Value },
    Disconnect,
    Event { name: &'a str, payload: Payload, ack_id: Option<u64> },
    Ack { ack_id: u64, payload: Payload },
}
