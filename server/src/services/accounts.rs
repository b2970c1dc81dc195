use sqlx::PgConnection;
use uuid::Uuid;

use super::secrets::Signer;
use crate::db;
use crate::error::ApiResult;
use crate::models::account::{Account, SignInResponse};

#[derive(PartialEq, Eq)]
pub enum SignInMethod {
    MagicLink,
    Password,
}

pub async fn start_session(
    connection: &mut PgConnection,
    signer: &Signer,
    user_id: Uuid,
    method: SignInMethod,
    device_name: Option<&str>,
) -> ApiResult<SignInResponse> {
    let is_from_magic_link = method == SignInMethod::MagicLink;
    let session_id =
        db::sessions::insert_session(&mut *connection, user_id, device_name, is_from_magic_link)
            .await?;
    Ok(SignInResponse {
        token: signer.sign_session_token(session_id)?,
        account: get_account(connection, user_id).await?,
    })
}

pub async fn get_account(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Account> {
    let user = db::users::get_by_id(&mut *connection, user_id).await?;
    let workspaces = db::members::list_workspaces(&mut *connection, user_id).await?;
    let invitations = db::invitations::list_for_email(connection, &user.email).await?;
    Ok(Account { user, workspaces, invitations })
}
