import type { NodeHealth } from '@tuckloft/core/contract/models/node-status';

export const GOOD_NODE_HEALTH: NodeHealth = {
  disk: 'ok',
  lastScrubAt: null,
  isScrubbing: false,
  damagedFileCount: 0,
  indexing: null,
  mirror: null,
};
