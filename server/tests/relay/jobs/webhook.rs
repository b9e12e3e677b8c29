use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use sunpost_relay::jobs::{JobQueue, enqueue_webhooks};
use wiremock::matchers::{any, method, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::worker::TestWorker;
use crate::support::{Installation, PassageBuilder, TestApp, TestPhone};

/// A registered phone without a socket, and a passage that it has not been shown.
struct Scenario {
    app: TestApp,
    queue: JobQueue,
    webhook: MockServer,
    phone: TestPhone,
    passage_id: String,
}

impl Scenario {
    /// The webhook answers with `statuses` in order, and then with 204.
    async fn start(statuses: &[u16]) -> Self {
        let webhook = start_webhook(statuses).await;
        let url = format!("{}/push", webhook.uri());
        let app = TestApp::start_with(&[
            ("SUNPOST_PUSH_WEBHOOK_URL", &url),
            ("SUNPOST_PUBLIC_URL", "https://relay.example"),
        ])
        .await;
        let camera = app.create_camera().await;
        let phone = camera.link_phone().await;
        phone.register_push(json!({ "pushToken": "phone-token", "platform": "ios" })).await;
        let passage_id = camera.store_passage(PassageBuilder::at(app.now())).await;
        let queue = JobQueue::connect(&app.state).await.unwrap();
        Self { app, queue, webhook, phone, passage_id }
    }

    async fn sweep_after(&self, seconds: i64) {
        self.app.advance(TimeDelta::seconds(seconds));
        enqueue_webhooks(&self.queue).await.unwrap();
    }

    /// Returns the bodies that the webhook has received.
    async fn run_jobs(&self) -> Vec<Value> {
        TestWorker::start(self.queue.clone()).finish_jobs(&self.app).await;
        let requests = self.webhook.received_requests().await.unwrap();
        requests.iter().map(|request| request.body_json().unwrap()).collect()
    }

    fn count_jobs(&self) -> i64 {
        self.app.database.count_rows("apalis.jobs")
    }

    async fn count_notifications_on_connect(&self) -> usize {
        self.phone.connect().await.drain_payloads("notification").await.len()
    }
}

async fn start_webhook(statuses: &[u16]) -> MockServer {
    let server = MockServer::start().await;
    for &status in statuses {
        let response = ResponseTemplate::new(status).insert_header("Location", "/login");
        Mock::given(method("POST"))
            .and(path("/push"))
            .respond_with(response)
            .up_to_n_times(1)
            .mount(&server)
            .await;
    }
    Mock::given(any()).respond_with(ResponseTemplate::new(204)).mount(&server).await;
    server
}

#[actix_web::test]
async fn the_webhook_receives_the_registration_and_the_notification() {
    let scenario = Scenario::start(&[]).await;
    let (at, camera_id, passage_id) =
        (scenario.app.now(), scenario.phone.camera_id, &scenario.passage_id);

    scenario.sweep_after(10).await;

    let bodies = scenario.run_jobs().await;
    let notification = json!({
        "id": bodies[0]["notification"]["id"].as_str().unwrap(), "kind": "passage", "cameraId": camera_id,
        "title": "North field", "body": "A horse is grazing.", "at": at, "passageId": passage_id, "category": "animal",
        "thumbUrl": format!("https://relay.example/cameras/{camera_id}/passages/{passage_id}/thumb.jpg"),
    });
    assert_eq!(
        bodies,
        [json!({ "pushToken": "phone-token", "platform": "ios", "notification": notification })]
    );
}

#[actix_web::test]
async fn nothing_is_enqueued_within_10_seconds() {
    let scenario = Scenario::start(&[]).await;

    scenario.sweep_after(9).await;

    assert_eq!(scenario.count_jobs(), 0);
}

#[actix_web::test]
async fn nothing_is_enqueued_after_an_hour() {
    let scenario = Scenario::start(&[]).await;

    scenario.sweep_after(3601).await;

    assert_eq!(scenario.count_jobs(), 0);
}

#[actix_web::test]
async fn a_notification_is_enqueued_once() {
    let scenario = Scenario::start(&[]).await;

    scenario.sweep_after(10).await;
    scenario.sweep_after(10).await;

    assert_eq!(scenario.count_jobs(), 1);
}

#[actix_web::test]
async fn a_success_counts_as_the_acknowledgement() {
    let scenario = Scenario::start(&[]).await;
    scenario.sweep_after(10).await;

    scenario.run_jobs().await;

    assert_eq!(scenario.count_notifications_on_connect().await, 0);
}

#[actix_web::test]
async fn a_notification_acknowledged_on_the_socket_meanwhile_is_not_sent() {
    let scenario = Scenario::start(&[]).await;
    scenario.sweep_after(10).await;

    let mut socket = scenario.phone.connect().await;
    let event = socket.receive_event("notification").await;
    socket.acknowledge(&event, Value::Null).await;

    assert_eq!(scenario.run_jobs().await.len(), 0);
}

#[actix_web::test]
async fn a_notification_muted_meanwhile_is_not_sent() {
    let scenario = Scenario::start(&[]).await;
    scenario.sweep_after(10).await;

    scenario.phone.register_push(json!({ "enabledCategories": ["person"] })).await;

    assert_eq!(scenario.run_jobs().await.len(), 0);
}

#[actix_web::test]
async fn an_error_or_a_redirect_is_retried_with_the_same_body() {
    let scenario = Scenario::start(&[503, 302]).await;
    scenario.sweep_after(10).await;

    let bodies = scenario.run_jobs().await;

    assert_eq!(bodies, vec![bodies[0].clone(); 3]);
}

#[actix_web::test]
async fn a_retry_is_delayed() {
    let scenario = Scenario::start(&[503]).await;
    scenario.sweep_after(10).await;
    let database = &scenario.app.database;

    let _worker = TestWorker::start(scenario.queue.clone());
    database
        .wait_for_row_count(
            "apalis.jobs WHERE status <> 'Done' AND run_at = (SELECT min(run_at) FROM apalis.jobs)",
            0,
        )
        .await;

    let delayed_jobs =
        "apalis.jobs WHERE run_at >= (SELECT min(run_at) FROM apalis.jobs) + interval '5 seconds'";
    assert_eq!(database.count_rows(delayed_jobs), 1);
}

#[actix_web::test]
async fn after_five_failures_the_notification_waits_for_the_next_connect() {
    let scenario = Scenario::start(&[500; 5]).await;
    scenario.sweep_after(10).await;

    assert_eq!(scenario.run_jobs().await.len(), 5);
    assert_eq!(scenario.count_notifications_on_connect().await, 1);
}

#[actix_web::test]
async fn the_worker_recovers_from_a_database_error() {
    let scenario = Scenario::start(&[]).await;
    scenario.sweep_after(10).await;
    let database = &scenario.app.database;
    database.execute("ALTER FUNCTION apalis.get_jobs RENAME TO unavailable");
    let worker = TestWorker::start(scenario.queue.clone());
    // A second row means that the first worker has failed and been replaced.
    database.wait_for_row_count("(SELECT FROM apalis.workers LIMIT 2) AS workers", 2).await;

    database.execute("ALTER FUNCTION apalis.unavailable RENAME TO get_jobs");

    worker.finish_jobs(&scenario.app).await;
    assert_eq!(scenario.count_notifications_on_connect().await, 0);
}

#[actix_web::test]
async fn the_cleanup_deletes_finished_jobs_only() {
    let scenario = Scenario::start(&[]).await;
    scenario.sweep_after(10).await;
    scenario.queue.delete_finished_jobs().await.unwrap();
    assert_eq!(scenario.run_jobs().await.len(), 1);

    scenario.queue.delete_finished_jobs().await.unwrap();

    assert_eq!(scenario.count_jobs(), 0);
}

#[actix_web::test]
async fn the_served_relay_calls_the_webhook_by_itself() {
    let (webhook, proxy) = (start_webhook(&[]).await, MockServer::start().await);
    let mut installation = Installation::create();
    installation
        .variables
        .extend([("SUNPOST_PUSH_WEBHOOK_URL", webhook.uri()), ("SUNPOST_PUBLIC_URL", proxy.uri())]);
    let relay = installation.serve().await;
    let camera = installation.provision_camera(&relay).await;
    camera.link_phone().await.register_push(json!({})).await;
    camera.store_passage(PassageBuilder::at(Utc::now())).await;

    installation
        .database
        .execute("UPDATE notifications SET released_at = released_at - interval '10 seconds'");
    installation.database.wait_for_row_count("notifications", 0).await;

    assert_eq!(webhook.received_requests().await.unwrap().len(), 1);
    relay.send_signal("TERM").await;
    assert!(relay.wait_for_exit().await.success());
}
