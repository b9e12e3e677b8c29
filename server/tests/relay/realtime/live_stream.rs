//! Starting live view, and what a player and a camera can do with the stream.

use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use super::scenario::{Scenario, Viewing, join_live};

const MAX_SEGMENT_BYTES: usize = 2 * 1024 * 1024;

#[actix_web::test]
async fn a_session_expires_five_minutes_after_its_start() {
    let mut scenario = Scenario::start().await;

    let Viewing { session, .. } = scenario.start_live().await;

    assert_eq!(session["expiresAt"], json!(scenario.app.now() + TimeDelta::minutes(5)));
}

#[actix_web::test]
async fn the_talk_url_is_the_phone_socket() {
    let mut scenario = Scenario::start().await;

    let Viewing { session, .. } = scenario.start_live().await;

    assert_eq!(session["talkUrl"], format!("/cameras/{}/socket.io", scenario.camera.id));
}

#[actix_web::test]
async fn the_first_playlist_lists_three_segments() {
    let mut scenario = Scenario::start().await;

    let Viewing { session, .. } = scenario.start_live().await;

    assert_eq!(scenario.list_segment_names(&session).await, ["0.m4s", "1.m4s", "2.m4s"]);
}

#[actix_web::test]
async fn the_playlist_slides_over_the_last_six_segments() {
    let mut scenario = Scenario::start().await;
    let Viewing { stream_id, session } = scenario.start_live().await;

    scenario.upload_segments(&stream_id, 3..8).await;

    assert_eq!(
        scenario.list_segment_names(&session).await,
        ["2.m4s", "3.m4s", "4.m4s", "5.m4s", "6.m4s", "7.m4s"]
    );
}

#[actix_web::test]
async fn a_player_receives_the_uploaded_bytes() {
    let mut scenario = Scenario::start().await;

    let Viewing { session, .. } = scenario.start_live().await;

    assert_eq!(scenario.fetch_file(&session, "init.mp4").await.body, "init");
    assert_eq!(scenario.fetch_file(&session, "1.m4s").await.body, "segment 1");
}

#[actix_web::test]
async fn a_playlist_and_its_segments_must_not_be_stored() {
    let mut scenario = Scenario::start().await;

    let Viewing { session, .. } = scenario.start_live().await;

    for name in ["index.m3u8", "1.m4s"] {
        assert_eq!(scenario.fetch_file(&session, name).await.headers["Cache-Control"], "no-store");
    }
}

#[actix_web::test]
async fn five_phones_share_one_upload() {
    let mut scenario = Scenario::start().await;
    scenario.start_live().await;

    for _ in 0..4 {
        let session = join_live(&scenario.camera.link_phone().await).await;
        assert_eq!(scenario.fetch_file(&session, "2.m4s").await.body, "segment 2");
    }

    assert_eq!(scenario.drain_camera_event_names().await, [""; 0]);
}

#[actix_web::test]
async fn an_offline_camera_is_refused() {
    let scenario = Scenario::start().await;

    scenario.advance_seconds(11 * 60);

    scenario.phone.http.post("/live", json!({})).await.assert_error(409, "camera_offline");
}

#[actix_web::test]
async fn a_camera_that_uploads_too_little_is_unreachable_after_seven_seconds() {
    let mut scenario = Scenario::start().await;
    let request = scenario.spawn_live_request();
    let stream_id = scenario.receive_stream_id("live:start").await;
    scenario.upload_file(&stream_id, "init.mp4", "init").await;
    scenario.upload_segments(&stream_id, 0..2).await;

    scenario.advance_seconds(7);

    request.await.unwrap().assert_error(504, "camera_unreachable");
    assert_eq!(scenario.receive_stream_id("live:stop").await, stream_id);
}

#[actix_web::test]
async fn a_camera_that_reconnects_during_the_start_is_asked_again() {
    let mut scenario = Scenario::start().await;
    let request = scenario.spawn_live_request();
    scenario.receive_stream_id("live:start").await;

    scenario.camera_socket = scenario.camera.connect().await;
    let stream_id = scenario.receive_stream_id("live:start").await;
    scenario.upload_first_segments(&stream_id).await;

    request.await.unwrap().assert_status(200);
}

#[actix_web::test]
async fn an_upload_to_another_stream_id_is_told_to_stop() {
    let mut scenario = Scenario::start().await;
    scenario.start_live().await;

    let response = scenario.upload_file(&Uuid::new_v4().to_string(), "3.m4s", "segment").await;

    response.assert_error(410, "stream_ended");
}

#[actix_web::test]
async fn another_camera_cannot_upload_to_the_stream() {
    let mut scenario = Scenario::start().await;
    let Viewing { stream_id, .. } = scenario.start_live().await;

    scenario.camera = scenario.app.create_camera().await;

    scenario.upload_file(&stream_id, "3.m4s", "segment").await.assert_error(410, "stream_ended");
}

#[actix_web::test]
async fn a_segment_is_limited_to_2_mib() {
    let mut scenario = Scenario::start().await;
    let Viewing { stream_id, .. } = scenario.start_live().await;

    let at_limit = scenario.upload_file(&stream_id, "3.m4s", vec![0; MAX_SEGMENT_BYTES]).await;
    let past_limit =
        scenario.upload_file(&stream_id, "4.m4s", vec![0; MAX_SEGMENT_BYTES + 1]).await;

    at_limit.assert_status(204);
    past_limit.assert_error(413, "payload_too_large");
}

#[actix_web::test]
async fn an_empty_segment_is_refused() {
    let mut scenario = Scenario::start().await;
    let Viewing { stream_id, .. } = scenario.start_live().await;

    scenario.upload_file(&stream_id, "3.m4s", "").await.assert_error(400, "invalid_request");
}
