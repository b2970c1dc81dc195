use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::authentication::begin_admin_transaction;
use super::members::add_member;
use super::sync::{SubmittedChange, apply_changes};
use super::team_audit::{Snapshot, audit_create, audit_update};
use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::models::account::parse_email;
use crate::models::caller::{Caller, Membership};
use crate::models::change::{Action, Change, REGISTRA_SOURCE_APP};
use crate::models::entities::EntityType;
use crate::models::entities::settings::Settings;
use crate::models::record::Fields;
use crate::models::timestamp::Timestamp;
use crate::models::workspace::{CreateWorkspaceRequest, Role, WorkspaceSummary};
use crate::state::AppState;

const INITIAL_HISTORY_MONTHS: i64 = 12;

/// Creates the workspace with its first admin and its settings record, and audits all three.
pub async fn create_workspace(
    state: &AppState,
    user_id: Uuid,
    request: CreateWorkspaceRequest,
) -> ApiResult<WorkspaceSummary> {
    let user = db::users::get_by_id(&state.pool, user_id).await?;
    if !state.config.signup_allowlist.allows(&parse_email(&user.email)?) {
        return Err(ApiError::forbidden("the user's email is not in SIGNUP_ALLOWLIST"));
    }

    let mut transaction = state.pool.begin().await?;
    let name = request.name.trim();
    let id = db::workspaces::insert_workspace(&mut *transaction, name, user_id).await?;
    let workspace = WorkspaceSummary {
        id,
        name: name.to_owned(),
        role: Role::Admin,
        display_name: request.display_name.trim().to_owned(),
    };
    let owner = Membership { user_id, workspace: workspace.clone() };
    audit_create(&mut transaction, &owner, Snapshot::of_workspace(id, name)).await?;
    add_member(&mut transaction, &owner).await?;
    create_settings(&mut transaction, owner, build_initial_settings(request)?).await?;
    transaction.commit().await?;
    Ok(workspace)
}

fn build_initial_settings(request: CreateWorkspaceRequest) -> anyhow::Result<Fields> {
    let settings = Settings {
        mode: request.mode.unwrap_or_default(),
        history_months: Some(INITIAL_HISTORY_MONTHS),
        language: request.language,
        paper_size: request.paper_size.unwrap_or_default(),
        currency_code: request.currency_code,
        ..Settings::default()
    };
    let mut fields: Fields = serde_json::from_value(serde_json::to_value(settings)?)?;
    fields.retain(|_, value| !value.is_null());
    Ok(fields)
}

/// Goes through the merge, which is the only code that writes a record.
async fn create_settings(
    connection: &mut PgConnection,
    owner: Membership,
    fields: Fields,
) -> ApiResult<()> {
    let change = Change {
        id: Uuid::new_v4(),
        entity_type: EntityType::Settings,
        entity_id: owner.workspace.id,
        action: Action::Create,
        old_values: Fields::new(),
        new_values: fields,
        at: Timestamp::now(),
        source_app: REGISTRA_SOURCE_APP.to_owned(),
    };
    let submitted = SubmittedChange { id: Some(change.id), content: Ok(change) };
    let response = apply_changes(connection, &Caller::Member(owner), vec![submitted]).await?;
    match response.results.into_iter().find_map(|result| result.error) {
        Some(error) => Err(error.into()),
        None => Ok(()),
    }
}

pub async fn rename_workspace(
    pool: &PgPool,
    admin: Membership,
    name: &str,
) -> ApiResult<WorkspaceSummary> {
    let (id, name) = (admin.workspace.id, name.trim());
    let mut transaction = begin_admin_transaction(pool, &admin).await?;
    let before =
        Snapshot::of_workspace(id, &db::workspaces::get_name(&mut *transaction, id).await?);
    db::workspaces::update_name(&mut *transaction, id, name).await?;
    audit_update(&mut transaction, &admin, before, Snapshot::of_workspace(id, name)).await?;
    transaction.commit().await?;
    Ok(WorkspaceSummary { name: name.to_owned(), ..admin.workspace })
}
