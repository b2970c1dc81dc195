use crate::support::*;

fn build_planning_change() -> Value {
    set_source_app(build_resource_create(), "planning")
}

fn build_decentralized_mode_update(client: &Client) -> Value {
    client.get_settings_record().build_update("mode", "centralized", "decentralized")
}

/// Returns the invoice and its audit entry.
async fn create_invoice(client: &Client) -> (TestRecord, Value) {
    let fields = build_invoice_fields(&client.create_customer(json!({})).await);
    let invoice = TestRecord::new("relatedInvoice");
    let entry =
        client.apply_change(set_source_app(invoice.build_create(fields), "invoicing")).await;
    (invoice, entry)
}

#[sqlx::test]
async fn another_apps_write_is_kept_and_flagged_in_centralized_mode(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let entry = admin.apply_change(build_planning_change()).await;

    assert_eq!(entry["flagged"], true);
    assert_eq!(admin.pull_page("").await["records"][1]["sourceApp"], "planning");
}

#[sqlx::test]
async fn another_apps_write_is_not_flagged_in_decentralized_mode(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    admin.apply_change(build_decentralized_mode_update(&admin)).await;

    assert_eq!(admin.apply_change(build_planning_change()).await["flagged"], false);
}

#[sqlx::test]
async fn the_mode_before_each_change_of_a_batch_decides_its_flag(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let cursor = get_text(&admin.pull_page("").await["cursor"]);

    admin
        .push_changes(&[
            set_source_app(build_decentralized_mode_update(&admin), "planning"),
            build_planning_change(),
        ])
        .await;

    let entries = &admin.pull_page(&cursor).await["auditEntries"];
    assert_eq!(pluck_values(entries, "flagged"), json!([true, false]));
}

#[sqlx::test]
async fn an_invoice_is_never_flagged(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let (_, entry) = create_invoice(&admin).await;

    assert_eq!(entry["flagged"], false);
}

#[sqlx::test]
async fn registra_cannot_write_quotes_or_invoices(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;

    for entity_type in ["relatedQuote", "relatedInvoice"] {
        let change = TestRecord::new(entity_type).build_create(build_invoice_fields(&customer));
        assert_eq!(admin.push_change(change).await, "forbidden");
    }
}

#[sqlx::test]
async fn only_the_app_that_created_an_invoice_can_change_it(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let (invoice, _) = create_invoice(&admin).await;

    for (source_app, expected) in [("planning", "forbidden"), ("invoicing", "accepted")] {
        let change = set_source_app(invoice.build_update("status", "sent", "paid"), source_app);
        assert_eq!(admin.push_change(change).await, expected);
    }
}
