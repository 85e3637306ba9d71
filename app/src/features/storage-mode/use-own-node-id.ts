import { useSyncExternalStore } from 'react';
import { usePlatform } from '../../platform/use-platform';

const skipSubscription = () => () => {};

/** The id of the node that this installation runs or has run, or null. */
export function useOwnNodeId(): string | null {
  const store = usePlatform().storageMode?.store;
  return useSyncExternalStore(
    store?.subscribe ?? skipSubscription,
    () => store?.getState().settings.nodeId ?? null,
  );
}
