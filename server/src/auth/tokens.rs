//! Device tokens and camera tokens: JWTs without expiry, told apart by their audience.

use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ErrorCode, Result};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Audience {
    Phone,
    Camera,
}

#[derive(Serialize, Deserialize)]
struct Claims {
    aud: Audience,
    /// The camera's ID.
    sub: Uuid,
    /// `links.id` in a device token, `cameras.token_id` in a camera token.
    jti: Uuid,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &str) -> jsonwebtoken::errors::Result<Self> {
        // `verify_token` compares the audience itself, and the database decides on revocation.
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        validation.validate_aud = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn sign_token(
        &self,
        audience: Audience,
        camera_id: Uuid,
        token_id: Uuid,
    ) -> Result<String> {
        let claims = Claims { aud: audience, sub: camera_id, jti: token_id };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    /// Returns the token's ID if this relay signed it for `audience` and `camera_id`.
    pub fn verify_token(&self, token: &str, audience: Audience, camera_id: Uuid) -> Result<Uuid> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .ok()
            .map(|data| data.claims)
            .filter(|claims| claims.aud == audience && claims.sub == camera_id)
            .map(|claims| claims.jti)
            .ok_or_else(|| {
                ApiError::new(ErrorCode::InvalidToken, "token is not valid for this route")
            })
    }
}
