use std::fmt::Display;
use std::time::Duration;

use sqlx::PgPool;

use crate::db;
use crate::error::{ApiError, ApiResult};

/// High, because a whole office shares one IP address.
pub const SIGN_IN_REQUESTS_PER_IP: RateLimit =
    RateLimit::new("sign-in-ip", 3_000, Duration::from_mins(10));
/// A correct password resets it. A magic link still works while it is exhausted.
pub const PASSWORD_ATTEMPTS_PER_EMAIL: RateLimit =
    RateLimit::new("password", 10, Duration::from_mins(15));
pub const MAGIC_LINKS_PER_EMAIL: RateLimit =
    RateLimit::new("magic-link", 5, Duration::from_mins(15));
/// With five attempts per code, this allows 100 guesses a day at one in a million each.
pub const DAILY_MAGIC_LINKS_PER_EMAIL: RateLimit =
    RateLimit::new("magic-link-daily", 20, Duration::from_hours(24));
pub const INVITATIONS_PER_EMAIL: RateLimit =
    RateLimit::new("invitation-email", 10, Duration::from_hours(1));
/// Enough to invite a whole firm at once.
pub const INVITATIONS_PER_INVITER: RateLimit =
    RateLimit::new("invitation-inviter", 200, Duration::from_hours(1));

pub struct RateLimit {
    name: &'static str,
    max_request_count: i32,
    window: Duration,
}

impl RateLimit {
    const fn new(name: &'static str, max_request_count: i32, window: Duration) -> Self {
        Self { name, max_request_count, window }
    }

    /// Counts one request by `subject`, and fails when that exceeds the limit.
    pub async fn count_request(&self, pool: &PgPool, subject: impl Display) -> ApiResult<()> {
        let counter =
            db::rate_limits::increment_counter(pool, &self.build_key(subject), self.window).await?;
        if counter.request_count > self.max_request_count {
            return Err(ApiError::RateLimited { retry_after_seconds: counter.remaining_seconds });
        }
        Ok(())
    }

    pub async fn reset_count(&self, pool: &PgPool, subject: impl Display) -> ApiResult<()> {
        Ok(db::rate_limits::delete_counter(pool, &self.build_key(subject)).await?)
    }

    fn build_key(&self, subject: impl Display) -> String {
        format!("{}:{subject}", self.name)
    }
}
