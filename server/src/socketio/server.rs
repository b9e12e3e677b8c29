//! The HTTP server, with WebSocket upgrades handed to this module.
//!
//! A socket served by a route of `HttpServer` keeps the HTTP dispatcher's two 8 KiB buffers and
//! cannot be closed while its peer is not reading. An upgrade service owns the TCP stream instead.

use std::io;
use std::net::TcpListener;
use std::time::Duration;

use actix_http::HttpService;
use actix_server::{Server, ServerBuilder};
use actix_service::{
    IntoServiceFactory, ServiceFactory, ServiceFactoryExt, fn_service, map_config,
};
use actix_web::App;
use actix_web::body::MessageBody;
use actix_web::dev::{AppConfig, ServiceRequest, ServiceResponse};

use super::socket_thread::SocketThread;
use super::upgrade::serve_upgrade;
use crate::state::SharedState;

/// How long a client may keep sending a refused request body, so that it can read the refusal.
const CLIENT_DISCONNECT_TIMEOUT: Duration = Duration::from_secs(1);

/// Exceeds the pause between two seeks: an upload on a connection that is closing has to be repeated.
const KEEP_ALIVE: Duration = Duration::from_secs(75);

/// Serves the routes of `create_app` and both Socket.IO endpoints on `listener`.
pub fn build_server<T, B>(
    listener: TcpListener,
    state: SharedState,
    create_app: impl Fn() -> App<T> + Send + Clone + 'static,
) -> io::Result<ServerBuilder>
where
    T: ServiceFactory<
            ServiceRequest,
            Config = (),
            Response = ServiceResponse<B>,
            Error = actix_web::Error,
            InitError = (),
        > + 'static,
    B: MessageBody + 'static,
{
    let address = listener.local_addr()?;
    let socket_thread = SocketThread::spawn()?;
    Server::build().listen("relay", listener, move || {
        let (state, socket_thread) = (state.clone(), socket_thread.clone());
        let app = create_app().into_factory().map_err(|error| error.error_response());
        HttpService::build()
            .keep_alive(KEEP_ALIVE)
            .tcp_nodelay(true)
            .client_disconnect_timeout(CLIENT_DISCONNECT_TIMEOUT)
            .upgrade(fn_service(move |(request, connection)| {
                Box::pin(serve_upgrade(state.clone(), socket_thread.clone(), request, connection))
            }))
            .finish(map_config(app, move |()| AppConfig::new(address)))
            .tcp()
    })
}
