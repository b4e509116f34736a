import type { Mailer, MailMessage } from '@laneworth/server/mail/mailer';

/** A stand-in for SMTP that keeps messages in memory. */
export interface Mailbox extends Mailer {
  messages: MailMessage[];
  findLatestCode: (email: string) => string | null;
}

export function createMailbox(onMessage?: (message: MailMessage) => void): Mailbox {
  const messages: MailMessage[] = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
      onMessage?.(message);
    },
    findLatestCode(email) {
      const codes = messages
        .filter(({ to }) => to === email)
        .flatMap(({ subject }) => /^\d+/.exec(subject) ?? []);
      return codes.at(-1) ?? null;
    },
  };
}
