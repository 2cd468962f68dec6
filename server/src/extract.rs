//! Extractors whose rejections are `ApiError`s. axum's own are plain text.

use axum::Json;
use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, Request};
use serde::de::DeserializeOwned;
use serde_json::value::RawValue;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;
use crate::validation;

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

impl From<PathRejection> for ApiError {
    fn from(_: PathRejection) -> Self {
        Self::NotFound
    }
}

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}

/// A JSON body that arrives within the read timeout. A body that is not a `T` is a 400.
pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest<SharedState> for JsonBody<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &SharedState) -> ApiResult<Self> {
        let Json(body) = tokio::time::timeout(
            state.config.read_timeout(),
            Json::from_request(request, state),
        )
        .await
        .map_err(|_| ApiError::RequestTimeout)??;
        Ok(Self(body))
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        match rejection {
            JsonRejection::MissingJsonContentType(_) => {
                Self::UnsupportedMediaType("Content-Type must be application/json")
            }
            _ => Self::from_rejection(rejection.status(), rejection.body_text()),
        }
    }
}

/// A JSON body that satisfies the OpenAPI schema of `T`. A violation is a 422 that names the field.
pub struct ValidatedBody<T>(pub T);

impl<T: DeserializeOwned + ToSchema> FromRequest<SharedState> for ValidatedBody<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &SharedState) -> ApiResult<Self> {
        let JsonBody(json) = JsonBody::<Box<RawValue>>::from_request(request, state).await?;
        let value = validation::parse_storable_json(&json)?;
        validation::deserialize_validated(&value).map(Self)
    }
}
