import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import { timestampSchema } from '@tuckloft/core/contract/models/fields';
import type { RemoteFile } from '@tuckloft/core/contract/node/remote-routes';
import { sleep, type Clock } from '@tuckloft/core/ports/clock';
import { getAvailableName } from '@tuckloft/core/rules/available-name';
import {
  foldCase,
  getBaseName,
  getParentPath,
  joinPath,
  ROOT_PATH,
} from '@tuckloft/core/rules/paths';
import { streamBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { v4 as createUuid } from 'uuid';
import type { RemoteStat, RemoteStorage } from './remote-connector';
import { limitChunkDelay, withRemoteTimeout, RESPONSE_TIMEOUT_MS } from './remote-timeouts';

const CLEANUP_DELAYS_MS = [0, 250, 1_000, 4_000];

interface NewRemoteFile {
  parentPath: string;
  name: string;
  sizeBytes: number;
  content: ByteStream;
}

/** The rules that all storage protocols share: nothing is overwritten, and no file is left partial. */
export interface RemoteFiles {
  listFiles(path: string): Promise<RemoteFile[]>;
  getFile(path: string): Promise<RemoteFile>;
  /** A range that passes the end of the file is shortened. */
  readFile(file: RemoteFile, offset?: number, maxLength?: number): ByteStream;
  /** Stores the file under a numbered name when its own is taken. */
  addFile(file: NewRemoteFile): Promise<RemoteFile>;
  createDirectory(parentPath: string, name: string): Promise<void>;
  renameFile(path: string, name: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
}

/** `signal` cancels every operation. */
export function createRemoteFiles(
  storage: RemoteStorage,
  clock: Clock,
  signal: AbortSignal,
): RemoteFiles {
  async function listFiles(path: string): Promise<RemoteFile[]> {
    const entries = await withRemoteTimeout(
      storage.listDirectory(path, signal),
      RESPONSE_TIMEOUT_MS,
      clock,
    );
    // Such names from a server would allow path traversal during an import.
    return entries
      .filter(({ name }) => !/^\.{0,2}$|\//.test(name))
      .map((entry) => toRemoteFile(joinPath(path, entry.name), entry));
  }

  function statPath(path: string): Promise<RemoteStat | null> {
    return withRemoteTimeout(storage.statPath(path, signal), RESPONSE_TIMEOUT_MS, clock);
  }

  async function getFile(path: string): Promise<RemoteFile> {
    if (path === ROOT_PATH) throw new TuckloftError('invalid_path', 'Choose a file or a folder');
    const stat = await statPath(path);
    if (!stat) throw new TuckloftError('not_found');
    return toRemoteFile(path, stat);
  }

  /** Names are compared regardless of case, because many servers do so. */
  async function listTakenNames(parentPath: string, ignoredPath?: string): Promise<Set<string>> {
    const files = (await listFiles(parentPath)).filter(({ path }) => path !== ignoredPath);
    return new Set(files.map(({ path }) => foldCase(getBaseName(path))));
  }

  async function requireFreePath(parentPath: string, name: string, ignoredPath?: string) {
    if ((await listTakenNames(parentPath, ignoredPath)).has(foldCase(name))) {
      throw new TuckloftError('conflict', 'That name is already used in this folder');
    }
    return joinPath(parentPath, name);
  }

  async function findFreePath(parentPath: string, name: string): Promise<string> {
    const path = joinPath(parentPath, name);
    return (await statPath(path)) ? findNumberedPath(parentPath, name) : path;
  }

  async function findNumberedPath(parentPath: string, name: string): Promise<string> {
    const takenNames = await listTakenNames(parentPath);
    return joinPath(parentPath, getAvailableName(name, takenNames.add(foldCase(name))));
  }

  async function writeDirectly({ parentPath, name, sizeBytes, content }: NewRemoteFile) {
    const path = await findFreePath(parentPath, name);
    await storage.writeFile(path, content, sizeBytes, signal);
    return path;
  }

  /** Never rejects. A server may keep the file locked until it notices the broken upload. */
  async function deleteTemporaryFile(path: string): Promise<void> {
    for (const delayMs of CLEANUP_DELAYS_MS) {
      await sleep(clock, delayMs);
      try {
        return await storage.deletePath(path, false, new AbortController().signal);
      } catch (error) {
        if (hasErrorCode(error, 'not_found', 'remote_auth_failed')) return;
      }
    }
  }

  async function writeAndRename({ parentPath, name, sizeBytes, content }: NewRemoteFile) {
    // Samba marks a dot file as hidden permanently, and Nextcloud refuses the extension `.part`.
    const temporaryPath = joinPath(parentPath, `tuckloft-${createUuid()}.uploading`);
    try {
      await storage.writeFile(temporaryPath, content, sizeBytes, signal);
      const path = await findFreePath(parentPath, name);
      await storage.renamePath(temporaryPath, path, false, signal);
      return path;
    } catch (error) {
      void deleteTemporaryFile(temporaryPath);
      throw error;
    }
  }

  return {
    listFiles,
    getFile,

    readFile({ path, isFolder, sizeBytes }, offset = 0, maxLength = Infinity) {
      if (isFolder) throw new TuckloftError('invalid_path', 'A folder cannot be opened as a file');
      const length = Math.min(maxLength, sizeBytes - offset);
      if (length <= 0) return streamBytes(new Uint8Array());
      const range = length === sizeBytes ? null : { offset, length };
      return requireByteCount(
        limitChunkDelay(storage.readFile(path, range, signal), clock),
        length,
      );
    },

    async addFile(file) {
      const writeFile = storage.capabilities.hasAtomicWrites ? writeDirectly : writeAndRename;
      return getFile(
        await writeFile({ ...file, content: requireByteCount(file.content, file.sizeBytes) }),
      );
    },

    async createDirectory(parentPath, name) {
      await storage.createDirectory(await requireFreePath(parentPath, name), signal);
    },

    async renameFile(path, name) {
      const { isFolder } = await getFile(path);
      if (isFolder && !storage.capabilities.canRenameFolders) {
        throw new TuckloftError('unsupported', 'Folders cannot be renamed on this kind of server');
      }
      const newPath = await requireFreePath(getParentPath(path), name, path);
      if (foldCase(newPath) !== foldCase(path)) {
        return storage.renamePath(path, newPath, isFolder, signal);
      }
      // A case-insensitive server ignores or refuses a change of case, so that takes two steps.
      const intermediatePath = await findNumberedPath(getParentPath(path), name);
      await storage.renamePath(path, intermediatePath, isFolder, signal);
      await storage.renamePath(intermediatePath, newPath, isFolder, signal);
    },

    async deleteFile(path) {
      await storage.deletePath(path, (await getFile(path)).isFolder, signal);
    },
  };
}

function toRemoteFile(path: string, { isFolder, sizeBytes, modifiedAtMs }: RemoteStat): RemoteFile {
  return {
    path,
    isFolder,
    sizeBytes: !isFolder && sizeBytes > 0 ? sizeBytes : 0,
    modifiedAt: timestampSchema.safeParse(new Date(modifiedAtMs).toJSON()).data ?? null,
  };
}

/** Holds back the last bytes until `stream` has ended, so that a wrong size never looks complete. */
async function* requireByteCount(stream: ByteStream, expectedByteCount: number): ByteStream {
  const lastBuffers: Uint8Array[] = [];
  let byteCount = 0;
  for await (const bytes of stream) {
    byteCount += bytes.byteLength;
    if (byteCount > expectedByteCount) break;
    if (byteCount < expectedByteCount) yield bytes;
    else lastBuffers.push(bytes);
  }
  if (byteCount !== expectedByteCount) throw new TuckloftError('source_changed');
  yield* lastBuffers;
}
