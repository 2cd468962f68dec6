use serde::Deserialize;
use utoipa::ToSchema;

use super::RecordRules;
use super::fields::{RecordDate, RecordId};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExpiryKind {
    VehicleInspection,
    Insurance,
    License,
    SafetyTraining,
    AptitudeTest,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExpiryItem {
    pub vehicle_id: Option<RecordId>,
    pub kind: ExpiryKind,
    pub due_date: RecordDate,
    #[schema(max_length = 500)]
    pub note: Option<String>,
}

impl RecordRules for ExpiryItem {}
