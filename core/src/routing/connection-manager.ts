import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { TuckloftError } from '../contract/errors';
import { nodeRoutes, type NodeRouteName } from '../contract/node-routes';
import { rejectOnAbort } from '../async/cancellation';
import type {
  LinkMode,
  NodeCallOptions,
  NodeConnection,
  NodeStream,
} from '../link/node-connection';
import type { NetworkMonitor } from '../ports/network-monitor';
import type { SecureStore } from '../ports/secure-store';
import { collectBytes } from '../streams/byte-stream';
import type { AttemptParts } from './attempt-route';
import type { ConnectionsState } from './connection-state';
import { createKnownNodes } from './known-nodes';
import { createNodeRouter, type ActiveRoute, type NodeRouter } from './node-router';

export interface ConnectionManagerParts extends AttemptParts {
  /** Holds each node's pinned key and last addresses. */
  secureStore: SecureStore;
  networkMonitor: NetworkMonitor;
}

export interface ConnectionManager {
  store: StoreApi<ConnectionsState>;
  /** The connection dials on demand, and again after a loss. It never repeats a request. */
  getConnection(nodeId: string): NodeConnection;
  /** Dials now, unless a link is open. */
  connect(nodeId: string): Promise<LinkMode>;
  /** Pins a key that was read from the node's QR code. Throws `key_mismatch` if another is pinned. */
  pinKey(nodeId: string, publicKey: string): Promise<void>;
  disconnect(nodeId: string): void;
  close(): void;
}

export function createConnectionManager(parts: ConnectionManagerParts): ConnectionManager {
  const store = createStore<ConnectionsState>(() => ({ statuses: {} }));
  const knownNodes = createKnownNodes(parts.secureStore);
  const routers = new Map<string, NodeRouter>();
  let isClosed = false;
  const unsubscribe = parts.networkMonitor.subscribe(() => {
    for (const router of routers.values()) router.handleNetworkChange();
  });

  function getRoute(nodeId: string): Promise<ActiveRoute> {
    if (isClosed) return Promise.reject(new TuckloftError('connection_lost'));
    const router =
      routers.get(nodeId) ??
      createNodeRouter({ ...parts, knownNodes }, nodeId, (status) => {
        store.setState(({ statuses }) => ({ statuses: { ...statuses, [nodeId]: status } }));
      });
    routers.set(nodeId, router);
    return router.getRoute();
  }

  return {
    store,
    getConnection: (nodeId) => createNodeConnection(() => getRoute(nodeId)),
    connect: async (nodeId) => (await getRoute(nodeId)).mode,
    pinKey: (nodeId, publicKey) => knownNodes.saveNode(nodeId, publicKey),
    disconnect: (nodeId) => routers.get(nodeId)?.disconnect(),
    close() {
      isClosed = true;
      unsubscribe();
      for (const router of routers.values()) router.disconnect();
    },
  };
}

function createNodeConnection(getRoute: () => Promise<ActiveRoute>): NodeConnection {
  async function openStream<Name extends NodeRouteName>(
    name: Name,
    input: unknown,
    options: NodeCallOptions = {},
  ): Promise<NodeStream<Name>> {
    const route = await rejectOnAbort(getRoute(), options.signal);
    const { output, body } = await route.link.sendRequest(name, input, options);
    const outputSchema: z.ZodType = nodeRoutes[name].output;
    const result = outputSchema.safeParse(output);
    if (!result.success) {
      await body[Symbol.asyncIterator]().return?.();
      throw new TuckloftError('unsupported', 'The storage device gave an unexpected answer', {
        cause: result.error,
      });
    }
    return {
      output: result.data as NodeStream<Name>['output'],
      body,
      mode: route.mode,
      hasBetterRoute: () => route.isReplaced,
    };
  }

  return {
    openStream,
    async call(name, input, options) {
      const { output, body } = await openStream(name, input, options);
      await collectBytes(body, 0);
      return output;
    },
  };
}
