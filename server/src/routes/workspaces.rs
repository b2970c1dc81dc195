use aide::axum::ApiRouter;
use aide::axum::routing::{patch_with, post_with};
use axum::Json;
use axum::extract::State;

use super::describe_operation;
use crate::error::ApiResult;
use crate::middleware::authentication::Admin;
use crate::middleware::bodies::ValidJson;
use crate::models::caller::UserSession;
use crate::models::workspace::{CreateWorkspaceRequest, RenameWorkspaceRequest, WorkspaceSummary};
use crate::services::workspaces;
use crate::state::AppState;

pub fn build_router() -> ApiRouter<AppState> {
    ApiRouter::new()
        .api_route(
            "/workspaces",
            post_with(
                create_workspace,
                describe_operation("createWorkspace", "Create a workspace"),
            ),
        )
        .api_route(
            "/workspace",
            patch_with(
                rename_workspace,
                describe_operation("renameWorkspace", "Rename the workspace"),
            ),
        )
}

async fn create_workspace(
    State(state): State<AppState>,
    session: UserSession,
    ValidJson(request): ValidJson<CreateWorkspaceRequest>,
) -> ApiResult<Json<WorkspaceSummary>> {
    workspaces::create_workspace(&state, session.user_id, request).await.map(Json)
}

async fn rename_workspace(
    State(state): State<AppState>,
    Admin(admin): Admin,
    ValidJson(request): ValidJson<RenameWorkspaceRequest>,
) -> ApiResult<Json<WorkspaceSummary>> {
    workspaces::rename_workspace(&state.pool, admin, &request.name).await.map(Json)
}
