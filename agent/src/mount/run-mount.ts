import type { Account } from '@tuckloft/core/client/account';
import type { Client } from '@tuckloft/core/client/client';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { formatRemotePath, getRemoteEntry, resolveRemotePath } from '../cli/remote-path';
import { waitForStopSignal } from '../cli/stop-signal';
import { toTerminalText } from '../cli/terminal-text';
import { withAccount } from '../cli/with-account';
import { startMountServer } from './mount-server';

const USAGE_REFRESH_INTERVAL_MS = 30_000;

/** Resolves on SIGINT or SIGTERM, and rejects when the hub refuses the account's token. */
function waitForShutdown(client: Client): Promise<unknown> {
  const signOut = new Promise((_resolve, reject) => {
    client.sessionStore.subscribe(() => reject(new TuckloftError('unauthorized')));
  });
  return Promise.race([waitForStopSignal(), signOut]);
}

function refreshUsage({ nodes, logger }: Account): void {
  nodes.refreshNodes().catch((err: unknown) => logger.debug({ err }, 'usage refresh failed'));
}

export function runMount(text: string, port: number): Promise<void> {
  return withAccount(async (account, client) => {
    const remotePath = await resolveRemotePath(account, text);
    const entry = await getRemoteEntry(account, remotePath);
    if (entry && !entry.isFolder) {
      throw new TuckloftError('invalid_path', `${formatRemotePath(remotePath)} is not a folder`);
    }
    const { url, username, password, close } = await startMountServer({
      account,
      spaceId: remotePath.space.id,
      rootPath: remotePath.path,
      port,
    });
    const usageTimer = setInterval(refreshUsage, USAGE_REFRESH_INTERVAL_MS, account);
    const shutdown = waitForShutdown(client);
    console.log(`URL: ${Object.assign(new URL(url), { username, password }).href}`);
    console.log(`User: ${username}\nPassword: ${password}`);
    console.log(
      toTerminalText(`Serving ${formatRemotePath(remotePath)} as WebDAV. Press Ctrl-C to stop.`),
    );
    try {
      await shutdown;
    } finally {
      clearInterval(usageTimer);
      await close();
    }
  });
}
