//! Each test starts a real server on its own port and its own database, which `#[sqlx::test]`
//! creates through `DATABASE_URL`.

mod account;
mod auth;
mod cleanup;
mod conflicts;
mod feedback;
mod http;
mod live;
mod media;
mod migrations;
mod notices;
mod password_reset;
#[cfg(unix)]
mod process;
mod record_validation;
mod records;
mod support;
mod sync;
mod throttle;
