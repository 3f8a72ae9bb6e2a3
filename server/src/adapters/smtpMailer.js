import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ settings }) {
  const transport = nodemailer.createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text, html }) {
      try {
        await transport.sendMail({ from: settings.mailFrom, to, subject, text, html });
      } catch ({ code, command, responseCode }) {
        // The original message quotes the server's reply, which would put the recipient in the log.
        throw new Error(`SMTP failed: ${JSON.stringify({ code, command, responseCode })}`);
      }
    },
  };
}
