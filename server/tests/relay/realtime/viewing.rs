//! What a phone is told of the other phones' live and replay viewing.

use std::ops::Range;

use chrono::TimeDelta;
use serde_json::{Value, json};
use sunpost_relay::{jobs, viewing};

use super::scenario::{Scenario, join_live};
use crate::support::TestPhone;

async fn watch_segments(scenario: &Scenario, session: &Value, sequences: Range<u32>) {
    for sequence in sequences {
        scenario.fetch_file(session, &format!("{sequence}.m4s")).await.assert_status(200);
    }
}

/// The scenario's phone watches three seconds. Returns a second phone too.
async fn start_watching() -> (Scenario, Value, TestPhone) {
    let mut scenario = Scenario::start().await;
    let session = scenario.start_live().await.session;
    watch_segments(&scenario, &session, 0..3).await;
    let other_phone = scenario.camera.link_phone().await;
    (scenario, session, other_phone)
}

async fn get_seconds_by_day(phone: &TestPhone) -> Value {
    phone.http.get("/viewing").await.expect_json()["secondsByDay"].take()
}

#[actix_web::test]
async fn live_viewing_counts_for_the_other_phones_only() {
    let (scenario, _, other_phone) = start_watching().await;

    assert_eq!(get_seconds_by_day(&other_phone).await, json!({ "2027-01-10": 3 }));
    assert_eq!(get_seconds_by_day(&scenario.phone).await, json!({}));
}

#[actix_web::test]
async fn segments_that_no_player_fetched_count_too() {
    let mut scenario = Scenario::start().await;
    let stream_id = scenario.start_live().await.stream_id;

    scenario.upload_segments(&stream_id, 3..10).await;

    assert_eq!(
        get_seconds_by_day(&scenario.camera.link_phone().await).await,
        json!({ "2027-01-10": 10 })
    );
}

#[actix_web::test]
async fn a_repeated_request_counts_once() {
    let (scenario, session, other_phone) = start_watching().await;

    watch_segments(&scenario, &session, 0..3).await;

    assert_eq!(get_seconds_by_day(&other_phone).await, json!({ "2027-01-10": 3 }));
}

#[actix_web::test]
async fn seconds_watched_together_count_as_one_upload() {
    let (scenario, _, second_phone) = start_watching().await;
    let third_phone = scenario.camera.link_phone().await;

    watch_segments(&scenario, &join_live(&second_phone).await, 1..3).await;

    assert_eq!(get_seconds_by_day(&scenario.phone).await, json!({}));
    assert_eq!(get_seconds_by_day(&second_phone).await, json!({ "2027-01-10": 1 }));
    assert_eq!(get_seconds_by_day(&third_phone).await, json!({ "2027-01-10": 3 }));
}

#[actix_web::test]
async fn uploaded_replay_chunks_add_up_across_saves() {
    let mut scenario = Scenario::start_with_recordings().await;
    let (viewing, _) = scenario.start_replay("09:30:00").await;
    viewing::save_viewing(&scenario.app.state).await.unwrap();

    scenario.upload_segments(&viewing.stream_id, 1..4).await;

    assert_eq!(
        get_seconds_by_day(&scenario.camera.link_phone().await).await,
        json!({ "2027-01-10": 6 })
    );
}

#[actix_web::test]
async fn the_viewing_of_a_removed_phone_still_counts() {
    let (scenario, _, other_phone) = start_watching().await;

    scenario.phone.http.delete("/link").await.assert_status(204);

    assert_eq!(get_seconds_by_day(&other_phone).await, json!({ "2027-01-10": 3 }));
}

#[actix_web::test]
async fn the_viewing_of_another_camera_does_not_count() {
    let (scenario, ..) = start_watching().await;

    let phone = scenario.app.create_camera().await.link_phone().await;

    assert_eq!(get_seconds_by_day(&phone).await, json!({}));
}

#[actix_web::test]
async fn days_follow_the_time_zone() {
    let (_scenario, _, other_phone) = start_watching().await;

    let response = other_phone.http.get("/viewing?timeZone=Pacific/Auckland").await;

    assert_eq!(response.expect_json(), json!({ "secondsByDay": { "2027-01-11": 3 } }));
}

#[actix_web::test]
async fn a_failed_save_loses_nothing() {
    let (scenario, _, other_phone) = start_watching().await;
    scenario.app.database.execute("ALTER TABLE viewing_periods RENAME TO unavailable");
    assert!(viewing::save_viewing(&scenario.app.state).await.is_err());

    scenario.app.database.execute("ALTER TABLE unavailable RENAME TO viewing_periods");

    assert_eq!(get_seconds_by_day(&other_phone).await, json!({ "2027-01-10": 3 }));
}

#[actix_web::test]
async fn viewing_is_deleted_after_32_days() {
    let (scenario, _, other_phone) = start_watching().await;
    viewing::save_viewing(&scenario.app.state).await.unwrap();
    scenario.app.advance(TimeDelta::days(33));

    jobs::delete_expired_data(&scenario.app.state).await.unwrap();

    assert_eq!(get_seconds_by_day(&other_phone).await, json!({}));
}
