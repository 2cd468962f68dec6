use keiroku_server::cleanup::delete_expired_rows;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn cleanup_deletes_expired_rows(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    app.request_reset_code().await;
    execute_sql(&pool, "UPDATE sessions SET expires_at = now()").await;
    execute_sql(&pool, "UPDATE rate_limits SET window_ends_at = now()").await;
    execute_sql(
        &pool,
        "UPDATE password_resets SET expires_at = now(), window_ends_at = now()",
    )
    .await;

    delete_expired_rows(&pool).await.unwrap();

    for table in ["sessions", "rate_limits", "password_resets"] {
        assert_eq!(count_rows(&pool, table).await, 0, "{table}");
    }
}

#[sqlx::test]
async fn cleanup_keeps_a_valid_session_and_code(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let code = app.request_reset_code().await;

    delete_expired_rows(&pool).await.unwrap();

    assert_eq!(client.get("/account").await.status, 200);
    assert_eq!(client.confirm_reset(&code, PASSWORD).await.status, 204);
}

#[sqlx::test]
async fn cleanup_clears_an_expired_code_but_keeps_the_daily_count(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    app.request_reset_code().await;
    execute_sql(&pool, "UPDATE password_resets SET expires_at = now()").await;

    delete_expired_rows(&pool).await.unwrap();

    assert_eq!(
        count_rows(
            &pool,
            "password_resets WHERE code_hash IS NULL AND issued_count = 1"
        )
        .await,
        1
    );
}
