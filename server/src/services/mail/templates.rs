//! Binds the files in `templates/`. Askama escapes every value in an `.html` template.

use askama::Template;

use super::Mail;
use super::translations::Translation;
use crate::models::workspace::Role;

#[derive(Template)]
#[template(path = "sign_in.html")]
struct SignInHtml<'a> {
    translation: &'a Translation,
    link_url: &'a str,
    code: &'a str,
}

#[derive(Template)]
#[template(path = "sign_in.txt")]
struct SignInText<'a> {
    translation: &'a Translation,
    link_url: &'a str,
    code: &'a str,
}

pub fn render_sign_in_mail(
    translation: &Translation,
    link_url: &str,
    code: &str,
) -> anyhow::Result<Mail> {
    Ok(Mail {
        subject: translation.sign_in.title.clone(),
        text: SignInText { translation, link_url, code }.render()?,
        html: SignInHtml { translation, link_url, code }.render()?,
    })
}

pub struct InvitationDetails<'a> {
    pub workspace_name: &'a str,
    pub inviter_name: &'a str,
    pub role: Role,
    pub email: &'a str,
    pub server_url: &'a str,
}

#[derive(Template)]
#[template(path = "invitation.html")]
struct InvitationHtml<'a> {
    translation: &'a Translation,
    title: &'a str,
    rows: &'a [(&'a str, &'a str)],
}

#[derive(Template)]
#[template(path = "invitation.txt")]
struct InvitationText<'a> {
    translation: &'a Translation,
    title: &'a str,
    rows: &'a [(&'a str, &'a str)],
}

pub fn render_invitation_mail(
    translation: &Translation,
    details: &InvitationDetails,
) -> anyhow::Result<Mail> {
    let texts = &translation.invitation;
    let title = &texts.title.replace("{workspace}", details.workspace_name);
    let role_name = match details.role {
        Role::Admin => texts.admin_role.as_str(),
        Role::User => texts.user_role.as_str(),
    };
    let rows = &[
        (texts.inviter_label.as_str(), details.inviter_name),
        (texts.role_label.as_str(), role_name),
        (texts.server_label.as_str(), details.server_url),
        (texts.email_label.as_str(), details.email),
    ];
    Ok(Mail {
        subject: title.clone(),
        text: InvitationText { translation, title, rows }.render()?,
        html: InvitationHtml { translation, title, rows }.render()?,
    })
}

/// The page that a sign-in mail links to. Mail clients do not open `registra://` links themselves.
#[derive(Template)]
#[template(path = "link_page.html")]
pub struct LinkPage<'a> {
    pub translation: &'a Translation,
    /// `None` shows that the link has expired.
    pub valid_token: Option<&'a str>,
}
