//! Incoming events and acknowledgements.

use actix_web_actors::ws::CloseCode;
use futures_util::{FutureExt, future};

use super::{Connection, Context, Phase, get_socket, write_packet};
use crate::error::ApiError;
use crate::socketio::packet::{Event, OutgoingPacket, Payload};
use crate::socketio::socket::Command;

impl Connection {
    pub(super) fn handle_event(&mut self, event: Event, context: &mut Context) {
        let Phase::Connected(session) = &self.phase else {
            return self.close(CloseCode::Protocol, context);
        };
        let Event { name, payload, ack_id } = event;
        let task = match session.handle_event(&name, payload) {
            Ok(None) => {
                if let Some(ack_id) = ack_id {
                    write_packet(
                        OutgoingPacket::Ack { ack_id, payload: Payload::Empty }.encode(),
                        context,
                    );
                }
                return;
            }
            Ok(Some(task)) => task,
            Err(error) => future::err(error).boxed_local(),
        };
        let socket = get_socket(context);
        self.queue_task(context, async move {
            let payload = task.await.unwrap_or_else(|error| {
                log_error(&error);
                Payload::from_json(&error.to_body())
            });
            if let Some(ack_id) = ack_id {
                socket.send(Command::Send(OutgoingPacket::Ack { ack_id, payload }.encode()));
            }
        });
    }

    /// An unknown or repeated `ack_id` is ignored.
    pub(super) fn handle_ack(&mut self, ack_id: u64, payload: Payload, context: &mut Context) {
        if let Some(callback) = self.pending_acks.remove(ack_id) {
            let task = callback(payload);
            self.queue_task(
                context,
                task.map(|result| result.unwrap_or_else(|error| log_error(&error))),
            );
        }
    }

    pub(super) fn queue_task(
        &mut self,
        context: &mut Context,
        task: impl Future<Output = ()> + 'static,
    ) {
        if let Err(error) = self.tasks.push(task.boxed_local()) {
            tracing::warn!(%error, "closing a socket");
            self.close(CloseCode::Again, context);
        }
    }
}

pub fn log_error(error: &ApiError) {
    if error.is_transient() {
        tracing::error!(error = error.format_chain(), "socket handler failed");
    } else {
        tracing::debug!(%error, "socket handler refused a packet");
    }
}
