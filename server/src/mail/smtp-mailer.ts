import { createTransport } from 'nodemailer';
import type { MailSettings } from '../settings';
import type { Mailer } from './mailer';

/** Shorter than the app's request timeout, so that the user sees this server's message. */
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(settings: MailSettings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: settings.MAIL_FROM });
    },
  };
}
