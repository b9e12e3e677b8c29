use std::fs;
use std::path::Path;

use chrono::{TimeDelta, Utc};
use serde_json::json;
use sunpost_relay::jobs::{JobQueue, enqueue_operator_mail, enqueue_webhooks};
use wiremock::MockServer;

use super::smtp_server::SmtpServer;
use super::worker::TestWorker;
use crate::support::{Installation, PassageBuilder, TestApp, TestCamera};

const OPERATOR_EMAIL: &str = "operator@relay.example";
const STORAGE_SUBJECT: &str = "Sunpost: photo storage is failing";
const WEBHOOK_SUBJECT: &str = "Sunpost: the push webhook is failing";

/// A file in place of the camera's directory stops root too, which permissions would not.
fn block_photo_directory(photo_directory: &Path, camera: &TestCamera) {
    fs::create_dir_all(photo_directory.join("v1")).unwrap();
    fs::write(photo_directory.join("v1").join(camera.id.to_string()), "").unwrap();
}

/// A relay with a mail server, and a webhook that answers 404.
struct Scenario {
    app: TestApp,
    queue: JobQueue,
    smtp_server: SmtpServer,
    _webhook: MockServer,
}

impl Scenario {
    async fn start(smtp_refusal_count: usize) -> Self {
        let (smtp_server, webhook) =
            (SmtpServer::start(smtp_refusal_count).await, MockServer::start().await);
        let app = TestApp::start_with(&[
            ("SUNPOST_SMTP_URL", &smtp_server.url),
            ("SUNPOST_OPERATOR_EMAIL", OPERATOR_EMAIL),
            ("SUNPOST_PUSH_WEBHOOK_URL", &webhook.uri()),
            ("SUNPOST_PUBLIC_URL", "https://relay.example"),
        ])
        .await;
        let queue = JobQueue::connect(&app.state).await.unwrap();
        Self { app, queue, smtp_server, _webhook: webhook }
    }

    async fn fail_upload(&self) {
        let camera = self.app.create_camera().await;
        block_photo_directory(self.app.photo_directory.path(), &camera);
        camera
            .upload(&PassageBuilder::at(self.app.now()))
            .await
            .assert_error(503, "service_unavailable");
        enqueue_operator_mail(&self.queue).await.unwrap();
    }

    async fn exhaust_webhook_job(&self) {
        let camera = self.app.create_camera().await;
        camera.link_phone().await.register_push(json!({})).await;
        camera.store_passage(PassageBuilder::at(self.app.now())).await;
        self.app.advance(TimeDelta::seconds(10));
        enqueue_webhooks(&self.queue).await.unwrap();
        TestWorker::start(self.queue.clone()).finish_jobs(&self.app).await;
        enqueue_operator_mail(&self.queue).await.unwrap();
    }

    async fn deliver_mail(&mut self) -> Vec<String> {
        TestWorker::start(self.queue.clone()).finish_jobs(&self.app).await;
        self.smtp_server.drain_subjects()
    }
}

#[actix_web::test]
async fn storage_failures_within_an_hour_send_one_mail() {
    let mut scenario = Scenario::start(0).await;

    scenario.fail_upload().await;
    scenario.app.advance(TimeDelta::minutes(59));
    scenario.fail_upload().await;

    assert_eq!(scenario.deliver_mail().await, [STORAGE_SUBJECT]);
}

#[actix_web::test]
async fn a_failure_after_an_hour_sends_another_mail() {
    let mut scenario = Scenario::start(0).await;

    scenario.fail_upload().await;
    scenario.app.advance(TimeDelta::hours(1));
    scenario.fail_upload().await;

    assert_eq!(scenario.deliver_mail().await, [STORAGE_SUBJECT; 2]);
}

#[actix_web::test]
async fn a_suppressed_failure_is_not_mailed_later() {
    let scenario = Scenario::start(0).await;
    scenario.fail_upload().await;
    scenario.fail_upload().await;

    scenario.app.advance(TimeDelta::hours(1));
    enqueue_operator_mail(&scenario.queue).await.unwrap();

    assert_eq!(scenario.app.database.count_rows("apalis.jobs"), 1);
}

#[actix_web::test]
async fn a_webhook_job_out_of_retries_is_mailed_whatever_other_cause_was() {
    let mut scenario = Scenario::start(0).await;
    scenario.fail_upload().await;

    scenario.exhaust_webhook_job().await;

    assert_eq!(scenario.deliver_mail().await, [STORAGE_SUBJECT, WEBHOOK_SUBJECT]);
}

#[actix_web::test]
async fn a_refused_mail_is_retried() {
    let mut scenario = Scenario::start(2).await;

    scenario.fail_upload().await;

    assert_eq!(scenario.deliver_mail().await, [STORAGE_SUBJECT]);
}

#[actix_web::test]
async fn the_served_relay_mails_the_operator_by_itself() {
    let mut smtp_server = SmtpServer::start(0).await;
    let mut installation = Installation::create();
    installation.variables.extend([
        ("SUNPOST_SMTP_URL", smtp_server.url.clone()),
        ("SUNPOST_OPERATOR_EMAIL", OPERATOR_EMAIL.to_owned()),
    ]);
    let relay = installation.serve().await;
    let camera = installation.provision_camera(&relay).await;
    block_photo_directory(installation.photo_directory.path(), &camera);

    camera.upload(&PassageBuilder::at(Utc::now())).await.assert_status(503);

    let message = smtp_server.receive_message().await;
    assert!(message.contains(&format!("To: {OPERATOR_EMAIL}")), "{message}");
    assert!(message.contains("Error: photo storage is unavailable"), "{message}");
}
