use futures_util::future::join_all;
use reqwest::Method;

use crate::support::*;

const RATE_LIMITED: (u16, &str) = (429, "rate_limited");
const PASSWORD: &str = "correct password";

async fn request_link(server: &TestServer) -> TestResponse {
    server.anonymous.post("/auth/magic", json!({ "email": COLLEAGUE_EMAIL })).await
}

async fn request_five_links(server: &TestServer) {
    for _ in 0..5 {
        assert_eq!(request_link(server).await.status, 202);
    }
}

async fn fail_ten_logins(server: &TestServer, email: &str) {
    for _ in 0..10 {
        assert_eq!(server.anonymous.log_in(email, "wrong").await.status, 401);
    }
}

async fn advance_15_minutes(server: &TestServer) {
    server.execute_sql("update rate_limits set expires_at = expires_at - interval '15 min'").await;
}

async fn send_forwarded_request(server: &TestServer, forwarded_for: &str) -> u16 {
    let request = server.anonymous.build_request(Method::POST, "/auth/magic/verify");
    send_request(
        request.header("X-Forwarded-For", forwarded_for).json(&json!({ "token": "unknown" })),
    )
    .await
    .status
}

async fn exhaust_ip_limit(server: &TestServer, forwarded_for: &str) {
    send_forwarded_request(server, forwarded_for).await;
    server.execute_sql("update rate_limits set request_count = 3000").await;
}

#[sqlx::test]
async fn the_sixth_link_request_is_429_even_for_an_address_that_gets_no_mail(pool: PgPool) {
    let server = TestServer::start(pool, &[("SIGNUP_ALLOWLIST", ADMIN_EMAIL)]).await;
    request_five_links(&server).await;

    assert_eq!(request_link(&server).await.get_error(), RATE_LIMITED);
}

#[sqlx::test]
async fn retry_after_is_the_remaining_time_of_the_window(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;
    request_five_links(&server).await;

    let response = request_link(&server).await;

    let seconds: u32 = response.headers["retry-after"].to_str().unwrap().parse().unwrap();
    assert!((800..=900).contains(&seconds), "{seconds}");
}

#[sqlx::test]
async fn links_are_limited_to_20_a_day_across_windows(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;

    for _ in 0..4 {
        request_five_links(&server).await;
        advance_15_minutes(&server).await;
    }

    assert_eq!(request_link(&server).await.get_error(), RATE_LIMITED);
}

#[sqlx::test]
async fn ten_failed_logins_block_known_and_unknown_accounts_alike(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    admin.post("/auth/password", json!({ "password": PASSWORD })).await.expect_success();

    for email in [ADMIN_EMAIL, COLLEAGUE_EMAIL] {
        fail_ten_logins(&server, email).await;
        assert_eq!(server.anonymous.log_in(email, PASSWORD).await.get_error(), RATE_LIMITED);
    }
}

#[sqlx::test]
async fn concurrent_correct_logins_are_not_limited(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    admin.post("/auth/password", json!({ "password": PASSWORD })).await.expect_success();

    let responses = join_all((0..15).map(|_| server.anonymous.log_in(ADMIN_EMAIL, PASSWORD))).await;

    assert!(responses.iter().all(|response| response.status == 200));
}

#[sqlx::test]
async fn a_magic_link_resets_the_login_limit(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    admin.post("/auth/password", json!({ "password": PASSWORD })).await.expect_success();
    fail_ten_logins(&server, ADMIN_EMAIL).await;

    server.sign_in(ADMIN_EMAIL).await;

    assert_eq!(server.anonymous.log_in(ADMIN_EMAIL, PASSWORD).await.status, 200);
}

#[sqlx::test]
async fn the_eleventh_invitation_to_one_address_is_429(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    for _ in 0..10 {
        server.send_invitation(&admin, COLLEAGUE_EMAIL, "user").await;
    }

    let response =
        admin.post("/invitations", json!({ "email": COLLEAGUE_EMAIL, "role": "user" })).await;

    assert_eq!(response.get_error(), RATE_LIMITED);
}

#[sqlx::test]
async fn x_forwarded_for_is_ignored_without_a_trusted_proxy(pool: PgPool) {
    let server = TestServer::start(pool, &[]).await;

    exhaust_ip_limit(&server, "192.0.2.1").await;

    assert_eq!(send_forwarded_request(&server, "192.0.2.2").await, 429);
}

#[sqlx::test]
async fn x_forwarded_for_is_counted_from_the_right(pool: PgPool) {
    let server = TestServer::start(pool, &[("TRUSTED_PROXY_COUNT", "1")]).await;

    exhaust_ip_limit(&server, "192.0.2.1").await;

    assert_eq!(send_forwarded_request(&server, "192.0.2.2, 192.0.2.1").await, 429);
    assert_eq!(send_forwarded_request(&server, "192.0.2.1, 192.0.2.2").await, 401);
}

#[sqlx::test]
async fn ipv6_addresses_are_limited_per_64_bit_prefix(pool: PgPool) {
    let server = TestServer::start(pool, &[("TRUSTED_PROXY_COUNT", "1")]).await;

    exhaust_ip_limit(&server, "2001:db8:0:1::1").await;

    assert_eq!(send_forwarded_request(&server, "2001:db8:0:1::2").await, 429);
    assert_eq!(send_forwarded_request(&server, "2001:db8:0:2::1").await, 401);
}
