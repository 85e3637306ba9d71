import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import type { LinkServer } from '@tuckloft/core/link/link-server';
import type { StorageServices } from '../storage-services';
import type { UploadPermits } from '../vault-context';

/** Accepts the devices on the access list, and the nodes that hold a permit. */
export async function authorizePeer(
  { gate, access, storage }: StorageServices,
  permits: UploadPermits,
  peerPublicKey: string,
): Promise<void> {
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
