use tokio::time::Instant;

use super::*;

#[actix_web::test]
async fn pings_every_25_seconds_while_the_client_answers() {
    let mut client = TestClient::connect().await;
    let start = Instant::now();

    for expected_seconds in [25, 50, 75] {
        assert_eq!(client.receive_text().await, "2");
        assert_eq!(start.elapsed().as_secs(), expected_seconds);
        client.send_text("3").await;
    }
}

#[actix_web::test]
async fn unanswered_ping_closes_the_transport_after_20_seconds() {
    let mut client = TestClient::connect().await;
    client.receive_text().await;
    let ping_time = Instant::now();

    assert_eq!(client.receive_close_code().await, CloseCode::Away);
    assert_eq!(ping_time.elapsed().as_secs(), 20);
}
