use reqwest::Method;
use serde::Deserialize;
use serde_json::{Map, Value, json};
use sqlx::PgPool;

use crate::support::*;

/// An entry of the fixture that the app's tests read too.
#[derive(Deserialize)]
struct RecordCase {
    name: String,
    r#type: String,
    id: String,
    data: Map<String, Value>,
    expected: Expected,
}

#[derive(Deserialize)]
#[serde(rename_all = "snake_case")]
enum Expected {
    Derived(Map<String, Value>),
    Field(String),
}

fn load_record_cases() -> Vec<RecordCase> {
    serde_json::from_str(include_str!("../../rules/record-cases.json")).unwrap()
}

/// Sends a vehicle whose `extra` field is the JSON text `extra_json`.
async fn put_vehicle_with_extra(client: &TestClient, extra_json: &str) -> TestResponse {
    let data = format!(r#"{{"plate":"1","name":"Van","isDefault":true,"extra":{extra_json}}}"#);
    let body = format!(r#"{{"updatedAt":1,"mutationId":"{VEHICLE_ID}","data":{data}}}"#);
    client
        .send_raw_json(Method::PUT, &format!("/records/vehicle/{VEHICLE_ID}"), body)
        .await
}

#[sqlx::test]
async fn valid_cases_are_stored_with_their_derived_fields(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    for case in load_record_cases() {
        let Expected::Derived(derived) = case.expected else {
            continue;
        };
        execute_sql(&pool, "DELETE FROM records").await;

        let response = client
            .put_record(&case.r#type, &case.id, &json!(case.data))
            .await;

        assert_eq!(response.status, 200, "{}: {}", case.name, response.body);
        let mut expected_data = case.data;
        expected_data.extend(derived);
        assert_eq!(
            client.pull_only_record().await["data"],
            json!(expected_data),
            "{}",
            case.name
        );
    }
}

#[sqlx::test]
async fn invalid_cases_are_rejected_with_their_field(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    for case in load_record_cases() {
        let Expected::Field(field) = case.expected else {
            continue;
        };

        let response = client
            .put_record(&case.r#type, &case.id, &json!(case.data))
            .await;

        assert_eq!(
            (response.status, &response.body["field"]),
            (422, &json!(field)),
            "{}",
            case.name
        );
    }
    assert_eq!(count_rows(&pool, "record_revisions").await, 0);
}

#[sqlx::test]
async fn malformed_derived_field_is_ignored(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let mut case = load_record_cases()
        .into_iter()
        .find(|case| case.r#type == "inspection")
        .unwrap();
    case.data.insert("verdict".into(), json!(42));

    client
        .put_record(&case.r#type, &case.id, &json!(case.data))
        .await;

    assert_eq!(
        client.pull_only_record().await["data"]["verdict"],
        "permitted"
    );
}

#[sqlx::test]
async fn text_that_jsonb_cannot_hold_is_rejected(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    for text in [r#""\u0000""#, r#""\ud83d""#, r#""\ude9a x""#] {
        put_vehicle_with_extra(&client, &format!("[{text}]"))
            .await
            .assert_invalid_field("extra[0]");
    }
    assert!(client.pull_records().await.is_empty());
}

#[sqlx::test]
async fn null_character_in_a_key_is_rejected(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    put_vehicle_with_extra(&client, r#"{"\u0000":1}"#)
        .await
        .assert_error(422, "validation_failed");
    assert!(client.pull_records().await.is_empty());
}

#[sqlx::test]
async fn deeply_nested_data_is_rejected(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    let response =
        put_vehicle_with_extra(&client, &("[".repeat(30_000) + &"]".repeat(30_000))).await;

    response.assert_error(422, "validation_failed");
    assert!(client.pull_records().await.is_empty());
}

#[sqlx::test]
async fn body_over_64_kib_is_rejected(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    let response =
        put_vehicle_with_extra(&client, &format!(r#""{}""#, "x".repeat(64 * 1024))).await;

    response.assert_error(413, "payload_too_large");
    assert!(client.pull_records().await.is_empty());
}

#[sqlx::test]
async fn null_data_is_rejected_rather_than_deleting(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    client
        .put_record("vehicle", VEHICLE_ID, &Value::Null)
        .await
        .assert_invalid_field("data");
    assert!(client.pull_records().await.is_empty());
}

#[sqlx::test]
async fn updated_at_outside_the_safe_integer_range_is_rejected(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    for updated_at in [-1, 1 << 53] {
        VehicleWrite::new("Van", updated_at)
            .put(&client)
            .await
            .assert_error(400, "invalid_request");
    }
    assert!(client.pull_records().await.is_empty());
}

#[sqlx::test]
async fn unknown_record_type_is_not_found(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;

    client
        .put_record("invoice", VEHICLE_ID, &json!({}))
        .await
        .assert_error(404, "not_found");
    assert!(client.pull_records().await.is_empty());
}

#[sqlx::test]
async fn delete_record_rejects_an_id_in_the_format_of_another_type(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let client = app.sign_up().await;
    let path = format!("/records/inspection/{VEHICLE_ID}?updatedAt=1&mutationId={VEHICLE_ID}");

    let response = TestResponse::receive(client.build_request(Method::DELETE, &path)).await;

    response.assert_invalid_field("id");
    assert!(client.pull_records().await.is_empty());
}
