use diesel::connection::SimpleConnection;
use futures_util::future::join_all;
use serde_json::json;
use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;
use uuid::Uuid;

use crate::support::{CloseReason, TestApp};

#[actix_web::test]
async fn a_valid_code_returns_the_camera_and_a_working_token() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;

    let link = camera.request_link(json!({})).await.expect_json();

    assert_eq!(link["id"], json!(camera.id));
    assert_eq!(link["model"], "Sunpost S1");
    let phone = app.http.with_token(link["deviceToken"].as_str().unwrap());
    phone.get(&format!("/cameras/{}/detection", camera.id)).await.assert_status(200);
}

#[actix_web::test]
async fn an_unknown_or_malformed_code_is_refused() {
    let app = TestApp::start().await;
    let camera = app.create_camera_with_code("K7M29XQ4TB8R").await;

    for code in ["K7M29XQ4TB8S", "K7M2", "", "K7M29XQ4TB8\0"] {
        camera.request_link(json!({ "code": code })).await.assert_error(404, "unknown_code");
    }
}

#[actix_web::test]
async fn case_spaces_and_dashes_in_a_code_are_ignored() {
    let app = TestApp::start().await;
    let camera = app.create_camera_with_code("K7M29XQ4TB8R").await;

    let link =
        camera.request_link(json!({ "code": "k7m2\u{A0}9xq4\u{2013}tb8r\n" })).await.expect_json();

    assert_eq!(link["id"], json!(camera.id));
}

#[actix_web::test]
async fn a_name_is_measured_in_code_points_after_trimming_and_composition() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;

    let name = format!("  {}🐴 ", "e\u{301}".repeat(29));

    camera.request_link(json!({ "name": name })).await.assert_status(200);
}

#[actix_web::test]
async fn a_blank_or_overlong_name_is_refused() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;

    for name in [" \n\0".to_owned(), "a".repeat(31)] {
        camera.request_link(json!({ "name": name })).await.assert_error(400, "invalid_request");
    }
}

#[actix_web::test]
async fn a_camera_that_the_phone_holds_is_already_added() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone_with(json!({ "installationId": "first" })).await;

    let request =
        json!({ "installationId": "first", "linkedCameraIds": [Uuid::new_v4(), camera.id] });

    camera.request_link(request).await.assert_error(409, "already_added");
    phone.http.get("/detection").await.assert_status(200);
}

#[actix_web::test]
async fn of_three_concurrent_phones_only_one_gets_the_fifth_slot() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    for _ in 0..4 {
        camera.link_phone().await;
    }

    let responses = join_all((0..3).map(|_| camera.request_link(json!({})))).await;

    let refusals: Vec<_> = responses.iter().filter(|response| response.status != 200).collect();
    assert_eq!(refusals.len(), 2);
    for refusal in refusals {
        refusal.assert_error(409, "phone_limit_reached");
    }
}

#[actix_web::test]
async fn an_installation_can_link_again_when_all_five_slots_are_taken() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    for index in 0..5 {
        camera.link_phone_with(json!({ "installationId": format!("phone-{index}") })).await;
    }

    camera.request_link(json!({ "installationId": "phone-2" })).await.assert_status(200);

    camera
        .request_link(json!({ "installationId": "phone-5" }))
        .await
        .assert_error(409, "phone_limit_reached");
}

#[actix_web::test]
async fn linking_again_revokes_the_previous_link_of_the_installation() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let previous = camera.link_phone_with(json!({ "installationId": "first" })).await;
    let mut socket = previous.connect().await;

    camera.link_phone_with(json!({ "installationId": "first" })).await;

    previous.http.get("/status").await.assert_error(401, "link_revoked");
    assert_eq!(socket.wait_for_close().await, CloseReason::Disconnect);
}

#[actix_web::test]
async fn the_previous_link_loses_its_socket_even_if_the_request_is_cancelled() {
    const BLOCKED_QUERIES: &str =
        "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let previous = camera.link_phone_with(json!({ "installationId": "first" })).await;
    let mut socket = previous.connect().await;
    let mut lock_holder = app.database.connect();
    lock_holder.batch_execute("BEGIN; SELECT FROM cameras FOR UPDATE").unwrap();
    let body =
        json!({ "code": camera.code, "name": "Gate", "installationId": "first" }).to_string();
    let request = format!(
        "POST /cameras/link HTTP/1.1\r\nHost: relay\r\nContent-Type: application/json\r\n\
         Content-Length: {}\r\n\r\n{body}",
        body.len()
    );
    let mut stream = TcpStream::connect(app.address).await.unwrap();
    stream.write_all(request.as_bytes()).await.unwrap();
    app.database.wait_for_row_count(BLOCKED_QUERIES, 1).await;

    // A TCP reset cancels the handler. The relay's one worker sees it before the next request.
    stream.set_zero_linger().unwrap();
    drop(stream);
    app.http.get("/health").await;
    lock_holder.batch_execute("COMMIT").unwrap();

    assert_eq!(socket.wait_for_close().await, CloseReason::Disconnect);
}

#[actix_web::test]
async fn an_installation_keeps_its_link_to_another_camera() {
    let app = TestApp::start().await;
    let phone =
        app.create_camera().await.link_phone_with(json!({ "installationId": "first" })).await;

    app.create_camera().await.link_phone_with(json!({ "installationId": "first" })).await;

    phone.http.get("/detection").await.assert_status(200);
}
