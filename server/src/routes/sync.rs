use aide::axum::ApiRouter;
use aide::axum::routing::{get_with, post_with};
use axum::Json;
use axum::extract::{Query, State, WebSocketUpgrade};
use axum::response::Response;

use super::describe_operation;
use crate::error::ApiResult;
use crate::middleware::bodies::RawChanges;
use crate::models::caller::Caller;
use crate::models::sync::{PullQuery, PullResponse, PushResponse};
use crate::services::{live, sync};
use crate::state::AppState;

/// Enough for the credentials message. The default buffers take 130 KB per connection.
const SOCKET_BUFFER_BYTES: usize = 4096;

const LIVE_DESCRIPTION: &str = "Send `LiveCredentials` first. The server sends a \
    `LiveNotification` at once, after each commit, and in answer to the text `ping`. It closes \
    with 4401 when the token is invalid or revoked, and with 4403 when the membership is.";

pub fn build_router() -> ApiRouter<AppState> {
    ApiRouter::new()
        .api_route(
            "/sync/push",
            post_with(push_changes, describe_operation("pushChanges", "Merge a batch of changes")),
        )
        .api_route(
            "/sync/pull",
            get_with(
                pull_changes,
                describe_operation("pullChanges", "Read a page of records and audit entries"),
            ),
        )
        .api_route(
            "/sync/live",
            get_with(open_live_connection, |operation| {
                operation
                    .id("openLiveConnection")
                    .summary("Receive change notifications over a WebSocket")
                    .description(LIVE_DESCRIPTION)
            }),
        )
}

async fn push_changes(
    State(state): State<AppState>,
    caller: Caller,
    RawChanges(changes): RawChanges,
) -> ApiResult<Json<PushResponse>> {
    Ok(Json(sync::push_changes(&state.pool, &caller, changes).await?))
}

async fn pull_changes(
    State(state): State<AppState>,
    caller: Caller,
    Query(query): Query<PullQuery>,
) -> ApiResult<Json<PullResponse>> {
    sync::pull_page(&state.pool, caller, query.since.as_deref()).await.map(Json)
}

async fn open_live_connection(
    State(state): State<AppState>,
    upgrade: WebSocketUpgrade,
) -> Response {
    let tasks = state.tasks.clone();
    upgrade
        .read_buffer_size(SOCKET_BUFFER_BYTES)
        .write_buffer_size(SOCKET_BUFFER_BYTES)
        .max_frame_size(SOCKET_BUFFER_BYTES)
        .max_message_size(SOCKET_BUFFER_BYTES)
        .on_upgrade(move |socket| tasks.track_future(live::serve_connection(state, socket)))
}
