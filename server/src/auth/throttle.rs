//! Fixed-window rate limits. The counters are in PostgreSQL, so they hold across instances.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::{HeaderMap, HeaderName, request::Parts};
use sqlx::PgPool;

use crate::error::{ApiError, ApiResult};
use crate::state::{AppState, SharedState};

const IP_WINDOW_SECONDS: f64 = 60.0;
const EMAIL_WINDOW_SECONDS: f64 = 300.0;

pub struct Throttle {
    route: String,
    client_ip: IpAddr,
}

impl Throttle {
    /// Counts this request against the route's limits for the client's IP address and `email`.
    pub async fn count_request(&self, state: &AppState, email: &str) -> ApiResult<()> {
        let AppState { pool, config, .. } = state;
        let ip_key = format!("{} ip {}", self.route, mask_host_bits(self.client_ip));
        increment_counter(pool, &ip_key, config.rate_limit_per_ip, IP_WINDOW_SECONDS).await?;
        let email_key = format!("{} email {email}", self.route);
        increment_counter(
            pool,
            &email_key,
            config.rate_limit_per_email,
            EMAIL_WINDOW_SECONDS,
        )
        .await
    }
}

impl FromRequestParts<SharedState> for Throttle {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let ConnectInfo(peer_address) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("ConnectInfo is missing")?;
        let forwarded_ip = state
            .config
            .client_ip_header
            .as_ref()
            .and_then(|header_name| get_forwarded_ip(&parts.headers, header_name));
        Ok(Self {
            route: parts.uri.path().to_owned(),
            client_ip: forwarded_ip.unwrap_or(peer_address.ip()),
        })
    }
}

/// The proxy appends the last entry; the client controls any earlier ones.
fn get_forwarded_ip(headers: &HeaderMap, header_name: &HeaderName) -> Option<IpAddr> {
    let entries = headers
        .get_all(header_name)
        .iter()
        .next_back()?
        .to_str()
        .ok()?;
    entries.rsplit(',').next()?.trim().parse().ok()
}

/// One IPv6 subscriber holds a whole /64.
fn mask_host_bits(ip: IpAddr) -> IpAddr {
    match ip.to_canonical() {
        IpAddr::V6(ipv6) => Ipv6Addr::from_bits(ipv6.to_bits() & (u128::MAX << 64)).into(),
        ipv4 => ipv4,
    }
}

async fn increment_counter(
    pool: &PgPool,
    key: &str,
    limit: i32,
    window_seconds: f64,
) -> ApiResult<()> {
    let counter = sqlx::query!(
        r#"INSERT INTO rate_limits AS counter (key_hash, window_ends_at)
           VALUES (sha256($1), now() + make_interval(secs => $2))
           ON CONFLICT (key_hash) DO UPDATE SET
               request_count = CASE WHEN counter.window_ends_at > now()
                   THEN counter.request_count + 1 ELSE 1 END,
               window_ends_at = CASE WHEN counter.window_ends_at > now()
                   THEN counter.window_ends_at ELSE excluded.window_ends_at END
           RETURNING request_count,
               ceil(extract(epoch FROM window_ends_at - now()))::integer AS "remaining_seconds!""#,
        key.as_bytes(),
        window_seconds
    )
    .fetch_one(pool)
    .await?;
    if counter.request_count > limit {
        return Err(ApiError::RateLimited {
            retry_after_seconds: counter.remaining_seconds,
        });
    }
    Ok(())
}
