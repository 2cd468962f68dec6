use std::time::Duration;

use sqlx::{AssertSqlSafe, ConnectOptions, PgPool};

pub async fn execute_sql(pool: &PgPool, sql: &'static str) {
    sqlx::raw_sql(sql).execute(pool).await.unwrap();
}

pub async fn count_rows(pool: &PgPool, table: &str) -> i64 {
    let sql = AssertSqlSafe(format!("SELECT count(*) FROM {table}"));
    sqlx::query_scalar(sql).fetch_one(pool).await.unwrap()
}

/// Starts or ends an outage of this test's database only.
pub async fn set_database_available(pool: &PgPool, is_available: bool) {
    let options = pool.connect_options();
    let name = options.get_database().unwrap();
    // PostgreSQL refuses to disallow connections to the current database.
    let mut connection = (*options)
        .clone()
        .database("postgres")
        .connect()
        .await
        .unwrap();
    let sql = AssertSqlSafe(format!(
        r#"ALTER DATABASE "{name}" ALLOW_CONNECTIONS {is_available}"#
    ));
    sqlx::raw_sql(sql).execute(&mut connection).await.unwrap();
    if !is_available {
        sqlx::query(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1",
        )
        .bind(name)
        .execute(&mut connection)
        .await
        .unwrap();
    }
}

/// Waits until a query in this test's database is waiting for a lock.
pub async fn wait_for_blocked_query(pool: &PgPool) {
    let blocked_queries =
        "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    let poll = async {
        while count_rows(pool, blocked_queries).await == 0 {
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(30), poll)
        .await
        .expect("a query is blocked");
}
