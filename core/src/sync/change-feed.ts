import type { SyncEvent } from '../contract/models/sync-event';

export interface ListingChange {
  /** Spaces whose listings should be read again. */
  spaceIds: string[];
  /** Empty when the change has no events: a snapshot page, a dropped space, a write with the hub down. */
  events: SyncEvent[];
}

export interface ChangeFeed {
  publishChange(change: ListingChange): void;
  subscribeToChanges(listener: (change: ListingChange) => void): () => void;
}

export function createChangeFeed(): ChangeFeed {
  const listeners = new Set<(change: ListingChange) => void>();
  return {
    publishChange(change) {
      if (change.spaceIds.length === 0) return;
      for (const listener of listeners) listener(change);
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
