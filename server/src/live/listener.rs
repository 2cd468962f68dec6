use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use sqlx::{Acquire, Connection, PgPool, postgres::PgListener};
use tokio::time::timeout;

use super::subscribers::Event;
use super::{DATA_CHANGED_CHANNEL, SESSION_REVOKED_CHANNEL};
use crate::state::AppState;

const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// Receives the notifications of every instance through LISTEN.
pub struct EventListener(PgListener);

impl EventListener {
    pub async fn connect(pool: &PgPool) -> sqlx::Result<Self> {
        let mut listener = PgListener::connect_with(pool).await?;
        listener.eager_reconnect(false);
        listener
            .listen_all([DATA_CHANGED_CHANNEL, SESSION_REVOKED_CHANNEL])
            .await?;
        Ok(Self(listener))
    }

    pub async fn forward_events(mut self, state: &AppState) {
        loop {
            let Err(error) = self.forward_until_disconnected(state).await;
            tracing::warn!(error = format!("{error:#}"), "LISTEN connection lost");
            self = Self::reconnect(&state.pool).await;
            // Any notification may have been missed meanwhile.
            state.subscribers.send_to_all(Event::SessionRevoked);
            state.subscribers.send_to_all(Event::DataChanged);
        }
    }

    async fn forward_until_disconnected(mut self, state: &AppState) -> anyhow::Result<Infallible> {
        let ping_interval = Duration::from_secs(state.config.listen_ping_seconds);
        loop {
            let Ok(result) = timeout(ping_interval, self.0.try_recv()).await else {
                // A connection that only reads cannot detect that a failover or a NAT dropped it.
                let ping = self.0.acquire().await?.ping();
                timeout(ping_interval, ping)
                    .await
                    .context("ping timed out")??;
                continue;
            };
            let notification = result?.context("connection closed")?;
            let event = match notification.channel() {
                SESSION_REVOKED_CHANNEL => Event::SessionRevoked,
                _ => Event::DataChanged,
            };
            if let Ok(user_id) = notification.payload().parse() {
                state.subscribers.send_to_user(user_id, event);
            }
        }
    }

    async fn reconnect(pool: &PgPool) -> Self {
        loop {
            tokio::time::sleep(RECONNECT_DELAY).await;
            match Self::connect(pool).await {
                Ok(listener) => return listener,
                Err(error) => tracing::warn!(%error, "LISTEN failed"),
            }
        }
    }
}
