//! The texts of mails and the link page, from `locales/<language>.json`.

use std::sync::LazyLock;

use serde::Deserialize;

/// English comes first, as the fallback.
static TRANSLATIONS: LazyLock<[Translation; 3]> = LazyLock::new(|| {
    [
        include_str!("../../../locales/en.json"),
        include_str!("../../../locales/nl.json"),
        include_str!("../../../locales/pt.json"),
    ]
    .map(|json| serde_json::from_str(json).expect("each locale file has every text"))
});

/// Selects by the first language in `language_tag`, which may be an Accept-Language header.
pub fn select_translation(language_tag: Option<&str>) -> &'static Translation {
    let language =
        language_tag.and_then(|tag| tag.split(['-', '_', ',', ';']).next()).unwrap_or_default();
    let translation =
        TRANSLATIONS.iter().find(|translation| translation.language.eq_ignore_ascii_case(language));
    translation.unwrap_or(&TRANSLATIONS[0])
}

#[derive(Deserialize)]
pub struct Translation {
    pub language: String,
    pub sign_in: SignInTexts,
    pub link_page: LinkPageTexts,
    pub invitation: InvitationTexts,
}

#[derive(Deserialize)]
pub struct SignInTexts {
    pub title: String,
    pub introduction: String,
    pub button: String,
    pub code_introduction: String,
    pub expiry: String,
    pub footer: String,
}

#[derive(Deserialize)]
pub struct LinkPageTexts {
    pub title: String,
    pub introduction: String,
    pub button: String,
    pub other_device: String,
    pub expired_title: String,
    pub expired_explanation: String,
}

#[derive(Deserialize)]
pub struct InvitationTexts {
    /// Contains the placeholder `{workspace}`.
    pub title: String,
    pub introduction: String,
    pub inviter_label: String,
    pub role_label: String,
    pub server_label: String,
    pub email_label: String,
    pub admin_role: String,
    pub user_role: String,
    pub steps: Vec<String>,
    pub visibility: String,
    pub footer: String,
}
