import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Oldest first. */
  messages: CaughtMail[];
  /** Returns the newest sign-in code that was sent to `email`. */
  findSignInCode(email: string): string | undefined;
  close(): Promise<void>;
}

export function extractSignInCode(mail: CaughtMail): string | undefined {
  return /\b\d{6}\b/.exec(mail.subject)?.[0];
}

/** Starts an SMTP server on loopback that keeps every message in memory. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo)
          messages.push({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its socket, which is no failure of the catcher.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    findSignInCode: (email) =>
      messages
        .filter((mail) => mail.to === email)
        .map(extractSignInCode)
        .findLast((code) => code !== undefined),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
