use reqwest::Method;
use serde_json::json;

use crate::support::{TestApp, TestDatabase, TestResponse};

#[actix_web::test]
async fn health_is_204_while_the_database_answers() {
    let app = TestApp::start().await;

    app.http.get("/health").await.assert_status(204);
}

#[actix_web::test]
async fn health_is_503_without_a_database() {
    let dropped_url = TestDatabase::create().url.clone();
    let app = TestApp::start_with(&[("DATABASE_URL", dropped_url.as_str())]).await;

    app.http.get("/health").await.assert_error(503, "service_unavailable");
}

#[actix_web::test]
async fn an_unknown_route_gets_a_json_error() {
    let app = TestApp::start().await;

    app.http.get("/cameras").await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_malformed_body_query_or_path_gets_a_json_error() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;

    app.http
        .post("/cameras/link", json!({ "code": 12 }))
        .await
        .assert_error(400, "invalid_request");
    phone.http.get("/passages?since=yesterday").await.assert_error(400, "invalid_request");
    phone.http.get("/passages/first").await.assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn only_a_configured_origin_is_allowed() {
    let app = TestApp::start_with(&[(
        "SUNPOST_ALLOWED_ORIGINS",
        "http://localhost:8081/, https://app.example",
    )])
    .await;

    for (origin, is_expected) in [("http://localhost:8081", true), ("http://localhost:8082", false)]
    {
        let response = TestResponse::receive(
            app.http.build_request(Method::GET, "/cameras").header("Origin", origin),
        )
        .await;
        assert_eq!(
            response.headers.contains_key("Access-Control-Allow-Origin"),
            is_expected,
            "{origin}"
        );
    }
}

#[actix_web::test]
async fn a_json_response_must_not_be_stored() {
    let app = TestApp::start().await;

    let response = app.create_camera().await.request_link(json!({})).await;

    assert_eq!(response.headers["Cache-Control"], "no-store");
}
