use serde::Deserialize;
use utoipa::ToSchema;

use super::RecordRules;
use super::fields::{Instant, Meter};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Vehicle {
    #[schema(max_length = 40, pattern = r"\S")]
    pub plate: String,
    #[schema(max_length = 60, pattern = r"\S")]
    pub name: String,
    pub initial_odometer: Option<Meter>,
    pub is_default: bool,
    pub deleted_at: Option<Instant>,
    pub created_at: Option<Instant>,
}

impl RecordRules for Vehicle {}
