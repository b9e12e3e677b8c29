//! The relay between Sunpost cameras and the phones that watch them.

pub mod app;
pub mod auth;
pub mod blocking;
pub mod cameras;
pub mod cli;
pub mod clock;
pub mod config;
pub mod db;
pub mod detection;
pub mod error;
pub mod health;
pub mod jobs;
pub mod links;
pub mod live;
pub mod notifications;
pub mod passages;
pub mod recordings;
pub mod replay;
pub mod schema;
pub mod socketio;
pub mod state;
pub mod status;
pub mod streams;
pub mod talk;
pub mod text;
pub mod viewing;
