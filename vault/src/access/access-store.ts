import { accessListSchema, type AccessList } from '@tuckloft/core/contract/models/access-list';
import type { CancelTimer, Clock } from '@tuckloft/core/ports/clock';
import type { SecureStore } from '@tuckloft/core/ports/secure-store';
import { ACCESS_LEASE_MS } from '@tuckloft/core/rules/limits';
import { createStore, type StoreApi } from 'zustand/vanilla';

const ACCESS_LIST_STORE_KEY = 'access-list';

export interface AccessState {
  /** Null while the node is unclaimed. */
  accessList: AccessList | null;
  /** When the node sent the request that the hub last confirmed the list for. Null after expiry. */
  leaseStartedAtMs: number | null;
}

export interface AccessStore {
  store: StoreApi<AccessState>;
  /** Applies and saves `accessList`, unless it is older than the current one. Calls must not overlap. */
  saveAccessList(accessList: AccessList | null): Promise<void>;
  renewLease(startedAtMs: number): void;
  endLease(): void;
}

export async function loadAccessStore(parts: {
  stateStore: SecureStore;
  clock: Clock;
}): Promise<AccessStore> {
  const { stateStore, clock } = parts;
  let savedJson = (await stateStore.getItem(ACCESS_LIST_STORE_KEY)) ?? 'null';
  const store = createStore<AccessState>(() => ({
    accessList: accessListSchema.nullable().parse(JSON.parse(savedJson)),
    leaseStartedAtMs: null,
  }));
  let cancelLeaseTimer: CancelTimer | undefined;

  function endLease(): void {
    cancelLeaseTimer?.();
    store.setState({ leaseStartedAtMs: null });
  }

  return {
    store,
    endLease,
    async saveAccessList(accessList) {
      if (isOutdated(accessList, store.getState().accessList)) return;
      const json = JSON.stringify(accessList);
      // A revocation takes effect before the save, and so also when the save fails.
      if (json !== JSON.stringify(store.getState().accessList)) store.setState({ accessList });
      if (json !== savedJson) await stateStore.setItem(ACCESS_LIST_STORE_KEY, json);
      savedJson = json;
    },
    renewLease(startedAtMs) {
      cancelLeaseTimer?.();
      cancelLeaseTimer = clock.setTimeout(endLease, startedAtMs + ACCESS_LEASE_MS - clock.now());
      store.setState({ leaseStartedAtMs: startedAtMs });
    },
  };
}

function isOutdated(received: AccessList | null, current: AccessList | null): boolean {
  if (!received || !current) return false;
  return received.pairingId === current.pairingId && received.version < current.version;
}
