import { getParentPath, joinPath } from '@tuckloft/core/rules/paths';
import { collectBytes } from '@tuckloft/core/streams/byte-stream';
import type { Disk } from '@tuckloft/vault/disk/disk';
import {
  createDirectories,
  overwriteFile,
  readDiskFile,
  withOpenFile,
} from '@tuckloft/vault/disk/disk-files';

const OUTSIDE_MODIFIED_AT_MS = Date.UTC(2025, 0, 1);

export async function readDiskText(disk: Disk, path: string): Promise<string> {
  return Buffer.from(await collectBytes(readDiskFile(disk, path), Infinity)).toString();
}

/** Maps each path below `rootPath` to its text, or to null for a directory. */
export async function readDiskTree(
  disk: Disk,
  rootPath: string,
  path = '/',
): Promise<Record<string, string | null>> {
  const tree: Record<string, string | null> = {};
  for (const { name, kind } of await disk.listDirectory(rootPath + path)) {
    const childPath = joinPath(path, name);
    tree[childPath] = kind === 'file' ? await readDiskText(disk, rootPath + childPath) : null;
    if (kind === 'directory') Object.assign(tree, await readDiskTree(disk, rootPath, childPath));
  }
  return tree;
}

/** Writes as another program would. The default time is old, so the file counts as finished. */
export async function writeOutsideFile(
  disk: Disk,
  path: string,
  text: string,
  modifiedAtMs = OUTSIDE_MODIFIED_AT_MS,
): Promise<void> {
  await createDirectories(disk, getParentPath(path));
  await overwriteFile(disk, path, Buffer.from(text));
  await withOpenFile(disk, path, 'write', (file) => file.setModifiedTime(modifiedAtMs));
}

/** Inverts the first byte and keeps the size and time, as a failing disk does. */
export function flipFirstByte(disk: Disk, path: string): Promise<void> {
  return withOpenFile(disk, path, 'write', async (file) => {
    const { modifiedAtMs } = await file.stat();
    const firstByte = new Uint8Array(1);
    await file.read(firstByte, 0);
    await file.write([firstByte.map((byte) => ~byte)], 0);
    await file.setModifiedTime(modifiedAtMs);
  });
}
