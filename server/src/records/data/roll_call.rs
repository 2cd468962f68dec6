use chrono::NaiveDate;
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;

use super::fields::{DriverName, Instant, Plate, RecordDate, RecordId};
use super::{DerivedField, RecordRules};
use crate::error::ApiResult;
use crate::validation::ensure_field;

const RETENTION_YEARS: u32 = 1;
const MIN_FLAGGED_FATIGUE: u8 = 4;

#[derive(Deserialize, PartialEq, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RollCallPhase {
    Pre,
    Post,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RollCallMethod {
    FaceToFace,
    Phone,
    #[serde(rename = "self")]
    SelfConducted,
}

#[derive(Deserialize, PartialEq, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Health {
    Good,
    Fair,
    Poor,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RollCall {
    pub vehicle_id: RecordId,
    /// The work date, which on a night shift is earlier than the date of `at`.
    pub date: RecordDate,
    pub phase: RollCallPhase,
    pub at: Instant,
    pub method: RollCallMethod,
    pub detector_used: bool,
    /// Required with the detector, null without it.
    #[schema(minimum = 0, maximum = 2)]
    pub alcohol_mg_l: Option<f64>,
    pub health: Health,
    #[schema(minimum = 1, maximum = 5)]
    pub fatigue: u8,
    /// Null for phase `post`.
    #[schema(minimum = 0, maximum = 24)]
    pub sleep_hours: Option<f64>,
    #[schema(max_length = 2000)]
    pub note: Option<String>,
    #[schema(max_length = 100)]
    pub conductor_name: Option<String>,
    #[schema(max_length = 500)]
    pub instructions: Option<String>,
    pub inspection_confirmed: Option<bool>,
    #[schema(max_length = 500)]
    pub operation_report: Option<String>,
    /// Derived by the server.
    #[schema(nullable = false)]
    pub flagged: Option<bool>,
    /// Derived by the server.
    #[schema(nullable = false)]
    pub retain_until: Option<NaiveDate>,
    pub driver_name: Option<DriverName>,
    pub plate: Option<Plate>,
    pub created_at: Option<Instant>,
}

impl RollCall {
    fn is_flagged(&self) -> bool {
        self.alcohol_mg_l.is_some_and(|reading| reading > 0.0)
            || self.health == Health::Poor
            || self.fatigue >= MIN_FLAGGED_FATIGUE
    }
}

impl RecordRules for RollCall {
    const DERIVED_FIELDS: &[DerivedField<Self>] = &[
        ("flagged", |roll_call| json!(roll_call.is_flagged())),
        ("retainUntil", |roll_call| {
            json!(roll_call.date.add_years(RETENTION_YEARS))
        }),
    ];

    fn validate(&self, id: &str) -> ApiResult<()> {
        ensure_field(
            self.alcohol_mg_l.is_some() == self.detector_used,
            "alcoholMgL",
            "alcoholMgL is required if detectorUsed is true, and must be null otherwise",
        )?;
        ensure_field(
            self.phase == RollCallPhase::Pre || self.sleep_hours.is_none(),
            "sleepHours",
            "sleepHours must be null if phase is post",
        )?;

        let phase = match self.phase {
            RollCallPhase::Pre => "pre",
            RollCallPhase::Post => "post",
        };
        let expected_id = format!("{}_{}_{phase}", self.vehicle_id.0, self.date.0);
        ensure_field(
            id == expected_id,
            "id",
            "id must be <vehicleId>_<date>_<phase>",
        )
    }
}
