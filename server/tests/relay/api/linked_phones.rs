use chrono::TimeDelta;
use serde_json::{Value, json};

use super::subscriber::Subscriber;
use crate::support::{CloseReason, TestApp, TestPhone};

async fn list_phones(phone: &TestPhone) -> Vec<Value> {
    phone.http.get("/links").await.expect_json().as_array().unwrap().clone()
}

async fn format_link_path(phone: &TestPhone) -> String {
    let phones = list_phones(phone).await;
    format!(
        "/links/{}",
        phones.iter().find(|phone| phone["isCurrent"] == true).unwrap()["id"].as_str().unwrap()
    )
}

#[actix_web::test]
async fn each_phone_is_listed_with_its_label_and_dates_and_no_secret() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let start = app.now();
    let first = camera
        .link_phone_with(json!({ "phoneLabel": " Pixel 8 ", "installationId": "secret" }))
        .await;
    app.advance(TimeDelta::hours(1));
    first.get_detection().await;
    let first_used_at = app.now();
    app.advance(TimeDelta::hours(1));

    let phones = list_phones(&camera.link_phone().await).await;

    let expected = [
        json!({ "id": phones[0]["id"], "phoneLabel": "Pixel 8", "linkedAt": start, "lastUsedAt": first_used_at, "isCurrent": false }),
        json!({ "id": phones[1]["id"], "linkedAt": app.now(), "lastUsedAt": app.now(), "isCurrent": true }),
    ];
    assert_eq!(phones, expected);
}

#[actix_web::test]
async fn a_phone_whose_socket_is_open_is_in_use_now() {
    let subscriber = Subscriber::start_connected().await;
    subscriber.advance_seconds(3600).await;

    let phones = list_phones(&subscriber.camera.link_phone().await).await;

    assert_eq!(phones[0]["lastUsedAt"], json!(subscriber.app.now()));
}

#[actix_web::test]
async fn revoking_a_phone_ends_its_token_and_its_socket() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let (owner, lost) = (camera.link_phone().await, camera.link_phone().await);
    let mut socket = lost.connect_with_push().await;

    owner.http.delete(&format_link_path(&lost).await).await.assert_status(204);

    assert_eq!(socket.wait_for_close().await, CloseReason::Disconnect);
    lost.http.get("/status").await.assert_error(401, "link_revoked");
    assert_eq!(list_phones(&owner).await.len(), 1);
}

#[actix_web::test]
async fn a_phone_cannot_revoke_a_link_of_another_camera() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;
    let other_phone = app.create_camera().await.link_phone().await;

    phone.http.delete(&format_link_path(&other_phone).await).await.assert_status(204);

    assert_eq!(list_phones(&other_phone).await.len(), 1);
}

#[actix_web::test]
async fn of_two_phones_that_revoke_each_other_one_remains() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let (first, second) = (camera.link_phone().await, camera.link_phone().await);
    let (first_path, second_path) =
        (format_link_path(&first).await, format_link_path(&second).await);

    let responses = tokio::join!(first.http.delete(&second_path), second.http.delete(&first_path));

    assert!(matches!((responses.0.status, responses.1.status), (204, 401) | (401, 204)));
}

#[actix_web::test]
async fn the_other_phones_are_told_of_a_new_link() {
    let mut subscriber = Subscriber::start_connected().await;

    let new_phone = subscriber.camera.link_phone_with(json!({ "phoneLabel": "Pixel 8" })).await;

    assert_eq!(subscriber.receive_field("body").await, ["Pixel 8 can now see this camera."]);
    assert!(new_phone.connect_with_push().await.drain_events().await.is_empty());
}

#[actix_web::test]
async fn a_retried_link_alerts_once() {
    let mut subscriber = Subscriber::start_connected().await;

    for _ in 0..2 {
        subscriber.camera.link_phone_with(json!({ "installationId": "second" })).await;
    }

    assert_eq!(subscriber.receive_field("kind").await, ["phone_linked"]);
}
