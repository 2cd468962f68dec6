mod cursor;

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use sqlx::types::Json as JsonColumn;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};

use self::cursor::Cursor;
use crate::auth::token::TokenClaims;
use crate::error::{ApiError, ApiResult};
use crate::extract::Query;
use crate::records::SyncRecord;
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(pull_records))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SyncQuery {
    /// The `cursor` of the previous response. Omit it to pull from the start.
    since: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncResponse {
    /// Up to 500 records in ascending `version` order, tombstones included.
    #[schema(value_type = Vec<SyncRecord>)]
    records: Box<RawValue>,
    /// Equal to `since` after an empty page, so null until the user has a record.
    #[schema(required)]
    cursor: Option<String>,
    has_more: bool,
    server_time: DateTime<Utc>,
}

/// Get the records that changed after a cursor.
#[utoipa::path(get, path = "/sync", params(SyncQuery), responses((status = OK, body = SyncResponse)))]
async fn pull_records(
    State(state): State<SharedState>,
    claims: TokenClaims,
    Query(query): Query<SyncQuery>,
) -> ApiResult<Json<SyncResponse>> {
    let since = query.since.as_deref().and_then(Cursor::parse);
    let page = sqlx::query_file!(
        "src/sync/pull_page.sql",
        claims.user_id,
        claims.session_id,
        since.map_or(0, |cursor| cursor.last_version),
        since.map(|cursor| cursor.head_version),
        since.map(|cursor| cursor.head_token),
    )
    .fetch_one(&state.pool)
    .await?;
    // A malformed cursor gets the same answer, because the client recovers in the same way.
    if query.since.is_some() && !page.is_cursor_known {
        return Err(ApiError::CursorInvalid);
    }

    let next_cursor = match (page.last_version, page.head_version, page.head_token) {
        (Some(last_version), Some(head_version), Some(head_token)) => Some(Cursor {
            last_version,
            head_version,
            head_token,
        }),
        _ => None,
    };
    Ok(Json(SyncResponse {
        records: page.records.0,
        cursor: next_cursor.map(|cursor| cursor.to_string()).or(query.since),
        // Every write gives its record the new version, so some record holds the head version.
        has_more: next_cursor.is_some_and(|cursor| cursor.last_version < cursor.head_version),
        server_time: Utc::now(),
    }))
}
