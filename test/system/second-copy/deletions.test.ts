import { readFile, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { RETENTION_MS } from '@tuckloft/core/rules/limits';
import { getJournalPath } from '@tuckloft/vault/storage/layout';
import { describe, expect, it } from 'vitest';
import { writeOutsideFile } from '../../support/vault/disk-tree';
import {
  deleteIndex,
  getHealth,
  getLocalPath,
  getSpaceDirectories,
  openPrivateSpace,
  readSpaceTree,
  startMirroredSystem,
  takeDiskSnapshot,
  uploadAlbum,
} from '../../support/system/mirror-fixture';
import { createSpaceClient } from '../../support/vault/space-client';
import { setUpSystemSuite } from '../../support/system/system-suite';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const { hub, cleanup } = await setUpSystemSuite();
const ALBUM_FILE_COUNT = 10;

async function startWithCopiedAlbum() {
  const system = await startMirroredSystem(cleanup, hub);
  const album = await uploadAlbum(system.space, ALBUM_FILE_COUNT);
  await system.syncCopy();
  const getHeldCount = () => getHealth(system.source).mirror?.heldDeletionCount;
  return { ...system, album, getHeldCount, albumTree: await system.readCopy() };
}

describe('a mass deletion', () => {
  async function startWithDeletedAlbum() {
    const system = await startWithCopiedAlbum();
    await system.space.deleteFile(system.album.id);
    await system.syncCopy();
    return system;
  }

  it('stays held after the mirror restarts', async () => {
    const { mirror, syncCopy, readCopy, albumTree, getHeldCount } = await startWithDeletedAlbum();

    await mirror.agent.restart();
    await syncCopy();

    expect(getHeldCount()).toBe(ALBUM_FILE_COUNT);
    expect(await readCopy()).toEqual(albumTree);
  });

  it('goes to the mirror’s trash once the owner confirms it', async () => {
    const { space, readCopy, listCopyTrash, getHeldCount } = await startWithDeletedAlbum();

    await space.connection.call('POST /mirror/held-deletions', { decision: 'delete' });

    await expect.poll(getHeldCount).toBe(0);
    expect(await readCopy()).toEqual({});
    expect(await listCopyTrash()).toHaveLength(ALBUM_FILE_COUNT);
  });

  it('is undone from the copy when the owner puts the files back', async () => {
    const { source, space, albumTree, getHeldCount } = await startWithDeletedAlbum();
    await space.emptyTrash();

    await space.connection.call('POST /mirror/held-deletions', { decision: 'restore' });

    await expect.poll(getHeldCount).toBe(0);
    expect(await readSpaceTree(source, space.spaceId)).toEqual(albumTree);
  });

  it('keeps a file whose content another space gains', async () => {
    const { source, space, syncCopy, readCopy, albumTree } = await startWithDeletedAlbum();

    await createSpaceClient(space.connection, source.sharedSpaceId).uploadFile('/0.txt', '0.txt');
    await syncCopy();

    expect(await readCopy()).toEqual(albumTree);
  });

  it('is no longer held once it is restored from the trash', async () => {
    const { space, album, syncCopy, getHeldCount } = await startWithDeletedAlbum();

    await space.runOperation({ type: 'restore', fileId: album.id });
    await syncCopy();

    expect(getHeldCount()).toBe(0);
  });
});

describe('the copy is kept whole', () => {
  it('while most files of the source are missing', async () => {
    const { source, album, readCopy, albumTree } = await startWithCopiedAlbum();

    await rename(
      getLocalPath(source, album),
      join(await createTemporaryDirectory(cleanup), 'Album'),
    );

    await expect
      .poll(() => getHealth(source).mirror?.error)
      .toBe('Copying is paused while files are missing.');
    expect(await readCopy()).toEqual(albumTree);
  });

  it('when the source starts without its disk, and its age is still reported', async () => {
    const { source, readCopy, albumTree } = await startWithCopiedAlbum();
    await source.agent.stop();

    await rm(source.agent.storageDirectory, { recursive: true });
    await source.agent.start();

    expect(getHealth(source).disk).toBe('missing');
    expect(getHealth(source).mirror?.lastSyncedAt).toBeTruthy();
    expect(await readCopy()).toEqual(albumTree);
  });

  it('when the source loses its index and journal, and nothing is sent again', async () => {
    const { source, mirror, space, syncCopy, readCopy, albumTree } = await startWithCopiedAlbum();
    const copiedPath = getLocalPath(mirror, await space.getFile('/Album/0.txt'));
    const { ino } = await stat(copiedPath);
    const journalPath = getJournalPath(getSpaceDirectories(source, space.spaceId));
    await source.agent.stop();

    await deleteIndex(source.agent);
    await rm(join(source.agent.storageDirectory, journalPath));
    await source.agent.start();
    await syncCopy();

    expect(await readCopy()).toEqual(albumTree);
    expect((await stat(copiedPath)).ino).toBe(ino);
  });

  it('when the source is rolled back to a snapshot', async () => {
    const { source, space, syncCopy, readCopy } = await startMirroredSystem(cleanup, hub);
    const file = await space.uploadFile('/notes.txt', 'last week');
    const rollBackDisk = await takeDiskSnapshot(cleanup, source.agent);
    await space.editFile(file, 'today');
    await space.uploadFile('/new.txt', 'added today');
    await syncCopy();

    await rollBackDisk();
    await syncCopy();

    expect(await readCopy()).toEqual({
      '/notes.txt': 'last week',
      '/notes (2).txt': 'today',
      '/new.txt': 'added today',
    });
    expect(getHealth(source).mirror?.heldDeletionCount).toBe(2);
  });
});

describe('a file that vanishes from the source’s disk', () => {
  it('is held when a user stored it', async () => {
    const { source, space, readCopy, albumTree, getHeldCount } = await startWithCopiedAlbum();

    await rm(getLocalPath(source, await space.getFile('/Album/0.txt')));

    await expect.poll(getHeldCount).toBe(1);
    expect(await readCopy()).toEqual(albumTree);
  });

  it('goes to the mirror’s trash when another program added it', async () => {
    const { source, space, syncCopy, listCopyTrash } = await startWithCopiedAlbum();
    const disk = createNodeDisk(source.privateDirectory);
    const rescanDisk = () =>
      space.connection.call('POST /storage/missing-files', { decision: 'rescan' });
    await writeOutsideFile(disk, '/draft.tmp', 'temporary');
    await rescanDisk();
    await syncCopy();

    await disk.remove('/draft.tmp');
    await rescanDisk();
    await syncCopy();

    expect(await listCopyTrash()).toEqual(['temporary']);
  });
});

// This comes last, because it advances the clock of the hub that the whole file shares.
it('removes an erased space from the copy, with its names', async () => {
  const { source, mirror, space, syncCopy, readCopy } = await startMirroredSystem(cleanup, hub);
  const ownerHub = source.device.account.hub;
  const fetchGrant = async () =>
    (await ownerHub.call('GET /nodes/:id/grants', { id: source.node.id })).grants[0];
  const memberSpace = openPrivateSpace(await source.addMember('readwrite'), source.node.id);
  await memberSpace.uploadFile('/diary.txt', 'private');
  await syncCopy();
  const grantInput = { id: (await fetchGrant())?.id ?? '' };
  await ownerHub.call('DELETE /grants/:id', grantInput);
  await ownerHub.call('POST /grants/:id/erase-notice', grantInput);
  hub.clock.advanceTime(RETENTION_MS);
  await expect
    .poll(() => source.agent.getVault().context.access.getState().accessList?.erasableSpaceIds)
    .toEqual([memberSpace.spaceId]);

  await space.connection.call('DELETE /spaces/:id', { id: memberSpace.spaceId });

  const journalPath = getJournalPath(getSpaceDirectories(mirror, memberSpace.spaceId));
  await expect
    .poll(() => readFile(join(mirror.agent.storageDirectory, journalPath), 'utf8'))
    .toBe('');
  await expect.poll(() => readCopy(memberSpace.spaceId)).toEqual({});
});
