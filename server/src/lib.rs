//! The Keiroku API server. All durable state is in PostgreSQL, so instances are interchangeable.

mod account;
mod auth;
pub mod cleanup;
pub mod config;
pub mod database;
mod error;
mod extract;
mod feedback;
mod health;
mod live;
mod media;
mod notices;
mod openapi;
pub mod records;
pub mod router;
pub mod server;
mod state;
mod sync;
mod validation;
