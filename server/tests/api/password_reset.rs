use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const NEW_PASSWORD: &str = "replacement-password";
/// Has 9 digits, so it never matches a random code.
const WRONG_CODE: &str = "000000000";

async fn assert_code_rejected(app: &TestApp, code: &str) {
    app.anonymous
        .confirm_reset(code, "rejected-password")
        .await
        .assert_error(400, "invalid_reset_code");
    assert_eq!(
        app.anonymous
            .log_in(EMAIL, "rejected-password")
            .await
            .status,
        401
    );
}

#[sqlx::test]
async fn mailed_code_replaces_the_password(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    let code = app.request_reset_code().await;

    assert_eq!(
        app.anonymous
            .confirm_reset(&code, NEW_PASSWORD)
            .await
            .status,
        204
    );

    assert_eq!(app.anonymous.log_in(EMAIL, NEW_PASSWORD).await.status, 200);
    assert_eq!(app.anonymous.log_in(EMAIL, PASSWORD).await.status, 401);
}

#[sqlx::test]
async fn reset_revokes_every_token(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    let sessions = [app.sign_up().await, app.log_in().await];
    let code = app.request_reset_code().await;

    app.anonymous.confirm_reset(&code, NEW_PASSWORD).await;

    for session in sessions {
        session.get("/sync").await.assert_error(401, "unauthorized");
    }
}

#[sqlx::test]
async fn mail_is_in_the_requested_language(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;

    for (language, expected_text) in [
        (None, "パスワード"),
        (Some("ja"), "パスワード"),
        (Some("en"), "password"),
    ] {
        app.anonymous
            .post(
                "/auth/reset",
                json!({ "email": EMAIL, "language": language }),
            )
            .await;
        let mail = app.smtp.receive_mail().await;
        assert_eq!(mail.recipient, EMAIL);
        assert!(mail.subject.contains(expected_text) && mail.body.contains(expected_text));
    }
}

#[sqlx::test]
async fn unknown_email_gets_202_and_no_mail(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app
        .anonymous
        .post("/auth/reset", json!({ "email": EMAIL }))
        .await;

    assert_eq!(response.status, 202);
    assert_eq!(app.stop().await.count_unread_mail(), 0);
}

#[sqlx::test]
async fn code_may_have_full_width_digits_and_spaces(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    let code = app.request_reset_code().await;
    let to_full_width = |digit| char::from_u32(u32::from(digit) + 0xFEE0).unwrap();
    let typed_code: String = code
        .bytes()
        .flat_map(|digit| [to_full_width(digit), ' '])
        .collect();

    assert_eq!(
        app.anonymous
            .confirm_reset(&typed_code, NEW_PASSWORD)
            .await
            .status,
        204
    );
}

#[sqlx::test]
async fn used_code_is_rejected(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    let code = app.request_reset_code().await;
    app.anonymous.confirm_reset(&code, NEW_PASSWORD).await;

    assert_code_rejected(&app, &code).await;
}

#[sqlx::test]
async fn expired_code_is_rejected(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    let code = app.request_reset_code().await;
    execute_sql(
        &pool,
        "UPDATE password_resets SET expires_at = expires_at - interval '10 minutes'",
    )
    .await;

    assert_code_rejected(&app, &code).await;
}

#[sqlx::test]
async fn new_code_invalidates_the_previous_one(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    let previous_code = app.request_reset_code().await;
    app.request_reset_code().await;

    assert_code_rejected(&app, &previous_code).await;
}

#[sqlx::test]
async fn code_of_another_user_is_rejected(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    app.sign_up_other_user().await;
    app.anonymous
        .post("/auth/reset", json!({ "email": "other@example.com" }))
        .await;
    let code = app.smtp.receive_mail().await.find_reset_code();

    assert_code_rejected(&app, &code).await;
}

#[sqlx::test]
async fn fifth_attempt_can_succeed(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    let code = app.request_reset_code().await;
    for _ in 0..4 {
        app.anonymous.confirm_reset(WRONG_CODE, NEW_PASSWORD).await;
    }

    assert_eq!(
        app.anonymous
            .confirm_reset(&code, NEW_PASSWORD)
            .await
            .status,
        204
    );
}

#[sqlx::test]
async fn only_5_of_20_parallel_wrong_codes_are_checked(pool: PgPool) {
    let mut app = TestApp::start_with_options(&pool, &["--rate-limit-per-email=100"]).await;
    app.sign_up().await;
    let code = app.request_reset_code().await;

    let responses =
        join_all((0..20).map(|_| app.anonymous.confirm_reset(WRONG_CODE, NEW_PASSWORD))).await;

    assert!(responses.iter().all(|response| response.status == 400));
    assert_eq!(
        count_rows(&pool, "password_resets WHERE attempt_count = 5").await,
        1
    );
    assert_code_rejected(&app, &code).await;
}

#[sqlx::test]
async fn only_one_parallel_use_of_a_code_succeeds(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    let code = app.request_reset_code().await;

    let responses =
        join_all((0..4).map(|_| app.anonymous.confirm_reset(&code, NEW_PASSWORD))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 204)
            .count(),
        1
    );
}

#[sqlx::test]
async fn invalid_new_password_leaves_the_code_usable(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    let code = app.request_reset_code().await;

    app.anonymous
        .confirm_reset(&code, "short")
        .await
        .assert_invalid_field("password");

    assert_eq!(
        app.anonymous
            .confirm_reset(&code, NEW_PASSWORD)
            .await
            .status,
        204
    );
}

#[sqlx::test]
async fn at_most_5_codes_are_mailed_in_a_day(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.sign_up().await;

    for _ in 0..7 {
        assert_eq!(
            app.anonymous
                .post("/auth/reset", json!({ "email": EMAIL }))
                .await
                .status,
            202
        );
    }

    assert_eq!(app.stop().await.count_unread_mail(), 5);
}

#[sqlx::test]
async fn daily_limit_ends_after_its_window(pool: PgPool) {
    let mut app = TestApp::start(&pool).await;
    app.sign_up().await;
    app.request_reset_code().await;
    execute_sql(
        &pool,
        "UPDATE password_resets SET issued_count = 5, window_ends_at = now()",
    )
    .await;

    let code = app.request_reset_code().await;

    assert_eq!(
        app.anonymous
            .confirm_reset(&code, NEW_PASSWORD)
            .await
            .status,
        204
    );
}
