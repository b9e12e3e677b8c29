//! A camera's inactivity counts only while the relay can be reached.

use sunpost_relay::health;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::health_connection::advance_minutes;
use super::subscriber::Subscriber;
use crate::support::TestApp;

async fn start_proxy(health_status: u16) -> MockServer {
    let proxy = MockServer::start().await;
    Mock::given(path("/health"))
        .respond_with(ResponseTemplate::new(health_status))
        .mount(&proxy)
        .await;
    proxy
}

/// A relay without an open socket, whose one camera has just reported and disconnected.
async fn start_without_sockets(proxy: Option<&MockServer>) -> Subscriber {
    let url = proxy.map(MockServer::uri).unwrap_or_default();
    let variables = [("SUNPOST_PUBLIC_URL", url.as_str()), ("SUNPOST_PUSH_WEBHOOK_URL", &url)];
    let subscriber = Subscriber::register(TestApp::start_with(&variables).await).await;
    let mut camera_socket = subscriber.camera.connect_and_report().await;
    health::check_connections(&subscriber.app.state).await.unwrap();
    subscriber.app.state.hub.disconnect_camera(subscriber.camera.id);
    camera_socket.wait_for_close().await;
    subscriber
}

#[actix_web::test]
async fn a_relay_whose_proxy_is_down_does_not_alert() {
    let proxy = start_proxy(502).await;
    let mut subscriber = start_without_sockets(Some(&proxy)).await;
    advance_minutes(&subscriber, 60).await;

    subscriber.connect().await;
    advance_minutes(&subscriber, 29).await;

    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn a_relay_whose_public_url_answers_alerts_for_its_only_camera() {
    let proxy = start_proxy(204).await;
    let mut subscriber = start_without_sockets(Some(&proxy)).await;

    advance_minutes(&subscriber, 30).await;

    subscriber.connect().await;
    assert_eq!(subscriber.receive_field("kind").await, ["camera_offline"]);
}

#[actix_web::test]
async fn an_open_socket_proves_reachability_whatever_the_public_url_answers() {
    let proxy = start_proxy(502).await;
    let mut subscriber = start_without_sockets(Some(&proxy)).await;
    subscriber.connect().await;

    advance_minutes(&subscriber, 30).await;

    assert_eq!(subscriber.receive_field("kind").await, ["camera_offline"]);
}

#[actix_web::test]
async fn the_socket_of_another_camera_proves_reachability() {
    let proxy = start_proxy(502).await;
    let mut subscriber = start_without_sockets(Some(&proxy)).await;
    let _socket = subscriber.app.create_camera().await.connect().await;

    advance_minutes(&subscriber, 30).await;

    subscriber.connect().await;
    assert_eq!(subscriber.receive_field("kind").await, ["camera_offline"]);
}

#[actix_web::test]
async fn a_relay_without_a_public_url_alerts_for_its_only_camera() {
    let mut subscriber = start_without_sockets(None).await;

    advance_minutes(&subscriber, 30).await;

    subscriber.connect().await;
    assert_eq!(subscriber.receive_field("kind").await, ["camera_offline"]);
}
