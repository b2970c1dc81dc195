//! The layers around every route, and the extractors that routes share.

pub mod authentication;
pub mod bodies;
mod error_bodies;
pub mod sign_in_limit;

use std::time::Duration;

use axum::Router;
use axum::extract::Request;
use axum::http::{HeaderValue, Method, header};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::CorsLayer;
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::TraceLayer;

use crate::config::Config;

const CORS_PREFLIGHT_MAX_AGE: Duration = Duration::from_hours(1);

/// The last layer is the outermost.
pub fn apply_layers(router: Router, config: &Config) -> Router {
    let cors = CorsLayer::new()
        .allow_origin(config.cors_origins.clone())
        .allow_methods([Method::GET, Method::POST, Method::PATCH, Method::DELETE])
        .allow_headers([
            header::AUTHORIZATION,
            header::CONTENT_TYPE,
            authentication::WORKSPACE_ID_HEADER,
        ])
        .expose_headers([header::RETRY_AFTER])
        .max_age(CORS_PREFLIGHT_MAX_AGE);
    // Only the path is logged: the query string may hold a magic link's token.
    let trace = TraceLayer::new_for_http().make_span_with(|request: &Request| {
        tracing::info_span!("request", method = %request.method(), path = request.uri().path())
    });

    router
        .layer(CatchPanicLayer::new())
        .layer(axum::middleware::map_response(error_bodies::convert_to_json_error))
        .layer(SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ))
        .layer(SetResponseHeaderLayer::overriding(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(cors)
        .layer(trace)
}
