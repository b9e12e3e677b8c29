use chrono::TimeDelta;
use serde_json::{Value, json};

use super::subscriber::Subscriber;

async fn enable_only(categories: Value) -> Subscriber {
    let subscriber = Subscriber::start_connected().await;
    subscriber.phone.register_push(json!({ "enabledCategories": categories })).await;
    subscriber
}

async fn snooze_for_an_hour(subscriber: &Subscriber) {
    subscriber
        .phone
        .register_push(json!({ "snoozedUntil": subscriber.app.now() + TimeDelta::hours(1) }))
        .await;
}

#[actix_web::test]
async fn a_muted_passage_is_listed_and_does_not_notify() {
    let mut subscriber = enable_only(json!(["person", "vehicle"])).await;

    subscriber.upload("animal").await;

    assert_eq!(subscriber.phone.list_passages().await.len(), 1);
    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn a_muted_passage_opens_no_window() {
    let mut subscriber = enable_only(json!(["animal"])).await;
    subscriber.upload("person").await;

    subscriber.upload("animal").await;

    assert_eq!(subscriber.receive_field("category").await, ["animal"]);
}

#[actix_web::test]
async fn other_follows_the_animal_switch() {
    for (categories, expected_count) in [(json!(["animal"]), 1), (json!(["person", "other"]), 0)] {
        let mut subscriber = enable_only(categories).await;

        subscriber.upload("other").await;

        assert_eq!(subscriber.receive_notifications().await.len(), expected_count);
    }
}

#[actix_web::test]
async fn a_summary_counts_only_the_enabled_categories() {
    let mut subscriber = enable_only(json!(["vehicle"])).await;
    for category in ["person", "vehicle", "animal", "vehicle"] {
        subscriber.upload_late(category, TimeDelta::days(1)).await;
    }

    subscriber.advance_seconds(15).await;

    assert_eq!(subscriber.receive_field("body").await, ["A horse is grazing. (+1 more passage)"]);
}

#[actix_web::test]
async fn preferences_apply_to_one_phone() {
    let subscriber = enable_only(json!([])).await;
    let mut other_socket = subscriber.camera.link_phone().await.connect_with_push().await;

    subscriber.upload("animal").await;

    assert_eq!(other_socket.drain_payloads("notification").await.len(), 1);
}

#[actix_web::test]
async fn a_snooze_ends_by_itself_and_opens_no_window() {
    let mut subscriber = Subscriber::start_connected().await;
    snooze_for_an_hour(&subscriber).await;
    subscriber.advance_seconds(3599).await;
    subscriber.upload("person").await;

    subscriber.advance_seconds(1).await;
    subscriber.upload("animal").await;

    assert_eq!(subscriber.receive_field("category").await, ["animal"]);
}

#[actix_web::test]
async fn registering_without_a_snooze_ends_it() {
    let mut subscriber = Subscriber::start_connected().await;
    snooze_for_an_hour(&subscriber).await;

    subscriber.phone.register_push(json!({})).await;
    subscriber.upload("animal").await;

    assert_eq!(subscriber.receive_field("category").await, ["animal"]);
}

#[actix_web::test]
async fn a_snooze_drops_a_deferred_notification() {
    let mut subscriber = Subscriber::start_connected().await;
    subscriber.upload("animal").await;
    subscriber.upload("person").await;

    snooze_for_an_hour(&subscriber).await;
    subscriber.advance_seconds(60).await;

    assert_eq!(subscriber.receive_field("category").await, ["animal"]);
}
