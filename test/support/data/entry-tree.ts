import { randomUUID } from 'node:crypto';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { getCategory, getMimeType } from '@tuckloft/core/rules/categories';
import { getBaseName, getParentPath, ROOT_PATH } from '@tuckloft/core/rules/paths';

/** The entries of one space, as a node would publish them. */
export interface EntryTree {
  /** Parents come before their children. */
  listEntries(): FileEntry[];
  /** Also adds the missing parent folders. */
  addFile(path: string, fields?: Partial<FileEntry>): FileEntry;
  getEntry(path: string): FileEntry;
}

export function createEntryTree(spaceId: string, filePaths: string[] = []): EntryTree {
  const entriesByPath = new Map<string, FileEntry>();

  function ensureFolderId(path: string): string | null {
    if (path === ROOT_PATH) return null;
    return (
      entriesByPath.get(path) ??
      addFile(path, { isFolder: true, sizeBytes: 0, category: 'other', contentHash: '' })
    ).id;
  }

  function addFile(path: string, fields: Partial<FileEntry> = {}): FileEntry {
    const name = getBaseName(path);
    const entry: FileEntry = {
      id: randomUUID(),
      spaceId,
      parentId: ensureFolderId(getParentPath(path)),
      path,
      name,
      isFolder: false,
      sizeBytes: 1000,
      mimeType: getMimeType(name),
      category: getCategory(name),
      contentHash: 'a'.repeat(64),
      version: 1,
      modifiedAt: '2027-01-07T12:00:00.000Z',
      modifiedByDevice: 'Pixel 8',
      deleted: false,
      ...fields,
    };
    entriesByPath.set(path, entry);
    return entry;
  }

  for (const path of filePaths) addFile(path);
  return {
    listEntries: () => [...entriesByPath.values()],
    addFile,
    getEntry(path) {
      const entry = entriesByPath.get(path);
      if (!entry) throw new Error(`no entry at path ${path}`);
      return entry;
    },
  };
}
