use std::collections::HashMap;
use std::time::Duration;

use registra_server::config::Config;
use registra_server::server::serve;
use registra_server::state::AppState;
use serde_json::json;
use sqlx::{PgPool, PgTransaction};
use tempfile::TempDir;
use tokio::net::TcpListener;

use super::{Client, FakeSmtpServer, ReceivedMail, TestResponse, await_with_timeout, get_text};

pub const ADMIN_EMAIL: &str = "ana@example.com";
pub const COLLEAGUE_EMAIL: &str = "ben@example.com";

/// Returns every required variable with a valid value, replaced by `overrides`.
pub fn build_variables<'a>(overrides: &[(&'a str, &str)]) -> HashMap<&'a str, String> {
    let defaults = [
        ("DATABASE_URL", "postgres:///registra_unused"),
        ("JWT_SECRET", "0123456789abcdef0123456789abcdef"),
        ("SMTP_URL", "smtp://smtp.invalid"),
        ("MAIL_FROM", "Registra <registra@example.com>"),
        ("PUBLIC_URL", "https://registra.example.com"),
        ("FILES_DIRECTORY", "files"),
        ("SIGNUP_ALLOWLIST", "*"),
    ];
    defaults.iter().chain(overrides).map(|&(name, value)| (name, value.to_owned())).collect()
}

pub fn parse_config(overrides: &[(&str, &str)]) -> anyhow::Result<Config> {
    let variables = build_variables(overrides);
    Config::from_variables(|name| variables.get(name).cloned())
}

/// Starts a server with the workspace "Northwind", and returns it with the admin "Ana Silva".
pub async fn start_with_workspace(pool: PgPool) -> (TestServer, Client) {
    let server = TestServer::start(pool, &[]).await;
    let admin = server.create_workspace(ADMIN_EMAIL).await;
    (server, admin)
}

pub struct TestServer {
    pub state: AppState,
    pub smtp: FakeSmtpServer,
    /// A client without a token.
    pub anonymous: Client,
    pub files_directory: TempDir,
}

impl TestServer {
    pub async fn start(pool: PgPool, variables: &[(&str, &str)]) -> Self {
        let smtp = FakeSmtpServer::start().await;
        let files_directory = TempDir::new().unwrap();
        let own_variables = [
            ("SMTP_URL", smtp.url.as_str()),
            ("FILES_DIRECTORY", files_directory.path().to_str().unwrap()),
        ];
        let config = parse_config(&[&own_variables, variables].concat()).unwrap();
        let state = AppState::new(config, pool).unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let anonymous = Client::new(listener.local_addr().unwrap());
        tokio::spawn(serve(listener, state.clone(), std::future::pending()));
        Self { state, smtp, anonymous, files_directory }
    }

    /// Returns once the requests and mails in progress have finished.
    pub async fn shut_down(&self) {
        self.state.shutdown.cancel();
        await_with_timeout(self.state.tasks.wait()).await;
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::raw_sql(sql).execute(&self.state.pool).await.unwrap();
    }

    pub async fn query_text(&self, sql: &'static str) -> String {
        sqlx::query_scalar(sql).fetch_one(&self.state.pool).await.unwrap()
    }

    /// Returns an open transaction that holds the locks of `sql`.
    pub async fn execute_uncommitted_sql(&self, sql: &'static str) -> PgTransaction<'static> {
        let mut transaction = self.state.pool.begin().await.unwrap();
        sqlx::raw_sql(sql).execute(&mut *transaction).await.unwrap();
        transaction
    }

    pub async fn wait_for_blocked_queries(&self, query_count: usize) {
        let sql = "select count(*)::text from pg_stat_activity
                   where datname = current_database() and wait_event_type = 'Lock'";
        await_with_timeout(async {
            while self.query_text(sql).await != query_count.to_string() {
                tokio::time::sleep(Duration::from_millis(10)).await;
            }
        })
        .await;
    }

    /// Runs `sql` before `request`, and commits it once `request` waits for one of its locks.
    pub async fn commit_during_request(
        &self,
        sql: &'static str,
        request: impl Future<Output = TestResponse>,
    ) -> TestResponse {
        let transaction = self.execute_uncommitted_sql(sql).await;
        let commit = async {
            self.wait_for_blocked_queries(1).await;
            transaction.commit().await.unwrap();
        };
        let (response, ()) = tokio::join!(request, commit);
        response
    }

    pub async fn request_magic_link(&self, email: &str) -> ReceivedMail {
        self.anonymous.post("/auth/magic", json!({ "email": email })).await.expect_success();
        self.smtp.receive_mail().await
    }

    pub async fn sign_in(&self, email: &str) -> Client {
        let token = self.request_magic_link(email).await.extract_token();
        let session = self
            .anonymous
            .post("/auth/magic/verify", json!({ "token": token }))
            .await
            .expect_success();
        Client {
            user_id: get_text(&session["user"]["id"]),
            ..self.anonymous.with_token(&session["token"])
        }
    }

    pub async fn create_workspace(&self, email: &str) -> Client {
        let user = self.sign_in(email).await;
        let body =
            json!({ "name": "Northwind", "displayName": "Ana Silva", "currencyCode": "GBP" });
        let workspace = user.post("/workspaces", body).await.expect_success();
        user.with_workspace(&get_text(&workspace["id"]))
    }

    /// Returns the invitation's path, and discards its mail.
    pub async fn send_invitation(&self, admin: &Client, email: &str, role: &str) -> String {
        let invitation = admin
            .post("/invitations", json!({ "email": email, "role": role }))
            .await
            .expect_success();
        self.smtp.receive_mail().await;
        format!("/invitations/{}", get_text(&invitation["id"]))
    }

    /// Adds a member named "Ben Okafor" to the workspace of `admin`.
    pub async fn add_member(&self, admin: &Client, email: &str, role: &str) -> Client {
        let invitation_path = self.send_invitation(admin, email, role).await;
        let user = self.sign_in(email).await;
        user.accept_invitation(&invitation_path).await.expect_success();
        user.with_workspace(&admin.workspace_id)
    }
}
