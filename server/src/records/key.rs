use chrono::NaiveDate;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::data::RecordType;
use crate::error::ApiResult;
use crate::validation::ensure_field;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct RecordKey {
    pub r#type: RecordType,
    /// `<vehicleId>_<date>` for an inspection, `<vehicleId>_<date>_<phase>` for a roll call,
    /// otherwise a lower-case UUID.
    #[param(example = "0b9c1f4e-6f0a-4c57-9d0e-3a8f5b7c2d11")]
    pub id: String,
}

impl RecordKey {
    pub fn validate_id_format(&self) -> ApiResult<()> {
        let parts: Vec<&str> = self.id.split('_').collect();
        let is_valid = match (self.r#type, &parts[..]) {
            (RecordType::Inspection, [vehicle_id, date])
            | (RecordType::RollCall, [vehicle_id, date, "pre" | "post"]) => {
                is_canonical::<Uuid>(vehicle_id) && is_canonical::<NaiveDate>(date)
            }
            (RecordType::Inspection | RecordType::RollCall, _) => false,
            _ => is_canonical::<Uuid>(&self.id),
        };
        ensure_field(
            is_valid,
            "id",
            "id does not have the format of this record type",
        )
    }
}

/// Whether `text` is the one spelling of a `T`, so that a record cannot have two ids.
fn is_canonical<T: std::str::FromStr + ToString>(text: &str) -> bool {
    text.parse::<T>()
        .is_ok_and(|value| value.to_string() == text)
}
