import pLimit from 'p-limit';
import * as z from 'zod';
import { TuckloftError } from '../contract/errors';
import type { SecureStore } from '../ports/secure-store';

const knownNodeSchema = z.object({ publicKey: z.string(), directUrls: z.array(z.string()) });
export type KnownNode = z.infer<typeof knownNodeSchema>;

/** Each node's pinned key, and its last addresses for dialing while the hub is unreachable. */
export interface KnownNodes {
  getNode(nodeId: string): Promise<KnownNode | null>;
  /** Pins `publicKey` on first sight. Throws `key_mismatch` when another key is pinned. */
  saveNode(nodeId: string, publicKey: string, directUrls?: string[]): Promise<void>;
}

export function createKnownNodes(secureStore: SecureStore): KnownNodes {
  const runExclusive = pLimit(1);
  const getStoreKey = (nodeId: string) => `node.${nodeId}`;

  async function getNode(nodeId: string): Promise<KnownNode | null> {
    const serialized = await secureStore.getItem(getStoreKey(nodeId));
    return serialized === null ? null : knownNodeSchema.parse(JSON.parse(serialized));
  }

  return {
    getNode,
    saveNode: (nodeId, publicKey, directUrls) =>
      runExclusive(async () => {
        const saved = await getNode(nodeId);
        if (saved && saved.publicKey !== publicKey) throw new TuckloftError('key_mismatch');
        const node: KnownNode = { publicKey, directUrls: directUrls ?? saved?.directUrls ?? [] };
        const serialized = JSON.stringify(node);
        if (serialized === JSON.stringify(saved)) return;
        await secureStore.setItem(getStoreKey(nodeId), serialized);
      }),
  };
}
