//! Faults of the relay's process, its database and its photo directory, and upgrades.

mod crashes;
mod database_outage;
mod database_proxy;
mod orphans;
mod shutdown;
mod upgrade;
