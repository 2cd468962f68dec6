use axum::{Json, extract::State};
use serde::{Deserialize, Serialize};
use serde_json::{Value, value::RawValue};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::data::{RecordData, prepare_record_data};
use super::key::RecordKey;
use crate::auth::token::TokenClaims;
use crate::error::{ApiError, ApiResult};
use crate::extract::{JsonBody, Path, Query};
use crate::state::{AppState, SharedState};

/// JavaScript's `Number.MAX_SAFE_INTEGER`. Clients could not order greater values.
const MAX_UPDATED_AT: i64 = (1 << 53) - 1;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct Mutation {
    /// Epoch milliseconds on the client's clock.
    #[param(minimum = 0, maximum = 9_007_199_254_740_991_i64)]
    updated_at: i64,
    mutation_id: Uuid,
    /// The `mutationId` of the synced record that the client changed.
    base_mutation_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PutRecordRequest {
    /// Epoch milliseconds on the client's clock.
    #[schema(minimum = 0, maximum = 9_007_199_254_740_991_i64)]
    updated_at: i64,
    mutation_id: Uuid,
    /// The `mutationId` of the synced record that the client changed.
    base_mutation_id: Option<Uuid>,
    #[schema(value_type = RecordData)]
    data: Box<RawValue>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WriteResponse {
    mutation_id: Uuid,
}

/// Create or replace a record. The greater `(updatedAt, mutationId)` wins.
#[utoipa::path(
    put,
    path = "/records/{type}/{id}",
    params(RecordKey),
    request_body = PutRecordRequest,
    responses((status = OK, body = WriteResponse))
)]
pub async fn put_record(
    State(state): State<SharedState>,
    claims: TokenClaims,
    Path(key): Path<RecordKey>,
    JsonBody(request): JsonBody<PutRecordRequest>,
) -> ApiResult<Json<WriteResponse>> {
    let PutRecordRequest {
        updated_at,
        mutation_id,
        base_mutation_id,
        data,
    } = request;
    let data = prepare_record_data(key.r#type, &key.id, &data)?;
    let mutation = Mutation {
        updated_at,
        mutation_id,
        base_mutation_id,
    };
    write_record(&state, claims, key, mutation, Some(data)).await
}

/// Replace a record with a tombstone. Its revisions remain.
#[utoipa::path(
    delete,
    path = "/records/{type}/{id}",
    params(RecordKey, Mutation),
    responses((status = OK, body = WriteResponse))
)]
pub async fn delete_record(
    State(state): State<SharedState>,
    claims: TokenClaims,
    Path(key): Path<RecordKey>,
    Query(mutation): Query<Mutation>,
) -> ApiResult<Json<WriteResponse>> {
    write_record(&state, claims, key, mutation, None).await
}

async fn write_record(
    state: &AppState,
    claims: TokenClaims,
    key: RecordKey,
    mutation: Mutation,
    data: Option<Value>,
) -> ApiResult<Json<WriteResponse>> {
    key.validate_id_format()?;
    if !(0..=MAX_UPDATED_AT).contains(&mutation.updated_at) {
        return Err(ApiError::InvalidRequest(format!(
            "updatedAt must be from 0 to {MAX_UPDATED_AT}"
        )));
    }

    // The SQL function checks the session and resolves the write; see migrations/0002_records.sql.
    sqlx::query!(
        "SELECT FROM write_record($1, $2, $3, $4, $5, $6, $7, $8)",
        claims.user_id,
        claims.session_id,
        key.r#type as _,
        key.id,
        mutation.updated_at,
        mutation.mutation_id,
        mutation.base_mutation_id,
        data,
    )
    .execute(&state.pool)
    .await?;
    state.change_publisher.enqueue_change(claims.user_id);
    Ok(Json(WriteResponse {
        mutation_id: mutation.mutation_id,
    }))
}
