use mail_parser::MessageParser;
use regex::Regex;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::{Mutex, mpsc};

use super::await_with_timeout;

/// The fake server refuses mail for this recipient.
pub const UNDELIVERABLE_EMAIL: &str = "undeliverable@example.com";

pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

impl ReceivedMail {
    pub fn extract_token(&self) -> String {
        Regex::new("token=([0-9a-f]+)").unwrap().captures(&self.text).unwrap()[1].to_owned()
    }

    pub fn extract_code(&self) -> String {
        Regex::new(r"\b[0-9]{6}\b").unwrap().find(&self.text).unwrap().as_str().to_owned()
    }
}

pub struct FakeSmtpServer {
    pub url: String,
    mails: Mutex<mpsc::UnboundedReceiver<ReceivedMail>>,
}

impl FakeSmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, receiver) = mpsc::unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, sender.clone()));
            }
        });
        Self { url, mails: Mutex::new(receiver) }
    }

    pub async fn receive_mail(&self) -> ReceivedMail {
        await_with_timeout(self.mails.lock().await.recv()).await.unwrap()
    }

    pub async fn count_unread_mails(&self) -> usize {
        self.mails.lock().await.len()
    }
}

async fn serve_connection(
    mut stream: TcpStream,
    mails: mpsc::UnboundedSender<ReceivedMail>,
) -> std::io::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source.push_str(line.strip_prefix('.').unwrap_or(&line));
                source.push_str("\r\n");
            }
            mails.send(parse_mail(&source)).ok();
        }
        let reply =
            if command.contains(UNDELIVERABLE_EMAIL) { "550 refused\r\n" } else { "250 ok\r\n" };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

fn parse_mail(source: &str) -> ReceivedMail {
    let message = MessageParser::default().parse(source).unwrap();
    ReceivedMail {
        recipient: message.to().unwrap().first().unwrap().address().unwrap().to_owned(),
        subject: message.subject().unwrap().to_owned(),
        text: message.body_text(0).unwrap().into_owned(),
        html: message.body_html(0).unwrap().into_owned(),
    }
}
