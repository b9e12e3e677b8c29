//! A player sends no header, so a stream's files are authorized by the token in their path.

use serde_json::Value;
use uuid::Uuid;

use super::authorization::list_routes;
use crate::realtime::scenario::Scenario;

fn get_stream_token(session: &Value) -> String {
    session["streamUrl"].as_str().unwrap().rsplit('/').nth(1).unwrap().to_owned()
}

async fn get_status(scenario: &Scenario, path: &str, camera_id: Uuid, stream_token: &str) -> u16 {
    let path = path
        .replace("{cameraId}", &camera_id.to_string())
        .replace("{streamToken}", stream_token)
        .replace("{sequence}", "0");
    scenario.app.http.get(&path).await.status
}

#[actix_web::test]
async fn every_stream_route_takes_only_its_own_token_while_the_link_exists() {
    let mut scenario = Scenario::start_with_recordings().await;
    let live_token = get_stream_token(&scenario.start_live().await.session);
    let replay_token = get_stream_token(&scenario.start_replay("09:30:00").await.0.session);
    let (camera_id, other_camera_id) = (scenario.camera.id, scenario.app.create_camera().await.id);
    let routes: Vec<_> = list_routes()
        .into_iter()
        .filter(|route| route.path.contains("{streamToken}"))
        .map(|route| match route.path.contains("/live/") {
            true => (route.path, &live_token, &replay_token),
            false => (route.path, &replay_token, &live_token),
        })
        .collect();
    assert!(!routes.is_empty());

    for (path, token, other_stream_token) in &routes {
        let forged_token: String = token.chars().rev().collect();
        for (description, camera_id, token, expected_status) in [
            ("its own token", camera_id, *token, 200),
            ("a forged token", camera_id, &forged_token, 404),
            ("the other stream's token", camera_id, *other_stream_token, 404),
            ("the device token", camera_id, &scenario.phone.token, 404),
            ("another camera's ID", other_camera_id, *token, 404),
        ] {
            let status = get_status(&scenario, path, camera_id, token).await;
            assert_eq!(status, expected_status, "{path} with {description}");
        }
    }

    scenario.phone.http.delete("/link").await.assert_status(204);
    for (path, token, _) in &routes {
        assert_eq!(
            get_status(&scenario, path, camera_id, token).await,
            404,
            "{path} after unlinking"
        );
    }
}
