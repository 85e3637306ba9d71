import { createBackgroundTask } from '@tuckloft/core/async/background-task';
import { DAY_MS, HOUR_MS } from '@tuckloft/core/rules/durations';
import { joinPath } from '@tuckloft/core/rules/paths';
import { encodeJsonLine } from '@tuckloft/core/streams/json-lines';
import * as z from 'zod';
import { readJsonFile, withOpenFile } from '../disk/disk-files';
import type { Reservation } from '../quota/quota';
import { STAGING_DIRECTORY } from '../storage/layout';
import { removeStagedTree } from '../storage/remove-staged-tree';
import type { StorageServices } from '../storage-services';
import type { UploadDestination } from './commit-upload';
import { createStagedFile, type StagedFile } from './staged-file';

/** How long an idle upload keeps its confirmed chunks. */
export const RESUMABLE_UPLOAD_LIFETIME_MS = 3 * DAY_MS;
/** How long an idle upload without a confirmed chunk keeps its quota. */
const EMPTY_UPLOAD_LIFETIME_MS = HOUR_MS;
const EXPIRY_INTERVAL_MS = 10 * 60_000;
const PROGRESS_SUFFIX = '.json';

/** Saved beside a staged file from its first confirmed chunk, so that it resumes after a restart. */
const progressSchema = z.object({
  key: z.string(),
  userId: z.string(),
  sizeBytes: z.int(),
  modifiedAt: z.string(),
  confirmedOffset: z.int(),
  lastActiveAtMs: z.number(),
});

export interface Upload {
  /** The sender's key and its `uploadId`, so that no other peer can name this upload. */
  key: string;
  userId: string;
  staged: StagedFile;
  reservation: Reservation;
  lastActiveAtMs: number;
  /** Null after a restart, until the sender asks for admission again. */
  admission: { destination: UploadDestination; authorize(): Promise<unknown> } | null;
  /** The running attempt. `finished` never rejects. One that has all its content needs no `abort`. */
  attempt: { abort?: () => void; finished: Promise<void> } | null;
}

/** The admitted uploads, and the staging directory that holds their bytes. */
export interface UploadRegistry {
  uploads: Map<string, Upload>;
  saveProgress(upload: Upload, confirmedOffset: number): Promise<void>;
  /** Releases the quota, and removes what is left of the upload on the disk. It never rejects. */
  removeUpload(upload: Upload, options?: { isPlaced: boolean }): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function getUploadKey(peerPublicKey: string, uploadId: string): string {
  return `${peerPublicKey}:${uploadId}`;
}

export async function stopAttempt(upload: Upload): Promise<void> {
  while (upload.attempt) {
    upload.attempt.abort?.();
    await upload.attempt.finished;
  }
}

export function createUploadRegistry(services: StorageServices): UploadRegistry {
  const { disk, quota, clock, logger } = services;
  const uploads = new Map<string, Upload>();

  const expiry = createBackgroundTask({
    ...services,
    name: 'upload expiry',
    retryDelayMs: EXPIRY_INTERVAL_MS,
    async run() {
      for (const upload of uploads.values()) {
        const lifetimeMs =
          upload.staged.confirmedOffset > 0
            ? RESUMABLE_UPLOAD_LIFETIME_MS
            : EMPTY_UPLOAD_LIFETIME_MS;
        if (!upload.attempt && clock.now() - upload.lastActiveAtMs >= lifetimeMs)
          await removeUpload(upload);
      }
      expiry.schedule(EXPIRY_INTERVAL_MS);
    },
  });

  async function removeUpload(upload: Upload, { isPlaced } = { isPlaced: false }): Promise<void> {
    const { path, isStarted, confirmedOffset } = upload.staged;
    if (uploads.get(upload.key) === upload) uploads.delete(upload.key);
    upload.reservation.release();
    try {
      if (confirmedOffset > 0) await disk.remove(path + PROGRESS_SUFFIX);
      if (isStarted && !isPlaced) await disk.remove(path);
    } catch (error) {
      logger.warn({ err: error }, 'staged file left until the next start-up');
    }
  }

  async function restoreUpload(path: string): Promise<boolean> {
    // An unreadable offset costs only that upload's confirmed chunks.
    const progress = await readJsonFile(disk, path + PROGRESS_SUFFIX, progressSchema).catch(
      () => null,
    );
    if (!progress || uploads.has(progress.key)) return false;
    const { key, userId, sizeBytes, modifiedAt, confirmedOffset, lastActiveAtMs } = progress;
    const reservation = quota.restoreReservation(userId, sizeBytes);
    reservation.setWrittenBytes(confirmedOffset);
    const staged = createStagedFile({ path, sizeBytes, modifiedAt }, confirmedOffset);
    uploads.set(key, {
      key,
      userId,
      staged,
      reservation,
      lastActiveAtMs,
      admission: null,
      attempt: null,
    });
    return true;
  }

  return {
    uploads,
    removeUpload,
    async saveProgress({ key, userId, staged, reservation }, confirmedOffset) {
      const { path, sizeBytes, modifiedAt } = staged;
      const progress = {
        key,
        userId,
        sizeBytes,
        modifiedAt,
        confirmedOffset,
        lastActiveAtMs: Math.round(clock.now()),
      };
      // The text never shrinks and fits one sector, so it is overwritten in place.
      await withOpenFile(disk, path + PROGRESS_SUFFIX, 'write', async (file) => {
        await file.write([encodeJsonLine(progress)], 0);
        await file.flush();
      });
      if (staged.confirmedOffset === 0) await disk.flushDirectory(STAGING_DIRECTORY);
      reservation.setWrittenBytes(confirmedOffset);
    },
    async start() {
      const entries = await disk.listDirectory(STAGING_DIRECTORY);
      const unusedPaths = new Set(entries.map(({ name }) => joinPath(STAGING_DIRECTORY, name)));
      for (const path of [...unusedPaths]) {
        if (!(await restoreUpload(path))) continue;
        unusedPaths.delete(path);
        unusedPaths.delete(path + PROGRESS_SUFFIX);
      }
      for (const path of unusedPaths) await removeStagedTree(services, path);
      expiry.start();
    },
    async stop() {
      await expiry.stop();
      const stoppedUploads = [...uploads.values()];
      uploads.clear();
      await Promise.all(stoppedUploads.map(stopAttempt));
      for (const { reservation } of stoppedUploads) reservation.release();
    },
  };
}
