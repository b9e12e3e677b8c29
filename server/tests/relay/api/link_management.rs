use serde_json::json;

use super::subscriber::Subscriber;
use crate::support::{CloseReason, TestApp};

#[actix_web::test]
async fn a_rename_applies_to_a_notification_that_is_still_undelivered() {
    let mut subscriber = Subscriber::start_disconnected().await;
    subscriber.upload("animal").await;

    subscriber
        .phone
        .http
        .patch("/link", json!({ "name": " <b>Gate</b> & co " }))
        .await
        .assert_status(204);
    subscriber.connect().await;

    assert_eq!(subscriber.receive_field("title").await, ["<b>Gate</b> & co"]);
}

#[actix_web::test]
async fn a_rename_leaves_the_name_of_another_phone() {
    let mut subscriber = Subscriber::start_connected().await;
    let other_phone = subscriber.camera.link_phone().await;
    subscriber.receive_notifications().await;

    other_phone.http.patch("/link", json!({ "name": "Gate" })).await.assert_status(204);
    subscriber.upload("animal").await;

    assert_eq!(subscriber.receive_field("title").await, ["North field"]);
}

#[actix_web::test]
async fn a_rename_to_a_blank_name_is_refused() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;

    phone.http.patch("/link", json!({ "name": " " })).await.assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn unlinking_revokes_the_token_and_ends_its_socket() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;
    let mut socket = phone.connect_with_push().await;

    phone.http.delete("/link").await.assert_status(204);

    phone.http.delete("/link").await.assert_error(401, "link_revoked");
    assert_eq!(socket.wait_for_close().await, CloseReason::Disconnect);
}

#[actix_web::test]
async fn unlinking_frees_the_slot() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone().await;
    for _ in 0..4 {
        camera.link_phone().await;
    }

    phone.http.delete("/link").await.assert_status(204);

    camera.request_link(json!({})).await.assert_status(200);
}

#[actix_web::test]
async fn unlinking_leaves_the_other_phones_notified() {
    let mut subscriber = Subscriber::start_connected().await;
    let other_phone = subscriber.camera.link_phone().await;
    subscriber.receive_notifications().await;

    other_phone.http.delete("/link").await.assert_status(204);
    let id = subscriber.upload("animal").await;

    assert_eq!(subscriber.receive_field("passageId").await, [id]);
}
