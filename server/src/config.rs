use std::net::SocketAddr;
use std::time::Duration;

use axum::http::HeaderName;
use clap::{Parser, value_parser};
use lettre::message::Mailbox;

/// The Keiroku API server. Each option is also read from its environment variable.
#[derive(Parser)]
#[command(version)]
pub struct Config {
    /// PostgreSQL connection URL.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Maximum PostgreSQL connections, of which one is reserved for LISTEN.
    #[arg(long, env, default_value_t = 10, value_parser = value_parser!(u32).range(2..))]
    pub database_pool_size: u32,

    /// Idle time before the LISTEN connection is pinged, and the time allowed for the reply.
    #[arg(long, env, default_value_t = 30, value_parser = value_parser!(u64).range(1..=3600))]
    pub listen_ping_seconds: u64,

    /// Key for tokens and reset codes: 32 bytes or more, identical on every instance.
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// IP address and port to listen on.
    #[arg(long, env, default_value = "127.0.0.1:3000")]
    pub bind_address: SocketAddr,

    /// SMTP relay, such as smtps://user:password@host.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of password reset mail.
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Header to which a trusted proxy appends the client's IP address, such as X-Forwarded-For.
    #[arg(long, env)]
    pub client_ip_header: Option<HeaderName>,

    /// Requests per e-mail address to each throttled route in 5 minutes.
    #[arg(long, env, default_value_t = 10, value_parser = value_parser!(i32).range(1..))]
    pub rate_limit_per_email: i32,

    /// Requests per IP address to each throttled route in 1 minute.
    #[arg(long, env, default_value_t = 120, value_parser = value_parser!(i32).range(1..))]
    pub rate_limit_per_ip: i32,

    /// Total size of one user's media, in bytes.
    #[arg(long, env, default_value_t = 1 << 30, value_parser = value_parser!(i64).range(0..))]
    pub media_quota_bytes: i64,

    /// Time allowed for a request's headers, and again for its JSON body.
    #[arg(long, env, default_value_t = 10, value_parser = value_parser!(u64).range(1..=3600))]
    pub read_timeout_seconds: u64,

    /// Log filter, in the syntax of tracing-subscriber's EnvFilter.
    #[arg(long, env = "RUST_LOG", default_value = "info,sqlx=warn")]
    pub log_filter: String,
}

impl Config {
    pub fn read_timeout(&self) -> Duration {
        Duration::from_secs(self.read_timeout_seconds)
    }
}
