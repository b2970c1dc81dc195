use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::authentication::lock_and_refresh_membership;
use super::team_audit::{Snapshot, audit_create, audit_delete, audit_update};
use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::models::caller::Membership;
use crate::models::error::ErrorCode;
use crate::models::team::{Member, UpdateMemberRequest};
use crate::models::workspace::Role;

pub async fn add_member(connection: &mut PgConnection, membership: &Membership) -> ApiResult<()> {
    let workspace = &membership.workspace;
    db::workspaces::lock_workspace(connection, workspace.id).await?;
    if !db::members::insert_member(&mut *connection, membership).await? {
        return Err(ApiError::new(ErrorCode::AlreadyMember, "the user is already a member"));
    }
    let created = Snapshot::of_member(membership.user_id, &workspace.display_name, workspace.role);
    Ok(audit_create(connection, membership, created).await?)
}

/// Members may change their own display name. Every other change needs an admin.
pub async fn update_member(
    pool: &PgPool,
    author: &Membership,
    user_id: Uuid,
    request: UpdateMemberRequest,
) -> ApiResult<Member> {
    let mut transaction = pool.begin().await?;
    let author = lock_and_refresh_membership(&mut transaction, author).await?;
    if user_id != author.user_id || request.role.is_some() {
        author.require_admin()?;
    }
    let workspace_id = author.workspace.id;
    let before = get_member(&mut transaction, workspace_id, user_id).await?;
    let after = Member {
        display_name: request
            .display_name
            .as_ref()
            .unwrap_or(&before.display_name)
            .trim()
            .to_owned(),
        role: request.role.unwrap_or(before.role),
        ..before.clone()
    };
    db::members::update_member(&mut *transaction, workspace_id, &after).await?;
    require_remaining_admin(&mut transaction, workspace_id).await?;
    audit_update(&mut transaction, &author, take_snapshot(&before), take_snapshot(&after)).await?;
    transaction.commit().await?;
    Ok(after)
}

/// Members may leave. Removing someone else needs an admin.
pub async fn remove_member(pool: &PgPool, author: &Membership, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let author = lock_and_refresh_membership(&mut transaction, author).await?;
    if user_id != author.user_id {
        author.require_admin()?;
    }
    let workspace_id = author.workspace.id;
    let member = get_member(&mut transaction, workspace_id, user_id).await?;
    db::members::mark_removed(&mut *transaction, workspace_id, user_id).await?;
    require_remaining_admin(&mut transaction, workspace_id).await?;
    audit_delete(&mut transaction, &author, take_snapshot(&member)).await?;
    Ok(transaction.commit().await?)
}

async fn get_member(
    connection: &mut PgConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Member> {
    let members = db::members::list_members(connection, workspace_id).await?;
    members
        .into_iter()
        .find(|member| member.user_id == user_id)
        .ok_or_else(|| ApiError::not_found("member"))
}

/// The workspace must be locked, or two admins could leave concurrently.
async fn require_remaining_admin(
    connection: &mut PgConnection,
    workspace_id: Uuid,
) -> ApiResult<()> {
    let members = db::members::list_members(connection, workspace_id).await?;
    if !members.iter().any(|member| member.role == Role::Admin) {
        return Err(ApiError::new(
            ErrorCode::LastAdmin,
            "the last admin cannot be removed or demoted",
        ));
    }
    Ok(())
}

fn take_snapshot(member: &Member) -> Snapshot {
    Snapshot::of_member(member.user_id, &member.display_name, member.role)
}
