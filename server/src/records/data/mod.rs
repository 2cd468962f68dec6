//! The `data` of each record type. `#[schema]` attributes declare the rules of single fields, and
//! `RecordRules` the rest. The app repeats them for offline use; both test suites read
//! rules/record-cases.json.

mod accident;
mod expiry_item;
mod fields;
mod inspection;
mod reminder_rule;
mod roll_call;
mod route_template;
mod vehicle;
mod work_report;

use serde::{Deserialize, de::DeserializeOwned};
use serde_json::{Value, value::RawValue};
use utoipa::openapi::schema::{AnyOfBuilder, Schema};
use utoipa::openapi::{Ref, RefOr};
use utoipa::{PartialSchema, ToSchema};

pub use self::{
    accident::Accident, expiry_item::ExpiryItem, inspection::Inspection,
    reminder_rule::ReminderRule, roll_call::RollCall, route_template::RouteTemplate,
    vehicle::Vehicle, work_report::WorkReport,
};
use crate::error::{ApiError, ApiResult};
use crate::validation::{deserialize_validated, parse_storable_json};

#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum RecordType {
    Vehicle,
    Inspection,
    RollCall,
    WorkReport,
    RouteTemplate,
    Accident,
    ExpiryItem,
    ReminderRule,
}

/// Validation sees only the record, never another record or the clock, so order of arrival is free.
trait RecordRules: DeserializeOwned + ToSchema + 'static {
    /// The fields that the server computes. What a request sends for them is discarded.
    const DERIVED_FIELDS: &[DerivedField<Self>] = &[];

    /// Checks the rules that involve several fields, or the record's `id`.
    fn validate(&self, _id: &str) -> ApiResult<()> {
        Ok(())
    }
}

/// A JSON field name and the function that computes its value.
type DerivedField<T> = (&'static str, fn(&T) -> Value);

/// Validates `json` and returns it with its derived fields set. Unknown fields pass through, so a
/// newer app loses nothing on an older server.
pub(super) fn prepare_record_data(
    record_type: RecordType,
    id: &str,
    json: &RawValue,
) -> ApiResult<Value> {
    let data = parse_storable_json(json)?;
    match record_type {
        RecordType::Vehicle => apply_rules::<Vehicle>(id, data),
        RecordType::Inspection => apply_rules::<Inspection>(id, data),
        RecordType::RollCall => apply_rules::<RollCall>(id, data),
        RecordType::WorkReport => apply_rules::<WorkReport>(id, data),
        RecordType::RouteTemplate => apply_rules::<RouteTemplate>(id, data),
        RecordType::Accident => apply_rules::<Accident>(id, data),
        RecordType::ExpiryItem => apply_rules::<ExpiryItem>(id, data),
        RecordType::ReminderRule => apply_rules::<ReminderRule>(id, data),
    }
}

fn apply_rules<T: RecordRules>(id: &str, mut data: Value) -> ApiResult<Value> {
    let fields = data
        .as_object_mut()
        .ok_or_else(|| ApiError::invalid_field("data", "data must be an object"))?;
    for (name, _) in T::DERIVED_FIELDS {
        fields.remove(*name);
    }
    let record: T = deserialize_validated(&data)?;
    record.validate(id)?;
    for (name, compute_value) in T::DERIVED_FIELDS {
        data[name] = compute_value(&record);
    }
    Ok(data)
}

/// The schema of any record's `data`.
pub struct RecordData;

impl ToSchema for RecordData {}

impl PartialSchema for RecordData {
    // A derived schema would be `oneOf`, but with unknown fields one object can match two types.
    fn schema() -> RefOr<Schema> {
        let names = [
            Vehicle::name(),
            Inspection::name(),
            RollCall::name(),
            WorkReport::name(),
            RouteTemplate::name(),
            Accident::name(),
            ExpiryItem::name(),
            ReminderRule::name(),
        ];
        let references = names.into_iter().map(Ref::from_schema_name);
        Schema::AnyOf(
            references
                .fold(AnyOfBuilder::new(), AnyOfBuilder::item)
                .build(),
        )
        .into()
    }
}
