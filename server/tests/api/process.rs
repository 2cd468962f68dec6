//! Tests of the binary itself.

use std::process::{Output, Stdio};

use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, ChildStdout, Command};

use crate::support::*;

fn build_command(pool: &PgPool) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_keiroku-server"));
    command
        .env_clear()
        .env(
            "DATABASE_URL",
            pool.connect_options().to_url_lossy().as_str(),
        )
        .env("JWT_SECRET", JWT_SECRET)
        .env("BIND_ADDRESS", "127.0.0.1:0")
        // These tests send no mail.
        .env("SMTP_URL", "smtp://127.0.0.1:0")
        .env("MAIL_FROM", "no-reply@example.com")
        .kill_on_drop(true);
    command
}

struct ServerProcess {
    child: Child,
    stdout: BufReader<ChildStdout>,
    client: TestClient,
}

impl ServerProcess {
    async fn start(pool: &PgPool) -> Self {
        let mut child = build_command(pool).stdout(Stdio::piped()).spawn().unwrap();
        let mut stdout = BufReader::new(child.stdout.take().unwrap());
        let mut line = String::new();
        while !line.contains("listening") {
            line.clear();
            assert_ne!(
                stdout.read_line(&mut line).await.unwrap(),
                0,
                "server exited"
            );
        }
        let entry: Value = serde_json::from_str(&line).unwrap();
        let address = entry["address"].as_str().unwrap().parse().unwrap();
        Self {
            child,
            stdout,
            client: TestClient::new(address, None),
        }
    }

    /// Sends SIGTERM and returns the rest of the log.
    async fn terminate(&mut self) -> String {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &script])
            .status()
            .await
            .unwrap();
        let mut log = String::new();
        self.stdout.read_to_string(&mut log).await.unwrap();
        log
    }
}

#[track_caller]
fn assert_start_failed(output: &Output, expected_text: &str) {
    let stderr = String::from_utf8_lossy(&output.stderr);
    assert!(
        !output.status.success() && stderr.contains(expected_text),
        "{stderr}"
    );
}

#[sqlx::test]
async fn sigterm_exits_successfully(pool: PgPool) {
    let mut server = ServerProcess::start(&pool).await;
    server.client.get("/health").await;

    server.terminate().await;

    assert!(server.child.wait().await.unwrap().success());
}

#[sqlx::test]
async fn log_is_json_without_credentials(pool: PgPool) {
    let mut server = ServerProcess::start(&pool).await;
    let response = server.client.sign_up(EMAIL, PASSWORD).await;
    let token = response.body["token"].as_str().unwrap();
    TestClient::new(server.client.address, Some(token))
        .get(&format!("/ws?token={token}"))
        .await;

    let log = server.terminate().await;

    let entries: Vec<Value> = log
        .lines()
        .map(|line| serde_json::from_str(line).unwrap())
        .collect();
    assert!(
        entries
            .iter()
            .any(|entry| entry["route"] == "/auth/signup" && entry["status"] == 201)
    );
    for secret in [EMAIL, PASSWORD, token] {
        assert!(!log.contains(secret), "{log}");
    }
}

#[sqlx::test]
async fn start_fails_without_a_secret(pool: PgPool) {
    let output = build_command(&pool)
        .env_remove("JWT_SECRET")
        .output()
        .await
        .unwrap();

    assert_start_failed(&output, "JWT_SECRET");
}

#[sqlx::test]
async fn start_fails_with_a_secret_under_32_bytes(pool: PgPool) {
    let output = build_command(&pool)
        .env("JWT_SECRET", "x".repeat(31))
        .output()
        .await
        .unwrap();

    assert_start_failed(&output, "JWT_SECRET must be at least 32 bytes");
}

#[sqlx::test]
async fn start_fails_without_the_database(pool: PgPool) {
    set_database_available(&pool, false).await;

    let output = build_command(&pool).output().await.unwrap();

    assert_start_failed(&output, "DATABASE_URL");
}
