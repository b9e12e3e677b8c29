use std::net::SocketAddr;
use std::sync::LazyLock;
use std::time::Duration;

use bytes::Bytes;
use reqwest::header::HeaderMap;
use reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);

/// Shared, because building a client loads the TLS roots. It keeps no connection, which would
/// outlive the runtime of the test that opened it.
static CLIENT: LazyLock<Client> = LazyLock::new(|| {
    Client::builder().no_proxy().pool_max_idle_per_host(0).timeout(REQUEST_TIMEOUT).build().unwrap()
});

#[derive(Clone)]
pub struct HttpClient {
    address: SocketAddr,
    path_prefix: String,
    token: Option<String>,
}

impl HttpClient {
    pub fn new(address: SocketAddr) -> Self {
        Self { address, path_prefix: String::new(), token: None }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self { token: Some(token.to_owned()), ..self.clone() }
    }

    pub fn with_path_prefix(&self, path_prefix: &str) -> Self {
        Self { path_prefix: path_prefix.to_owned(), ..self.clone() }
    }

    /// Finish the request with `TestResponse::receive`.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request =
            CLIENT.request(method, format!("http://{}{}{path}", self.address, self.path_prefix));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).json(&body)).await
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: response.bytes().await.unwrap(),
        }
    }

    #[track_caller]
    pub fn assert_status(&self, expected: u16) -> &Self {
        assert_eq!(self.status, expected, "body: {}", String::from_utf8_lossy(&self.body));
        self
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.assert_status(expected_status).parse_json()["code"], expected_code);
    }

    /// The body of a 200 response.
    #[track_caller]
    pub fn expect_json(&self) -> Value {
        self.assert_status(200).parse_json()
    }

    #[track_caller]
    pub fn parse_json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap()
    }
}
