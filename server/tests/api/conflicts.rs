use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

/// Two sessions of one user, which have both synced `base`.
struct TwoSessions {
    first: TestClient,
    second: TestClient,
    base: VehicleWrite,
    _app: TestApp,
}

impl TwoSessions {
    async fn start(pool: &PgPool) -> Self {
        let app = TestApp::start(pool).await;
        let (first, second) = (app.sign_up().await, app.log_in().await);
        let base = VehicleWrite::new("Base", 1);
        base.put(&first).await;
        Self {
            first,
            second,
            base,
            _app: app,
        }
    }

    /// Edits `base` in both sessions, and returns the first's losing and the second's winning write.
    async fn create_conflict(&self) -> (VehicleWrite, VehicleWrite) {
        let loser = VehicleWrite::new("Loser", 10).with_base(&self.base);
        let winner = VehicleWrite::new("Winner", 20).with_base(&self.base);
        loser.put(&self.first).await;
        winner.put(&self.second).await;
        (loser, winner)
    }

    async fn has_conflict(&self) -> bool {
        self.first.pull_only_record().await["hasConflict"] == json!(true)
    }
}

#[sqlx::test]
async fn independent_edits_set_the_conflict(pool: PgPool) {
    let sessions = TwoSessions::start(&pool).await;

    sessions.create_conflict().await;

    assert!(sessions.has_conflict().await);
}

#[sqlx::test]
async fn independent_edit_that_loses_sets_the_conflict(pool: PgPool) {
    let sessions = TwoSessions::start(&pool).await;

    VehicleWrite::new("Winner", 3)
        .with_base(&sessions.base)
        .put(&sessions.first)
        .await;
    VehicleWrite::new("Loser", 2)
        .with_base(&sessions.base)
        .put(&sessions.second)
        .await;

    assert!(sessions.has_conflict().await);
}

#[sqlx::test]
async fn independent_deletion_sets_the_conflict(pool: PgPool) {
    let sessions = TwoSessions::start(&pool).await;

    VehicleWrite::new("Edit", 2)
        .with_base(&sessions.base)
        .put(&sessions.first)
        .await;
    VehicleWrite::new("", 3)
        .with_base(&sessions.base)
        .delete(&sessions.second)
        .await;

    assert!(sessions.has_conflict().await);
}

#[sqlx::test]
async fn write_without_a_base_over_another_session_sets_the_conflict(pool: PgPool) {
    let sessions = TwoSessions::start(&pool).await;

    VehicleWrite::new("Created twice", 2)
        .put(&sessions.second)
        .await;

    assert!(sessions.has_conflict().await);
}

#[sqlx::test]
async fn edit_of_the_current_record_is_not_a_conflict(pool: PgPool) {
    let sessions = TwoSessions::start(&pool).await;

    VehicleWrite::new("Edit", 2)
        .with_base(&sessions.base)
        .put(&sessions.second)
        .await;

    assert!(!sessions.has_conflict().await);
}

#[sqlx::test]
async fn edits_in_one_session_are_not_a_conflict(pool: PgPool) {
    let sessions = TwoSessions::start(&pool).await;

    for updated_at in [2, 3] {
        VehicleWrite::new("Edit", updated_at)
            .with_base(&sessions.base)
            .put(&sessions.second)
            .await;
    }

    assert!(!sessions.has_conflict().await);
}

#[sqlx::test]
async fn delayed_retry_is_not_a_conflict(pool: PgPool) {
    let sessions = TwoSessions::start(&pool).await;
    VehicleWrite::new("Edit", 2)
        .with_base(&sessions.base)
        .put(&sessions.second)
        .await;

    sessions.base.put(&sessions.first).await;

    assert!(!sessions.has_conflict().await);
}

#[sqlx::test]
async fn winning_edit_of_the_current_record_clears_the_conflict(pool: PgPool) {
    let sessions = TwoSessions::start(&pool).await;
    let (_, winner) = sessions.create_conflict().await;

    VehicleWrite::new("Resolved", 30)
        .with_base(&winner)
        .put(&sessions.first)
        .await;

    assert!(!sessions.has_conflict().await);
}

#[sqlx::test]
async fn losing_edit_of_the_current_record_keeps_the_conflict(pool: PgPool) {
    let sessions = TwoSessions::start(&pool).await;
    let (_, winner) = sessions.create_conflict().await;

    VehicleWrite::new("Too old", 15)
        .with_base(&winner)
        .put(&sessions.first)
        .await;

    assert!(sessions.has_conflict().await);
}

#[sqlx::test]
async fn retry_keeps_the_conflict(pool: PgPool) {
    let sessions = TwoSessions::start(&pool).await;
    let (loser, winner) = sessions.create_conflict().await;

    loser.put(&sessions.first).await;
    winner.put(&sessions.second).await;

    assert!(sessions.has_conflict().await);
}
