//! Generates, hashes and signs tokens. No secret is stored in a form that can be used to sign in.

use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use uuid::Uuid;

/// Returns 256 random bits in hexadecimal.
pub fn generate_token() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}

pub fn generate_code() -> String {
    format!("{:06}", rand::random_range(0..1_000_000))
}

pub fn hash_token(token: &str) -> [u8; 32] {
    Sha256::digest(token).into()
}

#[derive(Serialize, Deserialize)]
struct SessionClaims {
    #[serde(rename = "sid")]
    session_id: Uuid,
}

/// Signs session tokens and hashes sign-in codes with `JWT_SECRET`.
pub struct Signer {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    code_mac: Hmac<Sha256>,
}

impl Signer {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        // Tokens have no `exp` claim: the session row holds the expiry, which moves with use.
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
            code_mac: Hmac::<Sha256>::new_from_slice(secret.as_bytes())?
                .chain_update("sign-in code:"),
        })
    }

    pub fn sign_session_token(&self, session_id: Uuid) -> anyhow::Result<String> {
        let claims = SessionClaims { session_id };
        Ok(jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)?)
    }

    pub fn read_session_id(&self, token: &str) -> Option<Uuid> {
        let decoded =
            jsonwebtoken::decode::<SessionClaims>(token, &self.decoding_key, &self.validation);
        decoded.ok().map(|token| token.claims.session_id)
    }

    /// Uses a key, because an unkeyed hash of six digits is reversed by trying them all.
    pub fn hash_code(&self, email: &str, code: &str) -> [u8; 32] {
        self.code_mac.clone().chain_update(format!("{email}:{code}")).finalize().into_bytes().into()
    }
}
