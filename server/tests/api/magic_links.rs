use reqwest::Method;

use crate::support::*;

const INVALID_TOKEN: (u16, &str) = (401, "invalid_token");

async fn verify_token(server: &TestServer, token: &str) -> TestResponse {
    server.anonymous.post("/auth/magic/verify", json!({ "token": token })).await
}

async fn verify_code(server: &TestServer, code: &str) -> TestResponse {
    server.anonymous.post("/auth/magic/verify", json!({ "email": ADMIN_EMAIL, "code": code })).await
}

async fn submit_wrong_codes(server: &TestServer, count: usize) {
    for _ in 0..count {
        assert_eq!(verify_code(server, "wrong").await.get_error(), INVALID_TOKEN);
    }
}

#[sqlx::test]
async fn the_first_link_creates_an_account(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let mail = server.request_magic_link(ADMIN_EMAIL).await;

    let session = verify_token(&server, &mail.extract_token()).await.expect_success();

    assert_eq!(session["user"]["email"], ADMIN_EMAIL);
    assert_eq!(session["user"]["hasPassword"], false);
    assert_eq!(session["workspaces"], json!([]));
    assert_eq!(session["invitations"], json!([]));
}

#[sqlx::test]
async fn case_and_spaces_in_the_address_lead_to_the_same_account(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;

    assert_eq!(server.sign_in(" Ana@Example.COM ").await.user_id, admin.user_id);
}

#[sqlx::test]
async fn a_link_works_once_under_concurrent_use(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let token = server.request_magic_link(ADMIN_EMAIL).await.extract_token();

    let (first, second) =
        tokio::join!(verify_token(&server, &token), verify_token(&server, &token));

    assert!(matches!((first.status, second.status), (200, 401) | (401, 200)));
}

#[sqlx::test]
async fn using_the_code_also_consumes_the_link(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let mail = server.request_magic_link(ADMIN_EMAIL).await;

    verify_code(&server, &mail.extract_code()).await.expect_success();

    assert_eq!(verify_token(&server, &mail.extract_token()).await.get_error(), INVALID_TOKEN);
}

#[sqlx::test]
async fn link_and_code_expire_after_15_minutes(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let mail = server.request_magic_link(ADMIN_EMAIL).await;

    server.execute_sql("update magic_links set expires_at = expires_at - interval '15 min'").await;

    assert_eq!(verify_token(&server, &mail.extract_token()).await.get_error(), INVALID_TOKEN);
    assert_eq!(verify_code(&server, &mail.extract_code()).await.get_error(), INVALID_TOKEN);
}

#[sqlx::test]
async fn a_code_is_accepted_on_the_fifth_attempt(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let mail = server.request_magic_link(ADMIN_EMAIL).await;

    submit_wrong_codes(&server, 4).await;

    assert_eq!(verify_code(&server, &mail.extract_code()).await.status, 200);
}

#[sqlx::test]
async fn a_code_is_refused_on_the_sixth_attempt(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let mail = server.request_magic_link(ADMIN_EMAIL).await;

    submit_wrong_codes(&server, 5).await;

    assert_eq!(verify_code(&server, &mail.extract_code()).await.get_error(), INVALID_TOKEN);
}

#[sqlx::test]
async fn a_new_mail_replaces_the_previous_link(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let first_mail = server.request_magic_link(ADMIN_EMAIL).await;

    server.request_magic_link(ADMIN_EMAIL).await;

    assert_eq!(verify_token(&server, &first_mail.extract_token()).await.get_error(), INVALID_TOKEN);
}

#[sqlx::test]
async fn token_and_code_are_stored_hashed(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let mail = server.request_magic_link(ADMIN_EMAIL).await;

    let row = server.query_text("select magic_links::text from magic_links").await;

    assert!(!row.contains(&mail.extract_token()));
    assert!(!row.contains(&hex::encode(mail.extract_token())));
    assert!(!row.contains(&hex::encode(mail.extract_code())));
}

#[sqlx::test]
async fn an_address_outside_the_allowlist_gets_202_and_no_mail(pool: PgPool) {
    let server = TestServer::start(pool, &[("SIGNUP_ALLOWLIST", ADMIN_EMAIL)]).await;

    let response = server.anonymous.post("/auth/magic", json!({ "email": COLLEAGUE_EMAIL })).await;
    server.shut_down().await;

    assert_eq!(response.status, 202);
    assert_eq!(server.smtp.count_unread_mails().await, 0);
}

#[sqlx::test]
async fn shutdown_waits_for_a_mail_in_progress(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;

    server.anonymous.post("/auth/magic", json!({ "email": ADMIN_EMAIL })).await;
    server.shut_down().await;

    assert_eq!(server.smtp.count_unread_mails().await, 1);
}

#[sqlx::test]
async fn an_smtp_failure_does_not_change_the_response(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;

    let response =
        server.anonymous.post("/auth/magic", json!({ "email": UNDELIVERABLE_EMAIL })).await;

    assert_eq!(response.status, 202);
}

#[sqlx::test]
async fn a_malformed_address_is_refused(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;

    for email in ["ana", "ana@example.com\r\nBcc: ben@example.com", "a\0@example.com"] {
        let response = server.anonymous.post("/auth/magic", json!({ "email": email })).await;
        assert_eq!(response.get_error(), (422, "invalid_field"), "{email:?}");
    }
}

#[sqlx::test]
async fn the_mail_has_link_and_code_in_both_parts(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;

    let mail = server.request_magic_link(ADMIN_EMAIL).await;

    let link = format!("https://registra.example.com/auth/link?token={}", mail.extract_token());
    assert!(mail.text.contains(&link));
    assert!(mail.html.contains(&format!(r#"href="{link}""#)));
    assert!(mail.html.contains(&format!(">{}<", mail.extract_code())));
}

#[sqlx::test]
async fn the_mail_is_in_the_requested_language_or_english(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;

    for (language, expected_subject) in [
        ("nl", "Inloggen bij Registra"),
        ("pt-BR", "Iniciar sessão no Registra"),
        ("ja", "Sign in to Registra"),
    ] {
        server
            .anonymous
            .post("/auth/magic", json!({ "email": ADMIN_EMAIL, "language": language }))
            .await;
        assert_eq!(server.smtp.receive_mail().await.subject, expected_subject);
    }
}

#[sqlx::test]
async fn the_link_page_opens_the_app_without_consuming_the_token(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let token = server.request_magic_link(ADMIN_EMAIL).await.extract_token();

    let page = server.anonymous.get(&format!("/auth/link?token={token}")).await;

    assert!(page.text.contains(&format!(r#"href="registra://sign-in?token={token}""#)));
    assert_eq!(verify_token(&server, &token).await.status, 200);
}

#[sqlx::test]
async fn the_page_of_an_unknown_link_explains_it_in_the_browser_language(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let request = server.anonymous.build_request(Method::GET, "/auth/link?token=unknown");

    let page = send_request(request.header("Accept-Language", "nl-BE,nl;q=0.9")).await;

    assert!(page.text.contains("Deze link werkt niet meer"));
    assert!(!page.text.contains("registra://"));
}
