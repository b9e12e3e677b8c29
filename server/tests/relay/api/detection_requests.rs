use chrono::TimeDelta;
use serde_json::json;

use crate::support::{TestApp, TestPhone};

#[actix_web::test]
async fn a_new_camera_has_detection_on_at_medium() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;

    let expected = json!({
        "cameraId": phone.camera_id, "enabled": true, "level": "medium", "updatedAt": app.now(), "pending": false,
        "version": 0, "revision": 0, "confirmedSettings": { "enabled": true, "level": "medium" },
    });
    assert_eq!(phone.get_detection().await, expected);
}

#[actix_web::test]
async fn a_request_is_pending_beside_the_settings_in_force() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;
    app.advance(TimeDelta::minutes(1));

    let response = phone.request_detection(false, "high").await;

    let expected = json!({
        "cameraId": phone.camera_id, "enabled": false, "level": "high", "updatedAt": app.now(), "pending": true,
        "version": 1, "revision": 1, "confirmedSettings": { "enabled": true, "level": "medium" },
    });
    assert_eq!(response, expected);
    assert_eq!(phone.get_detection().await, expected);
}

#[actix_web::test]
async fn repeating_a_request_changes_nothing() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;
    let expected = phone.request_detection(true, "high").await;
    app.advance(TimeDelta::seconds(10));

    assert_eq!(phone.request_detection(true, "high").await, expected);
}

#[actix_web::test]
async fn returning_to_the_settings_in_force_is_pending_too() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;
    phone.request_detection(false, "medium").await;

    assert_eq!(phone.request_detection(true, "medium").await["pending"], true);
}

#[actix_web::test]
async fn an_unknown_level_is_refused() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;

    let response =
        phone.http.put("/detection", json!({ "enabled": true, "level": "maximum" })).await;

    response.assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn a_second_phone_sees_the_request_and_then_its_confirmation() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let mut camera_socket = camera.connect_and_report().await;
    let phone = camera.link_phone().await;
    let mut other_socket = camera.link_phone().await.connect().await;

    let response = phone.request_detection(true, "low").await;
    camera_socket.confirm_detection().await;

    assert_eq!(other_socket.receive_event("detection:requested").await.payload, response);
    assert_eq!(
        other_socket.receive_event("detection:confirmed").await.payload,
        phone.get_detection().await
    );
}

#[actix_web::test]
async fn concurrent_requests_reach_the_camera_in_version_order() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let mut socket = camera.connect_and_report().await;
    let phone = camera.link_phone().await;

    let levels = ["low", "high", "medium"].repeat(4);
    futures_util::future::join_all(
        levels.iter().map(|level| phone.request_detection(false, level)),
    )
    .await;

    let commands = socket.drain_payloads("detection:apply").await;
    assert!(commands.is_sorted_by_key(|command| command["version"].as_i64()), "{commands:?}");
    assert_eq!(commands.last().unwrap()["version"], phone.get_detection().await["version"]);
}

/// Returns the requested level of the response.
async fn request_level(phone: &TestPhone, level: &str, request_sequence: i64) -> serde_json::Value {
    let body = json!({ "enabled": true, "level": level, "requestSequence": request_sequence });
    phone.http.put("/detection", body).await.expect_json()["level"].take()
}

#[actix_web::test]
async fn a_delayed_request_does_not_undo_a_later_one() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;
    request_level(&phone, "high", 2).await;

    assert_eq!(request_level(&phone, "low", 1).await, "high");
}

#[actix_web::test]
async fn each_phone_numbers_its_own_requests() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    request_level(&camera.link_phone().await, "high", 2).await;

    assert_eq!(request_level(&camera.link_phone().await, "low", 1).await, "low");
}

#[actix_web::test]
async fn a_phone_whose_numbering_restarts_is_accepted_after_two_minutes() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;
    request_level(&phone, "high", 500).await;

    app.advance(TimeDelta::minutes(2));

    assert_eq!(request_level(&phone, "low", 1).await, "low");
}
