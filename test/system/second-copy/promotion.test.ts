import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { describe, expect, it } from 'vitest';
import { pairTestAgent } from '../../support/system/agent-fixture';
import { openBackupPhone } from '../../support/system/backup-fixture';
import { listPaths } from '../../support/system/device-actions';
import {
  deleteIndex,
  getHealth,
  openPrivateSpace,
  readSpaceTree,
  startMirroredSystem,
} from '../../support/system/mirror-fixture';
import { createSpaceClient } from '../../support/vault/space-client';
import { setUpSystemSuite } from '../../support/system/system-suite';

const { hub, cleanup, fileCleanup } = await setUpSystemSuite();

describe('a mirror that replaces a lost node', async () => {
  const { source, mirror, space, syncCopy, promoteMirror } = await startMirroredSystem(
    fileCleanup,
    hub,
  );
  const member = await source.addMember('readwrite');
  const memberFile = await openPrivateSpace(member, source.node.id).uploadFile(
    '/diary.txt',
    'member',
  );
  const ownerFile = await space.uploadFile('/Trips/plan.txt', 'owner');
  const phone = await openBackupPhone(source.device, space.spaceId);
  phone.addPhotos(2);
  await phone.backup.backUpNow();
  const deletedFile = await space.uploadFile('/draft.txt', 'deleted');
  await syncCopy();
  await space.deleteFile(deletedFile.id);
  await syncCopy();
  await source.agent.stop();
  const promotedSpace = await promoteMirror();

  it('serves each entry with its id, hash and dates', async () => {
    expect(await promotedSpace.getFile(ownerFile.path)).toEqual(ownerFile);
  });

  it('moves the files out of Copies', async () => {
    expect(await readFile(join(mirror.privateDirectory, ownerFile.path), 'utf8')).toBe('owner');
    expect(await readdir(mirror.agent.storageDirectory)).not.toContain('Copies');
  });

  it('serves a member their private space', async () => {
    await member.account.nodes.refreshNodes();
    expect(await openPrivateSpace(member, mirror.node.id).readText(memberFile.id)).toBe('member');
  });

  it('still hides a member’s private space from the owner', async () => {
    await expect(promotedSpace.readText(memberFile.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('restores a file from the trash of the copy', async () => {
    const [item] = await promotedSpace.listTrash();
    await promotedSpace.runOperation({ type: 'restore', fileId: item?.file.id ?? '' });
    expect(await readFile(join(mirror.privateDirectory, deletedFile.path), 'utf8')).toBe('deleted');
  });

  it('publishes new uploads', async () => {
    await promotedSpace.uploadFile('/later.txt', 'later');
    await expect
      .poll(() => listPaths(source.device, space.spaceId))
      .toEqual(expect.arrayContaining([ownerFile.path, '/later.txt']));
  });

  it('lets a phone free its photos without sending them again', async () => {
    await phone.backup.backUpNow();
    await phone.freeItems();

    expect(phone.uploads.paths).toHaveLength(2);
    expect(phone.listGalleryNames()).toEqual([]);
  });

  it('leaves the old node read-only when it returns', async () => {
    await source.agent.start();
    await expect(space.uploadFile('/late.txt', 'late')).rejects.toMatchObject({
      code: 'read_only',
    });
  });
});

describe('a promotion', () => {
  async function startWithCopiedFile() {
    const system = await startMirroredSystem(cleanup, hub);
    const file = await system.space.uploadFile('/Trips/plan.txt', 'copied');
    await system.syncCopy();
    return { ...system, file };
  }

  it('keeps the files that the mirror held of its own', async () => {
    const { source, mirror, file, connect, promoteMirror } = await startWithCopiedFile();
    const ownSpace = createSpaceClient(connect(mirror), mirror.privateSpaceId);
    const ownFile = await ownSpace.uploadFile('/own.txt', 'own');
    await expect.poll(() => listPaths(source.device, ownSpace.spaceId)).toEqual(['/own.txt']);

    const promotedSpace = await promoteMirror();

    expect(await ownSpace.readText(ownFile.id)).toBe('own');
    expect(await promotedSpace.readText(file.id)).toBe('copied');
  });

  it('works after the mirror has lost its index', async () => {
    const { source, mirror, file, promoteMirror } = await startWithCopiedFile();
    await source.agent.stop();
    await mirror.agent.stop();
    await deleteIndex(mirror.agent);
    await mirror.agent.start();

    expect(await (await promoteMirror()).readText(file.id)).toBe('copied');
  });

  it('finishes after a restart that follows the move of the files', async () => {
    const { mirror, mirrorDisk, file, promoteMirror } = await startWithCopiedFile();
    let hasMovedFiles = false;
    mirrorDisk.beforeCall = ({ name, toPath }) => {
      if (hasMovedFiles) throw new TuckloftError('disk_error');
      hasMovedFiles = name === 'rename' && toPath?.startsWith('/Private/') === true;
    };
    const promotedSpace = await promoteMirror();
    await mirror.agent.stop();

    mirrorDisk.beforeCall = undefined;
    await mirror.agent.start();

    expect(hasMovedFiles).toBe(true);
    expect(await promotedSpace.readText(file.id)).toBe('copied');
  });

  it('lets the old node keep the new second copy beside its own files', async () => {
    const { source, mirror, space, setMirror, promoteMirror } = await startWithCopiedFile();
    const ownerHub = source.device.account.hub;
    await promoteMirror();
    await ownerHub.call('DELETE /nodes/:id', { id: source.node.id });
    const { privateSpaceId } = await pairTestAgent(source.agent, ownerHub);

    await setMirror(source.node.id, mirror);
    await expect.poll(() => getHealth(mirror).mirror?.lastSyncedAt).toBeTruthy();

    expect(await readSpaceTree(source, space.spaceId)).toMatchObject({
      '/Trips/plan.txt': 'copied',
    });
    const ownSpace = createSpaceClient(space.connection, privateSpaceId);
    expect(await ownSpace.listPaths()).toEqual(['/Trips', '/Trips/plan.txt']);
  });
});
