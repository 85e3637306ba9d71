import type { ClientParts } from '@tuckloft/core/client/client-parts';
import { SLOW_RESPONSE_MS } from '@tuckloft/core/client/observed-hub-client';
import { rejectOnAbort } from '@tuckloft/core/async/cancellation';
import { describe, expect, it } from 'vitest';
import { startTestDevice } from '../support/system/client-fixture';
import {
  listEntries,
  listPaths,
  listReplicaPaths,
  renameFile,
  uploadText,
} from '../support/system/device-actions';
import { startTestSystem } from '../support/system/system-fixture';
import { setUpSystemSuite } from '../support/system/system-suite';

const { hub, cleanup } = await setUpSystemSuite();

describe('the replica', () => {
  it('shows a change from another device without a refresh', async () => {
    const { device, addDevice, privateSpaceId } = await startTestSystem(cleanup, hub);
    const otherDevice = await addDevice();
    const changedPaths: string[] = [];
    otherDevice.account.files.subscribeToChanges(({ events }) =>
      changedPaths.push(...events.map(({ payload }) => payload.file.path)),
    );

    await uploadText(device, privateSpaceId, '/notes.txt');

    await expect.poll(() => changedPaths).toEqual(['/notes.txt']);
    expect(await listReplicaPaths(otherDevice)).toEqual(['/notes.txt']);
  });

  it('fills by itself after signing in to an account that has files', async () => {
    const { device, privateSpaceId } = await startTestSystem(cleanup, hub);
    await uploadText(device, privateSpaceId, '/notes.txt');

    const newDevice = await startTestDevice(cleanup, hub, { email: device.email });

    await expect.poll(() => listReplicaPaths(newDevice)).toEqual(['/notes.txt']);
  });

  it('catches up on a folder rename when the network returns', async () => {
    const { device, addDevice, privateSpaceId } = await startTestSystem(cleanup, hub);
    const file = await uploadText(device, privateSpaceId, '/Trips/plan.txt');
    const otherDevice = await addDevice();
    otherDevice.switchNetwork('offline');
    await renameFile(device, await device.account.files.getFile(file.parentId ?? ''), 'Travel');
    expect(await listPaths(otherDevice, privateSpaceId)).toEqual(['/Trips', '/Trips/plan.txt']);

    otherDevice.switchNetwork('wifi');

    await expect.poll(() => listReplicaPaths(otherDevice)).toEqual(['/Travel', '/Travel/plan.txt']);
  });

  it('loses and doubles nothing when the app dies between fetching and saving events', async () => {
    const { device, addDevice, privateSpaceId } = await startTestSystem(cleanup, hub);
    let lostWriteCount = 0;
    let losesWrites = false;
    const overrideParts = ({ databases }: ClientParts): Partial<ClientParts> => ({
      databases: {
        ...databases,
        async openDatabase(name) {
          const database = await databases.openDatabase(name);
          return {
            ...database,
            async runBatch(statements) {
              if (!losesWrites || !statements.some(({ sql }) => sql.includes('INTO files'))) {
                return database.runBatch(statements);
              }
              lostWriteCount += 1;
              throw new Error('process was killed');
            },
          };
        },
      },
    });
    const crashingDevice = await addDevice({ overrideParts });
    losesWrites = true;
    await uploadText(device, privateSpaceId, '/a.txt');
    await uploadText(device, privateSpaceId, '/b.txt');
    await expect.poll(() => lostWriteCount).toBeGreaterThan(0);
    await crashingDevice.stop();

    losesWrites = false;
    await crashingDevice.start();

    await expect.poll(() => listReplicaPaths(crashingDevice)).toEqual(['/a.txt', '/b.txt']);
  });

  it('answers listings while the hub is merely slow', async () => {
    let isHubSlow = false;
    const overrideParts = ({ fetch }: ClientParts): Partial<ClientParts> => ({
      fetch: (url, init) =>
        isHubSlow
          ? rejectOnAbort(new Promise(() => {}), init.signal ?? undefined)
          : fetch(url, init),
    });
    const { device, privateSpaceId } = await startTestSystem(cleanup, hub, {
      device: { overrideParts },
    });
    await uploadText(device, privateSpaceId, '/notes.txt');

    isHubSlow = true;
    await device.restart();
    device.clock.advanceTime(SLOW_RESPONSE_MS);

    await expect.poll(() => device.account.nodes.store.getState().isHubReachable).toBe(false);
    expect(await listPaths(device, privateSpaceId)).toEqual(['/notes.txt']);
  });
});

describe('a member', () => {
  it('sees the files that were there before the grant, and no private ones', async () => {
    const { device, addMember, sharedSpaceId, privateSpaceId } = await startTestSystem(
      cleanup,
      hub,
    );
    await uploadText(device, sharedSpaceId, '/recipes.txt');
    await uploadText(device, privateSpaceId, '/diary.txt');

    const member = await addMember('read');

    expect(await listReplicaPaths(member)).toEqual(['/recipes.txt']);
  });

  it('loses the node and its files when revoked, and is told until that is dismissed', async () => {
    const { device, node, addMember, sharedSpaceId } = await startTestSystem(cleanup, hub);
    await uploadText(device, sharedSpaceId, '/recipes.txt');
    const member = await addMember('readwrite');
    const { grants } = await device.account.hub.call('GET /nodes/:id/grants', { id: node.id });

    for (const { id } of grants) await device.account.hub.call('DELETE /grants/:id', { id });

    await expect.poll(() => listReplicaPaths(member)).toEqual([]);
    await expect(listEntries(member, sharedSpaceId)).rejects.toThrow('Access removed');
    await member.restart();
    const { store, dismissRevokedNodes } = member.account.nodes;
    expect(store.getState()).toMatchObject({
      nodes: [],
      revokedNodes: [{ id: node.id, name: node.name }],
    });
    await dismissRevokedNodes();
    await member.account.sync.syncNow();
    expect(store.getState().revokedNodes).toEqual([]);
  });
});
