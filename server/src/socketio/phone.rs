//! The endpoint at `/cameras/{cameraId}/socket.io`.

use futures_util::{FutureExt, future};
use uuid::Uuid;

use super::endpoint::{
    Endpoint, Reply, Session, Task, create_reply, create_unknown_event_error, parse_payload,
};
use super::packet::{EncodedPacket, Payload};
use super::socket::{Command, Socket};
use crate::auth::{self, AuthenticatedLink};
use crate::error::{ApiError, Result};
use crate::notifications;
use crate::state::SharedState;
use crate::talk::{self, Speaker, TalkRefusal};

pub struct PhoneEndpoint {
    pub state: SharedState,
    pub camera_id: Uuid,
}

impl Endpoint for PhoneEndpoint {
    fn authenticate(self: Box<Self>, token: String, socket: Socket) -> Task<Box<dyn Session>> {
        let Self { state, camera_id } = *self;
        async move {
            let link = auth::authenticate_link(&state, camera_id, &token).await?;
            let speaker = Speaker { link, connection_id: Uuid::new_v4() };
            Ok(Box::new(PhoneSession { state, speaker, socket }) as Box<dyn Session>)
        }
        .boxed_local()
    }
}

struct PhoneSession {
    state: SharedState,
    speaker: Speaker,
    socket: Socket,
}

impl Session for PhoneSession {
    fn start(&self, token: String) -> Task {
        let state = self.state.clone();
        let AuthenticatedLink { camera_id, link_id } = self.speaker.link;
        state.hub.register_phone(camera_id, link_id, self.socket.clone());
        async move {
            // A revocation between the first check and the registration found no socket to end.
            auth::authenticate_link(&state, camera_id, &token).await?;
            notifications::deliver_pending_notifications(&state, camera_id, link_id).await
        }
        .boxed_local()
    }

    /// Talk is handled at once and not in a task, so audio may follow `talk:start` without waiting.
    fn handle_event(&self, event_name: &str, payload: Payload) -> Result<Reply> {
        let Self { state, speaker, socket } = self;
        match (event_name, payload) {
            ("talk:start", payload) => {
                let ack = talk::start_talk(state, *speaker, &parse_payload(payload)?)?;
                if ack.reason == Some(TalkRefusal::Busy) {
                    socket.send(Command::Send(EncodedPacket::from_event(
                        "talk:busy",
                        Payload::Empty,
                    )));
                }
                Ok(create_reply(future::ok(ack)))
            }
            ("talk:audio", Payload::Binary(samples)) => {
                talk::forward_audio(state, *speaker, samples).map(|()| None)
            }
            ("talk:audio", _) => Err(ApiError::invalid_request("talk:audio must be binary")),
            ("talk:stop", _) => {
                talk::stop_talk(state, *speaker);
                Ok(None)
            }
            _ => Err(create_unknown_event_error()),
        }
    }
}

impl Drop for PhoneSession {
    fn drop(&mut self) {
        self.state.hub.unregister_phone(self.speaker.link.camera_id, &self.socket);
        talk::stop_talk(&self.state, self.speaker);
        // A runtime that is shutting down drops its connections, and can start no task.
        if let Ok(runtime) = tokio::runtime::Handle::try_current() {
            runtime.spawn(record_last_use(self.state.clone(), self.speaker.link.link_id));
        }
    }
}

/// An open socket counts as use of its link until it closes.
async fn record_last_use(state: SharedState, link_id: Uuid) {
    let now = state.clock.now();
    if let Err(error) =
        state.database.run(move |connection| auth::record_link_use(connection, link_id, now)).await
    {
        tracing::debug!(error = error.format_chain(), "cannot record the last use of a link");
    }
}
