use tokio_cron_scheduler::{Job, JobScheduler};

use crate::db;
use crate::state::AppState;

/// Every hour, on the hour. The first field is the second.
const SCHEDULE: &str = "0 0 * * * *";

pub async fn start_scheduler(state: AppState) -> anyhow::Result<JobScheduler> {
    let job = Job::new_async(SCHEDULE, move |_, _| {
        let state = state.clone();
        Box::pin(async move {
            if let Err(error) = remove_expired_data(&state).await {
                tracing::error!("cleanup failed: {error:#}");
            }
        })
    })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

/// Idempotent, because every server process runs it.
pub async fn remove_expired_data(state: &AppState) -> anyhow::Result<()> {
    db::magic_links::delete_expired(&state.pool).await?;
    db::sessions::delete_expired(&state.pool).await?;
    db::invitations::delete_expired(&state.pool).await?;
    db::rate_limits::delete_expired(&state.pool).await?;
    Ok(state.file_store.remove_abandoned_uploads().await?)
}
