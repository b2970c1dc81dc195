use schemars::{JsonSchema, Schema, SchemaGenerator, schema_for};
use serde::de::DeserializeOwned;
use validator::Validate;

use super::EntityType;
use crate::models::error::ErrorDetail;
use crate::models::record::{ACTIVE, DELETED, Fields};
use crate::models::validation::{deserialize_model, validate_model};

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
    pub check_types: fn(&Fields) -> Result<(), ErrorDetail>,
    /// Checks types, limits and cross-field rules.
    pub validate_fields: fn(&Fields) -> Result<(), ErrorDetail>,
    pub register_schema: fn(&mut SchemaGenerator) -> Schema,
}

impl EntityDefinition {
    pub(super) fn new<T: Entity>() -> Self {
        Self {
            references: T::REFERENCES,
            label_fields: T::LABEL_FIELDS,
            default_fields: read_default_fields(&schema_for!(T)),
            check_types: |fields| deserialize_model::<T>(fields).map(drop),
            validate_fields: validate_fields::<T>,
            register_schema: SchemaGenerator::subschema_for::<T>,
        }
    }
}

fn validate_fields<T: Entity>(fields: &Fields) -> Result<(), ErrorDetail> {
    let entity: T = deserialize_model(fields)?;
    validate_model(&entity)?;
    entity.validate_cross_field_rules()
}

fn read_default_fields(schema: &Schema) -> Fields {
    let properties = schema.as_value()["properties"].as_object().expect("an entity is a struct");
    properties
        .iter()
        .map(|(field, property)| (field.clone(), property["default"].clone()))
        .chain([(ACTIVE.to_owned(), true.into()), (DELETED.to_owned(), false.into())])
        .collect()
}
