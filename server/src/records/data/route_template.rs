use serde::Deserialize;
use utoipa::ToSchema;

use super::RecordRules;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteTemplate {
    #[schema(max_length = 60, pattern = r"\S")]
    pub name: String,
    #[schema(max_length = 1000, pattern = r"\S")]
    pub route_text: String,
    #[schema(maximum = 999_999)]
    pub use_count: u32,
}

impl RecordRules for RouteTemplate {}
