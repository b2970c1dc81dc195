mod templates;
pub mod translations;

use std::time::Duration;

use anyhow::Context;
use lettre::message::{Mailbox, MultiPart};
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

pub use templates::{InvitationDetails, LinkPage, render_invitation_mail, render_sign_in_mail};

/// lettre's own timeout does not cover a server that accepts the connection and sends nothing.
const SEND_TIMEOUT: Duration = Duration::from_secs(20);

pub struct Mail {
    pub subject: String,
    pub text: String,
    pub html: String,
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)?.build();
        Ok(Self { transport, sender })
    }

    pub async fn send_mail(&self, recipient: Address, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.into())
            .subject(mail.subject)
            .message_id(None)
            .multipart(MultiPart::alternative_plain_html(mail.text, mail.html))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .with_context(|| format!("the SMTP server did not answer within {SEND_TIMEOUT:?}"))??;
        Ok(())
    }
}
