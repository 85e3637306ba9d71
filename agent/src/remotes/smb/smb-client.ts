import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import { splitPath } from '@tuckloft/core/rules/paths';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import type { RemoteClient, RemoteStorage } from '@tuckloft/vault/remotes/remote-connector';
import * as z from 'zod';
import {
  assertRangeApplied,
  createRangeHeaders,
  encodeUrlPath,
  readResponseText,
} from '../http-client';
import { shareResource } from '../shared-resource';
import type { TargetDialer } from '../target-dialer';
import { startRcloneDaemon, type RcloneDaemon } from './rclone-daemon';

const REMOTE_NAME = 'server';
const FILE_SYSTEM = `${REMOTE_NAME}:`;

const itemSchema = z
  .object({ Name: z.string(), IsDir: z.boolean(), Size: z.number(), ModTime: z.string() })
  .transform(({ Name, IsDir, Size, ModTime }) => ({
    name: Name,
    isFolder: IsDir,
    sizeBytes: Size,
    modifiedAtMs: Date.parse(ModTime),
  }));
const listResultSchema = z.object({ list: z.array(itemSchema) });
const statResultSchema = z.object({ item: itemSchema.nullable() });

/** Uses rclone, because no npm client connects to servers that require signing or encryption. */
export function createSmbClient(target: RemoteTarget, dialer: TargetDialer): RemoteClient {
  const lifetime = new AbortController();

  /** Resolves the host, and reports an unreachable server in the same way as every other client. */
  async function probeServerAddress(): Promise<string | undefined> {
    const socket = await dialer.openTcpSocket();
    const { remoteAddress, remoteFamily } = socket;
    socket.destroy();
    return remoteFamily === 'IPv6' ? `[${remoteAddress}]` : remoteAddress;
  }

  const getDaemon = shareResource(async (handleExit) => {
    const parameters = {
      host: await probeServerAddress(),
      port: target.port,
      user: target.username || 'guest',
      pass: target.secret,
      domain: target.domain || 'WORKGROUP',
    };
    const daemon = await startRcloneDaemon(lifetime.signal, handleExit);
    const remote = { name: REMOTE_NAME, type: 'smb', parameters, opt: { obscure: true } };
    await daemon.callMethod('config/create', remote);
    return daemon;
  });
  const storage = createSmbStorage(getDaemon, `${target.share}/${target.path}`);

  return {
    storage,
    async verifyConnection(signal) {
      await probeServerAddress();
      await storage.listDirectory('/', signal);
    },
    close() {
      lifetime.abort(new TuckloftError('connection_lost'));
      dialer.close();
    },
  };
}

function createSmbStorage(getDaemon: () => Promise<RcloneDaemon>, rootPath: string): RemoteStorage {
  const resolvePath = (path: string) => [...splitPath(rootPath), ...splitPath(path)].join('/');
  const locatePath = (path: string) => ({ fs: FILE_SYSTEM, remote: resolvePath(path) });
  const callMethod: RcloneDaemon['callMethod'] = async (...call) =>
    (await getDaemon()).callMethod(...call);

  return {
    capabilities: { canRenameFolders: true, hasAtomicWrites: false },

    async listDirectory(path, signal) {
      return listResultSchema.parse(await callMethod('operations/list', locatePath(path), signal))
        .list;
    },

    async statPath(path, signal) {
      return statResultSchema.parse(await callMethod('operations/stat', locatePath(path), signal))
        .item;
    },

    async *readFile(path, range, signal) {
      const daemon = await getDaemon();
      const response = await daemon.openResponse({
        method: 'GET',
        target: encodeUrlPath(`/[${FILE_SYSTEM}]/${resolvePath(path)}`),
        headers: createRangeHeaders(range),
        signal,
      });
      assertRangeApplied(range, response.headers['content-range']);
      yield* response;
    },

    async writeFile(path, content, _sizeBytes, signal) {
      const daemon = await getDaemon();
      const boundary = randomUUID();
      const query = new URLSearchParams(locatePath(posix.dirname(path)));
      const response = await daemon.openResponse({
        method: 'POST',
        target: `/operations/uploadfile?${query.toString()}`,
        headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
        body: encodeMultipartFile(boundary, posix.basename(path), content),
        signal,
      });
      await readResponseText(response);
    },

    async createDirectory(path, signal) {
      await callMethod('operations/mkdir', locatePath(path), signal);
    },

    async renamePath(path, newPath, isFolder, signal) {
      const [srcRemote, dstRemote] = [resolvePath(path), resolvePath(newPath)];
      if (isFolder) {
        const directories = { srcFs: FILE_SYSTEM + srcRemote, dstFs: FILE_SYSTEM + dstRemote };
        const options = { createEmptySrcDirs: true, deleteEmptySrcDirs: true };
        await callMethod('sync/move', { ...directories, ...options }, signal);
      } else {
        const files = { srcFs: FILE_SYSTEM, srcRemote, dstFs: FILE_SYSTEM, dstRemote };
        await callMethod('operations/movefile', files, signal);
      }
    },

    async deletePath(path, isFolder, signal) {
      const method = isFolder ? 'operations/purge' : 'operations/deletefile';
      await callMethod(method, locatePath(path), signal);
    },
  };
}

/** `FormData` accepts no stream, so it would hold the whole file in memory. */
async function* encodeMultipartFile(
  boundary: string,
  name: string,
  content: ByteStream,
): ByteStream {
  const disposition = `form-data; name="file"; filename*="UTF-8''${encodeURIComponent(name)}"`;
  yield Buffer.from(`--${boundary}\r\nContent-Disposition: ${disposition}\r\n\r\n`);
  yield* content;
  yield Buffer.from(`\r\n--${boundary}--\r\n`);
}
