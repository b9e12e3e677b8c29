//! What the commands, run as processes of their own, do to a running relay.

use reqwest::Method;
use serde_json::json;

use crate::support::{
    CloseReason, HttpClient, Installation, RelayProcess, SocketClient, TestCamera, TestResponse,
};

/// A phone watching a camera live.
struct LiveView {
    relay: RelayProcess,
    camera: TestCamera,
    camera_socket: SocketClient,
    phone_socket: SocketClient,
    stream_url: String,
}

impl LiveView {
    async fn start(installation: &Installation) -> Self {
        let relay = installation.serve().await;
        let camera = installation.provision_camera(&relay).await;
        let (mut camera_socket, phone) =
            (camera.connect_and_report().await, camera.link_phone().await);
        let upload_stream = async {
            let command = camera_socket.receive_event("live:start").await.payload;
            for name in ["init.mp4", "0.m4s", "1.m4s", "2.m4s"] {
                let path = format!("/streams/{}/{name}", command["streamId"].as_str().unwrap());
                TestResponse::receive(camera.http.build_request(Method::PUT, &path).body(name))
                    .await;
            }
        };
        let (session, ()) = tokio::join!(phone.http.post("/live", json!({})), upload_stream);
        let stream_url = session.expect_json()["streamUrl"].as_str().unwrap().to_owned();
        let view =
            Self { relay, camera, camera_socket, phone_socket: phone.connect().await, stream_url };
        view.fetch_playlist().await.assert_status(200);
        view
    }

    async fn fetch_playlist(&self) -> TestResponse {
        HttpClient::new(self.relay.address).get(&self.stream_url).await
    }
}

#[actix_web::test]
async fn reset_camera_ends_the_sockets_and_streams_of_its_phones() {
    let installation = Installation::create();
    let mut view = LiveView::start(&installation).await;

    installation.run_for_json(&["reset-camera", &view.camera.id.to_string()]).await;

    assert_eq!(view.phone_socket.wait_for_close().await, CloseReason::Disconnect);
    view.camera_socket.receive_event("live:stop").await;
    view.fetch_playlist().await.assert_error(404, "stream_not_found");
}

#[actix_web::test]
async fn rotate_camera_token_ends_the_socket_and_streams_of_the_camera_and_keeps_its_phones() {
    let installation = Installation::create();
    let mut view = LiveView::start(&installation).await;

    installation.run_for_json(&["rotate-camera-token", &view.camera.id.to_string()]).await;

    assert_eq!(view.camera_socket.wait_for_close().await, CloseReason::Disconnect);
    view.fetch_playlist().await.assert_error(404, "stream_not_found");
    view.phone_socket.wait_for_handlers().await;
}
