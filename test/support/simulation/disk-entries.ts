import { joinPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import type { MemoryDirectory } from '@tuckloft/dev/stand-ins/memory-tree';
import { METADATA_DIRECTORY } from '@tuckloft/vault/storage/layout';

const HISTORY_PATH_PATTERN = /^\/\.tuckloft\/spaces\/[^/]+\/(trash|versions)\/([^/.]+)/;

export interface StoredEntry {
  diskPath: string;
  area: 'live' | 'trash' | 'versions';
  /** The id of the deleted or replaced entry. Absent for a live one. */
  historyId?: string;
  /** Null for a directory. */
  text: string | null;
}

/** Lists the users' files and folders on a disk, with the trash and versions. It uses no index. */
export function listDiskEntries(directory: MemoryDirectory, path = ROOT_PATH): StoredEntry[] {
  return [...directory.children].flatMap(([name, node]) => {
    const diskPath = joinPath(path, name);
    const descendants = node.kind === 'directory' ? listDiskEntries(node, diskPath) : [];
    const [, area = 'live', historyId] = HISTORY_PATH_PATTERN.exec(diskPath) ?? [];
    if (!historyId && diskPath.startsWith(METADATA_DIRECTORY)) return descendants;
    const text =
      node.kind === 'file' ? Buffer.from(node.buffer.subarray(0, node.sizeBytes)).toString() : null;
    return [{ diskPath, area: area as StoredEntry['area'], historyId, text }, ...descendants];
  });
}
