use aide::axum::ApiRouter;
use aide::axum::routing::get_with;
use axum::Json;
use axum::extract::State;

use super::describe_operation;
use crate::error::ApiResult;
use crate::middleware::authentication::Admin;
use crate::models::verification::AuditVerification;
use crate::services::verification;
use crate::state::AppState;

pub fn build_router() -> ApiRouter<AppState> {
    ApiRouter::new().api_route(
        "/audit/verify",
        get_with(
            verify_audit_trail,
            describe_operation("verifyAuditTrail", "Verify the hash chain and the stored records"),
        ),
    )
}

async fn verify_audit_trail(
    State(state): State<AppState>,
    Admin(admin): Admin,
) -> ApiResult<Json<AuditVerification>> {
    verification::verify_audit_trail(&state, admin.workspace.id).await.map(Json)
}
