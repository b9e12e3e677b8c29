use serde_json::{Value, json};
use tokio::task::JoinHandle;

use super::scenario::{Scenario, Viewing};
use crate::support::TestResponse;

/// An instant on the day before the test clock's start.
pub fn format_instant(time: &str) -> String {
    format!("2027-01-09T{time}Z")
}

impl Scenario {
    /// The card holds 08:00 to 12:00:37.5, and 12:05 to 12:05:05.
    pub async fn start_with_recordings() -> Self {
        let mut scenario = Self::start().await;
        let segments = [("08:00:00", "12:00:37.500"), ("12:05:00", "12:05:05")].map(
            |(start, end)| json!({ "start": format_instant(start), "end": format_instant(end) }),
        );
        let start = format_instant("08:00:00");
        let update = json!({ "oldestStart": start, "replaceFrom": start, "segments": segments });
        assert_eq!(
            scenario.camera_socket.emit_with_ack("recordings:update", update).await,
            json!({})
        );
        scenario
    }

    pub fn spawn_replay_request(&self, time: &str) -> JoinHandle<TestResponse> {
        let (http, body) = (self.phone.http.clone(), json!({ "at": format_instant(time) }));
        actix_web::rt::spawn(async move { http.post("/replay", body).await })
    }

    /// The camera uploads the first chunk only. Returns its fetches too.
    pub async fn start_replay(&mut self, time: &str) -> (Viewing, Vec<Value>) {
        let request = self.spawn_replay_request(time);
        let mut fetches = vec![self.camera_socket.receive_event("replay:fetch").await.payload];
        let stream_id = fetches[0]["streamId"].as_str().unwrap().to_owned();
        self.upload_file(&stream_id, "init.mp4", "init").await.assert_status(204);
        self.upload_segments(&stream_id, 0..1).await;
        let session = request.await.unwrap().expect_json();
        fetches.extend(self.camera_socket.drain_payloads("replay:fetch").await);
        (Viewing { stream_id, session }, fetches)
    }

    pub fn spawn_chunk_request(&self, stream: &Value, sequence: u32) -> JoinHandle<TestResponse> {
        let http = self.app.http.clone();
        let path =
            stream["streamUrl"].as_str().unwrap().replace("index.m3u8", &format!("{sequence}.m4s"));
        actix_web::rt::spawn(async move { http.get(&path).await })
    }

    pub async fn receive_fetched_sequence(&mut self) -> Value {
        self.camera_socket.receive_event("replay:fetch").await.payload["sequence"].take()
    }

    pub async fn drain_fetched_sequences(&mut self) -> Vec<u64> {
        let fetches = self.camera_socket.drain_payloads("replay:fetch").await;
        fetches.iter().map(|fetch| fetch["sequence"].as_u64().unwrap()).collect()
    }
}
