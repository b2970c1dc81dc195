use reqwest::Method;

use crate::support::*;

const PREVIEW_ORIGIN: &str = "https://preview.example.com";

#[sqlx::test]
async fn health_is_200_when_the_database_answers(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;

    assert_eq!(server.anonymous.get("/health").await.expect_success()["status"], "ok");
}

#[sqlx::test]
async fn framework_errors_have_the_protocol_error_body(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    assert_eq!(admin.get("/unknown").await.get_error(), (404, "not_found"));
    assert_eq!(admin.get("/sync/push").await.get_error(), (405, "method_not_allowed"));
    assert_eq!(admin.delete("/sessions/not-a-uuid").await.get_error(), (400, "bad_request"));
    assert_eq!(admin.get("/sync/live").await.get_error(), (400, "bad_request"));
}

#[sqlx::test]
async fn a_body_that_is_not_json_is_400(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    for path in ["/auth/login", "/sync/push"] {
        assert_eq!(admin.post_text(path, "{".to_owned()).await.get_error(), (400, "bad_request"));
    }
}

#[sqlx::test]
async fn a_missing_body_field_is_named(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;

    let response = server.anonymous.post("/auth/login", json!({ "email": ADMIN_EMAIL })).await;

    assert_eq!(response.get_error(), (422, "invalid_field"));
    assert_eq!(response.body["error"]["field"], "password");
}

#[sqlx::test]
async fn an_oversized_sign_in_body_is_413(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;

    let response = server.anonymous.post_text("/auth/login", " ".repeat(64 * 1024 + 1)).await;

    assert_eq!(response.get_error(), (413, "payload_too_large"));
}

#[sqlx::test]
async fn a_missing_or_malformed_workspace_header_is_400(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    for workspace_id in ["", "northwind"] {
        let response = admin.with_workspace(workspace_id).get("/sync/pull").await;
        assert_eq!(response.get_error(), (400, "bad_request"));
    }
}

#[sqlx::test]
async fn an_error_response_has_cors_headers_for_a_configured_origin(pool: PgPool) {
    let server = TestServer::start(pool, &[("CORS_ORIGINS", PREVIEW_ORIGIN)]).await;
    let request = server.anonymous.build_request(Method::GET, "/unknown");

    let response = send_request(request.header("Origin", PREVIEW_ORIGIN)).await;

    assert_eq!(response.headers["access-control-allow-origin"], PREVIEW_ORIGIN);
}

#[sqlx::test]
async fn no_origin_is_allowed_by_default(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let request = server.anonymous.build_request(Method::GET, "/health");

    let response = send_request(request.header("Origin", PREVIEW_ORIGIN)).await;

    assert_eq!(response.headers.get("access-control-allow-origin"), None);
}

#[sqlx::test]
async fn a_pull_is_compressed_for_a_client_that_accepts_gzip(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    admin.push_changes(&build_resource_creates(10)).await;
    let request = admin.build_request(Method::GET, "/sync/pull");

    let response = send_request(request.header("Accept-Encoding", "gzip")).await;

    assert_eq!(response.headers["content-encoding"], "gzip");
}
