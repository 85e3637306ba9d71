import type { NodePlatform, StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatCount, formatNumber } from '@tuckloft/core/format/format-count';
import { formatRecentTime, formatRelativeTime } from '../../format/format-date';

/** A shorter absence is usually a restart or a change of network. */
const OFFLINE_THRESHOLD_MS = 2 * 60_000;
const NEARLY_FULL_FRACTION = 0.9;

export const PLATFORM_LABELS: Record<NodePlatform, string> = {
  windows: 'Windows',
  macos: 'macOS',
  linux: 'Linux',
  android: 'Android',
  ios: 'iOS',
  nas: 'NAS',
};

type NodeStorage = Pick<StorageNode, 'usedBytes' | 'quotaBytes' | 'capacityBytes'>;

/** `isStale` means that `node` comes from the cache, because the hub does not answer. */
export function formatPresence(
  node: Pick<StorageNode, 'status' | 'lastSeenAt'>,
  { nowMs, isStale }: { nowMs: number; isStale: boolean },
): string {
  if (node.status === 'online') return isStale ? 'Last seen online' : 'Online';
  return nowMs - Date.parse(node.lastSeenAt) > OFFLINE_THRESHOLD_MS
    ? `Offline since ${formatRecentTime(node.lastSeenAt, nowMs)}`
    : `Last seen ${formatRelativeTime(node.lastSeenAt, nowMs)}`;
}

/** Other programs can fill the disk until it holds less than the quota. */
export function getStorageLimit(node: NodeStorage): number {
  return Math.min(node.quotaBytes ?? Infinity, node.capacityBytes);
}

export function isNearlyFull(node: NodeStorage): boolean {
  return node.usedBytes >= getStorageLimit(node) * NEARLY_FULL_FRACTION;
}

export function formatStorageUse(node: NodeStorage): string {
  return `${formatBytes(node.usedBytes)} of ${formatBytes(getStorageLimit(node))} used`;
}

export function formatIndexing(indexing: { doneCount: number; totalCount: number }): string {
  return `Indexing ${formatNumber(indexing.doneCount)} of ${formatCount(indexing.totalCount, 'file')}`;
}
