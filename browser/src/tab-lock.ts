import { createStore, type StoreApi } from 'zustand/vanilla';

const LOCK_NAME = 'active-tab';

type TabStatus = 'checking' | 'waiting' | 'active';

export interface TabLock {
  statusStore: StoreApi<TabStatus>;
  /** Asks the active tab to hand the lock over. */
  requestTakeover(): void;
}

/**
 * Lets one tab at a time open the databases and run the queue. A waiting tab takes over when the
 * active one closes. `closeApp` runs before this tab hands the lock over.
 */
export function acquireTabLock(closeApp: () => Promise<void>): TabLock {
  const statusStore = createStore<TabStatus>(() => 'checking');
  const channel = new BroadcastChannel(LOCK_NAME);
  let queuedRequest = new AbortController();

  function holdLock(): Promise<never> {
    statusStore.setState('active');
    return new Promise(() => {});
  }

  function queueForLock(): void {
    queuedRequest.abort();
    queuedRequest = new AbortController();
    const { signal } = queuedRequest;
    statusStore.setState('waiting');
    navigator.locks.request(LOCK_NAME, { signal }, holdLock).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  }

  channel.addEventListener('message', () => {
    // Unloading the page is the only way to close the file handles of SQLite's worker.
    if (statusStore.getState() === 'active') void closeApp().finally(() => location.reload());
    // Another waiting tab moves behind the one that asked.
    else if (statusStore.getState() === 'waiting') queueForLock();
  });

  void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) =>
    lock ? holdLock() : queueForLock(),
  );

  return { statusStore, requestTakeover: () => channel.postMessage('takeover') };
}
