use std::net::SocketAddr;

use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{HttpClient, PassageBuilder, SocketClient, TestPhone, TestResponse};

pub struct TestCamera {
    pub id: Uuid,
    pub code: String,
    pub token: String,
    /// Sends the camera token, and takes paths that follow `/cameras/{cameraId}/uplink`.
    pub http: HttpClient,
    address: SocketAddr,
}

impl TestCamera {
    pub fn new(address: SocketAddr, id: Uuid, code: &str, token: &str) -> Self {
        let http = HttpClient::new(address)
            .with_token(token)
            .with_path_prefix(&format!("/cameras/{id}/uplink"));
        Self { id, code: code.to_owned(), token: token.to_owned(), http, address }
    }

    /// Links a new phone, which names the camera "North field".
    pub async fn link_phone(&self) -> TestPhone {
        self.link_phone_with(json!({})).await
    }

    pub async fn link_phone_with(&self, overrides: Value) -> TestPhone {
        let link = self.request_link(overrides).await.expect_json();
        TestPhone::new(self.address, self.id, link["deviceToken"].as_str().unwrap())
    }

    pub async fn request_link(&self, overrides: Value) -> TestResponse {
        let body = merge_json(json!({ "code": self.code, "name": "North field" }), overrides);
        HttpClient::new(self.address).post("/cameras/link", body).await
    }

    /// Opens the socket without reporting.
    pub async fn connect(&self) -> SocketClient {
        SocketClient::connect_camera(self.address, self.id, &self.token).await
    }

    /// Opens the socket and reports, so that the camera is online.
    pub async fn connect_and_report(&self) -> SocketClient {
        let mut socket = self.connect().await;
        socket.report_status(json!({})).await;
        socket
    }

    pub async fn upload(&self, passage: &PassageBuilder) -> TestResponse {
        TestResponse::receive(
            self.http.build_request(Method::POST, "/passages").multipart(passage.build_form()),
        )
        .await
    }

    /// Uploads a passage that the relay must store, and returns its ID.
    pub async fn store_passage(&self, passage: PassageBuilder) -> String {
        self.upload(&passage).await.assert_status(201);
        passage.id.to_string()
    }
}

impl SocketClient {
    /// Acknowledges the next `detection:apply`, and returns its payload.
    pub async fn confirm_detection(&mut self) -> Value {
        let event = self.receive_event("detection:apply").await;
        self.acknowledge(&event, json!({ "version": event.payload["version"] })).await;
        event.payload
    }

    /// Sends a healthy camera's report with `overrides` applied, and returns the acknowledgement.
    pub async fn report_status(&mut self, overrides: Value) -> Value {
        let report = json!({
            "signal": "good",
            "card": "ok",
            "cardUsedMB": 12_000,
            "cardTotalMB": 64_000,
            "dataMonthMB": 310.5,
            "data30dMB": 920.25,
            "detection": { "version": 0, "enabled": true, "level": "medium" },
        });
        self.emit_with_ack("status:report", merge_json(report, overrides)).await
    }
}

/// Replaces the top-level fields of `base` with those of `overrides`.
pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    base
}
