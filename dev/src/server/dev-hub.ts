import { systemClock } from '@tuckloft/core/ports/clock';
import { createHub } from '@tuckloft/hub/create-hub';
import { parseHubSettings } from '@tuckloft/hub/settings/hub-settings';
import type { Logger } from 'pino';
import { startMailCatcher, type MailCatcher } from '../stand-ins/mail-catcher';
import { createTestStore, type TestStore } from '../stand-ins/test-store';
import { getOriginSettings } from './dev-origins';

export interface DevHubOptions {
  databaseUrl: string;
  host: string;
  port: number;
  appPort: number;
  logger: Logger;
}

export interface DevHub {
  url: string;
  mail: MailCatcher;
  store: TestStore;
  close(): Promise<void>;
}

/** Starts the real hub, with the mail catcher as its SMTP server and the test store's keys. */
export async function startDevHub({
  databaseUrl,
  host,
  port,
  appPort,
  logger,
}: DevHubOptions): Promise<DevHub> {
  const url = `http://${host}:${port}`;
  const mail = await startMailCatcher();
  const store = await createTestStore();
  const settings = parseHubSettings({
    ...store.environment,
    ...getOriginSettings(appPort, port),
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'hub@tuckloft.test',
    PUBLIC_URL: url,
    HOST: host,
  });
  const hub = await createHub({ settings, clock: systemClock, logger });
  return { url, mail, store, close: () => hub.close().finally(mail.close) };
}
