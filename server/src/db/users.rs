use sqlx::{PgConnection, PgExecutor, Result};
use uuid::Uuid;

use crate::models::account::User;

pub struct Credentials {
    pub user_id: Uuid,
    pub password_hash: String,
}

pub async fn find_or_insert(executor: impl PgExecutor<'_>, email: &str) -> Result<Uuid> {
    sqlx::query_scalar!(
        "insert into users (email) values ($1)
         on conflict (email) do update set email = excluded.email
         returning id",
        email
    )
    .fetch_one(executor)
    .await
}

pub async fn get_by_id(executor: impl PgExecutor<'_>, id: Uuid) -> Result<User> {
    sqlx::query_as!(
        User,
        r#"select id, email, password_hash is not null as "has_password!"
           from users where id = $1"#,
        id
    )
    .fetch_one(executor)
    .await
}

/// Returns `None` for an unknown `email` and for an account without a password.
pub async fn find_credentials(
    executor: impl PgExecutor<'_>,
    email: &str,
) -> Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        r#"select id as user_id, password_hash as "password_hash!"
           from users where email = $1 and password_hash is not null"#,
        email
    )
    .fetch_optional(executor)
    .await
}

/// Blocks a password change until the transaction on `connection` ends. Returns false when the
/// password has changed since `credentials` were read.
pub async fn lock_credentials(
    connection: &mut PgConnection,
    credentials: &Credentials,
) -> Result<bool> {
    let row = sqlx::query!(
        "select id from users where id = $1 and password_hash = $2 for share",
        credentials.user_id,
        credentials.password_hash
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.is_some())
}

pub async fn update_password_hash(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    password_hash: &str,
) -> Result<()> {
    sqlx::query!("update users set password_hash = $2 where id = $1", id, password_hash)
        .execute(executor)
        .await?;
    Ok(())
}
