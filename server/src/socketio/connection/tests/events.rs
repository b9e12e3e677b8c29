use serde_json::{Value, json};
use tokio::sync::mpsc::{self, UnboundedReceiver};

use super::*;
use crate::socketio::task_queue::MAX_QUEUED_TASKS;

/// Returns the event's ack ID. The receiver gets the acknowledgement, and closes with the callback.
async fn emit_with_ack(client: &mut TestClient) -> (String, UnboundedReceiver<Value>) {
    let (sender, receiver) = mpsc::unbounded_channel();
    client.send_command(Command::emit_with_ack("question", &1, |ack| async move {
        sender.send(ack).unwrap();
        Ok(())
    }));
    let packet = client.receive_text().await;
    let ack_id = packet.strip_prefix("42").unwrap().strip_suffix(r#"["question",1]"#).unwrap();
    (ack_id.to_owned(), receiver)
}

#[actix_web::test]
async fn acknowledges_an_event_under_its_ack_id() {
    let mut client = TestClient::connect().await;

    client.send_text(r#"42456["echo",{"text":"é"}]"#).await;

    assert_eq!(client.receive_text().await, r#"43456[{"text":"é"}]"#);
}

#[actix_web::test]
async fn event_without_an_ack_id_gets_no_acknowledgement() {
    let mut client = TestClient::connect().await;

    client.send_text(r#"42["sleep",0]"#).await;
    client.send_text(r#"421["sleep",1]"#).await;

    assert_eq!(client.receive_text().await, "431[1]");
}

#[actix_web::test]
async fn acknowledges_a_binary_event_with_an_attachment() {
    let mut client = TestClient::connect().await;

    client.send_text(r#"451-7["echo",{"_placeholder":true,"num":0}]"#).await;
    client.send_message(Message::Binary("samples".into())).await;

    assert_eq!(client.receive_text().await, r#"461-7[{"_placeholder":true,"num":0}]"#);
    assert_eq!(client.receive_frame().await, Frame::Binary("samples".into()));
}

#[actix_web::test]
async fn acknowledges_a_failed_event_with_its_error() {
    let mut client = TestClient::connect().await;

    client.send_text(r#"421["unknown"]"#).await;

    assert!(client.receive_text().await.starts_with(r#"431[{"code":"invalid_request""#));
}

#[actix_web::test]
async fn handles_events_in_order_of_arrival() {
    let mut client = TestClient::connect().await;

    client.send_text(r#"421["sleep",3]"#).await;
    client.send_text(r#"422["sleep",0]"#).await;

    assert_eq!(client.receive_text().await, "431[3]");
    assert_eq!(client.receive_text().await, "432[0]");
}

#[actix_web::test]
async fn too_many_waiting_events_close_the_transport() {
    let mut client = TestClient::connect().await;

    for _ in 0..MAX_QUEUED_TASKS + 2 {
        client.send_text(r#"42["sleep",5]"#).await;
    }

    assert_eq!(client.receive_close_code().await, CloseCode::Again);
}

#[actix_web::test]
async fn passes_a_repeated_acknowledgement_to_its_callback_once() {
    let mut client = TestClient::connect().await;
    let (ack_id, mut acks) = emit_with_ack(&mut client).await;

    client.send_text(&format!(r#"43{ack_id}["first"]"#)).await;
    client.send_text(&format!(r#"43{ack_id}["second"]"#)).await;

    assert_eq!(acks.recv().await, Some(json!("first")));
    assert_eq!(acks.recv().await, None);
}

#[actix_web::test]
async fn handles_an_acknowledgement_that_precedes_the_clients_disconnect() {
    let mut client = TestClient::connect().await;
    let (ack_id, mut acks) = emit_with_ack(&mut client).await;

    for text in [r#"42["sleep",3]"#, &format!("43{ack_id}[]"), "41"] {
        client.send_text(text).await;
    }

    assert_eq!(acks.recv().await, Some(Value::Null));
}

#[actix_web::test]
async fn drops_the_queued_acknowledgement_of_a_disconnected_peer() {
    let mut client = TestClient::connect().await;
    let (ack_id, mut acks) = emit_with_ack(&mut client).await;
    for text in [r#"42["sleep",3]"#, &format!("43{ack_id}[]"), r#"421["noop"]"#] {
        client.send_text(text).await;
    }
    client.receive_text().await;

    client.send_command(Command::Disconnect);

    assert_eq!(acks.recv().await, None);
}
