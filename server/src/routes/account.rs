use aide::axum::ApiRouter;
use aide::axum::routing::{delete_with, get_with};
use axum::Json;
use axum::extract::{Path, State};
use axum::response::NoContent;

use super::{IdPath, describe_operation};
use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::models::account::{Account, SessionList};
use crate::models::caller::UserSession;
use crate::services::accounts;
use crate::state::AppState;

pub fn build_router() -> ApiRouter<AppState> {
    ApiRouter::new()
        .api_route(
            "/account",
            get_with(get_account, describe_operation("getAccount", "Get the signed-in account")),
        )
        .api_route(
            "/sessions",
            get_with(
                list_sessions,
                describe_operation("listSessions", "List the signed-in devices"),
            ),
        )
        .api_route(
            "/sessions/{id}",
            delete_with(revoke_session, describe_operation("revokeSession", "Sign out a device")),
        )
}

async fn get_account(
    State(state): State<AppState>,
    session: UserSession,
) -> ApiResult<Json<Account>> {
    let mut connection = state.pool.acquire().await?;
    accounts::get_account(&mut connection, session.user_id).await.map(Json)
}

async fn list_sessions(
    State(state): State<AppState>,
    session: UserSession,
) -> ApiResult<Json<SessionList>> {
    let sessions = db::sessions::list_for_user(&state.pool, &session).await?;
    Ok(Json(SessionList { sessions }))
}

async fn revoke_session(
    State(state): State<AppState>,
    session: UserSession,
    Path(path): Path<IdPath>,
) -> ApiResult<NoContent> {
    if !db::sessions::delete_session(&state.pool, session.user_id, path.id).await? {
        return Err(ApiError::not_found("session"));
    }
    Ok(NoContent)
}
