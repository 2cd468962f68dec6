//! Live updates: write → `publisher` → NOTIFY → each instance's `listener` → `subscribers` →
//! `socket`. Delivery is best effort, because the app also syncs without a socket.

pub mod listener;
pub mod publisher;
mod socket;
pub mod subscribers;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::SharedState;

// The payload on both channels is a user id. A trigger on `sessions` notifies the second.
const DATA_CHANGED_CHANNEL: &str = "data_changed";
const SESSION_REVOKED_CHANNEL: &str = "session_revoked";

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(socket::open_socket))
}
