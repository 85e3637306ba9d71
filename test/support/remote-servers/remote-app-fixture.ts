import type { Account } from '@tuckloft/core/client/account';
import { remoteAppSettingsSchema, type RemoteApp } from '@tuckloft/core/contract/models/remote-app';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import { startLoopbackWebGateway } from '@tuckloft/core/remote-apps/loopback-web-gateway';
import type { RemoteAppSubmission } from '@tuckloft/core/remote-apps/remote-app-form';
import {
  createRemoteAppService,
  type RemoteSession,
} from '@tuckloft/core/remote-apps/remote-app-service';
import { getStartPath } from '@tuckloft/core/remote-apps/remote-origin';
import { createWebTunnel } from '@tuckloft/core/remote-apps/web-tunnel';
import { startSampleSshServer } from '@tuckloft/dev/remote-apps/sample-ssh-server';
import { listenOnLoopback } from '@tuckloft/dev/stand-ins/loopback-tcp';
import type { CleanupStack } from '../cleanup-stack';
import { createTemporaryDirectory } from '../temporary-directory';
import { pinTarget } from './remote-target';

interface OwnerWithNode {
  device: { account: Account };
  node: { id: string };
}

export function toSubmission(target: RemoteTarget, name = 'Test app'): RemoteAppSubmission {
  const { secret, passphrase } = target;
  return {
    settings: remoteAppSettingsSchema.parse({ ...target, name }),
    secret: target.authMethod === 'none' ? null : { secret, passphrase },
  };
}

export function addRemoteApp(
  { device, node }: OwnerWithNode,
  target: RemoteTarget,
  name?: string,
): Promise<RemoteApp> {
  return createRemoteAppService(device.account).saveRemoteApp(node.id, toSubmission(target, name));
}

/** Adds an entry, trusts its server and connects. */
export async function openRemoteApp(
  system: OwnerWithNode,
  target: RemoteTarget,
): Promise<RemoteSession> {
  const service = createRemoteAppService(system.device.account);
  const remoteApp = await addRemoteApp(system, target);
  const { fingerprint } = await pinTarget(target);
  if (fingerprint) await service.credentials.pinFingerprint(remoteApp, fingerprint);
  return service.openSession(remoteApp);
}

/** Runs the gateway code of phones on Node's sockets. */
export async function startPhoneGateway(
  cleanup: CleanupStack,
  system: OwnerWithNode,
  target: RemoteTarget,
) {
  const { clock, logger } = system.device.account;
  const pageErrors: unknown[] = [];
  const tunnel = createWebTunnel(await openRemoteApp(system, target), (error) =>
    pageErrors.push(error),
  );
  const gateway = await startLoopbackWebGateway({
    tunnel,
    startPath: getStartPath(target),
    listenOnLoopback,
    clock,
    logger,
  });
  cleanup.add(gateway.close);
  return { ...gateway, pageErrors };
}

export async function startSshServer(
  cleanup: CleanupStack,
  options: { password?: string; port?: number } = {},
) {
  const rootDirectory = await createTemporaryDirectory(cleanup);
  const server = await startSampleSshServer({ rootDirectory, ...options });
  cleanup.add(server.close);
  return { ...server, rootDirectory };
}
