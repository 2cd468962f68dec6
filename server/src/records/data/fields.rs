//! Field types that several records share.

use chrono::{DateTime, FixedOffset, Months, NaiveDate};
use serde::Deserialize;
use utoipa::ToSchema;

const JAPAN_OFFSET: FixedOffset = FixedOffset::east_opt(9 * 60 * 60).unwrap();

/// The lower-case UUID of another record.
#[derive(Deserialize, ToSchema)]
#[schema(pattern = "^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
pub struct RecordId(pub String);

/// A date in Japan time, with a year from 2000 to 2999.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[schema(pattern = "^2[0-9]{3}-[0-9]{2}-[0-9]{2}$")]
pub struct RecordDate(pub NaiveDate);

impl RecordDate {
    /// 29 February becomes 28 February in a common year.
    pub fn add_years(self, year_count: u32) -> NaiveDate {
        self.0 + Months::new(12 * year_count)
    }
}

/// An RFC 3339 time, with a year from 2000 to 2999.
#[derive(Clone, Copy, Deserialize, Eq, Ord, PartialEq, PartialOrd, ToSchema)]
#[schema(
    pattern = r"^2[0-9]{3}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-5][0-9](\.[0-9]+)?(Z|[+-][0-9]{2}:[0-9]{2})$"
)]
pub struct Instant(DateTime<FixedOffset>);

impl Instant {
    pub fn to_japan_date(self) -> RecordDate {
        RecordDate(self.0.with_timezone(&JAPAN_OFFSET).date_naive())
    }
}

/// An odometer reading in kilometres.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[schema(maximum = 9_999_999)]
pub struct Meter(pub u32);

/// The driver's name when the record was first saved.
#[derive(Deserialize, ToSchema)]
#[schema(max_length = 100)]
pub struct DriverName(pub String);

/// The vehicle's plate when the record was first saved.
#[derive(Deserialize, ToSchema)]
#[schema(max_length = 40)]
pub struct Plate(pub String);
