use std::time::Instant;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::middleware::{self, Next};
use axum::response::Response;
use tower_http::compression::predicate::{NotForContentType, Predicate, SizeAbove};
use tower_http::compression::{CompressionLayer, CompressionLevel};
use utoipa::{OpenApi, openapi};
use utoipa_axum::router::OpenApiRouter;

use crate::error::ApiError;
use crate::openapi::{ApiDocument, add_error_responses};
use crate::state::SharedState;
use crate::{account, auth, feedback, health, live, media, notices, records, sync};

const MAX_JSON_BODY_BYTES: usize = 64 * 1024;
/// A smaller body fits in one packet, so compressing it costs CPU time and saves nothing.
const MIN_COMPRESSED_BODY_BYTES: u64 = 1024;

fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(auth::build_routes())
        .merge(account::build_routes())
        .merge(records::build_routes())
        .merge(sync::build_routes())
        .merge(media::build_routes())
        .merge(notices::build_routes())
        .merge(feedback::build_routes())
        .merge(live::build_routes())
        .merge(health::build_routes())
}

pub fn build_openapi() -> openapi::OpenApi {
    let mut document = build_routes().into_openapi();
    add_error_responses(&mut document);
    document
}

pub(crate) fn build_router(state: SharedState) -> Router {
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(SizeAbove::new(MIN_COMPRESSED_BODY_BYTES).and(NotForContentType::IMAGES));
    Router::from(build_routes())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(compression)
        .layer(middleware::from_fn(log_request))
        .with_state(state)
}

/// Logs the route template and never the URL, headers or body, which can hold secrets.
async fn log_request(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let method = request.method().clone();
    let route = request.extensions().get::<MatchedPath>().cloned();
    let response = next.run(request).await;
    tracing::info!(
        method = method.as_str(),
        route = route.as_ref().map(MatchedPath::as_str),
        status = response.status().as_u16(),
        duration_ms = started_at.elapsed().as_secs_f64() * 1000.0,
        "request"
    );
    response
}
