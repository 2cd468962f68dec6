use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

async fn request_reset_via_proxy(app: &TestApp, forwarded_for: &str) -> u16 {
    let request = app
        .anonymous
        .build_request(Method::POST, "/auth/reset")
        .header("x-forwarded-for", forwarded_for)
        .json(&json!({ "email": EMAIL }));
    TestResponse::receive(request).await.status
}

async fn start_behind_proxy(pool: &PgPool) -> TestApp {
    TestApp::start_with_options(
        pool,
        &[
            "--rate-limit-per-ip=1",
            "--client-ip-header=x-forwarded-for",
        ],
    )
    .await
}

#[sqlx::test]
async fn each_route_that_checks_a_secret_is_limited_per_email(pool: PgPool) {
    let app = TestApp::start_with_options(&pool, &["--rate-limit-per-email=1"]).await;
    let client = app.sign_up_other_user().await;
    let body = json!({ "email": EMAIL, "password": "wrong-password", "code": "0" });
    let routes = [
        (Method::POST, "/auth/signup"),
        (Method::POST, "/auth/login"),
        (Method::POST, "/auth/reset"),
        (Method::POST, "/auth/reset/confirm"),
        (Method::DELETE, "/account"),
    ];

    for (method, path) in routes {
        assert_ne!(
            client
                .send_json(method.clone(), path, body.clone())
                .await
                .status,
            429
        );
        client
            .send_json(method, path, body.clone())
            .await
            .assert_error(429, "rate_limited");
    }
}

#[sqlx::test]
async fn email_limit_does_not_affect_another_email(pool: PgPool) {
    let app = TestApp::start_with_options(&pool, &["--rate-limit-per-email=1"]).await;
    app.sign_up().await;

    assert_eq!(
        app.anonymous
            .sign_up("other@example.com", PASSWORD)
            .await
            .status,
        201
    );
}

#[sqlx::test]
async fn ip_limit_covers_every_email(pool: PgPool) {
    let app = TestApp::start_with_options(&pool, &["--rate-limit-per-ip=1"]).await;
    app.sign_up().await;

    app.anonymous
        .sign_up("other@example.com", PASSWORD)
        .await
        .assert_error(429, "rate_limited");
    assert_eq!(count_rows(&pool, "users").await, 1);
}

#[sqlx::test]
async fn rate_limited_response_has_retry_after(pool: PgPool) {
    let app = TestApp::start_with_options(&pool, &["--rate-limit-per-ip=1"]).await;
    app.anonymous.log_in(EMAIL, PASSWORD).await;

    let response = app.anonymous.log_in(EMAIL, PASSWORD).await;

    let seconds: u32 = response.headers["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((1..=60).contains(&seconds));
}

#[sqlx::test]
async fn limit_ends_after_its_window(pool: PgPool) {
    let app = TestApp::start_with_options(&pool, &["--rate-limit-per-email=1"]).await;
    app.sign_up().await;
    app.log_in().await;
    execute_sql(&pool, "UPDATE rate_limits SET window_ends_at = now()").await;

    assert_eq!(app.anonymous.log_in(EMAIL, PASSWORD).await.status, 200);
}

#[sqlx::test]
async fn limit_holds_across_instances(pool: PgPool) {
    let first = TestApp::start_with_options(&pool, &["--rate-limit-per-email=1"]).await;
    let second = TestApp::start_with_options(&pool, &["--rate-limit-per-email=1"]).await;
    first.anonymous.log_in(EMAIL, PASSWORD).await;

    second
        .anonymous
        .log_in(EMAIL, PASSWORD)
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn default_limits_allow_50_sign_ups_from_one_ip(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let emails: Vec<_> = (0..50)
        .map(|index| format!("driver{index}@example.com"))
        .collect();

    let responses = join_all(
        emails
            .iter()
            .map(|email| app.anonymous.sign_up(email, PASSWORD)),
    )
    .await;

    assert!(responses.iter().all(|response| response.status == 201));
}

#[sqlx::test]
async fn forwarded_header_is_ignored_by_default(pool: PgPool) {
    let app = TestApp::start_with_options(&pool, &["--rate-limit-per-ip=1"]).await;
    request_reset_via_proxy(&app, "192.0.2.1").await;

    assert_eq!(request_reset_via_proxy(&app, "192.0.2.2").await, 429);
}

#[sqlx::test]
async fn last_entry_of_the_configured_header_identifies_the_client(pool: PgPool) {
    let app = start_behind_proxy(&pool).await;
    request_reset_via_proxy(&app, "192.0.2.1").await;

    assert_eq!(
        request_reset_via_proxy(&app, "192.0.2.1, 192.0.2.2").await,
        202
    );
    assert_eq!(
        request_reset_via_proxy(&app, "192.0.2.3, 192.0.2.1").await,
        429
    );
}

#[sqlx::test]
async fn ipv6_addresses_in_one_subnet_share_a_limit(pool: PgPool) {
    let app = start_behind_proxy(&pool).await;
    request_reset_via_proxy(&app, "2001:db8::1").await;

    assert_eq!(request_reset_via_proxy(&app, "2001:db8::2").await, 429);
    assert_eq!(request_reset_via_proxy(&app, "2001:db8:0:1::1").await, 202);
}
