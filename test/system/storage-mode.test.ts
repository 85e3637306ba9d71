import { createNodeHasher } from '@tuckloft/agent/adapters/hasher';
import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import { createNodeNetwork } from '@tuckloft/agent/network/node-network';
import { importSource } from '@tuckloft/app/src/features/storage-mode/import-source';
import {
  openStorageMode,
  type StorageMode,
  type StorageModeParts,
} from '@tuckloft/app/src/features/storage-mode/storage-mode';
import { systemClock } from '@tuckloft/core/ports/clock';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import { MemoryGallery } from '@tuckloft/dev/stand-ins/memory-gallery';
import { createMemorySecureStore } from '@tuckloft/dev/stand-ins/memory-secure-store';
import { createSwitchableNetwork } from '@tuckloft/dev/stand-ins/switchable-network';
import type { Vault } from '@tuckloft/vault/create-vault';
import { assert, describe, expect, it } from 'vitest';
import { startTestDevice } from '../support/system/client-fixture';
import { listEntries } from '../support/system/device-actions';
import { createMemoryStorage } from '../support/memory-storage';
import { setUpSystemSuite } from '../support/system/system-suite';
import { createTestLogger } from '../support/test-logger';
import { waitUntil } from '../support/wait-until';

const { hub, cleanup } = await setUpSystemSuite();

function createPhoneParts() {
  const disk = createMemoryDisk({ isDurable: false });
  return {
    settingsStorage: createMemoryStorage(),
    secureStore: createMemorySecureStore(),
    logger: createTestLogger('storage mode').logger,
    dimScreen: async () => async () => {},
    openNodeParts: async () => ({
      name: 'Spare phone',
      platform: 'ios',
      agentVersion: '0.1.0',
      disk,
      indexFile: { open: async () => openSqliteDatabase(':memory:'), delete: async () => {} },
      network: createNodeNetwork({ hubUrl: hub.url }),
      networkMonitor: createSwitchableNetwork(),
      createHasher: createNodeHasher,
      clock: systemClock,
    }),
  } satisfies StorageModeParts;
}

async function launchApp(parts: StorageModeParts): Promise<StorageMode> {
  const storageMode = await openStorageMode(parts);
  cleanup.add(() => storageMode.setForeground(false));
  await storageMode.setForeground(true);
  return storageMode;
}

function getVault({ store }: StorageMode): Vault {
  const { vault } = store.getState();
  assert(vault);
  return vault;
}

async function startPairedPhone() {
  const parts = createPhoneParts();
  const storageMode = await launchApp(parts);
  await storageMode.turnOn(hub.url);
  const { hubStatus, report, nodeId } = getVault(storageMode);
  const device = await startTestDevice(cleanup, hub);
  await waitUntil(() => hubStatus.getState().pairing !== null);
  const code = hubStatus.getState().pairing?.code ?? '';
  await device.account.hub.call('POST /nodes/claim', { code });
  await waitUntil(() => report.getState().spaceUsage.length > 0);

  async function fetchNode() {
    await device.account.nodes.refreshNodes();
    const [node] = device.account.nodes.store.getState().nodes;
    assert(node);
    return node;
  }

  return { parts, storageMode, device, nodeId, fetchNode };
}

describe('the node of a phone', () => {
  it('declares no remote apps and no durable writes', async () => {
    const { fetchNode } = await startPairedPhone();

    const { capabilities } = await fetchNode();

    expect(capabilities).toMatchObject({ remoteApps: false, durableWrites: false });
  });

  it('is offline while the app is in the background', async () => {
    const { storageMode, fetchNode } = await startPairedPhone();

    await storageMode.setForeground(false);

    await expect.poll(fetchNode).toMatchObject({ status: 'offline' });
  });

  it('resumes with its pairing when the app is opened again', async () => {
    const { parts, storageMode, nodeId } = await startPairedPhone();
    await storageMode.setForeground(false);

    const { context } = getVault(await launchApp(parts));

    expect(context.access.getState().accessList).toMatchObject({ nodeId });
  });

  it('does not resume after it was turned off', async () => {
    const { parts, storageMode } = await startPairedPhone();
    await storageMode.turnOff();

    const { store } = await launchApp(parts);

    expect(store.getState().vault).toBeNull();
  });

  it('is a new node after a reinstall that kept the keychain', async () => {
    const { parts, nodeId } = await startPairedPhone();

    const storageMode = await launchApp({ ...createPhoneParts(), secureStore: parts.secureStore });
    await storageMode.turnOn(hub.url);

    expect(getVault(storageMode).nodeId).not.toBe(nodeId);
  });

  it('starts on a retry after its key could not be read', async () => {
    const parts = createPhoneParts();
    const storageMode = await launchApp(parts);
    parts.secureStore.setLocked(true);
    await storageMode.turnOn(hub.url);
    expect(storageMode.store.getState().startError).toBeInstanceOf(Error);

    parts.secureStore.setLocked(false);
    await storageMode.turnOn(hub.url);

    expect(storageMode.store.getState().vault).not.toBeNull();
  });
});

describe("importing the phone's own photos", () => {
  async function setUpImport() {
    const { storageMode, device, fetchNode } = await startPairedPhone();
    const spaceId = (await fetchNode()).spaces.find(({ kind }) => kind === 'private')?.id ?? '';
    const gallery = new MemoryGallery();
    gallery.addAsset({ name: 'a.jpg', bytes: Uint8Array.of(1), createdAtMs: Date.UTC(2026, 4, 9) });
    const importGallery = () =>
      importSource(
        { sourceId: 'gallery', source: gallery, destinationPath: '/Photos' },
        {
          account: device.account,
          vault: getVault(storageMode),
          spaceId,
          signal: new AbortController().signal,
          onProgress() {},
        },
      );
    return { device, spaceId, gallery, importGallery };
  }

  it('files them by month in the private space', async () => {
    const { device, spaceId, importGallery } = await setUpImport();

    await importGallery();

    await expect
      .poll(() => listEntries(device, spaceId))
      .toContainEqual(expect.objectContaining({ path: '/Photos/2026/05/a.jpg' }));
  });

  it('adds only what is new on a second run', async () => {
    const { gallery, importGallery } = await setUpImport();
    await importGallery();
    gallery.addAsset({ name: 'b.jpg', bytes: Uint8Array.of(2) });

    expect(await importGallery()).toEqual({ addedCount: 1, failedItems: [] });
  });

  it('reports a photo that cannot be read, and adds the others', async () => {
    const { gallery, importGallery } = await setUpImport();
    gallery.addAsset({ name: 'b.jpg', bytes: Uint8Array.of(2), readFault: 'fail' });

    expect(await importGallery()).toMatchObject({
      addedCount: 1,
      failedItems: [{ name: 'b.jpg' }],
    });
  });
});
