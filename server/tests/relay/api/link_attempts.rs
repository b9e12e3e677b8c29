use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use crate::support::{TestApp, TestResponse};

const WRONG_CODE: &str = "WRONG";

async fn attempt_link(app: &TestApp, code: &str, forwarded_for: &str) -> TestResponse {
    let request = app
        .http
        .build_request(Method::POST, "/cameras/link")
        .header("X-Forwarded-For", forwarded_for);
    TestResponse::receive(request.json(&json!({ "code": code, "name": "North field" }))).await
}

async fn fail_attempts(app: &TestApp, attempt_count: usize, forwarded_for: &str) {
    for _ in 0..attempt_count {
        attempt_link(app, WRONG_CODE, forwarded_for).await.assert_error(404, "unknown_code");
    }
}

#[actix_web::test]
async fn ten_failures_block_even_a_valid_code() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;

    fail_attempts(&app, 10, "").await;

    camera.request_link(json!({})).await.assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn the_block_ends_after_a_minute() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    fail_attempts(&app, 10, "").await;

    app.advance(TimeDelta::minutes(1));

    camera.request_link(json!({})).await.assert_status(200);
}

#[actix_web::test]
async fn a_successful_attempt_does_not_count() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    fail_attempts(&app, 9, "").await;

    camera.link_phone().await;

    camera.request_link(json!({})).await.assert_status(200);
}

#[actix_web::test]
async fn concurrent_attempts_cannot_exceed_the_limit() {
    let app = TestApp::start().await;
    fail_attempts(&app, 9, "").await;

    let responses = join_all((0..30).map(|_| attempt_link(&app, "AAAABBBBCCCC", ""))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 404).count(), 1);
}

#[actix_web::test]
async fn a_forwarded_address_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::start().await;
    fail_attempts(&app, 10, "192.0.2.1").await;

    attempt_link(&app, WRONG_CODE, "192.0.2.2").await.assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let app = TestApp::start_with(&[("SUNPOST_TRUSTED_PROXIES", "127.0.0.1")]).await;
    fail_attempts(&app, 10, "192.0.2.1").await;

    attempt_link(&app, WRONG_CODE, "192.0.2.2").await.assert_error(404, "unknown_code");
}

#[actix_web::test]
async fn only_the_address_that_the_proxy_appended_counts() {
    let app = TestApp::start_with(&[("SUNPOST_TRUSTED_PROXIES", "127.0.0.0/8")]).await;
    fail_attempts(&app, 10, "192.0.2.1").await;

    attempt_link(&app, WRONG_CODE, "192.0.2.2, 192.0.2.1").await.assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn an_ipv6_prefix_shares_one_limit() {
    let app = TestApp::start_with(&[("SUNPOST_TRUSTED_PROXIES", "127.0.0.1")]).await;
    fail_attempts(&app, 10, "2001:db8::1").await;

    attempt_link(&app, WRONG_CODE, "2001:db8::2").await.assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn failures_spread_over_the_minute_count_together() {
    let app = TestApp::start().await;
    fail_attempts(&app, 9, "").await;
    app.advance(TimeDelta::seconds(59));

    fail_attempts(&app, 1, "").await;

    attempt_link(&app, WRONG_CODE, "").await.assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn only_the_failures_of_the_last_minute_count() {
    let app = TestApp::start().await;
    for _ in 0..2 {
        fail_attempts(&app, 5, "").await;
        app.advance(TimeDelta::seconds(30));
    }

    fail_attempts(&app, 5, "").await;

    attempt_link(&app, WRONG_CODE, "").await.assert_error(429, "rate_limited");
}
