import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import {
  OWNER,
  SHARED_SPACE_ID,
  startTestFileStore,
  WRITER,
} from '../support/vault/file-store-fixture';
import { createUploadRequest } from '../support/vault/space-client';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

const startStoreWithQuota = (quotaBytes: number) =>
  startTestFileStore(cleanup, { accessList: { quotaBytes } });

describe("the node's quota", () => {
  it('admits an upload that fills it exactly', async () => {
    const { shared } = await startStoreWithQuota(10);
    await shared.uploadFile('/a.txt', '123456');

    expect(await shared.admitUpload(createUploadRequest('/b.txt', 4))).toMatchObject({
      state: 'ready',
    });
  });

  it('refuses one more byte before any is sent', async () => {
    const { shared } = await startStoreWithQuota(10);
    await shared.uploadFile('/a.txt', '123456');

    await expect(shared.admitUpload(createUploadRequest('/b.txt', 5))).rejects.toThrow(
      'Quota reached',
    );
  });

  it('does not let parallel uploads pass it together', async () => {
    const { shared } = await startStoreWithQuota(10);

    await Promise.allSettled(
      ['/a', '/b', '/c', '/d'].map((path) => shared.uploadFile(path, '1234')),
    );

    expect(await shared.listPaths()).toHaveLength(2);
  });

  it('covers copies', async () => {
    const { shared } = await startStoreWithQuota(10);
    const { id } = await shared.uploadFile('/a.txt', '123456');

    await expect(
      shared.runOperation({ type: 'copy', fileId: id, parentPath: '/' }),
    ).rejects.toThrow('Quota reached');
  });

  it('counts the trash until it is emptied', async () => {
    const { shared } = await startStoreWithQuota(10);
    await shared.deleteFile((await shared.uploadFile('/a.txt', '123456')).id);
    await expect(shared.uploadFile('/b.txt', 'abcdef')).rejects.toThrow('Quota reached');

    await shared.emptyTrash();

    expect(await shared.uploadFile('/b.txt', 'abcdef')).toMatchObject({ path: '/b.txt' });
  });

  it('never stops a delete or a restore', async () => {
    const { shared, changeAccessList } = await startStoreWithQuota(10);
    const { id } = await shared.uploadFile('/a.txt', '123456');
    await changeAccessList({ quotaBytes: 1 });

    await shared.deleteFile(id);
    await shared.runOperation({ type: 'restore', fileId: id });

    expect(await shared.listPaths()).toEqual(['/a.txt']);
  });
});

describe("a member's cap", () => {
  const startStoreWithMemberQuota = () =>
    startTestFileStore(cleanup, { accessList: { users: [OWNER, { ...WRITER, quotaBytes: 10 }] } });

  it('covers their private space and what they add to the shared one', async () => {
    const { openSpace } = await startStoreWithMemberQuota();
    await openSpace(WRITER, SHARED_SPACE_ID).uploadFile('/a.txt', '123456');

    await expect(openSpace(WRITER, WRITER.spaceId).uploadFile('/b.txt', '12345')).rejects.toThrow(
      'Quota reached',
    );
  });

  it("does not count other people's shared files", async () => {
    const { shared, openSpace } = await startStoreWithMemberQuota();
    await shared.uploadFile('/a.txt', 'more than ten bytes');

    expect(await openSpace(WRITER, SHARED_SPACE_ID).uploadFile('/b.txt', '12345')).toMatchObject({
      sizeBytes: 5,
    });
  });
});

it('reports use by category, with the shares of the trash and of versions', async () => {
  const { shared, getReport } = await startTestFileStore(cleanup);
  await shared.uploadFile('/a.jpg', '1');
  await shared.editFile(await shared.uploadFile('/b.txt', '12'), '1234');
  await shared.deleteFile((await shared.uploadFile('/c.mp4', '12345678')).id);

  const { usedBytes, spaceUsage } = await getReport();

  expect(usedBytes).toBe(15);
  expect(spaceUsage).toContainEqual({
    spaceId: SHARED_SPACE_ID,
    fileCount: 2,
    bytesByCategory: { image: 1, document: 4, video: 0, music: 0, other: 0 },
    trashBytes: 8,
    versionBytes: 2,
  });
});

it('still reports the bytes of a revoked member', async () => {
  const { openSpace, changeAccessList, getReport } = await startTestFileStore(cleanup);
  await openSpace(WRITER, WRITER.spaceId).uploadFile('/a.txt', '1234');

  await changeAccessList({ users: [OWNER] });

  expect((await getReport()).userUsage).toContainEqual({ userId: WRITER.userId, usedBytes: 4 });
});
