mod upload;

use axum::extract::{DefaultBodyLimit, State};
use axum::http::header;
use axum::{Json, response::IntoResponse};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use self::upload::{MAX_UPLOAD_BODY_BYTES, MediaUpload};
use crate::auth::session::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::Path;
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(upload_media))
        .layer(DefaultBodyLimit::max(MAX_UPLOAD_BODY_BYTES))
        .routes(routes!(get_media))
}

/// `/media/<id>`. It is relative, so that the app never sends its token to another host.
#[derive(Deserialize, Serialize, ToSchema)]
#[schema(pattern = "^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
pub struct MediaUrl(pub String);

#[derive(Serialize, ToSchema)]
struct MediaResponse {
    url: MediaUrl,
}

/// Store a JPEG or PNG image of at most 10 MiB. A repeated `id` keeps the first image.
#[utoipa::path(
    post,
    path = "/media",
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = MediaResponse))
)]
async fn upload_media(
    State(state): State<SharedState>,
    session: Session,
    upload: MediaUpload,
) -> ApiResult<Json<MediaResponse>> {
    let content_type = upload.detect_content_type()?;

    let mut transaction = state.pool.begin().await?;
    // The lock stops parallel uploads from exceeding the quota together.
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        session.user_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    let insertion = sqlx::query!(
        "INSERT INTO media (user_id, id, content_type, content) VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING",
        session.user_id,
        upload.id,
        content_type,
        &upload.file[..],
    )
    .execute(&mut *transaction)
    .await?;
    let total_bytes = sqlx::query_scalar!(
        r#"SELECT sum(octet_length(content)) AS "total_bytes!" FROM media WHERE user_id = $1"#,
        session.user_id
    )
    .fetch_one(&mut *transaction)
    .await?;
    if insertion.rows_affected() > 0 && total_bytes > state.config.media_quota_bytes {
        return Err(ApiError::QuotaExceeded);
    }
    transaction.commit().await?;

    Ok(Json(MediaResponse {
        url: MediaUrl(format!("/media/{}", upload.id)),
    }))
}

/// Download one of the user's own images.
#[utoipa::path(
    get,
    path = "/media/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, content(("image/jpeg"), ("image/png"))))
)]
async fn get_media(
    State(state): State<SharedState>,
    session: Session,
    Path(media_id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let media = sqlx::query!(
        "SELECT content_type, content FROM media WHERE user_id = $1 AND id = $2",
        session.user_id,
        media_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    let headers = [
        (header::CONTENT_TYPE, media.content_type),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff".to_owned()),
    ];
    Ok((headers, media.content))
}
