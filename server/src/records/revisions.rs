use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{data::RecordData, key::RecordKey};
use crate::auth::session::Session;
use crate::error::ApiResult;
use crate::extract::Path;
use crate::state::SharedState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Revision {
    mutation_id: Uuid,
    #[schema(required)]
    base_mutation_id: Option<Uuid>,
    /// Epoch milliseconds on the writer's clock.
    updated_at: i64,
    /// When the server first received the mutation.
    received_at: DateTime<Utc>,
    /// Null for a deletion.
    #[schema(value_type = Option<RecordData>, required)]
    data: Option<Value>,
}

#[derive(Serialize, ToSchema)]
pub struct RevisionsResponse {
    revisions: Vec<Revision>,
}

/// List a record's mutations, greatest `(updatedAt, mutationId)` first.
#[utoipa::path(
    get,
    path = "/records/{type}/{id}/revisions",
    params(RecordKey),
    responses((status = OK, body = RevisionsResponse))
)]
pub async fn list_revisions(
    State(state): State<SharedState>,
    session: Session,
    Path(key): Path<RecordKey>,
) -> ApiResult<Json<RevisionsResponse>> {
    key.validate_id_format()?;
    let revisions = sqlx::query_as!(
        Revision,
        "SELECT * FROM (
             SELECT DISTINCT ON (mutation_id)
                 mutation_id, base_mutation_id, updated_at, received_at, data
             FROM record_revisions
             WHERE user_id = $1 AND type = $2 AND id = $3
             ORDER BY mutation_id, version
         ) AS revision
         ORDER BY updated_at DESC, mutation_id DESC",
        session.user_id,
        key.r#type as _,
        key.id
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(RevisionsResponse { revisions }))
}
