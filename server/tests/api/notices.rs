use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn insert_notice(pool: &PgPool, days_from_now: i32) -> Uuid {
    sqlx::query_scalar(
        "INSERT INTO notices (category, title, body, title_en, published_at)
         VALUES ('legal', '法改正', '本文', 'Amendment', now() + make_interval(days => $1))
         RETURNING id",
    )
    .bind(days_from_now)
    .fetch_one(pool)
    .await
    .unwrap()
}

async fn mark_read(client: &TestClient, notice_id: Uuid) -> TestResponse {
    client
        .post(&format!("/notices/{notice_id}/read"), json!({}))
        .await
}

async fn get_first_notice(client: &TestClient) -> Value {
    client.get("/notices").await.body["notices"][0].take()
}

#[sqlx::test]
async fn list_has_published_notices_newest_first(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let (older_id, newer_id) = (
        insert_notice(&pool, -2).await,
        insert_notice(&pool, -1).await,
    );
    insert_notice(&pool, 1).await;

    let response = client.get("/notices").await;

    let ids: Vec<_> = response.body["notices"]
        .as_array()
        .unwrap()
        .iter()
        .map(|notice| &notice["id"])
        .collect();
    assert_eq!(json!(ids), json!([newer_id, older_id]));
}

#[sqlx::test]
async fn notice_has_its_japanese_and_english_text(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    insert_notice(&pool, -1).await;

    let notice = get_first_notice(&app.sign_up().await).await;

    assert_eq!(
        [
            &notice["category"],
            &notice["title"],
            &notice["body"],
            &notice["titleEn"]
        ],
        ["legal", "法改正", "本文", "Amendment"]
    );
}

#[sqlx::test]
async fn mark_read_applies_only_to_that_user(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let other_user = app.sign_up_other_user().await;

    assert_eq!(
        mark_read(&client, insert_notice(&pool, -1).await)
            .await
            .status,
        204
    );

    assert!(get_first_notice(&client).await["readAt"].is_string());
    assert_eq!(
        get_first_notice(&other_user).await.get("readAt"),
        Some(&Value::Null)
    );
}

#[sqlx::test]
async fn repeated_mark_read_keeps_the_first_time(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let notice_id = insert_notice(&pool, -1).await;
    mark_read(&client, notice_id).await;
    let expected = get_first_notice(&client).await;

    assert_eq!(mark_read(&client, notice_id).await.status, 204);

    assert_eq!(get_first_notice(&client).await, expected);
}

#[sqlx::test]
async fn mark_read_rejects_an_unknown_or_unpublished_notice(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    for notice_id in [Uuid::new_v4(), insert_notice(&pool, 1).await] {
        mark_read(&client, notice_id)
            .await
            .assert_error(404, "not_found");
    }
    assert_eq!(count_rows(&pool, "notice_reads").await, 0);
}
