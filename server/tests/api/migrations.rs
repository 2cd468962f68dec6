//! fixtures/database-v1.sql is a dump of release 1.0. Never regenerate it: every later release must
//! migrate it. Its `_sqlx_migrations` checksums also catch an edit to a released migration.

use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};

use crate::support::*;

async fn start_on_fixture(pool: &PgPool) -> TestApp {
    // The dump changes session settings, so it gets a connection outside the pool.
    let mut connection = pool.connect_options().connect().await.unwrap();
    sqlx::raw_sql(include_str!("fixtures/database-v1.sql"))
        .execute(&mut connection)
        .await
        .unwrap();
    TestApp::start(pool).await
}

fn get_text<'a>(record: &'a Value, field: &str) -> &'a str {
    record[field].as_str().unwrap()
}

#[sqlx::test(migrations = false)]
async fn server_migrates_an_empty_database(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    assert_eq!(app.anonymous.sign_up(EMAIL, PASSWORD).await.status, 201);
}

#[sqlx::test(migrations = false)]
async fn fixture_serves_every_record_type(pool: PgPool) {
    let app = start_on_fixture(&pool).await;

    let records = app.log_in().await.pull_records().await;

    let types: Vec<_> = records
        .iter()
        .filter(|record| record["data"].is_object())
        .map(|record| get_text(record, "type"))
        .collect();
    let expected = [
        "vehicle",
        "inspection",
        "roll_call",
        "work_report",
        "route_template",
        "accident",
        "expiry_item",
        "reminder_rule",
    ];
    assert_eq!(types, expected);
}

#[sqlx::test(migrations = false)]
async fn fixture_records_are_still_valid(pool: PgPool) {
    let app = start_on_fixture(&pool).await;
    let client = app.log_in().await;

    for record in client
        .pull_records()
        .await
        .iter()
        .filter(|record| record["data"].is_object())
    {
        let response = client
            .put_record(
                get_text(record, "type"),
                get_text(record, "id"),
                &record["data"],
            )
            .await;
        assert_eq!(response.status, 200, "{}", response.body);
    }
}

#[sqlx::test(migrations = false)]
async fn fixture_serves_its_photo(pool: PgPool) {
    let app = start_on_fixture(&pool).await;

    let response = app
        .log_in()
        .await
        .get("/media/33333333-3333-4333-8333-333333333330")
        .await;

    assert_eq!(response.bytes, JPEG);
}
