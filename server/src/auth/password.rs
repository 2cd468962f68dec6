use std::sync::Arc;
use std::thread::available_parallelism;

use argon2::Argon2;
use argon2::password_hash::{self, PasswordHasher as _, PasswordVerifier, phc::PasswordHash};
use serde::Deserialize;
use tokio::sync::Semaphore;
use utoipa::ToSchema;

#[derive(Deserialize, ToSchema)]
#[schema(min_length = 8, max_length = 128)]
pub struct NewPassword(String);

/// Runs Argon2id off the async threads. Each run takes 19 MiB, so concurrency is bounded.
pub struct PasswordHasher {
    permits: Arc<Semaphore>,
    dummy_hash: String,
}

impl PasswordHasher {
    pub fn new() -> anyhow::Result<Self> {
        Ok(Self {
            permits: Arc::new(Semaphore::new(available_parallelism()?.get())),
            dummy_hash: compute_hash(&rand::random::<[u8; 32]>())?,
        })
    }

    pub async fn hash_password(&self, password: NewPassword) -> anyhow::Result<String> {
        self.run_blocking(move || compute_hash(password.0.as_bytes()))
            .await
    }

    /// Without a `hash` it verifies a dummy, so that timing does not reveal an unknown user.
    pub async fn verify_password(
        &self,
        password: String,
        hash: Option<String>,
    ) -> anyhow::Result<bool> {
        let hash = hash.unwrap_or_else(|| self.dummy_hash.clone());
        self.run_blocking(move || {
            match Argon2::default().verify_password(password.as_bytes(), &PasswordHash::new(&hash)?)
            {
                Ok(()) => Ok(true),
                Err(password_hash::Error::PasswordInvalid) => Ok(false),
                Err(error) => Err(error.into()),
            }
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        compute: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.permits.clone().acquire_owned().await?;
        tokio::task::spawn_blocking(move || {
            // The closure owns the permit because it keeps running if the client disconnects.
            let _permit = permit;
            compute()
        })
        .await?
    }
}

fn compute_hash(password: &[u8]) -> anyhow::Result<String> {
    Ok(Argon2::default().hash_password(password)?.to_string())
}
