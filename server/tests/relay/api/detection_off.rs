use chrono::TimeDelta;

use super::subscriber::Subscriber;
use crate::support::PassageBuilder;

async fn confirm_off(subscriber: &Subscriber) {
    subscriber.phone.request_detection(false, "medium").await;
    subscriber.camera.connect().await.confirm_detection().await;
}

#[actix_web::test]
async fn while_off_is_pending_a_passage_is_stored_and_notifies_nobody() {
    let mut subscriber = Subscriber::start_connected().await;
    subscriber.phone.request_detection(false, "medium").await;

    subscriber.upload("person").await;

    assert_eq!(subscriber.phone.list_passages().await.len(), 1);
    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn a_passage_captured_after_the_confirmation_is_discarded() {
    let mut subscriber = Subscriber::start_connected().await;
    confirm_off(&subscriber).await;
    subscriber.advance_seconds(120).await;

    subscriber.camera.upload(&PassageBuilder::at(subscriber.app.now())).await.assert_status(200);

    assert!(subscriber.phone.list_passages().await.is_empty());
    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn a_passage_notifies_as_soon_as_on_is_requested() {
    let mut subscriber = Subscriber::start_connected().await;
    confirm_off(&subscriber).await;

    subscriber.phone.request_detection(true, "medium").await;
    let id = subscriber.upload("animal").await;

    assert_eq!(subscriber.receive_field("passageId").await, [id]);
}

#[actix_web::test]
async fn a_passage_captured_before_the_confirmation_is_stored_and_notifies_nobody() {
    let mut subscriber = Subscriber::start_connected().await;
    confirm_off(&subscriber).await;

    subscriber.upload_late("person", TimeDelta::seconds(1)).await;

    assert_eq!(subscriber.phone.list_passages().await.len(), 1);
    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn changing_the_level_while_off_keeps_discarding() {
    let subscriber = Subscriber::start_connected().await;
    confirm_off(&subscriber).await;
    subscriber.advance_seconds(10).await;
    let passage = PassageBuilder::at(subscriber.app.now());
    subscriber.advance_seconds(10).await;

    subscriber.phone.request_detection(false, "high").await;
    subscriber.camera.connect().await.confirm_detection().await;

    subscriber.camera.upload(&passage).await.assert_status(200);
}

#[actix_web::test]
async fn turning_detection_off_drops_a_deferred_notification() {
    let mut subscriber = Subscriber::start_connected().await;
    subscriber.upload("animal").await;
    subscriber.upload("person").await;

    subscriber.phone.request_detection(false, "medium").await;
    subscriber.advance_seconds(60).await;

    assert_eq!(subscriber.receive_field("category").await, ["animal"]);
}

#[actix_web::test]
async fn turning_detection_off_drops_an_undelivered_notification() {
    let mut subscriber = Subscriber::start_disconnected().await;
    subscriber.upload("animal").await;

    subscriber.phone.request_detection(false, "medium").await;
    subscriber.connect().await;

    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn a_second_off_discards_nothing_until_it_is_confirmed() {
    let subscriber = Subscriber::start_connected().await;
    confirm_off(&subscriber).await;
    subscriber.phone.request_detection(true, "medium").await;
    subscriber.advance_seconds(10).await;

    subscriber.phone.request_detection(false, "medium").await;

    subscriber.camera.upload(&PassageBuilder::at(subscriber.app.now())).await.assert_status(201);
}
