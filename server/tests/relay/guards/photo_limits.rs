use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::json;
use uuid::Uuid;

use super::request_limits::assert_limit_refusal;
use crate::support::{PassageBuilder, TestApp, TestCamera, TestResponse, create_jpeg};

const MAX_PHOTO_BYTES: usize = 4 * 1024 * 1024;
const MAX_UPLOAD_BYTES: usize = 8 * 1024 * 1024;

/// A decoder ignores what follows the end-of-image marker.
fn create_padded_jpeg(byte_count: usize) -> Vec<u8> {
    let mut jpeg = create_jpeg(16, 9);
    jpeg.resize(byte_count, 0);
    jpeg
}

/// A grey baseline JPEG, written directly because the unoptimized encoder is slow at this size.
fn create_grey_jpeg(width: u16, height: u16) -> Vec<u8> {
    // Each table has the one code `0`, so a block is two zero bits: no DC difference, and its end.
    let create_huffman_table = |class: u8| [&[0xFF, 0xC4, 0, 20, class, 1][..], &[0; 16]].concat();
    let block_count = usize::from(width.div_ceil(8)) * usize::from(height.div_ceil(8));
    let start_of_image = [0xFF, 0xD8];
    let quantization_table = [&[0xFF, 0xDB, 0, 67, 0][..], &[1; 64]].concat();
    let frame_header = [
        &[0xFF, 0xC0, 0, 11, 8][..],
        &height.to_be_bytes(),
        &width.to_be_bytes(),
        &[1, 1, 0x11, 0],
    ]
    .concat();
    let scan_header = [0xFF, 0xDA, 0, 8, 1, 1, 0, 0, 63, 0];
    let end_of_image = [0xFF, 0xD9];
    [
        &start_of_image[..],
        &quantization_table,
        &frame_header,
        &create_huffman_table(0x00),
        &create_huffman_table(0x10),
        &scan_header,
        &vec![0; block_count.div_ceil(4)],
        &end_of_image,
    ]
    .concat()
}

/// Stores one passage per photo, and returns the status of each one's photo and thumbnail.
async fn get_image_statuses(photos: [Vec<u8>; 2]) -> Vec<[u16; 2]> {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone().await;
    let mut statuses = Vec::new();
    for photo in photos {
        let id = camera.store_passage(PassageBuilder::at(app.now()).photo(photo)).await;
        statuses.push([
            phone.http.get(&format!("/passages/{id}/photo.jpg")).await.status,
            phone.http.get(&format!("/passages/{id}/thumb.jpg")).await.status,
        ]);
    }
    statuses
}

/// `byte_count` is the size of the two parts together.
async fn upload_of_size(app: &TestApp, camera: &TestCamera, byte_count: usize) -> TestResponse {
    let metadata =
        json!({ "id": Uuid::new_v4(), "at": app.now(), "category": "animal" }).to_string();
    let photo = Part::bytes(create_padded_jpeg(byte_count - metadata.len()));
    let form = Form::new().text("metadata", metadata).part("photo", photo);
    TestResponse::receive(camera.http.build_request(Method::POST, "/passages").multipart(form))
        .await
}

#[actix_web::test]
async fn a_photo_past_4_mib_is_dropped_and_its_passage_kept() {
    let photos = [MAX_PHOTO_BYTES, MAX_PHOTO_BYTES + 1].map(create_padded_jpeg);

    assert_eq!(get_image_statuses(photos).await, [[200, 200], [404, 404]]);
}

#[actix_web::test]
async fn a_photo_past_16_megapixels_is_dropped_and_its_passage_kept() {
    let photos = [create_grey_jpeg(4000, 4000), create_grey_jpeg(4001, 4000)];

    assert_eq!(get_image_statuses(photos).await, [[200, 200], [404, 404]]);
}

#[actix_web::test]
async fn an_upload_is_limited_to_8_mib() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;

    let at_limit = upload_of_size(&app, &camera, MAX_UPLOAD_BYTES).await;
    let past_limit = upload_of_size(&app, &camera, MAX_UPLOAD_BYTES + 1).await;

    at_limit.assert_status(201);
    assert_limit_refusal(&past_limit, 413, "payload_too_large", MAX_UPLOAD_BYTES);
}
