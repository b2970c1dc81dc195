use sqlx::types::Json;
use sqlx::{PgExecutor, Result};
use uuid::Uuid;

use super::collect_column;
use crate::models::error::ErrorDetail;

pub async fn find_rejections(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    ids: &[Uuid],
) -> Result<Vec<(Uuid, ErrorDetail)>> {
    sqlx::query!(
        r#"select id, error as "error: Json<ErrorDetail>"
           from rejected_changes where workspace_id = $1 and id = any($2)"#,
        workspace_id,
        ids
    )
    .map(|row| (row.id, row.error.0))
    .fetch_all(executor)
    .await
}

pub async fn insert_rejections(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    rejections: &[(Uuid, ErrorDetail)],
) -> Result<()> {
    sqlx::query!(
        "insert into rejected_changes (workspace_id, id, error)
         select $1, * from unnest($2::uuid[], $3::jsonb[])",
        workspace_id,
        collect_column(rejections, |(id, _)| *id) as _,
        collect_column(rejections, |(_, error)| Json(error)) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}
