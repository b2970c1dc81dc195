//! The settings record: one per workspace, with the workspace's id.

use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use validator::{Validate, ValidationError};

use super::EntityType;
use super::definition::Entity;
use crate::models::limits::{CURRENCY_CODE, LANGUAGE_TAG, UUID};
use crate::models::validation::check_rule;

const HISTORY_MONTHS: [Option<i64>; 5] = [Some(3), Some(6), Some(12), Some(24), None];

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
#[schemars(inline)]
pub enum ManagementMode {
    #[default]
    Centralized,
    Decentralized,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
#[schemars(inline)]
pub enum AddressFormat {
    #[default]
    StreetFirst,
    StreetFirstWithState,
    PostalCodeFirst,
    PostalCodeFirstWithState,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
#[schemars(inline)]
pub enum ImageQuality {
    Low,
    #[default]
    Medium,
    High,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, JsonSchema)]
#[schemars(inline)]
pub enum PaperSize {
    #[default]
    A4,
    Letter,
}

#[derive(Debug, Default, Serialize, Deserialize, Validate, JsonSchema)]
#[serde(rename_all = "camelCase")]
pub struct Settings {
    pub mode: ManagementMode,
    #[validate(regex(path = *UUID))]
    pub default_customer_category_id: Option<String>,
    #[validate(regex(path = *UUID))]
    pub default_customer_color_id: Option<String>,
    #[validate(regex(path = *UUID))]
    pub default_employee_category_id: Option<String>,
    #[validate(regex(path = *UUID))]
    pub default_employee_color_id: Option<String>,
    pub address_format: AddressFormat,
    pub image_quality: ImageQuality,
    /// Null shows all history.
    #[validate(custom(function = validate_history_months))]
    #[schemars(extend("enum" = HISTORY_MONTHS))]
    pub history_months: Option<i64>,
    /// Null follows each device's language.
    #[validate(regex(path = *LANGUAGE_TAG))]
    pub language: Option<String>,
    pub paper_size: PaperSize,
    #[validate(regex(path = *CURRENCY_CODE))]
    pub currency_code: String,
}

impl Entity for Settings {
    const REFERENCES: &[(&str, EntityType)] = &[
        ("defaultCustomerCategoryId", EntityType::CustomerCategory),
        ("defaultCustomerColorId", EntityType::Color),
        ("defaultEmployeeCategoryId", EntityType::EmployeeCategory),
        ("defaultEmployeeColorId", EntityType::Color),
    ];
    const LABEL_FIELDS: &[&str] = &[];
}

fn validate_history_months(months: i64) -> Result<(), ValidationError> {
    check_rule(HISTORY_MONTHS.contains(&Some(months)), "must be 3, 6, 12, 24 or null")
}
