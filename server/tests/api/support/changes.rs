use serde_json::{Value, json};

use super::generate_id;

/// The default `at` of a change. All three are in the past, so that none is clamped.
pub const JANUARY: &str = "2024-01-15T10:00:00.000Z";
pub const FEBRUARY: &str = "2024-02-15T10:00:00.000Z";
pub const MARCH: &str = "2024-03-15T10:00:00.000Z";
/// Clamped to server time, and so never superseded.
pub const FAR_FUTURE: &str = "9999-01-01T00:00:00.000Z";

/// The entries for the workspace, its first member and its settings.
pub const INITIAL_ENTRY_COUNT: i64 = 3;

pub trait WithValues {
    /// Returns this object with the entries of `overrides` added or replaced.
    fn with_values(self, overrides: Value) -> Value;
}

impl WithValues for Value {
    fn with_values(mut self, mut overrides: Value) -> Value {
        self.as_object_mut().unwrap().append(overrides.as_object_mut().unwrap());
        self
    }
}

pub struct TestRecord {
    pub entity_type: String,
    pub id: String,
}

impl TestRecord {
    pub fn new(entity_type: &str) -> Self {
        Self { entity_type: entity_type.to_owned(), id: generate_id() }
    }

    pub fn build_create(&self, fields: Value) -> Value {
        self.build_change("create", json!({}), fields)
    }

    pub fn build_update(
        &self,
        field: &str,
        old_value: impl Into<Value>,
        new_value: impl Into<Value>,
    ) -> Value {
        self.build_change(
            "update",
            json!({ field: old_value.into() }),
            json!({ field: new_value.into() }),
        )
    }

    pub fn build_delete(&self) -> Value {
        self.build_change("delete", json!({}), json!({ "deleted": true }))
    }

    pub fn build_restore(&self) -> Value {
        self.build_update("deleted", true, false)
    }

    pub fn build_change(&self, action: &str, old_values: Value, new_values: Value) -> Value {
        // The settings record is created during the test, so it would supersede a past timestamp.
        let at = if self.entity_type == "settings" { FAR_FUTURE } else { JANUARY };
        json!({
            "id": generate_id(),
            "entityType": self.entity_type,
            "entityId": self.id,
            "action": action,
            "oldValues": old_values,
            "newValues": new_values,
            "at": at,
            "sourceApp": "registra",
        })
    }
}

/// A valid change, for tests in which the record does not matter.
pub fn build_resource_create() -> Value {
    TestRecord::new("resource").build_create(json!({ "name": "Van" }))
}

pub fn build_resource_creates(count: usize) -> Vec<Value> {
    std::iter::repeat_with(build_resource_create).take(count).collect()
}

pub fn build_invoice_fields(customer: &TestRecord) -> Value {
    json!({
        "customerId": customer.id,
        "number": "2027-001",
        "date": "2027-01-09",
        "totalMinor": 12500,
        "status": "sent",
    })
}

pub fn set_source_app(change: Value, source_app: &str) -> Value {
    change.with_values(json!({ "sourceApp": source_app }))
}

pub fn set_timestamp(change: Value, at: &str) -> Value {
    change.with_values(json!({ "at": at }))
}
