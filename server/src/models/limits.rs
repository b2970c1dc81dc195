//! Field limits and patterns. They reach the app through `openapi.json`, so each pattern must
//! mean the same in Rust and JavaScript: `[0-9]` instead of `\d`, and U+0085 and U+FEFF named
//! beside `\s`.

use std::sync::LazyLock;

use regex::Regex;

pub const MAX_NAME_LENGTH: u64 = 120;
pub const MAX_LINE_LENGTH: u64 = 254;
pub const MAX_TEXT_LENGTH: u64 = 2_000;
pub const MAX_PERCENT_DECIMALS: usize = 4;
pub const MIN_PASSWORD_LENGTH: u64 = 8;

/// The largest integer that a JavaScript number holds exactly.
pub const MAX_INTEGER: i64 = (1 << 53) - 1;
pub const MIN_INTEGER: i64 = -MAX_INTEGER;

pub static NOT_BLANK: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"[^\s\u0085\uFEFF]"));
pub static EMAIL: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"^[^@\s\u0085\uFEFF]+@[^@\s\u0085\uFEFF]+\.[^@\s\u0085\uFEFF]+$")
});
pub static UUID: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern("^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$")
});
pub static DATE: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern("^[0-9]{4}-[0-9]{2}-[0-9]{2}$"));
pub static TIME: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern("^([01][0-9]|2[0-3]):[0-5][0-9]$"));
pub static HEX_COLOR: LazyLock<Regex> = LazyLock::new(|| compile_pattern("^#[0-9A-Fa-f]{6}$"));
pub static SHA256_HEX: LazyLock<Regex> = LazyLock::new(|| compile_pattern("^[0-9a-f]{64}$"));
pub static CURRENCY_CODE: LazyLock<Regex> = LazyLock::new(|| compile_pattern("^[A-Z]{3}$"));
pub static LANGUAGE_TAG: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern("^[a-z]{2,3}(-[A-Za-z0-9]{1,8}){0,4}$"));

fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(pattern).expect("pattern is a valid regular expression")
}
