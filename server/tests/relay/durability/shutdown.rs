use std::time::Duration;

use chrono::Utc;
use serde_json::json;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use crate::support::{CloseReason, Installation, RelayProcess, SocketClient};

/// An upload whose handler has started, and whose body has not been sent.
struct PendingUpload {
    stream: TcpStream,
    body: String,
    camera_socket: SocketClient,
}

impl PendingUpload {
    async fn start(installation: &Installation, relay: &RelayProcess) -> Self {
        const CONTINUE: &[u8] = b"HTTP/1.1 100 Continue\r\n\r\n";
        let camera = installation.provision_camera(relay).await;
        let metadata = json!({ "id": Uuid::new_v4(), "at": Utc::now() });
        let body = format!(
            "--part\r\nContent-Disposition: form-data; name=\"metadata\"\r\n\r\n{metadata}\r\n--part--\r\n"
        );
        let head = format!(
            "POST /cameras/{}/uplink/passages HTTP/1.1\r\nHost: relay\r\nAuthorization: Bearer {}\r\n\
             Content-Type: multipart/form-data; boundary=part\r\nContent-Length: {}\r\n\
             Expect: 100-continue\r\n\r\n",
            camera.id,
            camera.token,
            body.len(),
        );
        let mut stream = TcpStream::connect(relay.address).await.unwrap();
        stream.write_all(head.as_bytes()).await.unwrap();
        stream.read_exact(&mut [0; CONTINUE.len()]).await.unwrap();
        Self { stream, body, camera_socket: camera.connect().await }
    }

    /// Returns once the shutdown has begun.
    async fn terminate_relay(&mut self, relay: &RelayProcess) {
        relay.send_signal("TERM").await;
        self.camera_socket.wait_for_close().await;
    }

    /// Sends the body, and returns the response.
    async fn finish(mut self) -> String {
        self.stream.write_all(self.body.as_bytes()).await.unwrap();
        let mut response = String::new();
        self.stream.read_to_string(&mut response).await.unwrap();
        response
    }
}

#[actix_web::test]
async fn sigterm_closes_sockets_so_that_clients_reconnect() {
    let installation = Installation::create();
    let relay = installation.serve().await;
    let mut socket = installation.provision_camera(&relay).await.connect().await;

    relay.send_signal("TERM").await;

    assert_eq!(socket.wait_for_close().await, CloseReason::Transport);
    assert!(relay.wait_for_exit().await.success());
}

#[actix_web::test]
async fn sigterm_lets_a_slow_upload_finish() {
    let installation = Installation::create();
    let relay = installation.serve().await;
    let mut upload = PendingUpload::start(&installation, &relay).await;

    upload.terminate_relay(&relay).await;
    // Longer than the relay waits for a connection that has no request in progress.
    sleep(Duration::from_secs(2)).await;
    let response = upload.finish().await;

    assert!(response.starts_with("HTTP/1.1 201"), "{response}");
    assert!(relay.wait_for_exit().await.success());
}

#[actix_web::test]
async fn a_response_after_sigterm_closes_its_connection() {
    let installation = Installation::create();
    let relay = installation.serve().await;
    let mut upload = PendingUpload::start(&installation, &relay).await;

    upload.terminate_relay(&relay).await;
    let response = upload.finish().await;

    assert!(response.contains("connection: close"), "{response}");
}

#[actix_web::test]
async fn an_idle_connection_does_not_take_the_whole_drain_timeout() {
    let installation = Installation::create();
    let relay = installation.serve().await;
    let mut stream = TcpStream::connect(relay.address).await.unwrap();
    stream.write_all(b"GET /health HTTP/1.1\r\nHost: relay\r\n\r\n").await.unwrap();
    stream.read_u8().await.unwrap();

    relay.send_signal("TERM").await;

    let exit = timeout(Duration::from_secs(9), relay.wait_for_exit()).await;
    assert!(exit.expect("the relay waited for an idle connection").success());
}
