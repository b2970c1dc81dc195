//! Quotes and invoices, which only other suite apps write.

use schemars::JsonSchema;
use serde::Deserialize;
use validator::Validate;

use super::EntityType;
use super::definition::Entity;
use crate::models::limits::{
    CURRENCY_CODE, DATE, MAX_INTEGER, MAX_LINE_LENGTH, MIN_INTEGER, NOT_BLANK, UUID,
};
use crate::models::validation::validate_calendar_date;

#[derive(Debug, Deserialize, Validate, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct RelatedRecord {
    #[validate(regex(path = *UUID))]
    pub customer_id: String,
    #[validate(length(min = 1, max = MAX_LINE_LENGTH), regex(path = *NOT_BLANK))]
    pub number: String,
    #[validate(regex(path = *DATE), custom(function = validate_calendar_date))]
    #[schemars(extend("format" = "date"))]
    pub date: String,
    /// In minor units of `currencyCode`; negative for a credit.
    #[validate(range(min = MIN_INTEGER, max = MAX_INTEGER))]
    pub total_minor: i64,
    #[validate(length(min = 1, max = MAX_LINE_LENGTH), regex(path = *NOT_BLANK))]
    pub status: String,
    /// Null means the workspace's currency.
    #[validate(regex(path = *CURRENCY_CODE))]
    pub currency_code: Option<String>,
}

impl Entity for RelatedRecord {
    const REFERENCES: &[(&str, EntityType)] = &[("customerId", EntityType::Customer)];
    const LABEL_FIELDS: &[&str] = &["number"];
}
