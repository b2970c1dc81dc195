//! Change notifications: PostgreSQL NOTIFY, then each process's hub, then its WebSockets.

mod connection;
mod hub;

pub use connection::serve_connection;
pub use hub::{LiveHub, forward_events};
