use std::ops::Range;

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};
use sunpost_relay::streams;

use crate::support::{SocketClient, TestApp, TestCamera, TestPhone, TestResponse};

/// An online camera with its socket open, and one linked phone.
pub struct Scenario {
    pub app: TestApp,
    pub camera: TestCamera,
    pub camera_socket: SocketClient,
    pub phone: TestPhone,
}

/// A live session and the stream that serves it.
pub struct Viewing {
    pub stream_id: String,
    pub session: Value,
}

impl Scenario {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        let camera = app.create_camera().await;
        let (camera_socket, phone) = (camera.connect_and_report().await, camera.link_phone().await);
        Self { app, camera, camera_socket, phone }
    }

    /// The camera answers the phone's request with its first segments.
    pub async fn start_live(&mut self) -> Viewing {
        let request = self.spawn_live_request();
        let stream_id = self.receive_stream_id("live:start").await;
        self.upload_first_segments(&stream_id).await;
        Viewing { stream_id, session: request.await.unwrap().expect_json() }
    }

    pub fn spawn_live_request(&self) -> tokio::task::JoinHandle<TestResponse> {
        let http = self.phone.http.clone();
        actix_web::rt::spawn(async move { http.post("/live", json!({})).await })
    }

    pub async fn receive_stream_id(&mut self, event_name: &str) -> String {
        let event = self.camera_socket.receive_event(event_name).await;
        event.payload["streamId"].as_str().unwrap().to_owned()
    }

    pub async fn upload_file(
        &self,
        stream_id: &str,
        name: &str,
        body: impl Into<reqwest::Body>,
    ) -> TestResponse {
        let request =
            self.camera.http.build_request(Method::PUT, &format!("/streams/{stream_id}/{name}"));
        TestResponse::receive(request.body(body)).await
    }

    /// Each body is `segment {sequence}`.
    pub async fn upload_segments(&self, stream_id: &str, sequences: Range<u32>) {
        for sequence in sequences {
            self.upload_file(stream_id, &format!("{sequence}.m4s"), format!("segment {sequence}"))
                .await
                .assert_status(204);
        }
    }

    pub async fn upload_first_segments(&self, stream_id: &str) {
        self.upload_file(stream_id, "init.mp4", "init").await.assert_status(204);
        self.upload_segments(stream_id, 0..3).await;
    }

    /// Fetches a file beside the session's playlist, as a player does: without a token.
    pub async fn fetch_file(&self, session: &Value, name: &str) -> TestResponse {
        self.app.http.get(&session["streamUrl"].as_str().unwrap().replace("index.m3u8", name)).await
    }

    pub async fn fetch_playlist(&self, session: &Value) -> TestResponse {
        self.fetch_file(session, "index.m3u8").await
    }

    pub async fn list_segment_names(&self, session: &Value) -> Vec<String> {
        let response = self.fetch_playlist(session).await;
        let playlist =
            m3u8_rs::parse_media_playlist_res(&response.assert_status(200).body).unwrap();
        playlist.segments.into_iter().map(|segment| segment.uri).collect()
    }

    /// Advances the clock and applies the timeouts.
    pub fn advance_seconds(&self, seconds: i64) {
        self.app.advance(TimeDelta::seconds(seconds));
        streams::apply_timeouts(&self.app.state);
    }

    pub async fn drain_camera_event_names(&mut self) -> Vec<String> {
        self.camera_socket.drain_events().await.into_iter().map(|event| event.name).collect()
    }
}

pub async fn end_live(phone: &TestPhone, session: &Value) {
    phone
        .http
        .delete(&format!("/live/{}", session["id"].as_str().unwrap()))
        .await
        .assert_status(204);
}

/// Joins a stream that is already playable.
pub async fn join_live(phone: &TestPhone) -> Value {
    phone.http.post("/live", json!({})).await.expect_json()
}
