use std::time::Duration;

use sqlx::{PgExecutor, Result};

pub struct NewMagicLink<'a> {
    pub email: &'a str,
    pub token_hash: &'a [u8],
    pub code_hash: &'a [u8],
    pub language: &'a str,
    pub lifetime: Duration,
}

pub async fn upsert_link(executor: impl PgExecutor<'_>, link: NewMagicLink<'_>) -> Result<()> {
    sqlx::query!(
        "insert into magic_links (email, token_hash, code_hash, language, expires_at)
         values ($1, $2, $3, $4, now() + $5::interval)
         on conflict (email) do update
         set token_hash = excluded.token_hash, code_hash = excluded.code_hash,
             code_attempt_count = 0, language = excluded.language,
             expires_at = excluded.expires_at",
        link.email,
        link.token_hash,
        link.code_hash,
        link.language,
        link.lifetime as Duration
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns `None` when the link is unknown, used or expired.
pub async fn find_language(
    executor: impl PgExecutor<'_>,
    token_hash: &[u8],
) -> Result<Option<String>> {
    sqlx::query_scalar!(
        "select language from magic_links where token_hash = $1 and expires_at > now()",
        token_hash
    )
    .fetch_optional(executor)
    .await
}

/// Deletes the link and returns its address. Of several concurrent calls, one succeeds.
pub async fn consume_token(
    executor: impl PgExecutor<'_>,
    token_hash: &[u8],
) -> Result<Option<String>> {
    sqlx::query_scalar!(
        "delete from magic_links where token_hash = $1 and expires_at > now() returning email",
        token_hash
    )
    .fetch_optional(executor)
    .await
}

/// Counts one attempt, and returns the link's token hash when `code_hash` is its code's.
pub async fn attempt_code(
    executor: impl PgExecutor<'_>,
    email: &str,
    code_hash: &[u8],
    max_attempt_count: i32,
) -> Result<Option<Vec<u8>>> {
    sqlx::query_scalar!(
        "with attempted as (
             update magic_links set code_attempt_count = code_attempt_count + 1
             where email = $1 and code_attempt_count < $3
             returning token_hash, code_hash
         )
         select token_hash from attempted where code_hash = $2",
        email,
        code_hash,
        max_attempt_count
    )
    .fetch_optional(executor)
    .await
}

pub async fn delete_expired(executor: impl PgExecutor<'_>) -> Result<()> {
    sqlx::query!("delete from magic_links where expires_at <= now()").execute(executor).await?;
    Ok(())
}
