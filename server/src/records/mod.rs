pub mod data;
mod key;
mod revisions;
mod write;

use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use self::data::{RecordData, RecordType};
use crate::state::SharedState;

pub(crate) fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(write::put_record, write::delete_record))
        .routes(routes!(revisions::list_revisions))
}

/// The current state of a record.
// Only a schema: sync/pull_page.sql builds this JSON.
#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct SyncRecord {
    pub r#type: RecordType,
    pub id: String,
    pub version: i64,
    /// Epoch milliseconds on the writer's clock.
    pub updated_at: i64,
    pub mutation_id: Uuid,
    /// Whether two sessions changed the record independently.
    pub has_conflict: bool,
    /// Null for a deleted record.
    #[schema(required)]
    pub data: Option<RecordData>,
}
