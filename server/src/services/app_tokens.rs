use sqlx::PgPool;
use uuid::Uuid;

use super::authentication::begin_admin_transaction;
use super::secrets::{generate_token, hash_token};
use super::team_audit::{Snapshot, audit_create, audit_delete};
use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::models::app_token::{APP_TOKEN_PREFIX, CreateAppTokenRequest, CreatedAppToken};
use crate::models::caller::Membership;

pub async fn create_app_token(
    pool: &PgPool,
    admin: &Membership,
    request: &CreateAppTokenRequest,
) -> ApiResult<CreatedAppToken> {
    let token = format!("{APP_TOKEN_PREFIX}{}", generate_token());
    let token_hash = hash_token(&token);
    let mut transaction = begin_admin_transaction(pool, admin).await?;
    let app_token =
        db::app_tokens::insert_token(&mut *transaction, admin.workspace.id, request, &token_hash)
            .await?;
    audit_create(&mut transaction, admin, Snapshot::of_app_token(&app_token)).await?;
    transaction.commit().await?;
    Ok(CreatedAppToken { token, app_token })
}

pub async fn revoke_app_token(pool: &PgPool, admin: &Membership, id: Uuid) -> ApiResult<()> {
    let mut transaction = begin_admin_transaction(pool, admin).await?;
    let app_token = db::app_tokens::delete_token(&mut *transaction, admin.workspace.id, id)
        .await?
        .ok_or_else(|| ApiError::not_found("app token"))?;
    audit_delete(&mut transaction, admin, Snapshot::of_app_token(&app_token)).await?;
    Ok(transaction.commit().await?)
}
