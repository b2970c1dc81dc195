use futures_util::future::join_all;

use crate::support::*;

struct Verification {
    result: Value,
    customer_id: String,
}

/// Audits a customer's create (sequence 4) and two updates (5 and 6), runs `sql` as a database
/// administrator could, and verifies.
async fn verify_after_sql(pool: PgPool, sql: &'static str) -> Verification {
    let (server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    admin.apply_change(customer.build_update("city", "Leeds", "York")).await;
    admin.apply_change(customer.build_update("city", "York", "Hull")).await;
    server.execute_sql("alter table audit_entries disable trigger user").await;
    server.execute_sql(sql).await;
    Verification {
        result: admin.get("/audit/verify").await.expect_success(),
        customer_id: customer.id,
    }
}

impl Verification {
    #[track_caller]
    fn assert_invalid_entry(&self, sequence: i64, reason: &str) {
        assert_eq!(self.result["valid"], false);
        assert_eq!(self.result["firstInvalidSequence"], sequence);
        assert_eq!(self.result["reason"], reason);
    }

    #[track_caller]
    fn assert_invalid_record(&self, entity_type: &str, reason: &str) {
        assert_eq!(self.result["valid"], false);
        assert_eq!(
            self.result["firstInvalidRecord"],
            json!({ "entityType": entity_type, "id": self.customer_id })
        );
        assert_eq!(self.result["reason"], reason);
    }
}

#[sqlx::test]
async fn a_trail_with_every_kind_of_entry_is_valid(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;
    let (app, _) = admin.connect_app("readWrite", false).await;
    let tax_code =
        admin.create_record("taxCode", json!({ "code": "QST", "ratePercent": 20.0 })).await;
    admin.apply_change(set_timestamp(tax_code.build_update("ratePercent", 20, 9.975), MARCH)).await;
    colleague
        .apply_change(set_timestamp(tax_code.build_update("ratePercent", 20, 5), FEBRUARY))
        .await;
    admin.apply_change(tax_code.build_delete()).await;
    app.apply_change(set_source_app(tax_code.build_restore(), "planning")).await;

    let result = admin.get("/audit/verify").await.expect_success();

    let expected = json!({
        "valid": true, "entryCount": 10,
        "firstInvalidSequence": null, "firstInvalidRecord": null, "reason": null,
    });
    assert_eq!(result, expected);
}

#[sqlx::test]
async fn an_altered_value_in_an_entry_is_found(pool: PgPool) {
    let sql = r#"update audit_entries set new_values = '{"city":"Bath"}' where sequence = 5"#;

    verify_after_sql(pool, sql).await.assert_invalid_entry(5, "entry_altered");
}

#[sqlx::test]
async fn an_altered_author_is_found(pool: PgPool) {
    let sql = "update audit_entries set user_name = 'Ben Okafor' where sequence = 6";

    verify_after_sql(pool, sql).await.assert_invalid_entry(6, "entry_altered");
}

#[sqlx::test]
async fn an_entry_without_a_canonical_form_is_found(pool: PgPool) {
    let sql = "update audit_entries set conflicts = '1e400' where sequence = 5";

    verify_after_sql(pool, sql).await.assert_invalid_entry(5, "entry_altered");
}

#[sqlx::test]
async fn a_removed_entry_is_found(pool: PgPool) {
    let sql = "delete from audit_entries where sequence = 5";

    verify_after_sql(pool, sql).await.assert_invalid_entry(5, "entry_missing");
}

#[sqlx::test]
async fn a_removed_newest_entry_is_found(pool: PgPool) {
    let sql = "delete from audit_entries where sequence = 6";

    verify_after_sql(pool, sql).await.assert_invalid_entry(6, "entry_missing");
}

#[sqlx::test]
async fn reordered_entries_are_found(pool: PgPool) {
    let sql = "update audit_entries set sequence = 0 where sequence = 5;
               update audit_entries set sequence = 5 where sequence = 6;
               update audit_entries set sequence = 6 where sequence = 0";

    verify_after_sql(pool, sql).await.assert_invalid_entry(5, "entry_altered");
}

#[sqlx::test]
async fn a_workspace_row_with_another_hash_is_found(pool: PgPool) {
    let sql = "update workspaces set last_hash = reverse(last_hash)";

    verify_after_sql(pool, sql).await.assert_invalid_entry(6, "head_mismatch");
}

#[sqlx::test]
async fn entries_beyond_the_workspace_row_are_found(pool: PgPool) {
    let sql = "update workspaces set last_sequence = 4";

    verify_after_sql(pool, sql).await.assert_invalid_entry(5, "head_mismatch");
}

#[sqlx::test]
async fn an_altered_record_field_is_found(pool: PgPool) {
    let sql = r#"update records set fields = fields || '{"city":"Bath"}' where sequence = 6"#;

    verify_after_sql(pool, sql).await.assert_invalid_record("customer", "record_altered");
}

#[sqlx::test]
async fn a_removed_record_field_is_found(pool: PgPool) {
    let sql = "update records set fields = fields - 'city' where sequence = 6";

    verify_after_sql(pool, sql).await.assert_invalid_record("customer", "record_altered");
}

#[sqlx::test]
async fn a_record_without_the_deleted_field_is_found(pool: PgPool) {
    let sql = "update records set fields = fields - 'deleted' where sequence = 6";

    verify_after_sql(pool, sql).await.assert_invalid_record("customer", "record_altered");
}

#[sqlx::test]
async fn an_altered_record_author_is_found(pool: PgPool) {
    let sql = "update records set updated_by = null where sequence = 6";

    verify_after_sql(pool, sql).await.assert_invalid_record("customer", "record_altered");
}

#[sqlx::test]
async fn a_record_with_unreadable_fields_is_found(pool: PgPool) {
    let sql = "update records set fields = '[]' where sequence = 6";

    verify_after_sql(pool, sql).await.assert_invalid_record("customer", "record_altered");
}

#[sqlx::test]
async fn a_removed_record_is_found(pool: PgPool) {
    let sql = "delete from records where sequence = 6";

    verify_after_sql(pool, sql).await.assert_invalid_record("customer", "record_missing");
}

#[sqlx::test]
async fn an_inserted_record_is_found(pool: PgPool) {
    let sql = "create table copied as select * from records where sequence = 6;
               update copied set entity_type = 'activity';
               insert into records select * from copied";

    verify_after_sql(pool, sql).await.assert_invalid_record("activity", "record_unaudited");
}

#[sqlx::test]
async fn slow_verifications_do_not_exhaust_the_connection_pool(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let table_lock = server.execute_uncommitted_sql("lock table audit_entries").await;
    let verifications = join_all((0..10).map(async |_| admin.get("/audit/verify").await.status));
    let health_check = async {
        server.wait_for_blocked_queries(2).await;
        let status = admin.get("/health").await.status;
        table_lock.rollback().await.unwrap();
        status
    };

    let (verification_statuses, health_status) = tokio::join!(verifications, health_check);

    assert_eq!(health_status, 200);
    assert_eq!(verification_statuses, [200; 10]);
}
