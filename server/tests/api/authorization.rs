//! Calls every route in `openapi.json` as every kind of caller.

use std::collections::BTreeSet;

use strum::{EnumIter, IntoEnumIterator};
use tokio_tungstenite::tungstenite::Message;

use crate::support::*;

#[derive(Debug, Clone, Copy, EnumIter)]
enum Actor {
    Anonymous,
    OfficeUser,
    Admin,
    ReadOnlyToken,
    InvoicingToken,
    ReadWriteToken,
    RemovedMember,
    OtherWorkspaceAdmin,
}

/// Who may call a route.
#[derive(Clone, Copy)]
enum Policy {
    Public,
    Users,
    /// The route's path names a session or an invitation of a user who is none of the actors.
    ResourceOwner,
    Readers,
    Writers,
    Members,
    Admins,
}

/// In the order in which they are called: logout comes last, because it ends the actor's session.
const ROUTES: [(&str, Policy); 28] = [
    ("GET /health", Policy::Public),
    ("GET /auth/link", Policy::Public),
    ("POST /auth/magic/verify", Policy::Public),
    ("POST /auth/magic", Policy::Public),
    ("POST /auth/login", Policy::Public),
    ("GET /account", Policy::Users),
    ("GET /sessions", Policy::Users),
    ("DELETE /sessions/{id}", Policy::ResourceOwner),
    ("POST /workspaces", Policy::Users),
    ("PATCH /workspace", Policy::Admins),
    ("GET /members", Policy::Members),
    ("PATCH /members/{userId}", Policy::Admins),
    ("DELETE /members/{userId}", Policy::Admins),
    ("GET /invitations", Policy::Admins),
    ("POST /invitations", Policy::Admins),
    ("POST /invitations/{id}/accept", Policy::ResourceOwner),
    ("DELETE /invitations/{id}", Policy::Admins),
    ("GET /app-tokens", Policy::Admins),
    ("POST /app-tokens", Policy::Admins),
    ("DELETE /app-tokens/{id}", Policy::Admins),
    // A push is authorized change by change; the tests in `app_tokens` and `push` cover that.
    ("POST /sync/push", Policy::Readers),
    ("GET /sync/pull", Policy::Readers),
    ("GET /sync/live", Policy::Readers),
    ("GET /audit/verify", Policy::Admins),
    ("POST /files", Policy::Writers),
    ("GET /files/{fileKey}", Policy::Readers),
    ("POST /auth/password", Policy::Users),
    ("POST /auth/logout", Policy::Users),
];

const ALLOWED: &str = "allowed";
const FORBIDDEN: &str = "403 forbidden";
const PASSWORD: &str = "correct password";

fn get_expected_outcome(policy: Policy, actor: Actor) -> &'static str {
    use Actor::*;
    use Policy::*;

    match (policy, actor) {
        (Public, _) => ALLOWED,
        (_, Anonymous) => "401 unauthorized",
        (Readers, ReadOnlyToken | InvoicingToken) | (Readers | Writers, ReadWriteToken) => ALLOWED,
        (_, ReadOnlyToken | InvoicingToken | ReadWriteToken) => FORBIDDEN,
        (Users, _) => ALLOWED,
        (ResourceOwner, _) => "404 not_found",
        (_, RemovedMember) => "403 member_removed",
        (_, OtherWorkspaceAdmin) | (Admins, OfficeUser) => FORBIDDEN,
        (_, OfficeUser | Admin) => ALLOWED,
    }
}

fn generate_email() -> String {
    format!("{}@example.com", generate_id())
}

/// A workspace with one of each resource that a route's path can name.
struct Fixture {
    server: TestServer,
    admin: Client,
    /// Pairs of a path template and the path of the resource.
    resource_paths: [(&'static str, String); 5],
    /// Valid for every route that takes JSON, because unknown fields are ignored.
    request_body: Value,
}

impl Fixture {
    async fn create(pool: PgPool) -> Self {
        let server = TestServer::start(pool, &[]).await;
        let admin = server.create_workspace(&generate_email()).await;
        let member_email = generate_email();
        let member = server.add_member(&admin, &member_email, "user").await;
        member.post("/auth/password", json!({ "password": PASSWORD })).await.expect_success();
        let session_id = get_text(&member.get("/sessions").await.body["sessions"][0]["id"]);
        let file_key = get_text(&admin.upload_file("abc").await.body["fileKey"]);
        let resource_paths = [
            ("/sessions/{id}", format!("/sessions/{session_id}")),
            ("/members/{userId}", member.get_member_path()),
            ("/invitations/{id}", server.send_invitation(&admin, &generate_email(), "user").await),
            ("/app-tokens/{id}", admin.connect_app("readOnly", false).await.1),
            ("/files/{fileKey}", format!("/files/{file_key}")),
        ];
        let request_body = json!({
            "token": server.request_magic_link(&member_email).await.extract_token(),
            "email": member_email, "password": PASSWORD, "name": "Harbor", "displayName": "Kim",
            "currencyCode": "EUR", "role": "user", "access": "readOnly", "changes": [],
        });
        Self { server, admin, resource_paths, request_body }
    }

    async fn create_client(&self, actor: Actor) -> Client {
        let Self { server, admin, .. } = self;
        let client = match actor {
            Actor::Anonymous => server.anonymous.clone(),
            Actor::OfficeUser => server.add_member(admin, &generate_email(), "user").await,
            Actor::Admin => admin.clone(),
            Actor::ReadOnlyToken => admin.connect_app("readOnly", false).await.0,
            Actor::InvoicingToken => admin.connect_app("readOnly", true).await.0,
            Actor::ReadWriteToken => admin.connect_app("readWrite", false).await.0,
            Actor::RemovedMember => {
                let member = server.add_member(admin, &generate_email(), "admin").await;
                admin.delete(&member.get_member_path()).await.expect_success();
                member
            }
            Actor::OtherWorkspaceAdmin => server.create_workspace(&generate_email()).await,
        };
        client.with_workspace(&admin.workspace_id)
    }

    /// Returns `ALLOWED`, or the status and error code.
    async fn call_route(&self, client: &Client, route: &str) -> String {
        let (method, template) = route.split_once(' ').unwrap();
        let path = self
            .resource_paths
            .iter()
            .fold(template.to_owned(), |path, (from, to)| path.replace(from, to));
        let request = client.build_request(method.parse().unwrap(), &path);
        let response = match (method, template) {
            ("GET", "/sync/live") => return call_live_route(client).await,
            ("POST", "/files") => client.upload_file("abc").await,
            ("POST" | "PATCH", _) => send_request(request.json(&self.request_body)).await,
            _ => send_request(request).await,
        };
        match response.get_error() {
            (200..300, _) => ALLOWED.to_owned(),
            (status, code) => format!("{status} {code}"),
        }
    }
}

/// The close code of a refused connection is 4000 plus the status, and its reason the error code.
async fn call_live_route(client: &Client) -> String {
    match LiveSocket::open_with_credentials(client).await.receive_message().await {
        Message::Close(Some(frame)) => format!("{} {}", u16::from(frame.code) - 4000, frame.reason),
        Message::Text(_) => ALLOWED.to_owned(),
        message => panic!("unexpected message {message:?}"),
    }
}

#[test]
fn every_route_in_openapi_json_has_a_policy() {
    let document: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let mut documented_routes = BTreeSet::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        for method in operations.as_object().unwrap().keys() {
            documented_routes.insert(format!("{} {path}", method.to_uppercase()));
        }
    }

    assert_eq!(BTreeSet::from(ROUTES.map(|(route, _)| route.to_owned())), documented_routes);
}

#[sqlx::test]
async fn every_route_enforces_its_policy_for_every_actor(pool: PgPool) {
    for actor in Actor::iter() {
        let fixture = Fixture::create(pool.clone()).await;
        let client = fixture.create_client(actor).await;

        for (route, policy) in ROUTES {
            let outcome = fixture.call_route(&client, route).await;
            assert_eq!(outcome, get_expected_outcome(policy, actor), "{route} as {actor:?}");
        }
        fixture.server.shut_down().await;
    }
}

#[sqlx::test]
async fn a_resource_is_not_found_through_another_workspace(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let other_admin = fixture.server.create_workspace(&generate_email()).await;

    for (route, _) in ROUTES.iter().filter(|(route, _)| route.contains('{')) {
        assert_eq!(fixture.call_route(&other_admin, route).await, "404 not_found", "{route}");
    }
}
