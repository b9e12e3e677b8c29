//! What a connection needs from the application.

use futures_util::FutureExt;
use futures_util::future::LocalBoxFuture;
use serde::Serialize;
use serde::de::DeserializeOwned;

use super::packet::Payload;
use super::socket::Socket;
use crate::error::{ApiError, Result};

/// Asynchronous work that runs in order with the other events of its connection.
pub type Task<T = ()> = LocalBoxFuture<'static, Result<T>>;

pub trait Endpoint: Send {
    /// A 4xx error is sent as CONNECT_ERROR; any other closes the transport.
    fn authenticate(self: Box<Self>, token: String, socket: Socket) -> Task<Box<dyn Session>>;
}

/// An authenticated peer. It is dropped when its connection closes.
pub trait Session {
    /// Called once, after CONNECT is queued. An error of the task ends the connection.
    fn start(&self, token: String) -> Task;

    fn handle_event(&self, event_name: &str, payload: Payload) -> Result<Reply>;
}

/// Computes the acknowledgement of an event, which is sent if the client asked for one.
/// `None` means that the event is fully handled and its acknowledgement is empty.
pub type Reply = Option<Task<Payload>>;

pub fn create_reply<T: Serialize>(future: impl Future<Output = Result<T>> + 'static) -> Reply {
    Some(async { Ok(Payload::from_json(&future.await?)) }.boxed_local())
}

pub fn parse_payload<T: DeserializeOwned>(payload: Payload) -> Result<T> {
    payload
        .into_json()
        .map_err(|error| ApiError::invalid_request(format!("invalid payload: {error}")))
}

pub fn create_unknown_event_error() -> ApiError {
    ApiError::invalid_request("unknown event name")
}
