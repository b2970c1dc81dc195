use futures_util::future::join_all;

use crate::support::*;

const HISTORY_CHANGED: (u16, &str) = (409, "history_changed");

async fn pull_remaining_pages(client: &Client, cursor: &str) -> Vec<Value> {
    let mut pages = vec![client.pull_page(cursor).await];
    while let Some(page) = pages.last().filter(|page| page["hasMore"] == true) {
        pages.push(client.pull_page(&get_text(&page["cursor"])).await);
    }
    pages
}

fn list_sequences(pages: &[Value], key: &str) -> Vec<i64> {
    let items = pages.iter().flat_map(|page| page[key].as_array().unwrap());
    items.map(|item| item["sequence"].as_i64().unwrap()).collect()
}

/// Creates a record, and returns the path that pulls what follows it.
async fn sync_one_record(client: &Client) -> String {
    client.apply_change(build_resource_create()).await;
    format!("/sync/pull?since={}", get_text(&client.pull_page("").await["cursor"]))
}

async fn restore_initial_state(server: &TestServer) {
    let sql = "alter table audit_entries disable trigger user;
               delete from audit_entries where sequence > 3;
               delete from records where sequence > 3;
               update workspaces set last_sequence = 3,
                   last_hash = (select hash from audit_entries where sequence = 3)";
    server.execute_sql(sql).await;
}

#[sqlx::test]
async fn pages_hold_500_items_with_all_records_before_any_entry(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    admin.push_changes(&build_resource_creates(1000)).await;

    let pages = pull_remaining_pages(&admin, "").await;

    let count_items = |key: &str| -> Vec<_> {
        pages.iter().map(|page| page[key].as_array().unwrap().len()).collect()
    };
    assert_eq!(count_items("records"), [500, 500, 1, 0, 0]);
    assert_eq!(count_items("auditEntries"), [0, 0, 499, 500, 4]);
    assert_eq!(
        pluck_values(&json!(pages), "hasMoreRecords"),
        json!([true, true, false, false, false])
    );
}

#[sqlx::test]
async fn exactly_500_records_complete_the_records_in_one_page(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    admin.push_changes(&build_resource_creates(499)).await;

    let page = admin.pull_page("").await;

    assert_eq!(page["hasMoreRecords"], false);
    assert_eq!(page["hasMore"], true);
    assert_eq!(page["latestSequence"], 502);
}

#[sqlx::test]
async fn a_cursor_returns_only_what_changed_after_it(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    let cursor = get_text(&admin.pull_page("").await["cursor"]);
    admin
        .push_changes(&[customer.build_update("city", "Leeds", "York"), customer.build_delete()])
        .await;

    let pages = pull_remaining_pages(&admin, &cursor).await;

    assert_eq!(list_sequences(&pages, "records"), [6]);
    assert_eq!(list_sequences(&pages, "auditEntries"), [5, 6]);
}

#[sqlx::test]
async fn a_record_edited_between_two_pages_is_sent_again(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let customer = admin.create_customer(json!({})).await;
    admin.push_changes(&build_resource_creates(499)).await;
    let first_page = admin.pull_page("").await;

    admin.push_change(customer.build_update("city", "Leeds", "York")).await;

    let second_page = admin.pull_page(&get_text(&first_page["cursor"])).await;
    assert_eq!(pluck_values(&second_page["records"], "city"), json!([null, "York"]));
}

#[sqlx::test]
async fn a_puller_misses_nothing_beside_eight_concurrent_pushers(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let last_sequence = INITIAL_ENTRY_COUNT + 8 * 5 * 3;
    let pushers = join_all((0..8).map(async |_| {
        for _ in 0..5 {
            admin.push_changes(&build_resource_creates(3)).await;
        }
    }));
    let puller = async {
        let mut pages = vec![admin.pull_page("").await];
        while let Some(page) = pages.last().filter(|page| page["latestSequence"] != last_sequence) {
            pages.push(admin.pull_page(&get_text(&page["cursor"])).await);
        }
        pages
    };

    let (_, pages) = tokio::join!(pushers, await_with_timeout(puller));

    assert_eq!(list_sequences(&pages, "auditEntries"), Vec::from_iter(1..=last_sequence));
    assert_eq!(list_sequences(&pages, "records"), Vec::from_iter(3..=last_sequence));
}

#[sqlx::test]
async fn a_pull_reports_the_current_membership(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;

    admin.patch("/workspace", json!({ "name": "Harbor" })).await.expect_success();
    admin.patch(&colleague.get_member_path(), json!({ "role": "admin" })).await.expect_success();

    let expected = json!({
        "id": admin.workspace_id, "name": "Harbor", "role": "admin", "displayName": "Ben Okafor",
    });
    assert_eq!(colleague.pull_page("").await["workspace"], expected);
}

#[sqlx::test]
async fn a_malformed_cursor_is_400(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    for cursor in ["abc", "1.2", "-1.0.0.", "0.9223372036854775807.0."] {
        assert_eq!(
            admin.get(&format!("/sync/pull?since={cursor}")).await.get_error(),
            (400, "bad_request")
        );
    }
}

#[sqlx::test]
async fn a_cursor_newer_than_a_restored_backup_is_409(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let pull_path = sync_one_record(&admin).await;

    restore_initial_state(&server).await;

    assert_eq!(admin.get(&pull_path).await.get_error(), HISTORY_CHANGED);
}

#[sqlx::test]
async fn a_cursor_is_409_after_a_rewrite_with_a_valid_hash_chain(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let pull_path = sync_one_record(&admin).await;

    restore_initial_state(&server).await;
    admin.push_changes(&build_resource_creates(2)).await;

    assert_eq!(admin.get("/audit/verify").await.body["valid"], true);
    assert_eq!(admin.get(&pull_path).await.get_error(), HISTORY_CHANGED);
}
