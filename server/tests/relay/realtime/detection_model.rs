//! Random interleavings of two phones' requests with a slow, disconnecting and rebooting camera.

use std::collections::VecDeque;

use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::{Config, RngSeed, TestCaseResult, TestRunner};
use serde_json::{Value, json};

use crate::support::{Event, SocketClient, TestApp, TestCamera, TestPhone};

#[derive(Clone, Debug)]
enum Step {
    Request {
        phone_index: usize,
        enabled: bool,
        level: &'static str,
    },
    /// The camera applies its oldest command and holds the acknowledgement back.
    Apply,
    /// The camera sends any held acknowledgement, also one from an earlier connection.
    Acknowledge(Index),
    Report,
    /// Opens a connection, in place of the current one if there is one, and reports.
    Connect,
    Disconnect,
    Reboot,
}

fn generate_step() -> impl Strategy<Value = Step> {
    let request = (0..2_usize, any::<bool>(), select(["low", "medium", "high"].as_slice()))
        .prop_map(|(phone_index, enabled, level)| Step::Request { phone_index, enabled, level });
    prop_oneof![
        3 => request,
        6 => Just(Step::Apply),
        5 => any::<Index>().prop_map(Step::Acknowledge),
        1 => Just(Step::Report),
        3 => Just(Step::Connect),
        1 => Just(Step::Disconnect),
        1 => Just(Step::Reboot),
    ]
}

fn get_defaults() -> Value {
    json!({ "version": 0, "enabled": true, "level": "medium" })
}

/// The fields of `detection:apply`, out of any object that has them.
fn extract_settings(value: &Value) -> Value {
    json!({ "version": value["version"], "enabled": value["enabled"], "level": value["level"] })
}

struct Model {
    camera: TestCamera,
    camera_socket: Option<SocketClient>,
    /// Each with its socket, and the settings that it was last sent.
    phones: Vec<(TestPhone, SocketClient, Value)>,
    requested: Value,
    applied: Value,
    /// What the relay has been told of `applied`, by a report or a timely acknowledgement.
    confirmed: Value,
    /// Each event is paired with the number of the connection that carried it.
    commands: VecDeque<(usize, Event)>,
    held_acks: Vec<(usize, Event)>,
    connection_count: usize,
}

impl Model {
    async fn create(app: &TestApp) -> Self {
        let camera = app.create_camera().await;
        let mut phones = Vec::new();
        for _ in 0..2 {
            let phone = camera.link_phone().await;
            let (socket, settings) = (phone.connect().await, phone.get_detection().await);
            phones.push((phone, socket, settings));
        }
        Self {
            camera_socket: Some(camera.connect_and_report().await),
            camera,
            phones,
            requested: get_defaults(),
            applied: get_defaults(),
            confirmed: get_defaults(),
            commands: VecDeque::new(),
            held_acks: Vec::new(),
            connection_count: 0,
        }
    }

    async fn run_step(&mut self, step: Step) {
        match step {
            Step::Request { phone_index, enabled, level } => {
                let response = self.phones[phone_index].0.request_detection(enabled, level).await;
                self.requested =
                    json!({ "version": response["version"], "enabled": enabled, "level": level });
            }
            Step::Apply => self.apply_command(),
            Step::Acknowledge(index) if !self.held_acks.is_empty() => {
                self.send_ack(index.index(self.held_acks.len())).await;
            }
            Step::Acknowledge(_) => {}
            Step::Report => self.send_report().await,
            Step::Connect => {
                self.camera_socket = Some(self.camera.connect().await);
                self.connection_count += 1;
                self.send_report().await;
            }
            Step::Disconnect => self.camera_socket = None,
            Step::Reboot => {
                (self.camera_socket, self.applied) = (None, get_defaults());
                self.commands.clear();
                self.held_acks.clear();
            }
        }
        if let Some(socket) = &mut self.camera_socket {
            let events = socket.drain_events().await;
            self.commands.extend(events.into_iter().map(|event| (self.connection_count, event)));
        }
    }

    fn apply_command(&mut self) {
        if let Some((connection_number, event)) = self.commands.pop_front() {
            self.applied = extract_settings(&event.payload);
            self.held_acks.push((connection_number, event));
        }
    }

    async fn send_ack(&mut self, index: usize) {
        if let Some(socket) = &mut self.camera_socket {
            let (connection_number, event) = self.held_acks.remove(index);
            socket.acknowledge(&event, json!({ "version": event.payload["version"] })).await;
            let is_stale = event.payload["version"].as_i64() < self.confirmed["version"].as_i64();
            if connection_number == self.connection_count && !is_stale {
                self.confirmed = event.payload;
            }
        }
    }

    async fn send_report(&mut self) {
        if let Some(socket) = &mut self.camera_socket {
            socket.report_status(json!({ "detection": self.applied })).await;
            self.confirmed = self.applied.clone();
        }
    }

    /// Returns `pending`.
    async fn check_invariants(&mut self) -> Result<bool, TestCaseError> {
        let settings = self.phones[0].0.get_detection().await;
        let is_pending = settings["pending"] == true;
        prop_assert_eq!(&extract_settings(&settings), &self.requested);
        prop_assert_eq!(is_pending, self.confirmed != self.requested);
        prop_assert_eq!(
            &settings["confirmedSettings"],
            &json!({ "enabled": self.confirmed["enabled"], "level": self.confirmed["level"] })
        );
        // The relay cannot know of a reboot before the camera reconnects.
        if !is_pending && self.camera_socket.is_some() {
            prop_assert_eq!(&self.applied, &self.requested);
        }
        for (_, socket, shown_settings) in &mut self.phones {
            let events = socket.drain_events().await;
            if let Some(event) =
                events.into_iter().rfind(|event| event.name.starts_with("detection:"))
            {
                *shown_settings = event.payload;
            }
            prop_assert_eq!(&*shown_settings, &settings);
        }
        Ok(is_pending)
    }

    /// Connects the camera, then applies and acknowledges every command.
    async fn run_until_converged(&mut self) {
        if self.camera_socket.is_none() {
            self.run_step(Step::Connect).await;
        }
        while !self.commands.is_empty() {
            self.apply_command();
        }
        while !self.held_acks.is_empty() {
            self.send_ack(0).await;
        }
    }
}

async fn check_interleaving(app: &TestApp, steps: Vec<Step>) -> TestCaseResult {
    let mut model = Model::create(app).await;
    for step in steps {
        model.run_step(step).await;
        model.check_invariants().await?;
    }

    model.run_until_converged().await;

    prop_assert_eq!(&model.applied, &model.requested);
    prop_assert!(!model.check_invariants().await?);
    Ok(())
}

#[test]
fn the_camera_converges_on_the_last_request_and_pending_matches_the_model() {
    let system = actix_web::rt::System::new();
    let app = system.block_on(TestApp::start());
    let config = Config {
        cases: 24,
        max_shrink_iters: 100,
        rng_seed: RngSeed::Fixed(4),
        failure_persistence: None,
        ..Config::default()
    };

    let result = TestRunner::new(config)
        .run(&prop::collection::vec(generate_step(), 1..60), |steps| {
            system.block_on(check_interleaving(&app, steps))
        });

    result.unwrap();
}
