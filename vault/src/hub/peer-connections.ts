import {
  createConnectionManager,
  type ConnectionManager,
} from '@tuckloft/core/routing/connection-manager';
import type { VaultContext } from '../vault-context';

/** Dials other nodes, with the control socket as the broker. */
export function createPeerConnections(context: VaultContext): ConnectionManager {
  return createConnectionManager({
    ...context,
    secureStore: context.stateStore,
    broker: {
      openSession: (input) => context.callHub('openSession', input),
      sendOffer: (input) => context.callHub('sendOffer', input),
    },
  });
}
