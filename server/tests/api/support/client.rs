use std::net::SocketAddr;

use reqwest::header::HeaderMap;
use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};

use super::{TestRecord, WithValues, get_text};

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub text: String,
    /// Null when the body is not JSON.
    pub body: Value,
}

impl TestResponse {
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!((200..300).contains(&self.status), "status {}: {}", self.status, self.text);
        self.body
    }

    /// Returns the status and the error code.
    pub fn get_error(&self) -> (u16, &str) {
        (self.status, self.body["error"]["code"].as_str().unwrap_or_default())
    }
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    let (status, headers) = (response.status().as_u16(), response.headers().clone());
    let text = response.text().await.unwrap();
    TestResponse { status, headers, body: serde_json::from_str(&text).unwrap_or_default(), text }
}

/// An empty `token` or `workspace_id` leaves its header out.
#[derive(Clone)]
pub struct Client {
    pub http: reqwest::Client,
    pub address: SocketAddr,
    pub token: String,
    pub user_id: String,
    pub workspace_id: String,
}

impl Client {
    pub fn new(address: SocketAddr) -> Self {
        let http = reqwest::Client::builder().no_proxy().build().unwrap();
        Self {
            http,
            address,
            token: String::new(),
            user_id: String::new(),
            workspace_id: String::new(),
        }
    }

    pub fn with_token(&self, token: &Value) -> Self {
        Self { token: get_text(token), ..self.clone() }
    }

    pub fn with_workspace(&self, workspace_id: &str) -> Self {
        Self { workspace_id: workspace_id.to_owned(), ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let mut request = self.http.request(method, format!("http://{}{path}", self.address));
        if !self.token.is_empty() {
            request = request.bearer_auth(&self.token);
        }
        if !self.workspace_id.is_empty() {
            request = request.header("X-Workspace-Id", &self.workspace_id);
        }
        request
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn post_text(&self, path: &str, body: String) -> TestResponse {
        send_request(self.build_request(Method::POST, path).body(body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub fn get_member_path(&self) -> String {
        format!("/members/{}", self.user_id)
    }

    pub fn get_settings_record(&self) -> TestRecord {
        TestRecord { entity_type: "settings".to_owned(), id: self.workspace_id.clone() }
    }

    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        self.post("/auth/login", json!({ "email": email, "password": password })).await
    }

    pub async fn accept_invitation(&self, invitation_path: &str) -> TestResponse {
        self.post(&format!("{invitation_path}/accept"), json!({ "displayName": "Ben Okafor" }))
            .await
    }

    /// Creates an app token named "planning". Returns a client that uses it, and the token's path.
    pub async fn connect_app(&self, access: &str, can_write_related: bool) -> (Self, String) {
        let body =
            json!({ "name": "planning", "access": access, "canWriteRelated": can_write_related });
        let created = self.post("/app-tokens", body).await.expect_success();
        (self.with_token(&created["token"]), format!("/app-tokens/{}", get_text(&created["id"])))
    }

    pub async fn upload_file(&self, content: impl Into<Vec<u8>>) -> TestResponse {
        let form = Form::new().part("file", Part::bytes(content.into()).file_name("upload.bin"));
        send_request(self.build_request(Method::POST, "/files").multipart(form)).await
    }

    /// Returns the array of results.
    pub async fn push_changes(&self, changes: &[Value]) -> Value {
        self.post("/sync/push", json!({ "changes": changes })).await.expect_success()["results"]
            .take()
    }

    /// Returns `accepted`, or the rejection's code followed by its field.
    pub async fn push_change(&self, change: Value) -> String {
        summarize_result(&self.push_changes(&[change]).await[0])
    }

    /// Pushes a change that must be accepted, and returns its audit entry.
    pub async fn apply_change(&self, change: Value) -> Value {
        assert_eq!(self.push_change(change.clone()).await, "accepted");
        find_by_id(&self.pull_page("").await["auditEntries"], &get_text(&change["id"]))
    }

    pub async fn create_record(&self, entity_type: &str, fields: Value) -> TestRecord {
        let record = TestRecord::new(entity_type);
        assert_eq!(self.push_change(record.build_create(fields)).await, "accepted");
        record
    }

    /// Creates customer C001, "Northwind Bakery" in Leeds, with `overrides` applied.
    pub async fn create_customer(&self, overrides: Value) -> TestRecord {
        let fields = json!({ "code": "C001", "name": "Northwind Bakery", "city": "Leeds" });
        self.create_record("customer", fields.with_values(overrides)).await
    }

    /// An empty `cursor` pulls the first page.
    pub async fn pull_page(&self, cursor: &str) -> Value {
        let query = if cursor.is_empty() { String::new() } else { format!("?since={cursor}") };
        self.get(&format!("/sync/pull{query}")).await.expect_success()
    }

    pub async fn pull_record(&self, record: &TestRecord) -> Value {
        find_by_id(&self.pull_page("").await["records"], &record.id)
    }

    pub async fn pull_newest_entry(&self) -> Value {
        self.pull_page("").await["auditEntries"].as_array().unwrap().last().unwrap().clone()
    }
}

pub fn summarize_result(result: &Value) -> String {
    match (result["error"]["code"].as_str(), result["error"]["field"].as_str()) {
        (None, _) => get_text(&result["status"]),
        (Some(code), None) => code.to_owned(),
        (Some(code), Some(field)) => format!("{code} {field}"),
    }
}

fn find_by_id(items: &Value, id: &str) -> Value {
    items
        .as_array()
        .unwrap()
        .iter()
        .find(|item| item["id"] == id)
        .expect("no item has this id")
        .clone()
}
