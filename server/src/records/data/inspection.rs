use std::collections::{HashMap, HashSet};
use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;

use super::fields::{DriverName, Instant, Plate, RecordDate, RecordId};
use super::{DerivedField, RecordRules};
use crate::error::{ApiError, ApiResult};
use crate::validation::ensure_field;

#[derive(Deserialize, PartialEq)]
#[serde(rename_all = "snake_case")]
enum ItemGroup {
    Legal,
    Recommended,
}

#[derive(Deserialize)]
struct ChecklistItem {
    code: &'static str,
    group: ItemGroup,
}

static GROUPS_BY_CODE: LazyLock<HashMap<&str, ItemGroup>> = LazyLock::new(|| {
    let checklist: Vec<ChecklistItem> =
        serde_json::from_str(include_str!("../../../rules/inspection-items.json"))
            .expect("inspection-items.json is a list of checklist items");
    checklist
        .into_iter()
        .map(|item| (item.code, item.group))
        .collect()
});

#[derive(Deserialize, PartialEq, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InspectionResult {
    Ok,
    Ng,
    Na,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Verdict {
    Permitted,
    Caution,
    NotPermitted,
}

#[derive(Deserialize, ToSchema)]
pub struct InspectionItem {
    /// A code from `rules/inspection-items.json`.
    pub code: String,
    pub result: InspectionResult,
    #[schema(max_length = 500)]
    pub note: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Inspection {
    pub vehicle_id: RecordId,
    pub date: RecordDate,
    /// Every legal item, and no code twice.
    pub items: Vec<InspectionItem>,
    /// Derived by the server.
    #[schema(value_type = Verdict, required = false)]
    pub verdict: Option<Verdict>,
    pub driver_name: Option<DriverName>,
    pub plate: Option<Plate>,
    pub created_at: Option<Instant>,
}

impl Inspection {
    fn compute_verdict(&self) -> Verdict {
        let has_failure_in = |group| {
            self.items.iter().any(|item| {
                item.result == InspectionResult::Ng && GROUPS_BY_CODE[item.code.as_str()] == group
            })
        };
        if has_failure_in(ItemGroup::Legal) {
            Verdict::NotPermitted
        } else if has_failure_in(ItemGroup::Recommended) {
            Verdict::Caution
        } else {
            Verdict::Permitted
        }
    }
}

impl RecordRules for Inspection {
    const DERIVED_FIELDS: &[DerivedField<Self>] =
        &[("verdict", |inspection| json!(inspection.compute_verdict()))];

    fn validate(&self, id: &str) -> ApiResult<()> {
        let mut answered_codes = HashSet::with_capacity(self.items.len());
        for (index, item) in self.items.iter().enumerate() {
            if !GROUPS_BY_CODE.contains_key(item.code.as_str()) {
                return Err(ApiError::invalid_field(
                    format!("items[{index}].code"),
                    "code is not in the checklist",
                ));
            }
            ensure_field(
                answered_codes.insert(item.code.as_str()),
                "items",
                "items has a duplicate code",
            )?;
        }
        let has_every_legal_item = GROUPS_BY_CODE
            .iter()
            .all(|(code, group)| *group != ItemGroup::Legal || answered_codes.contains(code));
        ensure_field(
            has_every_legal_item,
            "items",
            "items must include every legal item",
        )?;

        let expected_id = format!("{}_{}", self.vehicle_id.0, self.date.0);
        ensure_field(id == expected_id, "id", "id must be <vehicleId>_<date>")
    }
}
