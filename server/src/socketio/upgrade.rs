//! Answers the WebSocket handshake, and selects the endpoint by its path.

use actix_codec::{Framed, FramedParts};
use actix_http::body::BodySize;
use actix_http::{Request, Response, h1, ws};
use actix_web::ResponseError;
use actix_web::body::BoxBody;
use actix_web::web::Query;
use bytes::BytesMut;
use futures_util::SinkExt;
use serde::Deserialize;
use tokio::net::TcpStream;

use super::camera::CameraEndpoint;
use super::endpoint::Endpoint;
use super::phone::PhoneEndpoint;
use super::socket_thread::{SocketThread, UpgradedConnection};
use crate::error::{ApiError, ErrorCode, Result};
use crate::state::SharedState;

type HttpConnection = Framed<TcpStream, h1::Codec>;

#[derive(Deserialize)]
struct HandshakeQuery {
    #[serde(rename = "EIO")]
    protocol_version: u8,
    transport: String,
    sid: Option<String>,
}

pub async fn serve_upgrade(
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
