//! The connection pool and the migrations.

use std::time::Duration;

use anyhow::{Context, anyhow};
use diesel::prelude::*;
use diesel::r2d2::{ConnectionManager, Pool};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};

use crate::blocking::ConcurrencyLimit;
use crate::error::{ApiError, Result};

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
const CHECKOUT_TIMEOUT: Duration = Duration::from_secs(2);

pub struct Database {
    pool: Pool<ConnectionManager<PgConnection>>,
    limit: ConcurrencyLimit,
}

impl Database {
    /// Opens connections on demand, so it succeeds while PostgreSQL is down.
    pub fn new(database_url: &str, pool_size: u32) -> Self {
        let pool = Pool::builder()
            .max_size(pool_size)
            .min_idle(Some(0))
            .connection_timeout(CHECKOUT_TIMEOUT)
            .build_unchecked(ConnectionManager::new(database_url));
        Self { pool, limit: ConcurrencyLimit::new("database", pool_size as usize) }
    }

    /// Runs `query` on a blocking thread, in autocommit mode.
    pub async fn run<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut PgConnection) -> Result<T> + Send + 'static,
    ) -> Result<T> {
        let pool = self.pool.clone();
        self.limit
            .run_blocking(move || {
                let mut connection =
                    pool.get().map_err(|error| ApiError::unavailable("database", error))?;
                query(&mut connection)
            })
            .await
    }

    /// Runs `query` in a transaction, which an `Err` rolls back.
    pub async fn run_transaction<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut PgConnection) -> Result<T> + Send + 'static,
    ) -> Result<T> {
        self.run(|connection| connection.transaction(query)).await
    }
}

pub fn connect(database_url: &str) -> anyhow::Result<PgConnection> {
    PgConnection::establish(database_url).context("cannot connect to DATABASE_URL")
}

pub fn apply_migrations(connection: &mut PgConnection) -> anyhow::Result<()> {
    let versions = connection
        .run_pending_migrations(MIGRATIONS)
        .map_err(|error| anyhow!(error).context("cannot apply migrations"))?;
    for version in versions {
        tracing::info!(%version, "applied migration");
    }
    Ok(())
}
