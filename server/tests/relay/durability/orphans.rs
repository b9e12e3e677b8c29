use std::fs::{self, File};
use std::path::{Path, PathBuf};

use chrono::{DateTime, TimeDelta, Utc};
use sunpost_relay::passages::{ImageKind, delete_orphans};
use uuid::Uuid;

use crate::support::{PassageBuilder, TestApp};

pub fn list_files(directory: &Path) -> Vec<PathBuf> {
    let mut paths: Vec<_> =
        fs::read_dir(directory).unwrap().map(|entry| entry.unwrap().path()).collect();
    paths.sort();
    paths
}

/// Creates the file if it does not exist.
fn set_modified(path: &Path, time: DateTime<Utc>) {
    fs::create_dir_all(path.parent().unwrap()).unwrap();
    File::options()
        .create(true)
        .append(true)
        .open(path)
        .unwrap()
        .set_modified(time.into())
        .unwrap();
}

fn get_orphan_path(app: &TestApp, camera_id: Uuid) -> PathBuf {
    app.state.photos.get_path(camera_id, Uuid::new_v4(), ImageKind::Photo)
}

#[actix_web::test]
async fn only_the_files_without_a_row_are_deleted() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    camera.store_passage(PassageBuilder::at(app.now())).await;
    let orphan = get_orphan_path(&app, camera.id);
    let directory = orphan.parent().unwrap();
    let expected = list_files(directory);
    for path in expected.iter().chain([&orphan, &directory.join(".tmpA1b2C3")]) {
        set_modified(path, app.now() - TimeDelta::hours(2));
    }

    delete_orphans(&app.state).await.unwrap();

    assert_eq!(list_files(directory), expected);
}

#[actix_web::test]
async fn a_file_whose_upload_may_still_commit_is_kept() {
    let app = TestApp::start().await;
    let path = get_orphan_path(&app, app.create_camera().await.id);
    set_modified(&path, app.now() - TimeDelta::minutes(59));

    delete_orphans(&app.state).await.unwrap();

    assert!(path.exists());
}

#[actix_web::test]
async fn the_files_of_a_camera_that_the_database_lacks_are_kept() {
    let app = TestApp::start().await;
    let path = get_orphan_path(&app, Uuid::new_v4());
    set_modified(&path, app.now() - TimeDelta::days(1));

    delete_orphans(&app.state).await.unwrap();

    assert!(path.exists());
}
