use std::net::SocketAddr;

use clap::Parser;
use keiroku_server::{config::Config, database, server::Server};
use serde_json::json;
use sqlx::{ConnectOptions, PgPool};
use tokio::task::JoinHandle;
use tokio_util::sync::{CancellationToken, DropGuard};

use super::smtp::SmtpSink;
use super::{EMAIL, PASSWORD, TestClient, TestResponse};

pub const JWT_SECRET: &str = "test-secret-of-at-least-32-bytes";

pub struct TestApp {
    pub address: SocketAddr,
    pub smtp: SmtpSink,
    /// A client without a token.
    pub anonymous: TestClient,
    server_task: JoinHandle<()>,
    shutdown_guard: DropGuard,
}

impl TestApp {
    pub async fn start(pool: &PgPool) -> Self {
        Self::start_with_options(pool, &[]).await
    }

    pub async fn start_with_options(pool: &PgPool, options: &[&str]) -> Self {
        let smtp = SmtpSink::start().await;
        let base_arguments = [
            "keiroku-server",
            &format!("--database-url={}", pool.connect_options().to_url_lossy()),
            "--database-pool-size=5",
            &format!("--jwt-secret={JWT_SECRET}"),
            "--bind-address=127.0.0.1:0",
            &format!("--smtp-url=smtp://{}", smtp.address),
            "--mail-from=no-reply@example.com",
        ];
        let config = Config::parse_from(base_arguments.iter().chain(options));
        let server_pool = database::connect_and_migrate(&config).await.unwrap();
        let server = Server::bind(config, server_pool).await.unwrap();
        let address = server.local_address().unwrap();
        let shutdown = CancellationToken::new();
        Self {
            address,
            smtp,
            anonymous: TestClient::new(address, None),
            server_task: tokio::spawn(server.run(shutdown.clone())),
            shutdown_guard: shutdown.drop_guard(),
        }
    }

    /// Shuts down gracefully, which waits for background mail, and returns the SMTP sink.
    pub async fn stop(self) -> SmtpSink {
        drop(self.shutdown_guard);
        self.server_task.await.unwrap();
        self.smtp
    }

    pub async fn sign_up(&self) -> TestClient {
        self.create_client(self.anonymous.sign_up(EMAIL, PASSWORD).await)
    }

    pub async fn sign_up_other_user(&self) -> TestClient {
        self.create_client(self.anonymous.sign_up("other@example.com", PASSWORD).await)
    }

    /// Opens another session for the user of `sign_up`.
    pub async fn log_in(&self) -> TestClient {
        self.create_client(self.anonymous.log_in(EMAIL, PASSWORD).await)
    }

    pub async fn request_reset_code(&mut self) -> String {
        self.anonymous
            .post("/auth/reset", json!({ "email": EMAIL }))
            .await;
        self.smtp.receive_mail().await.find_reset_code()
    }

    fn create_client(&self, response: TestResponse) -> TestClient {
        let token = response.body["token"]
            .as_str()
            .expect("response has a token");
        TestClient::new(self.address, Some(token))
    }
}
