//! Checks that the audit trail is intact, and that replaying it yields exactly the stored records.

use anyhow::Context;
use futures_util::TryStreamExt;
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::db;
use crate::db::record_histories::RecordHistory;
use crate::error::ApiResult;
use crate::models::audit::{Conflicts, RawJson, select_applied_values};
use crate::models::record::{FieldTimestamps, Fields, Record, RecordKey, Revision};
use crate::models::timestamp::Timestamp;
use crate::models::verification::{AuditVerification, RecordIdentifier, VerificationFailure};
use crate::state::AppState;

/// Each verification occupies a database connection, for minutes in a large workspace.
pub const MAX_CONCURRENT_VERIFICATIONS: usize = 2;

pub async fn verify_audit_trail(
    state: &AppState,
    workspace_id: Uuid,
) -> ApiResult<AuditVerification> {
    let semaphore = state.verification_semaphore.clone();
    let permit = semaphore.acquire_owned().await.context("the semaphore is closed")?;
    let pool = state.pool.clone();
    // The task holds the permit, because a query keeps running when its request is cancelled.
    let task = tokio::spawn(async move {
        let _permit = permit;
        verify_snapshot(&pool, workspace_id).await
    });
    Ok(task.await.context("the verification task failed")??)
}

async fn verify_snapshot(pool: &PgPool, workspace_id: Uuid) -> sqlx::Result<AuditVerification> {
    let mut transaction = db::begin_verification_snapshot(pool).await?;
    let entry_count = db::audit_entries::count_entries(&mut *transaction, workspace_id).await?;
    let (first_invalid_sequence, chain_failure) =
        find_invalid_entry(&mut transaction, workspace_id).await?.unzip();
    let (first_invalid_record, record_failure) = match chain_failure {
        Some(_) => (None, None),
        None => find_invalid_record(&mut transaction, workspace_id).await?.unzip(),
    };
    transaction.commit().await?;

    let reason = chain_failure.or(record_failure);
    Ok(AuditVerification {
        valid: reason.is_none(),
        entry_count,
        first_invalid_sequence,
        first_invalid_record,
        reason,
    })
}

async fn find_invalid_entry(
    connection: &mut PgConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Option<(i64, VerificationFailure)>> {
    let head = db::workspaces::get_trail_head(&mut *connection, workspace_id).await?;
    let mut entries =
        db::audit_entries::stream_entries(connection, workspace_id, i64::MIN..=i64::MAX);
    let (mut sequence, mut previous_hash) = (0, String::new());

    while let Some(mut entry) = entries.try_next().await? {
        sequence += 1;
        if entry.sequence > sequence {
            return Ok(Some((sequence, VerificationFailure::EntryMissing)));
        }
        let stored_hash = entry.hash.clone();
        let is_intact = entry.update_hash(&previous_hash).is_ok() && entry.hash == stored_hash;
        if !is_intact || entry.sequence < sequence {
            return Ok(Some((entry.sequence, VerificationFailure::EntryAltered)));
        }
        previous_hash = stored_hash;
    }

    if sequence < head.sequence {
        return Ok(Some((sequence + 1, VerificationFailure::EntryMissing)));
    }
    if sequence > head.sequence {
        return Ok(Some((head.sequence + 1, VerificationFailure::HeadMismatch)));
    }
    Ok((previous_hash != head.hash).then_some((sequence, VerificationFailure::HeadMismatch)))
}

async fn find_invalid_record(
    connection: &mut PgConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Option<(RecordIdentifier, VerificationFailure)>> {
    let mut histories = db::record_histories::stream_histories(connection, workspace_id);
    while let Some(history) = histories.try_next().await? {
        if let Err(failure) = check_history(&history) {
            let record = RecordIdentifier { entity_type: history.entity_type, id: history.id };
            return Ok(Some((record, failure)));
        }
    }
    Ok(None)
}

fn check_history(history: &RecordHistory) -> Result<(), VerificationFailure> {
    let stored_row = history.stored_row.as_ref().ok_or(VerificationFailure::RecordMissing)?;
    let entries = history.entries.as_ref().ok_or(VerificationFailure::RecordUnaudited)?;
    let entity_type =
        history.entity_type.parse().map_err(|_| VerificationFailure::RecordAltered)?;
    let key = RecordKey { entity_type, id: history.id };
    match (parse_stored_row(key, stored_row), replay_entries(key, entries)) {
        (Some(stored), Some(replayed)) if stored == replayed => Ok(()),
        _ => Err(VerificationFailure::RecordAltered),
    }
}

fn parse_stored_row(key: RecordKey, stored_row: &RawJson) -> Option<RecordRow> {
    let mut row: RecordRow = serde_json::from_str(stored_row.get()).ok()?;
    key.entity_type.definition().add_missing_fields(&mut row.fields);
    Some(row)
}

/// Returns `None` when the entries are not ones that the merge could have written.
fn replay_entries(key: RecordKey, entries: &RawJson) -> Option<RecordRow> {
    let entries: Vec<EntryRow> = serde_json::from_str(entries.get()).ok()?;
    let mut revisions = entries.iter().map(EntryRow::to_revision);
    let created = Record::new(key, revisions.next()?);
    Some(revisions.fold(created, Record::apply_revision).into())
}

/// The columns of `audit_entries` that determine a record.
#[derive(Deserialize)]
struct EntryRow {
    sequence: i64,
    new_values: Fields,
    conflicts: Conflicts,
    at: Timestamp,
    user_id: Option<Uuid>,
    source_app: String,
}

impl EntryRow {
    fn to_revision(&self) -> Revision<'_> {
        Revision {
            applied_values: select_applied_values(&self.new_values, &self.conflicts),
            sequence: self.sequence,
            at: self.at,
            user_id: self.user_id,
            source_app: &self.source_app,
        }
    }
}

/// Every column of `records` outside its primary key.
#[derive(PartialEq, Deserialize)]
struct RecordRow {
    fields: Fields,
    field_timestamps: FieldTimestamps,
    normalized_code: Option<String>,
    sequence: i64,
    created_at: Timestamp,
    updated_at: Timestamp,
    updated_by: Option<Uuid>,
    source_app: String,
}

impl From<Record> for RecordRow {
    fn from(record: Record) -> Self {
        Self {
            normalized_code: record.reserved_code(),
            fields: record.fields,
            field_timestamps: record.field_timestamps,
            sequence: record.sequence,
            created_at: record.created_at,
            updated_at: record.updated_at,
            updated_by: record.updated_by,
            source_app: record.source_app,
        }
    }
}
