import fs from 'node:fs';
import { join, posix } from 'node:path';
import ssh2, { type Attributes, type SFTPWrapper } from 'ssh2';

const { STATUS_CODE, flagsToString } = ssh2.utils.sftp;
const NAMES_PER_REPLY = 100;

/** Answers SFTP requests from `rootDirectory`. Synchronous calls keep the replies in order. */
export function serveSampleSftp(sftp: SFTPWrapper, rootDirectory: string): void {
  const resolvePath = (path: string) =>
    join(rootDirectory, posix.resolve('/', path.replaceAll('\\', '/')));
  const openFiles = new Map<string, number>();
  const unlistedPaths = new Map<string, string[]>();
  let handleCount = 0;

  /** Replies with a status unless `handleRequest` returns `replied`. */
  function respondToRequest(requestId: number, handleRequest: () => unknown) {
    try {
      if (handleRequest() !== 'replied') sftp.status(requestId, STATUS_CODE.OK);
    } catch (error) {
      const isMissing = error instanceof Error && 'code' in error && error.code === 'ENOENT';
      sftp.status(requestId, isMissing ? STATUS_CODE.NO_SUCH_FILE : STATUS_CODE.FAILURE);
    }
  }

  function sendHandle<Value>(requestId: number, handles: Map<string, Value>, value: Value) {
    handleCount += 1;
    handles.set(String(handleCount), value);
    sftp.handle(requestId, Buffer.from(String(handleCount)));
    return 'replied';
  }

  function sendStats(requestId: number, stats: fs.Stats) {
    sftp.attrs(requestId, toAttributes(stats));
    return 'replied';
  }

  function sendNames(requestId: number, handle: Buffer) {
    const paths = unlistedPaths.get(String(handle))?.splice(0, NAMES_PER_REPLY) ?? [];
    const entries = paths.map((path) => {
      const filename = posix.basename(path);
      return { filename, longname: filename, attrs: toAttributes(fs.lstatSync(resolvePath(path))) };
    });
    if (entries.length > 0) sftp.name(requestId, entries);
    else sftp.status(requestId, STATUS_CODE.EOF);
    return 'replied';
  }

  function sendData(requestId: number, handle: Buffer, offset: number, length: number) {
    const buffer = Buffer.alloc(length);
    const byteCount = fs.readSync(getDescriptor(handle), buffer, 0, length, offset);
    if (byteCount > 0) sftp.data(requestId, buffer.subarray(0, byteCount));
    else sftp.status(requestId, STATUS_CODE.EOF);
    return 'replied';
  }

  function getDescriptor(handle: Buffer): number {
    const descriptor = openFiles.get(String(handle));
    if (descriptor === undefined) throw new Error(`unknown file handle ${String(handle)}`);
    return descriptor;
  }

  function closeHandle(handle: Buffer) {
    if (unlistedPaths.delete(String(handle))) return;
    fs.closeSync(getDescriptor(handle));
    openFiles.delete(String(handle));
  }

  const openFile = (path: string, flags: number) =>
    fs.openSync(resolvePath(path), flagsToString(flags) ?? 'r');
  const listPaths = (path: string) =>
    fs.readdirSync(resolvePath(path)).map((name) => posix.join(path, name));

  sftp
    .on('OPEN', (id, path, flags) =>
      respondToRequest(id, () => sendHandle(id, openFiles, openFile(path, flags))),
    )
    .on('OPENDIR', (id, path) =>
      respondToRequest(id, () => sendHandle(id, unlistedPaths, listPaths(path))),
    )
    .on('READDIR', (id, handle) => respondToRequest(id, () => sendNames(id, handle)))
    .on('READ', (id, handle, offset, length) =>
      respondToRequest(id, () => sendData(id, handle, offset, length)),
    )
    .on('WRITE', (id, handle, offset, data) =>
      respondToRequest(id, () => fs.writeSync(getDescriptor(handle), data, 0, data.length, offset)),
    )
    .on('CLOSE', (id, handle) => respondToRequest(id, () => closeHandle(handle)))
    .on('FSTAT', (id, handle) =>
      respondToRequest(id, () => sendStats(id, fs.fstatSync(getDescriptor(handle)))),
    )
    .on('STAT', (id, path) =>
      respondToRequest(id, () => sendStats(id, fs.statSync(resolvePath(path)))),
    )
    .on('LSTAT', (id, path) =>
      respondToRequest(id, () => sendStats(id, fs.lstatSync(resolvePath(path)))),
    )
    .on('MKDIR', (id, path) => respondToRequest(id, () => fs.mkdirSync(resolvePath(path))))
    .on('RMDIR', (id, path) => respondToRequest(id, () => fs.rmdirSync(resolvePath(path))))
    .on('REMOVE', (id, path) => respondToRequest(id, () => fs.unlinkSync(resolvePath(path))))
    .on('RENAME', (id, path, newPath) =>
      respondToRequest(id, () => fs.renameSync(resolvePath(path), resolvePath(newPath))),
    )
    .on('close', () => openFiles.forEach((descriptor) => fs.closeSync(descriptor)));
}

function toAttributes({ mode, uid, gid, size, atimeMs, mtimeMs }: fs.Stats): Attributes {
  return {
    mode,
    uid,
    gid,
    size,
    atime: Math.floor(atimeMs / 1000),
    mtime: Math.floor(mtimeMs / 1000),
  };
}
