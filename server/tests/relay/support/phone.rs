use std::net::SocketAddr;

use serde_json::{Value, json};
use uuid::Uuid;

use super::camera::merge_json;
use super::{HttpClient, SocketClient};

/// One link.
pub struct TestPhone {
    pub camera_id: Uuid,
    pub token: String,
    /// Sends the device token, and takes paths that follow `/cameras/{cameraId}`.
    pub http: HttpClient,
    address: SocketAddr,
}

impl TestPhone {
    pub fn new(address: SocketAddr, camera_id: Uuid, token: &str) -> Self {
        let http = HttpClient::new(address)
            .with_token(token)
            .with_path_prefix(&format!("/cameras/{camera_id}"));
        Self { camera_id, token: token.to_owned(), http, address }
    }

    pub async fn connect(&self) -> SocketClient {
        SocketClient::connect_phone(self.address, self.camera_id, &self.token).await
    }

    /// Registers for push, then opens the socket.
    pub async fn connect_with_push(&self) -> SocketClient {
        self.register_push(json!({})).await;
        self.connect().await
    }

    pub async fn register_push(&self, overrides: Value) {
        let body =
            merge_json(json!({ "pushToken": "push-token", "platform": "android" }), overrides);
        self.http.put("/push", body).await.assert_status(204);
    }

    /// Returns the response's DetectionSettings.
    pub async fn request_detection(&self, enabled: bool, level: &str) -> Value {
        self.http
            .put("/detection", json!({ "enabled": enabled, "level": level }))
            .await
            .expect_json()
    }

    pub async fn get_detection(&self) -> Value {
        self.http.get("/detection").await.expect_json()
    }

    /// The first page of a full sync.
    pub async fn list_passages(&self) -> Vec<Value> {
        self.http.get("/passages").await.expect_json()["passages"].as_array().unwrap().clone()
    }
}

impl SocketClient {
    /// The payloads of the events called `name` that have been emitted so far. Discards the others.
    pub async fn drain_payloads(&mut self, name: &str) -> Vec<Value> {
        let events = self.drain_events().await;
        events.into_iter().filter(|event| event.name == name).map(|event| event.payload).collect()
    }
}
