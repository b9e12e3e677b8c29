use chrono::TimeDelta;
use serde_json::json;

use crate::support::{PassageBuilder, TestApp};

#[actix_web::test]
async fn there_is_no_status_before_the_first_report() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;

    phone.http.get("/status").await.assert_status(204);
}

#[actix_web::test]
async fn the_status_holds_the_last_report() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone().await;
    let reported_at = app.now();

    camera
        .connect()
        .await
        .report_status(json!({ "signal": "weak", "batteryPct": 82, "charging": true }))
        .await;
    app.advance(TimeDelta::seconds(5));

    let expected = json!({
        "cameraId": camera.id, "online": true, "stateSince": reported_at, "lastSeen": reported_at,
        "reportedAt": reported_at, "relayTime": app.now(), "signal": "weak", "card": "ok",
        "cardUsedMB": 12_000, "cardTotalMB": 64_000, "dataMonthMB": 310.5, "data30dMB": 920.25,
        "batteryPct": 82, "charging": true,
    });
    assert_eq!(phone.http.get("/status").await.expect_json(), expected);
}

#[actix_web::test]
async fn a_report_is_acknowledged_with_the_relay_time() {
    let app = TestApp::start().await;
    let mut socket = app.create_camera().await.connect().await;

    assert_eq!(socket.report_status(json!({})).await, json!({ "relayTime": app.now() }));
}

#[actix_web::test]
async fn a_report_reaches_a_connected_phone() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let mut socket = camera.link_phone().await.connect().await;

    camera.connect().await.report_status(json!({ "card": "missing" })).await;

    assert_eq!(socket.receive_event("status").await.payload["card"], "missing");
}

#[actix_web::test]
async fn a_battery_level_that_is_no_longer_reported_is_absent() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let mut socket = camera.connect().await;
    socket.report_status(json!({ "batteryPct": 82 })).await;

    socket.report_status(json!({})).await;

    let status = camera.link_phone().await.http.get("/status").await.expect_json();
    assert_eq!(status.get("batteryPct"), None);
}

#[actix_web::test]
async fn an_invalid_report_is_refused_and_not_stored() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let mut socket = camera.connect().await;

    for overrides in [
        json!({ "batteryPct": 101 }),
        json!({ "dataMonthMB": -1 }),
        json!({ "signal": "excellent" }),
    ] {
        assert_eq!(socket.report_status(overrides).await["code"], "invalid_request");
    }

    camera.link_phone().await.http.get("/status").await.assert_status(204);
}

#[actix_web::test]
async fn the_camera_is_offline_once_its_last_contact_is_more_than_ten_minutes_old() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone().await;
    camera.connect_and_report().await;

    app.advance(TimeDelta::minutes(10));
    assert_eq!(phone.http.get("/status").await.expect_json()["online"], true);
    app.advance(TimeDelta::milliseconds(1));
    assert_eq!(phone.http.get("/status").await.expect_json()["online"], false);
}

#[actix_web::test]
async fn an_offline_camera_is_so_since_ten_minutes_after_its_last_contact() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    camera.connect_and_report().await;
    let expected = app.now() + TimeDelta::minutes(10);

    app.advance(TimeDelta::minutes(15));

    let status = camera.link_phone().await.http.get("/status").await.expect_json();
    assert_eq!(status["stateSince"], json!(expected));
}

#[actix_web::test]
async fn only_a_report_gap_over_ten_minutes_changes_state_since() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone().await;
    let mut socket = camera.connect_and_report().await;
    let start = app.now();

    for (gap_minutes, expected) in [(1, start), (9, start), (11, start + TimeDelta::minutes(21))] {
        app.advance(TimeDelta::minutes(gap_minutes));
        socket.report_status(json!({})).await;
        assert_eq!(phone.http.get("/status").await.expect_json()["stateSince"], json!(expected));
    }
}

#[actix_web::test]
async fn an_upload_brings_the_camera_back_online() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    camera.connect_and_report().await;
    app.advance(TimeDelta::minutes(15));
    let mut socket = camera.link_phone().await.connect().await;

    camera.store_passage(PassageBuilder::at(app.now())).await;

    let status = socket.receive_event("status").await.payload;
    assert_eq!((&status["online"], &status["stateSince"]), (&json!(true), &json!(app.now())));
}
