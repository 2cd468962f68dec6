use chrono::DateTime;
use serde_json::{Value, json};
use sqlx::{PgExecutor, PgPool};

use crate::support::*;

/// Writes `record_count` new records as the only session in the database.
async fn write_records(executor: impl PgExecutor<'_>, record_count: i32) {
    sqlx::query(
        "SELECT write_record(user_id, id, 'vehicle', gen_random_uuid()::text, 1,
             gen_random_uuid(), NULL, '{}')
         FROM sessions, generate_series(1, $1)",
    )
    .bind(record_count)
    .execute(executor)
    .await
    .unwrap();
}

/// Returns the database to its state at `version`, given that no record was written twice.
async fn restore_to_version(pool: &PgPool, version: i64) {
    let statements = [
        "DELETE FROM records WHERE version > $1",
        "DELETE FROM record_revisions WHERE version > $1",
        "UPDATE users SET sync_version = $1",
    ];
    for sql in statements {
        sqlx::query(sql).bind(version).execute(pool).await.unwrap();
    }
}

fn list_versions(page: &TestResponse) -> Vec<i64> {
    let records = page.body["records"].as_array().unwrap();
    records
        .iter()
        .map(|record| record["version"].as_i64().unwrap())
        .collect()
}

#[sqlx::test]
async fn new_user_gets_an_empty_page_without_a_cursor(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let page = app.sign_up().await.get("/sync").await.body;

    assert_eq!(
        [&page["records"], &page["cursor"], &page["hasMore"]],
        [&json!([]), &Value::Null, &json!(false)]
    );
    assert!(DateTime::parse_from_rfc3339(page["serverTime"].as_str().unwrap()).is_ok());
}

#[sqlx::test]
async fn pages_hold_500_records_in_version_order(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    write_records(&pool, 1000).await;

    let first_page = client.get("/sync").await;
    let second_page = client.pull_after(&first_page).await;

    assert_eq!(list_versions(&first_page), Vec::from_iter(1..=500));
    assert_eq!(first_page.body["hasMore"], true);
    assert_eq!(list_versions(&second_page), Vec::from_iter(501..=1000));
    assert_eq!(second_page.body["hasMore"], false);
}

#[sqlx::test]
async fn empty_page_returns_the_cursor_unchanged(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    write_records(&pool, 1).await;
    let first_page = client.get("/sync").await;

    let empty_page = client.pull_after(&first_page).await;

    assert_eq!(empty_page.body["records"], json!([]));
    assert_eq!(empty_page.body["cursor"], first_page.body["cursor"]);
}

#[sqlx::test]
async fn losing_write_makes_the_next_pull_return_the_winner(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    VehicleWrite::new("Winner", 2).put(&client).await;
    let first_page = client.get("/sync").await;

    VehicleWrite::new("Loser", 1).put(&client).await;

    assert_eq!(
        client.pull_after(&first_page).await.body["records"][0]["data"]["name"],
        "Winner"
    );
}

#[sqlx::test]
async fn late_commit_during_a_pull_is_not_skipped(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    write_records(&pool, 1).await;
    let mut late_write = pool.begin().await.unwrap();
    write_records(&mut *late_write, 1).await;
    let next_write = VehicleWrite::new("Van", 1);

    let (_, page_before_commit) = tokio::join!(next_write.put(&client), async {
        wait_for_blocked_query(&pool).await;
        let page = client.get("/sync").await;
        late_write.commit().await.unwrap();
        page
    });

    assert_eq!(list_versions(&page_before_commit), [1]);
    assert_eq!(
        list_versions(&client.pull_after(&page_before_commit).await),
        [2, 3]
    );
}

#[sqlx::test]
async fn restore_between_two_pages_invalidates_the_cursor(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    write_records(&pool, 600).await;
    let first_page = client.get("/sync").await;

    // The last version of the first page survives; only the head is lost.
    restore_to_version(&pool, 550).await;

    client
        .pull_after(&first_page)
        .await
        .assert_error(409, "cursor_invalid");
}

#[sqlx::test]
async fn version_reused_after_a_restore_invalidates_the_cursor(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    write_records(&pool, 3).await;
    let page = client.get("/sync").await;

    restore_to_version(&pool, 1).await;
    write_records(&pool, 5).await;

    client
        .pull_after(&page)
        .await
        .assert_error(409, "cursor_invalid");
}

#[sqlx::test]
async fn cursor_of_another_user_is_invalid(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let other_user = app.sign_up_other_user().await;
    VehicleWrite::new("Van", 1).put(&client).await;
    VehicleWrite::new("Van", 1).put(&other_user).await;

    other_user
        .pull_after(&client.get("/sync").await)
        .await
        .assert_error(409, "cursor_invalid");
}

#[sqlx::test]
async fn malformed_cursor_is_invalid(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    for since in ["", "1", "1.1.token", "2027-02-01T00:00:00Z"] {
        client
            .get(&format!("/sync?since={since}"))
            .await
            .assert_error(409, "cursor_invalid");
    }
}
