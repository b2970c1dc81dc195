use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use serde::Deserialize;
use sqlx::PgPool;
use sqlx::postgres::PgListener;
use tokio::sync::{broadcast, watch};
use uuid::Uuid;

const CHANNEL: &str = "registra_events";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// A connection that lags by more events than this authenticates again.
const RECHECK_QUEUE_CAPACITY: usize = 256;

/// The payloads that the triggers in `0004_notifications.sql` send.
#[derive(Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
enum DatabaseEvent {
    SequenceAdvanced { workspace_id: Uuid, sequence: i64 },
    AccessRevoked { principal_id: Uuid },
}

/// Which connections must read their access and their workspace's sequence again.
#[derive(Clone, Copy)]
pub enum Recheck {
    All,
    Principal(Uuid),
}

pub struct Subscription {
    pub sequences: watch::Receiver<i64>,
    pub rechecks: broadcast::Receiver<Recheck>,
}

pub struct LiveHub {
    sequence_senders: Mutex<HashMap<Uuid, watch::Sender<i64>>>,
    recheck_sender: broadcast::Sender<Recheck>,
}

impl Default for LiveHub {
    fn default() -> Self {
        Self {
            sequence_senders: Mutex::default(),
            recheck_sender: broadcast::Sender::new(RECHECK_QUEUE_CAPACITY),
        }
    }
}

impl LiveHub {
    pub(super) fn subscribe(&self, workspace_id: Uuid) -> Subscription {
        let mut senders = self.lock_sequence_senders();
        senders.retain(|_, sender| !sender.is_closed());
        Subscription {
            sequences: senders.entry(workspace_id).or_default().subscribe(),
            rechecks: self.recheck_sender.subscribe(),
        }
    }

    fn publish_event(&self, event: DatabaseEvent) {
        match event {
            DatabaseEvent::SequenceAdvanced { workspace_id, sequence } => {
                if let Some(sender) = self.lock_sequence_senders().get(&workspace_id) {
                    sender.send_replace(sequence);
                }
            }
            DatabaseEvent::AccessRevoked { principal_id } => {
                self.request_recheck(Recheck::Principal(principal_id))
            }
        }
    }

    fn request_recheck(&self, recheck: Recheck) {
        // Sending fails only when no connection is open.
        self.recheck_sender.send(recheck).ok();
    }

    fn lock_sequence_senders(&self) -> MutexGuard<'_, HashMap<Uuid, watch::Sender<i64>>> {
        self.sequence_senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Passes PostgreSQL's notifications to `hub`, reconnecting until `pool` is closed.
pub async fn forward_events(pool: PgPool, hub: Arc<LiveHub>) {
    loop {
        match listen_until_disconnected(&pool, &hub).await {
            Err(sqlx::Error::PoolClosed) => return,
            Err(error) => tracing::warn!(%error, "cannot LISTEN for change notifications"),
            Ok(()) => tracing::warn!("the LISTEN connection was closed"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}

async fn listen_until_disconnected(pool: &PgPool, hub: &LiveHub) -> sqlx::Result<()> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    // Notifications that were sent while nothing listened are lost.
    hub.request_recheck(Recheck::All);
    while let Some(notification) = listener.try_recv().await? {
        match serde_json::from_str(notification.payload()) {
            Ok(event) => hub.publish_event(event),
            Err(error) => tracing::warn!(%error, "ignoring an unknown notification on {CHANNEL}"),
        }
    }
    Ok(())
}
