use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

fn create_feedback(text: &str) -> Value {
    json!({ "id": Uuid::nil(), "type": "request", "text": text, "appVersion": "1.0.0" })
}

async fn list_stored_texts(pool: &PgPool) -> Vec<String> {
    sqlx::query_scalar("SELECT text FROM feedback")
        .fetch_all(pool)
        .await
        .unwrap()
}

#[sqlx::test]
async fn feedback_is_stored_as_typed(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let text = "'); DROP TABLE feedback; -- 地図がほしい";
    let screenshot_url = format!("/media/{}", Uuid::new_v4());
    let mut feedback = create_feedback(text);
    feedback["screenshotUrl"] = json!(screenshot_url);

    assert_eq!(
        app.sign_up().await.post("/feedback", feedback).await.status,
        201
    );

    let row: (String, String, String, String) =
        sqlx::query_as("SELECT type::text, text, screenshot_url, app_version FROM feedback")
            .fetch_one(&pool)
            .await
            .unwrap();
    assert_eq!(
        row,
        (
            "request".into(),
            text.into(),
            screenshot_url,
            "1.0.0".into()
        )
    );
}

#[sqlx::test]
async fn retry_replaces_the_feedback_with_the_same_id(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    client.post("/feedback", create_feedback("First")).await;

    assert_eq!(
        client
            .post("/feedback", create_feedback("Edited"))
            .await
            .status,
        201
    );

    assert_eq!(list_stored_texts(&pool).await, ["Edited"]);
}

#[sqlx::test]
async fn blank_or_overlong_text_is_rejected(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    for text in [" \n".to_owned(), "あ".repeat(2001)] {
        client
            .post("/feedback", create_feedback(&text))
            .await
            .assert_invalid_field("text");
    }
    assert!(list_stored_texts(&pool).await.is_empty());
}

#[sqlx::test]
async fn absolute_screenshot_url_is_rejected(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let mut feedback = create_feedback("Text");
    feedback["screenshotUrl"] = json!("https://example.com/screenshot.png");

    app.sign_up()
        .await
        .post("/feedback", feedback)
        .await
        .assert_invalid_field("screenshotUrl");
    assert!(list_stored_texts(&pool).await.is_empty());
}
