import { joinPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import type { MemoryDirectory } from '@tuckloft/dev/stand-ins/memory-tree';
import { COPIES_DIRECTORY, METADATA_DIRECTORY } from '@tuckloft/vault/storage/layout';

const HISTORY_PATH_PATTERN = /^\/\.tuckloft\/spaces\/[^/]+\/(trash|versions)\/([^/.]+)/;

export interface StoredEntry {
  diskPath: string;
  area: 'live' | 'copy' | 'trash' | 'versions';
  /** The id of the deleted or replaced entry. Absent outside the trash and versions. */
  historyId?: string;
  /** Null for a directory. */
  text: string | null;
}

/** Lists the users' files and folders on a disk, with the trash and versions. It uses no index. */
export function listDiskEntries(directory: MemoryDirectory, path = ROOT_PATH): StoredEntry[] {
  return [...directory.children].flatMap(([name, node]) => {
    const diskPath = joinPath(path, name);
    const descendants = node.kind === 'directory' ? listDiskEntries(node, diskPath) : [];
    const listedArea = diskPath.startsWith(COPIES_DIRECTORY) ? 'copy' : 'live';
    const [, area = listedArea, historyId] = HISTORY_PATH_PATTERN.exec(diskPath) ?? [];
    if (!historyId && diskPath.startsWith(METADATA_DIRECTORY)) return descendants;
    const text =
      node.kind === 'file' ? Buffer.from(node.buffer.subarray(0, node.sizeBytes)).toString() : null;
    return [{ diskPath, area: area as StoredEntry['area'], historyId, text }, ...descendants];
  });
}
