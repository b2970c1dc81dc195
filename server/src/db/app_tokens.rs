use sqlx::{PgExecutor, Result};
use uuid::Uuid;

use crate::models::app_token::{AppToken, AppTokenAccess, CreateAppTokenRequest};
use crate::models::caller::ConnectedApp;

pub async fn insert_token(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    request: &CreateAppTokenRequest,
    token_hash: &[u8],
) -> Result<AppToken> {
    sqlx::query_as!(
        AppToken,
        r#"insert into app_tokens (workspace_id, name, access, can_write_related, token_hash)
           values ($1, $2, $3, $4, $5)
           returning id, name, access as "access: _", can_write_related, created_at,
                     last_used_at as "last_used_at: _""#,
        workspace_id,
        request.name.trim(),
        request.access as AppTokenAccess,
        request.can_write_related,
        token_hash
    )
    .fetch_one(executor)
    .await
}

/// Finds a token, and records its use at most once a minute so that reads rarely write.
pub async fn find_and_record_use(
    executor: impl PgExecutor<'_>,
    token_hash: &[u8],
) -> Result<Option<ConnectedApp>> {
    sqlx::query_as!(
        ConnectedApp,
        r#"with used as (
               update app_tokens set last_used_at = now()
               where token_hash = $1
                 and (last_used_at is null or last_used_at < now() - interval '1 minute')
           )
           select id as app_token_id, workspace_id, name, access as "access: _", can_write_related
           from app_tokens where token_hash = $1"#,
        token_hash
    )
    .fetch_optional(executor)
    .await
}

pub async fn list_tokens(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
) -> Result<Vec<AppToken>> {
    sqlx::query_as!(
        AppToken,
        r#"select id, name, access as "access: _", can_write_related, created_at,
                  last_used_at as "last_used_at: _"
           from app_tokens where workspace_id = $1
           order by created_at desc"#,
        workspace_id
    )
    .fetch_all(executor)
    .await
}

pub async fn delete_token(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    id: Uuid,
) -> Result<Option<AppToken>> {
    sqlx::query_as!(
        AppToken,
        r#"delete from app_tokens where workspace_id = $1 and id = $2
           returning id, name, access as "access: _", can_write_related, created_at,
                     last_used_at as "last_used_at: _""#,
        workspace_id,
        id
    )
    .fetch_optional(executor)
    .await
}
