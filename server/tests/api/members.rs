use reqwest::Method;

use crate::support::*;

const LAST_ADMIN: (u16, &str) = (409, "last_admin");

#[sqlx::test]
async fn the_list_has_the_current_members_by_name(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;
    let former_member = server.add_member(&admin, "former@example.com", "user").await;
    admin.delete(&former_member.get_member_path()).await.expect_success();

    let members = &admin.get("/members").await.body["members"];

    assert_eq!(pluck_values(members, "email"), json!([ADMIN_EMAIL, COLLEAGUE_EMAIL]));
    assert_eq!(pluck_values(members, "role"), json!(["admin", "user"]));
}

#[sqlx::test]
async fn a_role_change_audits_only_the_role(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;

    admin.patch(&colleague.get_member_path(), json!({ "role": "admin" })).await.expect_success();

    let entry = admin.pull_newest_entry().await;
    assert_eq!(entry["entityId"], colleague.user_id);
    assert_eq!(entry["userName"], "Ana Silva");
    assert_eq!(entry["oldValues"], json!({ "role": "user" }));
    assert_eq!(entry["newValues"], json!({ "role": "admin" }));
}

#[sqlx::test]
async fn a_demotion_applies_to_the_next_request(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "admin").await;

    admin.patch(&colleague.get_member_path(), json!({ "role": "user" })).await.expect_success();

    assert_eq!(colleague.get("/app-tokens").await.get_error(), (403, "forbidden"));
}

#[sqlx::test]
async fn a_demotion_applies_to_an_admin_request_in_progress(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;
    let (_, token_path) = admin.connect_app("readOnly", false).await;
    let demotion_sql = "select from workspaces for no key update;
                        update members set role = 'user' where display_name = 'Ben Okafor'";
    let body = json!({
        "role": "admin", "name": "Harbor", "access": "readWrite", "email": "kim@example.com",
    });

    for (method, path) in [
        (Method::PATCH, "/workspace"),
        (Method::PATCH, &colleague.get_member_path()),
        (Method::DELETE, &admin.get_member_path()),
        (Method::POST, "/invitations"),
        (Method::POST, "/app-tokens"),
        (Method::DELETE, &token_path),
    ] {
        server.execute_sql("update members set role = 'admin'").await;

        let request = send_request(colleague.build_request(method, path).json(&body));
        let response = server.commit_during_request(demotion_sql, request).await;

        assert_eq!(response.get_error(), (403, "forbidden"), "{path}");
    }
}

#[sqlx::test]
async fn a_new_display_name_applies_to_later_entries_only(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let cursor = get_text(&admin.pull_page("").await["cursor"]);
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;

    colleague
        .patch(&colleague.get_member_path(), json!({ "displayName": "Benjamin" }))
        .await
        .expect_success();
    colleague.apply_change(build_resource_create()).await;

    let entries = &admin.pull_page(&cursor).await["auditEntries"];
    assert_eq!(pluck_values(entries, "userName"), json!(["Ben Okafor", "Ben Okafor", "Benjamin"]));
}

#[sqlx::test]
async fn an_office_user_cannot_change_their_own_role(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;

    let response = colleague.patch(&colleague.get_member_path(), json!({ "role": "admin" })).await;

    assert_eq!(response.get_error(), (403, "forbidden"));
}

#[sqlx::test]
async fn an_office_user_can_leave(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;

    colleague.delete(&colleague.get_member_path()).await.expect_success();

    assert_eq!(colleague.get("/account").await.body["workspaces"], json!([]));
}

#[sqlx::test]
async fn a_removal_is_audited_without_the_email_address(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;

    admin.delete(&colleague.get_member_path()).await.expect_success();

    let entry = admin.pull_newest_entry().await;
    assert_eq!(entry["action"], "delete");
    assert_eq!(entry["oldValues"], json!({ "displayName": "Ben Okafor", "role": "user" }));
    assert!(!admin.get("/sync/pull").await.text.contains('@'));
}

#[sqlx::test]
async fn a_removed_member_can_be_invited_again(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "admin").await;
    admin.delete(&colleague.get_member_path()).await.expect_success();

    server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;

    assert_eq!(colleague.pull_page("").await["workspace"]["role"], "user");
}

#[sqlx::test]
async fn the_last_admin_cannot_leave(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;

    assert_eq!(admin.delete(&admin.get_member_path()).await.get_error(), LAST_ADMIN);
}

#[sqlx::test]
async fn the_last_admin_cannot_be_demoted(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let response = admin.patch(&admin.get_member_path(), json!({ "role": "user" })).await;

    assert_eq!(response.get_error(), LAST_ADMIN);
    assert_eq!(admin.pull_page("").await["workspace"]["role"], "admin");
}

#[sqlx::test]
async fn one_of_two_admins_who_leave_concurrently_stays(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "admin").await;
    let leave_workspace =
        async |client: &Client| client.delete(&client.get_member_path()).await.status;

    let statuses = tokio::join!(leave_workspace(&admin), leave_workspace(&colleague));

    assert!(matches!(statuses, (204, 409) | (409, 204)), "{statuses:?}");
}
