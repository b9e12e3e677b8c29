use crate::support::{HttpClient, Installation, RelayProcess};

async fn serve_with_metrics(installation: &mut Installation) -> RelayProcess {
    installation.variables.push(("SUNPOST_METRICS_ADDRESS", "127.0.0.1:0".to_owned()));
    installation.serve().await
}

#[actix_web::test]
async fn metrics_count_sockets_and_requests_by_route_pattern() {
    let mut installation = Installation::create();
    let relay = serve_with_metrics(&mut installation).await;
    let camera = installation.provision_camera(&relay).await;
    let _socket = camera.connect_and_report().await;
    camera.link_phone().await.http.get("/status").await;

    let response = HttpClient::new(relay.metrics_address.unwrap()).get("/metrics").await;

    let text = std::str::from_utf8(&response.body).unwrap();
    for expected in [
        "sunpost_camera_sockets 1",
        "sunpost_phone_sockets 0",
        "sunpost_database_up 1",
        r#"sunpost_http_request_duration_seconds_count{method="GET",route="/cameras/{cameraId}/status",status="200"} 1"#,
    ] {
        assert!(text.lines().any(|line| line == expected), "no {expected} in {text}");
    }
}

#[actix_web::test]
async fn the_public_address_serves_no_metrics() {
    let mut installation = Installation::create();
    let relay = serve_with_metrics(&mut installation).await;

    HttpClient::new(relay.address).get("/metrics").await.assert_error(404, "not_found");
}
