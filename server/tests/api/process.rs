//! Runs the `registra-server` binary as an operator does.

use std::io::{BufRead, BufReader, read_to_string};
use std::process::{Child, ChildStdout, Command, ExitStatus, Stdio};

use tempfile::TempDir;
use url::Url;

use crate::support::*;

fn build_command(variables: &[(&str, &str)]) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_registra-server"));
    command.envs(build_variables(variables));
    command
}

struct ServerProcess {
    child: Child,
    log: BufReader<ChildStdout>,
    client: Client,
    smtp: FakeSmtpServer,
    _files_directory: TempDir,
}

impl ServerProcess {
    async fn start(pool: &PgPool) -> Self {
        let mut database_url = Url::parse(&std::env::var("DATABASE_URL").unwrap()).unwrap();
        database_url.set_path(pool.connect_options().get_database().unwrap());
        let (smtp, files_directory) = (FakeSmtpServer::start().await, TempDir::new().unwrap());
        let mut command = build_command(&[
            ("DATABASE_URL", database_url.as_str()),
            ("SMTP_URL", &smtp.url),
            ("FILES_DIRECTORY", files_directory.path().to_str().unwrap()),
            ("BIND_ADDRESS", "127.0.0.1:0"),
            ("RUST_LOG", "info,tower_http=debug"),
        ]);
        let mut child = command.stdout(Stdio::piped()).spawn().unwrap();
        let mut log = BufReader::new(child.stdout.take().unwrap());
        let address = (&mut log)
            .lines()
            .find_map(|line| line.ok()?.split_once("listening on ")?.1.parse().ok());
        Self {
            child,
            log,
            client: Client::new(address.unwrap()),
            smtp,
            _files_directory: files_directory,
        }
    }

    fn send_sigterm_and_wait(&mut self) -> ExitStatus {
        Command::new("sh").args(["-c", &format!("kill {}", self.child.id())]).status().unwrap();
        self.child.wait().unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().ok();
    }
}

#[test]
fn a_missing_variable_stops_the_process_with_its_name() {
    let output = build_command(&[("JWT_SECRET", "")]).output().unwrap();

    assert_eq!(output.status.code(), Some(1));
    assert_eq!(output.stderr, b"registra-server: JWT_SECRET is not set; see .env.example\n");
}

#[sqlx::test(migrations = false)]
async fn the_process_migrates_an_empty_database(pool: PgPool) {
    let process = ServerProcess::start(&pool).await;

    let response = process.client.log_in(ADMIN_EMAIL, "password").await;

    assert_eq!(response.get_error(), (401, "invalid_credentials"));
}

#[sqlx::test]
async fn sigterm_ends_the_process_successfully(pool: PgPool) {
    let mut process = ServerProcess::start(&pool).await;
    process.client.get("/health").await.expect_success();

    assert_eq!(process.send_sigterm_and_wait().code(), Some(0));
}

#[sqlx::test]
async fn the_request_log_holds_no_token_or_password(pool: PgPool) {
    let mut process = ServerProcess::start(&pool).await;
    let client = &process.client;
    client.post("/auth/magic", json!({ "email": ADMIN_EMAIL })).await.expect_success();
    let link_token = process.smtp.receive_mail().await.extract_token();
    client.get(&format!("/auth/link?token={link_token}")).await.expect_success();
    let session =
        client.post("/auth/magic/verify", json!({ "token": link_token })).await.expect_success();
    let user = client.with_token(&session["token"]);
    user.post("/auth/password", json!({ "password": "secret password" })).await.expect_success();

    process.send_sigterm_and_wait();

    let log = read_to_string(&mut process.log).unwrap();
    assert!(log.contains("/auth/link"));
    for secret in [&link_token, &user.token, "secret password"] {
        assert!(!log.contains(secret));
    }
}
