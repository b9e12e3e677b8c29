use serde_json::json;

use crate::support::{Installation, PassageBuilder, TestCamera};

async fn create_migrated_installation() -> Installation {
    let installation = Installation::create();
    installation.run_for_json(&["migrate"]).await;
    installation
}

async fn assert_failure(installation: &Installation, arguments: &[&str], expected_message: &str) {
    let output = installation.run(arguments).await;
    let message = String::from_utf8(output.stderr).unwrap();
    assert!(!output.status.success());
    assert!(message.contains(expected_message), "{message}");
}

#[actix_web::test]
async fn serve_migrates_an_empty_database_and_links_a_provisioned_camera() {
    let installation = Installation::create();
    let relay = installation.serve().await;

    let camera = installation.provision_camera(&relay).await;

    camera.request_link(json!({})).await.assert_status(200);
}

#[actix_web::test]
async fn provision_prints_one_line_per_camera() {
    let installation = create_migrated_installation().await;

    let cameras = installation.run_for_json(&["provision", "--count", "2"]).await;

    assert_eq!(cameras.len(), 2);
    assert_ne!(cameras[0]["activationCode"], cameras[1]["activationCode"]);
}

#[actix_web::test]
async fn provision_normalizes_a_given_code() {
    let installation = create_migrated_installation().await;

    let cameras = installation.run_for_json(&["provision", "--code", "k7m2-9xq4-tb8r"]).await;

    assert_eq!(cameras[0]["activationCode"], "K7M29XQ4TB8R");
}

#[actix_web::test]
async fn provision_refuses_a_code_that_is_in_use() {
    let installation = create_migrated_installation().await;
    let arguments = ["provision", "--code", "K7M29XQ4TB8R"];
    installation.run_for_json(&arguments).await;

    assert_failure(&installation, &arguments, "activation code belongs to another camera").await;
}

#[actix_web::test]
async fn reset_camera_revokes_its_links() {
    let installation = Installation::create();
    let relay = installation.serve().await;
    let camera = installation.provision_camera(&relay).await;
    let phone = camera.link_phone().await;

    installation.run_for_json(&["reset-camera", &camera.id.to_string()]).await;

    phone.http.get("/status").await.assert_error(401, "link_revoked");
}

#[actix_web::test]
async fn reset_camera_replaces_its_code() {
    let installation = Installation::create();
    let relay = installation.serve().await;
    let camera = installation.provision_camera(&relay).await;

    let lines = installation.run_for_json(&["reset-camera", &camera.id.to_string()]).await;

    camera.request_link(json!({})).await.assert_error(404, "unknown_code");
    camera.request_link(json!({ "code": lines[0]["activationCode"] })).await.assert_status(200);
}

#[actix_web::test]
async fn rotate_camera_token_replaces_its_token() {
    let installation = Installation::create();
    let relay = installation.serve().await;
    let camera = installation.provision_camera(&relay).await;
    let passage = PassageBuilder::at(chrono::Utc::now());

    let lines = installation.run_for_json(&["rotate-camera-token", &camera.id.to_string()]).await;

    let rotated = TestCamera::new(
        relay.address,
        camera.id,
        &camera.code,
        lines[0]["cameraToken"].as_str().unwrap(),
    );
    camera.upload(&passage).await.assert_error(401, "invalid_token");
    rotated.upload(&passage).await.assert_status(201);
}

#[actix_web::test]
async fn a_command_on_an_unknown_camera_fails() {
    let installation = create_migrated_installation().await;
    let camera_id = uuid::Uuid::new_v4().to_string();

    for command in ["reset-camera", "rotate-camera-token"] {
        assert_failure(&installation, &[command, &camera_id], "does not exist").await;
    }
}

#[actix_web::test]
async fn serve_names_the_variable_that_is_wrong() {
    let mut installation = Installation::create();

    for (name, value, expected_message) in [
        ("SUNPOST_PHOTO_DIRECTORY", "", "SUNPOST_PHOTO_DIRECTORY is required"),
        ("SUNPOST_TOKEN_SECRET", "short", "SUNPOST_TOKEN_SECRET must be at least 32 bytes"),
        ("SUNPOST_TRUSTED_PROXIES", "nginx", "SUNPOST_TRUSTED_PROXIES has an invalid item"),
        ("SUNPOST_PUBLIC_URL", "https://relay.example", "must be set together"),
    ] {
        installation.variables = vec![(name, value.to_owned())];
        assert_failure(&installation, &["serve"], expected_message).await;
    }
}
