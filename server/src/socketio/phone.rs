//! The endpoint at `/cameras/{cameraId}/socket.io`.

use futures_util::FutureExt;
use uuid::Uuid;

use super::{
    endpoint::{Endpoint, Reply, Session, Task, create_unknown_event_error},
    packet::Payload,
    socket::Socket,
};
use crate::{auth, error::Result, live, notifications, state::SharedState};

/// Ends the sockets and streams of a link. Call it after the link's deletion is committed.
pub fn end_link_access(state: &SharedState, camera_id: Uuid, link_id: Uuid) {
    state.hub.disconnect_link(camera_id, link_id);
    live::end_link_sessions(state, camera_id, link_id);
}

pub struct PhoneEndpoint {
    pub state: SharedState,
    pub camera_id: Uuid,
}

impl Endpoint for PhoneEndpoint {
    fn authenticate(self: Box<Self>, token: String, socket: Socket) -> Task<Box<dyn Session>> {
        let Self { state, camera_id } = *self;
        async move {
            let link_id = auth::authenticate_link(&state, camera_id, &token).await?.link_id;
            Ok(Box::new(PhoneSession { state, camera_id, link_id, socket }) as Box<dyn Session>)
        }
        .boxed_local()
    }
}

struct PhoneSession {
    state: SharedState,
    camera_id: Uuid,
    link_id: Uuid,
    socket: Socket,
}

impl Session for PhoneSession {
    fn start(&self, token: String) -> Task {
        let (state, camera_id, link_id) = (self.state.clone(), self.camera_id, self.link_id);
        state.hub.register_phone(camera_id, link_id, self.socket.clone());
        async move {
            // A revocation between the first check and the registration found no socket to end.
            auth::authenticate_link(&state, camera_id, &token).await?;
            notifications::deliver_pending(&state, camera_id, link_id).await
        }
        .boxed_local()
    }

    fn handle_event(&self, _event_name: &str, _payload: Payload) -> Result<Reply> {
        Err(create_unknown_event_error())
    }
}

impl Drop for PhoneSession {
    fn drop(&mut self) {
        self.state.hub.unregister_phone(self.camera_id, &self.socket);
    }
}
