//! One client's load must not become another client's delay, or the relay's memory.

use futures_util::future::{join_all, select_all};
use reqwest::Method;
use serde_json::json;

use crate::support::{TestApp, TestResponse};

const FLOOD_SIZE: usize = 200;
const EVENT_BYTES: usize = 128 * 1024;
/// Above the relay's queue and both kernel buffers of a loopback connection together.
const MAX_UNREAD_BYTES: usize = 48 * 1024 * 1024;

#[actix_web::test]
async fn other_requests_do_not_wait_behind_a_flood_of_link_attempts() {
    let app = TestApp::start_with(&[("SUNPOST_TRUSTED_PROXIES", "127.0.0.1")]).await;
    let phone = app.create_camera().await.link_phone().await;
    // Each attempt names an address of its own, so none is spared its hash by the rate limit.
    let attempts = (0..FLOOD_SIZE).map(|index| {
        let request = app
            .http
            .build_request(Method::POST, "/cameras/link")
            .header("X-Forwarded-For", format!("192.0.2.{index}"))
            .json(&json!({ "code": "AAAABBBBCCCC", "name": "North field" }));
        actix_web::rt::spawn(TestResponse::receive(request))
    });
    let (_, _, attempts) = select_all(attempts).await;

    phone.get_detection().await;

    let answered_count = attempts.iter().filter(|attempt| attempt.is_finished()).count();
    assert!(answered_count < FLOOD_SIZE / 2, "the request waited for {answered_count} attempts");
    for response in join_all(attempts).await {
        assert!(matches!(response.unwrap().status, 404 | 503));
    }
}

#[actix_web::test]
async fn a_phone_that_stops_reading_is_disconnected_and_another_misses_nothing() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let _stalled_socket = camera.link_phone().await.connect().await;
    let mut reading_socket = camera.link_phone().await.connect().await;
    let payload = "x".repeat(EVENT_BYTES);

    let mut sent_bytes = 0;
    while app.state.hub.count_connections().phones == 2 {
        assert!(sent_bytes < MAX_UNREAD_BYTES, "still connected after {sent_bytes} unread bytes");
        app.state.hub.emit_to_phones(camera.id, "status", &payload);
        assert_eq!(reading_socket.receive_event("status").await.payload, payload);
        sent_bytes += EVENT_BYTES;
    }

    reading_socket.wait_for_handlers().await;
}
