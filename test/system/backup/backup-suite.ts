import { randomUUID } from 'node:crypto';
import { createMediaWorkerClient } from '@tuckloft/agent/media/media-worker-client';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { afterAll, afterEach, beforeAll } from 'vitest';
import type { TestAgentOptions } from '../../support/system/agent-fixture';
import { openBackupPhone } from '../../support/system/backup-fixture';
import { createCleanupStack } from '../../support/cleanup-stack';
import type { TestDevice } from '../../support/system/client-fixture';
import { listEntries } from '../../support/system/device-actions';
import { startTestHub, type TestHub } from '../../support/system/hub-fixture';
import { startTestSystem } from '../../support/system/system-fixture';
import { waitUntil } from '../../support/wait-until';

/** Registers the hooks of one hub per file. Returns a function that starts a node and a phone. */
export function setUpBackupSuite() {
  const suiteCleanup = createCleanupStack();
  const cleanup = createCleanupStack();
  const mediaWorker = createMediaWorkerClient(['--import', 'tsx']);
  suiteCleanup.add(mediaWorker.stopWorker);
  let hub: TestHub;
  beforeAll(async () => {
    hub = await startTestHub(suiteCleanup);
  });
  afterEach(cleanup.runAll);
  afterAll(suiteCleanup.runAll);

  return async function startBackupSystem(agentOptions?: Partial<TestAgentOptions>) {
    const system = await startTestSystem(cleanup, hub, { agent: { mediaWorker, ...agentOptions } });
    return { ...system, phone: await openBackupPhone(system.device, system.privateSpaceId) };
  };
}

/** Resolves once the device's listing of the space has exactly `fileCount` files. */
export async function waitForFiles(
  device: TestDevice,
  spaceId: string,
  fileCount: number,
): Promise<FileEntry[]> {
  const listFiles = async () =>
    (await listEntries(device, spaceId)).filter(({ isFolder }) => !isFolder);
  await waitUntil(async () => (await listFiles()).length === fileCount);
  return listFiles();
}

export function trashItem(
  device: TestDevice,
  spaceId: string,
  item: { fileId: string | null } | undefined,
) {
  if (!item?.fileId) throw new Error('item has no fileId');
  const operation = { type: 'delete', fileId: item.fileId } as const;
  return device.account
    .getSpaceConnection(spaceId)
    .call('POST /operations', { operationId: randomUUID(), operation });
}
