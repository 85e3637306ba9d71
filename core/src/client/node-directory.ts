import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { TuckloftError } from '../contract/errors';
import type { Space } from '../contract/models/space';
import { storageNodeSchema, type StorageNode } from '../contract/models/storage-node';
import { openSavedValue } from '../database/saved-value';
import type { HubClient } from '../hub-client/hub-client';
import type { SqlDatabase } from '../ports/sql-database';

const cacheSchema = z.object({
  nodes: z.array(storageNodeSchema),
  /** Nodes that left `nodes` because the grant was revoked. Show "Access removed", then dismiss. */
  revokedNodes: z.array(storageNodeSchema.pick({ id: true, name: true })),
});

export interface NodesState extends z.infer<typeof cacheSchema> {
  /** False until the hub has answered once on this device. */
  isLoaded: boolean;
  /** False while the hub is unreachable or slow; the app then shows the Offline banner. */
  isHubReachable: boolean;
}

export interface SpaceLocation {
  node: StorageNode;
  space: Space;
}

/** The account's nodes, cached in its database. The sync loop keeps them current. */
export interface NodeDirectory {
  store: StoreApi<NodesState>;
  /** Fetches the list. Await it after a claim, rename or removal, so that screens show the change. */
  refreshNodes(options?: { signal?: AbortSignal }): Promise<void>;
  /** True while the node's changes arrive as sync events. */
  isReachableThroughHub(nodeId: string): boolean;
  findSpace(spaceId: string): SpaceLocation | null;
  /** Like `findSpace`, but throws `access_removed`, or `hub_unreachable` before the first list. */
  getSpace(spaceId: string): SpaceLocation;
  dismissRevokedNodes(): Promise<void>;
}

export function createNodesStore(): StoreApi<NodesState> {
  return createStore<NodesState>(() => ({
    nodes: [],
    revokedNodes: [],
    isLoaded: false,
    isHubReachable: true,
  }));
}

export async function openNodeDirectory(parts: {
  store: StoreApi<NodesState>;
  hub: HubClient;
  database: SqlDatabase;
  /** Aborts when the account closes. */
  signal: AbortSignal;
}): Promise<NodeDirectory> {
  const { store, hub, database } = parts;
  const savedCache = await openSavedValue(database, 'nodes', cacheSchema);
  const initialCache = await savedCache.read();
  if (initialCache) store.setState({ ...initialCache, isLoaded: true });
  let requestCount = 0;
  let appliedRequestNumber = 0;

  async function updateCache(cache: z.infer<typeof cacheSchema>): Promise<void> {
    const { nodes, revokedNodes, isLoaded } = store.getState();
    if (isLoaded && JSON.stringify(cache) === JSON.stringify({ nodes, revokedNodes })) return;
    store.setState({ ...cache, isLoaded: true });
    await savedCache.write(cache);
  }

  function findSpace(spaceId: string): SpaceLocation | null {
    for (const node of store.getState().nodes) {
      const space = node.spaces.find(({ id }) => id === spaceId);
      if (space) return { node, space };
    }
    return null;
  }

  return {
    store,
    async refreshNodes({ signal = parts.signal } = {}) {
      const requestNumber = ++requestCount;
      const { nodes, revokedNodeIds } = await hub.call('GET /nodes', {}, { signal });
      if (requestNumber < appliedRequestNumber) return;
      appliedRequestNumber = requestNumber;
      const previous = store.getState();
      const revokedNodes = [...previous.revokedNodes, ...previous.nodes]
        .filter(({ id }) => revokedNodeIds.includes(id))
        .map(({ id, name }) => ({ id, name }));
      await updateCache({ nodes, revokedNodes });
    },
    isReachableThroughHub(nodeId) {
      const { isHubReachable, nodes } = store.getState();
      return isHubReachable && nodes.some(({ id, status }) => id === nodeId && status === 'online');
    },
    findSpace,
    getSpace(spaceId) {
      const location = findSpace(spaceId);
      if (!location)
        throw new TuckloftError(store.getState().isLoaded ? 'access_removed' : 'hub_unreachable');
      return location;
    },
    dismissRevokedNodes: () => updateCache({ nodes: store.getState().nodes, revokedNodes: [] }),
  };
}
