import { hasErrorCode } from '../contract/errors';
import type { HubRouteName } from '../contract/hub-routes';
import type { HubClient } from '../hub-client/hub-client';
import type { Clock } from '../ports/clock';

/** A hub that takes longer to answer a quick route counts as unreachable until it answers. */
export const SLOW_RESPONSE_MS = 4_000;
const QUICK_ROUTES: readonly HubRouteName[] = [
  'GET /nodes',
  'GET /account',
  'GET /spaces/:id/files',
];

export interface HubObserver {
  onReachabilityChange(isReachable: boolean): void;
  onTokenRefused(): void;
  onAccessRemoved(): void;
}

export function isHubOutage(error: unknown): boolean {
  return hasErrorCode(error, 'hub_unreachable', 'unavailable');
}

/** Reports what each response implies for the session as a whole. */
export function observeHubClient(hub: HubClient, clock: Clock, observer: HubObserver): HubClient {
  return {
    async call(name, input, options) {
      const cancelSlowTimer = QUICK_ROUTES.includes(name)
        ? clock.setTimeout(() => observer.onReachabilityChange(false), SLOW_RESPONSE_MS)
        : null;
      try {
        const output = await hub.call(name, input, options);
        observer.onReachabilityChange(true);
        return output;
      } catch (error) {
        if (!options?.signal?.aborted) observer.onReachabilityChange(!isHubOutage(error));
        if (hasErrorCode(error, 'unauthorized')) observer.onTokenRefused();
        if (hasErrorCode(error, 'access_removed')) observer.onAccessRemoved();
        throw error;
      } finally {
        cancelSlowTimer?.();
      }
    },
  };
}
