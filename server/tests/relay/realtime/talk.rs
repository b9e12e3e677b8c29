//! The talk lock, and the audio that passes through it.

use serde_json::{Value, json};

use super::scenario::{Scenario, join_live};
use crate::support::SocketClient;

/// A phone's socket and its live session.
struct Viewer {
    socket: SocketClient,
    session: Value,
}

impl Viewer {
    async fn start_talk(&mut self) -> Value {
        let request = json!({ "sessionId": self.session["id"], "sampleRate": 16_000 });
        self.socket.emit_with_ack("talk:start", request).await
    }

    /// Returns once the relay has handled the audio.
    async fn send_audio(&mut self, bytes: &[u8]) {
        self.socket.emit_binary("talk:audio", bytes).await;
        self.socket.wait_for_handlers().await;
    }

    async fn stop_talk(&mut self) {
        self.socket.emit_with_ack("talk:stop", Value::Null).await;
    }
}

/// Two phones watch live.
async fn start_viewers() -> (Scenario, Viewer, Viewer) {
    let mut scenario = Scenario::start().await;
    let first = Viewer {
        session: scenario.start_live().await.session,
        socket: scenario.phone.connect().await,
    };
    let phone = scenario.camera.link_phone().await;
    let second = Viewer { session: join_live(&phone).await, socket: phone.connect().await };
    (scenario, first, second)
}

/// The first phone holds the lock, and the camera has received `talk:start`.
async fn start_speaking() -> (Scenario, Viewer, Viewer) {
    let (mut scenario, mut speaker, listener) = start_viewers().await;
    assert_eq!(speaker.start_talk().await, json!({ "granted": true }));
    scenario.camera_socket.receive_event("talk:start").await;
    (scenario, speaker, listener)
}

async fn send_audio_for_seconds(scenario: &Scenario, speaker: &mut Viewer, seconds: i64) {
    for _ in 0..seconds {
        scenario.advance_seconds(1);
        speaker.send_audio(&[0, 0]).await;
    }
}

#[actix_web::test]
async fn the_camera_receives_the_utterance_in_order() {
    let (mut scenario, mut speaker, _) = start_viewers().await;

    speaker.start_talk().await;
    speaker.socket.emit_binary("talk:audio", &[1, 2]).await;
    speaker.socket.emit_binary("talk:audio", &[3, 4]).await;
    speaker.stop_talk().await;

    let events = scenario.camera_socket.drain_events().await;
    let events: Vec<_> = events.iter().map(|event| json!([event.name, event.payload])).collect();
    let expected = json!([["talk:start", { "sampleRate": 16_000 }], ["talk:audio", [1, 2]], ["talk:audio", [3, 4]], ["talk:stop", null]]);
    assert_eq!(json!(events), expected);
}

#[actix_web::test]
async fn a_burst_of_audio_buffered_before_the_grant_arrives_whole_and_in_order() {
    let (mut scenario, mut speaker, _) = start_speaking().await;
    let chunks: Vec<_> = (0..200).map(|index| vec![index; 320]).collect();

    for chunk in &chunks {
        speaker.socket.emit_binary("talk:audio", chunk).await;
    }
    speaker.stop_talk().await;

    assert_eq!(json!(scenario.camera_socket.drain_payloads("talk:audio").await), json!(chunks));
}

#[actix_web::test]
async fn a_second_speaker_is_told_that_the_camera_is_busy() {
    let (_scenario, _speaker, mut listener) = start_speaking().await;

    assert_eq!(listener.start_talk().await, json!({ "granted": false, "reason": "busy" }));
    assert_eq!(listener.socket.drain_payloads("talk:busy").await.len(), 1);
}

#[actix_web::test]
async fn another_socket_can_neither_send_audio_nor_stop_the_talk() {
    let (mut scenario, _speaker, mut listener) = start_speaking().await;

    listener.send_audio(&[1, 2]).await;
    listener.stop_talk().await;

    assert_eq!(scenario.drain_camera_event_names().await, [""; 0]);
}

#[actix_web::test]
async fn talk_stop_releases_the_lock() {
    let (_scenario, mut speaker, mut listener) = start_speaking().await;

    speaker.stop_talk().await;

    assert_eq!(listener.start_talk().await["granted"], true);
}

#[actix_web::test]
async fn a_disconnect_releases_the_lock() {
    let (mut scenario, speaker, mut listener) = start_speaking().await;

    drop(speaker);

    scenario.camera_socket.receive_event("talk:stop").await;
    assert_eq!(listener.start_talk().await["granted"], true);
}

#[actix_web::test]
async fn three_seconds_without_audio_release_the_lock() {
    let (mut scenario, _speaker, mut listener) = start_speaking().await;
    scenario.advance_seconds(2);
    assert_eq!(listener.start_talk().await["granted"], false);

    scenario.advance_seconds(1);

    assert_eq!(scenario.drain_camera_event_names().await, ["talk:stop"]);
    assert_eq!(listener.start_talk().await["granted"], true);
}

#[actix_web::test]
async fn an_utterance_is_cut_after_60_seconds() {
    let (mut scenario, mut speaker, _) = start_speaking().await;
    send_audio_for_seconds(&scenario, &mut speaker, 59).await;
    assert_eq!(scenario.drain_camera_event_names().await, ["talk:audio"; 59]);

    send_audio_for_seconds(&scenario, &mut speaker, 1).await;

    assert_eq!(scenario.drain_camera_event_names().await, ["talk:stop"]);
}

#[actix_web::test]
async fn the_speaker_is_told_when_silence_ends_its_lock() {
    let (scenario, mut speaker, _) = start_speaking().await;

    scenario.advance_seconds(3);

    assert_eq!(speaker.socket.drain_payloads("talk:ended").await, [json!({ "reason": "silence" })]);
}

#[actix_web::test]
async fn the_speaker_is_told_when_the_camera_has_disconnected() {
    let (mut scenario, mut speaker, _) = start_speaking().await;
    scenario.app.state.hub.disconnect_camera(scenario.camera.id);
    scenario.camera_socket.wait_for_close().await;

    speaker.send_audio(&[1, 2]).await;

    assert_eq!(
        speaker.socket.drain_payloads("talk:ended").await,
        [json!({ "reason": "camera_unreachable" })]
    );
}

#[actix_web::test]
async fn talk_keeps_a_paused_stream_running() {
    let (scenario, mut speaker, _) = start_speaking().await;

    send_audio_for_seconds(&scenario, &mut speaker, 20).await;

    scenario.fetch_playlist(&speaker.session).await.assert_status(200);
}

#[actix_web::test]
async fn a_new_start_by_the_speaker_ends_its_previous_utterance() {
    let (mut scenario, mut speaker, _) = start_speaking().await;

    speaker.start_talk().await;

    assert_eq!(scenario.drain_camera_event_names().await, ["talk:stop", "talk:start"]);
}

#[actix_web::test]
async fn a_camera_that_reconnects_is_sent_the_sample_rate_again() {
    let (scenario, _speaker, _) = start_speaking().await;

    let mut socket = scenario.camera.connect().await;

    assert_eq!(socket.drain_payloads("talk:start").await, [json!({ "sampleRate": 16_000 })]);
}

#[actix_web::test]
async fn the_session_of_another_phone_is_refused() {
    let (_scenario, first, mut second) = start_viewers().await;

    second.session = first.session;

    assert_eq!(second.start_talk().await, json!({ "granted": false, "reason": "no_session" }));
}

#[actix_web::test]
async fn talk_to_a_disconnected_camera_is_refused() {
    let (mut scenario, mut speaker, _) = start_viewers().await;
    scenario.app.state.hub.disconnect_camera(scenario.camera.id);
    scenario.camera_socket.wait_for_close().await;

    assert_eq!(
        speaker.start_talk().await,
        json!({ "granted": false, "reason": "camera_unreachable" })
    );
}

#[actix_web::test]
async fn an_implausible_sample_rate_is_refused() {
    let (_scenario, mut speaker, _) = start_viewers().await;

    for sample_rate in [-1, 7999, 96_001] {
        let request = json!({ "sessionId": speaker.session["id"], "sampleRate": sample_rate });
        assert_eq!(
            speaker.socket.emit_with_ack("talk:start", request).await["code"],
            "invalid_request"
        );
    }
}

#[actix_web::test]
async fn audio_with_half_a_sample_is_dropped() {
    let (mut scenario, mut speaker, _) = start_speaking().await;

    speaker.send_audio(&[1, 2, 3]).await;

    assert_eq!(scenario.drain_camera_event_names().await, [""; 0]);
}
