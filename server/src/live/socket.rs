use std::time::Duration;

use axum::body::Bytes;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, close_code};
use axum::extract::{State, WebSocketUpgrade};
use axum::http::{HeaderMap, header::SEC_WEBSOCKET_PROTOCOL};
use axum::response::Response;
use tokio::time::{Instant, interval_at};

use super::subscribers::{Event, Subscription};
use crate::auth::session::require_session;
use crate::auth::token::{TokenClaims, get_bearer_token};
use crate::error::{ApiError, ApiResult};
use crate::state::{AppState, SharedState};

const BEARER_SUBPROTOCOL: &str = "bearer";
const CHANGED_MESSAGE: &str = r#"{"type":"changed"}"#;
/// Keeps proxies from closing an idle socket, and lets TCP detect a vanished peer.
const PING_INTERVAL: Duration = Duration::from_secs(30);
/// Clients send only control frames. The default read buffer is 128 KiB per socket.
const MAX_INCOMING_BYTES: usize = 1024;

/// Open a WebSocket that receives `{"type":"changed"}` after each of the user's writes.
///
/// A browser, which cannot set `Authorization`, offers the subprotocols `bearer` and the token.
#[utoipa::path(get, path = "/ws", responses((status = SWITCHING_PROTOCOLS)))]
pub async fn open_socket(
    State(state): State<SharedState>,
    headers: HeaderMap,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let token = get_bearer_token(&headers).or_else(|| get_subprotocol_token(&headers));
    let claims = state
        .token_keys
        .verify_token(token.ok_or(ApiError::Unauthorized)?)?;
    // Subscribing before the check leaves no gap in which a revocation could be missed.
    let subscription = state.subscribers.subscribe(claims.user_id);
    require_session(&state.pool, claims).await?;

    let response = upgrade
        .map_err(|rejection| ApiError::InvalidRequest(rejection.body_text()))?
        .protocols([BEARER_SUBPROTOCOL])
        .read_buffer_size(MAX_INCOMING_BYTES)
        .max_frame_size(MAX_INCOMING_BYTES)
        .max_message_size(MAX_INCOMING_BYTES)
        .on_upgrade(async move |mut socket| {
            let _shutdown_guard = state.tasks.token();
            if let Some(code) = forward_events(&mut socket, subscription, claims, &state).await {
                let frame = CloseFrame {
                    code,
                    reason: "".into(),
                };
                socket.send(Message::Close(Some(frame))).await.ok();
            }
        });
    Ok(response)
}

fn get_subprotocol_token(headers: &HeaderMap) -> Option<&str> {
    let (scheme, token) = headers
        .get(SEC_WEBSOCKET_PROTOCOL)?
        .to_str()
        .ok()?
        .split_once(',')?;
    (scheme.trim() == BEARER_SUBPROTOCOL).then(|| token.trim())
}

/// Returns the close code to send, or `None` if the client has disconnected.
async fn forward_events(
    socket: &mut WebSocket,
    mut subscription: Subscription,
    claims: TokenClaims,
    state: &AppState,
) -> Option<u16> {
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    loop {
        tokio::select! {
            event = subscription.receive_event() => match event {
                Some(Event::DataChanged) => socket.send(Message::text(CHANGED_MESSAGE)).await.ok()?,
                Some(Event::SessionRevoked) => match require_session(&state.pool, claims).await {
                    Ok(_) => {}
                    Err(ApiError::Unauthorized | ApiError::AccountDeleted) => return Some(close_code::POLICY),
                    Err(_) => return Some(close_code::AGAIN),
                },
                None => return Some(close_code::AGAIN),
            },
            message = socket.recv() => {
                message?.ok()?;
            }
            _ = ping_timer.tick() => socket.send(Message::Ping(Bytes::new())).await.ok()?,
            () = state.shutdown.cancelled() => return Some(close_code::AWAY),
        }
    }
}
