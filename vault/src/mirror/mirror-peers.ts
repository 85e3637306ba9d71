import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { AccessList, PeerNode } from '@tuckloft/core/contract/models/access-list';
import type { NodeConnection } from '@tuckloft/core/link/node-connection';
import type { StorageServices } from '../storage-services';

export interface MirrorServices extends StorageServices {
  getPeerConnection(peer: PeerNode): Promise<NodeConnection>;
  /** A repair and a sync may request the same content, and must not write one file together. */
  activeFetchPaths: Set<string>;
}

export function isMirrorPeer(accessList: AccessList | null, peerPublicKey: string): boolean {
  const peers = accessList ? [accessList.mirrorTarget, ...accessList.mirrorSources] : [];
  return peers.some((peer) => peer?.publicKey === peerPublicKey);
}

/** The other node that holds a space: the source of a copy, or the mirror of a served space. */
export function findSpacePeer(
  { access, storage }: StorageServices,
  spaceId: string,
): PeerNode | null {
  const { accessList } = access.getState();
  if (storage.listServedSpaces().some(({ id }) => id === spaceId)) {
    return accessList?.mirrorTarget ?? null;
  }
  const source = storage.listCopiedSpaces().find(({ id }) => id === spaceId)?.source;
  return accessList?.mirrorSources.find(({ nodeId }) => nodeId === source?.nodeId) ?? null;
}

export function authorizeSpacePeer(
  services: StorageServices,
  peerPublicKey: string,
  spaceId: string,
): void {
  if (findSpacePeer(services, spaceId)?.publicKey !== peerPublicKey) {
    throw new TuckloftError('forbidden');
  }
  services.storage.requireOpen();
}

export function authorizeSource(
  { access, storage }: StorageServices,
  peerPublicKey: string,
): PeerNode {
  const sources = access.getState().accessList?.mirrorSources;
  const source = sources?.find(({ publicKey }) => publicKey === peerPublicKey);
  if (!source) throw new TuckloftError('forbidden');
  storage.requireOpen();
  return source;
}
