//! Integration tests: the relay over HTTP and WebSocket, on a real PostgreSQL.

// `clippy.toml` exempts only `#[test]` functions, not the helpers beside them.
#![cfg(test)]

mod api;
mod durability;
mod guards;
mod jobs;
mod realtime;
mod support;
