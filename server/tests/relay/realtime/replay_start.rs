//! Which part of the card a replay covers, and when its stream ends.

use serde_json::{Value, json};

use super::replay_scenario::format_instant;
use super::scenario::{Scenario, Viewing};

async fn assert_replay_span(at: &str, expected_start: &str, expected_end: &str) {
    let (Viewing { session, .. }, fetches) =
        Scenario::start_with_recordings().await.start_replay(at).await;

    assert_eq!(session["start"], format_instant(expected_start));
    assert_eq!(session["end"], format_instant(expected_end));
    assert_eq!(fetches[0]["start"], session["start"]);
}

#[actix_web::test]
async fn a_replay_starts_at_the_second_and_lasts_an_hour_at_most() {
    assert_replay_span("09:30:00.750", "09:30:00", "10:30:00").await;
}

#[actix_web::test]
async fn a_replay_ends_with_its_recording() {
    assert_replay_span("11:45:00", "11:45:00", "12:00:37.500").await;
}

#[actix_web::test]
async fn a_time_in_a_gap_plays_the_next_recording() {
    assert_replay_span("12:00:50", "12:05:00", "12:05:05").await;
}

#[actix_web::test]
async fn the_end_of_a_recording_plays_the_next_one() {
    assert_replay_span("12:00:37.500", "12:05:00", "12:05:05").await;
}

#[actix_web::test]
async fn a_time_after_the_last_recording_is_refused() {
    let scenario = Scenario::start_with_recordings().await;

    scenario.spawn_replay_request("12:05:05").await.unwrap().assert_error(404, "no_recording");
}

#[actix_web::test]
async fn an_offline_camera_is_refused() {
    let scenario = Scenario::start_with_recordings().await;

    scenario.advance_seconds(11 * 60);

    scenario.spawn_replay_request("09:30:00").await.unwrap().assert_error(409, "camera_offline");
}

#[actix_web::test]
async fn a_camera_that_uploads_nothing_is_unreachable_after_seven_seconds() {
    let mut scenario = Scenario::start_with_recordings().await;
    let request = scenario.spawn_replay_request("09:30:00");
    let stream_id = scenario.receive_stream_id("replay:fetch").await;

    scenario.advance_seconds(7);

    request.await.unwrap().assert_error(504, "camera_unreachable");
    scenario.upload_file(&stream_id, "init.mp4", "init").await.assert_error(410, "stream_ended");
}

#[actix_web::test]
async fn a_stream_begins_with_two_short_chunks_and_ends_on_the_remainder() {
    let mut scenario = Scenario::start_with_recordings().await;

    let (Viewing { session, .. }, fetches) = scenario.start_replay("12:05:00").await;

    assert_eq!(scenario.list_segment_names(&session).await, ["0.m4s", "1.m4s", "2.m4s", "3.m4s"]);
    let durations: Value =
        fetches.iter().map(|fetch| json!([fetch["offsetMs"], fetch["durationMs"]])).collect();
    assert_eq!(durations, json!([[0, 1000], [1000, 1000], [2000, 2000], [4000, 1000]]));
}

#[actix_web::test]
async fn a_seek_ends_the_previous_stream_of_the_phone() {
    let mut scenario = Scenario::start_with_recordings().await;
    let (Viewing { stream_id, session }, _) = scenario.start_replay("09:30:00").await;

    scenario.start_replay("10:30:00").await;

    scenario.fetch_playlist(&session).await.assert_error(404, "stream_not_found");
    scenario.upload_file(&stream_id, "1.m4s", "segment").await.assert_error(410, "stream_ended");
}

#[actix_web::test]
async fn the_replay_of_another_phone_ends_no_stream() {
    let mut scenario = Scenario::start_with_recordings().await;
    let (Viewing { session, .. }, _) = scenario.start_replay("09:30:00").await;

    scenario.phone = scenario.camera.link_phone().await;
    scenario.start_replay("10:30:00").await;

    scenario.fetch_playlist(&session).await.assert_status(200);
}

#[actix_web::test]
async fn a_stream_ends_after_five_idle_minutes() {
    let mut scenario = Scenario::start_with_recordings().await;
    let (Viewing { session, .. }, _) = scenario.start_replay("09:30:00").await;
    scenario.advance_seconds(299);
    scenario.fetch_playlist(&session).await.assert_status(200);

    scenario.advance_seconds(300);

    scenario.fetch_playlist(&session).await.assert_error(404, "stream_not_found");
}

#[actix_web::test]
async fn unlinking_ends_the_stream() {
    let mut scenario = Scenario::start_with_recordings().await;
    let (Viewing { session, .. }, _) = scenario.start_replay("09:30:00").await;

    scenario.phone.http.delete("/link").await.assert_status(204);

    scenario.fetch_playlist(&session).await.assert_error(404, "stream_not_found");
}
