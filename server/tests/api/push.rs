use futures_util::future::join_all;

use crate::support::*;

#[sqlx::test]
async fn a_create_is_pulled_as_a_flat_record_with_defaults(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let layout = admin
        .create_record("invoiceLayout", json!({ "name": "Standard", "paperSize": "A4" }))
        .await;

    let expected = json!({
        "entityType": "invoiceLayout", "id": layout.id, "workspaceId": admin.workspace_id,
        "sequence": 4, "createdAt": JANUARY, "updatedAt": JANUARY, "updatedBy": admin.user_id,
        "sourceApp": "registra", "active": true, "deleted": false,
        "name": "Standard", "paperSize": "A4", "logoImageId": null,
        "headerText": null, "footerText": null, "showTaxBreakdown": false,
    });
    assert_eq!(admin.pull_record(&layout).await, expected);
}

#[sqlx::test]
async fn null_clears_an_optional_field(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({ "city": "Leeds" })).await;

    admin.apply_change(customer.build_update("city", "Leeds", Value::Null)).await;

    assert_eq!(admin.pull_record(&customer).await.get("city"), Some(&Value::Null));
}

#[sqlx::test]
async fn text_is_stored_exactly_as_sent(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let notes = "O'Neil \"&\" <b>Söhne</b>; -- \\u0000 {a,b}\n\t東京 😀";

    let customer = admin.create_customer(json!({ "notes": notes })).await;

    assert_eq!(admin.pull_record(&customer).await["notes"], notes);
}

#[sqlx::test]
async fn an_integer_field_accepts_a_number_with_a_zero_fraction(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let term =
        admin.create_record("paymentTerm", json!({ "name": "Net 30", "daysDue": 30.0 })).await;

    assert_eq!(admin.pull_record(&term).await["daysDue"], json!(30));
}

#[sqlx::test]
async fn an_update_of_an_unknown_record_is_rejected(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let change = TestRecord::new("customer").build_update("city", "Leeds", "York");

    assert_eq!(admin.push_change(change).await, "record_not_found");
}

#[sqlx::test]
async fn a_rejected_change_writes_no_record_and_no_entry(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    let cursor = get_text(&admin.pull_page("").await["cursor"]);

    admin
        .push_change(customer.build_change(
            "update",
            json!({}),
            json!({ "city": "York", "name": "" }),
        ))
        .await;

    assert_eq!(admin.pull_record(&customer).await["city"], "Leeds");
    assert_eq!(admin.pull_page(&cursor).await["auditEntries"], json!([]));
}

#[sqlx::test]
async fn a_repeated_change_is_accepted_and_audited_once(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let change = build_resource_create();

    let outcomes = join_all((0..3).map(|_| admin.push_change(change.clone()))).await;

    assert_eq!(outcomes, ["accepted"; 3]);
    assert_eq!(admin.pull_newest_entry().await["sequence"], INITIAL_ENTRY_COUNT + 1);
}

#[sqlx::test]
async fn an_id_repeated_within_a_batch_returns_its_first_result(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let change = build_resource_create();
    let malformed_duplicate = json!({ "id": change["id"] });

    let results = admin.push_changes(&[change.clone(), change, malformed_duplicate]).await;

    assert_eq!(pluck_values(&results, "status"), json!(["accepted", "accepted", "accepted"]));
    assert_eq!(admin.pull_newest_entry().await["sequence"], INITIAL_ENTRY_COUNT + 1);
}

#[sqlx::test]
async fn a_rejection_is_repeated_after_its_cause_is_removed(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let holder = admin.create_customer(json!({ "code": "C001" })).await;
    let change =
        TestRecord::new("customer").build_create(json!({ "code": "C001", "name": "Other" }));
    admin.push_change(change.clone()).await;

    admin.apply_change(holder.build_delete()).await;

    assert_eq!(admin.push_change(change).await, "code_in_use code");
}

#[sqlx::test]
async fn change_ids_record_ids_and_codes_are_scoped_to_their_workspace(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let other_admin = server.create_workspace(COLLEAGUE_EMAIL).await;
    let customer = TestRecord::new("customer");
    let change = customer.build_create(json!({ "code": "C001", "name": "First" }));
    admin.apply_change(change.clone()).await;

    let new_values = json!({ "newValues": { "code": "C001", "name": "Second" } });
    other_admin.apply_change(change.with_values(new_values)).await;

    assert_eq!(admin.pull_record(&customer).await["name"], "First");
    assert_eq!(other_admin.pull_record(&customer).await["name"], "Second");
}

#[sqlx::test]
async fn two_entity_types_may_use_the_same_id(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;

    let change = build_resource_create().with_values(json!({ "entityId": customer.id }));

    assert_eq!(admin.push_change(change).await, "accepted");
}

#[sqlx::test]
async fn an_empty_batch_has_no_results(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    assert_eq!(admin.push_changes(&[]).await, json!([]));
}

#[sqlx::test]
async fn a_batch_of_1001_changes_is_413(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let response =
        admin.post("/sync/push", json!({ "changes": build_resource_creates(1001) })).await;

    assert_eq!(response.get_error(), (413, "payload_too_large"));
}

#[sqlx::test]
async fn the_body_limit_is_16_mb(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let json = r#"{"changes":[]}"#;
    let largest_body = json.to_owned() + &" ".repeat(16 * 1024 * 1024 - json.len());

    assert_eq!(admin.post_text("/sync/push", largest_body.clone()).await.status, 200);
    assert_eq!(admin.post_text("/sync/push", largest_body + " ").await.status, 413);
}

#[sqlx::test]
async fn an_office_user_cannot_write_settings(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let office_user = server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;

    let change = admin.get_settings_record().build_update("paperSize", "A4", "Letter");

    assert_eq!(office_user.push_change(change).await, "forbidden");
}

#[sqlx::test]
async fn settings_cannot_be_deleted(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let settings = admin.get_settings_record();

    assert_eq!(admin.push_change(settings.build_delete()).await, "forbidden");
    assert_eq!(admin.push_change(settings.build_update("deleted", false, true)).await, "forbidden");
}

#[sqlx::test]
async fn a_second_settings_record_cannot_be_created(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let valid_settings = admin.pull_newest_entry().await["newValues"].take();

    let change = TestRecord::new("settings").build_create(valid_settings);

    assert_eq!(admin.push_change(change).await, "invalid_field entityId");
}
