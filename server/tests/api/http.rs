use std::time::Duration;

use reqwest::Method;
use sqlx::PgPool;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use crate::support::*;

/// Sends `request_text`, then reads until the server closes the connection.
async fn send_incomplete_request(app: &TestApp, request_text: &str) -> String {
    let mut stream = TcpStream::connect(app.address).await.unwrap();
    stream.write_all(request_text.as_bytes()).await.unwrap();
    let mut response_text = String::new();
    tokio::time::timeout(
        Duration::from_secs(30),
        stream.read_to_string(&mut response_text),
    )
    .await
    .expect("server closes the connection")
    .unwrap();
    response_text
}

#[sqlx::test]
async fn health_is_200_with_the_database(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    assert_eq!(app.anonymous.get("/health").await.status, 200);
}

#[sqlx::test]
async fn database_outage_is_503_rather_than_401(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let write = VehicleWrite::new("Van", 1);
    set_database_available(&pool, false).await;

    let responses = [
        client.get("/health").await,
        client.get("/account").await,
        client.get("/sync").await,
        write.put(&client).await,
        client.log_in(EMAIL, PASSWORD).await,
    ];

    set_database_available(&pool, true).await;
    for response in responses {
        response.assert_error(503, "service_unavailable");
    }
}

#[sqlx::test]
async fn token_still_works_after_a_database_outage(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    set_database_available(&pool, false).await;
    // Once a request has failed for each pooled connection, none of them remains.
    for _ in 0..5 {
        client.get("/sync").await;
    }

    set_database_available(&pool, true).await;

    assert_eq!(client.get("/sync").await.status, 200);
}

#[sqlx::test]
async fn unknown_route_is_a_json_404(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    app.anonymous
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn unknown_method_is_a_json_405(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    app.anonymous
        .get("/auth/login")
        .await
        .assert_error(405, "method_not_allowed");
}

#[sqlx::test]
async fn malformed_json_is_a_json_400(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app
        .anonymous
        .send_raw_json(Method::POST, "/auth/login", "{".into())
        .await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test]
async fn missing_content_type_is_a_json_415(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let request = app
        .anonymous
        .build_request(Method::POST, "/auth/login")
        .body("{}");

    TestResponse::receive(request)
        .await
        .assert_error(415, "unsupported_media_type");
}

#[sqlx::test]
async fn response_over_1_kib_is_compressed_on_request(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let mut write = VehicleWrite::new("Van", 1);
    write.data["extra"] = "x".repeat(1024).into();
    write.put(&client).await;
    let http = reqwest::Client::builder()
        .no_proxy()
        .no_gzip()
        .build()
        .unwrap();

    let request = http
        .get(format!("http://{}/sync", app.address))
        .bearer_auth(client.token.unwrap())
        .header("accept-encoding", "gzip");

    assert_eq!(
        TestResponse::receive(request).await.headers["content-encoding"],
        "gzip"
    );
}

#[sqlx::test]
async fn incomplete_headers_close_the_connection(pool: PgPool) {
    let app = TestApp::start_with_options(&pool, &["--read-timeout-seconds=1"]).await;

    assert_eq!(
        send_incomplete_request(&app, "GET /health HTTP/1.1\r\n").await,
        ""
    );
}

#[sqlx::test]
async fn incomplete_body_is_408(pool: PgPool) {
    let app = TestApp::start_with_options(&pool, &["--read-timeout-seconds=1"]).await;
    let request_text = "POST /auth/login HTTP/1.1\r\nHost: localhost\r\n\
        Content-Type: application/json\r\nContent-Length: 100\r\n\r\n{";

    let response_text = send_incomplete_request(&app, request_text).await;

    assert!(response_text.starts_with("HTTP/1.1 408"), "{response_text}");
}

#[sqlx::test]
async fn shutdown_finishes_a_request_in_progress(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let mut blocker = pool.begin().await.unwrap();
    sqlx::query("SELECT FROM users FOR UPDATE")
        .execute(&mut *blocker)
        .await
        .unwrap();
    let write = VehicleWrite::new("Van", 1);

    let (response, _) = tokio::join!(write.put(&client), async {
        wait_for_blocked_query(&pool).await;
        tokio::join!(biased; app.stop(), blocker.commit())
    });

    assert_eq!(response.status, 200);
}
