//! The parts of the OpenAPI document that no single handler owns.

use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};
use utoipa::{Modify, OpenApi, ToSchema};

use crate::error::ErrorBody;
use crate::records::data::{self, RecordType};

#[derive(OpenApi)]
#[openapi(
    info(title = "Keiroku API"),
    components(schemas(
        ErrorBody,
        RecordType,
        data::Vehicle,
        data::Inspection,
        data::RollCall,
        data::WorkReport,
        data::RouteTemplate,
        data::Accident,
        data::ExpiryItem,
        data::ReminderRule,
    )),
    modifiers(&BearerAuthentication),
    security(("bearer" = [])),
)]
pub struct ApiDocument;

struct BearerAuthentication;

impl Modify for BearerAuthentication {
    fn modify(&self, document: &mut openapi::OpenApi) {
        let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
        document
            .components
            .get_or_insert_default()
            .add_security_scheme("bearer", scheme);
    }
}

/// Declares `ErrorBody` as the 4XX and 5XX response of every operation.
pub fn add_error_responses(document: &mut openapi::OpenApi) {
    let response = ResponseBuilder::new()
        .description("An error, identified by `code`")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name(ErrorBody::name()))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.put,
            &mut path.post,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            for status_range in ["4XX", "5XX"] {
                operation
                    .responses
                    .responses
                    .insert(status_range.into(), response.clone().into());
            }
        }
    }
}
