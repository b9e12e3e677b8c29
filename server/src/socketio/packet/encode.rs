use std::borrow::Cow;

use bytes::Bytes;
use bytestring::ByteString;
use serde_json::{Value, json};

use super::{OutgoingPacket, Payload};

const ATTACHMENT_PLACEHOLDER: &str = r#"{"_placeholder":true,"num":0}"#;

/// The WebSocket messages of one packet. Clones share their buffers.
#[derive(Clone, Debug)]
pub struct EncodedPacket {
    pub text: ByteString,
    pub attachment: Option<Bytes>,
}

impl EncodedPacket {
    /// Encodes an event that expects no acknowledgement.
    pub fn from_event(name: &str, payload: Payload) -> Self {
        OutgoingPacket::Event { name, payload, ack_id: None }.encode()
    }
}

impl OutgoingPacket<'_> {
    pub fn encode(self) -> EncodedPacket {
        let text = match self {
            Self::Open { handshake } => format!("0{handshake}"),
            Self::Ping => "2".to_owned(),
            Self::Connect { socket_id } => format!("40{}", json!({ "sid": socket_id })),
            Self::ConnectError { namespace: None, error } => format!("44{error}"),
            Self::ConnectError { namespace: Some(namespace), error } => {
                format!("44{namespace},{error}")
            }
            Self::Disconnect => "41".to_owned(),
            Self::Event { name, payload, ack_id } => {
                let prefix = if matches!(payload, Payload::Binary(_)) { "451-" } else { "42" };
                return encode_arguments(prefix, ack_id, Some(name), payload);
            }
            Self::Ack { ack_id, payload } => {
                let prefix = if matches!(payload, Payload::Binary(_)) { "461-" } else { "43" };
                return encode_arguments(prefix, Some(ack_id), None, payload);
            }
        };
        EncodedPacket { text: text.into(), attachment: None }
    }
}

fn encode_arguments(
    prefix: &str,
    ack_id: Option<u64>,
    event_name: Option<&str>,
    payload: Payload,
) -> EncodedPacket {
    let ack_id = ack_id.map(|id| id.to_string()).unwrap_or_default();
    let name = event_name.map(|name| Value::from(name).to_string()).unwrap_or_default();
    let separator = if event_name.is_none() || payload == Payload::Empty { "" } else { "," };
    let (argument, attachment) = match payload {
        Payload::Empty => (Cow::Borrowed(""), None),
        Payload::Json(value) => (Cow::Owned(value.to_string()), None),
        Payload::Binary(bytes) => (Cow::Borrowed(ATTACHMENT_PLACEHOLDER), Some(bytes)),
    };
    EncodedPacket {
        text: [prefix, &ack_id, "[", &name, separator, &argument, "]"].concat().into(),
        attachment,
    }
}
