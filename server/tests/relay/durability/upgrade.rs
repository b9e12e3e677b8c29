//! What a released version has stored must survive every later migration.

use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::Text;
use diesel_migrations::{FileBasedMigrations, MigrationHarness};

use crate::support::{Installation, TestDatabase};

const TABLE_NAMES: [&str; 13] = [
    "cameras",
    "detection_states",
    "health_states",
    "links",
    "notifications",
    "operator_alerts",
    "passages",
    "push_registrations",
    "recording_segments",
    "relay_heartbeat",
    "revocations",
    "status_reports",
    "viewing_periods",
];

/// The one row of each table, as JSON.
fn dump_rows(database: &TestDatabase) -> [String; 13] {
    let mut connection = database.connect();
    TABLE_NAMES.map(|name| {
        let row = format!("(SELECT to_jsonb({name})::text FROM {name})");
        diesel::select(sql::<Text>(&row)).get_result(&mut connection).unwrap()
    })
}

#[actix_web::test]
async fn a_database_of_the_first_release_keeps_every_row() {
    let installation = Installation::create();
    let migrations = FileBasedMigrations::find_migrations_directory().unwrap();
    let mut connection = installation.database.connect();
    connection.run_next_migration(migrations.clone()).unwrap();
    installation.database.execute(include_str!("first_release.sql"));
    let expected = dump_rows(&installation.database);

    installation.run_for_json(&["migrate"]).await;

    assert!(!connection.has_pending_migration(migrations).unwrap());
    assert_eq!(dump_rows(&installation.database), expected);
}
