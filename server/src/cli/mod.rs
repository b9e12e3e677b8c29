//! The `sunpost-relay` command line.

mod serve;

use std::io::Write;

use anyhow::{Result, ensure};
use clap::Parser;
use serde::Serialize;
use uuid::Uuid;

use crate::cameras::{self, ActivationCode};
use crate::clock::Clock;
use crate::config::{Config, Variables};
use crate::state::{AppState, SharedState};
use crate::{app, db};

/// The relay between Sunpost cameras and phones. Configured by environment variables.
#[derive(Parser)]
#[command(name = "sunpost-relay", version)]
pub enum Command {
    /// Apply pending migrations, then serve until SIGTERM or SIGINT
    Serve,
    /// Apply pending migrations
    Migrate,
    /// Register cameras, and print one JSON line with the credentials of each
    Provision {
        /// The number of cameras
        #[arg(long, default_value_t = 1, value_parser = clap::value_parser!(u32).range(1..))]
        count: u32,
        /// The activation code of a single camera, in place of a generated one
        #[arg(long)]
        code: Option<ActivationCode>,
    },
    /// Remove every link of a camera, and print its new activation code
    ResetCamera { camera_id: Uuid },
    /// Print a new camera token, and invalidate the previous one
    RotateCameraToken { camera_id: Uuid },
    /// Print the OpenAPI document
    Openapi,
}

impl Command {
    pub async fn run(self) -> Result<()> {
        match self {
            Self::Serve => serve::serve(create_state()?).await,
            Self::Migrate => {
                let database_url = Variables::from_environment().parse_database_url()?;
                db::apply_migrations(&mut db::connect(&database_url)?)
            }
            Self::Provision { count, code } => provision_cameras(count, code).await,
            Self::ResetCamera { camera_id } => {
                print_json(&cameras::reset_camera(&create_state()?, camera_id).await?)
            }
            Self::RotateCameraToken { camera_id } => {
                print_json(&cameras::rotate_camera_token(&create_state()?, camera_id).await?)
            }
            Self::Openapi => Ok(write!(std::io::stdout(), "{}", app::render_openapi()?)?),
        }
    }
}

fn create_state() -> Result<SharedState> {
    AppState::new(Config::from_variables(&Variables::from_environment())?, Clock::System)
}

async fn provision_cameras(count: u32, mut code: Option<ActivationCode>) -> Result<()> {
    ensure!(code.is_none() || count == 1, "--code requires --count 1");
    let state = create_state()?;
    for _ in 0..count {
        let code = code.take().unwrap_or_else(ActivationCode::generate);
        print_json(&cameras::provision_camera(&state, code).await?)?;
    }
    Ok(())
}

fn print_json(value: &impl Serialize) -> Result<()> {
    Ok(writeln!(std::io::stdout(), "{}", serde_json::to_string(value)?)?)
}
