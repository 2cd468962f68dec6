use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use tokio::sync::broadcast;
use uuid::Uuid;

const EVENT_QUEUE_CAPACITY: usize = 16;

#[derive(Clone, Copy)]
pub enum Event {
    DataChanged,
    /// One of the user's sessions was revoked, so each socket must check its own.
    SessionRevoked,
}

/// The users who have a socket on this instance.
#[derive(Clone, Default)]
pub struct Subscribers {
    senders_by_user_id: Arc<Mutex<HashMap<Uuid, broadcast::Sender<Event>>>>,
}

impl Subscribers {
    pub fn subscribe(&self, user_id: Uuid) -> Subscription {
        let mut senders = self.senders_by_user_id.lock().unwrap();
        let sender = senders
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(EVENT_QUEUE_CAPACITY));
        Subscription {
            receiver: Some(sender.subscribe()),
            subscribers: self.clone(),
            user_id,
        }
    }

    pub fn send_to_user(&self, user_id: Uuid, event: Event) {
        if let Some(sender) = self.senders_by_user_id.lock().unwrap().get(&user_id) {
            sender.send(event).ok();
        }
    }

    pub fn send_to_all(&self, event: Event) {
        for sender in self.senders_by_user_id.lock().unwrap().values() {
            sender.send(event).ok();
        }
    }
}

pub struct Subscription {
    /// An `Option` so that `drop` can release it before counting the remaining receivers.
    receiver: Option<broadcast::Receiver<Event>>,
    subscribers: Subscribers,
    user_id: Uuid,
}

impl Subscription {
    /// Returns `None` if the queue overflowed, because a revocation may have been lost.
    pub async fn receive_event(&mut self) -> Option<Event> {
        self.receiver.as_mut()?.recv().await.ok()
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        self.receiver = None;
        let mut senders = self.subscribers.senders_by_user_id.lock().unwrap();
        if senders
            .get(&self.user_id)
            .is_some_and(|sender| sender.receiver_count() == 0)
        {
            senders.remove(&self.user_id);
        }
    }
}
