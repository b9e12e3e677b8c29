//! What every handler, socket and job shares.

use actix_web::web;

use crate::app::ActiveRequests;
use crate::auth::TokenKeys;
use crate::clock::Clock;
use crate::config::Config;
use crate::db::Database;
use crate::health::PublicUrlProbe;
use crate::links::AttemptLimiter;
use crate::live::LiveStreams;
use crate::mail::OperatorAlerts;
use crate::metrics::Metrics;
use crate::passages::PhotoStore;
use crate::replay::ReplayStreams;
use crate::socketio::Hub;
use crate::status::SignalProbes;
use crate::talk::TalkLocks;
use crate::viewing::ViewingMeter;

pub type SharedState = web::Data<AppState>;

pub struct AppState {
    pub config: Config,
    pub clock: Clock,
    pub database: Database,
    pub metrics: Metrics,
    pub active_requests: ActiveRequests,
    pub token_keys: TokenKeys,
    pub link_attempts: AttemptLimiter,
    pub photos: PhotoStore,
    pub signal_probes: SignalProbes,
    pub public_url_probe: Option<PublicUrlProbe>,
    pub hub: Hub,
    pub live: LiveStreams,
    pub replay: ReplayStreams,
    pub talk: TalkLocks,
    pub viewing: ViewingMeter,
    pub operator_alerts: OperatorAlerts,
}

impl AppState {
    pub fn new(config: Config, clock: Clock) -> anyhow::Result<SharedState> {
        Ok(web::Data::new(Self {
            database: Database::new(&config.database_url, config.database_pool_size),
            metrics: Metrics::default(),
            active_requests: ActiveRequests::default(),
            token_keys: TokenKeys::new(&config.token_secret)?,
            link_attempts: AttemptLimiter::new(clock.clone()),
            photos: PhotoStore::new(&config.photo_directory),
            signal_probes: SignalProbes::default(),
            public_url_probe: config.webhook.as_ref().map(PublicUrlProbe::new).transpose()?,
            hub: Hub::default(),
            live: LiveStreams::default(),
            replay: ReplayStreams::default(),
            talk: TalkLocks::default(),
            viewing: ViewingMeter::default(),
            operator_alerts: OperatorAlerts::default(),
            config,
            clock,
        }))
    }
}
