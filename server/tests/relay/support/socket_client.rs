//! A Socket.IO client that shares no code with the relay's codec.

use std::collections::VecDeque;
use std::net::SocketAddr;
use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};
use uuid::Uuid;

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(Debug)]
pub struct Event {
    pub name: String,
    /// `Null` for an event without a payload, and an array of bytes for a binary one.
    pub payload: Value,
    pub ack_id: Option<u64>,
}

#[derive(Debug, PartialEq)]
pub enum CloseReason {
    /// The relay sent DISCONNECT, after which a client does not reconnect.
    Disconnect,
    /// The relay closed only the transport, after which a client reconnects.
    Transport,
}

#[derive(Debug)]
pub struct SocketClient {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    /// Received and not yet returned, oldest first.
    events: VecDeque<Event>,
    next_ack_id: u64,
}

impl SocketClient {
    pub async fn connect_phone(address: SocketAddr, camera_id: Uuid, token: &str) -> Self {
        Self::try_connect(address, &format!("/cameras/{camera_id}/socket.io"), token).await.unwrap()
    }

    pub async fn connect_camera(address: SocketAddr, camera_id: Uuid, token: &str) -> Self {
        Self::try_connect(address, &format!("/cameras/{camera_id}/uplink/socket.io"), token)
            .await
            .unwrap()
    }

    /// Returns once the relay has run its connect handlers. The error is the code of CONNECT_ERROR.
    pub async fn try_connect(address: SocketAddr, path: &str, token: &str) -> Result<Self, String> {
        let (stream, _) = connect_async(format!("ws://{address}{path}/?EIO=4&transport=websocket"))
            .await
            .unwrap();
        let mut client = Self { stream, events: VecDeque::new(), next_ack_id: 0 };
        client.receive_text().await.expect("closed before OPEN");
        client.send_text(format!("40{}", json!({ "token": token }))).await;
        let answer = client.receive_text().await.expect("closed before CONNECT");
        if let Some(error) = answer.strip_prefix("44") {
            let error: Value = serde_json::from_str(error).unwrap();
            return Err(error["data"]["code"].as_str().unwrap().to_owned());
        }
        client.wait_for_handlers().await;
        Ok(client)
    }

    pub async fn emit_binary(&mut self, name: &str, bytes: &[u8]) {
        self.send_text(format!("451-{}", json!([name, { "_placeholder": true, "num": 0 }]))).await;
        self.stream.send(Message::binary(bytes.to_vec())).await.unwrap();
    }

    pub async fn emit_with_ack(&mut self, name: &str, payload: Value) -> Value {
        let ack_id = self.next_ack_id;
        self.next_ack_id += 1;
        self.send_text(format!("42{ack_id}{}", json!([name, payload]))).await;
        loop {
            if let Some((received_id, payload)) = self.receive_packet().await
                && received_id == ack_id
            {
                return payload;
            }
        }
    }

    /// Returns the oldest event called `name`. Other events stay queued.
    pub async fn receive_event(&mut self, name: &str) -> Event {
        loop {
            if let Some(index) = self.events.iter().position(|event| event.name == name) {
                return self.events.remove(index).unwrap();
            }
            self.receive_packet().await;
        }
    }

    /// Returns once the relay has handled the acknowledgement.
    pub async fn acknowledge(&mut self, event: &Event, payload: Value) {
        self.send_text(format!("43{}{}", event.ack_id.unwrap(), json!([payload]))).await;
        self.wait_for_handlers().await;
    }

    /// Returns every event that the relay has emitted so far and `receive_event` has not returned.
    pub async fn drain_events(&mut self) -> Vec<Event> {
        self.wait_for_handlers().await;
        self.events.drain(..).collect()
    }

    pub async fn wait_for_close(&mut self) -> CloseReason {
        let mut reason = CloseReason::Transport;
        while let Some(text) = self.receive_text().await {
            if text == "41" {
                reason = CloseReason::Disconnect;
            }
        }
        reason
    }

    /// The relay refuses an unknown event only after it has handled all that the client sent before.
    pub async fn wait_for_handlers(&mut self) {
        self.emit_with_ack("barrier", Value::Null).await;
    }

    /// Queues an event, or returns the ID and payload of an acknowledgement.
    async fn receive_packet(&mut self) -> Option<(u64, Value)> {
        let text = self.receive_text().await.expect("the socket closed");
        let (header, arguments) =
            text.split_at(text.find('[').unwrap_or_else(|| panic!("unexpected packet {text}")));
        let mut arguments: Value = serde_json::from_str(arguments).unwrap();
        if let Some(ack_id) = header.strip_prefix("43") {
            return Some((ack_id.parse().unwrap(), arguments[0].clone()));
        }
        if header == "451-" {
            arguments[1] = json!(self.stream.next().await.unwrap().unwrap().into_data().to_vec());
        }
        let ack_id = header.strip_prefix("42").and_then(|ack_id| ack_id.parse().ok());
        self.events.push_back(Event {
            name: arguments[0].as_str().unwrap().to_owned(),
            payload: arguments[1].clone(),
            ack_id,
        });
        None
    }

    /// Answers pings. Returns `None` once the transport has closed.
    async fn receive_text(&mut self) -> Option<String> {
        loop {
            let message = tokio::time::timeout(RECEIVE_TIMEOUT, self.stream.next())
                .await
                .expect("no packet arrived");
            match message?.ok()? {
                Message::Text(text) if text == "2" => self.send_text("3".to_owned()).await,
                Message::Text(text) => return Some(text.to_string()),
                _ => return None,
            }
        }
    }

    async fn send_text(&mut self, text: String) {
        self.stream.send(Message::text(text)).await.unwrap();
    }
}
