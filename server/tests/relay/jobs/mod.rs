//! The scheduled tasks and the job queue.

mod operator_mail;
mod retention;
mod smtp_server;
mod webhook;
mod worker;

use std::time::Duration;

use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::BigInt;

use crate::support::TestDatabase;

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

/// `source` is a table, with an optional WHERE clause.
fn count_rows(database: &TestDatabase, source: &str) -> i64 {
    diesel::select(sql::<BigInt>(&format!("(SELECT count(*) FROM {source})")))
        .get_result(&mut database.connect())
        .unwrap()
}

pub async fn wait_until_empty(database: &TestDatabase, source: &str) {
    let poll = async {
        while count_rows(database, source) > 0 {
            tokio::time::sleep(Duration::from_millis(100)).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, poll)
        .await
        .unwrap_or_else(|_| panic!("rows remain in {source}"));
}
