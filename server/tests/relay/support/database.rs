use std::time::Duration;

use diesel::connection::SimpleConnection;
use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::BigInt;
use sunpost_relay::db;
use url::Url;
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://postgres:postgres@127.0.0.1:5432/postgres";
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(100);

/// An empty database on the server of `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

impl TestDatabase {
    pub fn create() -> Self {
        let name = format!("sunpost_test_{}", Uuid::new_v4().simple());
        connect_to_server().batch_execute(&format!("CREATE DATABASE {name}")).unwrap();
        let mut url = get_server_url();
        url.set_path(&name);
        Self { url, name }
    }

    pub fn connect(&self) -> PgConnection {
        db::connect(self.url.as_str()).unwrap()
    }

    pub fn execute(&self, sql: &str) {
        self.connect().batch_execute(sql).unwrap();
    }

    /// `source` is a table, with an optional WHERE clause.
    pub fn count_rows(&self, source: &str) -> i64 {
        diesel::select(sql::<BigInt>(&format!("(SELECT count(*) FROM {source})")))
            .get_result(&mut self.connect())
            .unwrap()
    }

    pub async fn wait_for_row_count(&self, source: &str, expected: i64) {
        let poll = async {
            while self.count_rows(source) != expected {
                tokio::time::sleep(POLL_INTERVAL).await;
            }
        };
        tokio::time::timeout(WAIT_TIMEOUT, poll)
            .await
            .unwrap_or_else(|_| panic!("expected {expected} rows in {source}"));
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        if let Err(error) =
            connect_to_server().batch_execute(&format!("DROP DATABASE {} WITH (FORCE)", self.name))
        {
            eprintln!("cannot drop {}: {error}", self.name);
        }
    }
}

fn get_server_url() -> Url {
    std::env::var("DATABASE_URL").as_deref().unwrap_or(DEFAULT_SERVER_URL).parse().unwrap()
}

/// Connects to the maintenance database, since the one that `DATABASE_URL` names may not exist.
fn connect_to_server() -> PgConnection {
    let mut url = get_server_url();
    url.set_path("postgres");
    db::connect(url.as_str()).unwrap()
}
