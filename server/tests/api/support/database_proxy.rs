use std::io;
use std::sync::Arc;

use sqlx::PgPool;
use sqlx::postgres::PgSslMode;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::Notify;

/// A TCP proxy in front of a test's database.
pub struct DatabaseProxy {
    /// Connects through the proxy.
    pub pool: PgPool,
    stall_request: Arc<Notify>,
}

impl DatabaseProxy {
    pub async fn start(pool: &PgPool) -> Self {
        let options = pool.connect_options();
        let database_address = (options.get_host().to_owned(), options.get_port());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let proxy_options = (*options)
            .clone()
            .host("127.0.0.1")
            .port(listener.local_addr().unwrap().port())
            .ssl_mode(PgSslMode::Disable);
        let proxy = Self {
            pool: PgPool::connect_lazy_with(proxy_options),
            stall_request: Arc::default(),
        };
        let stall_request = proxy.stall_request.clone();
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                let database = TcpStream::connect(database_address.clone()).await.unwrap();
                tokio::spawn(relay_bytes(client, database, stall_request.clone()));
            }
        });
        proxy
    }

    /// Stops relaying the current LISTEN connection, and leaves the server's end of it open.
    pub fn stall_listen_connection(&self) {
        self.stall_request.notify_one();
    }
}

async fn relay_bytes(
    mut client: TcpStream,
    mut database: TcpStream,
    stall_request: Arc<Notify>,
) -> io::Result<()> {
    let mut is_listening = false;
    loop {
        let (mut request, mut response) = (Vec::with_capacity(8192), Vec::with_capacity(8192));
        let byte_count = tokio::select! {
            result = client.read_buf(&mut request) => result?,
            result = database.read_buf(&mut response) => result?,
            () = stall_request.notified(), if is_listening => std::future::pending().await,
        };
        if byte_count == 0 {
            return Ok(());
        }
        is_listening |= String::from_utf8_lossy(&request).contains("LISTEN");
        database.write_all(&request).await?;
        client.write_all(&response).await?;
    }
}
