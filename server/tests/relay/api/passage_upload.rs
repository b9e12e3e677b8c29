use chrono::{DateTime, TimeDelta};
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{PassageBuilder, TestApp, TestResponse};

/// Uploads `passage` to a new camera, and returns it as a phone sees it.
async fn store_and_fetch(app: &TestApp, passage: PassageBuilder) -> Value {
    let camera = app.create_camera().await;
    let id = camera.store_passage(passage).await;
    camera.link_phone().await.http.get(&format!("/passages/{id}")).await.expect_json()
}

#[actix_web::test]
async fn a_stored_passage_is_listed() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let at = app.now() - TimeDelta::seconds(3);

    let id = camera
        .store_passage(
            PassageBuilder::at(at).category("person").field("sentence", "A person waves."),
        )
        .await;

    let url = format!("/cameras/{}/passages/{id}", camera.id);
    let expected = json!({
        "id": id, "cameraId": camera.id, "at": at, "category": "person", "sentence": "A person waves.",
        "photoUrl": format!("{url}/photo.jpg"), "thumbUrl": format!("{url}/thumb.jpg"),
    });
    assert_eq!(camera.link_phone().await.list_passages().await, [expected]);
}

#[actix_web::test]
async fn a_stored_passage_reaches_only_the_phones_of_its_camera() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let mut socket = camera.link_phone().await.connect().await;
    let mut other_socket = app.create_camera().await.link_phone().await.connect().await;

    let id = camera.store_passage(PassageBuilder::at(app.now())).await;

    assert_eq!(socket.receive_event("passage").await.payload["id"], id);
    assert!(other_socket.drain_events().await.is_empty());
}

#[actix_web::test]
async fn a_repeated_upload_succeeds_without_a_second_event() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let mut socket = camera.link_phone().await.connect().await;
    let passage = PassageBuilder::at(app.now());
    camera.store_passage(passage.clone()).await;

    assert_eq!(camera.upload(&passage).await.expect_json(), json!({ "id": passage.id }));

    assert_eq!(socket.drain_payloads("passage").await.len(), 1);
}

#[actix_web::test]
async fn concurrent_uploads_of_one_passage_store_it_once() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let passage = PassageBuilder::at(app.now());

    let responses = join_all((0..4).map(|_| camera.upload(&passage))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 200, 200, 201]);
}

#[actix_web::test]
async fn two_cameras_can_use_the_same_passage_id() {
    let app = TestApp::start().await;
    let passage = PassageBuilder::at(app.now());
    app.create_camera().await.store_passage(passage.clone()).await;

    app.create_camera().await.upload(&passage).await.assert_status(201);
}

#[actix_web::test]
async fn a_time_from_a_reset_clock_becomes_the_time_of_receipt() {
    let app = TestApp::start().await;

    let passage = store_and_fetch(&app, PassageBuilder::at(DateTime::UNIX_EPOCH)).await;

    assert_eq!(passage["at"], json!(app.now()));
}

#[actix_web::test]
async fn a_time_in_the_future_becomes_the_time_of_receipt() {
    let app = TestApp::start().await;

    let passage = store_and_fetch(&app, PassageBuilder::at(app.now() + TimeDelta::hours(1))).await;

    assert_eq!(passage["at"], json!(app.now()));
}

#[actix_web::test]
async fn a_passage_older_than_14_days_is_discarded() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;

    camera.upload(&PassageBuilder::at(app.now() - TimeDelta::days(20))).await.assert_status(200);
}

#[actix_web::test]
async fn a_sentence_is_truncated_to_140_code_points() {
    let app = TestApp::start().await;

    let passage =
        store_and_fetch(&app, PassageBuilder::at(app.now()).field("sentence", "🐴".repeat(141)))
            .await;

    assert_eq!(passage["sentence"], "🐴".repeat(140));
}

#[actix_web::test]
async fn a_missing_or_blank_sentence_is_supplied_from_the_category() {
    let app = TestApp::start().await;

    for sentence in [Value::Null, json!(" \0\n")] {
        let passage = store_and_fetch(
            &app,
            PassageBuilder::at(app.now()).category("vehicle").field("sentence", sentence),
        )
        .await;
        assert_eq!(passage["sentence"], "A vehicle passed the camera.");
    }
}

#[actix_web::test]
async fn an_unknown_or_missing_category_becomes_other() {
    let app = TestApp::start().await;

    for category in [json!("drone"), Value::Null] {
        let passage =
            store_and_fetch(&app, PassageBuilder::at(app.now()).field("category", category)).await;
        assert_eq!(passage["category"], "other");
    }
}

#[actix_web::test]
async fn invalid_metadata_tells_the_camera_to_drop_the_passage() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;

    for field_name in ["id", "at"] {
        let response =
            camera.upload(&PassageBuilder::at(app.now()).field(field_name, "first")).await;
        response.assert_error(422, "invalid_passage");
    }
}

#[actix_web::test]
async fn a_truncated_body_does_not_tell_the_camera_to_drop_the_passage() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;

    let request = camera
        .http
        .build_request(Method::POST, "/passages")
        .header("Content-Type", "multipart/form-data; boundary=part")
        .body("--part\r\nContent-Disposition: form-data; name=\"metadata\"\r\n\r\n{\"id\":");

    TestResponse::receive(request).await.assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn the_daily_limit_resets_on_the_next_day() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    camera.store_passage(PassageBuilder::at(app.now())).await;
    app.database.execute("UPDATE cameras SET quota_count = 10000");
    let passage = PassageBuilder::at(app.now());
    camera.upload(&passage).await.assert_error(429, "rate_limited");

    app.advance(TimeDelta::days(1));

    camera.upload(&passage).await.assert_status(201);
}
