import { GALLERY_SOURCE_ID } from '@tuckloft/core/backup/backup-plan';
import { sumCounts, type BackupState, type WaitReason } from '@tuckloft/core/backup/backup-state';
import type { PassProgress } from '@tuckloft/core/backup/pass-progress';
import { fromErrorBody, hasErrorCode } from '@tuckloft/core/contract/errors';
import { formatCount, formatNumber } from '@tuckloft/core/format/format-count';
import { formatDuration } from '@tuckloft/core/format/format-duration';
import { isReadable } from '@tuckloft/core/ports/backup-source';
import { isConnectivityError } from '@tuckloft/core/transfers/retries';

export interface BackupSummary {
  icon: 'backup' | 'verified' | 'wifi' | 'offline' | 'warning' | 'clock';
  color: 'accent' | 'good' | 'warning' | 'muted';
  title: string;
  /** For the top of the Timeline. */
  shortTitle: string;
  detail: string;
}

const NEEDS_ATTENTION = { icon: 'warning', color: 'warning' } as const;

/** Says what backup is doing, or why it is not. It never claims more than the node has confirmed. */
export function describeBackup(state: BackupState, nodeName: string): BackupSummary {
  const { settings, sources, progress, waitReason, isRunning } = state;
  const { pending, failed, verified, uploaded } = sumCounts(state.counts);
  if (progress) return describeProgress(progress);
  if (waitReason && (pending > 0 || !isConnectivityWait(waitReason)))
    return describeWait(waitReason, nodeName);
  if (isRunning && (pending > 0 || Object.keys(sources).length === 0)) {
    return {
      icon: 'backup',
      color: 'accent',
      title: 'Getting ready',
      shortTitle: 'Checking',
      detail: `Checking what ${nodeName} still needs.`,
    };
  }
  if (!settings.enabled) {
    const isCaughtUp = verified > 0 && pending + failed === 0;
    return {
      icon: 'backup',
      color: 'muted',
      title: isCaughtUp ? `${formatCount(verified + uploaded, 'item')} backed up` : 'Backup is off',
      shortTitle: 'Backup off',
      detail: isCaughtUp
        ? 'Turn on automatic backup to keep new ones safe too.'
        : `Turn it on to keep your originals safe on ${nodeName}.`,
    };
  }
  const accessProblem = describeAccessProblem(sources);
  if (accessProblem) return accessProblem;
  if (failed > 0) {
    return {
      ...NEEDS_ATTENTION,
      title: `${formatCount(failed, 'item')} not backed up`,
      shortTitle: `${formatNumber(failed)} failed`,
      detail: 'Tuckloft keeps trying. The reasons are listed below.',
    };
  }
  if (pending > 0) {
    return {
      icon: 'clock',
      color: 'muted',
      title: `${formatCount(pending, 'item')} to back up`,
      shortTitle: `${formatNumber(pending)} left`,
      detail: 'Backup starts in a moment.',
    };
  }
  if (verified + uploaded === 0) {
    return {
      icon: 'backup',
      color: 'muted',
      title: 'Nothing new to back up',
      shortTitle: 'Backup on',
      detail: `New items go to ${nodeName} as they appear.`,
    };
  }
  return {
    icon: 'verified',
    color: 'good',
    title: 'Backup is up to date',
    shortTitle: 'Backed up',
    detail: `${nodeName} has checked every copy.`,
  };
}

/** With nothing to send, being out of reach is no problem worth showing. */
function isConnectivityWait(reason: WaitReason): boolean {
  return reason.kind === 'error'
    ? isConnectivityError(fromErrorBody(reason.error))
    : reason.kind !== 'noTarget';
}

function describeProgress({ doneCount, totalCount, remainingMs }: PassProgress): BackupSummary {
  const remainingTime = remainingMs === null ? '' : ` · about ${formatDuration(remainingMs)} left`;
  return {
    icon: 'backup',
    color: 'accent',
    title: 'Backing up',
    shortTitle: `${formatNumber(totalCount - doneCount)} left`,
    detail: `${formatNumber(doneCount)} of ${formatNumber(totalCount)}${remainingTime}`,
  };
}

function describeAccessProblem(sources: BackupState['sources']): BackupSummary | null {
  const [sourceId] =
    Object.entries(sources).find(
      ([, status]) => status.isUnreadable || !isReadable(status.permission),
    ) ?? [];
  if (!sourceId) return null;
  return sourceId === GALLERY_SOURCE_ID
    ? {
        ...NEEDS_ATTENTION,
        title: 'Photos cannot be read',
        shortTitle: 'No access',
        detail: 'New photos are not being backed up.',
      }
    : {
        ...NEEDS_ATTENTION,
        title: 'A folder cannot be read',
        shortTitle: 'No access',
        detail: 'Choose the folder below to allow access again.',
      };
}

function describeWait(reason: WaitReason, nodeName: string): BackupSummary {
  switch (reason.kind) {
    case 'noTarget':
      return {
        ...NEEDS_ATTENTION,
        title: 'Choose where to back up',
        shortTitle: 'Stopped',
        detail: 'The earlier device or space is no longer available to you.',
      };
    case 'network':
      return {
        icon: 'offline',
        color: 'muted',
        title: 'Waiting for a connection',
        shortTitle: 'Waiting',
        detail: 'Backup continues when you are back online.',
      };
    case 'wifi':
      return {
        icon: 'wifi',
        color: 'muted',
        title: 'Waiting for Wi-Fi',
        shortTitle: 'Needs Wi-Fi',
        detail: 'To use mobile data instead, turn off Wi-Fi only.',
      };
    case 'error': {
      const error = fromErrorBody(reason.error);
      if (isConnectivityError(error)) {
        return {
          icon: 'offline',
          color: 'warning',
          title: `Waiting for ${nodeName}`,
          shortTitle: 'Waiting',
          detail: 'Check that it is switched on and connected.',
        };
      }
      const advice = hasErrorCode(error, 'quota_reached', 'disk_full')
        ? `Make room on ${nodeName} to continue.`
        : 'Tuckloft keeps trying.';
      return {
        ...NEEDS_ATTENTION,
        title: 'Backup has stopped',
        shortTitle: 'Stopped',
        detail: `${error.message}. ${advice}`,
      };
    }
  }
}
