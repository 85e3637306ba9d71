import type { Account } from '@tuckloft/core/client/account';
import { createRemoteCredentials } from '@tuckloft/core/remote-apps/remote-credentials';

/** Saves the sample entries' passwords, given by `secretRef`, as if they had been typed here. */
export async function saveSampleSecrets(
  account: Account,
  passwords: Record<string, string>,
): Promise<void> {
  const credentials = createRemoteCredentials(account.secureStore);
  const { nodes } = await account.hub.call('GET /nodes', {});
  for (const { id } of nodes.filter(({ role }) => role === 'owner')) {
    const { remoteApps } = await account.hub.call('GET /nodes/:id/remote-apps', { id });
    for (const remoteApp of remoteApps) {
      const secret = passwords[remoteApp.secretRef];
      if (secret) await credentials.saveSecret(remoteApp, { secret });
    }
  }
}
