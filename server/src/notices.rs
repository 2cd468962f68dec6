use axum::{Json, extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::session::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::Path;
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(list_notices))
        .routes(routes!(mark_notice_read))
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notice_category", rename_all = "snake_case")]
enum NoticeCategory {
    Legal,
    Update,
    News,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Notice {
    id: Uuid,
    category: NoticeCategory,
    title: String,
    body: String,
    title_en: Option<String>,
    body_en: Option<String>,
    published_at: DateTime<Utc>,
    #[schema(required)]
    read_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
struct NoticesResponse {
    notices: Vec<Notice>,
}

/// List published notices, newest first.
#[utoipa::path(get, path = "/notices", responses((status = OK, body = NoticesResponse)))]
async fn list_notices(
    State(state): State<SharedState>,
    session: Session,
) -> ApiResult<Json<NoticesResponse>> {
    let notices = sqlx::query_as!(
        Notice,
        r#"SELECT id, category AS "category: NoticeCategory", title, body, title_en, body_en,
               published_at,
               (SELECT read_at FROM notice_reads WHERE user_id = $1 AND notice_id = id) AS read_at
           FROM notices
           WHERE published_at <= now()
           ORDER BY published_at DESC, id"#,
        session.user_id
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(NoticesResponse { notices }))
}

/// Mark a notice as read. A repeated request keeps the first `readAt`.
#[utoipa::path(post, path = "/notices/{id}/read", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn mark_notice_read(
    State(state): State<SharedState>,
    session: Session,
    Path(notice_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "WITH notice AS (SELECT id FROM notices WHERE id = $2 AND published_at <= now()),
         inserted AS (
             INSERT INTO notice_reads (user_id, notice_id) SELECT $1, id FROM notice
             ON CONFLICT DO NOTHING
         )
         SELECT id FROM notice",
        session.user_id,
        notice_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(StatusCode::NO_CONTENT)
}
