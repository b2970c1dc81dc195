//! Lookups use `= any($1)`: without table statistics, a join with `unnest` takes the wrong index.

use std::collections::{BTreeSet, HashSet};

use sqlx::types::Json;
use sqlx::{PgExecutor, Result};
use uuid::Uuid;

use super::collect_column;
use crate::models::entities::EntityType;
use crate::models::record::{FieldTimestamps, Fields, PulledRecord, Record, RecordKey};

/// May also return a record that has the id of one key and the entity type of another.
pub async fn find_by_keys(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    keys: &HashSet<RecordKey>,
) -> Result<Vec<Record>> {
    if keys.is_empty() {
        return Ok(Vec::new());
    }
    let entity_types: BTreeSet<&str> = keys.iter().map(|key| key.entity_type.as_str()).collect();
    let ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    sqlx::query!(
        r#"select entity_type as "entity_type: EntityType", id, fields as "fields: Json<Fields>",
                  field_timestamps as "field_timestamps: Json<FieldTimestamps>",
                  sequence, created_at, updated_at, updated_by, source_app
           from records
           where workspace_id = $1 and entity_type = any($2) and id = any($3)"#,
        workspace_id,
        Vec::from_iter(entity_types) as _,
        &ids
    )
    .map(|row| Record {
        key: RecordKey { entity_type: row.entity_type, id: row.id },
        fields: row.fields.0,
        field_timestamps: row.field_timestamps.0,
        sequence: row.sequence,
        created_at: row.created_at.into(),
        updated_at: row.updated_at.into(),
        updated_by: row.updated_by,
        source_app: row.source_app,
    })
    .fetch_all(executor)
    .await
}

/// Returns each record that reserves one of `normalized_codes`, with that code.
pub async fn find_code_holders(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    normalized_codes: &[String],
) -> Result<Vec<(RecordKey, String)>> {
    if normalized_codes.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query!(
        r#"select entity_type as "entity_type: EntityType", id, normalized_code as "code!"
           from records where workspace_id = $1 and normalized_code = any($2)"#,
        workspace_id,
        normalized_codes
    )
    .map(|row| (RecordKey { entity_type: row.entity_type, id: row.id }, row.code))
    .fetch_all(executor)
    .await
}

/// Counts, for each of `target_ids`, the records of `referrer_type` whose `field` refers to it.
/// Deleted records do not count, and a target without referrers is left out.
pub async fn count_referrers(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    referrer_type: EntityType,
    field: &str,
    target_ids: &[Uuid],
) -> Result<Vec<(Uuid, i64)>> {
    sqlx::query!(
        r#"select (fields ->> $3)::uuid as "target_id!", count(*) as "referrer_count!"
           from records
           where workspace_id = $1 and entity_type = $2
             and fields ->> $3 = any($4) and fields -> 'deleted' = 'false'
           group by 1"#,
        workspace_id,
        referrer_type.as_str(),
        field,
        &collect_column(target_ids, Uuid::to_string)
    )
    .map(|row| (row.target_id, row.referrer_count))
    .fetch_all(executor)
    .await
}

/// Whether a record, deleted or not, holds an amount in the workspace's currency.
pub async fn has_workspace_amounts(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
) -> Result<bool> {
    sqlx::query_scalar!(
        r#"select exists (
               select from records
               where workspace_id = $1 and fields ->> 'currencyCode' is null
                 and (coalesce(fields ->> 'hourlyCost', fields ->> 'defaultRateMinor',
                               fields ->> 'totalMinor') is not null
                      or (entity_type = 'raise' and fields ->> 'type' = 'amount'))
           ) as "has_amounts!""#,
        workspace_id
    )
    .fetch_one(executor)
    .await
}

pub async fn upsert_records(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    records: &[&Record],
) -> Result<()> {
    sqlx::query!(
        "insert into records (workspace_id, entity_type, id, fields, field_timestamps,
                              normalized_code, sequence, created_at, updated_at, updated_by,
                              source_app)
         select $1, * from unnest($2::text[], $3::uuid[], $4::jsonb[], $5::jsonb[],
                                  $6::text[], $7::bigint[], $8::timestamptz[], $9::timestamptz[],
                                  $10::uuid[], $11::text[])
         on conflict (workspace_id, entity_type, id) do update
         set fields = excluded.fields, field_timestamps = excluded.field_timestamps,
             normalized_code = excluded.normalized_code, sequence = excluded.sequence,
             updated_at = excluded.updated_at, updated_by = excluded.updated_by,
             source_app = excluded.source_app",
        workspace_id,
        collect_column(records, |record| record.key.entity_type.as_str()) as _,
        collect_column(records, |record| record.key.id) as _,
        collect_column(records, |record| Json(&record.fields)) as _,
        collect_column(records, |record| Json(&record.field_timestamps)) as _,
        collect_column(records, |record| record.reserved_code()) as _,
        collect_column(records, |record| record.sequence) as _,
        collect_column(records, |record| record.created_at) as _,
        collect_column(records, |record| record.updated_at) as _,
        collect_column(records, |record| record.updated_by) as _,
        collect_column(records, |record| record.source_app.as_str()) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_changed_after(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    sequence: i64,
    limit: i64,
) -> Result<Vec<PulledRecord>> {
    // `sequence > 0` selects the partial index records_by_sequence.
    sqlx::query_as!(
        PulledRecord,
        r#"select entity_type, id, workspace_id, sequence, created_at, updated_at, updated_by,
                  source_app, fields as "fields: _"
           from records
           where workspace_id = $1 and sequence > $2 and sequence > 0
           order by sequence limit $3"#,
        workspace_id,
        sequence,
        limit
    )
    .fetch_all(executor)
    .await
}

pub async fn get_language_setting(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
) -> Result<Option<String>> {
    sqlx::query_scalar!(
        "select fields ->> 'language' from records
         where workspace_id = $1 and entity_type = 'settings' and id = $1",
        workspace_id
    )
    .fetch_one(executor)
    .await
}
