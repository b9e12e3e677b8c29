//! The Engine.IO heartbeat: the server pings and the client answers.

use std::time::Duration;

use actix::AsyncContext;
use actix_web_actors::ws::CloseCode;

use super::{Connection, Context, write_packet};
use crate::socketio::packet::OutgoingPacket;

pub const PING_INTERVAL: Duration = Duration::from_secs(25);
pub const PING_TIMEOUT: Duration = Duration::from_secs(20);

impl Connection {
    pub(super) fn schedule_ping(&mut self, context: &mut Context) {
        context.cancel_future(self.heartbeat_timer);
        self.heartbeat_timer = context.run_later(PING_INTERVAL, Self::send_ping);
    }

    fn send_ping(&mut self, context: &mut Context) {
        write_packet(OutgoingPacket::Ping.encode(), context);
        self.heartbeat_timer = context.run_later(PING_TIMEOUT, |connection, context| {
            connection.close(CloseCode::Away, context);
        });
    }
}
