use chrono::NaiveDate;
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;

use super::fields::{DriverName, Instant, Meter, Plate, RecordDate, RecordId};
use super::{DerivedField, RecordRules};
use crate::error::{ApiError, ApiResult};
use crate::validation::ensure_field;

const RETENTION_YEARS: u32 = 1;

#[derive(Deserialize, ToSchema)]
#[schema(maximum = 99_999_999)]
pub struct Yen(pub u32);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExpenseCategory {
    Fuel,
    Toll,
    Parking,
    Other,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Expense {
    pub category: ExpenseCategory,
    pub amount_yen: Yen,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SegmentKind {
    Drive,
    Rest,
}

#[derive(Deserialize, ToSchema)]
pub struct Segment {
    pub kind: SegmentKind,
    pub start: Instant,
    /// Null while the segment is running.
    pub end: Option<Instant>,
    #[schema(max_length = 100)]
    pub location: Option<String>,
}

impl Segment {
    fn starts_before_end_of(&self, other: &Self) -> bool {
        other.end.is_none_or(|end| self.start < end)
    }

    fn overlaps(&self, other: &Self) -> bool {
        self.starts_before_end_of(other) && other.starts_before_end_of(self)
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WorkReport {
    pub vehicle_id: RecordId,
    pub date: RecordDate,
    pub start_meter: Option<Meter>,
    /// Null while the report is in progress.
    pub end_meter: Option<Meter>,
    /// Derived by the server. Null while the report is in progress.
    pub distance_km: Option<u32>,
    #[schema(maximum = 99_999)]
    pub deliveries: u32,
    pub sales_yen: Yen,
    #[schema(max_items = 50)]
    pub expenses: Vec<Expense>,
    #[schema(max_length = 1000)]
    pub route_text: Option<String>,
    pub template_id: Option<RecordId>,
    /// In any order. Segments may touch but not overlap.
    #[schema(max_items = 200)]
    pub segments: Vec<Segment>,
    pub started_at: Option<Instant>,
    pub ended_at: Option<Instant>,
    #[schema(max_length = 200)]
    pub start_location: Option<String>,
    #[schema(max_length = 200)]
    pub end_location: Option<String>,
    #[schema(max_length = 4000)]
    pub note: Option<String>,
    /// Derived by the server.
    #[schema(nullable = false)]
    pub retain_until: Option<NaiveDate>,
    pub driver_name: Option<DriverName>,
    pub plate: Option<Plate>,
    pub created_at: Option<Instant>,
}

impl WorkReport {
    fn compute_distance_km(&self) -> Option<u32> {
        self.end_meter?.0.checked_sub(self.start_meter?.0)
    }

    fn validate_meters(&self) -> ApiResult<()> {
        match (self.start_meter, self.end_meter) {
            (None, Some(_)) => Err(ApiError::invalid_field(
                "startMeter",
                "startMeter is required if endMeter is set",
            )),
            (Some(start), Some(end)) => {
                ensure_field(start.0 <= end.0, "endMeter", "endMeter is below startMeter")
            }
            (_, None) => Ok(()),
        }
    }

    fn validate_segments(&self) -> ApiResult<()> {
        for (index, segment) in self.segments.iter().enumerate() {
            if segment.end.is_some_and(|end| end < segment.start) {
                return Err(ApiError::invalid_field(
                    format!("segments[{index}].end"),
                    "end is before start",
                ));
            }
            let has_overlap = self.segments[..index]
                .iter()
                .any(|other| segment.overlaps(other));
            ensure_field(!has_overlap, "segments", "segments overlap")?;
        }
        Ok(())
    }
}

impl RecordRules for WorkReport {
    const DERIVED_FIELDS: &[DerivedField<Self>] = &[
        ("distanceKm", |report| json!(report.compute_distance_km())),
        ("retainUntil", |report| {
            json!(report.date.add_years(RETENTION_YEARS))
        }),
    ];

    fn validate(&self, _id: &str) -> ApiResult<()> {
        self.validate_meters()?;
        self.validate_segments()?;
        let is_ordered = self
            .started_at
            .zip(self.ended_at)
            .is_none_or(|(start, end)| start <= end);
        ensure_field(is_ordered, "endedAt", "endedAt is before startedAt")
    }
}
