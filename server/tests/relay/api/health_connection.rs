use chrono::TimeDelta;
use sunpost_relay::health;

use super::subscriber::Subscriber;

/// A subscriber whose camera has just reported.
async fn start_online() -> Subscriber {
    let subscriber = Subscriber::start_connected().await;
    send_report(&subscriber).await;
    subscriber
}

async fn send_report(subscriber: &Subscriber) {
    subscriber.camera.connect_and_report().await;
    health::check_connections(&subscriber.app.state).await.unwrap();
}

/// Runs the monitor often enough that the relay counts as up throughout.
pub async fn advance_minutes(subscriber: &Subscriber, minutes: i64) {
    for elapsed in (0..minutes).step_by(5) {
        subscriber.app.advance(TimeDelta::minutes((minutes - elapsed).min(5)));
        health::check_connections(&subscriber.app.state).await.unwrap();
    }
}

#[actix_web::test]
async fn thirty_minutes_without_contact_alert() {
    let mut subscriber = start_online().await;

    advance_minutes(&subscriber, 29).await;
    subscriber.assert_nothing_received().await;
    advance_minutes(&subscriber, 1).await;

    assert_eq!(subscriber.receive_field("kind").await, ["camera_offline"]);
}

#[actix_web::test]
async fn an_episode_alerts_once_as_it_begins_and_once_as_it_ends() {
    let mut subscriber = start_online().await;

    advance_minutes(&subscriber, 90).await;
    send_report(&subscriber).await;
    send_report(&subscriber).await;

    assert_eq!(subscriber.receive_field("kind").await, ["camera_offline", "camera_online"]);
}

#[actix_web::test]
async fn gaps_under_thirty_minutes_never_alert() {
    let mut subscriber = start_online().await;

    for minutes in [11, 29, 20] {
        advance_minutes(&subscriber, minutes).await;
        send_report(&subscriber).await;
    }

    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn a_flapping_camera_is_back_online_only_after_ten_minutes_of_contact() {
    let mut subscriber = start_online().await;
    for _ in 0..6 {
        advance_minutes(&subscriber, 35).await;
        send_report(&subscriber).await;
    }
    assert_eq!(
        subscriber.receive_field("kind").await,
        ["camera_offline", "camera_online", "camera_offline"]
    );

    for _ in 0..2 {
        advance_minutes(&subscriber, 5).await;
        send_report(&subscriber).await;
    }

    assert_eq!(subscriber.receive_field("kind").await, ["camera_online"]);
}

#[actix_web::test]
async fn a_camera_that_has_never_reported_does_not_alert() {
    let mut subscriber = Subscriber::start_connected().await;

    advance_minutes(&subscriber, 60).await;

    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn an_outage_of_the_relay_does_not_alert() {
    let mut subscriber = start_online().await;

    subscriber.app.advance(TimeDelta::hours(3));
    advance_minutes(&subscriber, 2).await;
    send_report(&subscriber).await;

    subscriber.assert_nothing_received().await;
}

#[actix_web::test]
async fn a_camera_that_does_not_return_after_an_outage_of_the_relay_alerts() {
    let mut subscriber = start_online().await;
    subscriber.app.advance(TimeDelta::hours(3));
    health::check_connections(&subscriber.app.state).await.unwrap();

    advance_minutes(&subscriber, 30).await;

    assert_eq!(subscriber.receive_field("kind").await, ["camera_offline"]);
}

#[actix_web::test]
async fn phones_get_one_status_event_when_the_camera_turns_offline() {
    let subscriber = start_online().await;
    let mut socket = subscriber.phone.connect().await;

    advance_minutes(&subscriber, 20).await;

    let [status] = socket.drain_payloads("status").await.try_into().unwrap();
    assert_eq!(status["online"], false);
}
