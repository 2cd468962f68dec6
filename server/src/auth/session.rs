use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use sqlx::PgPool;
use uuid::Uuid;

use super::token::TokenClaims;
use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;

/// A session that the database has confirmed.
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
}

pub async fn require_session(pool: &PgPool, claims: TokenClaims) -> ApiResult<Session> {
    sqlx::query!(
        "SELECT FROM require_session($1, $2)",
        claims.user_id,
        claims.session_id
    )
    .execute(pool)
    .await?;
    Ok(Session {
        id: claims.session_id,
        user_id: claims.user_id,
    })
}

impl FromRequestParts<SharedState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let claims = TokenClaims::from_request_parts(parts, state).await?;
        require_session(&state.pool, claims).await
    }
}
