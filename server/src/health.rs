use axum::{Json, extract::State};
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::error::ApiResult;
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct HealthResponse {
    /// Always `ok`.
    status: &'static str,
}

/// Check that the server can reach its database.
#[utoipa::path(get, path = "/health", security(), responses((status = OK, body = HealthResponse)))]
async fn get_health(State(state): State<SharedState>) -> ApiResult<Json<HealthResponse>> {
    state.pool.acquire().await?.ping().await?;
    Ok(Json(HealthResponse { status: "ok" }))
}
