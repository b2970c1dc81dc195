//! The checks that need no stored data. A malformed change is rejected alone: if it failed the
//! request, the device would retry the batch forever.

use serde::Deserialize;
use serde_json::Value;
use serde_json::value::RawValue;
use uuid::Uuid;

use crate::models::caller::Caller;
use crate::models::change::{Action, Change, deserialize_id};
use crate::models::entities::EntityType;
use crate::models::error::{ErrorCode, ErrorDetail};
use crate::models::limits::MAX_INTEGER;
use crate::models::record::{DELETED, Fields};
use crate::models::validation::{deserialize_model, validate_model};

/// Checked before parsing, because nested JSON takes about 90 times its size in memory.
const MAX_CHANGE_BYTES: usize = 256 * 1024;

pub struct SubmittedChange {
    /// Read on its own, so that the rejection of a malformed change can name it.
    pub id: Option<Uuid>,
    pub content: Result<Change, ErrorDetail>,
}

#[derive(Deserialize)]
struct ChangeId {
    #[serde(deserialize_with = "deserialize_id")]
    id: Uuid,
}

pub fn parse_change(json: &RawValue, caller: &Caller) -> SubmittedChange {
    let content = parse_content(json.get(), caller);
    let id = match &content {
        Ok(change) => Some(change.id),
        Err(_) => serde_json::from_str::<ChangeId>(json.get()).ok().map(|change| change.id),
    };
    SubmittedChange { id, content }
}

fn parse_content(json: &str, caller: &Caller) -> Result<Change, ErrorDetail> {
    if json.len() > MAX_CHANGE_BYTES {
        return Err(ErrorDetail::new(ErrorCode::InvalidField, "a change must be at most 256 KB"));
    }
    let mut change: Change = deserialize_model(&mut serde_json::Deserializer::from_str(json))?;
    caller.authorize_change(&change)?;
    validate_model(&change)?;
    normalize_fields(change.entity_type, &mut change.old_values)?;
    normalize_fields(change.entity_type, &mut change.new_values)?;
    check_action(&change)?;
    if change.entity_type == EntityType::Settings {
        check_settings_change(&change, caller.workspace_id())?;
    }
    Ok(change)
}

/// Checks that each field is writable and storable, and rewrites 20.0 as 20, because
/// `serde_json` treats those as unequal.
fn normalize_fields(entity_type: EntityType, fields: &mut Fields) -> Result<(), ErrorDetail> {
    let writable_fields = &entity_type.definition().default_fields;
    for (field, value) in fields {
        if !writable_fields.contains_key(field) {
            let problem = format!("is not a writable field of {}", entity_type.as_str());
            return Err(ErrorDetail::invalid_field(field, &problem));
        }
        normalize_value(value).map_err(|problem| ErrorDetail::invalid_field(field, problem))?;
    }
    Ok(())
}

fn normalize_value(value: &mut Value) -> Result<(), &'static str> {
    if value.is_array() || value.is_object() {
        return Err("must be a scalar");
    }
    if value.as_str().is_some_and(|text| text.contains('\0')) {
        return Err("must not contain NUL");
    }
    match value.as_f64() {
        Some(number) if number.abs() > MAX_INTEGER as f64 => {
            return Err("must have a magnitude below 2^53");
        }
        Some(number) if number.fract() == 0.0 => *value = Value::from(number as i64),
        _ => {}
    }
    Ok(())
}

fn check_action(change: &Change) -> Result<(), ErrorDetail> {
    let (field, problem) = match change.action {
        Action::Create if change.sets_deleted() => (DELETED, "must not be true in a create"),
        Action::Create if !change.old_values.values().all(Value::is_null) => {
            ("oldValues", "must be empty in a create")
        }
        Action::Update if change.new_values.is_empty() => {
            ("newValues", "must hold at least one field")
        }
        Action::Delete if !change.sets_deleted() || change.new_values.len() > 1 => {
            ("newValues", r#"must be {"deleted":true} in a delete"#)
        }
        _ => return Ok(()),
    };
    Err(ErrorDetail::invalid_field(field, problem))
}

fn check_settings_change(change: &Change, workspace_id: Uuid) -> Result<(), ErrorDetail> {
    if change.sets_deleted() {
        return Err(ErrorDetail::forbidden("the settings record cannot be deleted"));
    }
    if change.entity_id != workspace_id {
        return Err(ErrorDetail::invalid_field("entityId", "of settings must be the workspace id"));
    }
    Ok(())
}
