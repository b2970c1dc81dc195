//! Resolves a bearer token to its caller on every request, so that a revocation applies at once.

use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use super::secrets::{Signer, hash_token};
use crate::db;
use crate::db::members::MembershipStatus;
use crate::error::{ApiError, ApiResult};
use crate::models::app_token::APP_TOKEN_PREFIX;
use crate::models::caller::{Caller, ConnectedApp, Membership, UserSession};
use crate::models::error::ErrorCode;
use crate::state::AppState;

pub const USER_REQUIRED_MESSAGE: &str = "an app token can only sync and use files";

enum Principal {
    User(UserSession),
    App(ConnectedApp),
}

pub async fn authenticate_user(state: &AppState, token: &str) -> ApiResult<UserSession> {
    let mut connection = state.pool.acquire().await?;
    match resolve_token(&mut connection, &state.signer, token).await? {
        Principal::User(session) => Ok(session),
        Principal::App(_) => Err(ApiError::forbidden(USER_REQUIRED_MESSAGE)),
    }
}

/// An app token belongs to one workspace, so it may omit `workspace_id`.
pub async fn authenticate_caller(
    state: &AppState,
    token: &str,
    workspace_id: Option<Uuid>,
) -> ApiResult<Caller> {
    let mut connection = state.pool.acquire().await?;
    match (resolve_token(&mut connection, &state.signer, token).await?, workspace_id) {
        (Principal::App(app), Some(workspace_id)) if app.workspace_id != workspace_id => {
            Err(ApiError::forbidden("the app token belongs to another workspace"))
        }
        (Principal::App(app), _) => Ok(Caller::App(app)),
        (Principal::User(session), Some(workspace_id)) => {
            get_membership(&mut connection, workspace_id, session.user_id).await.map(Caller::Member)
        }
        (Principal::User(_), None) => {
            Err(ApiError::new(ErrorCode::BadRequest, "the X-Workspace-Id header is required"))
        }
    }
}

async fn resolve_token(
    connection: &mut PgConnection,
    signer: &Signer,
    token: &str,
) -> ApiResult<Principal> {
    let principal = if token.starts_with(APP_TOKEN_PREFIX) {
        db::app_tokens::find_and_record_use(connection, &hash_token(token))
            .await?
            .map(Principal::App)
    } else if let Some(session_id) = signer.read_session_id(token) {
        db::sessions::find_and_extend(connection, session_id).await?.map(Principal::User)
    } else {
        None
    };
    principal.ok_or_else(build_unauthorized_error)
}

pub fn build_unauthorized_error() -> ApiError {
    ApiError::new(ErrorCode::Unauthorized, "the bearer token is invalid, expired or revoked")
}

/// Locks the workspace and reads `membership` again: the member may have been demoted or removed
/// while the request waited for its body or for the lock.
pub async fn lock_and_refresh_membership(
    connection: &mut PgConnection,
    membership: &Membership,
) -> ApiResult<Membership> {
    db::workspaces::lock_workspace(connection, membership.workspace.id).await?;
    get_membership(connection, membership.workspace.id, membership.user_id).await
}

/// Starts a transaction in which the workspace is locked and `admin` still has that role.
pub async fn begin_admin_transaction(
    pool: &PgPool,
    admin: &Membership,
) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    lock_and_refresh_membership(&mut transaction, admin).await?.require_admin()?;
    Ok(transaction)
}

async fn get_membership(
    connection: &mut PgConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Membership> {
    match db::members::get_membership_status(connection, workspace_id, user_id).await? {
        MembershipStatus::Current(workspace) => Ok(Membership { user_id, workspace }),
        MembershipStatus::Removed => {
            Err(ApiError::new(ErrorCode::MemberRemoved, "the user was removed from the workspace"))
        }
        MembershipStatus::NeverJoined => {
            Err(ApiError::forbidden("the user is not a member of the workspace"))
        }
    }
}
