import { join } from 'node:path';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { Transfer } from '@tuckloft/core/transfers/transfer';
import type { CleanupStack } from '../cleanup-stack';
import type { TestDevice } from './client-fixture';
import { writeRandomFile } from '../data/random-file';
import { createTemporaryDirectory } from '../temporary-directory';
import { waitUntil } from '../wait-until';

export function getTransfer(device: TestDevice, transferId: string): Transfer {
  const transfer = device.account.transfers.store
    .getState()
    .transfers.find(({ id }) => id === transferId);
  if (!transfer) throw new Error(`transfer ${transferId} is not listed`);
  return transfer;
}

export async function waitForTransfer(device: TestDevice, transferId: string): Promise<Transfer> {
  const [transfer] = await device.account.transfers.waitForTransfers([transferId]);
  if (!transfer) throw new Error(`transfer ${transferId} is not in the queue`);
  return transfer;
}

export async function enqueueText(
  device: TestDevice,
  spaceId: string,
  path: string,
  text = path,
): Promise<string> {
  const [transferId = ''] = await device.account.transfers.enqueueUploads(spaceId, [
    { path, content: { text } },
  ]);
  return transferId;
}

/** Creates a local file of random bytes, and queues it for `/video.bin`. */
export async function enqueueRandomFile(
  cleanup: CleanupStack,
  device: TestDevice,
  spaceId: string,
  sizeBytes: number,
) {
  const localPath = join(await createTemporaryDirectory(cleanup), 'video.bin');
  await writeRandomFile(localPath, sizeBytes);
  const upload = { path: '/video.bin', content: { localUri: localPath, sizeBytes } };
  const [transferId = ''] = await device.account.transfers.enqueueUploads(spaceId, [upload]);
  return { transferId, localPath };
}

export async function listEntries(device: TestDevice, spaceId: string): Promise<FileEntry[]> {
  return (await device.account.files.listFiles(spaceId, { recursive: true })).files;
}

export async function listPaths(device: TestDevice, spaceId: string): Promise<string[]> {
  return (await listEntries(device, spaceId)).map(({ path }) => path).sort();
}

/** Resolves once the upload is stored and the device's listing shows it. */
export async function waitForStoredFile(
  device: TestDevice,
  transferId: string,
): Promise<FileEntry> {
  const { spaceId, fileId, error } = await waitForTransfer(device, transferId);
  if (!fileId) throw new Error(`upload failed: ${error}`);
  await waitUntil(async () => (await listEntries(device, spaceId)).some(({ id }) => id === fileId));
  return device.account.files.getFile(fileId);
}

export async function uploadText(
  device: TestDevice,
  spaceId: string,
  path: string,
  text?: string,
): Promise<FileEntry> {
  return waitForStoredFile(device, await enqueueText(device, spaceId, path, text));
}

export function renameFile(device: TestDevice, { id, spaceId, name }: FileEntry, newName: string) {
  return device.account.transfers.runFileAction({
    spaceId,
    name,
    operation: { type: 'move', fileId: id, name: newName },
  });
}

export async function listReplicaPaths({ account }: TestDevice): Promise<string[]> {
  const rows = await account.database.queryRows<{ path: string }>(
    'SELECT path FROM files ORDER BY path',
  );
  return rows.map(({ path }) => path);
}
