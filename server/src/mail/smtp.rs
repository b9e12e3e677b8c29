use std::time::Duration;

use anyhow::{Context, Result};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::{AlertCause, OperatorAlert};
use crate::config::MailConfig;

/// For the whole exchange: lettre's own timeout does not cover a server that stops answering.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone)]
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    operator: Mailbox,
}

impl Mailer {
    pub fn new(config: &MailConfig) -> Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SUNPOST_SMTP_URL is invalid")?;
        Ok(Self { transport: builder.build(), operator: config.operator_email.clone() })
    }

    /// The operator's address is also the sender, which its mail server is sure to accept.
    pub async fn send_alert(&self, alert: &OperatorAlert) -> Result<()> {
        let (subject, advice) = get_subject_and_advice(alert.cause);
        let message = Message::builder()
            .from(Mailbox::new(Some("Sunpost relay".to_owned()), self.operator.email.clone()))
            .to(self.operator.clone())
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(format!(
                "{advice}\n\nTime: {}\nError: {}\n\nYou get at most one mail an hour about this.\n",
                alert.at, alert.error
            ))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("SMTP server did not answer")??;
        Ok(())
    }
}

fn get_subject_and_advice(cause: AlertCause) -> (&'static str, &'static str) {
    match cause {
        AlertCause::PhotoStorage => (
            "Sunpost: photo storage is failing",
            "The relay cannot store or delete photos. Cameras keep their passages and retry.\n\
             Check the free space and permissions of SUNPOST_PHOTO_DIRECTORY.",
        ),
        AlertCause::PushWebhook => (
            "Sunpost: the push webhook is failing",
            "A notification is out of retries, and waits for its phone to connect.\n\
             Check the service at SUNPOST_PUSH_WEBHOOK_URL.",
        ),
    }
}
