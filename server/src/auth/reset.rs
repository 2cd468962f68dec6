use axum::{extract::State, http::StatusCode};
use hmac::{Hmac, KeyInit, Mac};
use serde::Deserialize;
use sha2::Sha256;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::{email::EmailAddress, mail::Language, password::NewPassword, throttle::Throttle};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidatedBody;
use crate::state::{AppState, SharedState};

pub const CODE_LIFETIME_MINUTES: i32 = 10;
const MAX_ATTEMPTS_PER_CODE: i32 = 5;
const MAX_CODES_PER_DAY: i32 = 5;

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetRequest {
    email: EmailAddress,
    /// The language of the mail. The default is Japanese.
    language: Option<Language>,
}

/// Mail a one-time code. The response is the same whether or not `email` is registered.
#[utoipa::path(
    post,
    path = "/auth/reset",
    security(),
    request_body = PasswordResetRequest,
    responses((status = ACCEPTED))
)]
pub async fn request_password_reset(
    State(state): State<SharedState>,
    throttle: Throttle,
    ValidatedBody(request): ValidatedBody<PasswordResetRequest>,
) -> ApiResult<StatusCode> {
    throttle
        .count_request(&state, request.email.as_str())
        .await?;
    // The user lookup is in the background too, so that timing reveals nothing.
    state.tasks.clone().spawn(async move {
        if let Err(error) = issue_code(&state, request).await {
            tracing::error!(
                error = format!("{error:#}"),
                "password reset mail was not sent"
            );
        }
    });
    Ok(StatusCode::ACCEPTED)
}

async fn issue_code(state: &AppState, request: PasswordResetRequest) -> anyhow::Result<()> {
    let code = format!("{:08}", rand::random_range(0..100_000_000));
    let insertion = sqlx::query!(
        "INSERT INTO password_resets AS reset (user_id, code_hash, expires_at)
         SELECT id, $2, now() + make_interval(mins => $3) FROM users WHERE email = $1
         ON CONFLICT (user_id) DO UPDATE SET
             code_hash = excluded.code_hash,
             expires_at = excluded.expires_at,
             attempt_count = 0,
             issued_count = CASE WHEN reset.window_ends_at > now()
                 THEN reset.issued_count + 1 ELSE 1 END,
             window_ends_at = CASE WHEN reset.window_ends_at > now()
                 THEN reset.window_ends_at ELSE excluded.window_ends_at END
         WHERE reset.issued_count < $4 OR reset.window_ends_at <= now()",
        request.email.as_str(),
        hash_code(state, &code),
        CODE_LIFETIME_MINUTES,
        MAX_CODES_PER_DAY,
    )
    .execute(&state.pool)
    .await?;
    if insertion.rows_affected() > 0 {
        let language = request.language.unwrap_or(Language::Ja);
        state
            .mailer
            .send_reset_code(request.email, &code, language)
            .await?;
    }
    Ok(())
}

#[derive(Deserialize, ToSchema)]
pub struct ConfirmPasswordResetRequest {
    email: EmailAddress,
    /// The 8 digits from the mail. Full-width digits and whitespace are accepted.
    code: String,
    password: NewPassword,
}

/// Set a new password and revoke every session.
#[utoipa::path(
    post,
    path = "/auth/reset/confirm",
    security(),
    request_body = ConfirmPasswordResetRequest,
    responses((status = NO_CONTENT))
)]
pub async fn confirm_password_reset(
    State(state): State<SharedState>,
    throttle: Throttle,
    ValidatedBody(request): ValidatedBody<ConfirmPasswordResetRequest>,
) -> ApiResult<StatusCode> {
    throttle
        .count_request(&state, request.email.as_str())
        .await?;
    let code: String = request
        .code
        .nfkc()
        .filter(|character| !character.is_whitespace())
        .collect();
    // Hashing first gives every outcome a similar duration, and holds no lock meanwhile.
    let password_hash = state
        .password_hasher
        .hash_password(request.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    // One statement counts the attempt and consumes a matching code, so neither can be raced.
    let attempt = sqlx::query!(
        r#"UPDATE password_resets
           SET attempt_count = attempt_count + 1, code_hash = nullif(code_hash, $2)
           WHERE user_id = (SELECT id FROM users WHERE email = $1)
               AND code_hash IS NOT NULL AND expires_at > now() AND attempt_count < $3
           RETURNING user_id, code_hash IS NULL AS "is_match!""#,
        request.email.as_str(),
        hash_code(&state, &code),
        MAX_ATTEMPTS_PER_CODE,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(attempt) = attempt.filter(|attempt| attempt.is_match) else {
        transaction.commit().await?;
        return Err(ApiError::InvalidResetCode);
    };

    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        attempt.user_id,
        password_hash
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM sessions WHERE user_id = $1", attempt.user_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The hash is keyed because an unkeyed hash of 8 digits can be reversed by enumeration.
fn hash_code(state: &AppState, code: &str) -> Vec<u8> {
    Hmac::<Sha256>::new_from_slice(state.config.jwt_secret.as_bytes())
        .expect("HMAC accepts a key of any length")
        .chain_update("password-reset:")
        .chain_update(code)
        .finalize()
        .into_bytes()
        .to_vec()
}
