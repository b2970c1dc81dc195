pub mod models;
pub mod openapi;
