use sunpost_relay::cameras;
use uuid::Uuid;

use crate::support::TestApp;

/// `{"alg":"none","typ":"JWT"}` in base64url.
const UNSIGNED_HEADER: &str = "eyJhbGciOiJub25lIiwidHlwIjoiSldUIn0";

pub struct RefusedToken {
    pub description: &'static str,
    pub token: Option<String>,
    pub expected_code: &'static str,
}

/// The token that opens one audience's routes of a camera, and those that must not.
pub struct Credentials {
    pub camera_id: Uuid,
    pub valid_token: String,
    pub refused_tokens: Vec<RefusedToken>,
}

impl Credentials {
    /// Returns the credentials of the phone API and of the camera API.
    pub async fn create(app: &TestApp) -> (Self, Self) {
        let (camera, other_camera) = (app.create_camera().await, app.create_camera().await);
        let (phone, revoked_phone) = (camera.link_phone().await, camera.link_phone().await);
        let other_phone = other_camera.link_phone().await;
        revoked_phone.http.delete("/link").await.assert_status(204);
        let camera_token =
            cameras::rotate_camera_token(&app.state, camera.id).await.unwrap().camera_token;

        let revoked = (revoked_phone.token.as_str(), "link_revoked");
        let rotated = (camera.token.as_str(), "invalid_token");
        (
            Self::new(camera.id, &phone.token, revoked, &other_phone.token, &camera_token),
            Self::new(camera.id, &camera_token, rotated, &other_camera.token, &phone.token),
        )
    }

    fn new(
        camera_id: Uuid,
        valid_token: &str,
        (revoked_token, revoked_code): (&str, &'static str),
        other_camera_token: &str,
        other_audience_token: &str,
    ) -> Self {
        let (signed_part, _) = valid_token.rsplit_once('.').unwrap();
        let (_, claims) = signed_part.split_once('.').unwrap();
        let (_, other_signature) = other_camera_token.rsplit_once('.').unwrap();
        let refused_tokens = [
            ("no token", None, "invalid_token"),
            ("a forged token", Some(format!("{signed_part}.{other_signature}")), "invalid_token"),
            ("an unsigned token", Some(format!("{UNSIGNED_HEADER}.{claims}.")), "invalid_token"),
            ("a revoked token", Some(revoked_token.to_owned()), revoked_code),
            ("another camera's token", Some(other_camera_token.to_owned()), "invalid_token"),
            ("the other audience's token", Some(other_audience_token.to_owned()), "invalid_token"),
        ]
        .map(|(description, token, expected_code)| RefusedToken {
            description,
            token,
            expected_code,
        })
        .into();
        Self { camera_id, valid_token: valid_token.to_owned(), refused_tokens }
    }
}
