use crate::support::*;

/// Pushes `change_json` between two valid changes, checks that those are accepted, and returns
/// its result.
async fn push_between_valid_changes(client: &Client, change_json: impl ToString) -> Value {
    let (first, last) = (build_resource_create(), build_resource_create());
    let body = format!(r#"{{"changes":[{first},{},{last}]}}"#, change_json.to_string());
    let mut response = client.post_text("/sync/push", body).await.expect_success();
    assert_eq!(
        pluck_values(&response["results"], "status"),
        json!(["accepted", "rejected", "accepted"])
    );
    response["results"][1].take()
}

async fn push_with_overrides(client: &Client, overrides: Value) -> String {
    summarize_result(
        &push_between_valid_changes(client, build_resource_create().with_values(overrides)).await,
    )
}

#[sqlx::test]
async fn an_unknown_or_server_owned_field_is_rejected(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    for field in ["mileage", "id", "workspaceId", "createdAt", "updatedBy", "sourceApp", "sequence"]
    {
        let overrides = json!({ "newValues": { "name": "Van", field: "x" } });
        assert_eq!(push_with_overrides(&admin, overrides).await, format!("invalid_field {field}"));
    }
}

#[sqlx::test]
async fn an_old_value_that_cannot_be_stored_or_hashed_is_rejected(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;

    for old_value in [json!(["Leeds"]), json!({}), json!("Le\0eds"), json!(u64::MAX), json!(1e300)]
    {
        let result =
            push_between_valid_changes(&admin, customer.build_update("city", old_value, "York"))
                .await;
        assert_eq!(summarize_result(&result), "invalid_field city");
    }
}

#[sqlx::test]
async fn a_superseded_value_of_the_wrong_type_is_rejected(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    admin.apply_change(set_timestamp(customer.build_update("city", "Leeds", "York"), MARCH)).await;

    let change = set_timestamp(customer.build_update("city", "Leeds", 7), FEBRUARY);

    assert_eq!(admin.push_change(change).await, "invalid_field city");
}

#[sqlx::test]
async fn active_and_deleted_must_be_booleans(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;

    for (field, old_value) in [("active", true), ("deleted", false)] {
        for new_value in [json!(null), json!("true"), json!(1)] {
            let change = customer.build_update(field, old_value, new_value);
            assert_eq!(admin.push_change(change).await, format!("invalid_field {field}"));
        }
    }
}

#[sqlx::test]
async fn an_old_value_has_the_length_limit_of_its_field(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;

    for (field, length, expected) in [
        ("city", 254, "accepted"),
        ("city", 255, "invalid_field city"),
        ("notes", 2000, "accepted"),
        ("notes", 2001, "invalid_field notes"),
    ] {
        let change = customer.build_update(field, "é".repeat(length), "York");
        assert_eq!(admin.push_change(change).await, expected, "{field} {length}");
    }
}

#[sqlx::test]
async fn a_superseded_value_above_the_length_limit_is_rejected(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    admin.apply_change(set_timestamp(customer.build_update("city", "Leeds", "York"), MARCH)).await;

    let change = set_timestamp(customer.build_update("city", "Leeds", "x".repeat(255)), FEBRUARY);

    assert_eq!(admin.push_change(change).await, "invalid_field city");
}

#[sqlx::test]
async fn nul_or_a_lone_surrogate_in_any_string_is_rejected(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    for text in ["Van", "name", "resource", "create", "registra", JANUARY] {
        for escape in [r"\u0000", r"\ud800"] {
            let change = build_resource_create();
            let change_json = change.to_string().replace(text, &format!("{text}{escape}"));

            let result = push_between_valid_changes(&admin, change_json).await;

            assert_eq!(result["id"], change["id"], "{text}{escape}");
            assert_eq!(result["error"]["code"], "invalid_field", "{text}{escape}");
        }
    }
}

#[sqlx::test]
async fn a_timestamp_that_is_malformed_or_out_of_range_is_rejected(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    for at in ["1969-12-31T23:59:59.999Z", "9999-12-31T23:59:59-01:00", "2027-01-09"] {
        assert_eq!(push_with_overrides(&admin, json!({ "at": at })).await, "invalid_field at");
    }
}

#[sqlx::test]
async fn an_invalid_envelope_field_is_named(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let upper_case_id = "0B9F6C1E-5D2A-4C7B-9A3E-1F2D3C4B5A69";

    for (field, value) in [
        ("entityType", "member"),
        ("entityId", upper_case_id),
        ("action", "upsert"),
        ("newValues", "Van"),
        ("sourceApp", " "),
    ] {
        assert_eq!(
            push_with_overrides(&admin, json!({ field: value })).await,
            format!("invalid_field {field}")
        );
    }
}

#[sqlx::test]
async fn an_unreadable_id_is_reported_as_null(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    for change in [
        json!(null),
        json!(7),
        json!({}),
        build_resource_create().with_values(json!({ "id": "1" })),
    ] {
        assert_eq!(push_between_valid_changes(&admin, change).await.get("id"), Some(&Value::Null));
    }
}

#[sqlx::test]
async fn a_change_above_256_kb_is_rejected(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let change = build_resource_create().with_values(json!({ "padding": "x".repeat(256 * 1024) }));

    let result = push_between_valid_changes(&admin, &change).await;

    assert_eq!(result["id"], change["id"]);
    assert_eq!(result["error"]["message"], "a change must be at most 256 KB");
}

#[sqlx::test]
async fn json_that_exceeds_the_parser_limits_is_rejected(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    for value in ["[".repeat(10_000) + &"]".repeat(10_000), "1e999".to_owned()] {
        let change_json = build_resource_create().to_string().replace(r#""Van""#, &value);
        let result = push_between_valid_changes(&admin, change_json).await;
        assert_eq!(result["error"]["code"], "invalid_field");
    }
}

#[sqlx::test]
async fn values_that_do_not_fit_the_action_are_rejected(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    for (overrides, field) in [
        (json!({ "action": "update", "newValues": {} }), "newValues"),
        (json!({ "action": "delete", "newValues": { "deleted": false } }), "newValues"),
        (json!({ "action": "delete", "newValues": { "deleted": true, "name": "A" } }), "newValues"),
        (json!({ "action": "create", "newValues": { "deleted": true, "name": "A" } }), "deleted"),
        (json!({ "action": "create", "oldValues": { "name": "Truck" } }), "oldValues"),
    ] {
        assert_eq!(push_with_overrides(&admin, overrides).await, format!("invalid_field {field}"));
    }
}

#[sqlx::test]
async fn a_create_over_an_existing_id_is_rejected(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let resource = admin.create_record("resource", json!({ "name": "Truck" })).await;

    assert_eq!(
        push_with_overrides(&admin, json!({ "entityId": resource.id })).await,
        "invalid_field entityId"
    );
}
