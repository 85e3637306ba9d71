import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import type { LinkServer } from '@tuckloft/core/link/link-server';
import { isMirrorPeer } from '../mirror/mirror-peers';
import type { StorageServices } from '../storage-services';
import type { UploadPermits } from '../vault-context';

/** Accepts the devices on the access list, the nodes of a second copy, and those with a permit. */
export async function authorizePeer(
  { gate, access, storage }: StorageServices,
  permits: UploadPermits,
  peerPublicKey: string,
): Promise<void> {
  if (isMirrorPeer(access.getState().accessList, peerPublicKey)) return;
  try {
    gate.identifyPeer(peerPublicKey);
  } catch (error) {
    const canHavePermit =
      hasErrorCode(error, 'access_removed') &&
      access.getState().accessList &&
      storage.store.getState().isOpen;
    if (!canHavePermit || !(await permits.hasPermit(peerPublicKey))) throw error;
  }
}

/** Ends the links of each peer that a new access list, or the end of the lease, no longer admits. */
export function closeLinksOnRevocation(
  services: StorageServices,
  permits: UploadPermits,
  linkServer: LinkServer,
): void {
  services.access.subscribe(() => {
    for (const peerPublicKey of linkServer.listPeerKeys()) {
      authorizePeer(services, permits, peerPublicKey).catch((error: unknown) =>
        linkServer.closePeerLinks(
          peerPublicKey,
          error instanceof TuckloftError ? error : new TuckloftError('internal'),
        ),
      );
    }
  });
}
