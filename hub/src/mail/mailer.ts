import { TuckloftError } from '@tuckloft/core/contract/errors';
import { createTransport } from 'nodemailer';
import type { HubSettings } from '../settings/hub-settings';

const SMTP_TIMEOUT_MS = 10_000;

/** Plain text only, so a name that a user chose cannot become markup. */
export interface MailContent {
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. Rejects with `unavailable`. */
  sendMail(recipient: string, content: MailContent): Promise<void>;
  /** Closes the connections that `?pool=true` in the SMTP URL keeps open. */
  close(): void;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: HubSettings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, content) {
      try {
        await transport.sendMail({
          from: mailFrom,
          to: { name: '', address: recipient },
          ...content,
        });
      } catch (cause) {
        throw new TuckloftError(
          'unavailable',
          'The email could not be sent. Try again in a moment',
          { cause },
        );
      }
    },
    close: () => transport.close(),
  };
}
