use std::time::Duration;

use super::accounts::{SignInMethod, start_session};
use super::authentication::build_unauthorized_error;
use super::rate_limits::PASSWORD_ATTEMPTS_PER_EMAIL;
use crate::db;
use crate::db::users::Credentials;
use crate::error::{ApiError, ApiResult};
use crate::models::account::{LoginRequest, SetPasswordRequest, SignInResponse, parse_email};
use crate::models::caller::UserSession;
use crate::models::error::{ErrorCode, ErrorDetail};
use crate::state::AppState;

/// How long a magic-link session may set a password without `currentPassword`.
const PASSWORD_RESET_WINDOW: Duration = Duration::from_mins(15);

pub async fn log_in(state: &AppState, request: LoginRequest) -> ApiResult<SignInResponse> {
    let email = parse_email(&request.email)?;
    let build_error =
        || ApiError::new(ErrorCode::InvalidCredentials, "email or password is incorrect");
    let credentials = verify_credentials(state, email.as_ref(), request.password)
        .await?
        .ok_or_else(build_error)?;

    let mut transaction = state.pool.begin().await?;
    // Without this lock, the session would survive a concurrent password change.
    if !db::users::lock_credentials(&mut transaction, &credentials).await? {
        return Err(build_error());
    }
    let response = start_session(
        &mut transaction,
        &state.signer,
        credentials.user_id,
        SignInMethod::Password,
        request.device_name.as_deref(),
    )
    .await?;
    transaction.commit().await?;
    Ok(response)
}

/// Sets the password and ends the user's other sessions.
pub async fn set_password(
    state: &AppState,
    session: &UserSession,
    request: SetPasswordRequest,
) -> ApiResult<()> {
    check_current_password(state, session, request.current_password).await?;
    let permit = state.hashing_pool.acquire_permit().await?;
    let password_hash = permit.hash_password(request.password).await?;

    let mut transaction = state.pool.begin().await?;
    db::users::update_password_hash(&mut *transaction, session.user_id, &password_hash).await?;
    // A concurrent password change may have ended this session while the update waited for it.
    db::sessions::find_and_extend(&mut *transaction, session.id)
        .await?
        .ok_or_else(build_unauthorized_error)?;
    db::sessions::delete_other_sessions(&mut *transaction, session).await?;
    Ok(transaction.commit().await?)
}

async fn check_current_password(
    state: &AppState,
    session: &UserSession,
    current_password: Option<String>,
) -> ApiResult<()> {
    let is_authorized = match current_password.filter(|password| !password.is_empty()) {
        Some(password) => {
            let user = db::users::get_by_id(&state.pool, session.user_id).await?;
            verify_credentials(state, &user.email, password).await?.is_some()
        }
        None => {
            db::sessions::is_from_recent_magic_link(&state.pool, session.id, PASSWORD_RESET_WINDOW)
                .await?
        }
    };
    if !is_authorized {
        let error =
            ErrorDetail::new(ErrorCode::WrongPassword, "currentPassword is missing or incorrect");
        return Err(error.with_field("currentPassword").into());
    }
    Ok(())
}

/// Returns the stored credentials of `email` when `password` matches them.
async fn verify_credentials(
    state: &AppState,
    email: &str,
    password: String,
) -> ApiResult<Option<Credentials>> {
    // Counting under the permit keeps a burst of correct logins from exhausting the limit.
    let permit = state.hashing_pool.acquire_permit().await?;
    PASSWORD_ATTEMPTS_PER_EMAIL.count_request(&state.pool, email).await?;
    let credentials = db::users::find_credentials(&state.pool, email).await?;
    let stored_hash = credentials.as_ref().map(|stored| stored.password_hash.clone());
    if !permit.verify_password(password, stored_hash).await? {
        return Ok(None);
    }
    PASSWORD_ATTEMPTS_PER_EMAIL.reset_count(&state.pool, email).await?;
    Ok(credentials)
}
