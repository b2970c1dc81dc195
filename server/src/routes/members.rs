use aide::axum::ApiRouter;
use aide::axum::routing::{get_with, patch_with};
use axum::Json;
use axum::extract::{Path, State};
use axum::response::NoContent;
use schemars::JsonSchema;
use serde::Deserialize;
use uuid::Uuid;

use super::describe_operation;
use crate::db;
use crate::error::ApiResult;
use crate::middleware::bodies::ValidJson;
use crate::models::caller::Membership;
use crate::models::team::{Member, MemberList, UpdateMemberRequest};
use crate::services::members;
use crate::state::AppState;

pub fn build_router() -> ApiRouter<AppState> {
    ApiRouter::new()
        .api_route(
            "/members",
            get_with(list_members, describe_operation("listMembers", "List the members")),
        )
        .api_route(
            "/members/{userId}",
            patch_with(
                update_member,
                describe_operation(
                    "updateMember",
                    "Change a member (admin) or one's own display name",
                ),
            )
            .delete_with(
                remove_member,
                describe_operation("removeMember", "Remove a member (admin) or leave"),
            ),
        )
}

#[derive(Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
struct MemberPath {
    user_id: Uuid,
}

async fn list_members(
    State(state): State<AppState>,
    membership: Membership,
) -> ApiResult<Json<MemberList>> {
    let members = db::members::list_members(&state.pool, membership.workspace.id).await?;
    Ok(Json(MemberList { members }))
}

async fn update_member(
    State(state): State<AppState>,
    author: Membership,
    Path(path): Path<MemberPath>,
    ValidJson(request): ValidJson<UpdateMemberRequest>,
) -> ApiResult<Json<Member>> {
    members::update_member(&state.pool, &author, path.user_id, request).await.map(Json)
}

async fn remove_member(
    State(state): State<AppState>,
    author: Membership,
    Path(path): Path<MemberPath>,
) -> ApiResult<NoContent> {
    members::remove_member(&state.pool, &author, path.user_id).await?;
    Ok(NoContent)
}
