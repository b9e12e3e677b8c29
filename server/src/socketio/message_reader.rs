//! Reads WebSocket messages on demand.
//!
//! The reader of actix-web-actors neither reassembles fragments nor limits how far it reads ahead
//! of the actor. This one reads only when no complete frame is buffered, so TCP slows a fast peer.

use std::io;
use std::mem::MaybeUninit;
use std::pin::Pin;
use std::task::{Context, Poll, ready};

use actix_codec::Decoder;
use actix_http::ws::{Codec, Frame, Item, Message, ProtocolError};
use bytes::{Bytes, BytesMut};
use bytestring::ByteString;
use futures_util::Stream;
use tokio::io::{AsyncRead, ReadBuf};

use super::MAX_MESSAGE_BYTES;

const READ_CHUNK_BYTES: usize = 16 * 1024;

pub struct MessageReader<R> {
    reader: R,
    codec: Codec,
    buffer: BytesMut,
    fragments: BytesMut,
    is_text_fragmented: bool,
}

impl<R: AsyncRead + Unpin> MessageReader<R> {
    /// `buffer` holds the bytes that followed the HTTP request.
    pub fn new(reader: R, buffer: BytesMut) -> Self {
        Self {
            reader,
            codec: Codec::new().max_size(MAX_MESSAGE_BYTES),
            buffer,
            fragments: BytesMut::new(),
            is_text_fragmented: false,
        }
    }

    fn decode_buffered_message(&mut self) -> Result<Option<Message>, ProtocolError> {
        while let Some(frame) = self.codec.decode(&mut self.buffer)? {
            let message = match frame {
                Frame::Continuation(fragment) => self.append_fragment(fragment)?,
                Frame::Text(bytes) => Some(decode_text(bytes)?),
                Frame::Binary(bytes) => Some(Message::Binary(bytes)),
                Frame::Ping(bytes) => Some(Message::Ping(bytes)),
                Frame::Pong(bytes) => Some(Message::Pong(bytes)),
                Frame::Close(reason) => Some(Message::Close(reason)),
            };
            if message.is_some() {
                return Ok(message);
            }
        }
        if self.buffer.is_empty() {
            // An idle connection holds no buffer.
            self.buffer = BytesMut::new();
        }
        Ok(None)
    }

    fn append_fragment(&mut self, fragment: Item) -> Result<Option<Message>, ProtocolError> {
        let (Item::FirstText(bytes)
        | Item::FirstBinary(bytes)
        | Item::Continue(bytes)
        | Item::Last(bytes)) = &fragment;
        if self.fragments.len() + bytes.len() > MAX_MESSAGE_BYTES {
            return Err(ProtocolError::Overflow);
        }
        self.fragments.extend_from_slice(bytes);
        match fragment {
            Item::FirstText(_) => self.is_text_fragmented = true,
            Item::FirstBinary(_) => self.is_text_fragmented = false,
            Item::Continue(_) => {}
            Item::Last(_) => {
                let bytes = std::mem::take(&mut self.fragments).freeze();
                return Ok(Some(if self.is_text_fragmented {
                    decode_text(bytes)?
                } else {
                    Message::Binary(bytes)
                }));
            }
        }
        Ok(None)
    }
}

impl<R: AsyncRead + Unpin> Stream for MessageReader<R> {
    type Item = Result<Message, ProtocolError>;

    fn poll_next(mut self: Pin<&mut Self>, context: &mut Context<'_>) -> Poll<Option<Self::Item>> {
        loop {
            if let Some(message) = self.decode_buffered_message()? {
                return Poll::Ready(Some(Ok(message)));
            }
            let mut storage = [MaybeUninit::uninit(); READ_CHUNK_BYTES];
            let mut chunk = ReadBuf::uninit(&mut storage);
            ready!(Pin::new(&mut self.reader).poll_read(context, &mut chunk))
                .map_err(ProtocolError::Io)?;
            if chunk.filled().is_empty() {
                return Poll::Ready(None);
            }
            self.buffer.extend_from_slice(chunk.filled());
        }
    }
}

fn decode_text(bytes: Bytes) -> Result<Message, ProtocolError> {
    ByteString::try_from(bytes)
        .map(Message::Text)
        .map_err(|error| ProtocolError::Io(io::Error::new(io::ErrorKind::InvalidData, error)))
}
