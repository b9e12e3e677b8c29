//! The actor behind one WebSocket.

mod acks;
mod events;
mod handshake;
mod heartbeat;
#[cfg(test)]
mod tests;

use actix::{Actor, ActorContext, AsyncContext, Handler, SpawnHandle, StreamHandler};
use actix_web_actors::ws::{CloseCode, Message, ProtocolError, WebsocketContext};

use super::endpoint::{Endpoint, Session};
use super::packet::{Decoder, EncodedPacket, IncomingPacket, OutgoingPacket};
use super::socket::{Command, Socket};
use super::task_queue::TaskQueue;
use acks::PendingAcks;

type Context = WebsocketContext<Connection>;

enum Phase {
    AwaitingConnect(Box<dyn Endpoint>),
    Authenticating,
    Connected(Box<dyn Session>),
    Closed,
}

pub struct Connection {
    phase: Phase,
    decoder: Decoder,
    pending_acks: PendingAcks,
    tasks: TaskQueue,
    /// Sends the next ping, or closes the connection if the last one is unanswered.
    heartbeat_timer: SpawnHandle,
}

impl Connection {
    pub fn new(endpoint: Box<dyn Endpoint>) -> Self {
        Self {
            phase: Phase::AwaitingConnect(endpoint),
            decoder: Decoder::default(),
            pending_acks: PendingAcks::new(),
            tasks: TaskQueue::default(),
            heartbeat_timer: SpawnHandle::default(),
        }
    }

    fn handle_packet(&mut self, packet: IncomingPacket, context: &mut Context) {
        match packet {
            IncomingPacket::Noop => {}
            IncomingPacket::Pong => self.schedule_ping(context),
            IncomingPacket::Close | IncomingPacket::Disconnect => {
                self.close(CloseCode::Normal, context)
            }
            IncomingPacket::Connect { auth } => self.authenticate(&auth, context),
            IncomingPacket::ConnectToUnknownNamespace { namespace } => {
                handshake::refuse_namespace(&namespace, context)
            }
            IncomingPacket::Event(event) => self.handle_event(event, context),
            IncomingPacket::Ack { ack_id, payload } => self.handle_ack(ack_id, payload, context),
        }
    }

    fn close(&mut self, code: CloseCode, context: &mut Context) {
        self.phase = Phase::Closed;
        context.close(Some(code.into()));
        context.stop();
    }
}

impl Actor for Connection {
    type Context = Context;

    fn started(&mut self, context: &mut Context) {
        handshake::open_connection(context);
        self.schedule_ping(context);
    }
}

impl StreamHandler<Result<Message, ProtocolError>> for Connection {
    fn handle(&mut self, message: Result<Message, ProtocolError>, context: &mut Context) {
        let decoded = match message {
            Ok(Message::Text(text)) => self.decoder.decode_text(&text),
            Ok(Message::Binary(bytes)) => self.decoder.decode_attachment(bytes),
            Ok(Message::Ping(bytes)) => return context.pong(&bytes),
            Ok(Message::Close(_)) => return self.close(CloseCode::Normal, context),
            Ok(_) => return,
            Err(ProtocolError::Overflow) => return self.close(CloseCode::Size, context),
            Err(_) => return self.close(CloseCode::Protocol, context),
        };
        match decoded {
            Ok(Some(packet)) => self.handle_packet(packet, context),
            Ok(None) => {}
            Err(error) => {
                tracing::debug!(%error, "closing a socket");
                self.close(CloseCode::Protocol, context);
            }
        }
    }
}

impl Handler<Command> for Connection {
    type Result = ();

    fn handle(&mut self, command: Command, context: &mut Context) {
        match command {
            Command::Send(packet) => write_packet(packet, context),
            Command::EmitWithAck { event_name, payload, callback } => {
                let ack_id = Some(self.pending_acks.insert(callback));
                write_packet(
                    OutgoingPacket::Event { name: event_name, payload, ack_id }.encode(),
                    context,
                );
            }
            Command::Disconnect => {
                // The peer was revoked or replaced, so its queued events no longer count.
                self.tasks.clear();
                write_packet(OutgoingPacket::Disconnect.encode(), context);
                self.close(CloseCode::Normal, context);
            }
            Command::Close => self.close(CloseCode::Away, context),
        }
    }
}

fn get_socket(context: &Context) -> Socket {
    Socket::new(context.address())
}

fn write_packet(packet: EncodedPacket, context: &mut Context) {
    context.text(packet.text);
    if let Some(attachment) = packet.attachment {
        context.binary(attachment);
    }
}
