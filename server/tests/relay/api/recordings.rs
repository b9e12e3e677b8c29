use serde_json::{Value, json};
use sunpost_relay::recordings;

use crate::support::{TestApp, TestCamera, TestPhone};

const UNIX_EPOCH: &str = "1970-01-01T00:00";

/// Times are UTC, to the minute.
struct Card {
    app: TestApp,
    camera: TestCamera,
    phone: TestPhone,
}

fn expand_time(time: &str) -> String {
    format!("{time}:00Z")
}

fn to_ranges(ranges: &[(&str, &str)]) -> Vec<Value> {
    ranges
        .iter()
        .map(|(start, end)| json!({ "start": expand_time(start), "end": expand_time(end) }))
        .collect()
}

impl Card {
    async fn create(segments: &[(&str, &str)]) -> Self {
        let app = TestApp::start().await;
        let camera = app.create_camera().await;
        let card = Self { phone: camera.link_phone().await, camera, app };
        assert_eq!(card.send_update(UNIX_EPOCH, UNIX_EPOCH, segments).await, json!({}));
        card
    }

    /// Returns the acknowledgement.
    async fn send_update(
        &self,
        oldest_start: &str,
        replace_from: &str,
        segments: &[(&str, &str)],
    ) -> Value {
        let update = json!({ "oldestStart": expand_time(oldest_start), "replaceFrom": expand_time(replace_from), "segments": to_ranges(segments) });
        match recordings::apply_update(
            &self.app.state,
            self.camera.id,
            serde_json::from_value(update).unwrap(),
        )
        .await
        {
            Ok(ack) => json!(ack),
            Err(error) => json!(error.to_body()),
        }
    }

    async fn list_days(&self, time_zone: &str) -> Value {
        self.phone.http.get(&format!("/recording-days?timeZone={time_zone}")).await.expect_json()["days"].take()
    }

    async fn assert_segments(&self, query: &str, expected: &[(&str, &str)]) {
        let mut expected = to_ranges(expected);
        for segment in &mut expected {
            segment["cameraId"] = json!(self.camera.id);
        }
        assert_eq!(
            self.phone.http.get(&format!("/segments?{query}")).await.expect_json(),
            json!(expected)
        );
    }
}

#[actix_web::test]
async fn the_segments_of_a_day_are_clipped_to_it() {
    let card = Card::create(&[
        ("2027-01-07T22:00", "2027-01-08T01:00"),
        ("2027-01-08T08:00", "2027-01-09T12:00"),
    ])
    .await;

    card.assert_segments(
        "day=2027-01-08",
        &[("2027-01-08T00:00", "2027-01-08T01:00"), ("2027-01-08T08:00", "2027-01-09T00:00")],
    )
    .await;
}

#[actix_web::test]
async fn only_the_local_day_of_a_recording_is_offered() {
    let card = Card::create(&[("2027-01-09T02:00", "2027-01-09T03:00")]).await;

    assert_eq!(card.list_days("America/Chicago").await, json!(["2027-01-08"]));
}

#[actix_web::test]
async fn a_recording_offers_each_day_that_it_spans_but_not_the_one_at_whose_midnight_it_ends() {
    let card = Card::create(&[
        ("2027-01-05T08:00", "2027-01-05T09:00"),
        ("2027-01-05T23:00", "2027-01-08T00:00"),
    ])
    .await;

    assert_eq!(card.list_days("UTC").await, json!(["2027-01-05", "2027-01-06", "2027-01-07"]));
}

#[actix_web::test]
async fn a_day_follows_the_offsets_of_its_time_zone() {
    let card = Card::create(&[("2026-01-01T00:00", "2027-01-10T00:00")]).await;

    for (query, start, end) in [
        // 25 hours, 23 hours, a half-hour offset, a skipped midnight and a repeated one.
        ("day=2026-10-25&timeZone=Europe/Paris", "2026-10-24T22:00", "2026-10-25T23:00"),
        ("day=2026-03-29&timeZone=Europe/Paris", "2026-03-28T23:00", "2026-03-29T22:00"),
        ("day=2027-01-09&timeZone=Australia/Adelaide", "2027-01-08T13:30", "2027-01-09T13:30"),
        ("day=2026-09-06&timeZone=America/Santiago", "2026-09-06T04:00", "2026-09-07T03:00"),
        ("day=2026-11-01&timeZone=America/Havana", "2026-11-01T04:00", "2026-11-02T05:00"),
    ] {
        card.assert_segments(query, &[(start, end)]).await;
    }
}

#[actix_web::test]
async fn an_update_extends_the_current_recording() {
    let card = Card::create(&[("2027-01-09T08:00", "2027-01-09T09:00")]).await;

    card.send_update(UNIX_EPOCH, "2027-01-09T09:00", &[("2027-01-09T09:00", "2027-01-09T09:01")])
        .await;

    card.assert_segments("day=2027-01-09", &[("2027-01-09T08:00", "2027-01-09T09:01")]).await;
}

#[actix_web::test]
async fn an_update_removes_what_the_card_has_overwritten_and_what_it_replaces() {
    let card = Card::create(&[
        ("2027-01-09T01:00", "2027-01-09T02:00"),
        ("2027-01-09T08:00", "2027-01-09T12:00"),
    ])
    .await;

    card.send_update("2027-01-09T09:00", "2027-01-09T11:00", &[]).await;

    card.assert_segments("day=2027-01-09", &[("2027-01-09T09:00", "2027-01-09T11:00")]).await;
}

#[actix_web::test]
async fn a_reversed_segment_is_refused_and_changes_nothing() {
    let card = Card::create(&[("2027-01-09T08:00", "2027-01-09T12:00")]).await;

    let ack =
        card.send_update(UNIX_EPOCH, UNIX_EPOCH, &[("2027-01-09T14:00", "2027-01-09T13:00")]).await;

    assert_eq!(ack["code"], "invalid_request");
    assert_eq!(card.list_days("UTC").await, json!(["2027-01-09"]));
}

#[actix_web::test]
async fn a_segment_from_a_reset_clock_is_left_out() {
    let card = Card::create(&[(UNIX_EPOCH, "1970-01-01T00:05")]).await;

    assert_eq!(card.list_days("UTC").await, json!([]));
}

#[actix_web::test]
async fn a_missing_card_holds_no_recording() {
    let card = Card::create(&[("2027-01-09T08:00", "2027-01-09T12:00")]).await;

    card.camera.connect().await.report_status(json!({ "card": "missing" })).await;

    assert_eq!(card.list_days("UTC").await, json!([]));
}

#[actix_web::test]
async fn another_camera_has_its_own_index() {
    let card = Card::create(&[("2027-01-09T08:00", "2027-01-09T12:00")]).await;

    let other_phone = card.app.create_camera().await.link_phone().await;

    assert_eq!(other_phone.http.get("/recording-days").await.expect_json(), json!({ "days": [] }));
}

#[actix_web::test]
async fn an_unknown_time_zone_or_a_malformed_day_is_refused() {
    let card = Card::create(&[]).await;

    for path in ["/recording-days?timeZone=Paris", "/segments?day=2027-02-30", "/segments"] {
        card.phone.http.get(path).await.assert_error(400, "invalid_request");
    }
}
