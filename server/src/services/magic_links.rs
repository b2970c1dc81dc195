use std::time::Duration;

use askama::Template;
use lettre::Address;

use super::accounts::{SignInMethod, start_session};
use super::mail::translations::{Translation, select_translation};
use super::mail::{LinkPage, render_sign_in_mail};
use super::rate_limits::{
    DAILY_MAGIC_LINKS_PER_EMAIL, MAGIC_LINKS_PER_EMAIL, PASSWORD_ATTEMPTS_PER_EMAIL,
};
use super::secrets::{generate_code, generate_token, hash_token};
use crate::db;
use crate::db::magic_links::NewMagicLink;
use crate::error::{ApiError, ApiResult};
use crate::models::account::{
    MagicLinkRequest, SignInResponse, VerifyMagicLinkRequest, parse_email,
};
use crate::models::error::{ErrorCode, ErrorDetail};
use crate::state::AppState;

/// The mail texts state this lifetime.
const LINK_LIFETIME: Duration = Duration::from_mins(15);
const MAX_CODE_ATTEMPTS: i32 = 5;

pub async fn request_link(state: &AppState, request: MagicLinkRequest) -> ApiResult<()> {
    let email = parse_email(&request.email)?;
    MAGIC_LINKS_PER_EMAIL.count_request(&state.pool, &email).await?;
    DAILY_MAGIC_LINKS_PER_EMAIL.count_request(&state.pool, &email).await?;

    // The rest runs after the response, so that neither its timing nor an SMTP failure reveals
    // whether the address may sign in.
    let translation = select_translation(request.language.as_deref());
    let task_state = state.clone();
    state.tasks.spawn(async move {
        if let Err(error) = send_link_if_allowed(&task_state, email, translation).await {
            tracing::error!("cannot send the sign-in mail: {error:#}");
        }
    });
    Ok(())
}

async fn send_link_if_allowed(
    state: &AppState,
    email: Address,
    translation: &Translation,
) -> anyhow::Result<()> {
    let may_sign_in = state.config.signup_allowlist.allows(&email)
        || db::members::is_member_or_invited(&state.pool, email.as_ref()).await?;
    if !may_sign_in {
        return Ok(());
    }

    let (token, code) = (generate_token(), generate_code());
    let link = NewMagicLink {
        email: email.as_ref(),
        token_hash: &hash_token(&token),
        code_hash: &state.signer.hash_code(email.as_ref(), &code),
        language: &translation.language,
        lifetime: LINK_LIFETIME,
    };
    db::magic_links::upsert_link(&state.pool, link).await?;

    let link_url = format!("{}/auth/link?token={token}", state.config.public_url);
    state.mailer.send_mail(email, render_sign_in_mail(translation, &link_url, &code)?).await
}

/// Leaves the token unused, because mail scanners open links before their recipient does.
pub async fn render_link_page(
    state: &AppState,
    token: &str,
    accept_language: Option<&str>,
) -> ApiResult<String> {
    let language = db::magic_links::find_language(&state.pool, &hash_token(token)).await?;
    let page = LinkPage {
        translation: select_translation(language.as_deref().or(accept_language)),
        valid_token: language.is_some().then_some(token),
    };
    Ok(page.render().map_err(anyhow::Error::from)?)
}

/// Consumes the link or code and starts a session. The first use creates the account.
pub async fn verify_link(
    state: &AppState,
    request: VerifyMagicLinkRequest,
) -> ApiResult<SignInResponse> {
    let build_error = || {
        ApiError::new(ErrorCode::InvalidToken, "the token or code is incorrect, used or expired")
    };
    let token_hash = resolve_token_hash(state, &request).await?.ok_or_else(build_error)?;

    let mut transaction = state.pool.begin().await?;
    let email = db::magic_links::consume_token(&mut *transaction, &token_hash)
        .await?
        .ok_or_else(build_error)?;
    let user_id = db::users::find_or_insert(&mut *transaction, &email).await?;
    let device_name = request.device_name.as_deref();
    let response = start_session(
        &mut transaction,
        &state.signer,
        user_id,
        SignInMethod::MagicLink,
        device_name,
    )
    .await?;
    transaction.commit().await?;

    // Failed attempts with a forgotten password must not block a login with the new one.
    PASSWORD_ATTEMPTS_PER_EMAIL.reset_count(&state.pool, &email).await?;
    Ok(response)
}

async fn resolve_token_hash(
    state: &AppState,
    request: &VerifyMagicLinkRequest,
) -> ApiResult<Option<Vec<u8>>> {
    match (&request.token, &request.email, &request.code) {
        (Some(token), _, _) => Ok(Some(hash_token(token).to_vec())),
        (None, Some(email), Some(code)) => {
            let email = parse_email(email)?.to_string();
            let code_hash = state.signer.hash_code(&email, code.trim());
            Ok(db::magic_links::attempt_code(&state.pool, &email, &code_hash, MAX_CODE_ATTEMPTS)
                .await?)
        }
        _ => {
            Err(ErrorDetail::invalid_field("token", "is required unless email and code are given")
                .into())
        }
    }
}
