use std::time::Duration;

use sqlx::{PgExecutor, Result};

pub struct Counter {
    pub request_count: i32,
    pub remaining_seconds: i32,
}

/// Counts one request atomically, and starts a new window when the previous one has ended.
pub async fn increment_counter(
    executor: impl PgExecutor<'_>,
    key: &str,
    window: Duration,
) -> Result<Counter> {
    sqlx::query_as!(
        Counter,
        r#"insert into rate_limits as stored (key, request_count, expires_at)
           values ($1, 1, now() + $2::interval)
           on conflict (key) do update
           set request_count =
                   case when stored.expires_at > now() then stored.request_count + 1 else 1 end,
               expires_at =
                   case when stored.expires_at > now() then stored.expires_at
                        else excluded.expires_at end
           returning request_count,
                     ceil(extract(epoch from expires_at - now()))::int as "remaining_seconds!""#,
        key,
        window as Duration
    )
    .fetch_one(executor)
    .await
}

pub async fn delete_counter(executor: impl PgExecutor<'_>, key: &str) -> Result<()> {
    sqlx::query!("delete from rate_limits where key = $1", key).execute(executor).await?;
    Ok(())
}

pub async fn delete_expired(executor: impl PgExecutor<'_>) -> Result<()> {
    sqlx::query!("delete from rate_limits where expires_at <= now()").execute(executor).await?;
    Ok(())
}
