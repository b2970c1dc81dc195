//! Merges a batch of changes into the working set. Performs no I/O and reads no clock.

use std::collections::HashMap;

use serde::Deserialize;
use uuid::Uuid;

use super::conflicts::find_conflicts;
use super::parse::SubmittedChange;
use super::working_set::WorkingSet;
use crate::models::audit::{
    AuditEntry, Conflicts, RecordLabels, TrailHead, select_applied_values, to_raw_json,
};
use crate::models::caller::Caller;
use crate::models::change::{Action, Change, REGISTRA_SOURCE_APP};
use crate::models::entities::settings::ManagementMode;
use crate::models::error::{ErrorCode, ErrorDetail};
use crate::models::record::{Record, RecordKey, Revision, list_references};
use crate::models::sync::{ChangeOutcome, ChangeResult};

#[derive(Default)]
pub struct MergedBatch {
    pub results: Vec<ChangeResult>,
    pub new_entries: Vec<AuditEntry>,
    pub new_rejections: Vec<(Uuid, ErrorDetail)>,
}

/// A change whose id is in `known_outcomes`, or earlier in `changes`, returns its first outcome.
pub fn merge_batch(
    working_set: &mut WorkingSet,
    head: &mut TrailHead,
    caller: &Caller,
    mut known_outcomes: HashMap<Uuid, ChangeOutcome>,
    changes: Vec<SubmittedChange>,
) -> MergedBatch {
    let mut batch = MergedBatch::default();
    for SubmittedChange { id, content } in changes {
        let Some(id) = id else {
            batch.results.push(ChangeResult::new(None, content.map(drop)));
            continue;
        };
        let outcome = known_outcomes.entry(id).or_insert_with(|| {
            match content.and_then(|change| merge_change(working_set, head, caller, change)) {
                Ok(entry) => {
                    batch.new_entries.push(entry);
                    Ok(())
                }
                Err(error) => {
                    batch.new_rejections.push((id, error.clone()));
                    Err(error)
                }
            }
        });
        batch.results.push(ChangeResult::new(Some(id), outcome.clone()));
    }
    batch
}

/// Leaves `working_set` and `head` unchanged when it rejects the change.
fn merge_change(
    working_set: &mut WorkingSet,
    head: &mut TrailHead,
    caller: &Caller,
    mut change: Change,
) -> Result<AuditEntry, ErrorDetail> {
    // A timestamp in the future would supersede every edit until then.
    change.at = change.at.min(head.server_time);

    let stored = working_set.get_record(change.record_key());
    check_target(stored, &change)?;
    let conflicts = stored.map(|stored| find_conflicts(stored, &change)).unwrap_or_default();
    let revision = Revision {
        applied_values: select_applied_values(&change.new_values, &conflicts),
        sequence: head.next_sequence(),
        at: change.at,
        user_id: caller.user_id(),
        source_app: &change.source_app,
    };
    let merged = match stored {
        Some(stored) => stored.clone().apply_revision(revision),
        None => Record::new(change.record_key(), revision),
    };
    validate_values(&merged, &change, &conflicts)?;
    working_set.check_integrity(&merged)?;

    let entry = AuditEntry {
        id: change.id,
        entity_type: change.entity_type.as_str().to_owned(),
        entity_id: change.entity_id,
        action: change.action,
        old_values: to_raw_json(&change.old_values),
        new_values: to_raw_json(&change.new_values),
        at: change.at,
        source_app: change.source_app.clone(),
        sequence: merged.sequence,
        previous_sequence: stored.map(|stored| stored.sequence),
        user_id: caller.user_id(),
        user_name: caller.display_name().to_owned(),
        app_token_id: caller.app_token_id(),
        received_at: head.server_time,
        record_labels: to_raw_json(&collect_labels(working_set, &change, &merged, &conflicts)),
        conflicts: to_raw_json(&conflicts),
        flagged: violates_centralized_mode(working_set, caller.workspace_id(), &change),
        hash: String::new(),
    };
    working_set.replace_record(merged);
    Ok(head.append_entry(entry))
}

fn check_target(stored: Option<&Record>, change: &Change) -> Result<(), ErrorDetail> {
    match (change.action, stored) {
        (Action::Create, None) => Ok(()),
        (Action::Create, Some(_)) => Err(ErrorDetail::invalid_field("entityId", "already exists")),
        (_, None) => Err(ErrorDetail::new(
            ErrorCode::RecordNotFound,
            "no record has this entityType and entityId",
        )),
        (_, Some(stored))
            if change.entity_type.is_related() && stored.source_app != change.source_app =>
        {
            Err(ErrorDetail::forbidden(
                "only the sourceApp that created a quote or invoice can change it",
            ))
        }
        (_, Some(_)) => Ok(()),
    }
}

fn validate_values(
    merged: &Record,
    change: &Change,
    conflicts: &Conflicts,
) -> Result<(), ErrorDetail> {
    let definition = change.entity_type.definition();
    // A superseded value is not in `merged`, but clients still read it from the audit entry.
    if !conflicts.is_empty() {
        let mut submitted_fields = merged.fields.clone();
        submitted_fields.extend(change.new_values.clone());
        (definition.check_types)(&submitted_fields)?;
    }
    (definition.validate_fields)(&merged.fields)?;
    // Old and superseded values bypass the model's limits, and every device stores the entry.
    definition.check_text_lengths(&change.old_values)?;
    definition.check_text_lengths(&change.new_values)
}

/// Labels the record, and each record that the entry's values or conflicts refer to.
fn collect_labels(
    working_set: &WorkingSet,
    change: &Change,
    merged: &Record,
    conflicts: &Conflicts,
) -> RecordLabels {
    let conflicting_references = working_set
        .get_record(merged.key)
        .into_iter()
        .flat_map(|stored| list_references(change.entity_type, &stored.fields))
        .filter(|(field, _)| conflicts.contains_key(*field));
    list_references(change.entity_type, &change.old_values)
        .chain(list_references(change.entity_type, &change.new_values))
        .chain(conflicting_references)
        .filter_map(|(_, target)| working_set.get_record(target))
        .chain([merged])
        .filter_map(|record| Some((record.key.id, record.to_label()?)))
        .collect()
}

fn violates_centralized_mode(
    working_set: &WorkingSet,
    workspace_id: Uuid,
    change: &Change,
) -> bool {
    if change.source_app == REGISTRA_SOURCE_APP || change.entity_type.is_related() {
        return false;
    }
    let settings = working_set.get_record(RecordKey::of_settings(workspace_id));
    let mode =
        settings.and_then(|settings| ManagementMode::deserialize(settings.get_value("mode")).ok());
    mode == Some(ManagementMode::Centralized)
}
