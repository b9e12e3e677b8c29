use std::net::{SocketAddr, TcpListener};
use std::time::Duration;

use actix_server::ServerHandle;
use anyhow::{Context, Result};
use tokio::net::TcpSocket;
use tokio::signal::unix::{SignalKind, signal};

use crate::state::SharedState;
use crate::{app, cameras, db, health, jobs, metrics, notifications, streams};

/// How long requests in progress may take to finish after a signal.
const DRAIN_TIMEOUT: Duration = Duration::from_secs(10);
/// How long the last responses and close frames may then take to be written.
const CLOSE_TIMEOUT_SECONDS: u64 = 1;
/// After a restart the whole fleet connects within seconds.
const LISTEN_BACKLOG: u32 = 4096;

pub async fn serve(state: SharedState) -> Result<()> {
    let config = &state.config;
    db::apply_migrations(&mut db::connect(&config.database_url)?)?;
    state.photos.create_root().context("cannot create SUNPOST_PHOTO_DIRECTORY")?;
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;

    let jobs = jobs::start_jobs(&state).await?;
    if let Some(address) = config.metrics_address {
        let listener = bind_listener(address)?;
        tracing::info!("serving metrics on {}", listener.local_addr()?);
        tokio::spawn(metrics::build_server(listener, state.clone())?);
    }
    let listener = bind_listener(config.listen_address)?;
    let address = listener.local_addr()?;
    let server = app::build_server(listener, &state)?.shutdown_timeout(CLOSE_TIMEOUT_SECONDS).run();
    let server_handle = server.handle();
    let mut server_task = tokio::spawn(server);
    tokio::spawn(cameras::run_revocation_listener(state.clone()));
    tokio::spawn(health::run_monitor(state.clone()));
    tokio::spawn(notifications::run_dispatcher(state.clone()));
    tokio::spawn(streams::run_sweeper(state.clone()));
    tracing::info!("listening on {address}");

    tokio::select! {
        result = &mut server_task => return Ok(result??),
        _ = terminate.recv() => {}
        _ = interrupt.recv() => {}
    }
    tracing::info!("shutting down");
    let ((), jobs_result) = tokio::join!(stop_server(&state, server_handle), jobs.stop());
    jobs_result?;
    Ok(server_task.await??)
}

async fn stop_server(state: &SharedState, server: ServerHandle) {
    // Precedes the closing of the sockets, so that their clients do not reconnect to this process.
    server.pause().await;
    state.hub.close_all();
    if tokio::time::timeout(DRAIN_TIMEOUT, state.active_requests.drain()).await.is_err() {
        tracing::warn!("cancelling the requests that are still in progress");
    }
    server.stop(true).await;
}

fn bind_listener(address: SocketAddr) -> Result<TcpListener> {
    let socket = if address.is_ipv4() { TcpSocket::new_v4()? } else { TcpSocket::new_v6()? };
    socket.set_reuseaddr(true)?;
    socket.bind(address).with_context(|| format!("cannot listen on {address}"))?;
    Ok(socket.listen(LISTEN_BACKLOG)?.into_std()?)
}
