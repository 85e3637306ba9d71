import { hostname } from 'node:os';
import { join } from 'node:path';
import { debuglog } from 'node:util';
import type { Account } from '@tuckloft/core/client/account';
import { createClient, type Client } from '@tuckloft/core/client/client';
import { openInstallation } from '@tuckloft/core/client/installation';
import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import { systemClock } from '@tuckloft/core/ports/clock';
import type { Logger } from '@tuckloft/core/ports/logger';
import { createThreadedHashing } from '../hashing/threaded-hashing';
import { fetchFromHub } from '../network/hub-fetch';
import { createNodeNetworkMonitor } from '../network/network-monitor';
import { createNodeNetwork } from '../network/node-network';
import { createDatabaseStore } from './database-store';
import { createFileSecureStore } from './file-secure-store';
import { getHomeDirectory } from './home-directory';
import { createDownloadDirectory } from './local/download-directory';

const MAX_DEVICE_NAME_LENGTH = 80;

/** Silent unless `NODE_DEBUG=tuckloft` is set. */
function createDebugLogger(): Logger {
  const writeLine = debuglog('tuckloft');
  const logMessage: Logger['debug'] = (fields, message) => writeLine('%s %o', message, fields);
  return { debug: logMessage, info: logMessage, warn: logMessage, error: logMessage };
}

function createStores() {
  const directory = join(getHomeDirectory(), 'client');
  return {
    databases: createDatabaseStore(directory),
    secureStore: createFileSecureStore(directory),
  };
}

function createSignInError(hubUrl: string | null, email?: string | null): TuckloftError {
  const command = `tuckloft login --hub ${hubUrl ?? 'URL'} --email ${email ?? 'EMAIL'}`;
  return new TuckloftError('unauthorized', `You are not signed in. Run: ${command}`);
}

export async function withClient<Result>(
  hubUrl: string,
  command: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = await createClient({
    ...createStores(),
    defaultHubUrl: hubUrl,
    device: { name: hostname().slice(0, MAX_DEVICE_NAME_LENGTH) || 'Computer', platform: 'cli' },
    runsBackgroundWork: false,
    localFiles: createDownloadDirectory('.'),
    fetch: fetchFromHub,
    network: createNodeNetwork({ hubUrl }),
    networkMonitor: createNodeNetworkMonitor(systemClock),
    createHasher: createThreadedHashing(),
    clock: systemClock,
    logger: createDebugLogger(),
  });
  try {
    return await command(client);
  } finally {
    await client.close();
  }
}

/** Runs `command` as the signed-in user, then closes every connection. */
export async function withAccount<Result>(
  command: (account: Account, client: Client) => Promise<Result>,
): Promise<Result> {
  const installation = await openInstallation(createStores());
  const { hubUrl } = installation.getSettings();
  await installation.close();
  if (!hubUrl) throw createSignInError(hubUrl);

  return withClient(hubUrl, async (client) => {
    const { status, account, expiredEmail } = client.sessionStore.getState();
    if (status === 'locked') {
      throw new TuckloftError(
        'file_unreadable',
        `The sign-in saved in ${getHomeDirectory()} cannot be read`,
      );
    }
    if (!account) throw createSignInError(hubUrl, expiredEmail);
    try {
      return await command(account, client);
    } catch (error) {
      const { email } = account.userStore.getState().user;
      throw hasErrorCode(error, 'unauthorized') ? createSignInError(hubUrl, email) : error;
    }
  });
}
