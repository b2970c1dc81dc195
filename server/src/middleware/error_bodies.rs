use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};

use crate::models::error::{ErrorCode, ErrorDetail, ErrorResponse};

/// Gives the protocol's error body to the plain-text and empty errors of axum and tower-http.
pub async fn convert_to_json_error(response: Response) -> Response {
    let status = response.status();
    let is_error = status.is_client_error() || status.is_server_error();
    let is_json = response
        .headers()
        .get(header::CONTENT_TYPE)
        .is_some_and(|value| value == "application/json");
    if !is_error || is_json {
        return response;
    }

    let (code, message) = match status {
        StatusCode::NOT_FOUND => (ErrorCode::NotFound, "no route has this path"),
        StatusCode::METHOD_NOT_ALLOWED => {
            (ErrorCode::MethodNotAllowed, "the route does not support this method")
        }
        StatusCode::SERVICE_UNAVAILABLE => (ErrorCode::ServiceUnavailable, "the request timed out"),
        _ if status.is_server_error() => (ErrorCode::InternalError, "internal server error"),
        _ => (ErrorCode::BadRequest, "the request's path, query or headers are malformed"),
    };
    let (mut parts, _) = response.into_parts();
    parts.headers.remove(header::CONTENT_TYPE);
    parts.headers.remove(header::CONTENT_LENGTH);
    parts.headers.remove(header::CONTENT_ENCODING);
    (parts, Json(ErrorResponse { error: ErrorDetail::new(code, message) })).into_response()
}
