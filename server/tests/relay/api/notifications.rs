use serde_json::json;

use crate::support::{PassageBuilder, TestApp};

#[actix_web::test]
async fn a_passage_notifies_with_the_camera_name_sentence_and_thumbnail() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let mut socket = camera.link_phone().await.connect_with_push().await;

    let id = camera.store_passage(PassageBuilder::at(app.now())).await;

    let notification = socket.receive_event("notification").await.payload;
    let expected = json!({
        "id": notification["id"].as_str().unwrap(), "kind": "passage", "cameraId": camera.id, "title": "North field",
        "body": "A horse is grazing.", "at": app.now(), "passageId": id, "category": "animal",
        "thumbUrl": format!("/cameras/{}/passages/{id}/thumb.jpg", camera.id),
    });
    assert_eq!(notification, expected);
}

#[actix_web::test]
async fn each_phone_sees_its_own_name_for_the_camera_literally() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let mut sockets = Vec::new();
    for name in ["<b>Gate</b> & co", "Pré d'Éloïse 🐴"] {
        sockets.push((
            camera.link_phone_with(json!({ "name": name })).await.connect_with_push().await,
            name,
        ));
    }

    camera.store_passage(PassageBuilder::at(app.now())).await;

    for (mut socket, expected) in sockets {
        assert_eq!(socket.receive_event("notification").await.payload["title"], expected);
    }
}

#[actix_web::test]
async fn a_passage_without_a_photo_notifies_without_a_thumbnail() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let mut socket = camera.link_phone().await.connect_with_push().await;

    camera.store_passage(PassageBuilder::at(app.now()).photo(Vec::new())).await;

    assert_eq!(socket.receive_event("notification").await.payload.get("thumbUrl"), None);
}

#[actix_web::test]
async fn a_phone_without_a_registration_is_not_notified() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let mut socket = camera.link_phone().await.connect().await;

    camera.store_passage(PassageBuilder::at(app.now())).await;

    assert!(socket.drain_payloads("notification").await.is_empty());
}

#[actix_web::test]
async fn unregistering_affects_only_that_phone() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone().await;
    let mut other_socket = camera.link_phone().await.connect_with_push().await;
    let mut socket = phone.connect_with_push().await;

    phone.http.delete("/push").await.assert_status(204);
    camera.store_passage(PassageBuilder::at(app.now())).await;

    assert!(socket.drain_payloads("notification").await.is_empty());
    assert_eq!(other_socket.drain_payloads("notification").await.len(), 1);
}

#[actix_web::test]
async fn a_blank_push_token_is_refused() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;

    let response = phone.http.put("/push", json!({ "pushToken": "", "platform": "ios" })).await;

    response.assert_error(400, "invalid_request");
}
