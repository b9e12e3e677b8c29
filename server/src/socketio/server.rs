//! The HTTP server, with WebSocket upgrades handed to this module.
//!
//! A socket served by a route of `HttpServer` keeps the HTTP dispatcher's two 8 KiB buffers and
//! cannot be closed while its peer is not reading. An upgrade service owns the TCP stream instead.

use std::{io, net::TcpListener, time::Duration};

use actix_codec::{Framed, FramedParts};
use actix_http::{HttpService, Request, Response, body::BodySize, h1, ws};
use actix_server::{Server, ServerBuilder};
use actix_service::{
    IntoServiceFactory, ServiceFactory, ServiceFactoryExt, fn_service, map_config,
};
use actix_web::{
    App, ResponseError,
    body::{BoxBody, MessageBody},
    dev::{AppConfig, ServiceRequest, ServiceResponse},
    web::Query,
};
use bytes::BytesMut;
use futures_util::SinkExt;
use serde::Deserialize;
use tokio::net::TcpStream;

use super::{
    camera::CameraEndpoint,
    endpoint::Endpoint,
    phone::PhoneEndpoint,
    socket_thread::{SocketThread, UpgradedConnection},
};
use crate::{
    error::{ApiError, ErrorCode, Result},
    state::SharedState,
};

/// How long a client may keep sending a refused request body, so that it can read the refusal.
const CLIENT_DISCONNECT_TIMEOUT: Duration = Duration::from_secs(1);

/// Outlasts the pause between two seeks: an upload that meets a closing connection has to be repeated.
const KEEP_ALIVE: Duration = Duration::from_secs(75);

type HttpConnection = Framed<TcpStream, h1::Codec>;

#[derive(Deserialize)]
struct HandshakeQuery {
    #[serde(rename = "EIO")]
    protocol_version: u8,
    transport: String,
    sid: Option<String>,
}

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

async fn serve_upgrade(
    state: SharedState,
    socket_thread: SocketThread,
    request: Request,
    connection: HttpConnection,
) -> Result<(), actix_web::Error> {
    // Boxed, so that the memory of the handshake is released when it completes.
    if let Some(upgraded) = Box::pin(answer_handshake(state, request, connection)).await? {
        socket_thread.run_connection(upgraded).await;
    }
    Ok(())
}

/// Returns `None` after a refusal.
async fn answer_handshake(
    state: SharedState,
    request: Request,
    mut connection: HttpConnection,
) -> Result<Option<UpgradedConnection>, actix_web::Error> {
    match validate_handshake(state, &request) {
        Ok(endpoint) => {
            let response = ws::handshake_response(request.head()).message_body(())?;
            connection.send(h1::Message::Item((response, BodySize::None))).await?;
            let FramedParts { io, read_buf, .. } = connection.into_parts();
            Ok(Some(UpgradedConnection {
                endpoint,
                stream: io.into_std()?,
                unread_bytes: BytesMut::from(read_buf.as_ref()),
            }))
        }
        Err(error) => {
            let body = serde_json::to_vec(&error.to_body())?;
            let response = Response::<BoxBody>::from(error.error_response()).set_body(body);
            h1::SendResponse::new(connection, response).await?;
            Ok(None)
        }
    }
}

fn validate_handshake(state: SharedState, request: &Request) -> Result<Box<dyn Endpoint>> {
    let endpoint = find_endpoint(state, request.path())
        .ok_or_else(|| ApiError::new(ErrorCode::NotFound, "no socket endpoint at this path"))?;
    let is_supported = Query::<HandshakeQuery>::from_query(
        request.uri().query().unwrap_or_default(),
    )
    .is_ok_and(|query| {
        query.protocol_version == 4 && query.transport == "websocket" && query.sid.is_none()
    });
    if !is_supported {
        return Err(ApiError::invalid_request(
            "the query must have EIO=4, transport=websocket and no sid",
        ));
    }
    ws::verify_handshake(request.head())
        .map_err(|error| ApiError::invalid_request(error.to_string()))?;
    Ok(endpoint)
}

fn find_endpoint(state: SharedState, path: &str) -> Option<Box<dyn Endpoint>> {
    let (camera_id, rest) = path.strip_prefix("/cameras/")?.split_once('/')?;
    let camera_id = camera_id.parse().ok()?;
    match rest.trim_end_matches('/') {
        "socket.io" => Some(Box::new(PhoneEndpoint { state, camera_id })),
        "uplink/socket.io" => Some(Box::new(CameraEndpoint { state, camera_id })),
        _ => None,
    }
}
