//! The accept loop. `axum::serve` has no header read timeout, so connections are served with hyper.

use std::io;
use std::net::SocketAddr;
use std::pin::pin;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::extract::{ConnectInfo, Request};
use axum::{Router, serve::Listener};
use hyper::{body::Incoming, server::conn::http1, service::service_fn};
use hyper_util::rt::{TokioIo, TokioTimer};
use sqlx::PgPool;
use tokio::net::{TcpListener, TcpStream};
use tokio_util::sync::CancellationToken;
use tower::ServiceExt;

use crate::config::Config;
use crate::live::listener::EventListener;
use crate::state::{AppState, SharedState};
use crate::{cleanup, router};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(15);

pub struct Server {
    tcp_listener: TcpListener,
    event_listener: EventListener,
    state: SharedState,
}

impl Server {
    pub async fn bind(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        let state = Arc::new(AppState::new(config, pool)?);
        let event_listener = EventListener::connect(&state.pool).await?;
        let address = state.config.bind_address;
        let tcp_listener = TcpListener::bind(address)
            .await
            .with_context(|| format!("cannot listen on BIND_ADDRESS {address}"))?;
        Ok(Self {
            tcp_listener,
            event_listener,
            state,
        })
    }

    pub fn local_address(&self) -> io::Result<SocketAddr> {
        self.tcp_listener.local_addr()
    }

    /// Serves until `shutdown` is cancelled, then finishes the requests and mail in progress.
    pub async fn run(self, shutdown: CancellationToken) {
        let state = self.state;
        tokio::select! {
            () = accept_connections(self.tcp_listener, &state) => {}
            () = self.event_listener.forward_events(&state) => {}
            () = state.change_publisher.publish_batches(&state.pool) => {}
            () = cleanup::run_periodically(&state.pool) => {}
            () = shutdown.cancelled() => {}
        }

        state.shutdown.cancel();
        state.tasks.close();
        if tokio::time::timeout(SHUTDOWN_TIMEOUT, state.tasks.wait())
            .await
            .is_err()
        {
            tracing::warn!(task_count = state.tasks.len(), "shutdown timed out");
        }
        state.change_publisher.publish_pending(&state.pool).await;
    }
}

async fn accept_connections(mut listener: TcpListener, state: &SharedState) {
    let router = router::build_router(state.clone());
    loop {
        // axum's `Listener` logs and retries accept errors.
        let (stream, peer_address) = Listener::accept(&mut listener).await;
        let connection = serve_connection(stream, peer_address, router.clone(), state.clone());
        state.tasks.spawn(async move {
            if let Err(error) = connection.await {
                tracing::debug!(%error, "connection failed");
            }
        });
    }
}

async fn serve_connection(
    stream: TcpStream,
    peer_address: SocketAddr,
    router: Router,
    state: SharedState,
) -> anyhow::Result<()> {
    stream.set_nodelay(true)?;
    let service = service_fn(|mut request: Request<Incoming>| {
        request.extensions_mut().insert(ConnectInfo(peer_address));
        router.clone().oneshot(request)
    });
    let mut connection = pin!(
        http1::Builder::new()
            .timer(TokioTimer::new())
            .header_read_timeout(state.config.read_timeout())
            .serve_connection(TokioIo::new(stream), service)
            .with_upgrades()
    );

    tokio::select! {
        result = connection.as_mut() => result?,
        () = state.shutdown.cancelled() => {
            connection.as_mut().graceful_shutdown();
            connection.await?;
        }
    }
    Ok(())
}
