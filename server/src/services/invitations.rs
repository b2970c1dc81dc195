use std::time::Duration;

use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::authentication::begin_admin_transaction;
use super::mail::translations::select_translation;
use super::mail::{InvitationDetails, render_invitation_mail};
use super::members::add_member;
use super::rate_limits::{INVITATIONS_PER_EMAIL, INVITATIONS_PER_INVITER};
use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::models::account::parse_email;
use crate::models::caller::Membership;
use crate::models::error::{ErrorCode, ErrorDetail};
use crate::models::team::{CreateInvitationRequest, Invitation};
use crate::models::workspace::WorkspaceSummary;
use crate::state::AppState;

/// The mail texts state this lifetime.
const INVITATION_LIFETIME: Duration = Duration::from_hours(14 * 24);

/// Sends the mail before it stores the invitation, so that every listed invitation was mailed.
pub async fn create_invitation(
    state: &AppState,
    admin: &Membership,
    request: CreateInvitationRequest,
) -> ApiResult<Invitation> {
    let (pool, workspace) = (&state.pool, &admin.workspace);
    let recipient = parse_email(&request.email)?;
    let email = recipient.to_string();
    require_non_member(pool, workspace.id, &email).await?;
    INVITATIONS_PER_INVITER.count_request(pool, admin.user_id).await?;
    INVITATIONS_PER_EMAIL.count_request(pool, &email).await?;

    let workspace_language = db::records::get_language_setting(pool, workspace.id).await?;
    let translation = select_translation(request.language.or(workspace_language).as_deref());
    let details = InvitationDetails {
        workspace_name: &workspace.name,
        inviter_name: &workspace.display_name,
        role: request.role,
        email: &email,
        server_url: &state.config.public_url,
    };
    let mail = render_invitation_mail(translation, &details)?;
    state.mailer.send_mail(recipient, mail).await.map_err(|error| {
        tracing::error!("cannot send the invitation mail: {error:#}");
        ApiError::new(ErrorCode::ServiceUnavailable, "the SMTP server did not accept the mail")
    })?;

    let mut transaction = begin_admin_transaction(pool, admin).await?;
    // The recipient may have accepted an earlier invitation meanwhile. A second one would let them
    // rejoin after a removal.
    require_non_member(&mut *transaction, workspace.id, &email).await?;
    let invitation = db::invitations::upsert_invitation(
        &mut *transaction,
        admin,
        &email,
        request.role,
        INVITATION_LIFETIME,
    )
    .await?;
    transaction.commit().await?;
    Ok(invitation)
}

async fn require_non_member(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    email: &str,
) -> ApiResult<()> {
    let members = db::members::list_members(executor, workspace_id).await?;
    if members.iter().any(|member| member.email == email) {
        let error = ErrorDetail::new(ErrorCode::AlreadyMember, "email belongs to a current member");
        return Err(error.with_field("email").into());
    }
    Ok(())
}

pub async fn accept_invitation(
    pool: &PgPool,
    user_id: Uuid,
    invitation_id: Uuid,
    display_name: &str,
) -> ApiResult<WorkspaceSummary> {
    let build_error = || ApiError::not_found("invitation");
    let mut transaction = pool.begin().await?;
    let workspace_id =
        db::invitations::find_workspace_id(&mut *transaction, invitation_id, user_id)
            .await?
            .ok_or_else(build_error)?;
    // `create_invitation` also locks the workspace before the invitation, so they cannot deadlock.
    db::workspaces::lock_workspace(&mut transaction, workspace_id).await?;
    let role = db::invitations::delete_invitation(&mut *transaction, workspace_id, invitation_id)
        .await?
        .ok_or_else(build_error)?;
    let workspace = WorkspaceSummary {
        id: workspace_id,
        name: db::workspaces::get_name(&mut *transaction, workspace_id).await?,
        role,
        display_name: display_name.trim().to_owned(),
    };
    let membership = Membership { user_id, workspace };
    add_member(&mut transaction, &membership).await?;
    transaction.commit().await?;
    Ok(membership.workspace)
}
