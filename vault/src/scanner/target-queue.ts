import { getFolderKey, type FolderReference } from './folder-diff';
import type { ScanTarget } from './scan-pass';

/** The folders that the next scan lists. A recursive target replaces a non-recursive one. */
export function createTargetQueue() {
  const targetsByKey = new Map<string, ScanTarget>();
  return {
    addTarget({ spaceId, id }: FolderReference, isRecursive: boolean): void {
      const key = getFolderKey({ spaceId, id });
      if (isRecursive || !targetsByKey.has(key)) {
        targetsByKey.set(key, { spaceId, id, isRecursive });
      }
    },
    takeTargets(): ScanTarget[] {
      const targets = [...targetsByKey.values()];
      targetsByKey.clear();
      return targets;
    },
    clearTargets: () => targetsByKey.clear(),
  };
}
