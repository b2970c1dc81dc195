use std::time::Duration;

use uuid::Uuid;

use super::accounts::{SignInMethod, start_session};
use super::rate_limits::PASSWORD_ATTEMPTS_PER_EMAIL;
use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::models::account::{LoginRequest, SetPasswordRequest, SignInResponse, parse_email};
use crate::models::caller::UserSession;
use crate::models::error::{ErrorCode, ErrorDetail};
use crate::state::AppState;

/// How long a magic link proves the address well enough to replace a forgotten password.
const PASSWORD_RESET_WINDOW: Duration = Duration::from_mins(15);

pub async fn log_in(state: &AppState, request: LoginRequest) -> ApiResult<SignInResponse> {
    let email = parse_email(&request.email)?;
    let user_id =
        verify_credentials(state, email.as_ref(), request.password).await?.ok_or_else(|| {
            ApiError::new(ErrorCode::InvalidCredentials, "email or password is incorrect")
        })?;
    let mut connection = state.pool.acquire().await?;
    let device_name = request.device_name.as_deref();
    start_session(&mut connection, &state.signer, user_id, SignInMethod::Password, device_name)
        .await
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
    db::sessions::delete_other_sessions(&mut *transaction, session).await?;
    Ok(transaction.commit().await?)
}

async fn check_current_password(
    state: &AppState,
    session: &UserSession,
    current_password: Option<String>,
) -> ApiResult<()> {
    let user = db::users::get_by_id(&state.pool, session.user_id).await?;
    let may_reset =
        db::sessions::is_from_recent_magic_link(&state.pool, session.id, PASSWORD_RESET_WINDOW)
            .await?;
    let is_authorized = match current_password.filter(|password| !password.is_empty()) {
        _ if !user.has_password => true,
        Some(password) => verify_credentials(state, &user.email, password).await?.is_some(),
        None => may_reset,
    };
    if !is_authorized {
        let error =
            ErrorDetail::new(ErrorCode::WrongPassword, "currentPassword is missing or incorrect");
        return Err(error.with_field("currentPassword").into());
    }
    Ok(())
}

/// Returns the user's id when `password` is theirs.
async fn verify_credentials(
    state: &AppState,
    email: &str,
    password: String,
) -> ApiResult<Option<Uuid>> {
    // Counting under the permit keeps a burst of correct logins from exhausting the limit.
    let permit = state.hashing_pool.acquire_permit().await?;
    PASSWORD_ATTEMPTS_PER_EMAIL.count_request(&state.pool, email).await?;
    let credentials = db::users::find_credentials(&state.pool, email).await?;
    let (user_id, stored_hash) =
        credentials.map(|stored| (stored.user_id, stored.password_hash)).unzip();
    if !permit.verify_password(password, stored_hash).await? {
        return Ok(None);
    }
    PASSWORD_ATTEMPTS_PER_EMAIL.reset_count(&state.pool, email).await?;
    Ok(user_id)
}
