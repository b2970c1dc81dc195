//! Last write wins, per field.

use crate::models::audit::{Conflict, ConflictOutcome, Conflicts};
use crate::models::change::{Action, Change};
use crate::models::record::{DELETED, Record};

/// Returns every superseded field, and every field whose stored value is not the one that the
/// change's author saw. `change.at` must already be clamped.
pub fn find_conflicts(stored: &Record, change: &Change) -> Conflicts {
    let default_fields = &change.entity_type.definition().default_fields;
    let is_delete = change.action == Action::Delete;
    // A delete writes only `deleted`, but its `oldValues` state the record's last values.
    let last_values = change.old_values.keys().filter(|_| is_delete);

    let mut conflicts = Conflicts::new();
    for field in change.new_values.keys().chain(last_values) {
        let written_field = if is_delete { DELETED } else { field };
        // A tie goes to the later arrival.
        let outcome = if change.at >= stored.get_field_timestamp(written_field) {
            ConflictOutcome::Applied
        } else {
            ConflictOutcome::Superseded
        };
        let stored_value = stored.get_value(field);
        let expected_value = change.old_values.get(field).unwrap_or(&default_fields[field]);
        if outcome == ConflictOutcome::Superseded || stored_value != expected_value {
            conflicts
                .insert(field.clone(), Conflict { outcome, stored_value: stored_value.clone() });
        }
    }
    conflicts
}
