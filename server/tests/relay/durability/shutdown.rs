use chrono::Utc;
use serde_json::json;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use uuid::Uuid;

use crate::support::{CloseReason, Installation};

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
async fn sigterm_lets_an_upload_in_progress_finish() {
    const CONTINUE: &[u8] = b"HTTP/1.1 100 Continue\r\n\r\n";
    let installation = Installation::create();
    let relay = installation.serve().await;
    let camera = installation.provision_camera(&relay).await;
    let mut socket = camera.connect().await;
    let metadata = json!({ "id": Uuid::new_v4(), "at": Utc::now() });
    let body = format!(
        "--part\r\nContent-Disposition: form-data; name=\"metadata\"\r\n\r\n{metadata}\r\n--part--\r\n"
    );
    let head = format!(
        "POST /cameras/{}/uplink/passages HTTP/1.1\r\nHost: relay\r\nAuthorization: Bearer {}\r\n\
         Content-Type: multipart/form-data; boundary=part\r\nContent-Length: {}\r\n\
         Expect: 100-continue\r\nConnection: close\r\n\r\n",
        camera.id,
        camera.token,
        body.len(),
    );
    let mut upload = TcpStream::connect(relay.address).await.unwrap();
    upload.write_all(head.as_bytes()).await.unwrap();
    upload.read_exact(&mut [0; CONTINUE.len()]).await.unwrap();

    relay.send_signal("TERM").await;
    socket.wait_for_close().await;
    drop(socket);
    upload.write_all(body.as_bytes()).await.unwrap();

    let mut response = String::new();
    upload.read_to_string(&mut response).await.unwrap();
    assert!(response.starts_with("HTTP/1.1 201"), "{response}");
    assert!(relay.wait_for_exit().await.success());
}
