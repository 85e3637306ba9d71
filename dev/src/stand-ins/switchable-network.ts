import type { NetworkMonitor, NetworkState } from '@tuckloft/core/ports/network-monitor';

const NETWORK_STATES = {
  wifi: { isConnected: true, isCellular: false },
  cellular: { isConnected: true, isCellular: true },
  offline: { isConnected: false, isCellular: false },
} satisfies Record<string, NetworkState>;

export type NetworkKind = keyof typeof NETWORK_STATES;

export interface SwitchableNetwork extends NetworkMonitor {
  switchNetwork(kind: NetworkKind): void;
}

export function createSwitchableNetwork(initialKind: NetworkKind = 'wifi'): SwitchableNetwork {
  const listeners = new Set<(state: NetworkState) => void>();
  let state: NetworkState = NETWORK_STATES[initialKind];
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    switchNetwork(kind) {
      state = NETWORK_STATES[kind];
      for (const listener of listeners) listener(state);
    },
  };
}
