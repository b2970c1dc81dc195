use sqlx::{PgConnection, PgExecutor, Result};
use uuid::Uuid;

use crate::models::audit::TrailHead;

pub async fn insert_workspace(
    executor: impl PgExecutor<'_>,
    name: &str,
    owner_id: Uuid,
) -> Result<Uuid> {
    sqlx::query_scalar!(
        "insert into workspaces (name, owner_id) values ($1, $2) returning id",
        name,
        owner_id
    )
    .fetch_one(executor)
    .await
}

/// Blocks every other writer of the workspace until the transaction on `connection` ends.
pub async fn lock_workspace(connection: &mut PgConnection, id: Uuid) -> Result<TrailHead> {
    let row = sqlx::query!(
        "select last_sequence, last_hash, last_received_at from workspaces
         where id = $1 for no key update",
        id
    )
    .fetch_one(connection)
    .await?;
    Ok(TrailHead::new(row.last_sequence, row.last_hash, row.last_received_at.into()))
}

pub async fn get_trail_head(executor: impl PgExecutor<'_>, id: Uuid) -> Result<TrailHead> {
    let row = sqlx::query!(
        "select last_sequence, last_hash, last_received_at from workspaces where id = $1",
        id
    )
    .fetch_one(executor)
    .await?;
    Ok(TrailHead::new(row.last_sequence, row.last_hash, row.last_received_at.into()))
}

/// A trigger notifies the live connections when this commits.
pub async fn update_trail_head(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    head: &TrailHead,
) -> Result<()> {
    sqlx::query!(
        "update workspaces set last_sequence = $2, last_hash = $3, last_received_at = $4
         where id = $1",
        id,
        head.sequence,
        head.hash,
        head.server_time as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn get_name(executor: impl PgExecutor<'_>, id: Uuid) -> Result<String> {
    sqlx::query_scalar!("select name from workspaces where id = $1", id).fetch_one(executor).await
}

pub async fn update_name(executor: impl PgExecutor<'_>, id: Uuid, name: &str) -> Result<()> {
    sqlx::query!("update workspaces set name = $2 where id = $1", id, name)
        .execute(executor)
        .await?;
    Ok(())
}
