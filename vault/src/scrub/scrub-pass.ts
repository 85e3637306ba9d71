import { throwIfAborted } from '@tuckloft/core/async/cancellation';
import { sleep } from '@tuckloft/core/ports/clock';
import { fromStoredFileRow, type StoredFileRow } from '../catalog/stored-file';
import type { StorageServices } from '../storage-services';
import { checkFile } from './check-file';

/** After this much work the pass saves its cursor and, at low priority, pauses. */
const SLICE_DURATION_MS = 1_000;
/** Pause per unit of work, which leaves the disk idle for three quarters of the time. */
const PAUSE_RATIO = 3;
const MAX_PAUSE_MS = 60_000;
const PAUSE_POLL_INTERVAL_MS = 1_000;

export interface ScrubPass {
  /** The id of the last file that was checked. Empty at the start. */
  cursor: string;
  signal: AbortSignal;
  isLowPriority(): boolean;
  isUploadActive(): boolean;
  saveProgress(cursor: string, percent: number): Promise<void>;
}

async function measureFiles({ database }: StorageServices, cursor: string) {
  const [sizes] = await database.queryRows<{ totalBytes: number; checkedBytes: number }>(
    'SELECT total(sizeBytes) AS totalBytes, total(sizeBytes * (id <= ?)) AS checkedBytes FROM files',
    [cursor],
  );
  if (!sizes) throw new Error('size query returned no row');
  return sizes;
}

async function pausePass({ clock }: StorageServices, pass: ScrubPass, durationMs: number) {
  const resumeAtMs = clock.now() + durationMs;
  while (pass.isLowPriority() && (clock.now() < resumeAtMs || pass.isUploadActive())) {
    throwIfAborted(pass.signal);
    await sleep(clock, PAUSE_POLL_INTERVAL_MS, pass.signal);
  }
}

/** Checks every live file after `pass.cursor`, in the node's own spaces and in its copies. */
export async function runScrubPass(services: StorageServices, pass: ScrubPass): Promise<void> {
  const { database, clock } = services;
  let { cursor } = pass;
  const sizes = await measureFiles(services, cursor);
  const getPercent = () =>
    Math.min(99, Math.floor((100 * sizes.checkedBytes) / Math.max(1, sizes.totalBytes)));

  for (;;) {
    await pass.saveProgress(cursor, getPercent());
    const startedAtMs = clock.now();
    do {
      throwIfAborted(pass.signal);
      const [row] = await database.queryRows<StoredFileRow>(
        'SELECT * FROM files WHERE id > ? AND NOT isFolder ORDER BY id LIMIT 1',
        [cursor],
      );
      if (!row) return;
      await checkFile(services, fromStoredFileRow(row), pass.signal);
      cursor = row.id;
      sizes.checkedBytes += row.sizeBytes;
    } while (clock.now() - startedAtMs < SLICE_DURATION_MS);
    // The bound keeps a computer's sleep during the slice from counting as work.
    await pausePass(
      services,
      pass,
      Math.min(MAX_PAUSE_MS, (clock.now() - startedAtMs) * PAUSE_RATIO),
    );
  }
}
