use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

/// Returns a client whose token names the only session in the database.
async fn sign_session_token(
    app: &TestApp,
    pool: &PgPool,
    algorithm: Algorithm,
    secret: &str,
) -> TestClient {
    let (user_id, session_id): (Uuid, Uuid) = sqlx::query_as("SELECT user_id, id FROM sessions")
        .fetch_one(pool)
        .await
        .unwrap();
    let claims = json!({ "sub": user_id, "sid": session_id });
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    let token = jsonwebtoken::encode(&Header::new(algorithm), &claims, &key).unwrap();
    TestClient::new(app.address, Some(&token))
}

#[sqlx::test]
async fn sign_up_returns_the_new_user(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let body = json!({ "email": EMAIL, "password": PASSWORD, "displayName": "Test Driver" });
    let response = app.anonymous.post("/auth/signup", body).await;

    assert_eq!(response.status, 201);
    assert_eq!(response.body["user"]["email"], EMAIL);
    assert_eq!(response.body["user"]["displayName"], "Test Driver");
    assert_eq!(response.body["user"]["businessName"], "");
}

#[sqlx::test]
async fn sign_up_stores_an_argon2id_hash(pool: PgPool) {
    TestApp::start(&pool).await.sign_up().await;

    let hash: String = sqlx::query_scalar("SELECT password_hash FROM users")
        .fetch_one(&pool)
        .await
        .unwrap();

    assert!(hash.starts_with("$argon2id$"), "{hash}");
}

#[sqlx::test]
async fn sign_up_rejects_a_registered_email(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.sign_up().await;

    let response = app
        .anonymous
        .sign_up("DRIVER@example.com", "another-password")
        .await;

    response.assert_error(409, "email_taken");
    assert_eq!(count_rows(&pool, "users").await, 1);
}

#[sqlx::test]
async fn sign_up_rejects_a_malformed_email(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    for email in [
        "",
        "driver",
        "driver@",
        "a b@example.com",
        "a@example.com\r\nBcc: b@example.com",
    ] {
        app.anonymous
            .sign_up(email, PASSWORD)
            .await
            .assert_invalid_field("email");
    }
    assert_eq!(count_rows(&pool, "users").await, 0);
}

#[sqlx::test]
async fn sign_up_rejects_a_password_outside_8_to_128_characters(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    for length in [7, 129] {
        app.anonymous
            .sign_up(EMAIL, &"あ".repeat(length))
            .await
            .assert_invalid_field("password");
    }
    assert_eq!(count_rows(&pool, "users").await, 0);
}

#[sqlx::test]
async fn sign_up_counts_password_characters_rather_than_bytes(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    assert_eq!(
        app.anonymous.sign_up(EMAIL, &"あ".repeat(128)).await.status,
        201
    );
}

#[sqlx::test]
async fn validation_message_omits_the_password(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app.anonymous.sign_up(EMAIL, "hunter2").await;

    assert!(
        !response.body["message"]
            .as_str()
            .unwrap()
            .contains("hunter2")
    );
}

#[sqlx::test]
async fn login_normalizes_the_email(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.sign_up().await;

    for email in [
        " Driver@Example.com ",
        "ｄｒｉｖｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ\u{3000}",
    ] {
        assert_eq!(
            app.anonymous.log_in(email, PASSWORD).await.body["user"]["email"],
            EMAIL
        );
    }
}

#[sqlx::test]
async fn login_rejects_a_wrong_password(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.sign_up().await;

    app.anonymous
        .log_in(EMAIL, "wrong-password")
        .await
        .assert_error(401, "invalid_credentials");
    assert_eq!(count_rows(&pool, "sessions").await, 1);
}

#[sqlx::test]
async fn login_does_not_reveal_whether_an_email_is_registered(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.sign_up().await;

    let registered = app.anonymous.log_in(EMAIL, "wrong-password").await;
    let unknown = app
        .anonymous
        .log_in("unknown@example.com", "wrong-password")
        .await;

    assert_eq!(
        (unknown.status, unknown.body),
        (registered.status, registered.body)
    );
}

#[sqlx::test]
async fn login_fails_if_the_password_changes_during_verification(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.sign_up().await;
    let mut reset = pool.begin().await.unwrap();
    sqlx::query("UPDATE users SET password_hash = 'changed'")
        .execute(&mut *reset)
        .await
        .unwrap();

    let (response, ()) = tokio::join!(app.anonymous.log_in(EMAIL, PASSWORD), async {
        wait_for_blocked_query(&pool).await;
        reset.commit().await.unwrap();
    });

    response.assert_error(401, "invalid_credentials");
    assert_eq!(count_rows(&pool, "sessions").await, 1);
}

#[sqlx::test]
async fn logout_revokes_only_its_own_token(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let (client, other_session) = (app.sign_up().await, app.log_in().await);

    assert_eq!(client.log_out().await.status, 204);

    client
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
    assert_eq!(other_session.get("/account").await.status, 200);
}

#[sqlx::test]
async fn every_protected_operation_rejects_a_missing_or_revoked_token(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let revoked = app.sign_up().await;
    revoked.log_out().await;
    let write = VehicleWrite::new("Van", 1);

    for client in [&app.anonymous, &revoked] {
        let responses = [
            client.log_out().await,
            client.get("/account").await,
            client
                .send_json(reqwest::Method::PATCH, "/account", json!({}))
                .await,
            client.delete_account(PASSWORD).await,
            client.get("/sync").await,
            write.put(client).await,
            write.delete(client).await,
            client
                .get(&format!("/records/vehicle/{VEHICLE_ID}/revisions"))
                .await,
            client.upload_media(VEHICLE_ID, JPEG).await,
            client.get(&format!("/media/{VEHICLE_ID}")).await,
            client.get("/notices").await,
            client
                .post(&format!("/notices/{VEHICLE_ID}/read"), json!({}))
                .await,
            client.post("/feedback", json!({})).await,
            client.get("/ws").await,
        ];
        for response in responses {
            response.assert_error(401, "unauthorized");
        }
    }
    assert_eq!(count_rows(&pool, "record_revisions").await, 0);
}

#[sqlx::test]
async fn token_is_accepted_only_with_hs256_and_the_configured_secret(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    app.sign_up().await;
    let cases = [
        (Algorithm::HS256, JWT_SECRET, 200),
        (Algorithm::HS512, JWT_SECRET, 401),
        (Algorithm::HS256, "another-secret-of-at-least-32-bytes", 401),
    ];

    for (algorithm, secret, expected_status) in cases {
        let client = sign_session_token(&app, &pool, algorithm, secret).await;
        assert_eq!(client.get("/account").await.status, expected_status);
    }
}

#[sqlx::test]
async fn expired_session_is_rejected(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    execute_sql(&pool, "UPDATE sessions SET expires_at = now()").await;

    client.get("/sync").await.assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn use_extends_the_session(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    execute_sql(
        &pool,
        "UPDATE sessions SET expires_at = now() + interval '1 hour'",
    )
    .await;

    client.get("/sync").await;

    assert_eq!(
        count_rows(
            &pool,
            "sessions WHERE expires_at > now() + interval '179 days'"
        )
        .await,
        1
    );
}
