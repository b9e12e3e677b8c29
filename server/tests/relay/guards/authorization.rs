//! The routes come from the OpenAPI document, so a new route is covered without a change here.

use reqwest::Method;
use serde_json::{Value, json};
use sunpost_relay::app::render_openapi;
use uuid::Uuid;

use super::credentials::Credentials;
use crate::support::{PassageBuilder, SocketClient, TestApp, TestResponse};

pub struct Route {
    pub method: Method,
    pub path: String,
    /// `deviceToken` or `cameraToken`; `None` for a route without a bearer token.
    scheme: Option<String>,
    content_type: Option<String>,
}

pub fn list_routes() -> Vec<Route> {
    let document: Value = serde_json::from_str(&render_openapi().unwrap()).unwrap();
    let get_first_key = |value: &Value| value.as_object()?.keys().next().cloned();
    let mut routes = Vec::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        routes.extend(operations.as_object().unwrap().iter().map(|(method, operation)| Route {
            method: method.to_uppercase().parse().unwrap(),
            path: path.clone(),
            scheme: get_first_key(&operation["security"][0]),
            content_type: get_first_key(&operation["requestBody"]["content"]),
        }));
    }
    routes
}

/// The request is valid for every route, so that only its token can be the cause of a refusal.
async fn send_request(
    app: &TestApp,
    route: &Route,
    camera_id: Uuid,
    token: Option<&str>,
) -> TestResponse {
    let path = ["{linkId}", "{passageId}", "{sessionId}", "{streamId}"]
        .iter()
        .fold(route.path.clone(), |path, name| path.replace(name, &Uuid::new_v4().to_string()))
        .replace("{cameraId}", &camera_id.to_string())
        .replace("{sequence}", "0");
    let client = token.map_or_else(|| app.http.clone(), |token| app.http.with_token(token));
    let request = client.build_request(route.method.clone(), &format!("{path}?day=2027-01-10"));
    TestResponse::receive(match route.content_type.as_deref() {
        None => request,
        Some("application/json") => request.json(&json!({
            "name": "North field",
            "enabled": true,
            "level": "high",
            "pushToken": "push-token",
            "platform": "android",
            "at": app.now(),
        })),
        Some("multipart/form-data") => {
            request.multipart(PassageBuilder::at(app.now()).build_form())
        }
        Some(content_type) => request.header("Content-Type", content_type).body("media"),
    })
    .await
}

async fn assert_route_is_guarded(app: &TestApp, route: &Route, credentials: &Credentials) {
    let name = format!("{} {}", route.method, route.path);
    for refused in &credentials.refused_tokens {
        let response =
            send_request(app, route, credentials.camera_id, refused.token.as_deref()).await;
        assert_eq!(response.status, 401, "{name} with {}", refused.description);
        assert_eq!(
            response.parse_json()["code"],
            refused.expected_code,
            "{name} with {}",
            refused.description
        );
    }
    let response =
        send_request(app, route, credentials.camera_id, Some(&credentials.valid_token)).await;
    assert!(!matches!(response.status, 400 | 401 | 500), "{name} with a valid token: {response:?}");
}

async fn assert_socket_is_guarded(app: &TestApp, endpoint: &str, credentials: &Credentials) {
    let path = format!("/cameras/{}/{endpoint}", credentials.camera_id);
    for refused in &credentials.refused_tokens {
        let token = refused.token.as_deref().unwrap_or_default();
        let code = SocketClient::try_connect(app.address, &path, token).await.err();
        assert_eq!(
            code.as_deref(),
            Some(refused.expected_code),
            "{endpoint} with {}",
            refused.description
        );
    }
    SocketClient::try_connect(app.address, &path, &credentials.valid_token).await.unwrap();
}

#[actix_web::test]
async fn every_route_and_socket_takes_only_its_own_token() {
    let app = TestApp::start().await;
    let (phone, camera) = Credentials::create(&app).await;
    let mut routes = list_routes();
    // Unlinking ends the valid device token, so it goes last.
    routes.sort_by_key(|route| route.method == Method::DELETE && route.path.ends_with("/link"));

    assert_socket_is_guarded(&app, "socket.io", &phone).await;
    assert_socket_is_guarded(&app, "uplink/socket.io", &camera).await;
    for route in routes.iter().filter(|route| route.scheme.is_some()) {
        let credentials = if route.path.contains("/uplink/") { &camera } else { &phone };
        assert_route_is_guarded(&app, route, credentials).await;
    }
}

#[test]
fn only_linking_and_health_take_neither_a_bearer_token_nor_a_stream_token() {
    let mut public_paths: Vec<_> = list_routes()
        .into_iter()
        .filter(|route| route.scheme.is_none() && !route.path.contains("{streamToken}"))
        .map(|route| route.path)
        .collect();
    public_paths.sort();

    assert_eq!(public_paths, ["/cameras/link", "/health"]);
}
