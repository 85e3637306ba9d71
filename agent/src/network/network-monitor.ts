import type { Clock } from '@tuckloft/core/ports/clock';
import type { NetworkMonitor, NetworkState } from '@tuckloft/core/ports/network-monitor';
import { listExternalAddresses } from './addresses';

const POLL_INTERVAL_MS = 2_000;
/** A timer that fires this late means that the computer was asleep. */
const SUSPEND_THRESHOLD_MS = 10_000;
/** A computer can always reach a hub or node on loopback, and cannot tell a metered network. */
const NETWORK_STATE: NetworkState = { isConnected: true, isCellular: false };

/** Reports a change when the computer's addresses change, and when it wakes from sleep. */
export function createNodeNetworkMonitor(clock: Clock): NetworkMonitor {
  return {
    getState: () => NETWORK_STATE,
    subscribe(listener) {
      let cancelTimer = schedulePoll(listExternalAddresses().join());

      function schedulePoll(previousAddresses: string) {
        const scheduledAt = clock.now();
        return clock.setTimeout(() => {
          const addresses = listExternalAddresses().join();
          const wasSuspended = clock.now() - scheduledAt > SUSPEND_THRESHOLD_MS;
          cancelTimer = schedulePoll(addresses);
          if (wasSuspended || addresses !== previousAddresses) listener(NETWORK_STATE);
        }, POLL_INTERVAL_MS);
      }

      return () => cancelTimer();
    },
  };
}
