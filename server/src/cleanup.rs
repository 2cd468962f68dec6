//! Deletes expired authentication state. Records are never purged.

use std::time::Duration;

use sqlx::PgPool;

const CLEANUP_INTERVAL: Duration = Duration::from_secs(10 * 60);

pub(crate) async fn run_periodically(pool: &PgPool) {
    loop {
        tokio::time::sleep(CLEANUP_INTERVAL).await;
        if let Err(error) = delete_expired_rows(pool).await {
            tracing::warn!(%error, "cleanup failed");
        }
    }
}

pub async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    sqlx::query!("DELETE FROM rate_limits WHERE window_ends_at <= now()")
        .execute(pool)
        .await?;
    sqlx::query!(
        "DELETE FROM password_resets WHERE expires_at <= now() AND window_ends_at <= now()"
    )
    .execute(pool)
    .await?;
    // The remaining rows still count towards the daily limit.
    sqlx::query!("UPDATE password_resets SET code_hash = NULL WHERE expires_at <= now() AND code_hash IS NOT NULL")
        .execute(pool)
        .await?;
    Ok(())
}
