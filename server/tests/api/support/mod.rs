mod app;
mod client;
mod database;
mod database_proxy;
mod smtp;
mod write;

pub use app::{JWT_SECRET, TestApp};
pub use client::{EMAIL, JPEG, PASSWORD, TestClient, TestResponse};
pub use database::{count_rows, execute_sql, set_database_available, wait_for_blocked_query};
pub use database_proxy::DatabaseProxy;
pub use write::{VEHICLE_ID, VehicleWrite};
