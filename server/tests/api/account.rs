use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn update_account_keeps_an_omitted_name(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    client
        .send_json(
            Method::PATCH,
            "/account",
            json!({ "displayName": "Test Driver" }),
        )
        .await;
    let response = client
        .send_json(
            Method::PATCH,
            "/account",
            json!({ "businessName": "テスト運送" }),
        )
        .await;

    assert_eq!(response.body["displayName"], "Test Driver");
    assert_eq!(response.body["businessName"], "テスト運送");
    assert_eq!(client.get("/account").await.body, response.body);
}

#[sqlx::test]
async fn update_account_rejects_a_name_of_101_characters(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    let response = client
        .send_json(
            Method::PATCH,
            "/account",
            json!({ "displayName": "あ".repeat(101) }),
        )
        .await;

    response.assert_invalid_field("displayName");
    assert_eq!(client.get("/account").await.body["displayName"], "");
}

#[sqlx::test]
async fn delete_account_rejects_a_wrong_password(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    client
        .delete_account("wrong-password")
        .await
        .assert_error(403, "wrong_password");
    assert_eq!(client.get("/account").await.status, 200);
}

#[sqlx::test]
async fn delete_account_removes_every_row_of_the_user(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    VehicleWrite::new("Van", 1).put(&client).await;
    client.upload_media(VEHICLE_ID, JPEG).await;
    client
        .post(
            "/feedback",
            json!({ "id": VEHICLE_ID, "type": "bug", "text": "x", "appVersion": "1" }),
        )
        .await;
    app.request_reset_code().await;
    execute_sql(
        &pool,
        "INSERT INTO notices (category, title, body) VALUES ('news', 'Title', 'Body')",
    )
    .await;
    execute_sql(
        &pool,
        "INSERT INTO notice_reads SELECT users.id, notices.id FROM users, notices",
    )
    .await;
    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT table_name::text FROM information_schema.columns
         WHERE table_schema = 'public' AND column_name = 'user_id'
             AND table_name <> 'deleted_accounts'",
    )
    .fetch_all(&pool)
    .await
    .unwrap();
    for table in &tables {
        assert_eq!(
            count_rows(&pool, table).await,
            1,
            "{table} needs a row for this test"
        );
    }

    assert_eq!(client.delete_account(PASSWORD).await.status, 204);

    assert_eq!(count_rows(&pool, "users").await, 0);
    for table in &tables {
        assert_eq!(count_rows(&pool, table).await, 0, "{table}");
    }
}

#[sqlx::test]
async fn delete_account_keeps_other_users_records(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let other_user = app.sign_up_other_user().await;
    VehicleWrite::new("Van", 1).put(&other_user).await;

    client.delete_account(PASSWORD).await;

    assert_eq!(other_user.pull_records().await.len(), 1);
}

#[sqlx::test]
async fn tokens_of_a_deleted_account_get_account_deleted(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let (client, other_session) = (app.sign_up().await, app.log_in().await);

    client.delete_account(PASSWORD).await;

    other_session
        .get("/account")
        .await
        .assert_error(401, "account_deleted");
    other_session
        .get("/sync")
        .await
        .assert_error(401, "account_deleted");
    VehicleWrite::new("Van", 1)
        .put(&other_session)
        .await
        .assert_error(401, "account_deleted");
}

#[sqlx::test]
async fn user_missing_after_a_restore_gets_unauthorized(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    execute_sql(&pool, "DELETE FROM users").await;

    client.get("/sync").await.assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn email_of_a_deleted_account_can_sign_up_again(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.sign_up().await.delete_account(PASSWORD).await;

    assert_eq!(app.anonymous.sign_up(EMAIL, PASSWORD).await.status, 201);
}
