use crate::support::*;

const UNAUTHORIZED: (u16, &str) = (401, "unauthorized");

async fn get_session_path(client: &Client) -> String {
    format!("/sessions/{}", get_text(&client.get("/sessions").await.body["sessions"][0]["id"]))
}

#[sqlx::test]
async fn logout_invalidates_the_token(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    admin.post("/auth/logout", json!({})).await.expect_success();

    assert_eq!(admin.get("/sync/pull").await.get_error(), UNAUTHORIZED);
}

#[sqlx::test]
async fn a_new_jwt_secret_invalidates_every_token(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool.clone()).await;

    let server = TestServer::start(pool, &[("JWT_SECRET", &"z".repeat(32))]).await;

    let client = Client { address: server.anonymous.address, ..admin };
    assert_eq!(client.get("/account").await.get_error(), UNAUTHORIZED);
}

#[sqlx::test]
async fn the_list_names_each_device_and_starts_with_the_current_one(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let token = server.request_magic_link(ADMIN_EMAIL).await.extract_token();
    let body = json!({ "token": token, "deviceName": "Pixel 9" });
    server.anonymous.post("/auth/magic/verify", body).await.expect_success();

    let sessions = &admin.get("/sessions").await.body["sessions"];

    assert_eq!(pluck_values(sessions, "deviceName"), json!([null, "Pixel 9"]));
    assert_eq!(pluck_values(sessions, "isCurrent"), json!([true, false]));
}

#[sqlx::test]
async fn a_revoked_session_is_refused_on_its_next_request(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let other_device = server.sign_in(ADMIN_EMAIL).await;

    admin.delete(&get_session_path(&other_device).await).await.expect_success();

    assert_eq!(other_device.get("/account").await.get_error(), UNAUTHORIZED);
}

#[sqlx::test]
async fn a_session_expires_after_90_days_without_use(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;

    server.execute_sql("update sessions set expires_at = expires_at - interval '90 days'").await;

    assert_eq!(admin.get("/account").await.get_error(), UNAUTHORIZED);
}

#[sqlx::test]
async fn a_session_in_regular_use_does_not_expire(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let advance_60_days = "update sessions set expires_at = expires_at - interval '60 days',
                                               last_used_at = last_used_at - interval '60 days'";

    for _ in 0..3 {
        server.execute_sql(advance_60_days).await;
        assert_eq!(admin.get("/account").await.status, 200);
    }
}
