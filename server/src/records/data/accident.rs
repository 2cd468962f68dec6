use chrono::NaiveDate;
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;

use super::fields::{DriverName, Instant, Plate, RecordDate, RecordId};
use super::{DerivedField, RecordRules};
use crate::error::ApiResult;
use crate::media::MediaUrl;
use crate::validation::ensure_field;

const RETENTION_YEARS: u32 = 3;

#[derive(Deserialize, PartialEq, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Severity {
    Minor,
    Serious,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Accident {
    pub vehicle_id: RecordId,
    pub occurred_at: Instant,
    #[schema(max_length = 200, pattern = r"\S")]
    pub location: String,
    #[schema(max_length = 4000, pattern = r"\S")]
    pub description: String,
    pub severity: Severity,
    /// Required for a serious accident.
    #[schema(maximum = 999)]
    pub injured_count: Option<u32>,
    /// Required for a serious accident.
    #[schema(max_length = 2000)]
    pub damage: Option<String>,
    #[schema(max_items = 5)]
    pub photo_urls: Vec<MediaUrl>,
    #[schema(max_length = 500)]
    pub other_party_names: Option<String>,
    #[schema(max_length = 2000)]
    pub cause: Option<String>,
    #[schema(max_length = 2000)]
    pub prevention_measures: Option<String>,
    pub reported_on: Option<RecordDate>,
    /// Derived by the server.
    #[schema(nullable = false)]
    pub retain_until: Option<NaiveDate>,
    pub driver_name: Option<DriverName>,
    pub plate: Option<Plate>,
    pub created_at: Option<Instant>,
}

impl RecordRules for Accident {
    const DERIVED_FIELDS: &[DerivedField<Self>] = &[("retainUntil", |accident| {
        json!(
            accident
                .occurred_at
                .to_japan_date()
                .add_years(RETENTION_YEARS)
        )
    })];

    fn validate(&self, _id: &str) -> ApiResult<()> {
        if self.severity == Severity::Minor {
            return Ok(());
        }
        ensure_field(
            self.injured_count.is_some(),
            "injuredCount",
            "injuredCount is required if severity is serious",
        )?;
        let has_damage = self
            .damage
            .as_ref()
            .is_some_and(|text| !text.trim().is_empty());
        ensure_field(
            has_damage,
            "damage",
            "damage is required if severity is serious",
        )
    }
}
