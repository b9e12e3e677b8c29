use std::time::Duration;

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc::{self, UnboundedReceiver, UnboundedSender};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(60);

/// An SMTP server on a loopback port, which lasts as long as the test's runtime.
pub struct SmtpServer {
    pub url: String,
    messages: UnboundedReceiver<String>,
}

impl SmtpServer {
    /// Refuses its first `refusal_count` connections with a 421.
    pub async fn start(refusal_count: usize) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, messages) = mpsc::unbounded_channel();
        tokio::spawn(async move {
            for connection_index in 0.. {
                let (mut stream, _) = listener.accept().await.unwrap();
                if connection_index < refusal_count {
                    stream.write_all(b"421 try again later\r\n").await.unwrap();
                } else {
                    tokio::spawn(serve_connection(stream, sender.clone()));
                }
            }
        });
        Self { url, messages }
    }

    /// Returns the headers and the body.
    pub async fn receive_message(&mut self) -> String {
        tokio::time::timeout(RECEIVE_TIMEOUT, self.messages.recv()).await.unwrap().unwrap()
    }

    pub fn drain_subjects(&mut self) -> Vec<String> {
        std::iter::from_fn(|| self.messages.try_recv().ok())
            .map(|message| {
                message.lines().find_map(|line| line.strip_prefix("Subject: ")).unwrap().to_owned()
            })
            .collect()
    }
}

async fn serve_connection(
    stream: TcpStream,
    sender: UnboundedSender<String>,
) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 go ahead\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += &(line + "\n");
            }
            sender.send(message).unwrap();
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
    Ok(())
}
