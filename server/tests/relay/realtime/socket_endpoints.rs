//! The handshake and the registry of the phone and camera sockets.

use serde_json::json;
use sunpost_relay::socketio::ConnectionCounts;
use tokio_tungstenite::{connect_async, tungstenite};

use super::scenario::Scenario;
use crate::support::{CloseReason, TestApp};

async fn get_refusal_status(app: &TestApp, path_and_query: &str) -> u16 {
    match connect_async(format!("ws://{}{path_and_query}", app.address)).await {
        Err(tungstenite::Error::Http(response)) => response.status().as_u16(),
        result => panic!("expected an HTTP refusal, received {result:?}"),
    }
}

#[actix_web::test]
async fn an_unsupported_handshake_query_is_refused() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;

    for query in [
        "",
        "transport=websocket",
        "EIO=3&transport=websocket",
        "EIO=4",
        "EIO=4&transport=polling",
        "EIO=4&transport=websocket&sid=abc",
    ] {
        let path = format!("/cameras/{}/socket.io/?{query}", camera.id);
        assert_eq!(get_refusal_status(&app, &path).await, 400, "query: {query}");
    }
}

#[actix_web::test]
async fn an_upgrade_at_another_path_is_refused() {
    let app = TestApp::start().await;

    assert_eq!(get_refusal_status(&app, "/socket.io/?EIO=4&transport=websocket").await, 404);
}

#[actix_web::test]
async fn a_phone_receives_no_event_of_another_camera() {
    let mut scenario = Scenario::start().await;
    let mut other_socket = scenario.app.create_camera().await.link_phone().await.connect().await;

    scenario.camera_socket.report_status(json!({})).await;

    assert_eq!(other_socket.drain_events().await.len(), 0);
}

#[actix_web::test]
async fn a_phone_cannot_send_a_camera_event() {
    let scenario = Scenario::start().await;

    let acknowledgement = scenario.phone.connect().await.report_status(json!({})).await;

    assert_eq!(acknowledgement["code"], "invalid_request");
}

#[actix_web::test]
async fn a_new_camera_connection_replaces_the_previous_one() {
    let mut scenario = Scenario::start().await;

    let mut new_socket = scenario.camera.connect().await;

    assert_eq!(scenario.camera_socket.wait_for_close().await, CloseReason::Disconnect);
    scenario.app.state.hub.emit_empty_to_camera(scenario.camera.id, "signal:probe");
    assert_eq!(new_socket.drain_payloads("signal:probe").await.len(), 1);
}

#[actix_web::test]
async fn a_fifth_socket_of_one_link_replaces_its_oldest() {
    let scenario = Scenario::start().await;
    let mut sockets = Vec::new();

    for _ in 0..5 {
        sockets.push(scenario.phone.connect().await);
    }

    assert_eq!(sockets[0].wait_for_close().await, CloseReason::Disconnect);
    assert_eq!(scenario.app.state.hub.count_connections().phones, 4);
}

#[actix_web::test]
async fn shutdown_closes_the_transports_without_disconnect() {
    let mut scenario = Scenario::start().await;
    let mut phone_socket = scenario.phone.connect().await;

    scenario.app.state.hub.close_all();

    assert_eq!(phone_socket.wait_for_close().await, CloseReason::Transport);
    assert_eq!(scenario.camera_socket.wait_for_close().await, CloseReason::Transport);
    assert_eq!(
        scenario.app.state.hub.count_connections(),
        ConnectionCounts { phones: 0, cameras: 0 }
    );
}

#[actix_web::test]
async fn the_end_of_a_socket_is_the_last_use_of_its_link() {
    let scenario = Scenario::start().await;
    let socket = scenario.phone.connect().await;
    scenario.advance_seconds(3600);

    drop(socket);

    let stale_links = format!("links WHERE last_used_at < '{}'", scenario.app.now());
    scenario.app.database.wait_for_row_count(&stale_links, 0).await;
}
