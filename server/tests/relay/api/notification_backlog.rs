use chrono::TimeDelta;

use super::subscriber::Subscriber;
use crate::support::PassageBuilder;

const YESTERDAY: TimeDelta = TimeDelta::days(1);

#[actix_web::test]
async fn fifty_known_and_forty_new_passages_give_forty_rows_and_one_summary() {
    let mut subscriber = Subscriber::start_disconnected().await;
    let start = subscriber.app.now() - YESTERDAY;
    let backlog: Vec<_> =
        (0..90).map(|index| PassageBuilder::at(start + TimeDelta::minutes(index))).collect();
    for known in &backlog[..50] {
        subscriber.camera.upload(known).await.assert_status(201);
    }
    subscriber.advance_seconds(15).await;
    subscriber.connect().await;
    subscriber.receive_notifications().await;
    subscriber.advance_seconds(2 * 3600).await;

    for passage in &backlog {
        subscriber.camera.upload(passage).await;
        subscriber.advance_seconds(1).await;
    }
    subscriber.advance_seconds(15).await;

    assert_eq!(subscriber.phone.list_passages().await.len(), 90);
    assert_eq!(subscriber.receive_field("body").await, ["A horse is grazing. (+39 more passages)"]);
}

#[actix_web::test]
async fn a_summary_shows_the_passage_of_the_highest_priority() {
    let mut subscriber = Subscriber::start_connected().await;
    subscriber.upload_late("animal", YESTERDAY).await;
    let person = subscriber.upload_late("person", YESTERDAY).await;
    subscriber.upload_late("vehicle", TimeDelta::hours(1)).await;

    subscriber.advance_seconds(15).await;

    let summary = &subscriber.receive_notifications().await[0];
    assert_eq!(summary["kind"], "summary");
    assert_eq!(
        summary["thumbUrl"],
        format!("/cameras/{}/passages/{person}/thumb.jpg", subscriber.camera.id)
    );
}

#[actix_web::test]
async fn a_passage_exactly_five_minutes_late_notifies_at_once() {
    let mut subscriber = Subscriber::start_connected().await;

    subscriber.upload_late("animal", TimeDelta::minutes(5)).await;

    assert_eq!(subscriber.receive_field("kind").await, ["passage"]);
}

#[actix_web::test]
async fn a_summary_opens_no_window() {
    let mut subscriber = Subscriber::start_connected().await;
    subscriber.upload_late("person", YESTERDAY).await;
    subscriber.advance_seconds(15).await;

    subscriber.upload("animal").await;

    assert_eq!(subscriber.receive_field("kind").await, ["summary", "passage"]);
}

#[actix_web::test]
async fn a_current_passage_does_not_wait_for_the_backlog() {
    let mut subscriber = Subscriber::start_connected().await;
    subscriber.upload_late("animal", YESTERDAY).await;

    let current = subscriber.upload("person").await;

    assert_eq!(subscriber.receive_field("passageId").await, [current]);
}

#[actix_web::test]
async fn a_backlog_on_a_weak_signal_does_not_notify_for_each_photo() {
    let mut subscriber = Subscriber::start_connected().await;

    for _ in 0..10 {
        subscriber.upload_late("animal", YESTERDAY).await;
        subscriber.advance_seconds(40).await;
    }
    subscriber.advance_seconds(180).await;

    let expected = ["A horse is grazing.", "A horse is grazing. (+8 more passages)"];
    assert_eq!(subscriber.receive_field("body").await, expected);
}

#[actix_web::test]
async fn a_backlog_that_never_pauses_notifies_its_person_within_ten_minutes() {
    let mut subscriber = Subscriber::start_connected().await;
    subscriber.upload_late("animal", YESTERDAY).await;
    subscriber.advance_seconds(15).await;
    subscriber.receive_notifications().await;

    let person = subscriber.upload_late("person", YESTERDAY).await;
    for _ in 0..5 {
        subscriber.upload_late("animal", YESTERDAY).await;
        subscriber.advance_seconds(120).await;
    }

    assert_eq!(subscriber.receive_field("passageId").await, [person]);
}
