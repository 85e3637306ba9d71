import { DISK_BLOCK_BYTES } from '@tuckloft/core/rules/limits';
import { getParentPath, joinPath, ROOT_PATH, splitPath } from '@tuckloft/core/rules/paths';
import { collectBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { toString } from 'uint8arrays';
import { allocUnsafe } from 'uint8arrays/alloc';
import type * as z from 'zod';
import type { Disk, DiskFile, DiskStat } from './disk';

const MAX_JSON_FILE_BYTES = 64 * 1024 * 1024;

export interface ByteRange {
  offset: number;
  /** Absent for the rest of the file. */
  length?: number;
}

export function isSameStat(left: DiskStat, right: DiskStat | null): boolean {
  return (
    left.sizeBytes === right?.sizeBytes &&
    left.modifiedAtMs === right.modifiedAtMs &&
    left.inode === right.inode
  );
}

export async function withOpenFile<Result>(
  disk: Disk,
  path: string,
  mode: 'read' | 'write',
  operation: (file: DiskFile) => Promise<Result>,
): Promise<Result> {
  const file = await disk.openFile(path, mode);
  try {
    return await operation(file);
  } finally {
    await file.close();
  }
}

/** Streams the bytes from `startOffset` up to `endOffset`, or to the end of a shorter file. */
export async function* readBlocks(
  file: DiskFile,
  startOffset: number,
  endOffset: number,
): ByteStream {
  const allocateBlock = file.allocateBlock ?? allocUnsafe;
  for (let offset = startOffset; offset < endOffset;) {
    const buffer = allocateBlock(Math.min(DISK_BLOCK_BYTES, endOffset - offset));
    const byteCount = await file.read(buffer, offset);
    if (byteCount === 0) return;
    offset += byteCount;
    yield buffer.subarray(0, byteCount);
  }
}

export async function* readDiskFile(
  disk: Disk,
  path: string,
  { offset, length = Infinity }: ByteRange = { offset: 0 },
): ByteStream {
  const file = await disk.openFile(path, 'read');
  try {
    const { sizeBytes } = await file.stat();
    yield* readBlocks(file, offset, Math.min(sizeBytes, offset + length));
  } finally {
    await file.close();
  }
}

/** Returns null when the file is absent, or when a crash or damage left it invalid. */
export async function readJsonFile<Value>(
  disk: Disk,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  if (!(await disk.stat(path))) return null;
  const bytes = await collectBytes(readDiskFile(disk, path), MAX_JSON_FILE_BYTES);
  return parseJson(toString(bytes), schema);
}

/** Returns null when `text` is not JSON that matches `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Sets the content of a file and flushes it. A crash can leave the content incomplete. */
export function overwriteFile(disk: Disk, path: string, bytes: Uint8Array): Promise<void> {
  return withOpenFile(disk, path, 'write', async (file) => {
    await file.truncate(0);
    await file.write([bytes], 0);
    await file.flush();
  });
}

/** Writes a file so that a crash leaves its old or its new content. One writer per path at a time. */
export async function writeFileAtomically(
  disk: Disk,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  await overwriteFile(disk, temporaryPath, bytes);
  await disk.replaceFile(temporaryPath, path);
  await disk.flushDirectory(getParentPath(path));
}

/** Durably creates `relativePath` and its ancestors below `basePath`, which must exist. */
export async function createDirectories(
  disk: Disk,
  relativePath: string,
  basePath = ROOT_PATH,
): Promise<void> {
  let path = basePath;
  for (const name of splitPath(relativePath)) {
    await disk.createDirectory(joinPath(path, name));
    await disk.flushDirectory(path);
    path = joinPath(path, name);
  }
}

export async function removeTree(disk: Disk, path: string): Promise<void> {
  if ((await disk.stat(path))?.kind === 'directory') {
    const errors: unknown[] = [];
    for (const { name } of await disk.listDirectory(path)) {
      await removeTree(disk, joinPath(path, name)).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }
  await disk.remove(path);
}
