//! What a phone loses at once when another phone revokes it.

use serde_json::json;
use sunpost_relay::auth::Audience;

use super::scenario::{Scenario, join_live};
use crate::support::{CloseReason, SocketClient, TestPhone};

/// `requester` revokes the scenario's phone.
async fn revoke_phone(scenario: &Scenario, requester: &TestPhone) {
    let token_keys = &scenario.app.state.token_keys;
    let link_id = token_keys
        .verify_token(&scenario.phone.token, Audience::Phone, scenario.camera.id)
        .unwrap();
    requester.http.delete(&format!("/links/{link_id}")).await.assert_status(204);
}

#[actix_web::test]
async fn every_socket_is_disconnected_and_cannot_reconnect() {
    let scenario = Scenario::start().await;
    let sockets = [scenario.phone.connect().await, scenario.phone.connect().await];

    revoke_phone(&scenario, &scenario.camera.link_phone().await).await;

    for mut socket in sockets {
        assert_eq!(socket.wait_for_close().await, CloseReason::Disconnect);
    }
    let path = format!("/cameras/{}/socket.io", scenario.camera.id);
    let result =
        SocketClient::try_connect(scenario.app.address, &path, &scenario.phone.token).await;
    assert_eq!(result.unwrap_err(), "link_revoked");
}

#[actix_web::test]
async fn its_live_session_ends_and_that_of_the_requester_continues() {
    let mut scenario = Scenario::start().await;
    let session = scenario.start_live().await.session;
    let requester = scenario.camera.link_phone().await;
    let requester_session = join_live(&requester).await;

    revoke_phone(&scenario, &requester).await;

    scenario.fetch_file(&session, "2.m4s").await.assert_error(404, "stream_not_found");
    scenario.fetch_file(&requester_session, "2.m4s").await.assert_status(200);
}

#[actix_web::test]
async fn its_waiting_replay_request_fails() {
    let mut scenario = Scenario::start_with_recordings().await;
    let (viewing, _) = scenario.start_replay("09:30:00").await;
    let request = scenario.spawn_chunk_request(&viewing.session, 900);
    scenario.receive_fetched_sequence().await;

    revoke_phone(&scenario, &scenario.camera.link_phone().await).await;

    request.await.unwrap().assert_error(404, "stream_not_found");
}

#[actix_web::test]
async fn its_talk_and_the_upload_for_it_stop() {
    let mut scenario = Scenario::start().await;
    let session = scenario.start_live().await.session;
    let mut socket = scenario.phone.connect().await;
    socket
        .emit_with_ack("talk:start", json!({ "sessionId": session["id"], "sampleRate": 16_000 }))
        .await;

    revoke_phone(&scenario, &scenario.camera.link_phone().await).await;
    socket.wait_for_close().await;

    let mut event_names = scenario.drain_camera_event_names().await;
    event_names.sort();
    assert_eq!(event_names, ["live:stop", "talk:start", "talk:stop"]);
}
