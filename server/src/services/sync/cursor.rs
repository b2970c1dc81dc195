use std::fmt;

use crate::models::audit::ChainLink;
use crate::models::limits::MAX_INTEGER;

/// How far a client has pulled. Its text form is opaque to clients.
#[derive(Debug, Default)]
pub struct Cursor {
    /// Every record whose sequence is at most this has been sent.
    pub record_position: i64,
    /// Every audit entry whose sequence is at most this has been sent.
    pub audit_position: i64,
    /// The workspace's newest entry when the cursor was issued.
    pub newest_entry: ChainLink,
}

impl Cursor {
    pub fn parse(text: &str) -> Option<Self> {
        let mut parts = text.splitn(4, '.');
        let mut read_sequence =
            || parts.next()?.parse().ok().filter(|sequence| (0..=MAX_INTEGER).contains(sequence));
        let (record_position, audit_position, sequence) =
            (read_sequence()?, read_sequence()?, read_sequence()?);
        let newest_entry = ChainLink { sequence, hash: parts.next()?.to_owned() };
        Some(Self { record_position, audit_position, newest_entry })
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let ChainLink { sequence, hash } = &self.newest_entry;
        write!(formatter, "{}.{}.{sequence}.{hash}", self.record_position, self.audit_position)
    }
}
