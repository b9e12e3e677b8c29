//! From the Engine.IO OPEN packet to the answer to CONNECT.

use std::time::Duration;

use actix::{ActorFutureExt, AsyncContext, WrapFuture};
use actix_web_actors::ws::CloseCode;
use serde_json::{Value, json};
use uuid::Uuid;

use super::events::log_error;
use super::heartbeat::{PING_INTERVAL, PING_TIMEOUT};
use super::{Connection, Context, Phase, get_socket, write_packet};
use crate::error::ApiError;
use crate::socketio::MAX_MESSAGE_BYTES;
use crate::socketio::endpoint::Session;
use crate::socketio::packet::OutgoingPacket;
use crate::socketio::socket::Command;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);

pub fn open_connection(context: &mut Context) {
    let handshake = json!({
        "sid": Uuid::new_v4(),
        "upgrades": [],
        "pingInterval": PING_INTERVAL.as_millis(),
        "pingTimeout": PING_TIMEOUT.as_millis(),
        "maxPayload": MAX_MESSAGE_BYTES,
    });
    write_packet(OutgoingPacket::Open { handshake }.encode(), context);
    context.run_later(CONNECT_TIMEOUT, |connection, context| {
        if !matches!(connection.phase, Phase::Connected(_)) {
            connection.close(CloseCode::Policy, context);
        }
    });
}

pub fn refuse_namespace(namespace: &str, context: &mut Context) {
    let error = json!({ "message": "Invalid namespace" });
    write_packet(
        OutgoingPacket::ConnectError { namespace: Some(namespace), error }.encode(),
        context,
    );
}

impl Connection {
    pub(super) fn authenticate(&mut self, auth: &Value, context: &mut Context) {
        let Phase::AwaitingConnect(endpoint) =
            std::mem::replace(&mut self.phase, Phase::Authenticating)
        else {
            return self.close(CloseCode::Protocol, context);
        };
        let token = auth.get("token").and_then(Value::as_str).unwrap_or_default().to_owned();
        let authentication = endpoint.authenticate(token.clone(), get_socket(context));
        context.spawn(authentication.into_actor(self).map(
            |result, connection, context| match result {
                Ok(session) => connection.start_session(session, token, context),
                Err(error) => connection.refuse_connect(&error, context),
            },
        ));
    }

    fn start_session(&mut self, session: Box<dyn Session>, token: String, context: &mut Context) {
        let socket_id = Uuid::new_v4().to_string();
        write_packet(OutgoingPacket::Connect { socket_id: &socket_id }.encode(), context);
        let task = session.start(token);
        self.phase = Phase::Connected(session);
        let socket = get_socket(context);
        self.queue_task(context, async move {
            if let Err(error) = task.await {
                log_error(&error);
                socket.send(if error.is_transient() {
                    Command::Close
                } else {
                    Command::Disconnect
                });
            }
        });
    }

    /// CONNECT_ERROR stops the client from retrying, so a transient fault only closes the transport.
    fn refuse_connect(&mut self, error: &ApiError, context: &mut Context) {
        log_error(error);
        if error.is_transient() {
            return self.close(CloseCode::Again, context);
        }
        let error = json!({ "message": error.to_string(), "data": { "code": error.code() } });
        write_packet(OutgoingPacket::ConnectError { namespace: None, error }.encode(), context);
        self.close(CloseCode::Policy, context);
    }
}
