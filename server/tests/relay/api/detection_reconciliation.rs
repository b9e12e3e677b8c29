use chrono::TimeDelta;
use serde_json::json;

use crate::support::{Installation, SocketClient, TestApp, TestCamera, TestPhone};

/// An online camera with its socket, and a linked phone.
async fn connect_camera(app: &TestApp) -> (TestCamera, SocketClient, TestPhone) {
    let camera = app.create_camera().await;
    let (socket, phone) = (camera.connect_and_report().await, camera.link_phone().await);
    (camera, socket, phone)
}

#[track_caller]
fn assert_settings(
    settings: &serde_json::Value,
    is_pending: bool,
    confirmed_enabled: bool,
    confirmed_level: &str,
) {
    assert_eq!(settings["pending"], is_pending);
    assert_eq!(
        settings["confirmedSettings"],
        json!({ "enabled": confirmed_enabled, "level": confirmed_level })
    );
}

#[actix_web::test]
async fn an_acknowledgement_confirms_the_request() {
    let app = TestApp::start().await;
    let (_, mut socket, phone) = connect_camera(&app).await;
    phone.request_detection(false, "high").await;

    let command = socket.confirm_detection().await;

    assert_eq!(command, json!({ "version": 1, "enabled": false, "level": "high" }));
    assert_settings(&phone.get_detection().await, false, false, "high");
}

#[actix_web::test]
async fn a_report_confirms_a_request_whose_acknowledgement_was_lost() {
    let app = TestApp::start().await;
    let (_, mut socket, phone) = connect_camera(&app).await;
    phone.request_detection(true, "high").await;
    let applied = socket.receive_event("detection:apply").await.payload;

    socket.report_status(json!({ "detection": applied })).await;

    assert_settings(&phone.get_detection().await, false, true, "high");
    assert!(socket.drain_events().await.is_empty());
}

#[actix_web::test]
async fn a_camera_that_was_offline_for_days_receives_only_the_last_request() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone().await;
    phone.request_detection(false, "low").await;
    phone.request_detection(true, "high").await;
    app.advance(TimeDelta::days(5));

    let commands = camera.connect().await.drain_payloads("detection:apply").await;

    assert_eq!(commands, [json!({ "version": 2, "enabled": true, "level": "high" })]);
}

#[actix_web::test]
async fn a_pending_request_survives_a_relay_restart() {
    let installation = Installation::create();
    let relay = installation.serve().await;
    let camera = installation.provision_camera(&relay).await;
    camera.link_phone().await.request_detection(false, "medium").await;
    drop(relay);

    let relay = installation.serve().await;

    let mut socket = SocketClient::connect_camera(relay.address, camera.id, &camera.token).await;
    assert_eq!(socket.confirm_detection().await["enabled"], false);
}

#[actix_web::test]
async fn each_report_resends_a_pending_request() {
    let app = TestApp::start().await;
    let (_, mut socket, phone) = connect_camera(&app).await;
    phone.request_detection(true, "high").await;
    let expected = socket.drain_payloads("detection:apply").await;

    socket.report_status(json!({})).await;

    assert_eq!(expected.len(), 1);
    assert_eq!(socket.drain_payloads("detection:apply").await, expected);
}

#[actix_web::test]
async fn a_report_of_the_requested_version_with_other_values_is_pending() {
    let app = TestApp::start().await;
    let (_, mut socket, phone) = connect_camera(&app).await;

    socket
        .report_status(
            json!({ "detection": { "version": 0, "enabled": false, "level": "medium" } }),
        )
        .await;

    assert_settings(&phone.get_detection().await, true, false, "medium");
}

#[actix_web::test]
async fn an_acknowledgement_of_a_superseded_request_leaves_the_newer_one_pending() {
    let app = TestApp::start().await;
    let (_, mut socket, phone) = connect_camera(&app).await;
    phone.request_detection(true, "low").await;
    phone.request_detection(true, "high").await;

    socket.confirm_detection().await;

    assert_settings(&phone.get_detection().await, true, true, "low");
}

#[actix_web::test]
async fn an_old_acknowledgement_after_the_current_one_is_ignored() {
    let app = TestApp::start().await;
    let (_, mut socket, phone) = connect_camera(&app).await;
    phone.request_detection(true, "low").await;
    let old_command = socket.receive_event("detection:apply").await;
    phone.request_detection(true, "high").await;
    socket.confirm_detection().await;

    socket.acknowledge(&old_command, json!({ "version": 1 })).await;

    assert_settings(&phone.get_detection().await, false, true, "high");
}

#[actix_web::test]
async fn off_is_applied_again_after_a_reboot_despite_a_late_old_confirmation() {
    let app = TestApp::start().await;
    let (camera, mut socket, phone) = connect_camera(&app).await;
    phone.request_detection(true, "low").await;
    socket.confirm_detection().await;
    phone.request_detection(false, "low").await;
    socket.confirm_detection().await;

    let mut socket = camera.connect_and_report().await;
    let command = socket.receive_event("detection:apply").await;
    socket.acknowledge(&command, json!({ "version": 1 })).await;

    assert_eq!(command.payload, json!({ "version": 2, "enabled": false, "level": "low" }));
    assert_settings(&phone.get_detection().await, true, true, "medium");
}

#[actix_web::test]
async fn phones_are_told_when_a_reboot_makes_the_request_pending_again() {
    let app = TestApp::start().await;
    let (camera, mut socket, phone) = connect_camera(&app).await;
    phone.request_detection(false, "medium").await;
    socket.confirm_detection().await;
    let previous_revision = phone.get_detection().await["revision"].as_i64();
    let mut phone_socket = phone.connect().await;

    camera.connect_and_report().await;

    let settings = phone_socket.receive_event("detection:confirmed").await.payload;
    assert_settings(&settings, true, true, "medium");
    assert!(settings["revision"].as_i64() > previous_revision);
}
