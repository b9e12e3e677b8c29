//! Authorization on every route and socket, and the limits on what a client may send.

mod authorization;
mod credentials;
mod overload;
mod photo_limits;
mod request_limits;
mod stream_tokens;
