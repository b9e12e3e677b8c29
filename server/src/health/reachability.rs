//! Whether clients can reach the relay. A relay can run while its proxy or its network is down.

use std::time::Duration;

use anyhow::{Result, ensure};
use reqwest::{Client, StatusCode};

use crate::config::WebhookConfig;
use crate::state::AppState;

const PROBE_TIMEOUT: Duration = Duration::from_secs(5);

/// Requests `/health` at the relay's public URL.
pub struct PublicUrlProbe {
    client: Client,
    url: String,
}

impl PublicUrlProbe {
    pub fn new(config: &WebhookConfig) -> reqwest::Result<Self> {
        let client = Client::builder().timeout(PROBE_TIMEOUT).build()?;
        Ok(Self { client, url: config.format_public_url("/health") })
    }

    async fn send_request(&self) -> Result<()> {
        let status = self.client.get(&self.url).send().await?.status();
        ensure!(status == StatusCode::NO_CONTENT, "GET /health answered {status}");
        Ok(())
    }
}

/// True while any socket is open, or else the public URL answers. Without a public URL the relay
/// cannot distinguish its own outage from that of its only camera, and prefers to alert.
pub async fn is_reachable(state: &AppState) -> bool {
    if state.hub.has_connections() {
        return true;
    }
    let Some(probe) = &state.public_url_probe else {
        return true;
    };
    let result = probe.send_request().await;
    if let Err(error) = &result {
        tracing::warn!(error = format!("{error:#}"), "cannot reach SUNPOST_PUBLIC_URL");
    }
    result.is_ok()
}
