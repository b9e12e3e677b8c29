use bytes::Bytes;
use serde_json::Value;

use super::{Event, IncomingPacket, Payload};

/// The default of the reference implementation.
const MAX_ATTACHMENT_COUNT: u64 = 10;

#[derive(Debug, PartialEq, thiserror::Error)]
#[error("malformed packet: {0}")]
pub struct DecodeError(&'static str);

/// Turns WebSocket messages into packets. It holds a binary packet until its attachments arrive.
#[derive(Default)]
pub struct Decoder {
    partial_packet: Option<Box<PartialPacket>>,
}

struct PartialPacket {
    packet: IncomingPacket,
    attachment_count: u64,
    received_count: u64,
}

impl Decoder {
    /// Returns `None` while the packet waits for attachments.
    pub fn decode_text(&mut self, text: &str) -> Result<Option<IncomingPacket>, DecodeError> {
        match text.split_at_checked(1) {
            Some(("1", _)) => Ok(Some(IncomingPacket::Close)),
            Some(("3", _)) => Ok(Some(IncomingPacket::Pong)),
            Some(("4", message)) => self.decode_message(message),
            Some(("6", _)) => Ok(Some(IncomingPacket::Noop)),
            _ => Err(DecodeError("unexpected Engine.IO packet type")),
        }
    }

    /// Returns `None` while the packet waits for further attachments.
    pub fn decode_attachment(
        &mut self,
        attachment: Bytes,
    ) -> Result<Option<IncomingPacket>, DecodeError> {
        let mut partial =
            self.partial_packet.take().ok_or(DecodeError("attachment without a binary packet"))?;
        if let IncomingPacket::Event(Event { payload, .. }) | IncomingPacket::Ack { payload, .. } =
            &mut partial.packet
            && get_placeholder_index(payload) == Some(partial.received_count)
        {
            *payload = Payload::Binary(attachment);
        }
        partial.received_count += 1;
        if partial.received_count == partial.attachment_count {
            return Ok(Some(partial.packet));
        }
        self.partial_packet = Some(partial);
        Ok(None)
    }

    fn decode_message(&mut self, message: &str) -> Result<Option<IncomingPacket>, DecodeError> {
        if self.partial_packet.is_some() {
            return Err(DecodeError("text packet in place of an attachment"));
        }
        let (packet_type, rest) =
            message.split_at_checked(1).ok_or(DecodeError("missing Socket.IO packet type"))?;
        if !matches!(packet_type, "5" | "6") {
            return decode_body(packet_type, rest).map(Some);
        }
        let (attachment_count, body) = split_attachment_count(rest)?;
        let packet = decode_body(packet_type, body)?;
        self.partial_packet =
            Some(Box::new(PartialPacket { packet, attachment_count, received_count: 0 }));
        Ok(None)
    }
}

fn decode_body(packet_type: &str, body: &str) -> Result<IncomingPacket, DecodeError> {
    let (namespace, rest) = split_namespace(body);
    if namespace != "/" {
        return match packet_type {
            "0" => {
                Ok(IncomingPacket::ConnectToUnknownNamespace { namespace: namespace.to_owned() })
            }
            _ => Err(DecodeError("packet for a namespace that is not connected")),
        };
    }
    let (ack_id, json) = split_number(rest)?;
    let data = match json {
        "" => Value::Null,
        _ => serde_json::from_str(json).map_err(|_| DecodeError("invalid JSON"))?,
    };
    match (packet_type, ack_id, data) {
        ("0", None, auth @ (Value::Null | Value::Object(_))) => {
            Ok(IncomingPacket::Connect { auth })
        }
        ("1", None, Value::Null) => Ok(IncomingPacket::Disconnect),
        ("2" | "5", _, Value::Array(arguments)) => {
            let mut arguments = arguments.into_iter();
            let Some(Value::String(name)) = arguments.next() else {
                return Err(DecodeError("missing event name"));
            };
            let payload = arguments.next().map_or(Payload::Empty, Payload::Json);
            Ok(IncomingPacket::Event(Event { name, payload, ack_id }))
        }
        ("3" | "6", Some(ack_id), Value::Array(arguments)) => {
            let payload = arguments.into_iter().next().map_or(Payload::Empty, Payload::Json);
            Ok(IncomingPacket::Ack { ack_id, payload })
        }
        _ => Err(DecodeError("data does not match the Socket.IO packet type")),
    }
}

fn split_attachment_count(text: &str) -> Result<(u64, &str), DecodeError> {
    let (count, rest) = split_number(text)?;
    count
        .filter(|count| (1..=MAX_ATTACHMENT_COUNT).contains(count))
        .zip(rest.strip_prefix('-'))
        .ok_or(DecodeError("invalid attachment count"))
}

fn split_namespace(text: &str) -> (&str, &str) {
    if text.starts_with('/') { text.split_once(',').unwrap_or((text, "")) } else { ("/", text) }
}

fn split_number(text: &str) -> Result<(Option<u64>, &str), DecodeError> {
    let (digits, rest) = text.split_at(text.bytes().take_while(u8::is_ascii_digit).count());
    if digits.is_empty() {
        return Ok((None, rest));
    }
    let number = digits.parse().map_err(|_| DecodeError("number exceeds 64 bits"))?;
    Ok((Some(number), rest))
}

fn get_placeholder_index(payload: &Payload) -> Option<u64> {
    match payload {
        Payload::Json(value) if value.get("_placeholder") == Some(&Value::Bool(true)) => {
            value.get("num")?.as_u64()
        }
        _ => None,
    }
}
