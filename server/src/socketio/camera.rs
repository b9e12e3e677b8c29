//! The endpoint at `/cameras/{cameraId}/uplink/socket.io`.

use futures_util::FutureExt;
use uuid::Uuid;

use super::endpoint::{
    Endpoint, Reply, Session, Task, create_reply, create_unknown_event_error, parse_payload,
};
use super::packet::Payload;
use super::socket::Socket;
use crate::error::Result;
use crate::state::SharedState;
use crate::{auth, detection, live, recordings, replay, status, talk};

pub struct CameraEndpoint {
    pub state: SharedState,
    pub camera_id: Uuid,
}

impl Endpoint for CameraEndpoint {
    fn authenticate(self: Box<Self>, token: String, socket: Socket) -> Task<Box<dyn Session>> {
        let Self { state, camera_id } = *self;
        async move {
            auth::authenticate_camera(&state, camera_id, &token).await?;
            Ok(Box::new(CameraSession { state, camera_id, socket }) as Box<dyn Session>)
        }
        .boxed_local()
    }
}

struct CameraSession {
    state: SharedState,
    camera_id: Uuid,
    socket: Socket,
}

impl Session for CameraSession {
    fn start(&self, token: String) -> Task {
        let (state, camera_id) = (self.state.clone(), self.camera_id);
        state.hub.register_camera(camera_id, self.socket.clone());
        async move {
            // A rotation between the first check and the registration found no socket to end.
            auth::authenticate_camera(&state, camera_id, &token).await?;
            live::resend_pending_start(&state, camera_id);
            replay::resend_pending_fetches(&state, camera_id);
            talk::resend_active_start(&state, camera_id);
            status::resend_active_probe(&state, camera_id);
            detection::resend_if_pending(&state, camera_id).await
        }
        .boxed_local()
    }

    fn handle_event(&self, event_name: &str, payload: Payload) -> Result<Reply> {
        let (state, camera_id) = (self.state.clone(), self.camera_id);
        match event_name {
            "status:report" => {
                let report = parse_payload(payload)?;
                Ok(create_reply(
                    async move { status::record_report(&state, camera_id, report).await },
                ))
            }
            "recordings:update" => {
                let update = parse_payload(payload)?;
                Ok(create_reply(async move {
                    recordings::apply_update(&state, camera_id, update).await
                }))
            }
            _ => Err(create_unknown_event_error()),
        }
    }
}

impl Drop for CameraSession {
    fn drop(&mut self) {
        self.state.hub.unregister_camera(self.camera_id, &self.socket);
    }
}
