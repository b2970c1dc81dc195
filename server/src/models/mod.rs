//! The types of the HTTP contract and of stored data. Nothing here performs I/O.

pub mod account;
pub mod app_token;
pub mod audit;
pub mod caller;
pub mod change;
pub mod entities;
pub mod error;
pub mod limits;
pub mod record;
pub mod sync;
pub mod team;
pub mod timestamp;
pub mod validation;
pub mod verification;
pub mod workspace;
