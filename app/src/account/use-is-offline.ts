import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAccount } from './use-account';

/** True without a network, and while the hub is unreachable or slow. */
export function useIsOffline(): boolean {
  const { nodes, networkMonitor } = useAccount();
  const isHubReachable = useStore(nodes.store, (state) => state.isHubReachable);
  const isConnected = useSyncExternalStore(
    networkMonitor.subscribe,
    () => networkMonitor.getState().isConnected,
  );
  return !isConnected || !isHubReachable;
}
