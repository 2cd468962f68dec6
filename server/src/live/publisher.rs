use std::collections::HashSet;
use std::sync::Mutex;
use std::time::Duration;

use sqlx::PgPool;
use tokio::sync::Notify;
use uuid::Uuid;

use super::DATA_CHANGED_CHANNEL;

const MIN_BATCH_INTERVAL: Duration = Duration::from_millis(50);

/// Sends NOTIFY in batches, after the writes have committed. Inside a write's transaction, NOTIFY
/// would hold a global lock through the WAL flush and so serialize all commits.
#[derive(Default)]
pub struct ChangePublisher {
    pending_user_ids: Mutex<HashSet<Uuid>>,
    has_pending: Notify,
}

impl ChangePublisher {
    pub fn enqueue_change(&self, user_id: Uuid) {
        self.pending_user_ids.lock().unwrap().insert(user_id);
        self.has_pending.notify_one();
    }

    pub async fn publish_batches(&self, pool: &PgPool) {
        loop {
            self.has_pending.notified().await;
            self.publish_pending(pool).await;
            tokio::time::sleep(MIN_BATCH_INTERVAL).await;
        }
    }

    pub async fn publish_pending(&self, pool: &PgPool) {
        let user_ids: Vec<Uuid> = self.pending_user_ids.lock().unwrap().drain().collect();
        if user_ids.is_empty() {
            return;
        }
        let result = sqlx::query!(
            "SELECT FROM unnest($2::uuid[]) AS user_id, pg_notify($1, user_id::text)",
            DATA_CHANGED_CHANNEL,
            &user_ids
        )
        .execute(pool)
        .await;
        if let Err(error) = result {
            tracing::warn!(%error, "NOTIFY failed");
        }
    }
}
