//! The Registra server. Requests pass from `routes` through `services` to `db`.

pub mod config;
pub mod db;
pub mod error;
mod middleware;
pub mod models;
pub mod openapi;
mod routes;
pub mod server;
pub mod services;
pub mod state;
