use std::sync::Arc;

use anyhow::ensure;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::auth::{mail::Mailer, password::PasswordHasher, token::TokenKeys};
use crate::config::Config;
use crate::live::{publisher::ChangePublisher, subscribers::Subscribers};

const MIN_SECRET_BYTES: usize = 32;

pub type SharedState = Arc<AppState>;

pub struct AppState {
    pub config: Config,
    pub pool: PgPool,
    pub token_keys: TokenKeys,
    pub password_hasher: PasswordHasher,
    pub mailer: Mailer,
    pub change_publisher: ChangePublisher,
    pub subscribers: Subscribers,
    /// Connections, sockets and background work that a graceful shutdown waits for.
    pub tasks: TaskTracker,
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        ensure!(
            config.jwt_secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET must be at least {MIN_SECRET_BYTES} bytes"
        );
        Ok(Self {
            token_keys: TokenKeys::new(config.jwt_secret.as_bytes())?,
            password_hasher: PasswordHasher::new()?,
            mailer: Mailer::new(&config)?,
            change_publisher: ChangePublisher::default(),
            subscribers: Subscribers::default(),
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
            config,
            pool,
        })
    }
}
