mod email;
mod login;
pub mod mail;
pub mod password;
mod reset;
pub mod session;
pub mod throttle;
pub mod token;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(login::sign_up))
        .routes(routes!(login::log_in))
        .routes(routes!(login::log_out))
        .routes(routes!(reset::request_password_reset))
        .routes(routes!(reset::confirm_password_reset))
}
