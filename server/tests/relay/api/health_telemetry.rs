use chrono::TimeDelta;
use serde_json::{Value, json};

use super::subscriber::Subscriber;

/// Sends one report a minute, each with one of `values` in `field_name`.
async fn report_values(
    subscriber: &Subscriber,
    field_name: &str,
    values: &[impl Into<Value> + Copy],
) {
    let mut socket = subscriber.camera.connect().await;
    for &value in values {
        socket.report_status(json!({ field_name: value.into() })).await;
        subscriber.app.advance(TimeDelta::minutes(1));
    }
}

async fn assert_battery_alerts(levels: &[i32], expected: &[i32]) {
    let mut subscriber = Subscriber::start_connected().await;
    report_values(&subscriber, "batteryPct", levels).await;

    let expected: Vec<_> = expected
        .iter()
        .map(|percent| format!("The battery is down to {percent}%. Check that the panel gets sun."))
        .collect();
    assert_eq!(subscriber.receive_field("body").await, expected);
}

#[actix_web::test]
async fn the_battery_alerts_at_20_and_at_10_percent() {
    assert_battery_alerts(&[21, 20, 15, 11, 10, 3], &[20, 10]).await;
}

#[actix_web::test]
async fn a_battery_that_falls_past_both_thresholds_alerts_once() {
    assert_battery_alerts(&[50, 8, 15], &[8]).await;
}

#[actix_web::test]
async fn a_battery_alerts_again_only_after_charging_to_30_percent() {
    assert_battery_alerts(&[20, 29, 19, 30, 18], &[20, 18]).await;
}

#[actix_web::test]
async fn a_missing_or_faulty_card_alerts_and_a_full_one_does_not() {
    for (card, expected) in
        [("missing", &["card_fault"][..]), ("error", &["card_fault"]), ("full", &[])]
    {
        let mut subscriber = Subscriber::start_connected().await;

        report_values(&subscriber, "card", &[card]).await;

        assert_eq!(subscriber.receive_field("kind").await, expected);
    }
}

#[actix_web::test]
async fn a_card_with_an_intermittent_fault_alerts_once() {
    let mut subscriber = Subscriber::start_connected().await;

    report_values(&subscriber, "card", &["missing", "ok", "error", "ok"].repeat(4)).await;

    assert_eq!(subscriber.receive_notifications().await.len(), 1);
}

#[actix_web::test]
async fn a_card_alerts_again_after_working_for_ten_minutes() {
    let mut subscriber = Subscriber::start_connected().await;

    report_values(&subscriber, "card", &[&["missing"][..], &["ok"; 10], &["missing"]].concat())
        .await;

    assert_eq!(subscriber.receive_notifications().await.len(), 2);
}

#[actix_web::test]
async fn an_alert_ignores_the_snooze_the_switches_and_the_detection_setting() {
    let mut subscriber = Subscriber::start_connected().await;
    let snoozed_until = subscriber.app.now() + TimeDelta::hours(1);
    subscriber
        .phone
        .register_push(json!({ "enabledCategories": [], "snoozedUntil": snoozed_until }))
        .await;
    subscriber.phone.request_detection(false, "medium").await;

    report_values(&subscriber, "card", &["missing"]).await;

    assert_eq!(subscriber.receive_field("kind").await, ["card_fault"]);
}

#[actix_web::test]
async fn an_alert_ignores_the_throttle() {
    let mut subscriber = Subscriber::start_connected().await;
    subscriber.upload("person").await;

    report_values(&subscriber, "batteryPct", &[15]).await;

    assert_eq!(subscriber.receive_field("kind").await, ["passage", "battery_low"]);
}

#[actix_web::test]
async fn an_alert_needs_a_push_registration() {
    let mut subscriber = Subscriber::start_connected().await;
    subscriber.phone.http.delete("/push").await.assert_status(204);

    report_values(&subscriber, "card", &["missing"]).await;

    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn undelivered_alerts_are_not_merged_on_connect() {
    let mut subscriber = Subscriber::start_disconnected().await;
    report_values(&subscriber, "batteryPct", &[20, 10]).await;
    subscriber.upload("animal").await;

    subscriber.connect().await;

    assert_eq!(subscriber.receive_field("kind").await, ["battery_low", "battery_low", "passage"]);
}
