import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10000;

/** `url` is an `smtp://` or `smtps://` address. Mail is plain text, so users' text stays text. */
export function createSmtpMailer({ url, from }) {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text, replyTo, attachments }) {
      await transport.sendMail({ from, to, subject, text, replyTo, attachments });
    },
  };
}
