import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { RemoteFile, RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import { getBaseName } from '@tuckloft/core/rules/paths';
import { streamBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import type { RemoteClient } from '@tuckloft/vault/remotes/remote-connector';
import type { RemoteFiles } from '@tuckloft/vault/remotes/remote-files';
import pLimit from 'p-limit';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createCleanupStack, type CleanupStack } from '../support/cleanup-stack';
import { addTextFile, listNames, readText } from '../support/remote-servers/remote-text-files';
import {
  connectToTarget,
  createSignal,
  getRemoteFiles,
  pinTarget,
  verifyTarget,
} from '../support/remote-servers/remote-target';

const EDGE_CASE_NAMES = [
  'a #1?.txt',
  'x%20y',
  'x y',
  'x+y',
  '100%',
  '007',
  '1e3',
  ' leading space',
  "it's [a] (test); =&,.txt",
  'a&amp;b',
  'caf\u00e9 写真 🌻.jpg',
  '.hidden',
  '-dash',
  `${'n'.repeat(200)}.txt`,
];
const LARGE_DIRECTORY_NAMES = Array.from(
  { length: 5000 },
  (_item, index) => `file ${index} +%.txt`,
);
const LARGE_FILE_BYTES = 200_000_000;
const BLOCK_BYTES = 250_000;

interface StorageServer {
  target: RemoteTarget;
  /** Present when the server stores plain files, so that a test can add many quickly. */
  rootDirectory?: string;
}

/** Every block starts with its offset, so that a misplaced one changes the hash. */
async function* generateContent(pattern: Buffer, sizeBytes: number): ByteStream {
  for (let offset = 0; offset < sizeBytes; offset += BLOCK_BYTES) {
    const block = Buffer.from(pattern);
    block.writeUInt32BE(offset);
    yield block;
  }
}

async function computeHash(content: ByteStream): Promise<string> {
  const hash = createHash('sha1');
  await pipeline(content, hash);
  return hash.digest('hex');
}

/** What every storage client must do, whatever its protocol and server. */
export function describeStorageConformance(
  serverName: string,
  startServer: (cleanup: CleanupStack) => Promise<StorageServer>,
): void {
  describe(serverName, () => {
    const cleanup = createCleanupStack();
    let server: StorageServer;
    let client: RemoteClient;
    let files: RemoteFiles;
    let directory: string;

    beforeAll(async () => {
      server = await startServer(cleanup);
      if (server.rootDirectory) writeLargeDirectory(join(server.rootDirectory, 'large'));
      client = await connectToTarget(cleanup, server.target);
    });
    afterAll(cleanup.runAll);
    beforeEach(async () => {
      files = getRemoteFiles(client);
      directory = `/${randomUUID()} #+%`;
      await files.createDirectory('/', getBaseName(directory));
    });

    it('lists 5,000 entries, each once', async () => {
      if (!server.rootDirectory) await uploadLargeDirectory(client, '/large');

      expect(await listNames(files, '/large')).toEqual(LARGE_DIRECTORY_NAMES.toSorted());
    });

    it('uploads, lists and downloads awkward names unchanged', async () => {
      for (const name of EDGE_CASE_NAMES) await addTextFile(files, `${directory}/${name}`, name);

      expect(await listNames(files, directory)).toEqual(EDGE_CASE_NAMES.toSorted());
      for (const name of EDGE_CASE_NAMES)
        expect(await readText(files, `${directory}/${name}`)).toBe(name);
    });

    it('reports the kind, size and time of each entry', async () => {
      await addTextFile(files, `${directory}/a.txt`, 'hello');
      await files.createDirectory(directory, 'b');

      const [file, folder] = (await files.listFiles(directory)).toSorted(comparePaths);
      expect(file).toMatchObject({ path: `${directory}/a.txt`, isFolder: false, sizeBytes: 5 });
      expect(Math.abs(Date.parse(file?.modifiedAt ?? '') - Date.now())).toBeLessThan(10 * 60_000);
      expect(folder).toMatchObject({ path: `${directory}/b`, isFolder: true, sizeBytes: 0 });
    });

    it('stores an empty file', async () => {
      const file = await addTextFile(files, `${directory}/empty`, '');

      expect(file).toMatchObject({ isFolder: false, sizeBytes: 0 });
      expect(await listNames(files, directory)).toEqual(['empty']);
    });

    it.each([
      { offset: 0, length: 1, expected: '0' },
      { offset: 3, length: 4, expected: '3456' },
      { offset: 7, length: undefined, expected: '789' },
      { offset: 8, length: 100, expected: '89' },
      { offset: 10, length: 5, expected: '' },
    ])('reads the range at $offset of length $length', async ({ offset, length, expected }) => {
      const { path } = await addTextFile(files, `${directory}/digits`, '0123456789');

      expect(await readText(files, path, offset, length)).toBe(expected);
    });

    it('moves 200 MB each way unchanged', async () => {
      const pattern = randomBytes(BLOCK_BYTES);
      const content = generateContent(pattern, LARGE_FILE_BYTES);

      const file = await files.addFile({
        parentPath: directory,
        name: 'large.bin',
        sizeBytes: LARGE_FILE_BYTES,
        content,
      });

      expect(await computeHash(files.readFile(file))).toBe(
        await computeHash(generateContent(pattern, LARGE_FILE_BYTES)),
      );
    });

    it('leaves nothing of an interrupted upload, and keeps the file of that name', async () => {
      await addTextFile(files, `${directory}/video.mp4`, 'original');
      const request = new AbortController();
      async function* interruptContent() {
        yield* generateContent(randomBytes(BLOCK_BYTES), 5_000_000);
        request.abort();
        throw new Error('link closed');
      }

      const upload = {
        parentPath: directory,
        name: 'video.mp4',
        sizeBytes: LARGE_FILE_BYTES,
        content: interruptContent(),
      };
      await expect(getRemoteFiles(client, request.signal).addFile(upload)).rejects.toThrow();

      await expect.poll(() => listNames(files, directory)).toEqual(['video.mp4']);
      expect(await readText(files, `${directory}/video.mp4`)).toBe('original');
    });

    it('stays usable after a download is abandoned', async () => {
      const sizeBytes = 20 * BLOCK_BYTES;
      const content = generateContent(randomBytes(BLOCK_BYTES), sizeBytes);
      const file = await files.addFile({ parentPath: directory, name: 'clip', sizeBytes, content });

      const reader = files.readFile(file)[Symbol.asyncIterator]();
      await reader.next();
      await reader.return?.();

      expect(await listNames(files, directory)).toEqual(['clip']);
    });

    it('keeps both files when an uploaded name is taken', async () => {
      await addTextFile(files, `${directory}/notes.txt`, 'first');
      await addTextFile(files, `${directory}/notes.txt`, 'second');

      expect(await readText(files, `${directory}/notes.txt`)).toBe('first');
      expect(await readText(files, `${directory}/notes (2).txt`)).toBe('second');
    });

    it.each(['new #2 +%20.txt', 'OLD +%.TXT'])('renames a file to %s', async (newName) => {
      const { path } = await addTextFile(files, `${directory}/old +%.txt`, 'content');

      await files.renameFile(path, newName);

      expect(await listNames(files, directory)).toEqual([newName]);
      expect(await readText(files, `${directory}/${newName}`)).toBe('content');
    });

    it('refuses to rename onto another file', async () => {
      const { path } = await addTextFile(files, `${directory}/a`, 'a');
      await addTextFile(files, `${directory}/b`, 'b');

      await expect(files.renameFile(path, 'b')).rejects.toMatchObject({ code: 'conflict' });
      expect(await readText(files, `${directory}/b`)).toBe('b');
    });

    it('renames a directory with its content exactly when it declares that capability', async () => {
      await files.createDirectory(directory, 'old');
      await addTextFile(files, `${directory}/old/a.txt`, 'content');

      const renaming = files.renameFile(`${directory}/old`, 'new');

      const canRename = client.storage?.capabilities.canRenameFolders;
      if (canRename) await renaming;
      else await expect(renaming).rejects.toMatchObject({ code: 'unsupported' });
      const expectedName = canRename ? 'new' : 'old';
      expect(await listNames(files, directory)).toEqual([expectedName]);
      expect(await readText(files, `${directory}/${expectedName}/a.txt`)).toBe('content');
    });

    it('deletes a file', async () => {
      const { path } = await addTextFile(files, `${directory}/a`, 'a');
      await addTextFile(files, `${directory}/b`, 'b');

      await files.deleteFile(path);

      expect(await listNames(files, directory)).toEqual(['b']);
    });

    it('deletes a directory tree, and no sibling with the same prefix', async () => {
      await files.createDirectory(directory, 'trip');
      await files.createDirectory(`${directory}/trip`, 'day 1');
      await addTextFile(files, `${directory}/trip/day 1/a.txt`, 'a');
      await addTextFile(files, `${directory}/trip.txt`, 'sibling');

      await files.deleteFile(`${directory}/trip`);

      expect(await listNames(files, directory)).toEqual(['trip.txt']);
    });

    it('reports a missing file', async () => {
      await expect(files.getFile(`${directory}/missing`)).rejects.toMatchObject({
        code: 'not_found',
      });
    });

    it('reports an unknown user', async () => {
      const target = { ...(await pinTarget(server.target)), username: 'stranger' };

      await expect(verifyTarget(target)).rejects.toMatchObject({ code: 'remote_auth_failed' });
    });
  });
}

function comparePaths(left: RemoteFile, right: RemoteFile): number {
  return left.path.localeCompare(right.path);
}

function writeLargeDirectory(directory: string): void {
  mkdirSync(directory);
  for (const name of LARGE_DIRECTORY_NAMES) writeFileSync(join(directory, name), '');
}

async function uploadLargeDirectory({ storage }: RemoteClient, path: string): Promise<void> {
  await pLimit(16).map(LARGE_DIRECTORY_NAMES, (name) =>
    storage?.writeFile(`${path}/${name}`, streamBytes(new Uint8Array()), 0, createSignal()),
  );
}
