//! The test app, and builders for its cameras, phones and passages.

mod app;
mod camera;
mod database;
mod http_client;
mod passage;
mod phone;
mod process;
mod socket_client;

pub use app::TestApp;
pub use camera::TestCamera;
pub use database::TestDatabase;
pub use http_client::{HttpClient, TestResponse};
pub use passage::{PassageBuilder, create_jpeg};
pub use phone::TestPhone;
pub use process::{Installation, RelayProcess};
pub use socket_client::{CloseReason, Event, SocketClient};
