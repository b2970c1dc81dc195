use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{Client, await_with_timeout};

pub struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    pub async fn open(client: &Client) -> Self {
        Self(connect_async(format!("ws://{}/sync/live", client.address)).await.unwrap().0)
    }

    pub async fn open_with_credentials(client: &Client) -> Self {
        let mut socket = Self::open(client).await;
        let credentials = json!({ "token": client.token, "workspaceId": client.workspace_id });
        socket.send_text(&credentials.to_string()).await;
        socket
    }

    /// Returns a socket whose first notification has arrived.
    pub async fn subscribe(client: &Client) -> Self {
        let mut socket = Self::open_with_credentials(client).await;
        socket.receive_notification().await;
        socket
    }

    pub async fn send_text(&mut self, text: &str) {
        self.0.send(Message::text(text)).await.unwrap();
    }

    pub async fn receive_notification(&mut self) -> Value {
        serde_json::from_str(self.receive_message().await.to_text().unwrap()).unwrap()
    }

    /// Skips notifications that repeat `known_sequence`, which the server may send at any time.
    pub async fn receive_sequence_after(&mut self, known_sequence: i64) -> i64 {
        loop {
            let sequence = self.receive_notification().await["sequence"].as_i64().unwrap();
            if sequence != known_sequence {
                return sequence;
            }
        }
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        loop {
            if let Message::Close(frame) = self.receive_message().await {
                return frame.unwrap().code.into();
            }
        }
    }

    pub async fn receive_message(&mut self) -> Message {
        let mut messages = (&mut self.0)
            .filter(|message| std::future::ready(!matches!(message, Ok(Message::Ping(_)))));
        await_with_timeout(messages.next()).await.unwrap().unwrap()
    }
}
