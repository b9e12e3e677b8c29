use anyhow::{Context, Result, anyhow};
use diesel::prelude::*;
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();

/// A connection outside the pool, and without its timeouts.
pub fn connect(database_url: &str) -> Result<PgConnection> {
    PgConnection::establish(database_url).context("cannot connect to DATABASE_URL")
}

pub fn apply_migrations(connection: &mut PgConnection) -> Result<()> {
    let versions = connection
        .run_pending_migrations(MIGRATIONS)
        .map_err(|error| anyhow!(error).context("cannot apply migrations"))?;
    for version in versions {
        tracing::info!(%version, "applied migration");
    }
    Ok(())
}
