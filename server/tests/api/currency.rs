use crate::support::*;

const CURRENCY_REJECTION: &str = "invalid_field currencyCode";

async fn push_currency_change(admin: &Client) -> String {
    admin.push_change(admin.get_settings_record().build_update("currencyCode", "GBP", "USD")).await
}

#[sqlx::test]
async fn the_currency_can_change_while_no_record_holds_an_amount(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let fields = json!({ "name": "Night", "type": "percent", "value": 25, "appliesTo": "evening" });
    admin.create_record("raise", fields).await;

    assert_eq!(push_currency_change(&admin).await, "accepted");
}

#[sqlx::test]
async fn an_amount_in_master_data_locks_the_currency(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let cases = [
        (
            "employee",
            json!({ "code": "E1", "firstName": "A", "lastName": "B", "hourlyCost": 4500 }),
        ),
        ("activity", json!({ "code": "A1", "name": "Repair", "defaultRateMinor": 4500 })),
        (
            "raise",
            json!({ "name": "Night", "type": "amount", "value": 500, "appliesTo": "evening" }),
        ),
    ];
    for (entity_type, fields) in cases {
        let admin = server.create_workspace(&format!("{entity_type}@example.com")).await;
        admin.create_record(entity_type, fields).await;

        assert_eq!(push_currency_change(&admin).await, CURRENCY_REJECTION, "{entity_type}");
    }
}

#[sqlx::test]
async fn an_invoice_locks_the_currency_unless_it_has_its_own(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    for (email, currency_code, expected) in [
        ("ana@example.com", None, CURRENCY_REJECTION),
        ("ben@example.com", Some("EUR"), "accepted"),
    ] {
        let admin = server.create_workspace(email).await;
        let fields = build_invoice_fields(&admin.create_customer(json!({})).await)
            .with_values(json!({ "currencyCode": currency_code }));
        let create = TestRecord::new("relatedInvoice").build_create(fields);
        admin.apply_change(set_source_app(create, "invoicing")).await;

        assert_eq!(push_currency_change(&admin).await, expected);
    }
}
