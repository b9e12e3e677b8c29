//! Which chunks the relay fetches from the card, and when.

use super::scenario::{Scenario, Viewing};

async fn start_replay() -> (Scenario, Viewing) {
    let mut scenario = Scenario::start_with_recordings().await;
    let (viewing, _) = scenario.start_replay("09:30:00").await;
    (scenario, viewing)
}

#[actix_web::test]
async fn a_player_receives_the_uploaded_bytes() {
    let (scenario, Viewing { session, .. }) = start_replay().await;

    assert_eq!(scenario.fetch_file(&session, "init.mp4").await.body, "init");
    assert_eq!(scenario.fetch_file(&session, "0.m4s").await.body, "segment 0");
}

#[actix_web::test]
async fn the_start_fetches_the_first_chunk_and_three_ahead() {
    let (_, fetches) = Scenario::start_with_recordings().await.start_replay("09:30:00").await;

    let starts: Vec<_> =
        fetches.iter().map(|fetch| &fetch["start"].as_str().unwrap()[11..]).collect();
    assert_eq!(starts, ["09:30:00Z", "09:30:01Z", "09:30:02Z", "09:30:04Z"]);
}

#[actix_web::test]
async fn each_request_fetches_one_more_chunk() {
    let (mut scenario, Viewing { stream_id, session }) = start_replay().await;
    scenario.upload_segments(&stream_id, 1..4).await;

    scenario.fetch_file(&session, "1.m4s").await.assert_status(200);

    assert_eq!(scenario.drain_fetched_sequences().await, [4]);
}

#[actix_web::test]
async fn nothing_is_fetched_while_the_player_is_paused() {
    let (mut scenario, Viewing { stream_id, .. }) = start_replay().await;

    scenario.upload_segments(&stream_id, 1..4).await;
    scenario.advance_seconds(60);

    assert_eq!(scenario.drain_camera_event_names().await, [""; 0]);
}

#[actix_web::test]
async fn a_request_waits_for_its_chunk() {
    let (mut scenario, Viewing { stream_id, session }) = start_replay().await;
    let request = scenario.spawn_chunk_request(&session, 900);
    assert_eq!(scenario.receive_fetched_sequence().await, 900);

    scenario.upload_segments(&stream_id, 900..901).await;

    assert_eq!(request.await.unwrap().body, "segment 900");
}

#[actix_web::test]
async fn a_request_fails_after_seven_seconds_without_its_chunk() {
    let (mut scenario, Viewing { session, .. }) = start_replay().await;
    let request = scenario.spawn_chunk_request(&session, 900);
    scenario.receive_fetched_sequence().await;

    scenario.advance_seconds(7);

    request.await.unwrap().assert_error(504, "camera_unreachable");
}

#[actix_web::test]
async fn a_request_repeats_an_unanswered_fetch() {
    let (mut scenario, Viewing { session, .. }) = start_replay().await;
    scenario.advance_seconds(5);

    scenario.spawn_chunk_request(&session, 1);

    assert_eq!(scenario.receive_fetched_sequence().await, 1);
}

#[actix_web::test]
async fn a_slow_camera_is_asked_for_each_chunk_once() {
    let (mut scenario, Viewing { stream_id, session }) = start_replay().await;

    for sequence in 1..9 {
        let request = scenario.spawn_chunk_request(&session, sequence);
        assert_eq!(scenario.receive_fetched_sequence().await, sequence + 3);
        scenario.advance_seconds(3);
        scenario.upload_segments(&stream_id, sequence..sequence + 1).await;
        request.await.unwrap().assert_status(200);
    }
}

#[actix_web::test]
async fn a_late_chunk_is_still_served() {
    let (scenario, Viewing { stream_id, session }) = start_replay().await;
    scenario.advance_seconds(10);

    scenario.upload_segments(&stream_id, 1..2).await;

    assert_eq!(scenario.fetch_file(&session, "1.m4s").await.body, "segment 1");
}

#[actix_web::test]
async fn a_chunk_far_from_the_position_is_not_kept() {
    let (mut scenario, Viewing { stream_id, session }) = start_replay().await;
    scenario.upload_segments(&stream_id, 900..901).await;

    scenario.spawn_chunk_request(&session, 900);

    assert_eq!(scenario.receive_fetched_sequence().await, 900);
}

#[actix_web::test]
async fn a_chunk_past_the_end_is_refused() {
    let (scenario, Viewing { session, .. }) = start_replay().await;

    scenario.fetch_file(&session, "1801.m4s").await.assert_error(404, "stream_not_found");
}

#[actix_web::test]
async fn a_camera_that_reconnects_is_sent_the_open_fetches_again() {
    let (mut scenario, _) = start_replay().await;

    scenario.camera_socket = scenario.camera.connect().await;

    assert_eq!(scenario.drain_fetched_sequences().await, [1, 2, 3]);
}
