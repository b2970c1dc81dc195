use std::time::Duration;

use sqlx::{PgExecutor, Result};
use uuid::Uuid;

use crate::models::caller::Membership;
use crate::models::team::{Invitation, ReceivedInvitation};
use crate::models::workspace::Role;

/// Inviting an address again renews its invitation.
pub async fn upsert_invitation(
    executor: impl PgExecutor<'_>,
    inviter: &Membership,
    email: &str,
    role: Role,
    lifetime: Duration,
) -> Result<Invitation> {
    sqlx::query_as!(
        Invitation,
        r#"insert into invitations (workspace_id, email, role, invited_by_name, expires_at)
           values ($1, $2, $3, $4, now() + $5::interval)
           on conflict (email, workspace_id) do update
           set role = excluded.role, invited_by_name = excluded.invited_by_name,
               created_at = now(), expires_at = excluded.expires_at
           returning id, email, role as "role: _", invited_by_name, created_at, expires_at"#,
        inviter.workspace.id,
        email,
        role as Role,
        inviter.workspace.display_name,
        lifetime as Duration
    )
    .fetch_one(executor)
    .await
}

pub async fn list_for_workspace(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
) -> Result<Vec<Invitation>> {
    sqlx::query_as!(
        Invitation,
        r#"select id, email, role as "role: _", invited_by_name, created_at, expires_at
           from invitations where workspace_id = $1 and expires_at > now()
           order by created_at desc"#,
        workspace_id
    )
    .fetch_all(executor)
    .await
}

pub async fn list_for_email(
    executor: impl PgExecutor<'_>,
    email: &str,
) -> Result<Vec<ReceivedInvitation>> {
    sqlx::query_as!(
        ReceivedInvitation,
        r#"select invitations.id, name as workspace_name, role as "role: _", invited_by_name
           from invitations join workspaces on workspaces.id = workspace_id
           where email = $1 and expires_at > now()
           order by invitations.created_at desc"#,
        email
    )
    .fetch_all(executor)
    .await
}

/// Returns `None` unless the invitation is unexpired and addressed to `user_id`.
pub async fn find_workspace_id(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    user_id: Uuid,
) -> Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "select workspace_id from invitations
         where id = $1 and email = (select email from users where id = $2) and expires_at > now()",
        id,
        user_id
    )
    .fetch_optional(executor)
    .await
}

/// Returns the invitation's role, or `None` when the workspace has no such invitation.
pub async fn delete_invitation(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    id: Uuid,
) -> Result<Option<Role>> {
    sqlx::query_scalar!(
        r#"delete from invitations where workspace_id = $1 and id = $2
           returning role as "role: Role""#,
        workspace_id,
        id
    )
    .fetch_optional(executor)
    .await
}

pub async fn delete_expired(executor: impl PgExecutor<'_>) -> Result<()> {
    sqlx::query!("delete from invitations where expires_at <= now()").execute(executor).await?;
    Ok(())
}
