import type { LookupFunction } from 'node:net';
import { createRemoteConnector } from '@tuckloft/agent/remotes/remote-connector';
import { remoteTargetSchema, type RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import { systemClock } from '@tuckloft/core/ports/clock';
import { getUnconfirmedFingerprint } from '@tuckloft/core/remote-apps/remote-app-service';
import { SAMPLE_PASSWORD, SAMPLE_USERNAME } from '@tuckloft/dev/remote-apps/sample-credentials';
import type { RemoteClient } from '@tuckloft/vault/remotes/remote-connector';
import { createRemoteFiles, type RemoteFiles } from '@tuckloft/vault/remotes/remote-files';
import { requireService } from '@tuckloft/vault/remotes/remote-request-guards';
import type { CleanupStack } from '../cleanup-stack';

/** Resolves no host name, so that no test sends a DNS query. IP addresses are never looked up. */
export const failLookup: LookupFunction = (hostname, _options, callback) => {
  const error = Object.assign(new Error(`getaddrinfo ENOTFOUND ${hostname}`), {
    code: 'ENOTFOUND',
  });
  process.nextTick(callback, error);
};

export const loopbackConnector = createRemoteConnector({ lookup: failLookup });

export const createSignal = () => new AbortController().signal;

/** A loopback target with the sample login. */
export function createTarget(
  fields: Pick<RemoteTarget, 'type' | 'port'> & Partial<RemoteTarget>,
): RemoteTarget {
  const defaults = { host: '127.0.0.1', username: SAMPLE_USERNAME, secret: SAMPLE_PASSWORD };
  return remoteTargetSchema.parse({ ...defaults, ...fields });
}

export async function verifyTarget(target: RemoteTarget): Promise<void> {
  const client = loopbackConnector(target);
  await client.verifyConnection(createSignal()).finally(client.close);
}

/** Pins the identity that the server presents now, if it presents one. */
export async function pinTarget(target: RemoteTarget): Promise<RemoteTarget> {
  const fingerprint = await verifyTarget(target).then(() => null, getUnconfirmedFingerprint);
  return fingerprint ? { ...target, fingerprint } : target;
}

export async function connectToTarget(
  cleanup: CleanupStack,
  target: RemoteTarget,
): Promise<RemoteClient> {
  const client = loopbackConnector(await pinTarget(target));
  cleanup.add(client.close);
  await client.verifyConnection(createSignal());
  return client;
}

export function getRemoteFiles({ storage }: RemoteClient, signal = createSignal()): RemoteFiles {
  return createRemoteFiles(requireService(storage), systemClock, signal);
}
