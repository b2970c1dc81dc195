//! Sign-in and account bodies. Those that hold a secret do not implement `Debug`.

use lettre::Address;
use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use uuid::Uuid;
use validator::Validate;

use super::error::ErrorDetail;
use super::limits::{EMAIL, MAX_LINE_LENGTH, MIN_PASSWORD_LENGTH};
use super::team::ReceivedInvitation;
use super::timestamp::Timestamp;
use super::validation::validate_single_line;
use super::workspace::WorkspaceSummary;

/// Returns the trimmed, lower-case address that identifies an account.
pub fn parse_email(text: &str) -> Result<Address, ErrorDetail> {
    let normalized = text.trim().to_lowercase();
    let address = normalized.parse().ok().filter(|_| EMAIL.is_match(&normalized));
    address.ok_or_else(|| ErrorDetail::invalid_field("email", "must be an e-mail address"))
}

#[derive(Debug, Deserialize, Validate, JsonSchema)]
pub struct MagicLinkRequest {
    #[validate(length(max = MAX_LINE_LENGTH))]
    pub email: String,
    /// The mail's language tag. Languages other than `nl` and `pt` get English.
    pub language: Option<String>,
}

/// Either `token`, from the link, or `email` with the six-digit `code`.
#[derive(Deserialize, Validate, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct VerifyMagicLinkRequest {
    pub token: Option<String>,
    #[validate(length(max = MAX_LINE_LENGTH))]
    pub email: Option<String>,
    pub code: Option<String>,
    #[validate(length(max = MAX_LINE_LENGTH), custom(function = validate_single_line))]
    pub device_name: Option<String>,
}

#[derive(Deserialize, Validate, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoginRequest {
    #[validate(length(max = MAX_LINE_LENGTH))]
    pub email: String,
    pub password: String,
    #[validate(length(max = MAX_LINE_LENGTH), custom(function = validate_single_line))]
    pub device_name: Option<String>,
}

#[derive(Deserialize, Validate, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetPasswordRequest {
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_LINE_LENGTH))]
    pub password: String,
    /// Required, except for 15 minutes after signing in with a magic link.
    pub current_password: Option<String>,
}

#[derive(Debug, Serialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub has_password: bool,
}

/// The signed-in user, with their workspaces and open invitations.
#[derive(Debug, Serialize, JsonSchema)]
pub struct Account {
    pub user: User,
    pub workspaces: Vec<WorkspaceSummary>,
    pub invitations: Vec<ReceivedInvitation>,
}

/// A new session's bearer token, with its account.
#[derive(Serialize, JsonSchema)]
pub struct SignInResponse {
    pub token: String,
    #[serde(flatten)]
    pub account: Account,
}

#[derive(Debug, Serialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub id: Uuid,
    pub device_name: Option<String>,
    pub created_at: Timestamp,
    /// Accurate to a minute.
    pub last_used_at: Timestamp,
    /// Whether this is the session that made the request.
    pub is_current: bool,
}

/// The current session first, then by last use.
#[derive(Debug, Serialize, JsonSchema)]
pub struct SessionList {
    pub sessions: Vec<Session>,
}
