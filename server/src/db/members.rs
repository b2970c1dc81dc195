use sqlx::{PgExecutor, Result};
use uuid::Uuid;

use crate::models::caller::Membership;
use crate::models::team::Member;
use crate::models::workspace::{Role, WorkspaceSummary};

pub enum MembershipStatus {
    Current(WorkspaceSummary),
    Removed,
    NeverJoined,
}

pub async fn get_membership_status(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    user_id: Uuid,
) -> Result<MembershipStatus> {
    let row = sqlx::query!(
        r#"select name, role as "role: Role", display_name, is_removed
           from members join workspaces on workspaces.id = workspace_id
           where workspace_id = $1 and user_id = $2"#,
        workspace_id,
        user_id
    )
    .fetch_optional(executor)
    .await?;
    Ok(match row {
        None => MembershipStatus::NeverJoined,
        Some(row) if row.is_removed => MembershipStatus::Removed,
        Some(row) => MembershipStatus::Current(WorkspaceSummary {
            id: workspace_id,
            name: row.name,
            role: row.role,
            display_name: row.display_name,
        }),
    })
}

pub async fn list_workspaces(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> Result<Vec<WorkspaceSummary>> {
    sqlx::query_as!(
        WorkspaceSummary,
        r#"select id, name, role as "role: _", display_name
           from members join workspaces on workspaces.id = workspace_id
           where user_id = $1 and not is_removed
           order by joined_at, id"#,
        user_id
    )
    .fetch_all(executor)
    .await
}

pub async fn list_members(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
) -> Result<Vec<Member>> {
    sqlx::query_as!(
        Member,
        r#"select user_id, email, display_name, role as "role: _", joined_at
           from members join users on users.id = user_id
           where workspace_id = $1 and not is_removed
           order by lower(display_name), email"#,
        workspace_id
    )
    .fetch_all(executor)
    .await
}

pub async fn is_member_or_invited(executor: impl PgExecutor<'_>, email: &str) -> Result<bool> {
    sqlx::query_scalar!(
        r#"select exists (
               select from members join users on users.id = user_id
               where email = $1 and not is_removed
           ) or exists (
               select from invitations where email = $1 and expires_at > now()
           ) as "exists!""#,
        email
    )
    .fetch_one(executor)
    .await
}

/// Adds a member or reinstates a removed one. Returns false when the user is a current member.
pub async fn insert_member(executor: impl PgExecutor<'_>, membership: &Membership) -> Result<bool> {
    let result = sqlx::query!(
        "insert into members (workspace_id, user_id, display_name, role) values ($1, $2, $3, $4)
         on conflict (workspace_id, user_id) do update
         set display_name = excluded.display_name, role = excluded.role,
             is_removed = false, joined_at = now()
         where members.is_removed",
        membership.workspace.id,
        membership.user_id,
        membership.workspace.display_name,
        membership.workspace.role as Role
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn update_member(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    member: &Member,
) -> Result<()> {
    sqlx::query!(
        "update members set display_name = $3, role = $4 where workspace_id = $1 and user_id = $2",
        workspace_id,
        member.user_id,
        member.display_name,
        member.role as Role
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn mark_removed(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    user_id: Uuid,
) -> Result<()> {
    sqlx::query!(
        "update members set is_removed = true where workspace_id = $1 and user_id = $2",
        workspace_id,
        user_id
    )
    .execute(executor)
    .await?;
    Ok(())
}
