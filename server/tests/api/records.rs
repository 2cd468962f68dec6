use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn list_revisions(client: &TestClient) -> Vec<Value> {
    let mut response = client
        .get(&format!("/records/vehicle/{VEHICLE_ID}/revisions"))
        .await;
    serde_json::from_value(response.body["revisions"].take()).unwrap()
}

#[sqlx::test]
async fn put_record_stores_the_record(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let write = VehicleWrite::new("Van", 1_800_000_000_000);

    let response = write.put(&client).await;

    assert_eq!(response.body, json!({ "mutationId": write.mutation_id }));
    let expected = json!({
                "type": "vehicle",
                "id": VEHICLE_ID,
                "version": 1,
                "updatedAt": write.updated_at,
                "mutationId": write.mutation_id,
                "hasConflict": false,
                "data": write.data,
    });
    assert_eq!(client.pull_only_record().await, expected);
}

#[sqlx::test]
async fn newer_write_replaces_the_record(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    VehicleWrite::new("Older", 1).put(&client).await;
    VehicleWrite::new("Newer", 2).put(&client).await;

    assert_eq!(client.pull_only_record().await["data"]["name"], "Newer");
}

#[sqlx::test]
async fn delayed_older_write_is_acknowledged_but_loses(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let older = VehicleWrite::new("Older", 1);
    VehicleWrite::new("Newer", 2).put(&client).await;

    assert_eq!(
        older.put(&client).await.body,
        json!({ "mutationId": older.mutation_id })
    );

    assert_eq!(client.pull_only_record().await["data"]["name"], "Newer");
}

#[sqlx::test]
async fn greater_mutation_id_wins_a_tie(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    for (name, mutation_id) in [
        ("Middle", Uuid::from_u128(1)),
        ("Greatest", Uuid::max()),
        ("Least", Uuid::nil()),
    ] {
        VehicleWrite {
            mutation_id,
            ..VehicleWrite::new(name, 1)
        }
        .put(&client)
        .await;
    }

    assert_eq!(client.pull_only_record().await["data"]["name"], "Greatest");
}

#[sqlx::test]
async fn parallel_writes_end_with_the_newest(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let writes: Vec<_> = (1..=20)
        .map(|index| VehicleWrite::new("Van", index))
        .collect();

    join_all(writes.iter().map(|write| write.put(&client))).await;

    let record = client.pull_only_record().await;
    assert_eq!(
        (&record["updatedAt"], &record["version"]),
        (&json!(20), &json!(20))
    );
}

#[sqlx::test]
async fn delete_record_leaves_a_tombstone(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    VehicleWrite::new("Van", 1).put(&client).await;
    let deletion = VehicleWrite::new("", 2);

    assert_eq!(
        deletion.delete(&client).await.body,
        json!({ "mutationId": deletion.mutation_id })
    );

    assert_eq!(
        client.pull_only_record().await.get("data"),
        Some(&Value::Null)
    );
}

#[sqlx::test]
async fn older_write_does_not_restore_a_deleted_record(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    VehicleWrite::new("", 2).delete(&client).await;
    VehicleWrite::new("Van", 1).put(&client).await;

    assert_eq!(client.pull_only_record().await["data"], Value::Null);
}

#[sqlx::test]
async fn another_user_cannot_read_a_record(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let other_user = app.sign_up_other_user().await;
    VehicleWrite::new("Van", 1).put(&client).await;

    assert!(other_user.pull_records().await.is_empty());
    assert!(list_revisions(&other_user).await.is_empty());
}

#[sqlx::test]
async fn another_user_cannot_overwrite_or_delete_a_record(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let other_user = app.sign_up_other_user().await;
    VehicleWrite::new("Van", 1).put(&client).await;
    let expected = client.pull_only_record().await;

    VehicleWrite::new("Other", 2).put(&other_user).await;
    VehicleWrite::new("", 3).delete(&other_user).await;

    assert_eq!(client.pull_only_record().await, expected);
}

#[sqlx::test]
async fn revisions_include_losing_writes_and_deletions_newest_first(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let (older, newer) = (VehicleWrite::new("Older", 1), VehicleWrite::new("Newer", 2));
    newer.put(&client).await;
    older.put(&client).await;
    VehicleWrite::new("", 3)
        .with_base(&newer)
        .delete(&client)
        .await;

    let revisions = list_revisions(&client).await;

    let data: Vec<_> = revisions.iter().map(|revision| &revision["data"]).collect();
    assert_eq!(data, [&Value::Null, &newer.data, &older.data]);
    assert_eq!(revisions[0]["baseMutationId"], json!(newer.mutation_id));
}

#[sqlx::test]
async fn retry_does_not_change_the_revision_list(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let write = VehicleWrite::new("Van", 1);
    write.put(&client).await;
    let expected = list_revisions(&client).await;

    write.put(&client).await;

    assert_eq!(list_revisions(&client).await, expected);
}
