use std::time::Duration;

use futures_util::StreamExt;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::protocol::frame::coding::CloseCode;
use tokio_tungstenite::tungstenite::{ClientRequestBuilder, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::support::*;

struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

fn build_handshake(client: &TestClient) -> ClientRequestBuilder {
    ClientRequestBuilder::new(format!("ws://{}/ws", client.address).parse().unwrap())
}

impl TestSocket {
    async fn connect(client: &TestClient) -> Self {
        let authorization = format!("Bearer {}", client.token.as_ref().unwrap());
        let handshake = build_handshake(client).with_header("authorization", authorization);
        Self(connect_async(handshake).await.unwrap().0)
    }

    async fn receive_message(&mut self) -> Message {
        let message = tokio::time::timeout(Duration::from_secs(25), self.0.next()).await;
        message.expect("a message arrives").unwrap().unwrap()
    }

    async fn assert_changed(&mut self) {
        assert_eq!(
            self.receive_message().await,
            Message::text(r#"{"type":"changed"}"#)
        );
    }

    async fn assert_closed(&mut self, expected_code: CloseCode) {
        match self.receive_message().await {
            Message::Close(Some(frame)) => assert_eq!(frame.code, expected_code),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }
}

#[sqlx::test]
async fn write_notifies_every_socket_of_the_user(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let (client, other_session) = (app.sign_up().await, app.log_in().await);
    let sockets = [
        TestSocket::connect(&client).await,
        TestSocket::connect(&other_session).await,
    ];

    VehicleWrite::new("Van", 1).put(&client).await;

    for mut socket in sockets {
        socket.assert_changed().await;
    }
}

#[sqlx::test]
async fn write_notifies_a_socket_on_another_instance(pool: PgPool) {
    let (first, second) = (TestApp::start(&pool).await, TestApp::start(&pool).await);
    let client = first.sign_up().await;
    let mut socket = TestSocket::connect(&second.log_in().await).await;

    VehicleWrite::new("Van", 1).put(&client).await;

    socket.assert_changed().await;
}

#[sqlx::test]
async fn account_update_notifies_the_socket(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let mut socket = TestSocket::connect(&client).await;

    client
        .send_json(
            Method::PATCH,
            "/account",
            json!({ "displayName": "Test Driver" }),
        )
        .await;

    socket.assert_changed().await;
}

#[sqlx::test]
async fn socket_receives_nothing_about_another_user(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let other_user = app.sign_up_other_user().await;
    let mut socket = TestSocket::connect(&client).await;
    let mut other_socket = TestSocket::connect(&other_user).await;

    VehicleWrite::new("Van", 1).put(&other_user).await;
    other_socket.assert_changed().await;

    // Events are ordered, so a misdirected message would precede this close frame.
    client.log_out().await;
    socket.assert_closed(CloseCode::Policy).await;
}

#[sqlx::test]
async fn token_is_accepted_as_a_subprotocol(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let handshake = build_handshake(&client)
        .with_sub_protocol("bearer")
        .with_sub_protocol(client.token.unwrap());

    let (_, response) = connect_async(handshake).await.unwrap();

    assert_eq!(response.headers()["sec-websocket-protocol"], "bearer");
}

#[sqlx::test]
async fn token_in_the_url_is_rejected(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let token = app.sign_up().await.token.unwrap();

    app.anonymous
        .get(&format!("/ws?token={token}"))
        .await
        .assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn logout_closes_only_the_socket_of_that_session(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let (client, other_session) = (app.sign_up().await, app.log_in().await);
    let mut socket = TestSocket::connect(&client).await;
    let mut other_socket = TestSocket::connect(&other_session).await;

    client.log_out().await;

    socket.assert_closed(CloseCode::Policy).await;
    VehicleWrite::new("Van", 1).put(&other_session).await;
    other_socket.assert_changed().await;
}

#[sqlx::test]
async fn password_reset_closes_a_socket_on_another_instance(pool: PgPool) {
    let (mut first, second) = (TestApp::start(&pool).await, TestApp::start(&pool).await);
    let mut socket = TestSocket::connect(&second.sign_up().await).await;

    let code = first.request_reset_code().await;
    first
        .anonymous
        .confirm_reset(&code, "replacement-password")
        .await;

    socket.assert_closed(CloseCode::Policy).await;
}

#[sqlx::test]
async fn account_deletion_closes_the_socket(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let mut socket = TestSocket::connect(&client).await;

    client.delete_account(PASSWORD).await;

    socket.assert_closed(CloseCode::Policy).await;
}

#[sqlx::test]
async fn socket_is_notified_after_a_database_outage(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let mut socket = TestSocket::connect(&app.sign_up().await).await;

    set_database_available(&pool, false).await;
    set_database_available(&pool, true).await;

    socket.assert_changed().await;
}

#[sqlx::test]
async fn socket_is_notified_after_the_listen_connection_stalls(pool: PgPool) {
    let proxy = DatabaseProxy::start(&pool).await;
    let app = TestApp::start_with_options(&proxy.pool, &["--listen-ping-seconds=1"]).await;
    let mut socket = TestSocket::connect(&app.sign_up().await).await;

    proxy.stall_listen_connection();

    socket.assert_changed().await;
}

#[sqlx::test]
async fn shutdown_closes_the_socket(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let mut socket = TestSocket::connect(&app.sign_up().await).await;

    app.stop().await;

    socket.assert_closed(CloseCode::Away).await;
}
