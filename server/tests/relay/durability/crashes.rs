use std::collections::BTreeSet;
use std::net::SocketAddr;
use std::time::Duration;

use chrono::{TimeDelta, Utc};
use futures_util::{StreamExt, stream};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use reqwest::Method;
use sunpost_relay::passages::delete_orphans;
use uuid::Uuid;

use super::orphans::list_files;
use crate::support::{
    Installation, PassageBuilder, RelayProcess, TestApp, TestCamera, TestPhone, create_jpeg,
};

const CRASH_COUNT: usize = 8;
const UPLOADS_PER_CRASH: usize = 8;
const CONCURRENT_UPLOAD_COUNT: usize = 4;

/// A camera that keeps each passage queued until the relay acknowledges it, and a phone.
struct Uploader {
    camera: TestCamera,
    phone: TestPhone,
    queue: Vec<PassageBuilder>,
    acknowledged_ids: BTreeSet<Uuid>,
}

/// Padded, so that writing it takes long enough for a kill to land in between.
fn create_photo(passage_id: Uuid) -> Vec<u8> {
    [create_jpeg(16, 9), passage_id.as_bytes().repeat(16 * 1024)].concat()
}

/// Returns `None` if the connection broke.
async fn try_upload(camera: &TestCamera, passage: &PassageBuilder) -> Option<Uuid> {
    let request =
        camera.http.build_request(Method::POST, "/passages").multipart(passage.build_form());
    let status = request.send().await.ok()?.status();
    assert!(status.is_success(), "{status}");
    Some(passage.id)
}

impl Uploader {
    fn reconnect(&mut self, address: SocketAddr) {
        self.camera =
            TestCamera::new(address, self.camera.id, &self.camera.code, &self.camera.token);
        self.phone = TestPhone::new(address, self.camera.id, &self.phone.token);
    }

    /// Kills `relay` `delay` after the first acknowledgement, with further uploads in flight.
    async fn upload_until_killed(&mut self, relay: RelayProcess, delay: Duration) {
        self.queue.extend((0..UPLOADS_PER_CRASH).map(|_| {
            let passage = PassageBuilder::at(Utc::now());
            let photo = create_photo(passage.id);
            passage.photo(photo)
        }));
        let uploads = stream::iter(&self.queue).map(|passage| try_upload(&self.camera, passage));
        let mut uploads = uploads.buffer_unordered(CONCURRENT_UPLOAD_COUNT);
        let first_id = uploads.next().await.unwrap().unwrap();
        let kill = async {
            tokio::time::sleep(delay).await;
            relay.kill().await;
        };
        let (other_ids, ()) = tokio::join!(uploads.collect::<Vec<_>>(), kill);
        self.acknowledged_ids.extend(other_ids.into_iter().flatten().chain([first_id]));
        self.queue.retain(|passage| !self.acknowledged_ids.contains(&passage.id));
    }

    /// Checks that no passage is doubled or lacks a complete image, and returns their IDs.
    async fn verify_stored_passages(&self) -> BTreeSet<Uuid> {
        let mut ids = BTreeSet::new();
        for passage in self.phone.list_passages().await {
            let id = passage["id"].as_str().unwrap().parse().unwrap();
            assert!(ids.insert(id), "{id} is stored twice");
            let photo = self.phone.http.get(&format!("/passages/{id}/photo.jpg")).await.body;
            assert!(photo == create_photo(id), "{id} has {} bytes of its photo", photo.len());
            let thumbnail = self.phone.http.get(&format!("/passages/{id}/thumb.jpg")).await.body;
            assert!(thumbnail.ends_with(b"\xFF\xD9"), "{id} has a partial thumbnail");
        }
        ids
    }
}

#[actix_web::test]
async fn every_acknowledged_passage_survives_repeated_sigkill_once_and_whole() {
    let mut rng = StdRng::seed_from_u64(1);
    let installation = Installation::create();
    let mut relay = installation.serve().await;
    let camera = installation.provision_camera(&relay).await;
    let phone = camera.link_phone().await;
    let mut uploader =
        Uploader { camera, phone, queue: Vec::new(), acknowledged_ids: BTreeSet::new() };

    let (mut stored_ids, mut interrupted_count) = (BTreeSet::new(), 0);
    for _ in 0..CRASH_COUNT {
        uploader.upload_until_killed(relay, Duration::from_millis(rng.random_range(0..15))).await;
        interrupted_count += uploader.queue.len();
        relay = installation.serve().await;
        uploader.reconnect(relay.address);
        stored_ids = uploader.verify_stored_passages().await;
        assert!(stored_ids.is_superset(&uploader.acknowledged_ids));
    }
    assert!(interrupted_count > 0, "no kill interrupted an upload");

    let photo_directory = installation.photo_directory.path();
    let sweeper = TestApp::start_with(&[
        ("DATABASE_URL", installation.database.url.as_str()),
        ("SUNPOST_PHOTO_DIRECTORY", photo_directory.to_str().unwrap()),
    ])
    .await;
    sweeper.advance(Utc::now() + TimeDelta::hours(2) - sweeper.now());
    delete_orphans(&sweeper.state).await.unwrap();
    let files = list_files(&photo_directory.join(format!("v1/{}", uploader.camera.id)));
    assert_eq!(files.len(), 2 * stored_ids.len());
}
