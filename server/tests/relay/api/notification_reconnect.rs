use chrono::TimeDelta;
use serde_json::json;

use super::subscriber::Subscriber;

#[actix_web::test]
async fn a_notification_waits_for_the_phone_to_connect() {
    let mut subscriber = Subscriber::start_disconnected().await;
    let id = subscriber.upload("animal").await;
    subscriber.advance_seconds(3600).await;

    subscriber.connect().await;

    assert_eq!(subscriber.receive_field("passageId").await, [id]);
}

#[actix_web::test]
async fn an_unacknowledged_notification_is_sent_again_with_the_same_id() {
    let mut subscriber = Subscriber::start_disconnected().await;
    let mut socket = subscriber.phone.connect().await;
    subscriber.upload("animal").await;
    let expected = socket.receive_event("notification").await.payload;

    subscriber.connect().await;

    assert_eq!(subscriber.receive_notifications().await, [expected]);
}

#[actix_web::test]
async fn an_acknowledged_notification_is_not_sent_again() {
    let mut subscriber = Subscriber::start_connected().await;
    subscriber.upload("animal").await;
    assert_eq!(subscriber.receive_notifications().await.len(), 1);

    subscriber.connect().await;

    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn undelivered_notifications_become_one_of_the_highest_priority_with_the_count_of_the_rest() {
    let mut subscriber = Subscriber::start_disconnected().await;
    for category in ["animal", "person", "vehicle"] {
        subscriber.upload(category).await;
        subscriber.advance_seconds(60).await;
    }

    subscriber.connect().await;

    let [merged] = subscriber.receive_notifications().await.try_into().unwrap();
    assert_eq!(merged["category"], "person");
    assert_eq!(merged["body"], "A horse is grazing. (+2 more passages)");
}

#[actix_web::test]
async fn a_merged_notification_keeps_its_id_across_connections() {
    let mut subscriber = Subscriber::start_disconnected().await;
    subscriber.upload("animal").await;
    subscriber.advance_seconds(60).await;
    subscriber.upload("animal").await;
    let expected = subscriber.phone.connect().await.receive_event("notification").await.payload;

    subscriber.connect().await;

    assert_eq!(subscriber.receive_notifications().await, [expected]);
}

#[actix_web::test]
async fn connecting_does_not_release_a_deferred_notification_early() {
    let mut subscriber = Subscriber::start_disconnected().await;
    subscriber.upload("animal").await;
    subscriber.upload("person").await;

    subscriber.connect().await;
    assert_eq!(subscriber.receive_field("category").await, ["animal"]);
    subscriber.advance_seconds(60).await;

    assert_eq!(subscriber.receive_field("category").await, ["person"]);
}

#[actix_web::test]
async fn registering_again_keeps_what_is_undelivered() {
    let mut subscriber = Subscriber::start_disconnected().await;
    let id = subscriber.upload("animal").await;

    subscriber.phone.register_push(json!({ "pushToken": "renewed" })).await;
    subscriber.connect().await;

    assert_eq!(subscriber.receive_field("passageId").await, [id]);
}

#[actix_web::test]
async fn a_notification_of_an_expired_passage_is_not_delivered() {
    let mut subscriber = Subscriber::start_disconnected().await;
    subscriber.upload("person").await;
    subscriber.app.advance(TimeDelta::days(15));

    subscriber.connect().await;

    subscriber.assert_nothing_received().await;
}
