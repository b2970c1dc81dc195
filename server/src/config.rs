//! The server's configuration. `.env.example` explains each variable.

use std::net::SocketAddr;
use std::path::PathBuf;
use std::str::FromStr;

use anyhow::{Context, Result, ensure};
use axum::http::HeaderValue;
use lettre::Address;
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_SECRET_LENGTH: usize = 32;

pub struct Config {
    pub database: PgConnectOptions,
    pub database_max_connections: u32,
    pub jwt_secret: String,
    pub smtp_url: String,
    pub mail_from: Mailbox,
    /// Without a trailing slash.
    pub public_url: String,
    pub files_directory: PathBuf,
    pub signup_allowlist: SignupAllowlist,
    pub bind_address: SocketAddr,
    pub cors_origins: Vec<HeaderValue>,
    pub trusted_proxy_count: usize,
}

impl Config {
    /// An error names the variable and never includes its value, which may be a secret.
    pub fn from_variables(get_variable: impl Fn(&str) -> Option<String>) -> Result<Self> {
        let variables = Variables(get_variable);
        Ok(Self {
            database: variables.read("DATABASE_URL", None, parse_value)?,
            database_max_connections: variables.read(
                "DATABASE_MAX_CONNECTIONS",
                Some("10"),
                parse_connection_count,
            )?,
            jwt_secret: variables.read("JWT_SECRET", None, parse_secret)?,
            smtp_url: variables.read("SMTP_URL", None, parse_smtp_url)?,
            mail_from: variables.read("MAIL_FROM", None, parse_value)?,
            public_url: variables.read("PUBLIC_URL", None, parse_http_url)?,
            files_directory: variables.read("FILES_DIRECTORY", None, parse_value)?,
            signup_allowlist: variables.read("SIGNUP_ALLOWLIST", None, parse_allowlist)?,
            bind_address: variables.read("BIND_ADDRESS", Some("127.0.0.1:8080"), parse_value)?,
            cors_origins: variables.read("CORS_ORIGINS", Some(""), parse_origins)?,
            trusted_proxy_count: variables.read("TRUSTED_PROXY_COUNT", Some("0"), parse_value)?,
        })
    }
}

/// Lower-case addresses, domains and `*`.
pub struct SignupAllowlist(Vec<String>);

impl SignupAllowlist {
    pub fn allows(&self, email: &Address) -> bool {
        self.0.iter().any(|entry| ["*", email.as_ref(), email.domain()].contains(&entry.as_str()))
    }
}

struct Variables<F>(F);

impl<F: Fn(&str) -> Option<String>> Variables<F> {
    /// An empty variable counts as unset.
    fn read<T>(
        &self,
        name: &str,
        default: Option<&str>,
        parse: fn(&str) -> Result<T>,
    ) -> Result<T> {
        let value = self.0(name);
        let text = value.as_deref().map(str::trim).filter(|text| !text.is_empty()).or(default);
        let text = text.with_context(|| format!("{name} is not set; see .env.example"))?;
        parse(text).with_context(|| format!("{name} is invalid"))
    }
}

fn parse_value<T: FromStr<Err: Into<anyhow::Error>>>(text: &str) -> Result<T> {
    text.parse().map_err(Into::into)
}

fn parse_connection_count(text: &str) -> Result<u32> {
    let connection_count = text.parse()?;
    ensure!(connection_count >= 2, "expected at least 2, because LISTEN occupies one connection");
    Ok(connection_count)
}

fn parse_secret(text: &str) -> Result<String> {
    ensure!(text.len() >= MIN_SECRET_LENGTH, "expected at least {MIN_SECRET_LENGTH} characters");
    Ok(text.to_owned())
}

fn parse_smtp_url(text: &str) -> Result<String> {
    let url = Url::parse(text)?;
    let has_credentials = !url.username().is_empty() || url.password().is_some();
    let tls_parameter = url.query_pairs().find(|(key, _)| key == "tls");
    let requires_tls =
        url.scheme() == "smtps" || tls_parameter.is_some_and(|(_, value)| value == "required");
    ensure!(requires_tls || !has_credentials, "credentials need smtps:// or ?tls=required");
    Ok(text.to_owned())
}

fn parse_http_url(text: &str) -> Result<String> {
    let url = Url::parse(text)?;
    ensure!(matches!(url.scheme(), "http" | "https"), "expected an http:// or https:// URL");
    Ok(url.as_str().trim_end_matches('/').to_owned())
}

fn parse_origins(text: &str) -> Result<Vec<HeaderValue>> {
    split_list(text).map(|origin| parse_value(&parse_http_url(origin)?)).collect()
}

fn parse_allowlist(text: &str) -> Result<SignupAllowlist> {
    let entries: Vec<_> =
        split_list(text).map(|entry| entry.trim_start_matches('@').to_lowercase()).collect();
    ensure!(!entries.is_empty(), "expected addresses, domains or *");
    Ok(SignupAllowlist(entries))
}

fn split_list(text: &str) -> impl Iterator<Item = &str> {
    text.split(',').map(str::trim).filter(|item| !item.is_empty())
}
