use std::ops::RangeInclusive;

use futures_util::stream::BoxStream;
use sqlx::{PgConnection, PgExecutor, Result};
use uuid::Uuid;

use super::collect_column;
use crate::models::audit::{AuditEntry, ChainLink};

pub async fn insert_entries(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    entries: &[AuditEntry],
) -> Result<()> {
    sqlx::query!(
        "insert into audit_entries (workspace_id, sequence, id, entity_type, entity_id, action,
                                    old_values, new_values, at, source_app, previous_sequence,
                                    user_id, user_name, app_token_id, received_at, record_labels,
                                    conflicts, flagged, hash)
         select $1, * from unnest($2::bigint[], $3::uuid[], $4::text[], $5::uuid[], $6::text[],
                                  $7::jsonb[], $8::jsonb[], $9::timestamptz[], $10::text[],
                                  $11::bigint[], $12::uuid[], $13::text[], $14::uuid[],
                                  $15::timestamptz[], $16::jsonb[], $17::jsonb[], $18::boolean[],
                                  $19::text[])",
        workspace_id,
        collect_column(entries, |entry| entry.sequence) as _,
        collect_column(entries, |entry| entry.id) as _,
        collect_column(entries, |entry| entry.entity_type.as_str()) as _,
        collect_column(entries, |entry| entry.entity_id) as _,
        collect_column(entries, |entry| <&str>::from(entry.action)) as _,
        collect_column(entries, |entry| &entry.old_values) as _,
        collect_column(entries, |entry| &entry.new_values) as _,
        collect_column(entries, |entry| entry.at) as _,
        collect_column(entries, |entry| entry.source_app.as_str()) as _,
        collect_column(entries, |entry| entry.previous_sequence) as _,
        collect_column(entries, |entry| entry.user_id) as _,
        collect_column(entries, |entry| entry.user_name.as_str()) as _,
        collect_column(entries, |entry| entry.app_token_id) as _,
        collect_column(entries, |entry| entry.received_at) as _,
        collect_column(entries, |entry| &entry.record_labels) as _,
        collect_column(entries, |entry| &entry.conflicts) as _,
        collect_column(entries, |entry| entry.flagged) as _,
        collect_column(entries, |entry| entry.hash.as_str()) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn find_existing_ids(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    ids: &[Uuid],
) -> Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "select id from audit_entries where workspace_id = $1 and id = any($2)",
        workspace_id,
        ids
    )
    .fetch_all(executor)
    .await
}

pub fn stream_entries(
    connection: &mut PgConnection,
    workspace_id: Uuid,
    sequences: RangeInclusive<i64>,
) -> BoxStream<'_, Result<AuditEntry>> {
    sqlx::query_as!(
        AuditEntry,
        r#"select id, entity_type, entity_id, action as "action: _",
                  old_values as "old_values: _", new_values as "new_values: _", at, source_app,
                  sequence, previous_sequence, user_id, user_name, app_token_id, received_at,
                  record_labels as "record_labels: _", conflicts as "conflicts: _", flagged, hash
           from audit_entries
           where workspace_id = $1 and sequence between $2 and $3
           order by sequence"#,
        workspace_id,
        sequences.start(),
        sequences.end()
    )
    .fetch(connection)
}

/// Returns the newest entry whose sequence is at most `max_sequence`.
pub async fn find_chain_link(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    max_sequence: i64,
) -> Result<Option<ChainLink>> {
    sqlx::query_as!(
        ChainLink,
        "select sequence, hash from audit_entries
         where workspace_id = $1 and sequence <= $2
         order by sequence desc limit 1",
        workspace_id,
        max_sequence
    )
    .fetch_optional(executor)
    .await
}

/// Returns the sequence of the newest entry about a workspace, member or app token.
pub async fn find_team_entity_sequence(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    entity_id: Uuid,
) -> Result<Option<i64>> {
    sqlx::query_scalar!(
        "select max(sequence) from audit_entries
         where workspace_id = $1 and entity_id = $2
           and entity_type in ('workspace', 'member', 'appToken')",
        workspace_id,
        entity_id
    )
    .fetch_one(executor)
    .await
}

pub async fn count_entries(executor: impl PgExecutor<'_>, workspace_id: Uuid) -> Result<i64> {
    sqlx::query_scalar!(
        r#"select count(*) as "count!" from audit_entries where workspace_id = $1"#,
        workspace_id
    )
    .fetch_one(executor)
    .await
}
