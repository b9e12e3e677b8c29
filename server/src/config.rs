//! Configuration from environment variables.

use std::fmt::Display;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::num::NonZeroU32;
use std::path::PathBuf;
use std::str::FromStr;

use anyhow::{Context, Result, anyhow, bail, ensure};
use ipnet::IpNet;
use lettre::message::Mailbox;
use url::Url;

const MIN_SECRET_BYTES: usize = 32;
const DEFAULT_LISTEN_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 8080);
const DEFAULT_DATABASE_POOL_SIZE: u32 = 10;

/// Does not implement `Debug`, because it holds secrets.
#[derive(Clone)]
pub struct Config {
    pub database_url: String,
    pub database_pool_size: u32,
    pub token_secret: String,
    pub code_pepper: String,
    pub photo_directory: PathBuf,
    pub listen_address: SocketAddr,
    pub metrics_address: Option<SocketAddr>,
    pub allowed_origins: Vec<String>,
    pub trusted_proxies: Vec<IpNet>,
    pub webhook: Option<WebhookConfig>,
    pub mail: Option<MailConfig>,
}

#[derive(Clone)]
pub struct WebhookConfig {
    pub url: Url,
    public_url: Url,
}

impl WebhookConfig {
    /// The absolute URL of the relay's root-relative `path`.
    pub fn format_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.as_str().trim_end_matches('/'))
    }
}

#[derive(Clone)]
pub struct MailConfig {
    pub smtp_url: String,
    pub operator_email: Mailbox,
}

impl Config {
    pub fn from_variables(variables: &Variables) -> Result<Self> {
        Ok(Self {
            database_url: variables.parse_database_url()?,
            database_pool_size: variables
                .parse_optional("SUNPOST_DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_DATABASE_POOL_SIZE, NonZeroU32::get),
            token_secret: variables.parse_secret("SUNPOST_TOKEN_SECRET")?,
            code_pepper: variables.parse_secret("SUNPOST_CODE_PEPPER")?,
            photo_directory: variables.parse_required("SUNPOST_PHOTO_DIRECTORY")?,
            listen_address: variables
                .parse_optional("SUNPOST_LISTEN_ADDRESS")?
                .unwrap_or(DEFAULT_LISTEN_ADDRESS),
            metrics_address: variables.parse_optional("SUNPOST_METRICS_ADDRESS")?,
            allowed_origins: variables.parse_list("SUNPOST_ALLOWED_ORIGINS", parse_origin)?,
            trusted_proxies: variables.parse_list("SUNPOST_TRUSTED_PROXIES", parse_network)?,
            webhook: variables
                .parse_pair("SUNPOST_PUSH_WEBHOOK_URL", "SUNPOST_PUBLIC_URL")?
                .map(|(url, public_url)| WebhookConfig { url, public_url }),
            mail: variables
                .parse_pair("SUNPOST_SMTP_URL", "SUNPOST_OPERATOR_EMAIL")?
                .map(|(smtp_url, operator_email)| MailConfig { smtp_url, operator_email }),
        })
    }
}

fn parse_origin(text: &str) -> Result<String> {
    let origin = Url::parse(text)?.origin();
    ensure!(origin.is_tuple(), "expected scheme://host[:port]");
    Ok(origin.ascii_serialization())
}

fn parse_network(text: &str) -> Result<IpNet> {
    text.parse::<IpNet>()
        .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
        .context("expected an IP address or a CIDR range")
}

/// Named values, of which an empty one counts as unset. Errors never quote a secret.
pub struct Variables(std::collections::HashMap<String, String>);

impl<K: Into<String>, V: Into<String>> FromIterator<(K, V)> for Variables {
    fn from_iter<I: IntoIterator<Item = (K, V)>>(entries: I) -> Self {
        Self(entries.into_iter().map(|(name, value)| (name.into(), value.into())).collect())
    }
}

impl Variables {
    pub fn from_environment() -> Self {
        std::env::vars_os()
            .filter_map(|(name, value)| name.into_string().ok().zip(value.into_string().ok()))
            .collect()
    }

    pub fn parse_database_url(&self) -> Result<String> {
        let url: String = self.parse_required("DATABASE_URL")?;
        let is_url = url.starts_with("postgres://") || url.starts_with("postgresql://");
        ensure!(is_url, "DATABASE_URL must start with postgres:// or postgresql://");
        Ok(url)
    }

    fn parse_required<T: FromStr<Err: Display>>(&self, name: &str) -> Result<T> {
        self.parse_optional(name)?.with_context(|| format!("{name} is required"))
    }

    fn parse_optional<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Option<T>> {
        let value = self.0.get(name).filter(|value| !value.is_empty());
        value
            .map(|value| value.parse().map_err(|error| anyhow!("{name} is invalid: {error}")))
            .transpose()
    }

    fn parse_secret(&self, name: &str) -> Result<String> {
        let secret: String = self.parse_required(name)?;
        ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "{name} must be at least {MIN_SECRET_BYTES} bytes long"
        );
        Ok(secret)
    }

    fn parse_list<T>(&self, name: &str, parse_item: fn(&str) -> Result<T>) -> Result<Vec<T>> {
        let list: String = self.parse_optional(name)?.unwrap_or_default();
        list.split(',')
            .map(str::trim)
            .filter(|item| !item.is_empty())
            .map(|item| {
                parse_item(item).with_context(|| format!("{name} has an invalid item {item:?}"))
            })
            .collect()
    }

    fn parse_pair<A, B>(&self, first_name: &str, second_name: &str) -> Result<Option<(A, B)>>
    where
        A: FromStr<Err: Display>,
        B: FromStr<Err: Display>,
    {
        match (self.parse_optional(first_name)?, self.parse_optional(second_name)?) {
            (Some(first), Some(second)) => Ok(Some((first, second))),
            (None, None) => Ok(None),
            _ => bail!("{first_name} and {second_name} must be set together"),
        }
    }
}
