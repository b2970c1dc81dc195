//! A release may add an optional field to a model without migrating the stored records.

use crate::support::*;

/// Stores a layout as a release without `footerText` and `showTaxBreakdown` would have.
async fn create_layout_without_added_fields(server: &TestServer, client: &Client) -> TestRecord {
    let fields = json!({ "name": "Standard", "paperSize": "A4" });
    let layout = client.create_record("invoiceLayout", fields).await;
    server
        .execute_sql("update records set fields = fields - 'footerText' - 'showTaxBreakdown'")
        .await;
    layout
}

#[sqlx::test]
async fn a_record_without_an_added_field_passes_verification(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    create_layout_without_added_fields(&server, &admin).await;

    assert_eq!(admin.get("/audit/verify").await.body["valid"], true);
}

#[sqlx::test]
async fn an_added_field_is_pulled_with_its_default_value(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let layout = create_layout_without_added_fields(&server, &admin).await;

    let record = admin.pull_record(&layout).await;

    assert_eq!(record.get("footerText"), Some(&Value::Null));
    assert_eq!(record["showTaxBreakdown"], false);
}

#[sqlx::test]
async fn the_first_edit_of_an_added_field_has_no_conflict(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let layout = create_layout_without_added_fields(&server, &admin).await;

    let entry = admin.apply_change(layout.build_update("showTaxBreakdown", false, true)).await;

    assert_eq!(entry["conflicts"], json!({}));
}
