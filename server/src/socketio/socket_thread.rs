//! The one thread that runs every socket.
//!
//! Waking a thread costs more than relaying an event. With a camera and its phones on different
//! HTTP workers, each event would wake two.

use std::{io, net, thread};

use bytes::BytesMut;
use tokio::net::TcpStream;
use tokio::sync::{mpsc, oneshot};

use super::endpoint::Endpoint;
use super::message_reader::MessageReader;
use super::transport::run_connection;

/// A connection whose WebSocket handshake has been answered.
pub struct UpgradedConnection {
    pub endpoint: Box<dyn Endpoint>,
    pub stream: net::TcpStream,
    /// What followed the HTTP request.
    pub unread_bytes: BytesMut,
}

/// The thread ends with its last handle.
#[derive(Clone)]
pub struct SocketThread(mpsc::UnboundedSender<(UpgradedConnection, oneshot::Sender<()>)>);

impl SocketThread {
    pub fn spawn() -> io::Result<Self> {
        let (sender, mut receiver) = mpsc::unbounded_channel();
        let accept_connections = async move {
            while let Some((connection, close_sender)) = receiver.recv().await {
                actix::spawn(async move {
                    if let Err(error) = serve_connection(connection).await {
                        tracing::debug!(%error, "socket transport failed");
                    }
                    drop(close_sender);
                });
            }
        };
        thread::Builder::new()
            .name("sockets".to_owned())
            .spawn(|| actix::System::new().block_on(accept_connections))?;
        Ok(Self(sender))
    }

    /// Completes when the connection has closed, so that a graceful shutdown waits for it.
    pub async fn run_connection(&self, connection: UpgradedConnection) {
        let (close_sender, close_receiver) = oneshot::channel();
        if self.0.send((connection, close_sender)).is_ok() {
            close_receiver.await.ok();
        }
    }
}

async fn serve_connection(connection: UpgradedConnection) -> io::Result<()> {
    let UpgradedConnection { endpoint, stream, unread_bytes } = connection;
    let (reader, writer) = TcpStream::from_std(stream)?.into_split();
    run_connection(endpoint, MessageReader::new(reader, unread_bytes), writer).await
}
