//! The types of the HTTP contract and of stored data. Nothing here performs I/O.

pub mod audit;
pub mod change;
pub mod entities;
pub mod error;
pub mod limits;
pub mod record;
pub mod sync;
pub mod timestamp;
pub mod validation;
pub mod workspace;
