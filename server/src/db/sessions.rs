use std::time::Duration;

use sqlx::{PgExecutor, Result};
use uuid::Uuid;

use crate::models::account::Session;
use crate::models::caller::UserSession;

/// Counted from the last use, so that a session in regular use does not expire.
const IDLE_LIFETIME: Duration = Duration::from_hours(90 * 24);

pub async fn insert_session(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    device_name: Option<&str>,
    is_from_magic_link: bool,
) -> Result<Uuid> {
    sqlx::query_scalar!(
        "insert into sessions (user_id, device_name, is_from_magic_link, expires_at)
         values ($1, $2, $3, now() + $4::interval)
         returning id",
        user_id,
        device_name,
        is_from_magic_link,
        IDLE_LIFETIME as Duration
    )
    .fetch_one(executor)
    .await
}

/// Finds an unexpired session, and extends it at most once a minute so that reads rarely write.
pub async fn find_and_extend(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> Result<Option<UserSession>> {
    sqlx::query_as!(
        UserSession,
        "with extended as (
             update sessions set last_used_at = now(), expires_at = now() + $2::interval
             where id = $1 and expires_at > now() and last_used_at < now() - interval '1 minute'
         )
         select id, user_id from sessions where id = $1 and expires_at > now()",
        id,
        IDLE_LIFETIME as Duration
    )
    .fetch_optional(executor)
    .await
}

pub async fn is_from_recent_magic_link(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    max_age: Duration,
) -> Result<bool> {
    sqlx::query_scalar!(
        r#"select exists (
               select from sessions
               where id = $1 and is_from_magic_link and created_at > now() - $2::interval
           ) as "exists!""#,
        id,
        max_age as Duration
    )
    .fetch_one(executor)
    .await
}

pub async fn list_for_user(
    executor: impl PgExecutor<'_>,
    current: &UserSession,
) -> Result<Vec<Session>> {
    sqlx::query_as!(
        Session,
        r#"select id, device_name, created_at, last_used_at, id = $2 as "is_current!"
           from sessions where user_id = $1 and expires_at > now()
           order by id = $2 desc, last_used_at desc"#,
        current.user_id,
        current.id
    )
    .fetch_all(executor)
    .await
}

/// Returns whether `user_id` had that session.
pub async fn delete_session(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: Uuid,
) -> Result<bool> {
    let result = sqlx::query!("delete from sessions where user_id = $1 and id = $2", user_id, id)
        .execute(executor)
        .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn delete_other_sessions(
    executor: impl PgExecutor<'_>,
    current: &UserSession,
) -> Result<()> {
    sqlx::query!(
        "delete from sessions where user_id = $1 and id <> $2",
        current.user_id,
        current.id
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_expired(executor: impl PgExecutor<'_>) -> Result<()> {
    sqlx::query!("delete from sessions where expires_at <= now()").execute(executor).await?;
    Ok(())
}
