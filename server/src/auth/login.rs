use axum::{Json, extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{email::EmailAddress, password::NewPassword, session::Session};
use super::{throttle::Throttle, token::TokenClaims};
use crate::account::{User, fetch_user};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidatedBody;
use crate::state::{AppState, SharedState};

#[derive(Serialize, ToSchema)]
pub struct AuthResponse {
    token: String,
    user: User,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    email: EmailAddress,
    password: NewPassword,
    #[schema(max_length = 100)]
    display_name: Option<String>,
}

/// Create a user and a session.
#[utoipa::path(
    post,
    path = "/auth/signup",
    security(),
    request_body = SignUpRequest,
    responses((status = CREATED, body = AuthResponse))
)]
pub async fn sign_up(
    State(state): State<SharedState>,
    throttle: Throttle,
    ValidatedBody(request): ValidatedBody<SignUpRequest>,
) -> ApiResult<(StatusCode, Json<AuthResponse>)> {
    throttle
        .count_request(&state, request.email.as_str())
        .await?;
    let password_hash = state
        .password_hasher
        .hash_password(request.password)
        .await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, password_hash, display_name) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO NOTHING
         RETURNING id",
        request.email.as_str(),
        password_hash,
        request.display_name.unwrap_or_default(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::EmailTaken)?;
    let response = create_session(&state, user_id, &password_hash).await?;
    Ok((StatusCode::CREATED, Json(response)))
}

#[derive(Deserialize, ToSchema)]
pub struct LoginRequest {
    email: EmailAddress,
    password: String,
}

/// Create a session.
#[utoipa::path(
    post,
    path = "/auth/login",
    security(),
    request_body = LoginRequest,
    responses((status = OK, body = AuthResponse))
)]
pub async fn log_in(
    State(state): State<SharedState>,
    throttle: Throttle,
    ValidatedBody(request): ValidatedBody<LoginRequest>,
) -> ApiResult<Json<AuthResponse>> {
    throttle
        .count_request(&state, request.email.as_str())
        .await?;
    let user = sqlx::query!(
        "SELECT id, password_hash FROM users WHERE email = $1",
        request.email.as_str()
    )
    .fetch_optional(&state.pool)
    .await?;
    let password_hash = user.as_ref().map(|user| user.password_hash.clone());
    let is_match = state
        .password_hasher
        .verify_password(request.password, password_hash)
        .await?;
    let user = user
        .filter(|_| is_match)
        .ok_or(ApiError::InvalidCredentials)?;
    create_session(&state, user.id, &user.password_hash)
        .await
        .map(Json)
}

/// Revoke the request's token.
#[utoipa::path(post, path = "/auth/logout", responses((status = NO_CONTENT)))]
pub async fn log_out(State(state): State<SharedState>, session: Session) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&state.pool)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn create_session(
    state: &AppState,
    user_id: Uuid,
    password_hash: &str,
) -> ApiResult<AuthResponse> {
    // Rechecking the hash under a lock stops a login with the old password from outliving a reset.
    let session_id = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id)
         SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE
         RETURNING id",
        user_id,
        password_hash
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::InvalidCredentials)?;
    Ok(AuthResponse {
        token: state.token_keys.sign_token(TokenClaims {
            user_id,
            session_id,
        })?,
        user: fetch_user(&state.pool, user_id).await?,
    })
}
