use std::time::Duration;

use sqlx::PgPool;
use uuid::Uuid;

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
    let members = db::members::list_members(pool, workspace.id).await?;
    if members.iter().any(|member| member.email == email) {
        let error = ErrorDetail::new(ErrorCode::AlreadyMember, "email belongs to a current member");
        return Err(error.with_field("email").into());
    }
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

    Ok(db::invitations::upsert_invitation(pool, admin, &email, request.role, INVITATION_LIFETIME)
        .await?)
}

pub async fn accept_invitation(
    pool: &PgPool,
    user_id: Uuid,
    invitation_id: Uuid,
    display_name: &str,
) -> ApiResult<WorkspaceSummary> {
    let mut transaction = pool.begin().await?;
    let invitation = db::invitations::consume_invitation(&mut *transaction, invitation_id, user_id)
        .await?
        .ok_or_else(|| ApiError::not_found("invitation"))?;
    let workspace = WorkspaceSummary {
        id: invitation.workspace_id,
        name: db::workspaces::get_name(&mut *transaction, invitation.workspace_id).await?,
        role: invitation.role,
        display_name: display_name.trim().to_owned(),
    };
    let membership = Membership { user_id, workspace };
    add_member(&mut transaction, &membership).await?;
    transaction.commit().await?;
    Ok(membership.workspace)
}
