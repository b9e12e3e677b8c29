//! The fixture of the notification tests.

use chrono::TimeDelta;
use serde_json::{Value, json};
use sunpost_relay::notifications;

use crate::support::{PassageBuilder, SocketClient, TestApp, TestCamera, TestPhone};

/// A phone that is registered for push, with its camera and relay.
pub struct Subscriber {
    pub app: TestApp,
    pub camera: TestCamera,
    pub phone: TestPhone,
    socket: Option<SocketClient>,
}

impl Subscriber {
    pub async fn start_disconnected() -> Self {
        Self::register(TestApp::start().await).await
    }

    /// Adds a camera and a disconnected phone to `app`.
    pub async fn register(app: TestApp) -> Self {
        let camera = app.create_camera().await;
        let phone = camera.link_phone().await;
        phone.register_push(json!({})).await;
        Self { app, camera, phone, socket: None }
    }

    pub async fn start_connected() -> Self {
        let mut subscriber = Self::start_disconnected().await;
        subscriber.connect().await;
        subscriber
    }

    /// Replaces the socket, if there is one.
    pub async fn connect(&mut self) {
        self.socket = Some(self.phone.connect().await);
    }

    /// Uploads a passage captured now, and returns its ID.
    pub async fn upload(&self, category: &str) -> String {
        self.upload_late(category, TimeDelta::zero()).await
    }

    pub async fn upload_late(&self, category: &str, age: TimeDelta) -> String {
        self.camera.store_passage(PassageBuilder::at(self.app.now() - age).category(category)).await
    }

    /// Advances the clock, then runs the dispatcher once.
    pub async fn advance_seconds(&self, seconds: i64) {
        self.app.advance(TimeDelta::seconds(seconds));
        notifications::deliver_due_notifications(&self.app.state).await.unwrap();
    }

    /// Acknowledges and returns the notifications that have arrived since the last call.
    pub async fn receive_notifications(&mut self) -> Vec<Value> {
        let socket = self.socket.as_mut().unwrap();
        let mut payloads = Vec::new();
        for event in socket.drain_events().await {
            if event.name == "notification" {
                socket.acknowledge(&event, Value::Null).await;
                payloads.push(event.payload);
            }
        }
        payloads
    }

    /// As `receive_notifications`, reduced to one string field of each.
    pub async fn receive_field(&mut self, field_name: &str) -> Vec<String> {
        let payloads = self.receive_notifications().await;
        payloads.iter().map(|payload| payload[field_name].as_str().unwrap().to_owned()).collect()
    }

    pub async fn assert_nothing_received(&mut self) {
        assert_eq!(self.receive_notifications().await, [] as [Value; 0]);
    }
}
