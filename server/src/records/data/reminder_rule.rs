use std::collections::HashSet;

use serde::Deserialize;
use utoipa::ToSchema;

use super::RecordRules;
use crate::error::ApiResult;
use crate::validation::ensure_field;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReminderRecordType {
    Inspection,
    PreRollCall,
    PostRollCall,
    WorkReport,
}

/// 0 is Sunday.
#[derive(Deserialize, Eq, Hash, PartialEq, ToSchema)]
#[schema(maximum = 6)]
pub struct Weekday(u8);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderRule {
    pub record_type: ReminderRecordType,
    /// Distinct values.
    #[schema(min_items = 1, max_items = 7)]
    pub weekdays: Vec<Weekday>,
    /// `HH:mm` on the phone's clock.
    #[schema(pattern = "^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    pub time: String,
    pub enabled: bool,
}

impl RecordRules for ReminderRule {
    fn validate(&self, _id: &str) -> ApiResult<()> {
        let distinct_count = self.weekdays.iter().collect::<HashSet<_>>().len();
        ensure_field(
            distinct_count == self.weekdays.len(),
            "weekdays",
            "weekdays has a duplicate",
        )
    }
}
