import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { splitIntoBatches } from '@tuckloft/core/async/split-into-batches';
import type { BackupSource, SourceAsset } from '@tuckloft/core/ports/backup-source';
import { getCategory } from '@tuckloft/core/rules/categories';
import { ROOT_PATH } from '@tuckloft/core/rules/paths';
import { sumSizeBytes } from '@tuckloft/core/rules/total-size';
import { createFileSource } from '../cli/local/file-source';
import { ignoreMissingPath } from '../disk/system-errors';
import { walkSource } from '../cli/local/walk-source';

const PAGE_SIZE = 1_000;

export interface DirectoryGallery {
  /** Its asset ids are absolute paths. */
  source: BackupSource;
  totalBytes: number;
  /** Entries that are not regular photo or video files. */
  skippedCount: number;
  /** Why some directories or entries could not be listed. */
  listingErrors: unknown[];
}

/** Presents the photos and videos below `directory`, such as a memory card, as a gallery. */
export function openDirectoryGallery(directory: string): DirectoryGallery {
  const entries = walkSource(directory, ROOT_PATH);
  const mediaFiles = entries
    .filter((entry) => entry.kind === 'file')
    .filter(({ localPath }) => isMediaName(basename(localPath)));
  const mediaPaths = mediaFiles.map(({ localPath }) => localPath);
  return {
    source: {
      getPermission: async () => 'granted',
      requestPermission: async () => {},
      async *listAssets() {
        for (const paths of splitIntoBatches(mediaPaths, PAGE_SIZE)) {
          yield (await Promise.all(paths.map(readAsset))).filter((asset) => asset !== null);
        }
      },
      getRevision: async (path) => (await readAsset(path))?.revision ?? null,
      openAsset: async ({ id, name }) => ({
        parts: [{ name, source: createFileSource(id) }],
        limitation: null,
        close: async () => {},
      }),
      deleter: null,
    },
    totalBytes: sumSizeBytes(mediaFiles),
    skippedCount:
      entries.filter(({ kind }) => kind === 'file' || kind === 'special').length -
      mediaPaths.length,
    listingErrors: entries.flatMap((entry) => (entry.kind === 'unreadable' ? [entry.error] : [])),
  };
}

function isMediaName(name: string): boolean {
  // macOS writes a `._` metadata file beside each file on a memory card.
  return !name.startsWith('._') && ['image', 'video'].includes(getCategory(name));
}

async function readAsset(path: string): Promise<SourceAsset | null> {
  const stats = await ignoreMissingPath(stat(path));
  if (!stats) return null;
  const name = basename(path);
  return {
    id: path,
    name,
    type: getCategory(name) === 'video' ? 'video' : 'photo',
    createdAtMs: Math.round(stats.mtimeMs),
    // The change time catches an edit that keeps the size and restores the modification time.
    revision: `${stats.size}:${stats.mtimeMs}:${stats.ctimeMs}`,
  };
}
