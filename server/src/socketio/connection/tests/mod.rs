//! The protocol, over an in-memory stream and on a paused clock.

mod events;
mod frames;
mod handshake;
mod heartbeat;

use std::sync::Arc;
use std::time::Duration;

use actix_codec::Framed;
use actix_http::ws::{CloseCode, Codec, Frame, Message};
use bytes::BytesMut;
use futures_util::{FutureExt, SinkExt, StreamExt, future};
use parking_lot::Mutex;
use tokio::io::DuplexStream;

use crate::auth::create_revoked_error;
use crate::error::{ApiError, Result};
use crate::socketio::endpoint::{
    Endpoint, Reply, Session, Task, create_reply, create_unknown_event_error,
};
use crate::socketio::message_reader::MessageReader;
use crate::socketio::packet::Payload;
use crate::socketio::socket::{Command, Socket};
use crate::socketio::transport::run_connection;

/// Accepts the token `valid`. Its events are `noop`, `echo`, and `sleep`, which echoes a delay.
#[derive(Clone, Default)]
struct TestEndpoint {
    /// Set while a session exists.
    socket: Arc<Mutex<Option<Socket>>>,
}

struct TestSession(TestEndpoint);

impl Endpoint for TestEndpoint {
    fn authenticate(self: Box<Self>, token: String, socket: Socket) -> Task<Box<dyn Session>> {
        let result = match token.as_str() {
            "valid" | "revoked during connect" => {
                self.socket.lock().replace(socket);
                Ok(Box::new(TestSession(*self)) as Box<dyn Session>)
            }
            "database failure" => {
                Err(ApiError::unavailable("database", anyhow::anyhow!("connection refused")))
            }
            _ => Err(create_revoked_error()),
        };
        future::ready(result).boxed_local()
    }
}

impl Session for TestSession {
    fn start(&self, token: String) -> Task {
        future::ready(if token == "valid" { Ok(()) } else { Err(create_revoked_error()) })
            .boxed_local()
    }

    fn handle_event(&self, event_name: &str, payload: Payload) -> Result<Reply> {
        match event_name {
            "noop" => Ok(None),
            "echo" => Ok(Some(future::ok(payload).boxed_local())),
            "sleep" => Ok(create_reply(async {
                let seconds: u64 = payload.into_json().unwrap();
                tokio::time::sleep(Duration::from_secs(seconds)).await;
                Ok(seconds)
            })),
            _ => Err(create_unknown_event_error()),
        }
    }
}

impl Drop for TestSession {
    fn drop(&mut self) {
        self.0.socket.lock().take();
    }
}

struct TestClient {
    frames: Framed<DuplexStream, Codec>,
    endpoint: TestEndpoint,
    open_packet: String,
}

impl TestClient {
    async fn open() -> Self {
        tokio::time::pause();
        let (client_stream, server_stream) = tokio::io::duplex(64 * 1024);
        let (reader, writer) = tokio::io::split(server_stream);
        let endpoint = TestEndpoint::default();
        actix::spawn(run_connection(
            Box::new(endpoint.clone()),
            MessageReader::new(reader, BytesMut::new()),
            writer,
        ));
        let frames = Framed::new(client_stream, Codec::new().client_mode().max_size(usize::MAX));
        let mut client = Self { frames, endpoint, open_packet: String::new() };
        client.open_packet = client.receive_text().await;
        client
    }

    async fn connect() -> Self {
        let mut client = Self::open().await;
        client.send_text(r#"40{"token":"valid"}"#).await;
        assert!(client.receive_text().await.starts_with("40"));
        client
    }

    fn has_session(&self) -> bool {
        self.endpoint.socket.lock().is_some()
    }

    fn send_command(&self, command: Command) {
        self.endpoint.socket.lock().as_ref().unwrap().send(command);
    }

    /// A write error is ignored: the server may close before it has read an oversized message.
    async fn send_message(&mut self, message: Message) {
        self.frames.send(message).await.ok();
    }

    async fn send_text(&mut self, text: &str) {
        self.send_message(Message::Text(text.into())).await;
    }

    async fn receive_frame(&mut self) -> Frame {
        self.frames.next().await.expect("the stream ended").unwrap()
    }

    async fn receive_text(&mut self) -> String {
        match self.receive_frame().await {
            Frame::Text(bytes) => String::from_utf8(bytes.into()).unwrap(),
            frame => panic!("expected a text frame, received {frame:?}"),
        }
    }

    async fn receive_close_code(&mut self) -> CloseCode {
        match self.receive_frame().await {
            Frame::Close(Some(reason)) => reason.code,
            frame => panic!("expected a close frame, received {frame:?}"),
        }
    }
}
