use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;

use crate::support::{PassageBuilder, TestApp, TestPhone, TestResponse};

const MAX_JSON_BYTES: usize = 64 * 1024;

/// A refusal states the limit's value.
#[track_caller]
pub fn assert_limit_refusal(response: &TestResponse, status: u16, code: &str, limit: usize) {
    response.assert_error(status, code);
    let body = response.parse_json();
    assert!(body["message"].as_str().unwrap().contains(&limit.to_string()), "body: {body}");
}

async fn send_json_of_size(phone: &TestPhone, byte_count: usize) -> TestResponse {
    let mut body = json!({ "name": "Gate" }).to_string().into_bytes();
    body.resize(byte_count, b' ');
    let request = phone.http.build_request(Method::PATCH, "/link");
    TestResponse::receive(request.header("Content-Type", "application/json").body(body)).await
}

/// Returns a phone whose camera has 1,001 passages.
async fn link_phone_with_passages(app: &TestApp) -> TestPhone {
    let phone = app.create_camera().await.link_phone().await;
    let (camera_id, at) = (phone.camera_id, (app.now() - TimeDelta::hours(1)).to_rfc3339());
    app.database.execute(&format!(
        "INSERT INTO passages (camera_id, id, sequence, at, received_at, category, sentence, has_photo)
         SELECT '{camera_id}', gen_random_uuid(), sequence, '{at}', '{at}', 'animal', 'A horse.', false
         FROM generate_series(1, 1001) AS sequence"
    ));
    app.database.execute("UPDATE cameras SET last_passage_sequence = 1001");
    phone
}

#[actix_web::test]
async fn a_json_body_is_limited_to_64_kib() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;

    let at_limit = send_json_of_size(&phone, MAX_JSON_BYTES).await;
    let past_limit = send_json_of_size(&phone, MAX_JSON_BYTES + 1).await;

    at_limit.assert_status(204);
    assert_limit_refusal(&past_limit, 413, "payload_too_large", MAX_JSON_BYTES);
}

#[actix_web::test]
async fn a_page_holds_200_passages_by_default() {
    let app = TestApp::start().await;
    let phone = link_phone_with_passages(&app).await;

    assert_eq!(phone.list_passages().await.len(), 200);
}

#[actix_web::test]
async fn a_page_is_limited_to_1000_passages() {
    let app = TestApp::start().await;
    let phone = link_phone_with_passages(&app).await;

    let at_limit = phone.http.get("/passages?limit=1000").await;
    let past_limit = phone.http.get("/passages?limit=1001").await;

    assert_eq!(at_limit.expect_json()["passages"].as_array().unwrap().len(), 1000);
    assert_limit_refusal(&past_limit, 400, "invalid_request", 1000);
}

#[actix_web::test]
async fn a_camera_is_limited_to_10000_passages_a_day() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    camera.store_passage(PassageBuilder::at(app.now())).await;
    app.database.execute("UPDATE cameras SET quota_count = 9999");

    let at_limit = camera.upload(&PassageBuilder::at(app.now())).await;
    let past_limit = camera.upload(&PassageBuilder::at(app.now())).await;

    at_limit.assert_status(201);
    assert_limit_refusal(&past_limit, 429, "rate_limited", 10_000);
}

#[actix_web::test]
async fn an_address_is_limited_to_10_failed_link_attempts() {
    let app = TestApp::start().await;
    let body = json!({ "code": "WRONG", "name": "North field" });

    for _ in 0..10 {
        app.http.post("/cameras/link", body.clone()).await.assert_error(404, "unknown_code");
    }

    assert_limit_refusal(&app.http.post("/cameras/link", body).await, 429, "rate_limited", 10);
}
