use crate::support::*;

const NOT_FOUND: (u16, &str) = (404, "not_found");

async fn invite_office_user(admin: &Client, email: &str) -> TestResponse {
    admin.post("/invitations", json!({ "email": email, "role": "user" })).await
}

#[sqlx::test]
async fn the_mail_names_the_workspace_inviter_role_and_server(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;

    invite_office_user(&admin, COLLEAGUE_EMAIL).await.expect_success();

    let mail = server.smtp.receive_mail().await;
    assert_eq!(mail.recipient, COLLEAGUE_EMAIL);
    for expected in ["Northwind", "Ana Silva", "Office user", "https://registra.example.com"] {
        assert!(mail.text.contains(expected) && mail.html.contains(expected), "{expected}");
    }
}

#[sqlx::test]
async fn the_mail_escapes_the_workspace_name(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    admin.patch("/workspace", json!({ "name": "<b>Holm</b>" })).await.expect_success();

    invite_office_user(&admin, COLLEAGUE_EMAIL).await.expect_success();

    let mail = server.smtp.receive_mail().await;
    assert_eq!(mail.subject, "Join <b>Holm</b> on Registra");
    assert!(mail.html.contains("&#60;b&#62;Holm"));
}

#[sqlx::test]
async fn the_mail_is_in_the_requested_language_or_the_workspace_language(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let change = admin.get_settings_record().build_update("language", Value::Null, "nl");
    admin.apply_change(change).await;

    for (language, expected_subject) in [
        (Some("pt"), "Junte-se a Northwind no Registra"),
        (None, "Word lid van Northwind in Registra"),
    ] {
        let body = json!({ "email": COLLEAGUE_EMAIL, "role": "user", "language": language });
        admin.post("/invitations", body).await.expect_success();
        assert_eq!(server.smtp.receive_mail().await.subject, expected_subject);
    }
}

#[sqlx::test]
async fn an_invitee_outside_the_allowlist_signs_in_and_sees_the_invitation(pool: PgPool) {
    let server = TestServer::start(pool, &[("SIGNUP_ALLOWLIST", ADMIN_EMAIL)]).await;
    let admin = server.create_workspace(ADMIN_EMAIL).await;
    let invitation = invite_office_user(&admin, "Ben@Example.com").await.expect_success();
    server.smtp.receive_mail().await;

    let account = server.sign_in(COLLEAGUE_EMAIL).await.get("/account").await.body;

    let expected = json!({
        "id": invitation["id"], "workspaceName": "Northwind",
        "role": "user", "invitedByName": "Ana Silva",
    });
    assert_eq!(account["invitations"], json!([expected]));
}

#[sqlx::test]
async fn accepting_turns_the_invitation_into_a_membership_that_may_sign_in(pool: PgPool) {
    let server = TestServer::start(pool, &[("SIGNUP_ALLOWLIST", ADMIN_EMAIL)]).await;
    let admin = server.create_workspace(ADMIN_EMAIL).await;

    server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;

    let account = server.sign_in(COLLEAGUE_EMAIL).await.get("/account").await.body;
    assert_eq!(pluck_values(&account["workspaces"], "id"), json!([admin.workspace_id]));
    assert_eq!(account["invitations"], json!([]));
}

#[sqlx::test]
async fn inviting_again_replaces_the_open_invitation(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;

    server.send_invitation(&admin, COLLEAGUE_EMAIL, "admin").await;
    server.send_invitation(&admin, COLLEAGUE_EMAIL, "user").await;

    let invitations = &admin.get("/invitations").await.body["invitations"];
    assert_eq!(pluck_values(invitations, "role"), json!(["user"]));
}

#[sqlx::test]
async fn a_current_member_cannot_be_invited(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    assert_eq!(invite_office_user(&admin, ADMIN_EMAIL).await.get_error(), (409, "already_member"));
}

#[sqlx::test]
async fn no_invitation_is_stored_for_a_recipient_who_joins_concurrently(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    server.sign_in(COLLEAGUE_EMAIL).await;
    let join_sql = "select from workspaces for no key update;
                    insert into members (workspace_id, user_id, display_name, role)
                    select workspaces.id, users.id, 'Ben Okafor', 'user'
                    from workspaces join users on users.id <> owner_id";

    let request = invite_office_user(&admin, COLLEAGUE_EMAIL);
    let response = server.commit_during_request(join_sql, request).await;

    assert_eq!(response.get_error(), (409, "already_member"));
    assert_eq!(admin.get("/invitations").await.body["invitations"], json!([]));
}

#[sqlx::test]
async fn an_smtp_failure_is_503_and_stores_no_invitation(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let response = invite_office_user(&admin, UNDELIVERABLE_EMAIL).await;

    assert_eq!(response.get_error(), (503, "service_unavailable"));
    assert_eq!(admin.get("/invitations").await.body["invitations"], json!([]));
}

#[sqlx::test]
async fn a_withdrawn_invitation_cannot_be_accepted(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let invitation_path = server.send_invitation(&admin, COLLEAGUE_EMAIL, "user").await;
    let invitee = server.sign_in(COLLEAGUE_EMAIL).await;

    admin.delete(&invitation_path).await.expect_success();

    assert_eq!(invitee.accept_invitation(&invitation_path).await.get_error(), NOT_FOUND);
}

#[sqlx::test]
async fn an_invitation_expires_after_14_days(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let invitation_path = server.send_invitation(&admin, COLLEAGUE_EMAIL, "user").await;
    let invitee = server.sign_in(COLLEAGUE_EMAIL).await;

    server.execute_sql("update invitations set expires_at = expires_at - interval '14 days'").await;

    assert_eq!(invitee.accept_invitation(&invitation_path).await.get_error(), NOT_FOUND);
}
