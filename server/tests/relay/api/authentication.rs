use crate::support::{PassageBuilder, TestApp, TestCamera};

#[actix_web::test]
async fn a_missing_or_malformed_token_is_not_reported_as_revoked() {
    let app = TestApp::start().await;
    let path = format!("/cameras/{}/status", app.create_camera().await.id);

    app.http.get(&path).await.assert_error(401, "invalid_token");
    app.http.with_token("not-a-token").get(&path).await.assert_error(401, "invalid_token");
}

#[actix_web::test]
async fn a_device_token_does_not_open_another_camera() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;
    let path = format!("/cameras/{}/status", app.create_camera().await.id);

    app.http.with_token(&phone.token).get(&path).await.assert_error(401, "invalid_token");
}

#[actix_web::test]
async fn a_camera_token_does_not_open_the_phone_api() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;

    let response =
        app.http.with_token(&camera.token).get(&format!("/cameras/{}/status", camera.id)).await;

    response.assert_error(401, "invalid_token");
}

#[actix_web::test]
async fn a_device_token_does_not_open_the_camera_api() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone().await;

    let uploader = TestCamera::new(app.address, camera.id, &camera.code, &phone.token);

    uploader.upload(&PassageBuilder::at(app.now())).await.assert_error(401, "invalid_token");
}
