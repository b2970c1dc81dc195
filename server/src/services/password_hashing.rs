use std::sync::Arc;

use anyhow::Result;
use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

/// Each Argon2 hash occupies one core and 19 MB.
const MAX_CONCURRENT_HASHES: usize = 2;

#[derive(Clone)]
pub struct HashingPool(Arc<Semaphore>);

impl Default for HashingPool {
    fn default() -> Self {
        Self(Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)))
    }
}

impl HashingPool {
    pub async fn acquire_permit(&self) -> Result<HashingPermit> {
        Ok(HashingPermit(self.0.clone().acquire_owned().await?))
    }
}

/// A permit to compute one hash on the blocking thread pool.
pub struct HashingPermit(OwnedSemaphorePermit);

impl HashingPermit {
    pub async fn hash_password(self, password: String) -> Result<String> {
        self.run_blocking(move || {
            Ok(Argon2::default().hash_password(password.as_bytes())?.to_string())
        })
        .await
    }

    /// Takes as long without a `stored_hash`, so that timing does not reveal unknown accounts.
    pub async fn verify_password(
        self,
        password: String,
        stored_hash: Option<String>,
    ) -> Result<bool> {
        let Some(stored_hash) = stored_hash else {
            self.hash_password(password).await?;
            return Ok(false);
        };
        self.run_blocking(move || {
            let stored_hash = PasswordHash::new(&stored_hash)?;
            Ok(Argon2::default().verify_password(password.as_bytes(), &stored_hash).is_ok())
        })
        .await
    }

    /// The permit moves to the thread, which keeps running when the request is cancelled.
    async fn run_blocking<T: Send + 'static>(
        self,
        compute: impl FnOnce() -> Result<T> + Send + 'static,
    ) -> Result<T> {
        tokio::task::spawn_blocking(move || {
            let _permit = self.0;
            compute()
        })
        .await?
    }
}
