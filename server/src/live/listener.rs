use std::time::Duration;

use sqlx::{PgPool, postgres::PgListener};

use super::subscribers::{Event, Subscribers};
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
            self.forward_until_disconnected(&state.subscribers).await;
            tracing::warn!("LISTEN connection lost");
            self = Self::reconnect(&state.pool).await;
            // Any notification may have been missed meanwhile.
            state.subscribers.send_to_all(Event::SessionRevoked);
            state.subscribers.send_to_all(Event::DataChanged);
        }
    }

    async fn forward_until_disconnected(mut self, subscribers: &Subscribers) {
        while let Ok(Some(notification)) = self.0.try_recv().await {
            let event = match notification.channel() {
                SESSION_REVOKED_CHANNEL => Event::SessionRevoked,
                _ => Event::DataChanged,
            };
            if let Ok(user_id) = notification.payload().parse() {
                subscribers.send_to_user(user_id, event);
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
