//! Converts the errors of serde and `validator` into an `invalid_field` error that names the
//! field and never quotes the input.

use chrono::NaiveDate;
use heck::ToLowerCamelCase;
use serde::{Deserialize, Deserializer};
use validator::{Validate, ValidationError};

use super::error::{ErrorCode, ErrorDetail};
use super::limits::MAX_PERCENT_DECIMALS;

pub fn deserialize_model<'de, T: Deserialize<'de>>(
    deserializer: impl Deserializer<'de>,
) -> Result<T, ErrorDetail> {
    serde_path_to_error::deserialize(deserializer).map_err(|error| {
        // The path of a missing field ends at its parent; only serde's message names the field.
        let message = error.inner().to_string();
        let missing_field =
            message.strip_prefix("missing field `").and_then(|rest| rest.split('`').next());
        if let Some(field) = missing_field {
            return ErrorDetail::invalid_field(field, "is required");
        }
        let Some(field) = error.path().iter().next_back() else {
            return ErrorDetail::new(ErrorCode::InvalidField, "expected a JSON object");
        };
        ErrorDetail::invalid_field(&field.to_string(), "has the wrong type or an unsupported value")
    })
}

/// Reports the alphabetically first invalid field, because `validator`'s errors are unordered.
pub fn validate_model(model: &impl Validate) -> Result<(), ErrorDetail> {
    model.validate().map_err(|errors| {
        let (field, field_errors) = errors
            .field_errors()
            .into_iter()
            .min_by(|left, right| left.0.cmp(&right.0))
            .expect("models have only field-level rules");
        ErrorDetail::invalid_field(&field.to_lower_camel_case(), &describe_error(&field_errors[0]))
    })
}

fn describe_error(error: &ValidationError) -> String {
    match (error.code.as_ref(), error.params.get("min"), error.params.get("max")) {
        ("length", Some(min), Some(max)) => format!("must have {min} to {max} characters"),
        ("length", None, Some(max)) => format!("must have at most {max} characters"),
        ("range", Some(min), Some(max)) => format!("must be between {min} and {max}"),
        _ => error.message.as_deref().unwrap_or("has an invalid format").to_owned(),
    }
}

/// The result of a custom rule: `problem` completes a sentence that starts with the field name.
pub fn check_rule(is_valid: bool, problem: &'static str) -> Result<(), ValidationError> {
    if is_valid { Ok(()) } else { Err(ValidationError::new("custom").with_message(problem.into())) }
}

pub fn validate_calendar_date(date: &str) -> Result<(), ValidationError> {
    check_rule(date.parse::<NaiveDate>().is_ok(), "must be a calendar date")
}

/// The rule behind the `x-maxDecimals` schema keyword: rounding leaves the value unchanged.
pub fn validate_percent_decimals(value: f64) -> Result<(), ValidationError> {
    let rounded = format!("{value:.MAX_PERCENT_DECIMALS$}").parse();
    check_rule(rounded == Ok(value), "must have at most 4 decimals")
}

/// For text that is written to a mail header or a `text` column.
pub fn validate_single_line(text: &str) -> Result<(), ValidationError> {
    check_rule(!text.contains(char::is_control), "must not contain control characters")
}
