use serde_json::value::RawValue;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::load::{load_known_outcomes, load_working_set};
use super::merge::merge_batch;
use super::parse::{SubmittedChange, parse_change};
use crate::db;
use crate::models::caller::Caller;
use crate::models::change::Change;
use crate::models::record::Record;
use crate::models::sync::PushResponse;

pub async fn push_changes(
    pool: &PgPool,
    caller: &Caller,
    changes: Vec<Box<RawValue>>,
) -> sqlx::Result<PushResponse> {
    let changes = changes.into_iter().map(|json| parse_change(&json, caller)).collect();
    let mut transaction = pool.begin().await?;
    let response = apply_changes(&mut transaction, caller, changes).await?;
    transaction.commit().await?;
    Ok(response)
}

/// Locks the workspace, merges `changes` and writes the result. `connection` must be in a
/// transaction.
pub async fn apply_changes(
    connection: &mut PgConnection,
    caller: &Caller,
    changes: Vec<SubmittedChange>,
) -> sqlx::Result<PushResponse> {
    let workspace_id = caller.workspace_id();
    let mut head = db::workspaces::lock_workspace(connection, workspace_id).await?;
    let initial_sequence = head.sequence;

    let change_ids: Vec<Uuid> = changes.iter().filter_map(|change| change.id).collect();
    let known_outcomes = load_known_outcomes(connection, workspace_id, &change_ids).await?;
    let new_changes: Vec<&Change> = changes
        .iter()
        .filter_map(|change| change.content.as_ref().ok())
        .filter(|change| !known_outcomes.contains_key(&change.id))
        .collect();
    let mut working_set = load_working_set(connection, workspace_id, &new_changes).await?;

    let batch = merge_batch(&mut working_set, &mut head, caller, known_outcomes, changes);

    if !batch.new_entries.is_empty() {
        let changed_records: Vec<&Record> =
            working_set.records().filter(|record| record.sequence > initial_sequence).collect();
        db::records::upsert_records(&mut *connection, workspace_id, &changed_records).await?;
        db::audit_entries::insert_entries(&mut *connection, workspace_id, &batch.new_entries)
            .await?;
        db::workspaces::update_trail_head(&mut *connection, workspace_id, &head).await?;
    }
    if !batch.new_rejections.is_empty() {
        db::rejected_changes::insert_rejections(connection, workspace_id, &batch.new_rejections)
            .await?;
    }
    Ok(PushResponse { results: batch.results, server_time: head.server_time })
}
