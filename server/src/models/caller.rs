//! Who is making a request, and what they may write.

use uuid::Uuid;

use super::app_token::AppTokenAccess;
use super::change::{Change, REGISTRA_SOURCE_APP};
use super::entities::EntityType;
use super::error::ErrorDetail;
use super::workspace::{Role, WorkspaceSummary};

/// A signed-in user, outside any workspace.
#[derive(Debug)]
pub struct UserSession {
    pub id: Uuid,
    pub user_id: Uuid,
}

/// A signed-in user who is a current member of the request's workspace.
#[derive(Debug, Clone)]
pub struct Membership {
    pub user_id: Uuid,
    pub workspace: WorkspaceSummary,
}

impl Membership {
    pub fn require_admin(&self) -> Result<(), ErrorDetail> {
        require_permission(self.workspace.role == Role::Admin, "the admin role is required")
    }
}

/// Another suite app, identified by its app token.
#[derive(Debug)]
pub struct ConnectedApp {
    pub app_token_id: Uuid,
    pub workspace_id: Uuid,
    pub name: String,
    pub access: AppTokenAccess,
    pub can_write_related: bool,
}

/// A member or app token of the request's workspace.
#[derive(Debug)]
pub enum Caller {
    Member(Membership),
    App(ConnectedApp),
}

impl Caller {
    pub fn workspace_id(&self) -> Uuid {
        match self {
            Self::Member(member) => member.workspace.id,
            Self::App(app) => app.workspace_id,
        }
    }

    /// The id of the user or of the app token.
    pub fn principal_id(&self) -> Uuid {
        match self {
            Self::Member(member) => member.user_id,
            Self::App(app) => app.app_token_id,
        }
    }

    pub fn user_id(&self) -> Option<Uuid> {
        matches!(self, Self::Member(_)).then(|| self.principal_id())
    }

    pub fn app_token_id(&self) -> Option<Uuid> {
        matches!(self, Self::App(_)).then(|| self.principal_id())
    }

    pub fn display_name(&self) -> &str {
        match self {
            Self::Member(member) => &member.workspace.display_name,
            Self::App(app) => &app.name,
        }
    }

    pub fn require_write_access(&self) -> Result<(), ErrorDetail> {
        let is_read_only = matches!(self, Self::App(app) if app.access == AppTokenAccess::ReadOnly);
        require_permission(!is_read_only, "the app token is read-only")
    }

    pub fn authorize_change(&self, change: &Change) -> Result<(), ErrorDetail> {
        if let Self::App(app) = self {
            require_permission(
                change.source_app == app.name,
                "sourceApp must equal the app token's name",
            )?;
        }
        match self {
            Self::App(app) if change.entity_type.is_related() => require_permission(
                app.can_write_related,
                "the app token cannot write quotes or invoices",
            ),
            Self::Member(_) if change.entity_type.is_related() => require_permission(
                change.source_app != REGISTRA_SOURCE_APP,
                "sourceApp registra cannot write quotes or invoices",
            ),
            Self::Member(member) if change.entity_type == EntityType::Settings => {
                member.require_admin()
            }
            _ => self.require_write_access(),
        }
    }
}

fn require_permission(is_permitted: bool, message: &str) -> Result<(), ErrorDetail> {
    if is_permitted { Ok(()) } else { Err(ErrorDetail::forbidden(message)) }
}
