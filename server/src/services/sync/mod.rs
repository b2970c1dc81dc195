//! A push goes through `parse` (each change alone), `load` (what the batch needs), `merge` (in
//! memory, without I/O) and a set-wise write.

mod conflicts;
mod cursor;
mod load;
mod merge;
mod parse;
mod pull;
mod push;
mod working_set;

pub use parse::SubmittedChange;
pub use pull::pull_page;
pub use push::{apply_changes, push_changes};
