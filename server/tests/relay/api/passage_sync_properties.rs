//! However uploads and page requests interleave, a phone receives each passage exactly once.

use chrono::TimeDelta;
use futures_util::future::join_all;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

use crate::support::{PassageBuilder, TestApp, TestPhone};

/// Follows the sync protocol, one page at a time.
struct SyncClient {
    phone: TestPhone,
    since: i64,
    cursor: Option<String>,
    received_ids: Vec<String>,
}

impl SyncClient {
    fn new(phone: TestPhone) -> Self {
        Self { phone, since: 0, cursor: None, received_ids: Vec::new() }
    }

    async fn fetch_page(&mut self, limit: u32) {
        let cursor =
            self.cursor.take().map(|cursor| format!("&cursor={cursor}")).unwrap_or_default();
        let page = self
            .phone
            .http
            .get(&format!("/passages?since={}&limit={limit}{cursor}", self.since))
            .await
            .expect_json();
        let passages = page["passages"].as_array().unwrap();
        self.received_ids
            .extend(passages.iter().map(|passage| passage["id"].as_str().unwrap().to_owned()));
        self.cursor = page["nextCursor"].as_str().map(str::to_owned);
        if self.cursor.is_none() {
            self.since = page["nextSince"].as_i64().unwrap();
        }
    }

    async fn complete_sync(&mut self, limit: u32) {
        self.fetch_page(limit).await;
        while self.cursor.is_some() {
            self.fetch_page(limit).await;
        }
    }

    /// Completes the sync in progress and one more, and returns every ID received, sorted.
    async fn finish(mut self) -> Vec<String> {
        self.complete_sync(1000).await;
        self.complete_sync(1000).await;
        self.received_ids.sort();
        self.received_ids
    }
}

#[actix_web::test]
async fn random_interleavings_deliver_each_passage_once() {
    let app = TestApp::start().await;
    for seed in 0..5 {
        let mut rng = StdRng::seed_from_u64(seed);
        let camera = app.create_camera().await;
        let mut client = SyncClient::new(camera.link_phone().await);
        let mut expected = Vec::new();

        for _ in 0..15 {
            // Few distinct times, so that pages often split between passages of one instant.
            let ages: Vec<_> = (0..rng.random_range(0..4))
                .map(|_| TimeDelta::days(rng.random_range(0..4)))
                .collect();
            let uploads = join_all(
                ages.iter().map(|&age| camera.store_passage(PassageBuilder::at(app.now() - age))),
            );
            let (ids, ()) = tokio::join!(uploads, client.fetch_page(rng.random_range(1..4)));
            expected.extend(ids);
        }

        expected.sort();
        assert_eq!(client.finish().await, expected, "seed {seed}");
    }
}

#[actix_web::test]
async fn uploads_during_a_sync_of_4200_passages_are_neither_missed_nor_doubled() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    app.database.execute(&format!(
        "INSERT INTO passages (camera_id, id, sequence, at, received_at, category, sentence, has_photo)
         SELECT '{}', gen_random_uuid(), number, at, at, 'animal', 'A horse is grazing.', false
         FROM generate_series(1, 4200) number, LATERAL (SELECT '{}'::timestamptz - (4200 - number) * interval '288 s') times (at);
         UPDATE cameras SET last_passage_sequence = 4200",
        camera.id,
        app.now(),
    ));
    let mut client = SyncClient::new(camera.link_phone().await);

    let uploads = async {
        for days in 0..14 {
            camera.store_passage(PassageBuilder::at(app.now() - TimeDelta::days(days))).await;
        }
    };
    tokio::join!(client.complete_sync(200), uploads);

    let mut ids = client.finish().await;
    assert_eq!(ids.len(), 4214);
    ids.dedup();
    assert_eq!(ids.len(), 4214);
}
