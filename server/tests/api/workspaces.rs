use crate::support::*;

fn build_request_body(overrides: Value) -> Value {
    json!({ "name": "Harbor", "displayName": "Ana", "currencyCode": "USD" }).with_values(overrides)
}

#[sqlx::test]
async fn a_new_workspace_has_only_its_settings_record(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let records = &admin.pull_page("").await["records"];

    assert_eq!(pluck_values(records, "entityType"), json!(["settings"]));
    assert_eq!(records[0]["id"], admin.workspace_id);
}

#[sqlx::test]
async fn creation_audits_the_workspace_its_admin_and_its_settings(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let entries = &admin.pull_page("").await["auditEntries"];

    assert_eq!(pluck_values(entries, "entityType"), json!(["workspace", "member", "settings"]));
    assert_eq!(
        pluck_values(entries, "newValues"),
        json!([
            { "name": "Northwind" },
            { "displayName": "Ana Silva", "role": "admin" },
            {
                "mode": "centralized", "addressFormat": "streetFirst", "imageQuality": "medium",
                "historyMonths": 12, "paperSize": "A4", "currencyCode": "GBP",
            },
        ])
    );
}

#[sqlx::test]
async fn optional_request_fields_become_settings(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let options = json!({ "mode": "decentralized", "language": "nl", "paperSize": "Letter" });

    let workspace = admin.post("/workspaces", build_request_body(options)).await.expect_success();

    let settings =
        &admin.with_workspace(&get_text(&workspace["id"])).pull_page("").await["records"][0];
    assert_eq!(settings["mode"], "decentralized");
    assert_eq!(settings["language"], "nl");
    assert_eq!(settings["paperSize"], "Letter");
}

#[sqlx::test]
async fn an_account_lists_each_of_its_workspaces(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    admin.post("/workspaces", build_request_body(json!({}))).await.expect_success();

    let account = admin.get("/account").await.body;
    assert_eq!(pluck_values(&account["workspaces"], "name"), json!(["Northwind", "Harbor"]));
}

#[sqlx::test]
async fn an_invalid_request_field_is_named(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    for (field, value) in [
        ("name", " "),
        ("name", "A\0"),
        ("displayName", &"n".repeat(121)),
        ("currencyCode", "$"),
        ("mode", "shared"),
    ] {
        let response = admin.post("/workspaces", build_request_body(json!({ field: value }))).await;
        assert_eq!(response.body["error"]["field"], field, "{value:?}");
    }
}

#[sqlx::test]
async fn a_member_outside_the_allowlist_cannot_create_a_workspace(pool: PgPool) {
    let server = TestServer::start(pool, &[("SIGNUP_ALLOWLIST", ADMIN_EMAIL)]).await;
    let admin = server.create_workspace(ADMIN_EMAIL).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "admin").await;

    let response = colleague.post("/workspaces", build_request_body(json!({}))).await;

    assert_eq!(response.get_error(), (403, "forbidden"));
}

#[sqlx::test]
async fn a_rename_is_audited_after_the_workspace_create_entry(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    admin.patch("/workspace", json!({ "name": " Harbor " })).await.expect_success();

    let entry = admin.pull_newest_entry().await;
    assert_eq!(entry["oldValues"], json!({ "name": "Northwind" }));
    assert_eq!(entry["newValues"], json!({ "name": "Harbor" }));
    assert_eq!(entry["previousSequence"], 1);
}

#[sqlx::test]
async fn a_rename_to_the_same_name_writes_no_entry(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    admin.patch("/workspace", json!({ "name": "Northwind" })).await.expect_success();

    assert_eq!(admin.pull_newest_entry().await["sequence"], INITIAL_ENTRY_COUNT);
}
