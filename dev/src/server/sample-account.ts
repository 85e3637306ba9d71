import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { createHubClient, type HubClient } from '@tuckloft/core/hub-client/hub-client';
import { systemClock } from '@tuckloft/core/ports/clock';
import type { Vault } from '@tuckloft/vault/create-vault';
import pWaitFor from 'p-wait-for';
import type { SampleRemoteApps } from '../remote-apps/sample-remote-apps';
import { writePrivateSamples, writeSharedSamples } from '../samples/sample-files';
import type { DevState } from './dev-api-contract';
import { DEV_DATA_DIRECTORY } from './dev-data';
import type { DevHub } from './dev-hub';
import { TEST_LOGIN_EMAIL } from './test-login';

const STORAGE_DIRECTORY = join(DEV_DATA_DIRECTORY, 'sample-node', 'storage');
const NODE_TIMEOUT_MS = 60_000;

/** Pairs the sample node with the test login and fills it. Returns the remote apps' passwords. */
export async function prepareSampleAccount(
  hub: DevHub,
  vault: Vault,
  remoteApps: SampleRemoteApps,
): Promise<DevState['remoteAppSecrets']> {
  const client = await signInAsTestLogin(hub);
  const isClaimed = () => vault.context.access.getState().leaseStartedAtMs !== null;
  await pWaitFor(() => isClaimed() || vault.hubStatus.getState().pairing !== null, {
    timeout: NODE_TIMEOUT_MS,
  });

  const { pairing } = vault.hubStatus.getState();
  if (pairing) {
    const isFirstPairing = !existsSync(join(STORAGE_DIRECTORY, 'Shared'));
    const { node } = await client.call('POST /nodes/claim', { code: pairing.code });
    if (isFirstPairing) await writeSamples(vault, node);
  }

  // A developer may have moved the node to another account.
  const { nodes } = await client.call('GET /nodes', {});
  const isOwner = nodes.some(({ id, role }) => id === vault.nodeId && role === 'owner');
  const secrets = isOwner ? await remoteApps.registerEntries(client, vault.nodeId) : {};
  await client.call('POST /auth/sign-out', {});
  return secrets;
}

async function signInAsTestLogin(hub: DevHub): Promise<HubClient> {
  const options = { hubUrl: hub.url, fetch, clock: systemClock };
  const email = TEST_LOGIN_EMAIL;
  await createHubClient(options).call('POST /auth/code', { email });
  const code = hub.mail.findSignInCode(email) ?? '';
  const { accessToken } = await createHubClient(options).call('POST /auth/verify', { email, code });
  // The dev panel must not offer this used code.
  hub.mail.messages.length = 0;
  return createHubClient({ ...options, accessToken });
}

/** The node indexes these like any files that another program adds. */
async function writeSamples(vault: Vault, node: StorageNode): Promise<void> {
  for (const space of node.spaces) {
    const directory = join(
      STORAGE_DIRECTORY,
      vault.context.getSpaceDirectories(space.id).contentPath,
    );
    await (space.kind === 'shared'
      ? writeSharedSamples(directory)
      : writePrivateSamples(directory));
  }
}
