use crate::support::*;

const CODE_IN_USE: &str = "code_in_use code";

fn build_customer_create(code: &str) -> Value {
    TestRecord::new("customer").build_create(json!({ "code": code, "name": "Other" }))
}

#[sqlx::test]
async fn codes_are_compared_after_trim_nfc_and_lower_casing(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    admin.create_customer(json!({ "code": "CAF\u{C9}" })).await;

    for code in ["caf\u{E9}", " CAF\u{C9}\u{FEFF}", "CAFE\u{301}"] {
        assert_eq!(admin.push_change(build_customer_create(code)).await, CODE_IN_USE, "{code:?}");
    }
}

#[sqlx::test]
async fn another_entity_type_may_use_the_same_code(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    admin.create_record("activity", json!({ "code": "C001", "name": "Consulting" })).await;

    assert_eq!(admin.push_change(build_customer_create("C001")).await, "accepted");
}

#[sqlx::test]
async fn a_record_may_change_the_case_of_its_own_code(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({ "code": "c001" })).await;

    assert_eq!(admin.push_change(customer.build_update("code", "c001", "C001")).await, "accepted");
}

#[sqlx::test]
async fn a_duplicate_within_a_batch_is_rejected_alone(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let results = admin.push_changes(&["A", "a", "B"].map(build_customer_create)).await;

    assert_eq!(pluck_values(&results, "status"), json!(["accepted", "rejected", "accepted"]));
}

#[sqlx::test]
async fn one_of_two_concurrent_creates_gets_the_code(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let push_create = || admin.push_change(build_customer_create("C001"));

    let mut outcomes: [String; 2] = tokio::join!(push_create(), push_create()).into();

    outcomes.sort();
    assert_eq!(outcomes, ["accepted", CODE_IN_USE]);
}

#[sqlx::test]
async fn an_inactive_record_keeps_its_code(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    admin.create_customer(json!({ "code": "C001", "active": false })).await;

    assert_eq!(admin.push_change(build_customer_create("C001")).await, CODE_IN_USE);
}

#[sqlx::test]
async fn a_restore_is_rejected_once_the_released_code_is_reused(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({ "code": "C001" })).await;
    admin.apply_change(customer.build_delete()).await;
    admin.apply_change(build_customer_create("C001")).await;

    assert_eq!(admin.push_change(customer.build_restore()).await, CODE_IN_USE);
}

#[sqlx::test]
async fn two_records_swap_codes_through_a_temporary_one_in_one_batch(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let first = admin.create_customer(json!({ "code": "A" })).await;
    let second = admin.create_customer(json!({ "code": "B" })).await;

    let changes = [
        first.build_update("code", "A", "TEMP"),
        second.build_update("code", "B", "A"),
        first.build_update("code", "TEMP", "B"),
    ];
    admin.push_changes(&changes).await;

    assert_eq!(admin.pull_record(&first).await["code"], "B");
    assert_eq!(admin.pull_record(&second).await["code"], "A");
}

#[sqlx::test]
async fn a_database_constraint_backs_the_check(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool.clone()).await;
    admin.push_changes(&["A", "B"].map(build_customer_create)).await;

    let result = sqlx::raw_sql("update records set normalized_code = 'a'").execute(&pool).await;

    assert!(result.unwrap_err().to_string().contains("records_unique_code"));
}
