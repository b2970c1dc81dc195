use std::time::Duration;

use aide::axum::ApiRouter;
use aide::axum::routing::{get_with, post_with};
use axum::Json;
use axum::body::Body;
use axum::extract::multipart::MultipartError;
use axum::extract::{Path, State};
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use futures_util::TryStreamExt;
use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use tokio_util::io::ReaderStream;
use tower_http::timeout::RequestBodyTimeoutLayer;

use super::describe_operation;
use crate::error::{ApiError, ApiResult};
use crate::middleware::bodies::FileUpload;
use crate::models::caller::Caller;
use crate::models::error::{ErrorCode, ErrorDetail};
use crate::services::files::build_file_size_error;
use crate::state::AppState;

/// Applies between chunks, so that a slow upload that still progresses is not aborted.
const UPLOAD_IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const DOWNLOAD_CHUNK_BYTES: usize = 64 * 1024;

pub fn build_router() -> ApiRouter<AppState> {
    ApiRouter::new()
        .api_route(
            "/files",
            post_with(
                upload_file,
                describe_operation("uploadFile", "Store a file of at most 50 MB"),
            ),
        )
        .api_route(
            "/files/{fileKey}",
            get_with(download_file, |operation| {
                operation.id("downloadFile").summary("Download a file").response::<200, Vec<u8>>()
            }),
        )
        .layer(RequestBodyTimeoutLayer::new(UPLOAD_IDLE_TIMEOUT))
}

/// A stored file of the workspace.
#[derive(Serialize, Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
struct StoredFile {
    /// The SHA-256 of the content, in lower-case hexadecimal.
    file_key: String,
}

async fn upload_file(
    State(state): State<AppState>,
    caller: Caller,
    FileUpload(mut multipart): FileUpload,
) -> ApiResult<Json<StoredFile>> {
    caller.require_write_access()?;
    while let Some(part) = multipart.next_field().await.map_err(convert_multipart_error)? {
        if part.name() == Some("file") {
            let chunks = part.map_err(convert_multipart_error);
            let file_key = state.file_store.store_file(caller.workspace_id(), chunks).await?;
            return Ok(Json(StoredFile { file_key }));
        }
    }
    Err(ErrorDetail::invalid_field("file", "is required").into())
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => build_file_size_error(),
        _ => ApiError::new(ErrorCode::BadRequest, "the multipart body is malformed or incomplete"),
    }
}

async fn download_file(
    State(state): State<AppState>,
    caller: Caller,
    Path(path): Path<StoredFile>,
) -> ApiResult<Response> {
    let file = state.file_store.open_file(caller.workspace_id(), &path.file_key).await?;
    // Always an attachment, so that a browser never renders an uploaded page on this origin.
    let headers = [
        (header::CONTENT_TYPE, HeaderValue::from_static("application/octet-stream")),
        (header::CONTENT_DISPOSITION, HeaderValue::from_static("attachment")),
        (header::CONTENT_LENGTH, HeaderValue::from(file.metadata().await?.len())),
    ];
    let body = Body::from_stream(ReaderStream::with_capacity(file, DOWNLOAD_CHUNK_BYTES));
    Ok((headers, body).into_response())
}
