import fs, { type BigIntStats } from 'node:fs';
import { promisify } from 'node:util';
import type { DiskFile, DiskStat } from '@tuckloft/vault/disk/disk';
import { allocateTransient, consumeTransient } from '../memory/transient-buffers';
import { skipIfUnsupported, withDiskErrors } from './disk-errors';

// Plain descriptors cost less per small file than the handles of node:fs/promises.
const openDescriptor = promisify(fs.open);
const readDescriptor = promisify(fs.read);
const writeDescriptor = promisify(fs.writev);
const truncateDescriptor = promisify(fs.ftruncate);
const flushDescriptor = promisify(fs.fsync);

const { O_RDONLY, O_RDWR, O_CREAT, O_NOFOLLOW, O_NONBLOCK } = fs.constants;
/** Without O_NONBLOCK, opening a named pipe that replaced a file would never return. */
const OPEN_FLAGS = {
  read: O_RDONLY | O_NOFOLLOW | O_NONBLOCK,
  write: O_RDWR | O_CREAT | O_NOFOLLOW,
};

export function toDiskStat(stats: BigIntStats): DiskStat {
  const isFile = stats.isFile();
  return {
    kind: isFile ? 'file' : stats.isDirectory() ? 'directory' : 'other',
    sizeBytes: isFile ? Number(stats.size) : 0,
    // Setting a time goes through a double, which can round to just below the millisecond.
    modifiedAtMs: Math.round(Number(stats.mtimeNs / 1000n) / 1000),
    inode: stats.ino === 0n ? null : String(stats.ino),
  };
}

async function readFully(descriptor: number, buffer: Uint8Array, offset: number): Promise<number> {
  let byteCount = 0;
  while (byteCount < buffer.byteLength) {
    const { bytesRead } = await readDescriptor(
      descriptor,
      buffer,
      byteCount,
      buffer.byteLength - byteCount,
      offset + byteCount,
    );
    if (bytesRead === 0) break;
    byteCount += bytesRead;
  }
  return byteCount;
}

export async function writeFully(
  descriptor: number,
  buffers: Uint8Array[],
  offset: number,
): Promise<void> {
  const { bytesWritten } = await writeDescriptor(descriptor, buffers, offset);
  if (bytesWritten === buffers.reduce((total, buffer) => total + buffer.byteLength, 0)) {
    for (const buffer of buffers) consumeTransient(buffer);
    return;
  }
  // A filling disk first takes part of a write, and gives its error on the next one.
  return writeFully(
    descriptor,
    [Buffer.concat(buffers).subarray(bytesWritten)],
    offset + bytesWritten,
  );
}

async function flushByPath(systemPath: string): Promise<void> {
  const handle = await fs.promises.open(systemPath, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Calls that only touch an open file's cached inode are synchronous: a worker thread costs more. */
export async function openNodeFile(systemPath: string, mode: 'read' | 'write'): Promise<DiskFile> {
  const descriptor = await openDescriptor(systemPath, OPEN_FLAGS[mode]);
  // Windows flushes only through a handle that may write.
  const canFlush = mode === 'write' || process.platform !== 'win32';
  return {
    descriptor,
    allocateBlock: allocateTransient,
    read: (buffer, offset) => withDiskErrors(() => readFully(descriptor, buffer, offset)),
    write: (buffers, offset) => withDiskErrors(() => writeFully(descriptor, buffers, offset)),
    truncate: (sizeBytes) => withDiskErrors(() => truncateDescriptor(descriptor, sizeBytes)),
    setModifiedTime: (modifiedAtMs) =>
      skipIfUnsupported(() =>
        fs.futimesSync(descriptor, new Date(modifiedAtMs), new Date(modifiedAtMs)),
      ),
    stat: () => withDiskErrors(() => toDiskStat(fs.fstatSync(descriptor, { bigint: true }))),
    flush: () =>
      withDiskErrors(() => (canFlush ? flushDescriptor(descriptor) : flushByPath(systemPath))),
    close: () => withDiskErrors(() => fs.closeSync(descriptor)),
  };
}
