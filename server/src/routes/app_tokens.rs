use aide::axum::ApiRouter;
use aide::axum::routing::{delete_with, get_with};
use axum::Json;
use axum::extract::{Path, State};
use axum::response::NoContent;

use super::{IdPath, describe_operation};
use crate::db;
use crate::error::ApiResult;
use crate::middleware::authentication::Admin;
use crate::middleware::bodies::ValidJson;
use crate::models::app_token::{AppTokenList, CreateAppTokenRequest, CreatedAppToken};
use crate::services::app_tokens;
use crate::state::AppState;

pub fn build_router() -> ApiRouter<AppState> {
    ApiRouter::new()
        .api_route(
            "/app-tokens",
            get_with(list_app_tokens, describe_operation("listAppTokens", "List the app tokens"))
                .post_with(
                    create_app_token,
                    describe_operation("createAppToken", "Create an app token"),
                ),
        )
        .api_route(
            "/app-tokens/{id}",
            delete_with(
                revoke_app_token,
                describe_operation("revokeAppToken", "Revoke an app token"),
            ),
        )
}

async fn list_app_tokens(
    State(state): State<AppState>,
    Admin(admin): Admin,
) -> ApiResult<Json<AppTokenList>> {
    let app_tokens = db::app_tokens::list_tokens(&state.pool, admin.workspace.id).await?;
    Ok(Json(AppTokenList { app_tokens }))
}

async fn create_app_token(
    State(state): State<AppState>,
    Admin(admin): Admin,
    ValidJson(request): ValidJson<CreateAppTokenRequest>,
) -> ApiResult<Json<CreatedAppToken>> {
    app_tokens::create_app_token(&state.pool, &admin, &request).await.map(Json)
}

async fn revoke_app_token(
    State(state): State<AppState>,
    Admin(admin): Admin,
    Path(path): Path<IdPath>,
) -> ApiResult<NoContent> {
    app_tokens::revoke_app_token(&state.pool, &admin, path.id).await?;
    Ok(NoContent)
}
