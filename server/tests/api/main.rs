//! Every test runs the real server on loopback, with a PostgreSQL database of its own. They share
//! one binary because two `#[sqlx::test]` processes on one cluster collide.

mod added_fields;
mod app_tokens;
mod audit_entries;
mod authorization;
mod cleanup;
mod codes;
mod configuration;
mod conflicts;
mod contract;
mod currency;
#[cfg(unix)]
mod database_outage;
mod files;
mod http;
mod invitations;
mod live;
mod magic_links;
mod malformed_changes;
mod management_mode;
mod members;
mod passwords;
#[cfg(unix)]
mod process;
mod pull;
mod push;
mod rate_limits;
mod references;
mod sessions;
mod support;
mod verification;
mod workspaces;
