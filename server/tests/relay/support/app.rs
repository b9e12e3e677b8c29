use std::net::{SocketAddr, TcpListener};
use std::path::Path;

use actix_server::ServerHandle;
use chrono::{DateTime, TimeDelta, Utc};
use sunpost_relay::cameras::{self, ActivationCode};
use sunpost_relay::clock::{Clock, ManualClock};
use sunpost_relay::config::{Config, Variables};
use sunpost_relay::state::{AppState, SharedState};
use sunpost_relay::{app, db};
use tempfile::TempDir;

use super::{HttpClient, TestCamera, TestDatabase};

const START_TIME: &str = "2027-01-10T12:00:00Z";

/// A relay on a loopback port, with its own database, photo directory and manual clock.
///
/// No background task runs: a test advances the clock and calls the task's function itself.
pub struct TestApp {
    pub address: SocketAddr,
    pub state: SharedState,
    /// Sends no token, and takes paths from the root.
    pub http: HttpClient,
    pub database: TestDatabase,
    pub photo_directory: TempDir,
    clock: ManualClock,
    server: ServerHandle,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    /// `variables` are added to the required environment variables, or replace them.
    pub async fn start_with(variables: &[(&str, &str)]) -> Self {
        let (database, photo_directory) = (TestDatabase::create(), TempDir::new().unwrap());
        db::apply_migrations(&mut database.connect()).unwrap();
        let required = list_required_variables(&database, photo_directory.path());
        let variables: Variables = required.iter().chain(variables).copied().collect();
        let clock = ManualClock::new(START_TIME.parse().unwrap());
        let state = AppState::new(
            Config::from_variables(&variables).unwrap(),
            Clock::Manual(clock.clone()),
        )
        .unwrap();

        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let address = listener.local_addr().unwrap();
        let server = app::build_server(listener, &state).unwrap().workers(1).run();
        let handle = server.handle();
        // On a thread of its own, so that it can stop after the test's runtime has.
        std::thread::spawn(move || actix_web::rt::System::new().block_on(server));
        Self {
            address,
            state,
            clock,
            http: HttpClient::new(address),
            database,
            photo_directory,
            server: handle,
        }
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.clock.now()
    }

    pub fn advance(&self, duration: TimeDelta) {
        self.clock.advance(duration);
    }

    /// A camera that has never connected.
    pub async fn create_camera(&self) -> TestCamera {
        self.create_camera_with_code(ActivationCode::generate().as_str()).await
    }

    pub async fn create_camera_with_code(&self, code: &str) -> TestCamera {
        let camera = cameras::provision_camera(&self.state, code.parse().unwrap()).await.unwrap();
        TestCamera::new(
            self.address,
            camera.camera_id,
            camera.activation_code.as_str(),
            &camera.camera_token,
        )
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        // The command is sent by the call; the future only waits for its completion.
        drop(self.server.stop(false));
    }
}

pub fn list_required_variables<'a>(
    database: &'a TestDatabase,
    photo_directory: &'a Path,
) -> [(&'static str, &'a str); 5] {
    [
        ("DATABASE_URL", database.url.as_str()),
        ("SUNPOST_DATABASE_POOL_SIZE", "3"),
        ("SUNPOST_TOKEN_SECRET", "token-secret-for-tests-0123456789"),
        ("SUNPOST_CODE_PEPPER", "code-pepper-for-tests-0123456789"),
        ("SUNPOST_PHOTO_DIRECTORY", photo_directory.to_str().unwrap()),
    ]
}
