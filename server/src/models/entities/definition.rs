use std::collections::BTreeMap;

use schemars::{JsonSchema, Schema, SchemaGenerator, schema_for};
use serde::de::DeserializeOwned;
use serde_json::{Map, Value};
use validator::Validate;

use super::EntityType;
use crate::models::error::ErrorDetail;
use crate::models::limits::MAX_LINE_LENGTH;
use crate::models::record::{ACTIVE, DELETED, Fields};
use crate::models::validation::{deserialize_model, validate_model};

/// The fields that every record has beside those of its model, with their default values.
const STATUS_FIELDS: [(&str, bool); 2] = [(ACTIVE, true), (DELETED, false)];

pub(super) trait Entity: DeserializeOwned + Validate + JsonSchema {
    /// Each field that holds another record's id, with that record's type.
    const REFERENCES: &[(&str, EntityType)] = &[];
    /// The fields that, joined by a space, name a record in the audit trail.
    const LABEL_FIELDS: &[&str] = &["name"];

    /// Runs after every field has passed its own rules.
    fn validate_cross_field_rules(&self) -> Result<(), ErrorDetail> {
        Ok(())
    }
}

/// The rules of one typed model, in a form that applies to untyped `Fields`.
pub struct EntityDefinition {
    pub references: &'static [(&'static str, EntityType)],
    pub label_fields: &'static [&'static str],
    /// Every field that a change may write, with the value that it has when a create omits it.
    pub default_fields: Fields,
    max_text_lengths: BTreeMap<String, u64>,
    pub check_types: fn(&Fields) -> Result<(), ErrorDetail>,
    /// Checks types, limits and cross-field rules.
    pub validate_fields: fn(&Fields) -> Result<(), ErrorDetail>,
    pub build_schema: fn(&mut SchemaGenerator) -> Schema,
}

impl EntityDefinition {
    pub(super) fn new<T: Entity>() -> Self {
        let schema = schema_for!(T);
        let properties =
            schema.as_value()["properties"].as_object().expect("an entity is a struct");
        Self {
            references: T::REFERENCES,
            label_fields: T::LABEL_FIELDS,
            default_fields: read_default_fields(properties),
            max_text_lengths: read_max_text_lengths(properties),
            check_types: |fields| deserialize_entity::<T>(fields).map(drop),
            validate_fields: validate_fields::<T>,
            build_schema: T::json_schema,
        }
    }

    /// Gives its default value to each field that the model gained after `fields` was stored.
    pub fn add_missing_fields(&self, fields: &mut Fields) {
        for (field, default_value) in &self.default_fields {
            let is_model_field = field != ACTIVE && field != DELETED;
            if is_model_field && !fields.contains_key(field) {
                fields.insert(field.clone(), default_value.clone());
            }
        }
    }

    /// Checks only lengths, so `fields` may be any subset of a record's fields.
    pub fn check_text_lengths(&self, fields: &Fields) -> Result<(), ErrorDetail> {
        for (field, value) in fields {
            let max_length = self.max_text_lengths.get(field).copied().unwrap_or(MAX_LINE_LENGTH);
            if value.as_str().is_some_and(|text| text.chars().count() as u64 > max_length) {
                let problem = format!("must have at most {max_length} characters");
                return Err(ErrorDetail::invalid_field(field, &problem));
            }
        }
        Ok(())
    }
}

fn deserialize_entity<T: Entity>(fields: &Fields) -> Result<T, ErrorDetail> {
    for (field, _) in STATUS_FIELDS {
        if !fields.get(field).is_some_and(Value::is_boolean) {
            return Err(ErrorDetail::invalid_field(field, "must be a boolean"));
        }
    }
    deserialize_model(fields)
}

fn validate_fields<T: Entity>(fields: &Fields) -> Result<(), ErrorDetail> {
    let entity = deserialize_entity::<T>(fields)?;
    validate_model(&entity)?;
    entity.validate_cross_field_rules()
}

fn read_default_fields(properties: &Map<String, Value>) -> Fields {
    properties
        .iter()
        .map(|(field, property)| (field.clone(), property["default"].clone()))
        .chain(STATUS_FIELDS.map(|(field, value)| (field.to_owned(), value.into())))
        .collect()
}

fn read_max_text_lengths(properties: &Map<String, Value>) -> BTreeMap<String, u64> {
    properties
        .iter()
        .filter_map(|(field, property)| Some((field.clone(), property["maxLength"].as_u64()?)))
        .collect()
}
