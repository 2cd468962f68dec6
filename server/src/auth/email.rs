use lettre::Address;
use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

const MAX_ADDRESS_BYTES: usize = 254;

/// An e-mail address. The server applies NFKC, trims it and converts it to lower case.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, examples("driver@example.com"))]
pub struct EmailAddress(Address);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn into_address(self) -> Address {
        self.0
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = &'static str;

    fn try_from(input: String) -> Result<Self, Self::Error> {
        let normalized = input.nfkc().collect::<String>().trim().to_lowercase();
        match normalized.parse() {
            Ok(address) if normalized.len() <= MAX_ADDRESS_BYTES => Ok(Self(address)),
            _ => Err("email is not a valid e-mail address"),
        }
    }
}
