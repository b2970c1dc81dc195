//! Reads everything that the merge needs, in a number of queries independent of the batch size.

use std::collections::{HashMap, HashSet};

use sqlx::{PgConnection, Result};
use strum::IntoEnumIterator;
use uuid::Uuid;

use super::working_set::WorkingSet;
use crate::db;
use crate::models::change::Change;
use crate::models::entities::EntityType;
use crate::models::record::{CURRENCY, RecordKey, list_references, read_normalized_code};
use crate::models::sync::ChangeOutcome;

/// Returns the first outcome of each of `change_ids` that the workspace has seen before.
pub async fn load_known_outcomes(
    connection: &mut PgConnection,
    workspace_id: Uuid,
    change_ids: &[Uuid],
) -> Result<HashMap<Uuid, ChangeOutcome>> {
    let accepted_ids =
        db::audit_entries::find_existing_ids(&mut *connection, workspace_id, change_ids).await?;
    let rejections =
        db::rejected_changes::find_rejections(connection, workspace_id, change_ids).await?;
    let accepted = accepted_ids.into_iter().map(|id| (id, Ok(())));
    let rejected = rejections.into_iter().map(|(id, error)| (id, Err(error)));
    Ok(accepted.chain(rejected).collect())
}

pub async fn load_working_set(
    connection: &mut PgConnection,
    workspace_id: Uuid,
    changes: &[&Change],
) -> Result<WorkingSet> {
    let mut working_set = WorkingSet::default();

    let mut keys: HashSet<_> = changes.iter().map(|change| change.record_key()).collect();
    keys.insert(RecordKey::of_settings(workspace_id));
    working_set.add_stored_records(
        db::records::find_by_keys(&mut *connection, workspace_id, &keys).await?,
    );

    let codes = list_claimed_codes(&working_set, changes);
    for (holder, code) in
        db::records::find_code_holders(&mut *connection, workspace_id, &codes).await?
    {
        working_set.add_code_holder(holder, code);
    }

    let targets = list_unloaded_targets(&working_set, changes);
    working_set.add_stored_records(
        db::records::find_by_keys(&mut *connection, workspace_id, &targets).await?,
    );

    load_referrer_counts(connection, workspace_id, changes, &mut working_set).await?;

    if changes.iter().any(|change| sets_workspace_currency(change))
        && db::records::has_workspace_amounts(connection, workspace_id).await?
    {
        working_set.lock_currency();
    }
    Ok(working_set)
}

fn sets_workspace_currency(change: &Change) -> bool {
    change.entity_type == EntityType::Settings && change.new_values.contains_key(CURRENCY)
}

/// A code is claimed by writing it, or by restoring the deleted record that has it.
fn list_claimed_codes(working_set: &WorkingSet, changes: &[&Change]) -> Vec<String> {
    let written = changes.iter().map(|change| &change.new_values);
    let restorable =
        working_set.records().filter(|record| record.is_deleted()).map(|record| &record.fields);
    written.chain(restorable).filter_map(read_normalized_code).collect()
}

/// The targets in `oldValues` are needed only for the audit entry's labels.
fn list_unloaded_targets(working_set: &WorkingSet, changes: &[&Change]) -> HashSet<RecordKey> {
    let stored = working_set.records().map(|record| (record.key.entity_type, &record.fields));
    let old = changes.iter().map(|change| (change.entity_type, &change.old_values));
    let new = changes.iter().map(|change| (change.entity_type, &change.new_values));
    stored
        .chain(old)
        .chain(new)
        .flat_map(|(entity_type, fields)| list_references(entity_type, fields))
        .map(|(_, target)| target)
        .filter(|target| working_set.get_record(*target).is_none())
        .collect()
}

/// Counts in SQL, because a color or category may have any number of referrers.
async fn load_referrer_counts(
    connection: &mut PgConnection,
    workspace_id: Uuid,
    changes: &[&Change],
    working_set: &mut WorkingSet,
) -> Result<()> {
    let mut deleted_ids: HashMap<EntityType, Vec<Uuid>> = HashMap::new();
    for change in changes.iter().filter(|change| change.sets_deleted()) {
        deleted_ids.entry(change.entity_type).or_default().push(change.entity_id);
    }
    for referrer_type in EntityType::iter() {
        for &(field, entity_type) in referrer_type.definition().references {
            let Some(ids) = deleted_ids.get(&entity_type) else { continue };
            let counts = db::records::count_referrers(
                &mut *connection,
                workspace_id,
                referrer_type,
                field,
                ids,
            )
            .await?;
            for (id, count) in counts {
                working_set.add_referrer_count(RecordKey { entity_type, id }, count);
            }
        }
    }
    Ok(())
}
