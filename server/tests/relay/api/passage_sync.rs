use chrono::TimeDelta;
use serde_json::Value;

use crate::support::{PassageBuilder, TestApp, TestCamera};

async fn store_hours_ago(app: &TestApp, camera: &TestCamera, hours: i64) -> String {
    camera.store_passage(PassageBuilder::at(app.now() - TimeDelta::hours(hours))).await
}

fn list_ids(page: &Value) -> Vec<&str> {
    page["passages"]
        .as_array()
        .unwrap()
        .iter()
        .map(|passage| passage["id"].as_str().unwrap())
        .collect()
}

fn format_next_page_path(page: &Value, limit: u32) -> String {
    format!("/passages?limit={limit}&cursor={}", page["nextCursor"].as_str().unwrap())
}

#[actix_web::test]
async fn passages_run_newest_first_whatever_the_upload_order() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let middle = store_hours_ago(&app, &camera, 2).await;
    let newest = store_hours_ago(&app, &camera, 1).await;
    let oldest = store_hours_ago(&app, &camera, 3).await;

    let page = camera.link_phone().await.http.get("/passages").await.expect_json();

    assert_eq!(list_ids(&page), [newest, middle, oldest]);
}

#[actix_web::test]
async fn a_passage_older_than_14_days_is_left_out() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    store_hours_ago(&app, &camera, 0).await;
    app.advance(TimeDelta::days(20));
    let recent = store_hours_ago(&app, &camera, 3 * 24).await;

    let page = camera.link_phone().await.http.get("/passages").await.expect_json();

    assert_eq!(list_ids(&page), [recent]);
}

#[actix_web::test]
async fn since_returns_only_what_was_stored_later_even_if_captured_earlier() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone().await;
    store_hours_ago(&app, &camera, 1).await;
    let first_sync = phone.http.get("/passages").await.expect_json();
    let late = store_hours_ago(&app, &camera, 30).await;

    let page =
        phone.http.get(&format!("/passages?since={}", first_sync["nextSince"])).await.expect_json();

    assert_eq!(list_ids(&page), [late]);
}

#[actix_web::test]
async fn a_since_ahead_of_the_relay_returns_everything() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let id = store_hours_ago(&app, &camera, 1).await;

    let page = camera.link_phone().await.http.get("/passages?since=500").await.expect_json();

    assert_eq!(list_ids(&page), [id]);
}

#[actix_web::test]
async fn passages_of_the_same_instant_are_split_across_pages_without_loss() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone().await;
    let mut expected = Vec::new();
    for _ in 0..4 {
        expected.push(store_hours_ago(&app, &camera, 1).await);
    }
    expected.sort_by(|first, second| second.cmp(first));

    let first_page = phone.http.get("/passages?limit=2").await.expect_json();
    let last_page = phone.http.get(&format_next_page_path(&first_page, 2)).await.expect_json();

    assert_eq!([list_ids(&first_page), list_ids(&last_page)].concat(), expected);
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[actix_web::test]
async fn an_upload_during_paging_is_left_for_the_next_sync() {
    let app = TestApp::start().await;
    let camera = app.create_camera().await;
    let phone = camera.link_phone().await;
    store_hours_ago(&app, &camera, 1).await;
    let older = store_hours_ago(&app, &camera, 2).await;
    let first_page = phone.http.get("/passages?limit=1").await.expect_json();
    let late = store_hours_ago(&app, &camera, 3).await;

    let last_page = phone.http.get(&format_next_page_path(&first_page, 10)).await.expect_json();
    let next_sync =
        phone.http.get(&format!("/passages?since={}", last_page["nextSince"])).await.expect_json();

    assert_eq!(list_ids(&last_page), [older]);
    assert_eq!(list_ids(&next_sync), [late]);
}

#[actix_web::test]
async fn a_malformed_cursor_is_refused() {
    let app = TestApp::start().await;
    let phone = app.create_camera().await.link_phone().await;

    phone.http.get("/passages?cursor=1_2_3").await.assert_error(400, "invalid_request");
}
