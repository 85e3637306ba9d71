import type { Disk, DiskFile } from '@tuckloft/vault/disk/disk';

export interface DiskCall {
  name: Exclude<
    keyof Disk | keyof DiskFile,
    'isDurable' | 'watchDirectory' | 'allocateBlock' | 'stageFile' | 'joinBlocks'
  >;
  path: string;
  /** The destination of `rename` and `replaceFile`. */
  toPath?: string;
  /** Where a `write` begins. */
  offset?: number;
}

/** Decides the fate of one call. `proceed` passes it on to the disk. */
export type DiskInterceptor = <Result>(
  call: DiskCall,
  proceed: () => Promise<Result>,
) => Promise<Result>;

function interceptFile(file: DiskFile, path: string, intercept: DiskInterceptor): DiskFile {
  return {
    allocateBlock: file.allocateBlock,
    read: (buffer, offset) => intercept({ name: 'read', path }, () => file.read(buffer, offset)),
    write: (buffers, offset) =>
      intercept({ name: 'write', path, offset }, () => file.write(buffers, offset)),
    truncate: (sizeBytes) => intercept({ name: 'truncate', path }, () => file.truncate(sizeBytes)),
    setModifiedTime: (timeMs) =>
      intercept({ name: 'setModifiedTime', path }, () => file.setModifiedTime(timeMs)),
    stat: () => intercept({ name: 'stat', path }, () => file.stat()),
    flush: () => intercept({ name: 'flush', path }, () => file.flush()),
    close: () => intercept({ name: 'close', path }, () => file.close()),
  };
}

export function interceptDisk(disk: Disk, intercept: DiskInterceptor): Disk {
  return {
    isDurable: disk.isDurable,
    watchDirectory: disk.watchDirectory,
    joinBlocks: disk.joinBlocks,
    getVolume: () => intercept({ name: 'getVolume', path: '/' }, () => disk.getVolume()),
    stat: (path) => intercept({ name: 'stat', path }, () => disk.stat(path)),
    listDirectory: (path) =>
      intercept({ name: 'listDirectory', path }, () => disk.listDirectory(path)),
    createDirectory: (path) =>
      intercept({ name: 'createDirectory', path }, () => disk.createDirectory(path)),
    async openFile(path, mode) {
      return interceptFile(
        await intercept({ name: 'openFile', path }, () => disk.openFile(path, mode)),
        path,
        intercept,
      );
    },
    rename: (path, toPath) =>
      intercept({ name: 'rename', path, toPath }, () => disk.rename(path, toPath)),
    replaceFile: (path, toPath) =>
      intercept({ name: 'replaceFile', path, toPath }, () => disk.replaceFile(path, toPath)),
    remove: (path) => intercept({ name: 'remove', path }, () => disk.remove(path)),
    flushDirectory: (path) =>
      intercept({ name: 'flushDirectory', path }, () => disk.flushDirectory(path)),
  };
}

/** Runs `hook.beforeCall`, which a test may set at any time, ahead of each call. It may throw. */
export function createDiskHook() {
  const hook: { beforeCall?(call: DiskCall): unknown; wrapDisk(disk: Disk): Disk } = {
    wrapDisk: (disk) =>
      interceptDisk(disk, async (call, proceed) => {
        await hook.beforeCall?.(call);
        return proceed();
      }),
  };
  return hook;
}
