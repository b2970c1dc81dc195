//! Request body extractors. Each enforces its own size limit and names it when it refuses.

use aide::OperationInput;
use aide::generate::GenContext;
use aide::openapi::{MediaType, Operation, RequestBody, SchemaObject};
use axum::Json;
use axum::body::Bytes;
use axum::extract::{DefaultBodyLimit, FromRequest, Multipart, Request};
use axum::http::StatusCode;
use schemars::{JsonSchema, json_schema};
use serde::de::{DeserializeOwned, IgnoredAny};
use serde_json::Value;
use serde_json::value::RawValue;
use validator::Validate;

use crate::error::{ApiError, ApiResult};
use crate::models::change::Change;
use crate::models::error::ErrorCode;
use crate::models::sync::PushRequest;
use crate::models::validation::{deserialize_model, validate_model};
use crate::services::files::MAX_FILE_BYTES;

/// Small, because sign-in bodies are parsed before any authentication.
const MAX_JSON_BYTES: usize = 64 * 1024;
const MAX_PUSH_BYTES: usize = 16 * 1024 * 1024;
const MAX_PUSH_CHANGES: usize = 1_000;
/// Leaves room for the multipart boundaries and headers around the largest file.
const MAX_UPLOAD_BYTES: usize = MAX_FILE_BYTES + 1024 * 1024;

/// A JSON body that has passed the rules of `T`.
pub struct ValidJson<T>(pub T);

impl<S: Sync, T: DeserializeOwned + Validate> FromRequest<S> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> ApiResult<Self> {
        let body = read_body(request, MAX_JSON_BYTES).await?;
        let json: Value = serde_json::from_slice(&body).map_err(|error| {
            ApiError::new(ErrorCode::BadRequest, format!("the body is not JSON: {error}"))
        })?;
        let model = deserialize_model(json)?;
        validate_model(&model)?;
        Ok(Self(model))
    }
}

impl<T: JsonSchema> OperationInput for ValidJson<T> {
    fn operation_input(context: &mut GenContext, operation: &mut Operation) {
        Json::<T>::operation_input(context, operation);
    }
}

/// The changes of a push, still unparsed, so that one malformed change cannot fail the others.
pub struct RawChanges(pub Vec<Box<RawValue>>);

impl<S: Sync> FromRequest<S> for RawChanges {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> ApiResult<Self> {
        let body = read_body(request, MAX_PUSH_BYTES).await?;
        // `IgnoredAny` counts the changes without allocating for them.
        let change_count = parse_changes::<IgnoredAny>(&body)?.len();
        if change_count > MAX_PUSH_CHANGES {
            let message =
                format!("changes has {change_count} items; the limit is {MAX_PUSH_CHANGES}");
            return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
        }
        parse_changes(&body).map(Self)
    }
}

impl OperationInput for RawChanges {
    fn operation_input(context: &mut GenContext, operation: &mut Operation) {
        Json::<PushRequest<Change>>::operation_input(context, operation);
    }
}

fn parse_changes<T: DeserializeOwned>(body: &[u8]) -> ApiResult<Vec<T>> {
    match serde_json::from_slice::<PushRequest<T>>(body) {
        Ok(request) => Ok(request.changes),
        Err(_) => Err(ApiError::new(
            ErrorCode::BadRequest,
            "the body must be a JSON object with a changes array",
        )),
    }
}

/// A multipart body that is read as a stream.
pub struct FileUpload(pub Multipart);

impl<S: Sync> FromRequest<S> for FileUpload {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, _: &S) -> ApiResult<Self> {
        DefaultBodyLimit::max(MAX_UPLOAD_BYTES).apply(&mut request);
        match Multipart::from_request(request, &()).await {
            Ok(multipart) => Ok(Self(multipart)),
            Err(_) => Err(ApiError::new(
                ErrorCode::BadRequest,
                "Content-Type must be multipart/form-data with a boundary",
            )),
        }
    }
}

impl OperationInput for FileUpload {
    fn operation_input(context: &mut GenContext, operation: &mut Operation) {
        let json_schema = json_schema!({
            "type": "object",
            "properties": { "file": { "type": "string", "format": "binary" } },
            "required": ["file"],
        });
        let schema = Some(SchemaObject { json_schema, example: None, external_docs: None });
        let content =
            [("multipart/form-data".to_owned(), MediaType { schema, ..Default::default() })].into();
        aide::operation::set_body(
            context,
            operation,
            RequestBody { content, required: true, ..Default::default() },
        );
    }
}

async fn read_body(mut request: Request, max_bytes: usize) -> ApiResult<Bytes> {
    DefaultBodyLimit::max(max_bytes).apply(&mut request);
    Bytes::from_request(request, &()).await.map_err(|rejection| match rejection.status() {
        StatusCode::PAYLOAD_TOO_LARGE => ApiError::new(
            ErrorCode::PayloadTooLarge,
            format!("the body must be at most {max_bytes} bytes"),
        ),
        _ => ApiError::new(ErrorCode::BadRequest, "the body is incomplete"),
    })
}
