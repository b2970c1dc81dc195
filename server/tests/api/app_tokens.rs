use crate::support::*;

#[sqlx::test]
async fn the_secret_is_neither_listed_nor_stored_nor_audited(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;

    let (app, _) = admin.connect_app("readOnly", false).await;

    let secret = app.token.strip_prefix("rga_").unwrap();
    let row = server.query_text("select app_tokens::text from app_tokens").await;
    assert!(!row.contains(secret) && !row.contains(&hex::encode(secret)));
    assert!(!admin.get("/app-tokens").await.text.contains(secret));
    assert!(!admin.get("/sync/pull").await.text.contains(secret));
}

#[sqlx::test]
async fn creation_and_revocation_are_audited(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let cursor = get_text(&admin.pull_page("").await["cursor"]);

    let (_, token_path) = admin.connect_app("readOnly", true).await;
    admin.delete(&token_path).await.expect_success();

    let entries = &admin.pull_page(&cursor).await["auditEntries"];
    let values = json!({ "name": "planning", "access": "readOnly", "canWriteRelated": true });
    assert_eq!(pluck_values(entries, "newValues"), json!([values, { "deleted": true }]));
    assert_eq!(pluck_values(entries, "oldValues"), json!([{}, values]));
}

#[sqlx::test]
async fn a_token_cannot_be_named_registra(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let response =
        admin.post("/app-tokens", json!({ "name": " Registra ", "access": "readOnly" })).await;

    assert_eq!(response.body["error"]["message"], "name must not be registra");
}

#[sqlx::test]
async fn a_change_is_audited_under_the_token(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let (app, token_path) = admin.connect_app("readWrite", false).await;

    let entry = app.apply_change(set_source_app(build_resource_create(), "planning")).await;

    assert_eq!(entry["userId"], Value::Null);
    assert_eq!(entry["userName"], "planning");
    assert_eq!(format!("/app-tokens/{}", get_text(&entry["appTokenId"])), token_path);
}

#[sqlx::test]
async fn a_token_may_only_send_its_own_source_app(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let (app, _) = admin.connect_app("readWrite", true).await;

    for source_app in ["registra", "invoicing"] {
        assert_eq!(
            app.push_change(set_source_app(build_resource_create(), source_app)).await,
            "forbidden"
        );
    }
}

#[sqlx::test]
async fn access_covers_master_data_and_settings_and_a_separate_switch_covers_invoices(
    pool: PgPool,
) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;

    for (access, can_write_related, expected) in [
        ("readOnly", false, ["rejected", "rejected", "rejected"]),
        ("readOnly", true, ["rejected", "rejected", "accepted"]),
        ("readWrite", false, ["accepted", "accepted", "rejected"]),
        ("readWrite", true, ["accepted", "accepted", "accepted"]),
    ] {
        let (app, _) = admin.connect_app(access, can_write_related).await;
        let changes = [
            build_resource_create(),
            admin.get_settings_record().build_update("paperSize", "A4", "Letter"),
            TestRecord::new("relatedInvoice").build_create(build_invoice_fields(&customer)),
        ];

        let results =
            app.push_changes(&changes.map(|change| set_source_app(change, "planning"))).await;

        assert_eq!(
            pluck_values(&results, "status"),
            json!(expected),
            "{access} {can_write_related}"
        );
    }
}

#[sqlx::test]
async fn a_token_pulls_its_workspace_without_a_header_or_a_membership(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let (app, _) = admin.connect_app("readOnly", false).await;

    let page = app.with_workspace("").pull_page("").await;

    assert_eq!(page["records"][0]["workspaceId"], admin.workspace_id);
    assert_eq!(page.get("workspace"), Some(&Value::Null));
}

#[sqlx::test]
async fn the_list_shows_the_last_use(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let (app, _) = admin.connect_app("readOnly", false).await;
    assert!(admin.get("/app-tokens").await.body["appTokens"][0]["lastUsedAt"].is_null());

    app.pull_page("").await;

    assert!(admin.get("/app-tokens").await.body["appTokens"][0]["lastUsedAt"].is_string());
}

#[sqlx::test]
async fn a_revoked_token_is_refused_on_its_next_request(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let (app, token_path) = admin.connect_app("readOnly", false).await;

    admin.delete(&token_path).await.expect_success();

    assert_eq!(app.get("/sync/pull").await.get_error(), (401, "unauthorized"));
}
