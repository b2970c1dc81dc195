use aide::axum::ApiRouter;
use aide::axum::routing::{delete_with, get_with, post_with};
use axum::Json;
use axum::extract::{Path, State};
use axum::response::NoContent;

use super::{IdPath, describe_operation};
use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::middleware::authentication::Admin;
use crate::middleware::bodies::ValidJson;
use crate::models::caller::UserSession;
use crate::models::team::{
    AcceptInvitationRequest, CreateInvitationRequest, Invitation, InvitationList,
};
use crate::models::workspace::WorkspaceSummary;
use crate::services::invitations;
use crate::state::AppState;

pub fn build_router() -> ApiRouter<AppState> {
    ApiRouter::new()
        .api_route(
            "/invitations",
            get_with(
                list_invitations,
                describe_operation("listInvitations", "List the open invitations"),
            )
            .post_with(
                create_invitation,
                describe_operation("createInvitation", "Mail or renew an invitation"),
            ),
        )
        .api_route(
            "/invitations/{id}",
            delete_with(
                withdraw_invitation,
                describe_operation("withdrawInvitation", "Withdraw an invitation"),
            ),
        )
        .api_route(
            "/invitations/{id}/accept",
            post_with(
                accept_invitation,
                describe_operation("acceptInvitation", "Accept one's own invitation"),
            ),
        )
}

async fn list_invitations(
    State(state): State<AppState>,
    Admin(admin): Admin,
) -> ApiResult<Json<InvitationList>> {
    let invitations = db::invitations::list_for_workspace(&state.pool, admin.workspace.id).await?;
    Ok(Json(InvitationList { invitations }))
}

async fn create_invitation(
    State(state): State<AppState>,
    Admin(admin): Admin,
    ValidJson(request): ValidJson<CreateInvitationRequest>,
) -> ApiResult<Json<Invitation>> {
    invitations::create_invitation(&state, &admin, request).await.map(Json)
}

async fn withdraw_invitation(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Path(path): Path<IdPath>,
) -> ApiResult<NoContent> {
    db::invitations::delete_invitation(&state.pool, admin.workspace.id, path.id)
        .await?
        .ok_or_else(|| ApiError::not_found("invitation"))?;
    Ok(NoContent)
}

async fn accept_invitation(
    State(state): State<AppState>,
    session: UserSession,
    Path(path): Path<IdPath>,
    ValidJson(request): ValidJson<AcceptInvitationRequest>,
) -> ApiResult<Json<WorkspaceSummary>> {
    invitations::accept_invitation(&state.pool, session.user_id, path.id, &request.display_name)
        .await
        .map(Json)
}
