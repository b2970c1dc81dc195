use registra_server::models::entities::EntityType;
use registra_server::openapi::render_document;
use strum::IntoEnumIterator;

use crate::support::*;

#[test]
fn openapi_json_is_current() {
    assert!(
        render_document() == include_str!("../../openapi.json"),
        "openapi.json is stale: run `cargo run -- openapi > openapi.json`"
    );
}

#[test]
fn every_id_field_is_declared_as_a_reference() {
    for entity_type in EntityType::iter() {
        let definition = entity_type.definition();
        let id_fields: Vec<_> =
            definition.default_fields.keys().filter(|field| field.ends_with("Id")).collect();

        let mut reference_fields: Vec<_> =
            definition.references.iter().map(|(field, _)| *field).collect();
        reference_fields.sort_unstable();

        assert_eq!(reference_fields, id_fields, "{entity_type:?}");
    }
}

#[sqlx::test]
async fn push_agrees_with_every_shared_validation_case(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let cases: Vec<Value> =
        serde_json::from_str(include_str!("../../validation-cases.json")).unwrap();

    for case in cases {
        let fields = case["fields"].clone();
        let change = match case["entityType"].as_str().unwrap() {
            "settings" => admin.get_settings_record().build_change("update", json!({}), fields),
            entity_type => TestRecord::new(entity_type).build_create(fields),
        };

        // Only another app may write every entity type, quotes and invoices included.
        let outcome = admin.push_change(set_source_app(change, "invoicing")).await;

        // Codes and references are checked after validation, and the cases do not cover them.
        let passed_validation = ["accepted", "code_in_use", "reference_not_found"]
            .iter()
            .any(|prefix| outcome.starts_with(prefix));
        match case["invalidField"].as_str() {
            Some(field) => {
                assert_eq!(outcome, format!("invalid_field {field}"), "{}", case["name"])
            }
            None => assert!(passed_validation, "{}: {outcome}", case["name"]),
        }
    }
}
