use actix_http::ws::Item;
use bytes::Bytes;

use super::*;
use crate::socketio::MAX_MESSAGE_BYTES;
use crate::socketio::packet::EncodedPacket;
use crate::socketio::transport::MAX_QUEUED_BYTES;

const BINARY_ECHO: &str = r#"451-1["echo",{"_placeholder":true,"num":0}]"#;

fn build_bytes(length: usize) -> Bytes {
    vec![7; length].into()
}

async fn send_to_stalled_client(client: &TestClient, byte_count: usize) {
    let payload = Payload::Binary(build_bytes(byte_count));
    client.send_command(Command::Send(EncodedPacket::from_event("audio", payload)));
    tokio::time::sleep(Duration::from_secs(1)).await;
}

#[actix_web::test]
async fn reassembles_text_split_inside_a_character() {
    let mut client = TestClient::connect().await;
    let mut first = Bytes::from(r#"421["echo","é"]"#);
    let last = first.split_off(13);

    client.send_message(Message::Continuation(Item::FirstText(first))).await;
    client.send_message(Message::Continuation(Item::Last(last))).await;

    assert_eq!(client.receive_text().await, r#"431["é"]"#);
}

#[actix_web::test]
async fn reassembles_an_attachment_around_a_control_frame() {
    let mut client = TestClient::connect().await;

    client.send_text(BINARY_ECHO).await;
    client.send_message(Message::Continuation(Item::FirstBinary("a".into()))).await;
    client.send_message(Message::Ping("probe".into())).await;
    client.send_message(Message::Continuation(Item::Continue("b".into()))).await;
    client.send_message(Message::Continuation(Item::Last("c".into()))).await;

    assert_eq!(client.receive_frame().await, Frame::Pong("probe".into()));
    client.receive_text().await;
    assert_eq!(client.receive_frame().await, Frame::Binary("abc".into()));
}

#[actix_web::test]
async fn accepts_a_message_at_the_limit() {
    let mut client = TestClient::connect().await;

    client.send_text(BINARY_ECHO).await;
    client.send_message(Message::Binary(build_bytes(MAX_MESSAGE_BYTES))).await;

    client.receive_text().await;
    assert_eq!(client.receive_frame().await, Frame::Binary(build_bytes(MAX_MESSAGE_BYTES)));
}

#[actix_web::test]
async fn message_past_the_limit_closes_the_transport() {
    let mut client = TestClient::connect().await;

    client.send_text(BINARY_ECHO).await;
    client.send_message(Message::Binary(build_bytes(MAX_MESSAGE_BYTES + 1))).await;

    assert_eq!(client.receive_close_code().await, CloseCode::Size);
}

#[actix_web::test]
async fn fragments_past_the_limit_close_the_transport() {
    let mut client = TestClient::connect().await;

    client.send_text(BINARY_ECHO).await;
    client
        .send_message(Message::Continuation(Item::FirstBinary(build_bytes(MAX_MESSAGE_BYTES))))
        .await;
    client.send_message(Message::Continuation(Item::Continue(build_bytes(1)))).await;

    assert_eq!(client.receive_close_code().await, CloseCode::Size);
}

#[actix_web::test]
async fn malformed_packet_closes_the_transport() {
    let mut client = TestClient::connect().await;

    client.send_text("4abc").await;

    assert_eq!(client.receive_close_code().await, CloseCode::Protocol);
}

#[actix_web::test]
async fn slow_client_within_the_queue_limit_loses_nothing() {
    let mut client = TestClient::connect().await;

    send_to_stalled_client(&client, MAX_QUEUED_BYTES).await;

    client.receive_text().await;
    assert_eq!(client.receive_frame().await, Frame::Binary(build_bytes(MAX_QUEUED_BYTES)));
}

#[actix_web::test]
async fn client_that_stops_reading_is_disconnected_past_the_queue_limit() {
    let client = TestClient::connect().await;

    send_to_stalled_client(&client, MAX_QUEUED_BYTES).await;
    send_to_stalled_client(&client, 128 * 1024).await;

    assert!(!client.has_session());
}

#[actix_web::test]
async fn text_that_is_not_utf8_closes_the_transport() {
    let mut client = TestClient::connect().await;

    client
        .send_message(Message::Continuation(Item::FirstText(Bytes::from_static(b"42\xff"))))
        .await;
    client.send_message(Message::Continuation(Item::Last(Bytes::new()))).await;

    assert_eq!(client.receive_close_code().await, CloseCode::Protocol);
}

#[actix_web::test]
async fn attachment_without_its_packet_closes_the_transport() {
    let mut client = TestClient::connect().await;

    client.send_message(Message::Binary(build_bytes(2))).await;

    assert_eq!(client.receive_close_code().await, CloseCode::Protocol);
}

#[actix_web::test]
async fn close_packet_ends_the_session() {
    let mut client = TestClient::connect().await;

    client.send_text("1").await;

    assert_eq!(client.receive_close_code().await, CloseCode::Normal);
    assert!(!client.has_session());
}
