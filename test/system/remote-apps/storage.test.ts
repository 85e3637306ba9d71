import { mkdir, readdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text as collectText } from 'node:stream/consumers';
import {
  createRemoteStorageClient,
  type RemoteUpload,
} from '@tuckloft/core/remote-apps/remote-storage-client';
import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import { startSampleWebdavServer } from '@tuckloft/dev/remote-apps/sample-webdav-server';
import { describe, expect, it, vi } from 'vitest';
import { openRemoteApp, startSshServer } from '../../support/remote-servers/remote-app-fixture';
import { createSignal, createTarget } from '../../support/remote-servers/remote-target';
import { listNames } from '../../support/remote-servers/remote-text-files';
import { startTestSystem } from '../../support/system/system-fixture';
import { setUpSystemSuite } from '../../support/system/system-suite';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const { hub, cleanup, fileCleanup } = await setUpSystemSuite();
const system = await startTestSystem(fileCleanup, hub);

async function openSftpSource(owner: Parameters<typeof openRemoteApp>[0] = system) {
  const { port, rootDirectory } = await startSshServer(cleanup);
  const session = await openRemoteApp(owner, createTarget({ type: 'sftp', port }));
  return { rootDirectory, storage: createRemoteStorageClient(session) };
}

async function openWebdavSource() {
  const rootDirectory = await createTemporaryDirectory(cleanup);
  const { port, close } = await startSampleWebdavServer(rootDirectory);
  cleanup.add(close);
  const session = await openRemoteApp(system, createTarget({ type: 'webdav', port }));
  return { rootDirectory, storage: createRemoteStorageClient(session) };
}

function createUpload(relativePath: string, text: string, sizeBytes = text.length): RemoteUpload {
  const source = {
    stat: async () => ({ sizeBytes, modifiedAtMs: 0 }),
    read: () => streamBytes(Buffer.from(text)),
  };
  return { relativePath, source };
}

describe.each([
  ['SFTP', () => openSftpSource()],
  ['WebDAV with Digest authentication', openWebdavSource],
])('%s through the link', (_name, openSource) => {
  it.each(['a #1?.txt', 'x%20y'])('uploads, lists and downloads %s', async (name) => {
    const { rootDirectory, storage } = await openSource();

    await storage.uploadFiles([createUpload(name, 'content')], '/');

    expect(await readdir(rootDirectory)).toEqual([name]);
    expect(await listNames(storage, '/')).toEqual([name]);
    const content = storage.openContent({ path: `/${name}`, sizeBytes: 7 });
    expect(await collectText(content.readRange({ offset: 0 }, createSignal()))).toBe('content');
  });

  it('streams a range', async () => {
    const { rootDirectory, storage } = await openSource();
    await writeFile(join(rootDirectory, 'digits'), '0123456789');

    const content = storage.openContent({ path: '/digits', sizeBytes: 10 });

    expect(await collectText(content.readRange({ offset: 3, length: 4 }, createSignal()))).toBe(
      '3456',
    );
  });
});

describe('a storage source', () => {
  it('merges an uploaded directory into an existing one', async () => {
    const { rootDirectory, storage } = await openSftpSource();
    await storage.createDirectory('/Trip');

    await storage.uploadFiles(
      [createUpload('Trip/Day 1/a.txt', 'a'), createUpload('Trip/b.txt', 'b')],
      '/',
    );

    expect((await readdir(rootDirectory, { recursive: true })).toSorted()).toEqual([
      'Trip',
      'Trip/Day 1',
      'Trip/Day 1/a.txt',
      'Trip/b.txt',
    ]);
  });

  it.each([3, 100])(
    'stores nothing when 7 bytes arrive for a declared size of %i',
    async (sizeBytes) => {
      const { rootDirectory, storage } = await openSftpSource();

      const upload = storage.uploadFiles([createUpload('a.txt', 'content', sizeBytes)], '/');

      await expect(upload).rejects.toMatchObject({ code: 'source_changed' });
      await expect.poll(() => readdir(rootDirectory)).toEqual([]);
    },
  );

  it('reaches a file whose name is not in NFC', async () => {
    const { rootDirectory, storage } = await openSftpSource();
    await writeFile(join(rootDirectory, 'cafe\u0301.txt'), '');

    await storage.renameFile('/cafe\u0301.txt', 'menu.txt');

    expect(await readdir(rootDirectory)).toEqual(['menu.txt']);
  });

  it('refuses to read a file whose size has changed since it was listed', async () => {
    const { rootDirectory, storage } = await openSftpSource();
    await writeFile(join(rootDirectory, 'log.txt'), 'longer than before');

    const content = storage.openContent({ path: '/log.txt', sizeBytes: 6 });

    await expect(
      collectText(content.readRange({ offset: 0 }, createSignal())),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  it.each(['/..', '/a/../..', '/./a', 'relative', '/a//b'])('refuses the path %s', async (path) => {
    const { storage } = await openSftpSource();

    await expect(storage.listFiles(path)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('refuses to delete its root', async () => {
    const { storage } = await openSftpSource();

    await expect(storage.deleteFile('/')).rejects.toMatchObject({ code: 'invalid_path' });
  });

  it('deletes a symbolic link and keeps the directory that it points to', async () => {
    const { rootDirectory, storage } = await openSftpSource();
    await storage.uploadFiles([createUpload('photos/a.jpg', 'a')], '/');
    await symlink('photos', join(rootDirectory, 'shortcut'));

    await storage.deleteFile('/shortcut');

    expect(await readdir(rootDirectory, { recursive: true })).toEqual(['photos', 'photos/a.jpg']);
  });
});

describe('copying into a space', () => {
  it('copies a directory tree, with its empty directories', async () => {
    const { rootDirectory, storage } = await openSftpSource();
    await storage.uploadFiles([createUpload('Scans/2026/tax.txt', 'figures')], '/');
    await mkdir(join(rootDirectory, 'Scans/empty'));
    const onProgress = vi.fn();

    await storage.importFile(
      '/Scans',
      { spaceId: system.sharedSpaceId, parentPath: '/' },
      { onProgress },
    );

    expect(await readdir(join(system.sharedDirectory, 'Scans'))).toEqual(['2026', 'empty']);
    expect(await readFile(join(system.sharedDirectory, 'Scans/2026/tax.txt'), 'utf8')).toBe(
      'figures',
    );
    expect(onProgress).toHaveBeenLastCalledWith({ doneBytes: 7, totalBytes: 7 });
  });

  it('applies the quota', async () => {
    const { node, privateSpaceId } = await system.addNode();
    await system.device.account.hub.call('PATCH /nodes/:id', { id: node.id, quotaBytes: 100 });
    const { storage } = await openSftpSource({ device: system.device, node });
    await storage.uploadFiles([createUpload('large.txt', 'x'.repeat(101))], '/');

    const copying = storage.importFile('/large.txt', { spaceId: privateSpaceId, parentPath: '/' });

    await expect(copying).rejects.toMatchObject({ code: 'quota_reached' });
  });
});
