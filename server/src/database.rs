use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, PgConnection, PgPool};

use crate::config::Config;

/// Well below the app's 15 s timeout, so that the app receives the 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const IDLE_TIME_BEFORE_PING: Duration = Duration::from_secs(1);

pub async fn connect_and_migrate(config: &Config) -> anyhow::Result<PgPool> {
    // A pool would retry, and report a timeout in place of the cause.
    let mut connection = PgConnection::connect(&config.database_url)
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("migration failed")?;
    connection.close().await?;

    let pool = PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // The default pings before every query, which costs a round trip per request.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > IDLE_TIME_BEFORE_PING {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy(&config.database_url)?;
    Ok(pool)
}
