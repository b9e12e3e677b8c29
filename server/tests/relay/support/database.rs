use diesel::PgConnection;
use diesel::connection::SimpleConnection;
use sunpost_relay::db;
use url::Url;
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://postgres@127.0.0.1:5432/postgres";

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
