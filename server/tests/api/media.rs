use futures_util::future::join_all;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

const MEDIA_ID: &str = "33333333-3333-4333-8333-333333333333";
const MEDIA_URL: &str = "/media/33333333-3333-4333-8333-333333333333";
const PNG: &[u8] = b"\x89PNG\r\n\x1A\n image content";
const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;

fn create_jpeg(byte_count: usize) -> Vec<u8> {
    let mut content = JPEG.to_vec();
    content.resize(byte_count, 0);
    content
}

#[sqlx::test]
async fn image_of_10_mib_is_returned_unchanged(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let content = create_jpeg(MAX_FILE_BYTES);

    assert_eq!(
        client.upload_media(MEDIA_ID, &content).await.body["url"],
        MEDIA_URL
    );

    let response = client.get(MEDIA_URL).await;
    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert!(response.bytes == content);
}

#[sqlx::test]
async fn content_type_comes_from_the_content(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    client.upload_media(MEDIA_ID, PNG).await;

    assert_eq!(
        client.get(MEDIA_URL).await.headers["content-type"],
        "image/png"
    );
}

#[sqlx::test]
async fn repeated_upload_keeps_the_first_image(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    client.upload_media(MEDIA_ID, JPEG).await;

    assert_eq!(
        client.upload_media(MEDIA_ID, PNG).await.body["url"],
        MEDIA_URL
    );

    assert_eq!(client.get(MEDIA_URL).await.bytes, JPEG);
}

#[sqlx::test]
async fn another_user_gets_404(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.sign_up().await.upload_media(MEDIA_ID, JPEG).await;

    app.sign_up_other_user()
        .await
        .get(MEDIA_URL)
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn users_can_upload_the_same_id_independently(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let other_user = app.sign_up_other_user().await;

    other_user.upload_media(MEDIA_ID, PNG).await;
    client.upload_media(MEDIA_ID, JPEG).await;

    assert_eq!(other_user.get(MEDIA_URL).await.bytes, PNG);
    assert_eq!(client.get(MEDIA_URL).await.bytes, JPEG);
}

#[sqlx::test]
async fn upload_rejects_other_content(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    for content in [&b"<svg></svg>"[..], b""] {
        client
            .upload_media(MEDIA_ID, content)
            .await
            .assert_error(415, "unsupported_media_type");
    }
    assert_eq!(count_rows(&pool, "media").await, 0);
}

#[sqlx::test]
async fn upload_rejects_an_image_over_10_mib(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    let response = client
        .upload_media(MEDIA_ID, &create_jpeg(MAX_FILE_BYTES + 1))
        .await;

    response.assert_error(413, "payload_too_large");
    assert_eq!(count_rows(&pool, "media").await, 0);
}

#[sqlx::test]
async fn upload_rejects_an_id_that_is_not_a_uuid(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    client
        .upload_media("photo-1", JPEG)
        .await
        .assert_invalid_field("id");
    assert_eq!(count_rows(&pool, "media").await, 0);
}

#[sqlx::test]
async fn parallel_uploads_cannot_exceed_the_quota(pool: PgPool) {
    let app = TestApp::start_with_options(&pool, &["--media-quota-bytes=200"]).await;
    let client = app.sign_up().await;
    let ids: Vec<_> = (0..8).map(|_| Uuid::new_v4().to_string()).collect();
    let content = create_jpeg(100);

    let responses = join_all(ids.iter().map(|id| client.upload_media(id, &content))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.body["code"] == "quota_exceeded")
            .count(),
        6
    );
    assert_eq!(count_rows(&pool, "media").await, 2);
}

#[sqlx::test]
async fn repeated_upload_succeeds_with_a_full_quota(pool: PgPool) {
    let app = TestApp::start_with_options(&pool, &["--media-quota-bytes=100"]).await;
    let client = app.sign_up().await;
    client.upload_media(MEDIA_ID, &create_jpeg(100)).await;

    assert_eq!(
        client
            .upload_media(MEDIA_ID, &create_jpeg(100))
            .await
            .status,
        200
    );
}
