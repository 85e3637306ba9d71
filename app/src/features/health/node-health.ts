import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatCount } from '@tuckloft/core/format/format-count';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import { formatRelativeTime } from '../../format/format-date';

/** A mirror that sleeps overnight is normal, so a shorter lag raises no warning. */
const MAX_COPY_LAG_MS = DAY_MS;

type NodeCondition = Pick<StorageNode, 'name' | 'health' | 'isReadOnly' | 'mirrorNodeId'>;

export interface HealthProblem {
  kind: 'readOnly' | 'disk' | 'filesMissing' | 'damage' | 'heldDeletions' | 'copyBehind';
  tone: 'info' | 'warning' | 'danger';
  title: string;
  message: string;
}

/** The node's last report may still describe a second copy that was stopped while it was offline. */
export function getMirrorStatus({ mirrorNodeId, health }: NodeCondition) {
  return mirrorNodeId === null ? null : health.mirror;
}

function findDiskProblem({ name, health }: NodeCondition): HealthProblem | null {
  switch (health.disk) {
    case 'ok':
      return null;
    case 'missing':
      return {
        kind: 'disk',
        tone: 'danger',
        title: 'Disk missing',
        message: `Connect it to ${name} again. Nothing is stored or deleted until then.`,
      };
    case 'filesMissing':
      return {
        kind: 'filesMissing',
        tone: 'danger',
        title: 'Files are missing',
        message: 'Many files are gone from the disk, or cannot be read.',
      };
    case 'full':
      return {
        kind: 'disk',
        tone: 'danger',
        title: 'Disk full',
        message: 'Uploads and backups wait. Delete some files and empty the trash.',
      };
    case 'nearlyFull':
      return {
        kind: 'disk',
        tone: 'warning',
        title: 'Disk nearly full',
        message: 'Empty the trash, or move to a larger disk.',
      };
  }
}

function listCopyProblems(node: NodeCondition, nowMs: number): HealthProblem[] {
  const status = getMirrorStatus(node);
  if (!status) return [];
  const problems: HealthProblem[] = [];
  if (status.heldDeletionCount > 0) {
    problems.push({
      kind: 'heldDeletions',
      tone: 'warning',
      title: `${formatCount(status.heldDeletionCount, 'file')} deleted or lost`,
      message: 'Still kept in the second copy.',
    });
  }
  const lagMs = status.lastSyncedAt ? nowMs - Date.parse(status.lastSyncedAt) : Infinity;
  if (status.error && lagMs > MAX_COPY_LAG_MS) {
    const title = 'Second copy is behind';
    problems.push({ kind: 'copyBehind', tone: 'warning', title, message: status.error });
  }
  return problems;
}

/** Most serious first. */
export function listHealthProblems(node: NodeCondition, nowMs: number): HealthProblem[] {
  if (node.isReadOnly) {
    const message =
      'Another device has taken over. The files on this disk are untouched. To use it again, remove it and pair it again.';
    return [{ kind: 'readOnly', tone: 'info', title: 'Read-only', message }];
  }
  const diskProblem = findDiskProblem(node);
  const problems = diskProblem ? [diskProblem] : [];
  if (node.health.disk === 'missing') return problems;
  if (node.health.damagedFileCount > 0) {
    problems.push({
      kind: 'damage',
      tone: 'danger',
      title: formatCount(node.health.damagedFileCount, 'damaged file'),
      message: 'The disk may be failing.',
    });
  }
  return [...problems, ...listCopyProblems(node, nowMs)].sort(
    (left, right) => Number(right.tone === 'danger') - Number(left.tone === 'danger'),
  );
}

/** A second copy counts once it has been complete, except while an error keeps files out of it. */
export function countCopies(node: NodeCondition): 1 | 2 {
  const status = getMirrorStatus(node);
  if (!status?.lastSyncedAt) return 1;
  return status.error && status.pendingFileCount > 0 ? 1 : 2;
}

export function describeSecondCopy(node: NodeCondition, nowMs: number): string {
  if (node.mirrorNodeId === null) return 'No second copy';
  const status = getMirrorStatus(node);
  if (status?.pendingFileCount)
    return `${formatCount(status.pendingFileCount, 'file')} left to copy`;
  if (!status?.lastSyncedAt) return 'Waiting to start';
  return `Last updated ${formatRelativeTime(status.lastSyncedAt, nowMs)}`;
}

export function describeLastCheck({ health }: NodeCondition, nowMs: number): string {
  if (health.isScrubbing) return `Checking, ${health.scrubPercent ?? 0}%`;
  if (!health.lastScrubAt) return 'Not checked yet';
  return `Checked ${formatRelativeTime(health.lastScrubAt, nowMs)}`;
}

/** "2 copies · Checked 3 days ago" */
export function summarizeHealth(node: NodeCondition, nowMs: number): string {
  const copies = formatCount(countCopies(node), 'copy', 'copies');
  const hasCheck = node.health.isScrubbing || node.health.lastScrubAt !== null;
  return hasCheck ? `${copies} · ${describeLastCheck(node, nowMs)}` : copies;
}
