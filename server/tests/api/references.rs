use crate::support::*;

const REFERENCE_NOT_FOUND: &str = "reference_not_found categoryId";

async fn create_category(client: &Client) -> TestRecord {
    client.create_record("customerCategory", json!({ "name": "Retail" })).await
}

fn build_referrer_create(category: &TestRecord) -> Value {
    let fields = json!({ "code": "C002", "name": "Other", "categoryId": category.id });
    TestRecord::new("customer").build_create(fields)
}

#[sqlx::test]
async fn a_target_must_exist_with_the_right_type_in_the_same_workspace(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let missing = TestRecord::new("customerCategory");
    let wrong_type = admin.create_record("employeeCategory", json!({ "name": "Office" })).await;
    let foreign = create_category(&server.create_workspace(COLLEAGUE_EMAIL).await).await;

    for target in [missing, wrong_type, foreign] {
        assert_eq!(admin.push_change(build_referrer_create(&target)).await, REFERENCE_NOT_FOUND);
    }
}

#[sqlx::test]
async fn a_deleted_target_is_not_found(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let category = create_category(&admin).await;
    admin.apply_change(category.build_delete()).await;

    assert_eq!(admin.push_change(build_referrer_create(&category)).await, REFERENCE_NOT_FOUND);
}

#[sqlx::test]
async fn a_referenced_record_cannot_be_deleted(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let category = create_category(&admin).await;
    admin.create_customer(json!({ "categoryId": category.id })).await;

    assert_eq!(admin.push_change(category.build_delete()).await, "record_in_use");
    assert_eq!(
        admin.push_change(category.build_update("deleted", false, true)).await,
        "record_in_use"
    );
}

#[sqlx::test]
async fn a_deactivated_target_stays_valid_for_its_referrers(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let category = create_category(&admin).await;
    let customer = admin.create_customer(json!({ "categoryId": category.id })).await;

    admin.apply_change(category.build_update("active", true, false)).await;

    assert_eq!(admin.push_change(customer.build_update("city", "Leeds", "York")).await, "accepted");
}

#[sqlx::test]
async fn a_settings_default_is_a_reference(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let category = create_category(&admin).await;
    let settings = admin.get_settings_record();
    admin
        .apply_change(settings.build_update(
            "defaultCustomerCategoryId",
            Value::Null,
            &*category.id,
        ))
        .await;

    assert_eq!(admin.push_change(category.build_delete()).await, "record_in_use");
}

#[sqlx::test]
async fn an_invoice_is_a_reference_to_its_customer(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    let invoice_create =
        TestRecord::new("relatedInvoice").build_create(build_invoice_fields(&customer));
    admin.apply_change(set_source_app(invoice_create, "invoicing")).await;

    assert_eq!(admin.push_change(customer.build_delete()).await, "record_in_use");
}

#[sqlx::test]
async fn a_reference_made_earlier_in_the_batch_blocks_a_delete(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let category = TestRecord::new("customerCategory");
    let changes = [
        category.build_create(json!({ "name": "Retail" })),
        build_referrer_create(&category),
        category.build_delete(),
    ];

    let results = admin.push_changes(&changes).await;

    assert_eq!(summarize_result(&results[2]), "record_in_use");
}

#[sqlx::test]
async fn a_delete_is_accepted_once_the_batch_has_removed_the_last_reference(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let category = create_category(&admin).await;
    let first = admin.create_customer(json!({ "code": "A", "categoryId": category.id })).await;
    let second = admin.create_customer(json!({ "code": "B", "categoryId": category.id })).await;
    let changes = [
        first.build_update("categoryId", &*category.id, Value::Null),
        category.build_delete(),
        second.build_delete(),
        category.build_delete(),
    ];

    let results = admin.push_changes(&changes).await;

    assert_eq!(
        pluck_values(&results, "status"),
        json!(["accepted", "rejected", "accepted", "accepted"])
    );
}

#[sqlx::test]
async fn the_references_of_a_deleted_record_are_checked_only_on_restore(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let category = create_category(&admin).await;
    let customer = admin.create_customer(json!({ "categoryId": category.id })).await;
    admin.apply_change(customer.build_delete()).await;
    admin.apply_change(category.build_delete()).await;

    assert_eq!(admin.push_change(customer.build_update("city", "Leeds", "York")).await, "accepted");
    assert_eq!(admin.push_change(customer.build_restore()).await, REFERENCE_NOT_FOUND);
}
