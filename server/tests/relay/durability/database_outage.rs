use std::time::Duration;

use chrono::Utc;
use serde_json::json;
use tokio::time::{sleep, timeout};

use super::database_proxy::{DatabaseProxy, ProxyMode};
use crate::support::{
    CloseReason, HttpClient, Installation, PassageBuilder, RelayProcess, TestCamera, TestPhone,
};

const TIMEOUT: Duration = Duration::from_secs(30);

/// A relay process that reaches its database through a proxy, with one camera and one phone.
struct Deployment {
    relay: RelayProcess,
    proxy: DatabaseProxy,
    camera: TestCamera,
    phone: TestPhone,
    /// Its commands reach the database directly.
    installation: Installation,
}

impl Deployment {
    async fn start() -> Self {
        let mut installation = Installation::create();
        let proxy = DatabaseProxy::start(&installation.database.url).await;
        installation.variables.push(("DATABASE_URL", proxy.url.to_string()));
        let relay = installation.serve().await;
        installation.variables.pop();
        let camera = installation.provision_camera(&relay).await;
        Self { relay, proxy, phone: camera.link_phone().await, camera, installation }
    }

    async fn cut_database(&self, mode: ProxyMode) {
        self.proxy.set_mode(mode);
        HttpClient::new(self.relay.address)
            .get("/health")
            .await
            .assert_error(503, "service_unavailable");
    }

    async fn restore_database(&self) {
        self.proxy.set_mode(ProxyMode::Forwarding);
        let wait_until_healthy = async {
            while HttpClient::new(self.relay.address).get("/health").await.status != 204 {
                sleep(Duration::from_millis(50)).await;
            }
        };
        timeout(TIMEOUT, wait_until_healthy).await.expect("the relay did not recover");
    }
}

#[actix_web::test]
async fn requests_are_refused_without_waiting_for_the_database_and_succeed_once_it_returns() {
    for mode in [ProxyMode::Closing, ProxyMode::Stalling] {
        let deployment = Deployment::start().await;
        deployment.cut_database(mode).await;

        // Waiting 2 s for a connection each time, these would take 200 s.
        let send_requests = async {
            for _ in 0..100 {
                deployment
                    .phone
                    .http
                    .get("/detection")
                    .await
                    .assert_error(503, "service_unavailable");
            }
        };
        timeout(TIMEOUT, send_requests)
            .await
            .unwrap_or_else(|_| panic!("slow refusals while {mode:?}"));

        deployment.restore_database().await;
        deployment.phone.http.get("/detection").await.assert_status(200);
    }
}

#[actix_web::test]
async fn an_upload_refused_during_an_outage_reaches_the_same_socket_after_it() {
    let deployment = Deployment::start().await;
    let mut socket = deployment.phone.connect_with_push().await;
    let passage = PassageBuilder::at(Utc::now());
    deployment.cut_database(ProxyMode::Closing).await;
    deployment.camera.upload(&passage).await.assert_error(503, "service_unavailable");

    deployment.restore_database().await;
    let id = deployment.camera.store_passage(passage).await;

    assert_eq!(socket.receive_event("notification").await.payload["passageId"], id);
}

#[actix_web::test]
async fn a_camera_keeps_its_socket_through_an_outage() {
    let deployment = Deployment::start().await;
    let mut socket = deployment.camera.connect().await;
    deployment.cut_database(ProxyMode::Closing).await;
    assert_eq!(socket.report_status(json!({})).await["code"], "service_unavailable");

    deployment.restore_database().await;

    assert!(socket.report_status(json!({})).await["relayTime"].is_string());
}

#[actix_web::test]
async fn a_reset_that_the_relay_missed_during_an_outage_still_ends_the_socket() {
    let deployment = Deployment::start().await;
    let mut socket = deployment.phone.connect().await;
    deployment.cut_database(ProxyMode::Closing).await;
    deployment
        .installation
        .run_for_json(&["reset-camera", &deployment.camera.id.to_string()])
        .await;

    deployment.restore_database().await;

    assert_eq!(socket.wait_for_close().await, CloseReason::Disconnect);
}
