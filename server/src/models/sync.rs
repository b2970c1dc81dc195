use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::audit::AuditEntry;
use super::error::ErrorDetail;
use super::record::PulledRecord;
use super::timestamp::Timestamp;
use super::workspace::WorkspaceSummary;

/// At most 1,000 changes of at most 256 KB each, merged in order.
#[derive(Debug, Deserialize, JsonSchema)]
#[schemars(rename = "PushRequest")]
pub struct PushRequest<T> {
    pub changes: Vec<T>,
}

/// One result per change, in the order of the request.
#[derive(Debug, Serialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushResponse {
    pub results: Vec<ChangeResult>,
    pub server_time: Timestamp,
}

#[derive(Debug, Serialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
#[schemars(inline)]
pub enum ChangeStatus {
    Accepted,
    Rejected,
}

#[derive(Debug, Serialize, JsonSchema)]
pub struct ChangeResult {
    /// Null when the change's `id` is unreadable.
    pub id: Option<Uuid>,
    pub status: ChangeStatus,
    /// Present when `status` is `rejected`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub error: Option<ErrorDetail>,
}

pub type ChangeOutcome = Result<(), ErrorDetail>;

impl ChangeResult {
    pub fn new(id: Option<Uuid>, outcome: ChangeOutcome) -> Self {
        let status = if outcome.is_ok() { ChangeStatus::Accepted } else { ChangeStatus::Rejected };
        Self { id, status, error: outcome.err() }
    }
}

#[derive(Debug, Deserialize, JsonSchema)]
pub struct PullQuery {
    /// The `cursor` of the previous page; omitted on the first sync.
    pub since: Option<String>,
}

/// At most 500 items: changed records first, and audit entries once the records are complete.
#[derive(Debug, Serialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct PullResponse {
    pub records: Vec<PulledRecord>,
    pub audit_entries: Vec<AuditEntry>,
    pub cursor: String,
    pub has_more: bool,
    /// False once every record up to `latestSequence` has been sent.
    pub has_more_records: bool,
    /// The sequence of the workspace's newest audit entry.
    pub latest_sequence: i64,
    pub server_time: Timestamp,
    /// The caller's current membership; null for an app token.
    pub workspace: Option<WorkspaceSummary>,
}

/// The first message that a client sends on the live connection.
#[derive(Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveCredentials {
    pub token: String,
    pub workspace_id: Uuid,
}

/// The only message that the server sends on the live connection.
#[derive(Debug, Serialize, JsonSchema)]
pub struct LiveNotification {
    /// The sequence of the workspace's newest audit entry.
    pub sequence: i64,
}
