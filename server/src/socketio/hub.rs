//! The registry of connected phones and cameras.

use std::collections::HashMap;

use bytes::Bytes;
use parking_lot::RwLock;
use serde::Serialize;
use serde::de::DeserializeOwned;
use uuid::Uuid;

use super::packet::{EncodedPacket, Payload};
use super::socket::{Command, Socket};
use crate::error::Result;

/// A further socket replaces the oldest, which is usually one that a network change left open.
const MAX_SOCKETS_PER_LINK: usize = 4;

/// No method blocks or waits for a peer. The `emit` methods that return `bool` tell whether a
/// socket was connected.
///
/// An `on_ack` callback runs in order with the other events of the acknowledging connection. It
/// never runs if that connection closes or is replaced first.
#[derive(Default)]
pub struct Hub {
    /// By camera ID.
    cameras: RwLock<HashMap<Uuid, Socket>>,
    /// By camera ID, oldest first.
    phones: RwLock<HashMap<Uuid, Vec<PhoneSocket>>>,
}

struct PhoneSocket {
    link_id: Uuid,
    socket: Socket,
}

#[derive(Debug, PartialEq)]
pub struct ConnectionCounts {
    pub phones: usize,
    pub cameras: usize,
}

impl Hub {
    pub fn emit_to_phones(&self, camera_id: Uuid, event_name: &str, payload: &impl Serialize) {
        if let Some(phones) = self.phones.read().get(&camera_id) {
            let packet = EncodedPacket::from_event(event_name, Payload::from_json(payload));
            for phone in phones {
                phone.socket.send(Command::Send(packet.clone()));
            }
        }
    }

    pub fn emit_to_link(
        &self,
        camera_id: Uuid,
        link_id: Uuid,
        event_name: &str,
        payload: &impl Serialize,
    ) {
        let packet = EncodedPacket::from_event(event_name, Payload::from_json(payload));
        for socket in self.list_link_sockets(camera_id, link_id) {
            socket.send(Command::Send(packet.clone()));
        }
    }

    /// `on_ack` runs once for each of the link's sockets that acknowledges.
    pub fn emit_to_link_with_ack<
        A: DeserializeOwned + 'static,
        F: Future<Output = Result<()>> + 'static,
    >(
        &self,
        camera_id: Uuid,
        link_id: Uuid,
        event_name: &'static str,
        payload: &impl Serialize,
        on_ack: impl FnOnce(A) -> F + Clone + Send + 'static,
    ) {
        for socket in self.list_link_sockets(camera_id, link_id) {
            socket.send(Command::emit_with_ack(event_name, payload, on_ack.clone()));
        }
    }

    pub fn emit_to_camera(
        &self,
        camera_id: Uuid,
        event_name: &str,
        payload: &impl Serialize,
    ) -> bool {
        self.send_to_camera(
            camera_id,
            Command::Send(EncodedPacket::from_event(event_name, Payload::from_json(payload))),
        )
    }

    pub fn emit_binary_to_camera(&self, camera_id: Uuid, event_name: &str, bytes: Bytes) -> bool {
        self.send_to_camera(
            camera_id,
            Command::Send(EncodedPacket::from_event(event_name, Payload::Binary(bytes))),
        )
    }

    pub fn emit_empty_to_camera(&self, camera_id: Uuid, event_name: &str) {
        let packet = EncodedPacket::from_event(event_name, Payload::Empty);
        self.send_to_camera(camera_id, Command::Send(packet));
    }

    pub fn emit_to_camera_with_ack<
        A: DeserializeOwned + 'static,
        F: Future<Output = Result<()>> + 'static,
    >(
        &self,
        camera_id: Uuid,
        event_name: &'static str,
        payload: &impl Serialize,
        on_ack: impl FnOnce(A) -> F + Send + 'static,
    ) {
        self.send_to_camera(camera_id, Command::emit_with_ack(event_name, payload, on_ack));
    }

    pub fn is_link_connected(&self, camera_id: Uuid, link_id: Uuid) -> bool {
        !self.list_link_sockets(camera_id, link_id).is_empty()
    }

    pub fn is_camera_connected(&self, camera_id: Uuid) -> bool {
        self.cameras.read().contains_key(&camera_id)
    }

    pub fn has_connections(&self) -> bool {
        !self.cameras.read().is_empty() || !self.phones.read().is_empty()
    }

    pub fn count_connections(&self) -> ConnectionCounts {
        let phones = self.phones.read().values().map(Vec::len).sum();
        ConnectionCounts { phones, cameras: self.cameras.read().len() }
    }

    pub fn disconnect_link(&self, camera_id: Uuid, link_id: Uuid) {
        for socket in self.list_link_sockets(camera_id, link_id) {
            socket.send(Command::Disconnect);
        }
    }

    pub fn disconnect_camera(&self, camera_id: Uuid) {
        self.send_to_camera(camera_id, Command::Disconnect);
    }

    /// Closes every transport without DISCONNECT, so that the clients reconnect.
    pub fn close_all(&self) {
        for socket in self.cameras.read().values() {
            socket.send(Command::Close);
        }
        for phone in self.phones.read().values().flatten() {
            phone.socket.send(Command::Close);
        }
    }

    pub(super) fn register_camera(&self, camera_id: Uuid, socket: Socket) {
        if let Some(previous) = self.cameras.write().insert(camera_id, socket) {
            previous.send(Command::Disconnect);
        }
    }

    pub(super) fn unregister_camera(&self, camera_id: Uuid, socket: &Socket) {
        let mut cameras = self.cameras.write();
        if cameras.get(&camera_id) == Some(socket) {
            cameras.remove(&camera_id);
        }
    }

    pub(super) fn register_phone(&self, camera_id: Uuid, link_id: Uuid, socket: Socket) {
        let mut phones_by_camera = self.phones.write();
        let phones = phones_by_camera.entry(camera_id).or_default();
        let is_same_link = |phone: &PhoneSocket| phone.link_id == link_id;
        if phones.iter().filter(|phone| is_same_link(phone)).count() >= MAX_SOCKETS_PER_LINK
            && let Some(oldest_index) = phones.iter().position(is_same_link)
        {
            phones.remove(oldest_index).socket.send(Command::Disconnect);
        }
        phones.push(PhoneSocket { link_id, socket });
    }

    pub(super) fn unregister_phone(&self, camera_id: Uuid, socket: &Socket) {
        let mut phones_by_camera = self.phones.write();
        if let Some(phones) = phones_by_camera.get_mut(&camera_id) {
            phones.retain(|phone| phone.socket != *socket);
            if phones.is_empty() {
                phones_by_camera.remove(&camera_id);
            }
        }
    }

    fn send_to_camera(&self, camera_id: Uuid, command: Command) -> bool {
        self.cameras.read().get(&camera_id).map(|socket| socket.send(command)).is_some()
    }

    fn list_link_sockets(&self, camera_id: Uuid, link_id: Uuid) -> Vec<Socket> {
        let phones_by_camera = self.phones.read();
        let phones = phones_by_camera.get(&camera_id).into_iter().flatten();
        phones.filter(|phone| phone.link_id == link_id).map(|phone| phone.socket.clone()).collect()
    }
}
