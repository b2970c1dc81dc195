use crate::support::*;

fn build_city_update(customer: &TestRecord, city: &str, at: &str) -> Value {
    set_timestamp(customer.build_update("city", "Leeds", city), at)
}

#[sqlx::test]
async fn an_edit_of_the_stored_value_has_no_conflict(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;

    let entry = admin.apply_change(build_city_update(&customer, "York", MARCH)).await;

    assert_eq!(entry["conflicts"], json!({}));
}

#[sqlx::test]
async fn a_newer_edit_is_applied_over_a_value_that_its_author_did_not_see(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    admin.apply_change(build_city_update(&customer, "Hull", FEBRUARY)).await;

    let entry = admin.apply_change(build_city_update(&customer, "York", MARCH)).await;

    assert_eq!(entry["conflicts"]["city"], json!({ "outcome": "applied", "storedValue": "Hull" }));
    assert_eq!(admin.pull_record(&customer).await["city"], "York");
}

#[sqlx::test]
async fn an_older_edit_is_superseded_and_still_audited(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    admin.apply_change(build_city_update(&customer, "York", MARCH)).await;

    let entry = admin.apply_change(build_city_update(&customer, "Hull", FEBRUARY)).await;

    assert_eq!(
        entry["conflicts"]["city"],
        json!({ "outcome": "superseded", "storedValue": "York" })
    );
    assert_eq!(admin.pull_record(&customer).await["city"], "York");
}

#[sqlx::test]
async fn a_fully_superseded_edit_changes_only_the_record_sequence(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;
    let customer = admin.create_customer(json!({})).await;
    admin.apply_change(build_city_update(&customer, "York", MARCH)).await;
    let before = admin.pull_record(&customer).await;

    let entry = colleague.apply_change(build_city_update(&customer, "Hull", FEBRUARY)).await;

    let expected = before.with_values(json!({ "sequence": entry["sequence"] }));
    assert_eq!(admin.pull_record(&customer).await, expected);
}

#[sqlx::test]
async fn a_tie_goes_to_the_later_arrival(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;

    admin.apply_change(build_city_update(&customer, "York", MARCH)).await;
    admin.apply_change(build_city_update(&customer, "Hull", MARCH)).await;

    assert_eq!(admin.pull_record(&customer).await["city"], "Hull");
}

#[sqlx::test]
async fn each_field_of_a_change_is_merged_on_its_own(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    admin.apply_change(build_city_update(&customer, "York", MARCH)).await;

    let old_values = json!({ "city": "Leeds", "phone": null });
    let change =
        customer.build_change("update", old_values, json!({ "city": "Hull", "phone": "0113" }));
    admin.apply_change(set_timestamp(change, FEBRUARY)).await;

    let record = admin.pull_record(&customer).await;
    assert_eq!(record["city"], "York");
    assert_eq!(record["phone"], "0113");
}

#[sqlx::test]
async fn an_unedited_field_has_the_timestamp_of_the_create(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let resource = TestRecord::new("resource");
    admin.apply_change(set_timestamp(resource.build_create(json!({ "name": "Van" })), MARCH)).await;

    let entry = admin
        .apply_change(set_timestamp(resource.build_update("capacity", Value::Null, 3), FEBRUARY))
        .await;

    assert_eq!(entry["conflicts"]["capacity"]["outcome"], "superseded");
}

#[sqlx::test]
async fn a_future_timestamp_is_clamped_to_server_time(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;

    let entry = admin.apply_change(build_city_update(&customer, "Hull", FAR_FUTURE)).await;
    let server_time = get_text(&admin.pull_page("").await["serverTime"]);
    admin.apply_change(build_city_update(&customer, "York", &server_time)).await;

    assert_eq!(entry["at"], entry["receivedAt"]);
    assert_eq!(admin.pull_record(&customer).await["city"], "York");
}

#[sqlx::test]
async fn server_time_does_not_go_back_with_the_clock(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    server.execute_sql("update workspaces set last_received_at = '9000-01-01T00:00:00Z'").await;

    let entry = admin.apply_change(build_resource_create()).await;

    assert_eq!(entry["receivedAt"], "9000-01-01T00:00:00.000Z");
    assert_eq!(admin.pull_page("").await["serverTime"], "9000-01-01T00:00:00.000Z");
}

#[sqlx::test]
async fn numbers_are_compared_by_value(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let tax_code =
        admin.create_record("taxCode", json!({ "code": "VAT", "ratePercent": 20 })).await;

    let entry = admin.apply_change(tax_code.build_update("ratePercent", 20.0, 9.975)).await;

    assert_eq!(entry["conflicts"], json!({}));
}

#[sqlx::test]
async fn two_valid_edits_cannot_merge_into_an_invalid_record(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let fields = json!({ "name": "Lunch", "start": "12:00", "end": "13:00" });
    let lunch = admin.create_record("breakTime", fields).await;
    admin.apply_change(lunch.build_update("end", "13:00", "12:15")).await;

    assert_eq!(
        admin.push_change(lunch.build_update("start", "12:00", "12:30")).await,
        "invalid_field end"
    );
}

#[sqlx::test]
async fn an_edit_of_a_deleted_record_is_merged_and_the_record_stays_deleted(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    admin.apply_change(customer.build_delete()).await;

    admin.apply_change(build_city_update(&customer, "York", MARCH)).await;

    let record = admin.pull_record(&customer).await;
    assert_eq!(record["city"], "York");
    assert_eq!(record["deleted"], true);
}

#[sqlx::test]
async fn a_delete_reports_the_last_values_that_its_author_did_not_see(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    admin.apply_change(build_city_update(&customer, "York", MARCH)).await;

    let old_values = json!({ "code": "C001", "city": "Leeds" });
    let entry = admin
        .apply_change(customer.build_change("delete", old_values, json!({ "deleted": true })))
        .await;

    assert_eq!(
        entry["conflicts"],
        json!({ "city": { "outcome": "applied", "storedValue": "York" } })
    );
}

#[sqlx::test]
async fn a_delete_older_than_a_restore_is_superseded(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    admin.apply_change(customer.build_delete()).await;
    admin.apply_change(set_timestamp(customer.build_restore(), MARCH)).await;

    admin.apply_change(set_timestamp(customer.build_delete(), FEBRUARY)).await;

    assert_eq!(admin.pull_record(&customer).await["deleted"], false);
}
