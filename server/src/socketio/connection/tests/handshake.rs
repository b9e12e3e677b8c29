use serde_json::{Value, json};
use tokio::time::Instant;

use super::*;

fn parse_json_after(prefix: &str, packet: &str) -> Value {
    serde_json::from_str(packet.strip_prefix(prefix).unwrap()).unwrap()
}

#[actix_web::test]
async fn open_packet_announces_the_heartbeat_and_the_payload_limit() {
    let client = TestClient::open().await;

    let handshake = parse_json_after("0", &client.open_packet);

    let sid = handshake["sid"].as_str().unwrap();
    assert_eq!(
        handshake,
        json!({ "sid": sid, "upgrades": [], "pingInterval": 25_000, "pingTimeout": 20_000, "maxPayload": 262_144 })
    );
}

#[actix_web::test]
async fn connect_is_answered_with_a_socket_id() {
    let mut client = TestClient::open().await;

    client.send_text(r#"40{"token":"valid"}"#).await;

    assert!(parse_json_after("40", &client.receive_text().await)["sid"].is_string());
}

#[actix_web::test]
async fn refused_token_gets_connect_error_with_the_error_code() {
    let mut client = TestClient::open().await;

    client.send_text(r#"40{"token":"revoked"}"#).await;

    assert_eq!(
        parse_json_after("44", &client.receive_text().await)["data"],
        json!({ "code": "link_revoked" })
    );
    assert_eq!(client.receive_close_code().await, CloseCode::Policy);
}

#[actix_web::test]
async fn transient_fault_closes_the_transport_without_connect_error() {
    let mut client = TestClient::open().await;

    client.send_text(r#"40{"token":"database failure"}"#).await;

    assert_eq!(client.receive_close_code().await, CloseCode::Again);
}

#[actix_web::test]
async fn revocation_during_connect_disconnects() {
    let mut client = TestClient::open().await;

    client.send_text(r#"40{"token":"revoked during connect"}"#).await;
    client.receive_text().await;

    assert_eq!(client.receive_text().await, "41");
}

#[actix_web::test]
async fn unknown_namespace_gets_connect_error() {
    let mut client = TestClient::open().await;

    client.send_text("40/random").await;

    assert_eq!(client.receive_text().await, r#"44/random,{"message":"Invalid namespace"}"#);
}

#[actix_web::test]
async fn event_before_connect_closes_the_transport() {
    let mut client = TestClient::open().await;

    client.send_text(r#"421["echo"]"#).await;

    assert_eq!(client.receive_close_code().await, CloseCode::Protocol);
}

#[actix_web::test]
async fn second_connect_closes_the_transport() {
    let mut client = TestClient::connect().await;

    client.send_text(r#"40{"token":"valid"}"#).await;

    assert_eq!(client.receive_close_code().await, CloseCode::Protocol);
}

#[actix_web::test]
async fn missing_connect_closes_the_transport_after_10_seconds() {
    let mut client = TestClient::open().await;
    let start = Instant::now();

    assert_eq!(client.receive_close_code().await, CloseCode::Policy);
    assert_eq!(start.elapsed().as_secs(), 10);
}

#[actix_web::test]
async fn disconnect_packet_ends_the_session() {
    let mut client = TestClient::connect().await;

    client.send_text("41").await;

    assert_eq!(client.receive_close_code().await, CloseCode::Normal);
    assert!(!client.has_session());
}
