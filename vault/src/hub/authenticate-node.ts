import { formatChallenge, type HubMethods } from '@tuckloft/core/contract/control/hub-methods';
import type { ControlChannel } from '@tuckloft/core/control-channel/control-channel';
import { signText, type Identity } from '@tuckloft/core/link/identity';
import { toManifest } from '../storage/marker';
import type { StorageServices } from '../storage-services';
import type { VaultParts } from '../vault-context';
import type { NodeReporter } from './node-report';

export interface AuthenticationParts {
  vault: VaultParts;
  identity: Identity;
  services: StorageServices;
  reporter: NodeReporter;
}

/** Signs the hub's challenge, and sends the node's capabilities, manifest and report with it. */
export async function authenticateNode(
  channel: ControlChannel<HubMethods>,
  { vault, identity, services, reporter }: AuthenticationParts,
) {
  const hubOrigin = new URL(vault.hubUrl).origin;
  const { nonce } = await channel.call('getChallenge', {});
  return channel.call('authenticateNode', {
    publicKey: identity.publicKey,
    hubOrigin,
    signature: await signText(identity, formatChallenge(hubOrigin, nonce)),
    name: vault.name,
    platform: vault.platform,
    agentVersion: vault.agentVersion,
    capabilities: {
      remoteApps: vault.remoteConnector !== undefined,
      durableWrites: vault.disk.isDurable,
      videoFrames: vault.mediaProcessor?.canExtractVideoFrames ?? false,
      samba: vault.hasSamba ?? false,
    },
    manifest: toManifest(services.storage.store.getState().marker),
    report: reporter.store.getState(),
  });
}
