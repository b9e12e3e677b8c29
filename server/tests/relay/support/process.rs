use std::net::SocketAddr;
use std::process::{ExitStatus, Output, Stdio};
use std::time::Duration;

use serde_json::Value;
use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::time::timeout;

use super::app::list_required_variables;
use super::{TestCamera, TestDatabase};

const PROCESS_TIMEOUT: Duration = Duration::from_secs(60);

/// A database and a photo directory for the real `sunpost-relay` binary.
pub struct Installation {
    pub database: TestDatabase,
    pub photo_directory: TempDir,
    /// Added to the required environment variables, or replacing them.
    pub variables: Vec<(&'static str, String)>,
}

impl Installation {
    pub fn create() -> Self {
        let variables = vec![("SUNPOST_LISTEN_ADDRESS", "127.0.0.1:0".to_owned())];
        Self {
            database: TestDatabase::create(),
            photo_directory: TempDir::new().unwrap(),
            variables,
        }
    }

    pub async fn run(&self, arguments: &[&str]) -> Output {
        timeout(PROCESS_TIMEOUT, self.build_command(arguments).output()).await.unwrap().unwrap()
    }

    /// Runs a command that must succeed, and parses each line that it prints.
    pub async fn run_for_json(&self, arguments: &[&str]) -> Vec<Value> {
        let output = self.run(arguments).await;
        assert!(output.status.success(), "{}", String::from_utf8_lossy(&output.stderr));
        String::from_utf8(output.stdout)
            .unwrap()
            .lines()
            .map(|line| serde_json::from_str(line).unwrap())
            .collect()
    }

    pub async fn provision_camera(&self, relay: &RelayProcess) -> TestCamera {
        let camera = &self.run_for_json(&["provision"]).await[0];
        let get_text = |name: &str| camera[name].as_str().unwrap();
        TestCamera::new(
            relay.address,
            get_text("cameraId").parse().unwrap(),
            get_text("activationCode"),
            get_text("cameraToken"),
        )
    }

    /// Returns once the relay listens.
    pub async fn serve(&self) -> RelayProcess {
        let mut child = self.build_command(&["serve"]).stderr(Stdio::piped()).spawn().unwrap();
        let mut log_lines = BufReader::new(child.stderr.take().unwrap()).lines();
        let mut metrics_address = None;
        let address = loop {
            let line = timeout(PROCESS_TIMEOUT, log_lines.next_line())
                .await
                .unwrap()
                .unwrap()
                .expect("the relay exited");
            eprintln!("{line}");
            if let Some((_, address)) = line.split_once("serving metrics on ") {
                metrics_address = Some(address.parse().unwrap());
            }
            if let Some((_, address)) = line.split_once("listening on ") {
                break address.parse().unwrap();
            }
        };
        tokio::spawn(async move {
            while let Ok(Some(line)) = log_lines.next_line().await {
                eprintln!("{line}");
            }
        });
        RelayProcess { address, metrics_address, child }
    }

    fn build_command(&self, arguments: &[&str]) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_sunpost-relay"));
        command
            .args(arguments)
            .env_remove("RUST_LOG")
            .envs(list_required_variables(&self.database, self.photo_directory.path()))
            .envs(self.variables.clone())
            .kill_on_drop(true);
        command
    }
}

/// A running `sunpost-relay serve`, killed with this value.
pub struct RelayProcess {
    pub address: SocketAddr,
    pub metrics_address: Option<SocketAddr>,
    child: Child,
}

impl RelayProcess {
    pub async fn send_signal(&self, signal_name: &str) {
        let process_id = self.child.id().unwrap().to_string();
        assert!(
            Command::new("sh")
                .args(["-c", r#"kill -s "$0" "$1""#, signal_name, &process_id])
                .status()
                .await
                .unwrap()
                .success()
        );
    }

    /// Sends SIGKILL, and waits for the exit.
    pub async fn kill(mut self) {
        self.child.kill().await.unwrap();
    }

    pub async fn wait_for_exit(mut self) -> ExitStatus {
        timeout(PROCESS_TIMEOUT, self.child.wait()).await.unwrap().unwrap()
    }
}
