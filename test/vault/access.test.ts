import { randomBytes, randomUUID } from 'node:crypto';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { ACCESS_LEASE_MS } from '@tuckloft/core/rules/limits';
import { collectBytes } from '@tuckloft/core/streams/byte-stream';
import { createMemorySecureStore } from '@tuckloft/dev/stand-ins/memory-secure-store';
import { loadAccessStore } from '@tuckloft/vault/access/access-store';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { readDiskTree } from '../support/vault/disk-tree';
import {
  ACCESS_LIST,
  OWNER,
  READER,
  SHARED_SPACE_ID,
  startTestFileStore,
  WRITER,
} from '../support/vault/file-store-fixture';
import {
  createUploadBody,
  createUploadRequest,
  type SpaceClient,
} from '../support/vault/space-client';
import { createTestClock } from '../support/test-clock';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

type SpaceRequest = (
  client: SpaceClient,
  files: { live: FileEntry; trashed: FileEntry },
) => Promise<unknown>;

const READ_REQUESTS: Record<string, SpaceRequest> = {
  listing: (client) => client.listFiles(),
  'path lookup': (client, { live }) => client.getFile(live.path),
  download: (client, { live }) => client.readText(live.id),
  'download of a version': (client, { live }) => client.readText(live.id, { version: 1 }),
  'file hash': (client, { live }) => client.connection.call('GET /files/:id/hash', { id: live.id }),
  'hash lookup': (client) => client.lookUpContent('second'),
  'trash listing': (client) => client.listTrash(),
  'version listing': (client, { live }) => client.listVersions(live.id),
};

const WRITE_REQUESTS: Record<string, SpaceRequest> = {
  upload: (client) => client.uploadFile('/new.txt', 'new'),
  'new folder': (client) => client.createFolder('/New'),
  rename: (client, { live }) => client.runOperation({ type: 'move', fileId: live.id, name: 'b' }),
  copy: (client, { live }) =>
    client.runOperation({ type: 'copy', fileId: live.id, parentPath: '/' }),
  delete: (client, { live }) => client.deleteFile(live.id),
  restore: (client, { trashed }) => client.runOperation({ type: 'restore', fileId: trashed.id }),
  'version restore': (client, { live }) =>
    client.connection.call('POST /files/:id/versions/restore', { id: live.id, version: 1 }),
  'emptying of the trash': (client) => client.emptyTrash(),
};

async function addFiles(client: SpaceClient) {
  return {
    live: await client.editFile(await client.uploadFile('/diary.txt', 'first'), 'second'),
    trashed: await client.deleteFile((await client.uploadFile('/old diary.txt', 'old')).id),
  };
}

describe("a member's private space", () => {
  async function startStoreWithPrivateFiles() {
    const store = await startTestFileStore(cleanup);
    const memberSpace = store.openSpace(WRITER, WRITER.spaceId);
    return { ...store, memberSpace, files: await addFiles(memberSpace) };
  }

  it.each(Object.entries({ ...READ_REQUESTS, ...WRITE_REQUESTS }))(
    "does not exist for the owner's %s",
    async (_name, sendRequest) => {
      const { openSpace, files } = await startStoreWithPrivateFiles();

      await expect(sendRequest(openSpace(OWNER, WRITER.spaceId), files)).rejects.toMatchObject({
        code: 'not_found',
        message: 'Not found',
      });
    },
  );

  it('does not show in the de-duplication answers of another space', async () => {
    const { shared } = await startStoreWithPrivateFiles();

    expect([await shared.lookUpContent('second'), await shared.lookUpContent('old')]).toEqual([
      'missing',
      'missing',
    ]);
  });

  it('cannot be edited through an upload to another space', async () => {
    const { shared, memberSpace, files } = await startStoreWithPrivateFiles();

    await shared.editFile(files.live, 'overwritten');

    expect(await memberSpace.readText(files.live.id)).toBe('second');
  });

  it("does not show through a repeat of the member's operation id", async () => {
    const { shared, memberSpace, files } = await startStoreWithPrivateFiles();
    const operationId = randomUUID();
    const operation = { type: 'move', fileId: files.live.id, name: 'secret.txt' } as const;
    await memberSpace.runOperation(operation, operationId);

    await expect(shared.runOperation(operation, operationId)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('comes back with a new grant', async () => {
    const { memberSpace, changeAccessList } = await startStoreWithPrivateFiles();
    await changeAccessList({ users: [OWNER] });

    await changeAccessList({ users: [OWNER, WRITER] });

    expect(await memberSpace.listPaths()).toEqual(['/diary.txt']);
  });

  it('cannot be erased before the hub lists it as erasable', async () => {
    const { shared, changeAccessList } = await startStoreWithPrivateFiles();
    await changeAccessList({ users: [OWNER] });

    await expect(
      shared.connection.call('DELETE /spaces/:id', { id: WRITER.spaceId }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('leaves no content or name on the disk once the owner erases it', async () => {
    const { shared, disk, changeAccessList, getReport } = await startStoreWithPrivateFiles();
    await changeAccessList({ users: [OWNER], erasableSpaceIds: [WRITER.spaceId] });

    await shared.connection.call('DELETE /spaces/:id', { id: WRITER.spaceId });

    expect(Object.entries(await readDiskTree(disk, '')).join()).not.toMatch(/diary|first|second/);
    expect((await getReport()).usedBytes).toBe(0);
  });
});

describe('the shared space', () => {
  it.each(Object.entries(READ_REQUESTS))(
    "answers a read-only member's %s",
    async (_name, sendRequest) => {
      const { shared, openSpace } = await startTestFileStore(cleanup);
      const files = await addFiles(shared);

      expect(await sendRequest(openSpace(READER, SHARED_SPACE_ID), files)).toEqual(
        await sendRequest(shared, files),
      );
    },
  );

  it.each(Object.entries(WRITE_REQUESTS))(
    "refuses a read-only member's %s",
    async (_name, sendRequest) => {
      const { shared, openSpace } = await startTestFileStore(cleanup);

      await expect(
        sendRequest(openSpace(READER, SHARED_SPACE_ID), await addFiles(shared)),
      ).rejects.toMatchObject({ code: 'read_only' });
    },
  );

  it('lets only the owner empty its trash', async () => {
    const { openSpace } = await startTestFileStore(cleanup);

    await expect(openSpace(WRITER, SHARED_SPACE_ID).emptyTrash()).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('keeps in its trash what a member moves to their private space', async () => {
    const { shared, openSpace } = await startTestFileStore(cleanup);
    const memberSpace = openSpace(WRITER, WRITER.spaceId);
    const { id } = await shared.uploadFile('/family.jpg', 'photo');

    await memberSpace.runOperation({ type: 'move', fileId: id, spaceId: WRITER.spaceId });

    expect(await memberSpace.listPaths()).toEqual(['/family.jpg']);
    expect(await shared.listTrash()).toMatchObject([{ file: { id } }]);
  });

  it('ends a download when it is switched off', async () => {
    const { shared, changeAccessList } = await startTestFileStore(cleanup);
    const { id } = await shared.uploadFile('/a.bin', randomBytes(100));
    const { body } = await shared.connection.openStream('GET /files/:id/content', { id });

    await changeAccessList({ isSharedSpaceEnabled: false });

    await expect(collectBytes(body, Infinity)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('losing access', () => {
  it.each([
    ['a revoked member', [OWNER]],
    ['a signed-out device', [OWNER, { ...WRITER, devices: [] }]],
  ])('tells %s "Access removed"', async (_caller, users) => {
    const { openSpace, changeAccessList } = await startTestFileStore(cleanup);

    await changeAccessList({ users });

    await expect(openSpace(WRITER, WRITER.spaceId).listFiles()).rejects.toThrow('Access removed');
  });

  it('does not commit an upload whose sender is revoked while it runs', async () => {
    const { shared, openSpace, changeAccessList } = await startTestFileStore(cleanup);
    const memberClient = openSpace(WRITER, SHARED_SPACE_ID);
    const request = createUploadRequest('/late.txt', 4);
    await memberClient.admitUpload(request);
    async function* revokeThenSend() {
      await changeAccessList({ users: [OWNER] });
      yield* createUploadBody('late');
    }

    expect(await memberClient.sendBody(request.uploadId, revokeThenSend())).toMatchObject([
      { error: { code: 'access_removed' } },
    ]);
    expect(await shared.listPaths()).toEqual([]);
  });

  it('serves only the owner once the lease has ended', async () => {
    const { shared, openSpace, access, clock } = await startTestFileStore(cleanup);
    access.setState({ leaseStartedAtMs: clock.now() });

    clock.advanceTime(ACCESS_LEASE_MS);

    expect(await shared.listFiles()).toEqual([]);
    await expect(openSpace(WRITER, SHARED_SPACE_ID).listFiles()).rejects.toMatchObject({
      code: 'node_offline',
    });
  });

  it('does not let an older list undo a revocation, also after a restart', async () => {
    const parts = { stateStore: createMemorySecureStore(), clock: createTestClock() };
    await (
      await loadAccessStore(parts)
    ).saveAccessList({ ...ACCESS_LIST, version: 2, users: [OWNER] });
    const restartedStore = await loadAccessStore(parts);

    await restartedStore.saveAccessList({ ...ACCESS_LIST, version: 1 });

    expect(restartedStore.store.getState().accessList?.users).toMatchObject([{ role: 'owner' }]);
  });
});
