//! One router per resource. Handlers only extract, call a service or a query, and wrap the result.

mod account;
mod app_tokens;
mod audit;
mod auth;
mod files;
mod health;
mod invitations;
mod members;
mod sync;
mod workspaces;

use std::time::Duration;

use aide::axum::ApiRouter;
use aide::transform::TransformOperation;
use axum::http::StatusCode;
use schemars::JsonSchema;
use serde::Deserialize;
use tower_http::CompressionLevel;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::SizeAbove;
use tower_http::timeout::TimeoutLayer;
use uuid::Uuid;

use crate::state::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);
/// Takes half the CPU time of the default level.
const GZIP_LEVEL: CompressionLevel = CompressionLevel::Precise(2);
/// A smaller body is not worth the compressor's start-up time.
const MIN_COMPRESSED_BYTES: u64 = 2048;

pub fn build_router() -> ApiRouter<AppState> {
    ApiRouter::new()
        .merge(health::build_router())
        .merge(auth::build_router())
        .merge(account::build_router())
        .merge(workspaces::build_router())
        .merge(members::build_router())
        .merge(invitations::build_router())
        .merge(app_tokens::build_router())
        .merge(sync::build_router())
        .layer(TimeoutLayer::with_status_code(StatusCode::SERVICE_UNAVAILABLE, REQUEST_TIMEOUT))
        .layer(
            CompressionLayer::new()
                .quality(GZIP_LEVEL)
                .compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES)),
        )
        // Outside both layers: these have their own timeouts, and a download needs its
        // Content-Length, which compression removes.
        .merge(audit::build_router())
        .merge(files::build_router())
}

#[derive(Deserialize, JsonSchema)]
struct IdPath {
    id: Uuid,
}

/// Sets an operation's id and summary in `openapi.json`.
fn describe_operation(
    id: &'static str,
    summary: &'static str,
) -> impl FnOnce(TransformOperation) -> TransformOperation {
    move |operation| operation.id(id).summary(summary)
}
