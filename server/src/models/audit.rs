use std::collections::BTreeMap;

use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use serde_json::Value;
use serde_json::value::{RawValue, to_raw_value};
use sha2::{Digest, Sha256};
use sqlx::types::Json;
use uuid::Uuid;

use super::change::Action;
use super::record::{Fields, build_fields_schema, build_scalar_schema};
use super::timestamp::Timestamp;

/// JSON text that passes between PostgreSQL and the response without being parsed.
pub type RawJson = Json<Box<RawValue>>;
pub type Conflicts = BTreeMap<String, Conflict>;
pub type RecordLabels = BTreeMap<Uuid, RecordLabel>;

pub fn to_raw_json(value: &impl Serialize) -> RawJson {
    Json(to_raw_value(value).expect("audit values are maps with string keys"))
}

/// An accepted change, with what the server recorded about it.
#[derive(Debug, Serialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEntry {
    pub id: Uuid,
    /// An `EntityType`, or `workspace`, `member` or `appToken`.
    pub entity_type: String,
    pub entity_id: Uuid,
    pub action: Action,
    #[schemars(schema_with = "build_fields_schema")]
    pub old_values: RawJson,
    #[schemars(schema_with = "build_fields_schema")]
    pub new_values: RawJson,
    /// The change's timestamp, clamped to `receivedAt`.
    pub at: Timestamp,
    pub source_app: String,
    /// 1, 2, 3… per workspace, without gaps.
    pub sequence: i64,
    /// The same record's previous entry; null for its first.
    pub previous_sequence: Option<i64>,
    /// Null for an app token.
    pub user_id: Option<Uuid>,
    /// The member's display name, or the app token's name.
    pub user_name: String,
    /// Null for a signed-in user.
    pub app_token_id: Option<Uuid>,
    pub received_at: Timestamp,
    /// By id: the names that the record and each referenced record had then.
    #[schemars(with = "BTreeMap<String, RecordLabel>")]
    pub record_labels: RawJson,
    /// By field: every superseded field, and every field that differed from `oldValues`.
    #[schemars(with = "Conflicts")]
    pub conflicts: RawJson,
    /// Another app wrote master data or settings in centralized mode.
    pub flagged: bool,
    /// SHA-256 of the previous entry's `hash` and the RFC 8785 form of this entry without `hash`.
    #[serde(skip_serializing_if = "String::is_empty")]
    pub hash: String,
}

impl AuditEntry {
    /// Sets `hash` from `previous_hash` and every other field.
    pub fn update_hash(&mut self, previous_hash: &str) -> serde_json::Result<()> {
        // An empty hash is left out of the JSON.
        self.hash.clear();
        let canonical_json = serde_jcs::to_vec(self)?;
        let digest = Sha256::new_with_prefix(previous_hash).chain_update(canonical_json).finalize();
        self.hash = hex::encode(digest);
        Ok(())
    }
}

/// Identifies an entry and, through its hash, all the entries before it.
#[derive(Debug, Default, PartialEq, Eq)]
pub struct ChainLink {
    pub sequence: i64,
    pub hash: String,
}

/// The newest position of a workspace's audit trail, as the workspace row holds it.
#[derive(Debug)]
pub struct TrailHead {
    pub sequence: i64,
    pub hash: String,
    /// The later of the clock and the time of the workspace's last write.
    pub server_time: Timestamp,
}

impl TrailHead {
    pub fn new(sequence: i64, hash: String, last_received_at: Timestamp) -> Self {
        Self { sequence, hash, server_time: Timestamp::now().max(last_received_at) }
    }

    pub fn next_sequence(&self) -> i64 {
        self.sequence + 1
    }

    /// Hashes `entry` onto the chain and makes it the head.
    pub fn append_entry(&mut self, mut entry: AuditEntry) -> AuditEntry {
        entry.update_hash(&self.hash).expect("validated values have a canonical JSON form");
        self.sequence = entry.sequence;
        self.hash.clone_from(&entry.hash);
        entry
    }
}

#[derive(Debug, Serialize, JsonSchema)]
pub struct RecordLabel {
    pub name: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub hex: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub code: Option<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
#[schemars(inline)]
pub enum ConflictOutcome {
    Applied,
    Superseded,
}

#[derive(Debug, Serialize, Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conflict {
    pub outcome: ConflictOutcome,
    /// The field's value when the change arrived.
    #[schemars(schema_with = "build_scalar_schema")]
    pub stored_value: Value,
}

/// Returns `new_values` without the fields that `conflicts` marks as superseded.
pub fn select_applied_values(new_values: &Fields, conflicts: &Conflicts) -> Fields {
    let mut applied_values = new_values.clone();
    applied_values.retain(|field, _| {
        conflicts.get(field).is_none_or(|conflict| conflict.outcome == ConflictOutcome::Applied)
    });
    applied_values
}
