import { MAX_BATCH_SIZE } from '@tuckloft/core/rules/limits';
import type { Folder } from '../catalog/transaction';
import type { StorageServices } from '../storage-services';
import {
  diffFolder,
  getFolderKey,
  resolveFolder,
  type DiskChange,
  type FolderDiff,
  type FolderReference,
} from './folder-diff';
import { indexFiles } from './index-files';
import { indexFolderNames } from './index-folders';
import type { MissingEntries } from './missing-files';

/** A file that changed more recently than this may still be open for writing. */
const SETTLE_TIME_MS = 1_000;
const MAX_BATCH_BYTES = 256 * 1024 * 1024;

export interface ScanTarget extends FolderReference {
  isRecursive: boolean;
}

/** What a walk found. It names folders rather than new files, so its size follows the folder count. */
export interface ScanResult {
  changedFolders: FolderReference[];
  changedFileCount: number;
  missing: MissingEntries[];
}

export interface ScanOptions {
  signal: AbortSignal;
  /** Runs before each folder is listed, so that no later change goes unnoticed. */
  watchFolder(folder: Folder): void;
  reportProgress(doneCount: number, totalCount: number): void;
}

/** Lists `targets`, indexes the directories that are new, and descends into those too. */
export async function walkFolders(
  services: StorageServices,
  targets: ScanTarget[],
  options: ScanOptions,
): Promise<ScanResult> {
  const scanResult: ScanResult = { changedFolders: [], changedFileCount: 0, missing: [] };
  const visitedKeys = new Set<string>();
  // Recursive targets are taken first, so a visited folder never needs a deeper second visit.
  const stack = [...targets].sort(
    (left, right) => Number(left.isRecursive) - Number(right.isRecursive),
  );

  for (let target = stack.pop(); target && !options.signal.aborted; target = stack.pop()) {
    if (visitedKeys.has(getFolderKey(target))) continue;
    visitedKeys.add(getFolderKey(target));
    const folder = await resolveFolder(services, target);
    if (!folder) continue;
    options.watchFolder(folder);
    const firstDiff = await diffFolder(services, folder);
    const diff = firstDiff && (await applyNameChanges(services, firstDiff));
    if (!firstDiff || !diff) continue;

    const knownIds = new Set(target.isRecursive ? [] : firstDiff.subfolderIds);
    for (const id of diff.subfolderIds) {
      if (!knownIds.has(id)) stack.push({ spaceId: target.spaceId, id, isRecursive: true });
    }
    if (diff.changedFiles.length > 0) scanResult.changedFolders.push(target);
    scanResult.changedFileCount += diff.changedFiles.length;
    if (diff.missingIds.length > 0) {
      scanResult.missing.push({
        folder: target,
        isReadable: diff.isReadable,
        fileIds: diff.missingIds,
      });
    }
  }
  return scanResult;
}

async function applyNameChanges(
  services: StorageServices,
  diff: FolderDiff,
): Promise<FolderDiff | null> {
  if (diff.addedDirectories.length + diff.equivalentNameEntries.length === 0) return diff;
  await indexFolderNames(services, diff.folder);
  return diffFolder(services, diff.folder);
}

function splitByCountAndSize(changes: DiskChange[]): DiskChange[][] {
  const batches: DiskChange[][] = [];
  let batchBytes = Infinity;
  for (const change of changes) {
    if (batchBytes >= MAX_BATCH_BYTES || batches.at(-1)?.length === MAX_BATCH_SIZE) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1)?.push(change);
    batchBytes += change.entry.sizeBytes;
  }
  return batches;
}

/** Indexes the added and edited files of `scanResult`. Returns the folders whose files have not settled. */
export async function indexChangedFiles(
  services: StorageServices,
  { changedFolders, changedFileCount }: ScanResult,
  { signal, reportProgress }: ScanOptions,
): Promise<FolderReference[]> {
  const unsettledFolders: FolderReference[] = [];
  let doneCount = 0;
  for (const reference of changedFolders) {
    const folder = await resolveFolder(services, reference);
    const diff = folder && (await diffFolder(services, folder));
    if (!diff) continue;
    const nowMs = services.clock.now();
    const settledChanges = diff.changedFiles.filter(
      ({ entry }) => Math.abs(nowMs - entry.modifiedAtMs) >= SETTLE_TIME_MS,
    );
    if (settledChanges.length < diff.changedFiles.length) unsettledFolders.push(reference);

    for (const batch of splitByCountAndSize(settledChanges)) {
      if (signal.aborted) return unsettledFolders;
      reportProgress(doneCount, Math.max(changedFileCount, doneCount + batch.length));
      await indexFiles(services, diff.folder, batch, signal);
      doneCount += batch.length;
    }
  }
  return unsettledFolders;
}
