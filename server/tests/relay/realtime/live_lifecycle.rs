//! When a live session ends, and when the camera's upload stops.

use super::scenario::{Scenario, Viewing, end_live, join_live};

#[actix_web::test]
async fn ending_the_last_session_stops_the_upload() {
    let mut scenario = Scenario::start().await;
    let Viewing { stream_id, session } = scenario.start_live().await;

    end_live(&scenario.phone, &session).await;

    assert_eq!(scenario.receive_stream_id("live:stop").await, stream_id);
    scenario.upload_file(&stream_id, "3.m4s", "segment").await.assert_error(410, "stream_ended");
}

#[actix_web::test]
async fn an_ended_session_loses_its_stream_and_another_phone_keeps_it() {
    let mut scenario = Scenario::start().await;
    let Viewing { session, .. } = scenario.start_live().await;
    let other_session = join_live(&scenario.camera.link_phone().await).await;

    end_live(&scenario.phone, &session).await;

    scenario.fetch_playlist(&session).await.assert_error(404, "stream_not_found");
    scenario.fetch_playlist(&other_session).await.assert_status(200);
}

#[actix_web::test]
async fn a_phone_cannot_end_the_session_of_another() {
    let mut scenario = Scenario::start().await;
    let Viewing { session, .. } = scenario.start_live().await;

    end_live(&scenario.camera.link_phone().await, &session).await;

    scenario.fetch_playlist(&session).await.assert_status(200);
}

#[actix_web::test]
async fn an_abandoned_stream_stops_15_seconds_after_the_last_request() {
    let mut scenario = Scenario::start().await;
    let Viewing { stream_id, .. } = scenario.start_live().await;
    scenario.advance_seconds(14);
    scenario.upload_segments(&stream_id, 3..4).await;

    scenario.advance_seconds(1);

    assert_eq!(scenario.drain_camera_event_names().await, ["live:stop"]);
}

#[actix_web::test]
async fn another_viewer_keeps_an_abandoned_stream_running() {
    let mut scenario = Scenario::start().await;
    scenario.start_live().await;
    let other_session = join_live(&scenario.camera.link_phone().await).await;

    scenario.advance_seconds(10);
    scenario.fetch_playlist(&other_session).await;
    scenario.advance_seconds(10);

    assert_eq!(scenario.drain_camera_event_names().await, [""; 0]);
}

#[actix_web::test]
async fn a_watched_session_expires_after_five_minutes() {
    let mut scenario = Scenario::start().await;
    let Viewing { session, .. } = scenario.start_live().await;
    for _ in 0..23 {
        scenario.advance_seconds(13);
        scenario.fetch_playlist(&session).await.assert_status(200);
    }

    scenario.advance_seconds(1);

    scenario.fetch_playlist(&session).await.assert_error(404, "stream_not_found");
    assert_eq!(scenario.drain_camera_event_names().await, ["live:stop"]);
}

#[actix_web::test]
async fn a_new_session_restarts_a_stalled_stream() {
    let mut scenario = Scenario::start().await;
    let stalled = scenario.start_live().await;
    scenario.advance_seconds(3);

    let restarted = scenario.start_live().await;

    assert_ne!(restarted.stream_id, stalled.stream_id);
    assert_eq!(scenario.receive_stream_id("live:stop").await, stalled.stream_id);
}

#[actix_web::test]
async fn a_fifth_session_of_one_phone_replaces_its_oldest() {
    let mut scenario = Scenario::start().await;
    let Viewing { session: oldest_session, .. } = scenario.start_live().await;
    scenario.advance_seconds(1);
    for _ in 0..3 {
        join_live(&scenario.phone).await;
    }
    scenario.fetch_playlist(&oldest_session).await.assert_status(200);

    join_live(&scenario.phone).await;

    scenario.fetch_playlist(&oldest_session).await.assert_error(404, "stream_not_found");
}

#[actix_web::test]
async fn replacing_a_link_ends_its_session() {
    let mut scenario = Scenario::start().await;
    let installation = serde_json::json!({ "installationId": "0123456789abcdef0123456789abcdef" });
    scenario.phone = scenario.camera.link_phone_with(installation.clone()).await;
    let Viewing { session, .. } = scenario.start_live().await;

    scenario.camera.link_phone_with(installation).await;

    scenario.fetch_playlist(&session).await.assert_error(404, "stream_not_found");
}

#[actix_web::test]
async fn a_new_session_restarts_a_stream_that_never_began_for_every_waiting_session() {
    let mut scenario = Scenario::start().await;
    let first_request = scenario.spawn_live_request();
    scenario.receive_stream_id("live:start").await;
    scenario.advance_seconds(3);

    scenario.start_live().await;

    first_request.await.unwrap().assert_status(200);
}

#[actix_web::test]
async fn a_link_deleted_during_the_start_gets_no_session() {
    let mut scenario = Scenario::start().await;
    let request = scenario.spawn_live_request();
    let stream_id = scenario.receive_stream_id("live:start").await;

    scenario.app.database.execute("DELETE FROM links");
    scenario.upload_first_segments(&stream_id).await;

    request.await.unwrap().assert_error(401, "link_revoked");
    assert_eq!(scenario.receive_stream_id("live:stop").await, stream_id);
}
