use axum::{Json, extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::{session::Session, throttle::Throttle};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidatedBody;
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(get_account, update_account, delete_account))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    id: Uuid,
    email: String,
    display_name: String,
    business_name: String,
    created_at: DateTime<Utc>,
}

pub async fn fetch_user(pool: &PgPool, user_id: Uuid) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        "SELECT id, email, display_name, business_name, created_at FROM users WHERE id = $1",
        user_id
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::Unauthorized)
}

/// Get the signed-in user.
#[utoipa::path(get, path = "/account", responses((status = OK, body = User)))]
async fn get_account(State(state): State<SharedState>, session: Session) -> ApiResult<Json<User>> {
    fetch_user(&state.pool, session.user_id).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateAccountRequest {
    #[schema(max_length = 100, nullable = false)]
    display_name: Option<String>,
    #[schema(max_length = 100, nullable = false)]
    business_name: Option<String>,
}

/// Change either or both names.
#[utoipa::path(patch, path = "/account", request_body = UpdateAccountRequest, responses((status = OK, body = User)))]
async fn update_account(
    State(state): State<SharedState>,
    session: Session,
    ValidatedBody(request): ValidatedBody<UpdateAccountRequest>,
) -> ApiResult<Json<User>> {
    sqlx::query!(
        "UPDATE users
         SET display_name = coalesce($2, display_name), business_name = coalesce($3, business_name)
         WHERE id = $1",
        session.user_id,
        request.display_name,
        request.business_name,
    )
    .execute(&state.pool)
    .await?;
    state.change_publisher.enqueue_change(session.user_id);
    fetch_user(&state.pool, session.user_id).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
struct DeleteAccountRequest {
    password: String,
}

/// Delete the user with every record, revision and photo.
#[utoipa::path(delete, path = "/account", request_body = DeleteAccountRequest, responses((status = NO_CONTENT)))]
async fn delete_account(
    State(state): State<SharedState>,
    session: Session,
    throttle: Throttle,
    ValidatedBody(request): ValidatedBody<DeleteAccountRequest>,
) -> ApiResult<StatusCode> {
    let user = sqlx::query!(
        "SELECT email, password_hash FROM users WHERE id = $1",
        session.user_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    throttle.count_request(&state, &user.email).await?;
    if !state
        .password_hasher
        .verify_password(request.password, Some(user.password_hash))
        .await?
    {
        return Err(ApiError::WrongPassword);
    }

    sqlx::query!(
        "WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING id)
         INSERT INTO deleted_accounts (user_id) SELECT id FROM deleted_user",
        session.user_id
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
