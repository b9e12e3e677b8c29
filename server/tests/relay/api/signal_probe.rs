use chrono::TimeDelta;
use serde_json::json;

use crate::support::{SocketClient, TestApp, TestCamera};

async fn request_probe(camera: &TestCamera) {
    camera.link_phone().await.http.post("/signal-probe", json!({})).await.assert_status(202);
}

async fn count_probes(mut socket: SocketClient) -> usize {
    socket.drain_payloads("signal:probe").await.len()
}

#[actix_web::test]
async fn a_probe_reaches_only_its_camera() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let socket = camera.connect().await;
    let other_socket = app.create_camera().await.connect().await;

    request_probe(&camera).await;

    assert_eq!(count_probes(socket).await, 1);
    assert_eq!(count_probes(other_socket).await, 0);
}

#[actix_web::test]
async fn a_camera_that_connects_within_three_minutes_is_probed() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    request_probe(&camera).await;

    app.advance(TimeDelta::seconds(179));

    assert_eq!(count_probes(camera.connect().await).await, 1);
}

#[actix_web::test]
async fn a_camera_that_connects_later_is_not_probed() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    request_probe(&camera).await;

    app.advance(TimeDelta::minutes(3));

    assert_eq!(count_probes(camera.connect().await).await, 0);
}

#[actix_web::test]
async fn a_second_request_extends_the_probe() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;

    for _ in 0..2 {
        request_probe(&camera).await;
        app.advance(TimeDelta::minutes(2));
    }

    assert_eq!(count_probes(camera.connect().await).await, 1);
}
