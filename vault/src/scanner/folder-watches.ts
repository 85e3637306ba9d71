import type { Folder } from '../catalog/transaction';
import type { Disk } from '../disk/disk';
import { getFolderKey, type FolderReference } from './folder-diff';

/** One watch per folder and none per file, so memory does not grow with the file count. */
export interface FolderWatches {
  /** Replaces the folder's watch, because its directory may have been moved or recreated. */
  watchFolder(folder: Folder): void;
  unwatchFolder(folder: FolderReference): void;
  unwatchAll(): void;
  /** True when the disk cannot watch, or the system ran out of watches. */
  hasUnwatchedFolders(): boolean;
}

export function createFolderWatches(
  disk: Disk,
  onChange: (folder: FolderReference) => void,
): FolderWatches {
  const unsubscribers = new Map<string, (() => void) | null>();
  return {
    watchFolder({ spaceId, id, diskPath }) {
      const reference = { spaceId, id };
      const unsubscribePrevious = unsubscribers.get(getFolderKey(reference));
      unsubscribers.set(
        getFolderKey(reference),
        disk.watchDirectory(diskPath, () => onChange(reference)),
      );
      unsubscribePrevious?.();
    },
    unwatchFolder(folder) {
      unsubscribers.get(getFolderKey(folder))?.();
      unsubscribers.delete(getFolderKey(folder));
    },
    unwatchAll() {
      for (const unsubscribe of unsubscribers.values()) unsubscribe?.();
      unsubscribers.clear();
    },
    hasUnwatchedFolders: () => [...unsubscribers.values()].includes(null),
  };
}
