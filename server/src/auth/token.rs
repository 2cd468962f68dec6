use axum::extract::FromRequestParts;
use axum::http::{HeaderMap, header::AUTHORIZATION, request::Parts};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;

/// The claims of a correctly signed token, whose session may be expired or revoked. Extract
/// `Session` instead, unless the handler's own query calls the SQL function `require_session`.
#[derive(Clone, Copy, Deserialize, Serialize)]
pub struct TokenClaims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &[u8]) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // A token has no `exp`: its row in `sessions` expires, and use extends it.
        validation.set_required_spec_claims(&["sub"]);
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub fn sign_token(&self, claims: TokenClaims) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &claims,
            &self.encoding_key,
        )?)
    }

    pub fn verify_token(&self, token: &str) -> ApiResult<TokenClaims> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|token| token.claims)
            .map_err(|_| ApiError::Unauthorized)
    }
}

pub fn get_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let (scheme, token) = headers.get(AUTHORIZATION)?.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}

impl FromRequestParts<SharedState> for TokenClaims {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let token = get_bearer_token(&parts.headers).ok_or(ApiError::Unauthorized)?;
        state.token_keys.verify_token(token)
    }
}
