import { readFile, rm, writeFile } from 'node:fs/promises';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { SCRUB_INTERVAL_MS } from '@tuckloft/vault/scrub/scrub-feature';
import { describe, expect, it } from 'vitest';
import { openBackupPhone, PHOTO_DIRECTORY } from '../../support/system/backup-fixture';
import { createDiskHook } from '../../support/vault/intercepted-disk';
import {
  damageFile,
  getHealth,
  getLocalPath,
  openPrivateSpace,
  scrubNode,
  startMirroredSystem,
} from '../../support/system/mirror-fixture';
import { startTestSystem } from '../../support/system/system-fixture';
import { setUpSystemSuite } from '../../support/system/system-suite';

const { hub, cleanup } = await setUpSystemSuite();

describe('a scrub without a second copy', () => {
  /** The node gets no change events, so only a scrub looks at the disk. */
  async function startUnwatchedSystem() {
    const diskHook = createDiskHook();
    const system = await startTestSystem(cleanup, hub, {
      agent: {
        wrapDisk: (disk) => ({ ...diskHook.wrapDisk(disk), watchDirectory: () => () => undefined }),
      },
    });
    return { system, diskHook, space: openPrivateSpace(system.device, system.node.id) };
  }

  it('finds damage by itself after a month', async () => {
    const { system, space } = await startUnwatchedSystem();
    await damageFile(system, await space.uploadFile('/a.txt', 'original'));

    system.agent.clock.advanceTime(SCRUB_INTERVAL_MS);

    await expect.poll(() => getHealth(system).damagedFileCount).toBe(1);
  });

  it('takes an outside edit as a new version, not as damage', async () => {
    const { system, space } = await startUnwatchedSystem();
    await writeFile(getLocalPath(system, await space.uploadFile('/a.txt', 'original')), 'modified');

    await scrubNode(system.device, system);

    expect(getHealth(system).damagedFileCount).toBe(0);
    expect((await space.getFile('/a.txt')).version).toBe(2);
  });

  it('continues after a restart without reading the checked files again', async () => {
    const { system, space, diskHook } = await startUnwatchedSystem();
    await space.uploadFile('/first.txt', 'first');
    await space.uploadFile('/second.txt', 'second');
    let isInterrupted = false;
    diskHook.beforeCall = ({ name, path }) => {
      // The first file takes long enough for the scrub to save its cursor.
      if (name === 'read' && path.endsWith('/first.txt')) system.agent.clock.advanceTime(1_000);
      if (name !== 'read' || !path.endsWith('/second.txt')) return;
      isInterrupted = true;
      throw new TuckloftError('disk_missing');
    };
    await space.connection.call('POST /storage/scrub', {});
    await expect.poll(() => isInterrupted).toBe(true);
    await system.agent.stop();

    const readPaths: string[] = [];
    diskHook.beforeCall = ({ name, path }) =>
      name === 'read' && path.endsWith('.txt') && readPaths.push(path);
    await system.agent.start();

    await expect.poll(() => getHealth(system).lastScrubAt).not.toBeNull();
    expect(readPaths).toEqual([`/Private/${system.device.email}/second.txt`]);
  });

  it('counts a file that cannot be examined as damaged, and goes on', async () => {
    const { system, space, diskHook } = await startUnwatchedSystem();
    await space.uploadFile('/first.txt', 'first');
    await damageFile(system, await space.uploadFile('/second.txt', 'second'));
    diskHook.beforeCall = ({ path }) => {
      if (path.endsWith('/first.txt')) throw new TuckloftError('disk_error');
    };

    await scrubNode(system.device, system);

    expect(getHealth(system).damagedFileCount).toBe(2);
  });

  it('names a damaged private file to its owner only', async () => {
    const { system, space } = await startUnwatchedSystem();
    const memberSpace = openPrivateSpace(await system.addMember('readwrite'), system.node.id);
    const file = await memberSpace.uploadFile('/diary.txt', 'private');
    await damageFile(system, file);

    await scrubNode(system.device, system);

    const route = 'GET /storage/damaged-files';
    expect(await memberSpace.connection.call(route, {})).toEqual({ files: [file], otherCount: 0 });
    expect(await space.connection.call(route, {})).toEqual({ files: [], otherCount: 1 });
  });

  it('leads a phone that still has the photo to repair it', async () => {
    const { system, space } = await startUnwatchedSystem();
    const phone = await openBackupPhone(system.device, space.spaceId);
    const photo = phone.addPhoto();
    await phone.backup.updateSettings({ enabled: true });
    await expect.poll(() => phone.listItems('verified')).toHaveLength(1);
    const file = await space.getFile(`/${PHOTO_DIRECTORY}/${photo.name}`);
    await damageFile(system, file);

    await scrubNode(system.device, system);

    await expect.poll(() => readFile(getLocalPath(system, file))).toEqual(Buffer.from(photo.bytes));
    await expect.poll(() => getHealth(system).damagedFileCount).toBe(0);
  });
});

describe('a scrub with a second copy', () => {
  async function startWithCopiedFile() {
    const system = await startMirroredSystem(cleanup, hub);
    const file = await system.space.uploadFile('/Trips/a.txt', 'original');
    await system.syncCopy();
    return { ...system, file };
  }

  it('repairs the source from the copy', async () => {
    const { source, file } = await startWithCopiedFile();
    await damageFile(source, file);

    await scrubNode(source.device, source);

    await expect.poll(() => readFile(getLocalPath(source, file), 'utf8')).toBe('original');
    await expect.poll(() => getHealth(source).damagedFileCount).toBe(0);
  });

  it('repairs a damaged copy from the source', async () => {
    const { source, mirror, file } = await startWithCopiedFile();
    await damageFile(mirror, file);

    await scrubNode(source.device, mirror);

    await expect.poll(() => readFile(getLocalPath(mirror, file), 'utf8')).toBe('original');
  });

  it('fetches again what another program deleted from the copy', async () => {
    const { source, mirror, file } = await startWithCopiedFile();
    await rm(`${mirror.agent.storageDirectory}/Copies`, { recursive: true });

    await scrubNode(source.device, mirror);

    await expect.poll(() => readFile(getLocalPath(mirror, file), 'utf8')).toBe('original');
  });

  it('never copies damage', async () => {
    const { source, mirror, space, setMirror, readCopy } = await startMirroredSystem(cleanup, hub);
    await setMirror(null);
    await damageFile(source, await space.uploadFile('/damaged.txt', 'original'));
    await space.uploadFile('/intact.txt', 'intact');

    await setMirror(mirror.node.id);

    await expect
      .poll(() => getHealth(source).mirror)
      .toMatchObject({
        pendingFileCount: 1,
        error: 'Damaged files are not copied until they are repaired.',
      });
    expect(await readCopy()).toEqual({ '/intact.txt': 'intact' });
  });
});
