use chrono::TimeDelta;
use image::GenericImageView;
use reqwest::Method;

use crate::support::{PassageBuilder, TestApp, TestPhone, TestResponse, create_jpeg};

/// Returns a linked phone and the passage's path.
async fn store_photo(app: &TestApp, photo: Vec<u8>) -> (TestPhone, String) {
    let camera = app.create_camera().await;
    let id = camera.store_passage(PassageBuilder::at(app.now()).photo(photo)).await;
    (camera.link_phone().await, format!("/passages/{id}"))
}

#[actix_web::test]
async fn the_photo_is_served_as_it_was_uploaded() {
    let app = TestApp::start().await;
    let (phone, path) = store_photo(&app, create_jpeg(64, 36)).await;

    let response = phone.http.get(&format!("{path}/photo.jpg")).await;

    assert_eq!(response.assert_status(200).body, create_jpeg(64, 36));
    assert_eq!(response.headers["Content-Type"], "image/jpeg");
}

#[actix_web::test]
async fn the_thumbnail_is_scaled_down_with_the_same_aspect_ratio() {
    let app = TestApp::start().await;
    let (phone, path) = store_photo(&app, create_jpeg(960, 540)).await;

    let response = phone.http.get(&format!("{path}/thumb.jpg")).await;

    assert_eq!(image::load_from_memory(&response.body).unwrap().dimensions(), (480, 270));
}

#[actix_web::test]
async fn an_image_is_privately_cacheable_until_its_passage_expires() {
    let app = TestApp::start().await;
    let (phone, path) = store_photo(&app, create_jpeg(16, 9)).await;
    app.advance(TimeDelta::days(13));

    let response = phone.http.get(&format!("{path}/thumb.jpg")).await;

    assert_eq!(response.headers["Cache-Control"], "private, max-age=86400, immutable");
}

#[actix_web::test]
async fn a_passage_with_an_undecodable_photo_is_stored_without_images() {
    let app = TestApp::start().await;
    let (phone, path) = store_photo(&app, b"not a JPEG".to_vec()).await;

    phone.http.get(&path).await.assert_status(200);
    phone.http.get(&format!("{path}/photo.jpg")).await.assert_error(404, "not_found");
    phone.http.get(&format!("{path}/thumb.jpg")).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_repeated_upload_does_not_replace_the_photo() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let passage = PassageBuilder::at(app.now()).photo(create_jpeg(64, 36));
    let id = camera.store_passage(passage.clone()).await;

    camera.upload(&passage.photo(create_jpeg(32, 18))).await.assert_status(200);

    let response = camera.link_phone().await.http.get(&format!("/passages/{id}/photo.jpg")).await;
    assert_eq!(response.body, create_jpeg(64, 36));
}

#[actix_web::test]
async fn the_photo_of_another_camera_is_not_found() {
    let app = TestApp::start().await;
    let (_, path) = store_photo(&app, create_jpeg(16, 9)).await;
    let other_phone = app.create_camera().await.link_phone().await;

    other_phone.http.get(&format!("{path}/photo.jpg")).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn an_expired_passage_and_its_photo_are_not_found() {
    let app = TestApp::start().await;
    let (phone, path) = store_photo(&app, create_jpeg(16, 9)).await;

    app.advance(TimeDelta::days(14) + TimeDelta::seconds(1));

    phone.http.get(&path).await.assert_error(404, "not_found");
    phone.http.get(&format!("{path}/photo.jpg")).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_photo_that_cannot_be_written_fails_the_upload_and_stores_no_row() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    // A file in place of the directory, since permissions do not bind a test that runs as root.
    std::fs::write(app.photo_directory.path().join("v1"), "").unwrap();

    camera.upload(&PassageBuilder::at(app.now())).await.assert_error(503, "service_unavailable");

    assert!(camera.link_phone().await.list_passages().await.is_empty());
}

#[actix_web::test]
async fn an_image_must_not_be_stored_if_the_request_says_so() {
    let app = TestApp::start().await;
    let (phone, path) = store_photo(&app, create_jpeg(16, 9)).await;

    let request = phone.http.build_request(Method::GET, &format!("{path}/photo.jpg"));
    let response = TestResponse::receive(request.header("Cache-Control", "no-store")).await;

    assert_eq!(response.assert_status(200).headers["Cache-Control"], "no-store");
}

#[actix_web::test]
async fn the_thumbnail_follows_the_exif_orientation() {
    // An APP1 segment whose one tag is orientation 6: rotate by 90 degrees.
    const EXIF_SEGMENT: &[u8] =
        b"\xFF\xE1\0\x22Exif\0\0MM\0\x2A\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    let app = TestApp::start().await;
    let jpeg = create_jpeg(64, 36);
    let (phone, path) = store_photo(&app, [&jpeg[..2], EXIF_SEGMENT, &jpeg[2..]].concat()).await;

    let response = phone.http.get(&format!("{path}/thumb.jpg")).await;

    assert_eq!(image::load_from_memory(&response.body).unwrap().dimensions(), (36, 64));
}
