mod changes;
mod client;
mod live_socket;
mod server;
mod smtp;

pub use changes::*;
pub use client::*;
pub use live_socket::*;
pub use serde_json::{Value, json};
pub use server::*;
pub use smtp::*;
pub use sqlx::PgPool;

use std::time::Duration;

/// Fails the test when `future` does not complete, instead of letting it hang.
pub async fn await_with_timeout<T>(future: impl Future<Output = T>) -> T {
    tokio::time::timeout(Duration::from_secs(30), future).await.expect("timed out after 30 seconds")
}

pub fn generate_id() -> String {
    uuid::Uuid::new_v4().to_string()
}

pub fn get_text(value: &Value) -> String {
    value.as_str().unwrap_or_else(|| panic!("expected a string, got {value}")).to_owned()
}

/// Returns the array of each item's value for `key`.
pub fn pluck_values(items: &Value, key: &str) -> Value {
    items.as_array().unwrap().iter().map(|item| item[key].clone()).collect()
}
