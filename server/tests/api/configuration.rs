use crate::support::*;

fn get_config_error(name: &str, value: &str) -> String {
    format!("{:#}", parse_config(&[(name, value)]).err().expect("the value is accepted"))
}

#[test]
fn a_missing_required_variable_is_named() {
    for name in build_variables(&[]).keys() {
        assert_eq!(get_config_error(name, ""), format!("{name} is not set; see .env.example"));
    }
}

#[test]
fn optional_variables_default_to_loopback_without_cors_or_proxies() {
    let config = parse_config(&[]).unwrap();

    assert_eq!(config.bind_address.to_string(), "127.0.0.1:8080");
    assert!(config.cors_origins.is_empty());
    assert_eq!(config.trusted_proxy_count, 0);
}

#[test]
fn a_short_secret_is_refused_without_being_echoed() {
    assert_eq!(
        get_config_error("JWT_SECRET", "hunter2"),
        "JWT_SECRET is invalid: expected at least 32 characters"
    );
}

#[test]
fn a_malformed_variable_is_named() {
    for (name, value) in [
        ("BIND_ADDRESS", "8080"),
        ("CORS_ORIGINS", "*"),
        ("DATABASE_MAX_CONNECTIONS", "1"),
        ("MAIL_FROM", "Registra"),
        ("PUBLIC_URL", "registra.example.com"),
        ("SIGNUP_ALLOWLIST", ","),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ] {
        assert!(get_config_error(name, value).starts_with(&format!("{name} is invalid")), "{name}");
    }
}

#[test]
fn smtp_credentials_are_refused_without_tls() {
    for url in
        ["smtp://user:secret@smtp.invalid", "smtp://user:secret@smtp.invalid?tls=opportunistic"]
    {
        assert_eq!(
            get_config_error("SMTP_URL", url),
            "SMTP_URL is invalid: credentials need smtps:// or ?tls=required"
        );
    }
}

#[test]
fn smtp_credentials_are_accepted_with_tls() {
    for url in ["smtps://user:secret@smtp.invalid", "smtp://user:secret@smtp.invalid?tls=required"]
    {
        assert!(parse_config(&[("SMTP_URL", url)]).is_ok(), "{url}");
    }
}

#[test]
fn the_allowlist_matches_whole_addresses_and_whole_domains() {
    let config = parse_config(&[("SIGNUP_ALLOWLIST", "Firm.example, owner@mail.example")]).unwrap();

    for (email, expected) in [
        ("ana@firm.example", true),
        ("owner@mail.example", true),
        ("other@mail.example", false),
        ("ana@otherfirm.example", false),
        ("ana@sub.firm.example", false),
    ] {
        assert_eq!(config.signup_allowlist.allows(&email.parse().unwrap()), expected, "{email}");
    }
}
