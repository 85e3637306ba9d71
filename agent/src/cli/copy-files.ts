import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { runConcurrently } from '@tuckloft/core/async/run-concurrently';
import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatCount, formatNumber } from '@tuckloft/core/format/format-count';
import type { Clock } from '@tuckloft/core/ports/clock';
import {
  isConnectivityError,
  isRetryableError,
  runWithRetries,
} from '@tuckloft/core/transfers/retries';
import { UPLOAD_WINDOW_SIZE } from '@tuckloft/core/transfers/upload';
import { describeError } from '../disk/system-errors';
import { startProgressBar } from './progress-bar';
import { toTerminalText } from './terminal-text';

/** Half of these are refilled at a time, which keeps a whole window in flight. */
const MAX_RUNNING_TASKS = 2 * UPLOAD_WINDOW_SIZE;
const TASKS_PER_TURN = 64;

export interface CopyOutcome {
  /** Absent for a directory, which the summary does not count. */
  state?: 'copied' | 'skipped';
  /** Set when the name was taken by other content, and the copy got this one. */
  newName?: string;
}

export interface CopyHooks {
  setDoneBytes(doneBytes: number): void;
  resetRetries(): void;
}

export interface CopyTask {
  /** The path to name in messages. */
  label: string;
  sizeBytes: number;
  /** Makes one attempt. */
  run(hooks: CopyHooks): Promise<CopyOutcome>;
}

interface CopyJob {
  /** Taken as needed, so that memory does not grow with their count. */
  tasks: Iterable<CopyTask> | AsyncIterable<CopyTask>;
  /** Called only when a progress bar is drawn. */
  countTotalBytes(): Promise<number>;
}

/** True when every remaining file would fail in the same way. */
function isFatalError(error: unknown): boolean {
  return (
    isConnectivityError(error) ||
    hasErrorCode(
      error,
      'unauthorized',
      'access_removed',
      'read_only',
      'key_mismatch',
      'disk_missing',
    )
  );
}

/** The link sends between turns, so the node works on the first tasks while later ones start. */
async function* throttleTasks(tasks: CopyJob['tasks']): AsyncGenerator<CopyTask> {
  let taskCount = 0;
  for await (const task of tasks) {
    yield task;
    if (++taskCount % TASKS_PER_TURN === 0) await yieldToEventLoop();
  }
}

/** One line per distinct cause. */
function describeFailures(labelsByMessage: Map<string, string[]>): Error[] {
  return [...labelsByMessage].map(([message, [label = '', ...otherLabels]]) => {
    const others = otherLabels.length > 0 ? ` and ${formatNumber(otherLabels.length)} more` : '';
    return new Error(message.startsWith(`${label}:`) ? message : `${label}${others}: ${message}`);
  });
}

/** Runs the tasks with retries and a progress bar, prints a summary, and rejects if any failed. */
export async function copyFiles({ tasks, countTotalBytes }: CopyJob, clock: Clock): Promise<void> {
  const totalBytes = process.stderr.isTTY ? await countTotalBytes() : 0;
  const progressBar = startProgressBar();
  const counts = { copied: 0, skipped: 0 };
  const notices: string[] = [];
  const labelsByMessage = new Map<string, string[]>();
  let doneBytes = 0;
  let copiedBytes = 0;

  async function runTask({ label, sizeBytes, run }: CopyTask): Promise<void> {
    let taskDoneBytes = 0;
    function setDoneBytes(byteCount: number): void {
      doneBytes += byteCount - taskDoneBytes;
      taskDoneBytes = byteCount;
      progressBar.setProgress({ doneBytes, totalBytes });
    }
    try {
      const { state, newName } = await runWithRetries(
        (resetRetries) => run({ setDoneBytes, resetRetries }),
        {
          clock,
          // A person is waiting, and an unwritable disk rarely recovers within a minute.
          shouldRetry: (error) => isRetryableError(error) && !hasErrorCode(error, 'disk_error'),
        },
      );
      if (state) counts[state] += 1;
      if (state === 'copied') copiedBytes += sizeBytes;
      if (newName)
        notices.push(`${label}: a different file has that name, so the copy is "${newName}"`);
    } catch (error) {
      if (isFatalError(error)) throw error;
      const labels = labelsByMessage.get(describeError(error)) ?? [];
      labels.push(label);
      labelsByMessage.set(describeError(error), labels);
    }
    setDoneBytes(sizeBytes);
  }

  await runConcurrently(throttleTasks(tasks), MAX_RUNNING_TASKS, runTask).finally(progressBar.stop);
  for (const notice of notices) console.log(toTerminalText(notice));
  const skipped =
    counts.skipped > 0 ? `, skipped ${formatNumber(counts.skipped)} already there` : '';
  if (labelsByMessage.size === 0 || counts.copied > 0) {
    console.log(
      `Copied ${formatCount(counts.copied, 'file')} (${formatBytes(copiedBytes)})${skipped}`,
    );
  }
  if (labelsByMessage.size > 0) throw new AggregateError(describeFailures(labelsByMessage));
}
