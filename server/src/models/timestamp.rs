use std::borrow::Cow;

use chrono::{DateTime, SecondsFormat, SubsecRound, Utc};
use schemars::{JsonSchema, Schema, SchemaGenerator, json_schema};
use serde::{Deserialize, Serialize};

/// 9999-12-31T23:59:59.999Z, the last instant that RFC 3339 can express.
const MAX_EPOCH_MILLISECONDS: i64 = 253_402_300_799_999;

/// An instant with millisecond precision and exactly one text form, which audit hashes depend on.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[sqlx(transparent)]
pub struct Timestamp(DateTime<Utc>);

impl Timestamp {
    pub fn now() -> Self {
        Utc::now().into()
    }
}

impl From<DateTime<Utc>> for Timestamp {
    fn from(instant: DateTime<Utc>) -> Self {
        Self(instant.trunc_subsecs(3))
    }
}

impl From<Timestamp> for String {
    fn from(timestamp: Timestamp) -> Self {
        timestamp.0.to_rfc3339_opts(SecondsFormat::Millis, true)
    }
}

impl TryFrom<String> for Timestamp {
    type Error = &'static str;

    /// Converts through epoch milliseconds, which folds a leap second into the next minute.
    fn try_from(text: String) -> Result<Self, Self::Error> {
        DateTime::parse_from_rfc3339(&text)
            .ok()
            .map(|instant| instant.timestamp_millis())
            .filter(|milliseconds| (0..=MAX_EPOCH_MILLISECONDS).contains(milliseconds))
            .and_then(DateTime::from_timestamp_millis)
            .map(Self)
            .ok_or("expected an RFC 3339 instant in the years 1970 to 9999")
    }
}

impl JsonSchema for Timestamp {
    fn inline_schema() -> bool {
        true
    }

    fn schema_name() -> Cow<'static, str> {
        "Timestamp".into()
    }

    fn json_schema(_: &mut SchemaGenerator) -> Schema {
        json_schema!({ "type": "string", "format": "date-time" })
    }
}
