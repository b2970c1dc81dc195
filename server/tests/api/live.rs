use crate::support::*;

#[sqlx::test]
async fn the_current_sequence_is_sent_at_once(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let mut socket = LiveSocket::open_with_credentials(&admin).await;

    assert_eq!(socket.receive_notification().await, json!({ "sequence": INITIAL_ENTRY_COUNT }));
}

#[sqlx::test]
async fn a_heartbeat_is_answered_with_the_sequence(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let mut socket = LiveSocket::subscribe(&admin).await;

    socket.send_text("ping").await;

    assert_eq!(socket.receive_notification().await, json!({ "sequence": INITIAL_ENTRY_COUNT }));
}

#[sqlx::test]
async fn a_commit_is_notified_only_in_its_own_workspace(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let other_admin = server.create_workspace(COLLEAGUE_EMAIL).await;
    let mut socket = LiveSocket::subscribe(&admin).await;

    other_admin.push_changes(&build_resource_creates(5)).await;
    admin.push_changes(&build_resource_creates(2)).await;

    assert_eq!(socket.receive_sequence_after(INITIAL_ENTRY_COUNT).await, INITIAL_ENTRY_COUNT + 2);
}

#[sqlx::test]
async fn a_commit_reaches_the_sockets_of_another_server(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool.clone()).await;
    let second_server = TestServer::start(pool, &[]).await;
    let second_device = Client { address: second_server.anonymous.address, ..admin.clone() };
    let mut socket = LiveSocket::subscribe(&second_device).await;

    admin.push_change(build_resource_create()).await;

    assert_eq!(socket.receive_sequence_after(INITIAL_ENTRY_COUNT).await, INITIAL_ENTRY_COUNT + 1);
}

#[sqlx::test]
async fn a_first_message_without_credentials_closes_with_4401(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    let mut socket = LiveSocket::open(&server.anonymous).await;

    socket.send_text("ping").await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn logout_closes_only_that_session_with_4401(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let other_device = server.sign_in(ADMIN_EMAIL).await.with_workspace(&admin.workspace_id);
    let mut socket = LiveSocket::subscribe(&admin).await;
    let mut other_socket = LiveSocket::subscribe(&other_device).await;

    admin.post("/auth/logout", json!({})).await.expect_success();
    other_device.push_change(build_resource_create()).await;

    assert_eq!(socket.receive_close_code().await, 4401);
    assert_eq!(
        other_socket.receive_sequence_after(INITIAL_ENTRY_COUNT).await,
        INITIAL_ENTRY_COUNT + 1
    );
}

#[sqlx::test]
async fn removing_a_member_closes_with_4403(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let colleague = server.add_member(&admin, COLLEAGUE_EMAIL, "user").await;
    let mut socket = LiveSocket::subscribe(&colleague).await;

    admin.delete(&colleague.get_member_path()).await.expect_success();

    assert_eq!(socket.receive_close_code().await, 4403);
}

#[sqlx::test]
async fn revoking_an_app_token_closes_with_4401(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let (app, token_path) = admin.connect_app("readOnly", false).await;
    let mut socket = LiveSocket::subscribe(&app).await;

    admin.delete(&token_path).await.expect_success();

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn shutdown_closes_with_1001(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let mut socket = LiveSocket::subscribe(&admin).await;

    server.shut_down().await;

    assert_eq!(socket.receive_close_code().await, 1001);
}
