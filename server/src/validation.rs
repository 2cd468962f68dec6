//! Validates JSON against the OpenAPI document, so that each limit is declared once: in a
//! `#[schema]` attribute.

use std::collections::HashMap;
use std::sync::LazyLock;

use jsonschema::error::ValidationErrorKind;
use jsonschema::paths::LocationSegment;
use jsonschema::{ValidationError, Validator};
use serde::de::DeserializeOwned;
use serde_json::{Value, json, value::RawValue};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::router::build_openapi;

static VALIDATORS_BY_SCHEMA_NAME: LazyLock<HashMap<String, Validator>> = LazyLock::new(|| {
    let components = build_openapi().components.unwrap_or_default();
    let build_validator = |name: &String| {
        let schema =
            json!({ "$ref": format!("#/components/schemas/{name}"), "components": components });
        let validator = jsonschema::draft202012::options()
            .should_validate_formats(true)
            .build(&schema)
            .expect("utoipa generates valid JSON Schema");
        (name.clone(), validator)
    };
    components.schemas.keys().map(build_validator).collect()
});

/// Parses `json`, rejecting what `jsonb` cannot hold: U+0000 and unpaired surrogates.
pub fn parse_storable_json(json: &RawValue) -> ApiResult<Value> {
    // `json` is well-formed, so this fails only for a surrogate, an overflow or excessive nesting.
    let value =
        serde_path_to_error::deserialize(&mut serde_json::Deserializer::from_str(json.get()))?;
    match find_null_character(&value) {
        Some(path) => Err(ApiError::invalid_field(
            path.trim_start_matches('.'),
            "text contains U+0000",
        )),
        None => Ok(value),
    }
}

pub fn deserialize_validated<T: DeserializeOwned + ToSchema>(value: &Value) -> ApiResult<T> {
    VALIDATORS_BY_SCHEMA_NAME[T::name().as_ref()]
        .validate(value)
        // Masking keeps the value, which may be a password, out of the message.
        .map_err(|error| {
            ApiError::invalid_field(get_field_path(&error), error.masked().to_string())
        })?;
    Ok(serde_path_to_error::deserialize(value)?)
}

/// Fails with a 422 for `field` unless `is_valid`.
pub fn ensure_field(is_valid: bool, field: &str, message: &str) -> ApiResult<()> {
    if is_valid {
        Ok(())
    } else {
        Err(ApiError::invalid_field(field, message))
    }
}

impl From<serde_path_to_error::Error<serde_json::Error>> for ApiError {
    fn from(error: serde_path_to_error::Error<serde_json::Error>) -> Self {
        let path = error.path().to_string();
        Self::invalid_field(path.trim_start_matches('.'), error.inner().to_string())
    }
}

/// Returns the path of the first key or string that contains U+0000, such as `.items[0].note`.
fn find_null_character(value: &Value) -> Option<String> {
    match value {
        Value::String(text) => text.contains('\0').then(String::new),
        Value::Array(items) => items.iter().enumerate().find_map(|(index, item)| {
            find_null_character(item).map(|path| format!("[{index}]{path}"))
        }),
        Value::Object(fields) => fields.iter().find_map(|(key, field)| {
            let path = if key.contains('\0') {
                String::new()
            } else {
                find_null_character(field)?
            };
            Some(format!(".{key}{path}"))
        }),
        _ => None,
    }
}

fn get_field_path(error: &ValidationError) -> String {
    let mut path: String = error
        .instance_path()
        .iter()
        .map(|segment| match segment {
            LocationSegment::Property(name) => format!(".{name}"),
            LocationSegment::Index(index) => format!("[{index}]"),
        })
        .collect();
    if let ValidationErrorKind::Required {
        property: Value::String(name),
    } = error.kind()
    {
        path = format!("{path}.{name}");
    }
    path.trim_start_matches('.').to_owned()
}
