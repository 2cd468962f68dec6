use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("{message}")]
    ValidationFailed { field: String, message: String },
    #[error("email or password is incorrect")]
    InvalidCredentials,
    #[error("bearer token is missing, invalid, expired or revoked")]
    Unauthorized,
    #[error("account is deleted")]
    AccountDeleted,
    #[error("password is incorrect")]
    WrongPassword,
    #[error("code is incorrect, expired or used")]
    InvalidResetCode,
    #[error("resource not found")]
    NotFound,
    #[error("method not allowed for this route")]
    MethodNotAllowed,
    #[error("request body was not received in time")]
    RequestTimeout,
    #[error("email is already registered")]
    EmailTaken,
    #[error("since does not match this database; pull again without it")]
    CursorInvalid,
    #[error("request body exceeds the size limit")]
    PayloadTooLarge,
    #[error("media quota exceeded")]
    QuotaExceeded,
    #[error("{0}")]
    UnsupportedMediaType(&'static str),
    #[error("rate limit exceeded; retry after {retry_after_seconds} seconds")]
    RateLimited { retry_after_seconds: i32 },
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
    #[error("database is unavailable")]
    ServiceUnavailable(#[source] sqlx::Error),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    ValidationFailed,
    InvalidCredentials,
    Unauthorized,
    AccountDeleted,
    WrongPassword,
    InvalidResetCode,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    EmailTaken,
    CursorInvalid,
    PayloadTooLarge,
    QuotaExceeded,
    UnsupportedMediaType,
    RateLimited,
    Internal,
    ServiceUnavailable,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// For developers. The app shows its own text for each `code`.
    message: String,
    /// With `validation_failed`: the path of the invalid value, such as `expenses[0].amountYen`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field: Option<String>,
}

impl ApiError {
    pub fn invalid_field(field: impl Into<String>, message: impl Into<String>) -> Self {
        Self::ValidationFailed {
            field: field.into(),
            message: message.into(),
        }
    }

    /// Converts the status and text of an axum extractor's rejection.
    pub fn from_rejection(status: StatusCode, message: String) -> Self {
        match status {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge,
            _ => Self::InvalidRequest(message),
        }
    }

    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::ValidationFailed { .. } => (Status::UNPROCESSABLE_ENTITY, Code::ValidationFailed),
            Self::InvalidCredentials => (Status::UNAUTHORIZED, Code::InvalidCredentials),
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::AccountDeleted => (Status::UNAUTHORIZED, Code::AccountDeleted),
            Self::WrongPassword => (Status::FORBIDDEN, Code::WrongPassword),
            Self::InvalidResetCode => (Status::BAD_REQUEST, Code::InvalidResetCode),
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound),
            Self::MethodNotAllowed => (Status::METHOD_NOT_ALLOWED, Code::MethodNotAllowed),
            Self::RequestTimeout => (Status::REQUEST_TIMEOUT, Code::RequestTimeout),
            Self::EmailTaken => (Status::CONFLICT, Code::EmailTaken),
            Self::CursorInvalid => (Status::CONFLICT, Code::CursorInvalid),
            Self::PayloadTooLarge => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::QuotaExceeded => (Status::PAYLOAD_TOO_LARGE, Code::QuotaExceeded),
            Self::UnsupportedMediaType(_) => {
                (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedMediaType)
            }
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::Internal),
            Self::ServiceUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.get_status_and_code();
        let mut body = ErrorBody {
            code,
            message: self.to_string(),
            field: None,
        };
        let mut retry_after = None;
        match self {
            Self::ValidationFailed { field, .. } => {
                body.field = Some(field).filter(|path| !path.is_empty())
            }
            Self::RateLimited {
                retry_after_seconds,
            } => {
                retry_after = Some([(header::RETRY_AFTER, retry_after_seconds)]);
            }
            Self::Internal(error) => {
                tracing::error!(error = format!("{error:#}"), "internal error")
            }
            Self::ServiceUnavailable(error) => tracing::error!(%error, "database is unavailable"),
            _ => {}
        }
        (status, retry_after, Json(body)).into_response()
    }
}

/// SQLSTATE classes that indicate a bug: data exception, constraint violation and invalid SQL.
const BUG_SQLSTATE_CLASSES: [&str; 3] = ["22", "23", "42"];

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sqlstate = error.as_database_error().and_then(|error| error.code());
        match sqlstate.as_deref() {
            // Raised by the SQL function `require_session`.
            Some("KR001") => Self::Unauthorized,
            Some("KR002") => Self::AccountDeleted,
            Some(code)
                if BUG_SQLSTATE_CLASSES
                    .iter()
                    .any(|class| code.starts_with(class)) =>
            {
                Self::Internal(error.into())
            }
            _ => Self::ServiceUnavailable(error),
        }
    }
}
