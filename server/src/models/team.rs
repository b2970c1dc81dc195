use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use uuid::Uuid;
use validator::Validate;

use super::limits::{MAX_LINE_LENGTH, MAX_NAME_LENGTH, NOT_BLANK};
use super::timestamp::Timestamp;
use super::validation::validate_single_line;
use super::workspace::Role;

#[derive(Debug, Clone, Serialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub user_id: Uuid,
    pub email: String,
    pub display_name: String,
    pub role: Role,
    pub joined_at: Timestamp,
}

/// The current members, by display name.
#[derive(Debug, Serialize, JsonSchema)]
pub struct MemberList {
    pub members: Vec<Member>,
}

/// An omitted field keeps its value.
#[derive(Debug, Deserialize, Validate, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateMemberRequest {
    #[validate(length(min = 1, max = MAX_NAME_LENGTH), regex(path = *NOT_BLANK))]
    #[validate(custom(function = validate_single_line))]
    pub display_name: Option<String>,
    pub role: Option<Role>,
}

/// An open invitation, as the workspace's admins see it.
#[derive(Debug, Serialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invitation {
    pub id: Uuid,
    pub email: String,
    pub role: Role,
    pub invited_by_name: String,
    pub created_at: Timestamp,
    pub expires_at: Timestamp,
}

/// The open invitations, newest first.
#[derive(Debug, Serialize, JsonSchema)]
pub struct InvitationList {
    pub invitations: Vec<Invitation>,
}

/// An open invitation, as its recipient sees it.
#[derive(Debug, Serialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceivedInvitation {
    pub id: Uuid,
    pub workspace_name: String,
    pub role: Role,
    pub invited_by_name: String,
}

#[derive(Debug, Deserialize, Validate, JsonSchema)]
pub struct CreateInvitationRequest {
    #[validate(length(max = MAX_LINE_LENGTH))]
    pub email: String,
    pub role: Role,
    /// The mail's language tag. Defaults to the workspace's language setting, then to English.
    pub language: Option<String>,
}

#[derive(Debug, Deserialize, Validate, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcceptInvitationRequest {
    #[validate(length(min = 1, max = MAX_NAME_LENGTH), regex(path = *NOT_BLANK))]
    #[validate(custom(function = validate_single_line))]
    pub display_name: String,
}
