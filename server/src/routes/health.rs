use aide::axum::ApiRouter;
use aide::axum::routing::get_with;
use axum::Json;
use axum::extract::State;
use schemars::JsonSchema;
use serde::Serialize;

use super::describe_operation;
use crate::db;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn build_router() -> ApiRouter<AppState> {
    ApiRouter::new().api_route(
        "/health",
        get_with(get_health, describe_operation("getHealth", "Check that the database answers")),
    )
}

/// The server and its database are available.
#[derive(Serialize, JsonSchema)]
struct Health {
    status: &'static str,
    version: &'static str,
}

async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    db::check_connection(&state.pool).await?;
    Ok(Json(Health { status: "ok", version: env!("CARGO_PKG_VERSION") }))
}
