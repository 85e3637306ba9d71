import type { DiskFile, DiskStat } from '@tuckloft/vault/disk/disk';
import { FileMode, type File } from 'expo-file-system';
import { truncateFile } from '../files/file-streams';
import type { RunDiskCall } from './disk-calls';

export function getFileStat(file: File): DiskStat {
  return { kind: 'file', sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0, inode: null };
}

/**
 * Shortening a file costs a copy of what is kept, so `truncate` only lowers the reported size, and
 * `close` cuts the tail if it is still there. A resumed upload has overwritten it by then.
 */
export function openPhoneDiskFile(
  file: File,
  mode: 'read' | 'write',
  runCall: RunDiskCall,
): DiskFile {
  const handle = file.open(mode === 'read' ? FileMode.ReadOnly : FileMode.ReadWrite);
  // Kept here, because `file` names a path, from which an open file can be renamed away.
  const stat = getFileStat(file);
  let untruncatedBytes = 0;

  function read(buffer: Uint8Array, offset: number): number {
    const byteCount = Math.min(buffer.byteLength, stat.sizeBytes - offset);
    if (byteCount <= 0) return 0;
    handle.offset = offset;
    const bytes = handle.readBytes(byteCount);
    buffer.set(bytes);
    return bytes.byteLength;
  }

  function write(buffers: Uint8Array[], offset: number): void {
    handle.offset = offset;
    let endOffset = offset;
    for (const buffer of buffers) {
      handle.writeBytes(buffer);
      endOffset += buffer.byteLength;
    }
    stat.sizeBytes = Math.max(stat.sizeBytes, endOffset);
    stat.modifiedAtMs = file.lastModified ?? 0;
  }

  async function close(): Promise<void> {
    handle.close();
    if (stat.sizeBytes < untruncatedBytes) await truncateFile(file, stat.sizeBytes);
  }

  return {
    read: (buffer, offset) => runCall(() => read(buffer, offset)),
    write: (buffers, offset) => runCall(() => write(buffers, offset)),
    async truncate(sizeBytes) {
      // Emptying is cheap, and a kill must not leave old content behind the new.
      if (sizeBytes === 0) await runCall(() => truncateFile(file, 0));
      untruncatedBytes = file.size;
      Object.assign(stat, getFileStat(file), { sizeBytes: Math.min(sizeBytes, stat.sizeBytes) });
    },
    // expo-file-system can neither set a time nor flush.
    setModifiedTime: async () => {},
    flush: async () => {},
    stat: async () => ({ ...stat }),
    close: () => runCall(close),
  };
}
