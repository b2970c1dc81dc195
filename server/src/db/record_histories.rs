//! Pairs each stored record with its audit entries, for verification.

use futures_util::stream::BoxStream;
use sqlx::{PgConnection, Result};
use uuid::Uuid;

use crate::models::audit::RawJson;

/// Both sides stay JSON, so that an altered row fails verification instead of the query.
pub struct RecordHistory {
    pub entity_type: String,
    pub id: Uuid,
    /// The row of `records`, as an object.
    pub stored_row: Option<RawJson>,
    /// An array of the record's entries, in sequence order.
    pub entries: Option<RawJson>,
}

/// PostgreSQL does the grouping, so the server holds one record's history at a time.
pub fn stream_histories(
    connection: &mut PgConnection,
    workspace_id: Uuid,
) -> BoxStream<'_, Result<RecordHistory>> {
    sqlx::query_as!(
        RecordHistory,
        r#"with histories as (
               select entity_type, entity_id as id, min(sequence) as first_sequence,
                      json_agg(json_build_object(
                          'sequence', sequence, 'new_values', new_values, 'conflicts', conflicts,
                          'at', at, 'user_id', user_id, 'source_app', source_app
                      ) order by sequence) as entries
               from audit_entries
               where workspace_id = $1 and entity_type not in ('workspace', 'member', 'appToken')
               group by entity_type, entity_id
           ), stored as (
               select entity_type, id, to_json(records) as stored_row
               from records where workspace_id = $1
           )
           select entity_type as "entity_type!", id as "id!",
                  stored_row as "stored_row?: _", entries as "entries?: _"
           from histories full join stored using (entity_type, id)
           order by first_sequence"#,
        workspace_id
    )
    .fetch(connection)
}
