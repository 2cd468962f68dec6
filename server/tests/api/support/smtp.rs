use std::io;
use std::net::SocketAddr;
use std::time::Duration;

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};

pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

impl Mail {
    fn parse(source: &str) -> Option<Self> {
        let message = MessageParser::new().parse(source)?;
        Some(Self {
            recipient: message.to()?.first()?.address()?.to_owned(),
            subject: message.subject()?.to_owned(),
            body: message.body_text(0)?.into_owned(),
        })
    }

    pub fn find_reset_code(&self) -> String {
        let is_code =
            |line: &&str| line.len() == 8 && line.bytes().all(|byte| byte.is_ascii_digit());
        self.body
            .lines()
            .find(is_code)
            .expect("mail has a line of 8 digits")
            .to_owned()
    }
}

/// An SMTP server that accepts every message.
pub struct SmtpSink {
    pub address: SocketAddr,
    inbox: UnboundedReceiver<Mail>,
}

impl SmtpSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let (sender, inbox) = unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, sender.clone()));
            }
        });
        Self { address, inbox }
    }

    pub async fn receive_mail(&mut self) -> Mail {
        let mail = tokio::time::timeout(Duration::from_secs(30), self.inbox.recv()).await;
        mail.expect("a mail arrives").unwrap()
    }

    pub fn count_unread_mail(&self) -> usize {
        self.inbox.len()
    }
}

async fn serve_connection(stream: TcpStream, sender: UnboundedSender<Mail>) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source += &format!("{line}\r\n");
            }
            sender.send(Mail::parse(&source).unwrap()).ok();
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}
