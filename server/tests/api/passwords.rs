use crate::support::*;

const PASSWORD: &str = "first password";
const NEW_PASSWORD: &str = "second password";

/// Returns the server and a session that came from a magic link.
async fn start_with_password(pool: PgPool) -> (TestServer, Client) {
    let (server, admin) = start_with_workspace(pool).await;
    admin.post("/auth/password", json!({ "password": PASSWORD })).await.expect_success();
    (server, admin)
}

async fn start_password_session(server: &TestServer) -> Client {
    let session = server.anonymous.log_in(ADMIN_EMAIL, PASSWORD).await.expect_success();
    server.anonymous.with_token(&session["token"])
}

#[sqlx::test]
async fn login_returns_the_account_with_its_workspaces(pool: PgPool) {
    let (server, admin) = start_with_password(pool).await;

    let session = server.anonymous.log_in(ADMIN_EMAIL, PASSWORD).await.expect_success();

    let expected_workspace = json!({
        "id": admin.workspace_id, "name": "Northwind", "role": "admin", "displayName": "Ana Silva",
    });
    assert_eq!(
        session["user"],
        json!({ "id": admin.user_id, "email": ADMIN_EMAIL, "hasPassword": true })
    );
    assert_eq!(session["workspaces"], json!([expected_workspace]));
}

#[sqlx::test]
async fn a_wrong_password_and_an_unknown_account_get_the_same_401(pool: PgPool) {
    let (server, _) = start_with_password(pool).await;

    let wrong_password = server.anonymous.log_in(ADMIN_EMAIL, "wrong").await;
    let unknown_account = server.anonymous.log_in(COLLEAGUE_EMAIL, PASSWORD).await;

    assert_eq!(wrong_password.get_error(), (401, "invalid_credentials"));
    assert_eq!(unknown_account.body, wrong_password.body);
}

#[sqlx::test]
async fn an_account_without_a_password_cannot_log_in(pool: PgPool) {
    let (server, _) = start_with_workspace(pool).await;

    assert_eq!(
        server.anonymous.log_in(ADMIN_EMAIL, "").await.get_error(),
        (401, "invalid_credentials")
    );
}

#[sqlx::test]
async fn the_password_is_stored_as_an_argon2_hash(pool: PgPool) {
    let (server, _) = start_with_password(pool).await;

    assert!(server.query_text("select password_hash from users").await.starts_with("$argon2id$"));
}

#[sqlx::test]
async fn a_password_of_seven_characters_is_refused(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let response = admin.post("/auth/password", json!({ "password": "1234567" })).await;

    assert_eq!(response.body["error"]["message"], "password must have 8 to 254 characters");
}

#[sqlx::test]
async fn a_fresh_magic_link_session_replaces_a_forgotten_password(pool: PgPool) {
    let (server, admin) = start_with_password(pool).await;

    admin.post("/auth/password", json!({ "password": NEW_PASSWORD })).await.expect_success();

    assert_eq!(server.anonymous.log_in(ADMIN_EMAIL, NEW_PASSWORD).await.status, 200);
    assert_eq!(server.anonymous.log_in(ADMIN_EMAIL, PASSWORD).await.status, 401);
}

#[sqlx::test]
async fn an_older_magic_link_session_needs_the_current_password(pool: PgPool) {
    let (server, admin) = start_with_password(pool).await;
    server.execute_sql("update sessions set created_at = now() - interval '16 min'").await;

    let response = admin.post("/auth/password", json!({ "password": NEW_PASSWORD })).await;

    assert_eq!(response.get_error(), (403, "wrong_password"));
}

#[sqlx::test]
async fn an_older_magic_link_session_cannot_set_the_first_password(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    server.execute_sql("update sessions set created_at = now() - interval '16 min'").await;

    let response = admin.post("/auth/password", json!({ "password": PASSWORD })).await;

    assert_eq!(response.get_error(), (403, "wrong_password"));
}

#[sqlx::test]
async fn a_password_session_needs_the_correct_current_password(pool: PgPool) {
    let (server, _) = start_with_password(pool).await;
    let user = start_password_session(&server).await;

    for (current_password, expected_status) in
        [(None, 403), (Some("wrong"), 403), (Some(PASSWORD), 204)]
    {
        let body = json!({ "password": NEW_PASSWORD, "currentPassword": current_password });
        assert_eq!(user.post("/auth/password", body).await.status, expected_status);
    }
}

#[sqlx::test]
async fn a_password_change_ends_only_the_other_sessions(pool: PgPool) {
    let (server, admin) = start_with_password(pool).await;
    let other_device = start_password_session(&server).await;

    admin.post("/auth/password", json!({ "password": NEW_PASSWORD })).await.expect_success();

    assert_eq!(other_device.get("/account").await.status, 401);
    assert_eq!(admin.get("/account").await.status, 200);
}

#[sqlx::test]
async fn a_login_is_refused_when_the_password_changes_concurrently(pool: PgPool) {
    let (server, _) = start_with_password(pool).await;
    let sql = "update users set password_hash = 'changed'";

    let request = server.anonymous.log_in(ADMIN_EMAIL, PASSWORD);
    let response = server.commit_during_request(sql, request).await;

    assert_eq!(response.get_error(), (401, "invalid_credentials"));
}

#[sqlx::test]
async fn a_password_change_is_refused_when_a_concurrent_one_ends_its_session(pool: PgPool) {
    let (server, admin) = start_with_password(pool).await;
    let sql = "update users set password_hash = 'changed'; delete from sessions";

    let request = admin.post("/auth/password", json!({ "password": NEW_PASSWORD }));
    let response = server.commit_during_request(sql, request).await;

    assert_eq!(response.get_error(), (401, "unauthorized"));
    assert_eq!(server.query_text("select password_hash from users").await, "changed");
}
