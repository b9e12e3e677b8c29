use std::fs;
use std::path::PathBuf;

use chrono::{TimeDelta, Utc};
use serde_json::json;
use sunpost_relay::jobs::delete_expired_data;
use sunpost_relay::passages::ImageKind;

use crate::support::{Installation, PassageBuilder, TestApp, TestCamera};

/// Returns the paths of the photo and the thumbnail.
async fn store_passage(app: &TestApp, camera: &TestCamera) -> [PathBuf; 2] {
    let passage_id = camera.store_passage(PassageBuilder::at(app.now())).await.parse().unwrap();
    [ImageKind::Photo, ImageKind::Thumbnail]
        .map(|kind| app.state.photos.get_path(camera.id, passage_id, kind))
}

fn advance_past_retention(app: &TestApp) {
    app.advance(TimeDelta::days(14) + TimeDelta::seconds(1));
}

#[actix_web::test]
async fn an_expired_passage_is_deleted_with_its_files() {
    let app = TestApp::start().await;
    let paths = store_passage(&app, &app.create_camera().await).await;
    advance_past_retention(&app);

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(app.database.count_rows("passages"), 0);
    assert_eq!(paths.map(|path| path.exists()), [false, false]);
}

#[actix_web::test]
async fn a_passage_of_exactly_14_days_is_kept() {
    let app = TestApp::start().await;
    let paths = store_passage(&app, &app.create_camera().await).await;
    app.advance(TimeDelta::days(14));

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(app.database.count_rows("passages"), 1);
    assert_eq!(paths.map(|path| path.exists()), [true, true]);
}

#[actix_web::test]
async fn a_passage_from_a_reset_clock_is_kept() {
    let app = TestApp::start().await;
    app.create_camera().await.store_passage(PassageBuilder::at(chrono::DateTime::UNIX_EPOCH)).await;

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(app.database.count_rows("passages"), 1);
}

#[actix_web::test]
async fn several_batches_of_passages_without_files_are_deleted() {
    let app = TestApp::start().await;
    app.create_camera().await;
    app.database.execute(
        "INSERT INTO passages (camera_id, id, sequence, at, received_at, category, sentence, has_photo)
         SELECT id, gen_random_uuid(), sequence, created_at, created_at, 'animal', 'A horse.', false
         FROM cameras, generate_series(1, 250) AS sequence",
    );
    advance_past_retention(&app);

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(app.database.count_rows("passages"), 0);
}

#[actix_web::test]
async fn an_expired_notification_is_deleted() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    camera.link_phone().await.register_push(json!({})).await;
    store_passage(&app, &camera).await;
    advance_past_retention(&app);
    store_passage(&app, &camera).await;

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(app.database.count_rows("notifications"), 1);
}

#[actix_web::test]
async fn an_undeletable_file_keeps_its_row_and_delays_no_other_camera() {
    let app = TestApp::start().await;
    let [blocked_path, _] = store_passage(&app, &app.create_camera().await).await;
    let [other_path, _] = store_passage(&app, &app.create_camera().await).await;
    fs::remove_file(&blocked_path).unwrap();
    fs::create_dir(&blocked_path).unwrap();
    advance_past_retention(&app);

    let result = delete_expired_data(&app.state).await;

    assert!(result.is_err());
    assert_eq!((app.database.count_rows("passages"), other_path.exists()), (1, false));
}

#[actix_web::test]
async fn the_served_relay_catches_up_at_start() {
    let installation = Installation::create();
    let relay = installation.serve().await;
    installation.provision_camera(&relay).await.store_passage(PassageBuilder::at(Utc::now())).await;
    drop(relay);
    installation.database.execute("UPDATE passages SET at = at - interval '20 days'");

    let _relay = installation.serve().await;

    installation.database.wait_for_row_count("passages", 0).await;
}
