//! Prometheus metrics, served on an address of their own. No label names a camera or a phone.

use std::net::TcpListener;
use std::time::Duration;

use actix_web::dev::Server;
use actix_web::http::Method;
use actix_web::{App, HttpResponse, HttpServer, web};
use prometheus_client::encoding::{EncodeLabelSet, text};
use prometheus_client::metrics::family::Family;
use prometheus_client::metrics::gauge::ConstGauge;
use prometheus_client::metrics::histogram::Histogram;
use prometheus_client::registry::Registry;

use crate::error::{ApiError, Result};
use crate::state::SharedState;

const CONTENT_TYPE: &str = "application/openmetrics-text; version=1.0.0; charset=utf-8";
const DURATION_BUCKETS_SECONDS: [f64; 11] =
    [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1.0, 2.5, 10.0];
/// A client can send any other method, and each would become a series.
const LABELLED_METHODS: [&str; 6] = ["GET", "POST", "PUT", "PATCH", "DELETE", "OPTIONS"];

#[derive(Clone, Debug, PartialEq, Eq, Hash, EncodeLabelSet)]
struct RequestLabels {
    method: &'static str,
    route: String,
    status: u16,
}

pub struct Metrics {
    request_durations: Family<RequestLabels, Histogram, fn() -> Histogram>,
}

impl Default for Metrics {
    fn default() -> Self {
        Self {
            request_durations: Family::new_with_constructor(|| {
                Histogram::new(DURATION_BUCKETS_SECONDS)
            }),
        }
    }
}

impl Metrics {
    /// `route` is the pattern that the request matched, if any.
    pub fn record_request(
        &self,
        method: &Method,
        route: Option<String>,
        status: u16,
        duration: Duration,
    ) {
        let labels = RequestLabels {
            method: LABELLED_METHODS.into_iter().find(|&name| method == name).unwrap_or("other"),
            route: route.unwrap_or_else(|| "unmatched".to_owned()),
            status,
        };
        self.request_durations.get_or_create(&labels).observe(duration.as_secs_f64());
    }
}

pub fn build_server(listener: TcpListener, state: SharedState) -> std::io::Result<Server> {
    let create_app =
        move || App::new().app_data(state.clone()).route("/metrics", web::get().to(get_metrics));
    Ok(HttpServer::new(create_app).workers(1).disable_signals().listen(listener)?.run())
}

async fn get_metrics(state: SharedState) -> Result<HttpResponse> {
    let mut registry = Registry::with_prefix("sunpost");
    let request_durations = state.metrics.request_durations.clone();
    registry.register(
        "http_request_duration_seconds",
        "Time to the head of the response",
        request_durations,
    );
    let sockets = state.hub.count_connections();
    for (name, help, value) in [
        ("camera_sockets", "Connected cameras", sockets.cameras as u64),
        ("phone_sockets", "Open sockets of phones", sockets.phones as u64),
        ("database_up", "0 while queries are refused", state.database.is_reachable().into()),
        (
            "database_busy_connections",
            "Pooled connections in use",
            state.database.count_busy_connections().into(),
        ),
    ] {
        registry.register(name, help, ConstGauge::new(value));
    }

    let mut body = String::new();
    text::encode(&mut body, &registry).map_err(ApiError::internal)?;
    Ok(HttpResponse::Ok().content_type(CONTENT_TYPE).body(body))
}
