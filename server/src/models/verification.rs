use schemars::JsonSchema;
use serde::Serialize;
use uuid::Uuid;

/// The result of recomputing the hash chain and replaying the audit trail.
#[derive(Debug, Serialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditVerification {
    pub valid: bool,
    pub entry_count: i64,
    /// Set when the hash chain is broken.
    pub first_invalid_sequence: Option<i64>,
    /// Set when the chain is intact, but replaying it does not yield the stored records.
    pub first_invalid_record: Option<RecordIdentifier>,
    /// Null when `valid` is true.
    pub reason: Option<VerificationFailure>,
}

#[derive(Debug, Serialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordIdentifier {
    pub entity_type: String,
    pub id: Uuid,
}

#[derive(Debug, Clone, Copy, Serialize, JsonSchema)]
#[serde(rename_all = "snake_case")]
pub enum VerificationFailure {
    /// No entry has this sequence.
    EntryMissing,
    /// The entry's content or position does not match its hash.
    EntryAltered,
    /// The newest entry is not the one that the workspace row names.
    HeadMismatch,
    /// The record differs from the replay of its entries.
    RecordAltered,
    /// The trail has entries for a record that is not stored.
    RecordMissing,
    /// The record has no entries.
    RecordUnaudited,
}
