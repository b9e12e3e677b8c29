use chrono::TimeDelta;
use futures_util::future::join_all;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

use super::subscriber::Subscriber;
use crate::support::PassageBuilder;

/// Returns once the phone has received the notification that opens the window.
async fn open_window(category: &str) -> Subscriber {
    let mut subscriber = Subscriber::start_connected().await;
    subscriber.upload(category).await;
    assert_eq!(subscriber.receive_field("category").await, [category]);
    subscriber
}

#[actix_web::test]
async fn a_passage_of_the_same_or_a_lower_priority_inside_the_window_never_notifies() {
    let mut subscriber = open_window("vehicle").await;

    subscriber.advance_seconds(59).await;
    for category in ["vehicle", "animal", "other"] {
        subscriber.upload(category).await;
    }
    subscriber.advance_seconds(120).await;

    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn a_throttled_passage_is_still_listed() {
    let subscriber = open_window("animal").await;

    subscriber.upload("animal").await;

    assert_eq!(subscriber.phone.list_passages().await.len(), 2);
}

#[actix_web::test]
async fn a_passage_at_the_end_of_the_window_notifies_at_once() {
    let mut subscriber = open_window("animal").await;

    subscriber.advance_seconds(60).await;
    let id = subscriber.upload("animal").await;

    assert_eq!(subscriber.receive_field("passageId").await, [id]);
}

#[actix_web::test]
async fn a_person_20_seconds_after_an_animal_notifies_when_the_window_ends() {
    let mut subscriber = open_window("animal").await;
    subscriber.advance_seconds(20).await;
    let person = subscriber.upload("person").await;

    subscriber.advance_seconds(39).await;
    subscriber.assert_nothing_received().await;
    subscriber.advance_seconds(1).await;

    assert_eq!(subscriber.receive_field("passageId").await, [person]);
}

#[actix_web::test]
async fn only_the_first_passage_of_the_highest_priority_is_deferred() {
    let mut subscriber = open_window("other").await;
    subscriber.upload("animal").await;
    let first_person = subscriber.upload("person").await;
    subscriber.upload("vehicle").await;
    subscriber.upload("person").await;

    subscriber.advance_seconds(60).await;

    assert_eq!(subscriber.receive_field("passageId").await, [first_person]);
}

#[actix_web::test]
async fn a_deferred_notification_opens_the_next_window() {
    let mut subscriber = open_window("animal").await;
    subscriber.upload("person").await;
    subscriber.advance_seconds(60).await;
    subscriber.receive_notifications().await;

    subscriber.advance_seconds(59).await;
    subscriber.upload("animal").await;

    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn a_passage_that_arrives_before_the_dispatcher_runs_does_not_displace_the_deferred_one() {
    let mut subscriber = open_window("animal").await;
    let person = subscriber.upload("person").await;

    subscriber.app.advance(TimeDelta::seconds(60));
    subscriber.upload("animal").await;

    assert_eq!(subscriber.receive_field("passageId").await, [person]);
}

#[actix_web::test]
async fn unregistering_drops_a_deferred_notification() {
    let mut subscriber = open_window("animal").await;
    subscriber.upload("person").await;

    subscriber.phone.http.delete("/push").await.assert_status(204);
    subscriber.advance_seconds(60).await;

    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn concurrent_uploads_notify_once() {
    let mut subscriber = Subscriber::start_connected().await;

    join_all((0..4).map(|_| subscriber.upload("animal"))).await;

    assert_eq!(subscriber.receive_notifications().await.len(), 1);
}

#[actix_web::test]
async fn each_phone_has_its_own_window() {
    let subscriber = open_window("animal").await;
    let mut other_socket = subscriber.camera.link_phone().await.connect_with_push().await;

    subscriber.upload("animal").await;

    assert_eq!(other_socket.drain_payloads("notification").await.len(), 1);
}

#[actix_web::test]
async fn each_camera_has_its_own_window() {
    let subscriber = open_window("animal").await;
    let other_camera = subscriber.app.create_camera().await;
    let mut other_socket = other_camera.link_phone().await.connect_with_push().await;

    other_camera.store_passage(PassageBuilder::at(subscriber.app.now())).await;

    assert_eq!(other_socket.drain_payloads("notification").await.len(), 1);
}

#[actix_web::test]
async fn a_random_sequence_is_throttled_without_losing_a_person() {
    const STEP_SECONDS: i64 = 10;
    const STEP_COUNT: i64 = 90;
    const CATEGORIES: [&str; 6] = ["person", "vehicle", "animal", "animal", "animal", "other"];
    let mut rng = StdRng::seed_from_u64(1);
    let mut subscriber = Subscriber::start_connected().await;
    let (mut person_times, mut notifications) = (Vec::new(), Vec::new());

    // The last six steps upload nothing, so that the last window ends.
    for step in 0..STEP_COUNT + 6 {
        let time = step * STEP_SECONDS;
        if step < STEP_COUNT && rng.random_bool(0.5) {
            let category = CATEGORIES[rng.random_range(0..CATEGORIES.len())];
            subscriber.upload(category).await;
            person_times.extend((category == "person").then_some(time));
        }
        notifications.extend(
            subscriber.receive_field("category").await.into_iter().map(|category| (time, category)),
        );
        subscriber.advance_seconds(STEP_SECONDS).await;
    }

    assert!(notifications.windows(2).all(|pair| pair[1].0 - pair[0].0 >= 60), "{notifications:?}");
    assert!(!person_times.is_empty());
    for person_time in person_times {
        let is_notified = notifications
            .iter()
            .any(|(time, category)| category == "person" && (time - person_time).abs() <= 60);
        assert!(is_notified, "person at {person_time} s: {notifications:?}");
    }
}
