use anyhow::Context;
use lettre::message::{Mailbox, SinglePart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{email::EmailAddress, reset::CODE_LIFETIME_MINUTES};
use crate::config::Config;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Language {
    Ja,
    En,
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self {
            transport,
            sender: config.mail_from.clone(),
        })
    }

    pub async fn send_reset_code(
        &self,
        recipient: EmailAddress,
        code: &str,
        language: Language,
    ) -> anyhow::Result<()> {
        let (subject, body) = compose_reset_mail(code, language);
        let message = Message::builder()
            .message_id(None)
            .from(self.sender.clone())
            .to(recipient.into_address().into())
            .subject(subject)
            .singlepart(SinglePart::plain(body))?;
        self.transport.send(message).await?;
        Ok(())
    }
}

fn compose_reset_mail(code: &str, language: Language) -> (&'static str, String) {
    match language {
        Language::Ja => (
            "【Keiroku】パスワード再設定の確認コード",
            format!(
                "パスワードを再設定するには、次の確認コードをアプリに入力してください。\n\n\
                 {code}\n\n\
                 このコードは{CODE_LIFETIME_MINUTES}分間、1回だけ使えます。\n\
                 お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。\n"
            ),
        ),
        Language::En => (
            "Your Keiroku password reset code",
            format!(
                "To reset your password, enter this code in the app:\n\n\
                 {code}\n\n\
                 It works once, for {CODE_LIFETIME_MINUTES} minutes.\n\
                 If you did not ask for it, ignore this mail. Your password stays the same.\n"
            ),
        ),
    }
}
