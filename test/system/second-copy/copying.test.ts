import { randomBytes } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { CHUNK_BYTES, RETENTION_MS } from '@tuckloft/core/rules/limits';
import { createPeerConnections } from '@tuckloft/vault/hub/peer-connections';
import { describe, expect, it } from 'vitest';
import {
  getHealth,
  getLocalPath,
  openPrivateSpace,
  startMirroredSystem,
} from '../../support/system/mirror-fixture';
import type { DiskCall } from '../../support/vault/intercepted-disk';
import { createSpaceClient, hashContent } from '../../support/vault/space-client';
import { setUpSystemSuite } from '../../support/system/system-suite';

const { hub, cleanup, fileCleanup } = await setUpSystemSuite();

describe('the copy of a family’s node', async () => {
  const { source, mirror, space, connect, syncCopy } = await startMirroredSystem(fileCleanup, hub);
  const member = await source.addMember('readwrite');
  const memberFile = await openPrivateSpace(member, source.node.id).uploadFile(
    '/diary.txt',
    'member',
  );
  await space.uploadFile('/Trips/plan.txt', 'owner');
  await createSpaceClient(connect(source), source.sharedSpaceId).uploadFile('/list.txt', 'shared');
  await syncCopy();

  it.each([
    ['shared', 'Shared/list.txt'],
    ['owner', `Private/${source.device.email}/Trips/plan.txt`],
    ['member', `Private/${member.email}/diary.txt`],
  ])('has the %s file under its own name', async (text, path) => {
    const copyDirectory = `Copies/Study PC ${source.node.id.slice(-6)}`;
    expect(await readFile(join(mirror.agent.storageDirectory, copyDirectory, path), 'utf8')).toBe(
      text,
    );
  });

  it('counts toward the used bytes of the mirror', async () => {
    await expect.poll(() => mirror.agent.getVault().report.getState().usedBytes).toBe(17);
  });

  it('is not listed to the owner', async () => {
    const copiedSpace = createSpaceClient(connect(mirror), source.privateSpaceId);
    await expect(copiedSpace.listFiles()).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is not served to the owner', async () => {
    const copiedSpace = createSpaceClient(connect(mirror), memberFile.spaceId);
    await expect(copiedSpace.readText(memberFile.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is not served to another source of the same mirror', async () => {
    const otherSource = await source.addNode();
    const settings = { id: otherSource.node.id, mirrorNodeId: mirror.node.id };
    await source.device.account.hub.call('PATCH /nodes/:id', settings);
    const connections = createPeerConnections(otherSource.agent.getVault().context);
    cleanup.add(connections.close);

    const { spaceId, contentHash } = memberFile;
    const request = connections
      .getConnection(mirror.node.id)
      .call('GET /mirror/content', { spaceId, contentHash, offset: 0 });

    await expect(request).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('cannot be erased while it is in use', async () => {
    const request = connect(mirror).call('DELETE /copies/:id', { id: source.node.id });
    await expect(request).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('a rename or move', async () => {
  const { source, mirror, space, syncCopy, readCopy } = await startMirroredSystem(fileCleanup, hub);
  const getCopyInode = async (path: string, spaceId = space.spaceId) =>
    (await stat(getLocalPath(mirror, { spaceId, path }))).ino;

  it('renames a folder in the copy without sending its files again', async () => {
    await space.uploadFile('/Old/a.txt', 'renamed');
    await syncCopy();
    const inode = await getCopyInode('/Old/a.txt');

    await space.runOperation({
      type: 'move',
      fileId: (await space.getFile('/Old')).id,
      name: 'New',
    });
    await syncCopy();

    expect(await getCopyInode('/New/a.txt')).toBe(inode);
  });

  it('moves a file to another space without sending it again', async () => {
    const file = await space.uploadFile('/moved.txt', 'moved');
    await syncCopy();
    const inode = await getCopyInode('/moved.txt');

    await space.runOperation({ type: 'move', fileId: file.id, spaceId: source.sharedSpaceId });
    await syncCopy();

    expect(await getCopyInode('/moved.txt', source.sharedSpaceId)).toBe(inode);
  });

  it('follows two files that swap names', async () => {
    const left = await space.uploadFile('/left.txt', 'left');
    const right = await space.uploadFile('/right.txt', 'right');
    await syncCopy();

    await space.runOperation({ type: 'move', fileId: left.id, name: 'spare.txt' });
    await space.runOperation({ type: 'move', fileId: right.id, name: 'left.txt' });
    await space.runOperation({ type: 'move', fileId: left.id, name: 'right.txt' });
    await syncCopy();

    expect(await readCopy()).toMatchObject({ '/left.txt': 'right', '/right.txt': 'left' });
  });

  it('follows a folder that moves into its former child', async () => {
    await space.uploadFile('/Outer/Inner/a.txt', 'nested');
    const [outer, inner] = [await space.getFile('/Outer'), await space.getFile('/Outer/Inner')];
    await syncCopy();

    await space.runOperation({ type: 'move', fileId: outer.id, name: 'Former' });
    await space.runOperation({ type: 'move', fileId: inner.id, parentPath: '/' });
    await space.runOperation({ type: 'move', fileId: outer.id, parentPath: '/Inner' });
    await syncCopy();

    expect(await readCopy()).toMatchObject({ '/Inner/a.txt': 'nested', '/Inner/Former': null });
  });
});

describe('a second copy', () => {
  it('receives a new file by itself', async () => {
    const { space, readCopy } = await startMirroredSystem(cleanup, hub);
    await space.uploadFile('/a.txt', 'new');
    await expect.poll(() => readCopy()).toEqual({ '/a.txt': 'new' });
  });

  it('resumes a large file after the mirror restarts', async () => {
    const { source, mirror, mirrorDisk, space, syncCopy } = await startMirroredSystem(cleanup, hub);
    const content = randomBytes(2 * CHUNK_BYTES);
    const isIncomingWrite = ({ name, path }: DiskCall) =>
      name === 'write' && path.includes('/incoming/');
    mirrorDisk.beforeCall = (call) => {
      if (isIncomingWrite(call) && (call.offset ?? 0) > CHUNK_BYTES)
        throw new TuckloftError('disk_full');
    };
    const file = await space.uploadFile('/video.bin', content);
    await expect
      .poll(() => getHealth(source).mirror?.error)
      .toBe('Attic PC is full. Make room on it to continue.');

    await mirror.agent.stop();
    const resumedWrites: DiskCall[] = [];
    mirrorDisk.beforeCall = (call) => isIncomingWrite(call) && resumedWrites.push(call);
    await mirror.agent.start();
    await syncCopy();

    expect(resumedWrites[0]?.offset).toBe(CHUNK_BYTES);
    expect(hashContent(await readFile(getLocalPath(mirror, file)))).toBe(file.contentHash);
  });

  it('keeps deleted and replaced content in its trash for 30 days', async () => {
    const { mirror, space, syncCopy, readCopy, listCopyTrash } = await startMirroredSystem(
      cleanup,
      hub,
    );
    const deletedFile = await space.uploadFile('/a.txt', 'deleted');
    const editedFile = await space.uploadFile('/b.txt', 'replaced');
    await syncCopy();

    await space.deleteFile(deletedFile.id);
    await space.editFile(editedFile, 'current');
    await space.emptyTrash({ includeVersions: true });
    await syncCopy();

    expect(await readCopy()).toEqual({ '/b.txt': 'current' });
    expect((await listCopyTrash()).sort()).toEqual(['deleted', 'replaced']);
    mirror.agent.clock.advanceTime(RETENTION_MS);
    await expect.poll(listCopyTrash).toEqual([]);
  });

  it('continues after the source’s disk moves to another computer', async () => {
    const { source, space, syncCopy, readCopy } = await startMirroredSystem(cleanup, hub);
    await space.uploadFile('/a.txt', 'before');
    await syncCopy();
    await source.agent.stop();

    const { node } = await source.addNode({ storageDirectory: source.agent.storageDirectory });
    await openPrivateSpace(source.device, node.id).uploadFile('/b.txt', 'after');

    await expect.poll(() => readCopy()).toEqual({ '/a.txt': 'before', '/b.txt': 'after' });
  });

  it('reports that the mirror cannot be reached', async () => {
    const { source, mirror, setMirror } = await startMirroredSystem(cleanup, hub);
    await setMirror(null);
    await mirror.agent.stop();

    await setMirror(mirror.node.id);

    await expect
      .poll(() => getHealth(source).mirror)
      .toMatchObject({
        lastSyncedAt: null,
        error: 'Attic PC cannot be reached. Turn it on to continue.',
      });
  });

  it('stays on the mirror after it is stopped, until the owner erases it', async () => {
    const { source, mirror, space, connect, syncCopy, setMirror } = await startMirroredSystem(
      cleanup,
      hub,
    );
    await space.uploadFile('/a.txt', 'kept');
    await syncCopy();

    await setMirror(null);
    expect((await connect(mirror).call('GET /copies', {})).copies).toEqual([
      { sourceNodeId: source.node.id, sourceName: 'Study PC', sizeBytes: 4, isActive: false },
    ]);

    await connect(mirror).call('DELETE /copies/:id', { id: source.node.id });
    expect(await readdir(mirror.agent.storageDirectory)).not.toContain('Copies');
  });
});
