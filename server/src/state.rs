use std::sync::Arc;

use anyhow::Context;
use sqlx::PgPool;
use tokio::sync::Semaphore;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::config::Config;
use crate::services::files::FileStore;
use crate::services::live::LiveHub;
use crate::services::mail::Mailer;
use crate::services::password_hashing::HashingPool;
use crate::services::secrets::Signer;
use crate::services::verification::MAX_CONCURRENT_VERIFICATIONS;

/// What handlers share. All durable state is in PostgreSQL and `FILES_DIRECTORY`.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub signer: Arc<Signer>,
    pub hashing_pool: HashingPool,
    pub verification_semaphore: Arc<Semaphore>,
    pub mailer: Arc<Mailer>,
    pub file_store: Arc<FileStore>,
    pub live_hub: Arc<LiveHub>,
    /// Work that outlives its request, and that shutdown waits for.
    pub tasks: TaskTracker,
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        let signer = Signer::new(&config.jwt_secret).context("JWT_SECRET is invalid")?;
        let mailer = Mailer::new(&config.smtp_url, config.mail_from.clone())
            .context("SMTP_URL is invalid")?;
        let file_store =
            FileStore::open(&config.files_directory).context("FILES_DIRECTORY is not writable")?;
        Ok(Self {
            config: Arc::new(config),
            pool,
            signer: Arc::new(signer),
            hashing_pool: HashingPool::default(),
            verification_semaphore: Arc::new(Semaphore::new(MAX_CONCURRENT_VERIFICATIONS)),
            mailer: Arc::new(mailer),
            file_store: Arc::new(file_store),
            live_hub: Arc::default(),
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
        })
    }
}
