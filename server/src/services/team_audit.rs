//! Audit entries about the workspace itself, its members and its app tokens. They hold names and
//! roles, never an e-mail address, token or token hash, because every member syncs them.

use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db;
use crate::models::app_token::AppToken;
use crate::models::audit::{AuditEntry, Conflicts, RecordLabel, RecordLabels, to_raw_json};
use crate::models::caller::Membership;
use crate::models::change::{Action, REGISTRA_SOURCE_APP};
use crate::models::record::{DELETED, Fields};
use crate::models::workspace::Role;

/// The audited values of a workspace, member or app token at one moment.
pub struct Snapshot {
    entity_type: &'static str,
    id: Uuid,
    label: String,
    fields: Fields,
}

impl Snapshot {
    pub fn of_workspace(id: Uuid, name: &str) -> Self {
        let fields = Fields::from_iter([("name".to_owned(), json!(name))]);
        Self { entity_type: "workspace", id, label: name.to_owned(), fields }
    }

    pub fn of_member(user_id: Uuid, display_name: &str, role: Role) -> Self {
        let fields = Fields::from_iter([
            ("displayName".to_owned(), json!(display_name)),
            ("role".to_owned(), json!(role)),
        ]);
        Self { entity_type: "member", id: user_id, label: display_name.to_owned(), fields }
    }

    pub fn of_app_token(app_token: &AppToken) -> Self {
        let fields = Fields::from_iter([
            ("name".to_owned(), json!(app_token.name)),
            ("access".to_owned(), json!(app_token.access)),
            ("canWriteRelated".to_owned(), json!(app_token.can_write_related)),
        ]);
        Self { entity_type: "appToken", id: app_token.id, label: app_token.name.clone(), fields }
    }
}

pub async fn audit_create(
    connection: &mut PgConnection,
    author: &Membership,
    created: Snapshot,
) -> sqlx::Result<()> {
    append_entry(connection, author, Action::Create, Fields::new(), created).await
}

/// Audits the fields that differ, and writes no entry when none does.
pub async fn audit_update(
    connection: &mut PgConnection,
    author: &Membership,
    mut before: Snapshot,
    mut after: Snapshot,
) -> sqlx::Result<()> {
    after.fields.retain(|field, value| before.fields.get(field) != Some(value));
    before.fields.retain(|field, _| after.fields.contains_key(field));
    if after.fields.is_empty() {
        return Ok(());
    }
    append_entry(connection, author, Action::Update, before.fields, after).await
}

pub async fn audit_delete(
    connection: &mut PgConnection,
    author: &Membership,
    deleted: Snapshot,
) -> sqlx::Result<()> {
    let after =
        Snapshot { fields: Fields::from_iter([(DELETED.to_owned(), json!(true))]), ..deleted };
    append_entry(connection, author, Action::Delete, deleted.fields, after).await
}

async fn append_entry(
    connection: &mut PgConnection,
    author: &Membership,
    action: Action,
    old_values: Fields,
    after: Snapshot,
) -> sqlx::Result<()> {
    let workspace_id = author.workspace.id;
    let mut head = db::workspaces::lock_workspace(connection, workspace_id).await?;
    let previous_sequence =
        db::audit_entries::find_team_entity_sequence(&mut *connection, workspace_id, after.id)
            .await?;
    let label = RecordLabel { name: after.label, hex: None, code: None };
    let entry = head.append_entry(AuditEntry {
        id: Uuid::new_v4(),
        entity_type: after.entity_type.to_owned(),
        entity_id: after.id,
        action,
        old_values: to_raw_json(&old_values),
        new_values: to_raw_json(&after.fields),
        at: head.server_time,
        source_app: REGISTRA_SOURCE_APP.to_owned(),
        sequence: head.next_sequence(),
        previous_sequence,
        user_id: Some(author.user_id),
        user_name: author.workspace.display_name.clone(),
        app_token_id: None,
        received_at: head.server_time,
        record_labels: to_raw_json(&RecordLabels::from([(after.id, label)])),
        conflicts: to_raw_json(&Conflicts::new()),
        flagged: false,
        hash: String::new(),
    });
    db::audit_entries::insert_entries(&mut *connection, workspace_id, &[entry]).await?;
    db::workspaces::update_trail_head(connection, workspace_id, &head).await
}
