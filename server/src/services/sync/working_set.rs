use std::collections::HashMap;

use uuid::Uuid;

use crate::models::entities::EntityType;
use crate::models::error::{ErrorCode, ErrorDetail};
use crate::models::record::{CODE, CURRENCY, Record, RecordKey};

/// The part of a workspace that one batch can affect, kept current as its changes are merged.
#[derive(Default)]
pub struct WorkingSet {
    records: HashMap<RecordKey, Record>,
    code_holders: HashMap<(EntityType, String), Uuid>,
    /// Complete only for the records that the batch deletes.
    referrer_counts: HashMap<RecordKey, i64>,
    is_currency_locked: bool,
}

impl WorkingSet {
    pub fn add_stored_records(&mut self, records: Vec<Record>) {
        for mut record in records {
            record.key.entity_type.definition().add_missing_fields(&mut record.fields);
            self.records.insert(record.key, record);
        }
    }

    pub fn add_code_holder(&mut self, holder: RecordKey, normalized_code: String) {
        self.code_holders.insert((holder.entity_type, normalized_code), holder.id);
    }

    pub fn add_referrer_count(&mut self, target: RecordKey, count: i64) {
        *self.referrer_counts.entry(target).or_default() += count;
    }

    /// Refuses a new currency, which would change the meaning of the stored amounts.
    pub fn lock_currency(&mut self) {
        self.is_currency_locked = true;
    }

    pub fn get_record(&self, key: RecordKey) -> Option<&Record> {
        self.records.get(&key)
    }

    pub fn records(&self) -> impl Iterator<Item = &Record> {
        self.records.values()
    }

    /// Checks the rules that involve other records: codes, references and the currency.
    pub fn check_integrity(&self, record: &Record) -> Result<(), ErrorDetail> {
        let RecordKey { entity_type, id } = record.key;
        if record.is_deleted()
            && self.referrer_counts.get(&record.key).is_some_and(|count| *count > 0)
        {
            return Err(ErrorDetail::new(
                ErrorCode::RecordInUse,
                "other records refer to this record",
            ));
        }
        if self.changes_locked_currency(record) {
            return Err(ErrorDetail::invalid_field(
                CURRENCY,
                "cannot change once amounts are stored",
            ));
        }
        let code_holder =
            record.reserved_code().and_then(|code| self.code_holders.get(&(entity_type, code)));
        if let Some(holder_id) = code_holder.filter(|holder_id| **holder_id != id) {
            let message = format!("code is in use by {} {holder_id}", entity_type.as_str());
            return Err(ErrorDetail::new(ErrorCode::CodeInUse, message).with_field(CODE));
        }
        for (field, target) in record.list_enforced_references() {
            if self.get_record(target).is_none_or(Record::is_deleted) {
                let message = format!("{field} refers to a missing or deleted record");
                return Err(
                    ErrorDetail::new(ErrorCode::ReferenceNotFound, message).with_field(field)
                );
            }
        }
        Ok(())
    }

    fn changes_locked_currency(&self, record: &Record) -> bool {
        self.is_currency_locked
            && record.key.entity_type == EntityType::Settings
            && self
                .get_record(record.key)
                .is_some_and(|stored| stored.get_value(CURRENCY) != record.get_value(CURRENCY))
    }

    /// Stores a merged record, releasing the code and the references of its previous version.
    pub fn replace_record(&mut self, record: Record) {
        if let Some(previous) = self.records.remove(&record.key) {
            if let Some(code) = previous.reserved_code() {
                self.code_holders.remove(&(previous.key.entity_type, code));
            }
            for (_, target) in previous.list_enforced_references() {
                self.add_referrer_count(target, -1);
            }
        }
        if let Some(code) = record.reserved_code() {
            self.add_code_holder(record.key, code);
        }
        for (_, target) in record.list_enforced_references() {
            self.add_referrer_count(target, 1);
        }
        self.records.insert(record.key, record);
    }
}
