import { createDelayedCall } from '../async/delayed-call';
import type { NodeDirectory } from '../client/node-directory';
import type { Clock } from '../ports/clock';
import type { Logger } from '../ports/logger';
import type { ChangeFeed } from './change-feed';
import type { Synchronizer } from './sync-service';

const PUBLISH_DELAY_MS = 250;

/** Makes this device's own writes show in its listings, with or without the hub. */
export function createOwnWriteTracker(parts: {
  synchronizer: Synchronizer;
  nodes: NodeDirectory;
  changeFeed: ChangeFeed;
  clock: Clock;
  logger: Logger;
}) {
  const { synchronizer, nodes, changeFeed, clock, logger } = parts;
  const writtenSpaceIds = new Set<string>();
  const delayedPublish = createDelayedCall(clock, PUBLISH_DELAY_MS, publishWrites);

  function publishWrites(): void {
    changeFeed.publishChange({ spaceIds: [...writtenSpaceIds], events: [] });
    writtenSpaceIds.clear();
  }

  return {
    /** While the hub is down no event reports a write, so listeners are told directly. */
    onSpaceWritten(spaceId: string): void {
      const node = nodes.findSpace(spaceId)?.node;
      if (!node || nodes.isReachableThroughHub(node.id)) return;
      for (const { id } of node.spaces) writtenSpaceIds.add(id);
      delayedPublish.schedule();
    },
    async refreshListings(): Promise<void> {
      // In both cases listings come from the hub or the node, which already have the change.
      if (!nodes.store.getState().isHubReachable || synchronizer.store.getState().isCatchingUp)
        return;
      try {
        await synchronizer.pullEvents();
      } catch (err) {
        logger.debug({ err }, 'event pull after a file action failed; the sync loop repeats it');
      }
    },
    close: delayedPublish.cancel,
  };
}
