import { appendFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hashLocalFile } from '@tuckloft/agent/cli/local/file-source';
import { CHUNK_BYTES, RELAY_FALLBACK_MS } from '@tuckloft/core/rules/limits';
import { describe, expect, it } from 'vitest';
import {
  enqueueRandomFile,
  enqueueText,
  getTransfer,
  listPaths,
  uploadText,
  waitForStoredFile,
  waitForTransfer,
} from '../support/system/device-actions';
import { writeRandomFile } from '../support/data/random-file';
import { startTestSystem } from '../support/system/system-fixture';
import { setUpSystemSuite } from '../support/system/system-suite';
import { createTransferGate } from '../support/system/transfer-gate';

const FILE_BYTES = CHUNK_BYTES + 4_000_000;
const STALL_OFFSET = CHUNK_BYTES + 1_000_000;

const { hub, cleanup } = await setUpSystemSuite();

/** Starts an upload and stalls it after its first confirmed chunk. The quota fits one such file. */
async function startStalledUpload() {
  const gate = createTransferGate();
  const system = await startTestSystem(cleanup, hub, {
    device: { overrideParts: gate.overrideParts },
  });
  const { device, node, privateSpaceId, privateDirectory } = system;
  await device.account.hub.call('PATCH /nodes/:id', { id: node.id, quotaBytes: FILE_BYTES + 1000 });
  gate.stallAt(STALL_OFFSET);
  const upload = await enqueueRandomFile(cleanup, device, privateSpaceId, FILE_BYTES);
  await expect.poll(() => getTransfer(device, upload.transferId).doneBytes).toBe(CHUNK_BYTES);
  return { ...system, ...upload, gate, storedPath: join(privateDirectory, 'video.bin') };
}

/** Starts a download, and pauses it after its first chunk. */
async function startPausedDownload() {
  const { device, gate, localPath, transferId: uploadId } = await startStalledUpload();
  gate.release();
  const file = await waitForStoredFile(device, uploadId);
  gate.stallAt(STALL_OFFSET);
  const [transferId = ''] = await device.account.transfers.enqueueDownloads([file]);
  await expect.poll(gate.isStalled).toBe(true);
  gate.interrupt();
  await device.account.transfers.pauseTransfers([transferId]);
  return { device, gate, localPath, transferId };
}

describe('an upload', () => {
  it('reports its node, mode and size while it runs', async () => {
    const { device, transferId, node } = await startStalledUpload();

    expect(getTransfer(device, transferId)).toMatchObject({
      direction: 'upload',
      state: 'running',
      mode: 'direct',
      targetNodeId: node.id,
      totalBytes: FILE_BYTES,
    });
  });

  it('waits without using a retry while offline, then resumes after the confirmed chunk', async () => {
    const { device, gate, transferId, localPath, storedPath } = await startStalledUpload();

    device.switchNetwork('offline');
    await expect
      .poll(() => getTransfer(device, transferId))
      .toMatchObject({
        state: 'queued',
        waitReason: 'network',
        attempts: 0,
        doneBytes: CHUNK_BYTES,
      });
    gate.release();
    device.switchNetwork('wifi');

    expect(await waitForTransfer(device, transferId)).toMatchObject({
      state: 'done',
      doneBytes: FILE_BYTES,
    });
    expect(gate.startOffsets[1]).toBe(CHUNK_BYTES);
    expect(await hashLocalFile(storedPath)).toBe(await hashLocalFile(localPath));
  });

  it('resumes after the confirmed chunk when both the app and the node restart', async () => {
    const { device, agent, gate, transferId, localPath, storedPath } = await startStalledUpload();

    await device.stop();
    await agent.restart();
    gate.release();
    await device.start();

    await waitForStoredFile(device, transferId);
    expect(gate.startOffsets[1]).toBe(CHUNK_BYTES);
    expect(await hashLocalFile(storedPath)).toBe(await hashLocalFile(localPath));
  });

  it('moves from the relay to a direct route at a chunk boundary', async () => {
    const gate = createTransferGate();
    const system = await startTestSystem(cleanup, hub, {
      device: { overrideParts: gate.overrideParts },
    });
    const { device, node, privateSpaceId, privateDirectory } = system;
    const getConnectionStatus = () => device.account.connections.store.getState().statuses[node.id];
    gate.stallAt(1);
    device.setRelayForced(true);
    const { transferId, localPath } = await enqueueRandomFile(
      cleanup,
      device,
      privateSpaceId,
      FILE_BYTES,
    );
    await expect.poll(() => getConnectionStatus()?.attempts.length).toBeGreaterThan(0);
    for (const clock of [hub.clock, device.clock]) clock.advanceTime(RELAY_FALLBACK_MS);
    await expect.poll(() => getTransfer(device, transferId).mode).toBe('relay');

    device.setRelayForced(false);
    await expect.poll(() => getConnectionStatus()?.mode).toBe('direct');
    gate.release();

    expect(await waitForTransfer(device, transferId)).toMatchObject({
      state: 'done',
      mode: 'direct',
    });
    expect(gate.startOffsets[1]).toBe(CHUNK_BYTES);
    expect(await hashLocalFile(join(privateDirectory, 'video.bin'))).toBe(
      await hashLocalFile(localPath),
    );
  });

  it('stays paused across a restart', async () => {
    const { device, transferId } = await startStalledUpload();

    await device.account.transfers.pauseTransfers([transferId]);
    await device.restart();

    expect(await waitForTransfer(device, transferId)).toMatchObject({
      state: 'paused',
      doneBytes: CHUNK_BYTES,
    });
  });

  it('starts again when its source changed during a pause', async () => {
    const { device, gate, transferId, localPath, storedPath } = await startStalledUpload();
    await device.account.transfers.pauseTransfers([transferId]);

    await writeRandomFile(localPath, FILE_BYTES);
    gate.release();
    await device.account.transfers.resumeTransfers([transferId]);

    await waitForStoredFile(device, transferId);
    expect(gate.startOffsets).toEqual([0, 0]);
    expect(await hashLocalFile(storedPath)).toBe(await hashLocalFile(localPath));
  });

  it('starts again when its source grows while it is read', async () => {
    const { device, gate, transferId, localPath, storedPath } = await startStalledUpload();

    await appendFile(localPath, 'one more frame');
    gate.release();

    await waitForStoredFile(device, transferId);
    expect(await hashLocalFile(storedPath)).toBe(await hashLocalFile(localPath));
  });

  it('gives its quota back when cancelled', async () => {
    const { device, agent, gate, transferId, privateSpaceId } = await startStalledUpload();

    await device.account.transfers.cancelTransfers([transferId]);
    await expect.poll(() => readdir(join(agent.storageDirectory, '.tuckloft/staging'))).toEqual([]);
    gate.release();
    const nextUpload = await enqueueRandomFile(cleanup, device, privateSpaceId, FILE_BYTES);

    await waitForStoredFile(device, nextUpload.transferId);
    expect(await listPaths(device, privateSpaceId)).toEqual(['/video.bin']);
  });

  it('fails with "Quota reached" before any byte is read', async () => {
    const { device, gate, privateSpaceId } = await startStalledUpload();

    const { transferId } = await enqueueRandomFile(cleanup, device, privateSpaceId, 2000);

    expect(await waitForTransfer(device, transferId)).toMatchObject({
      state: 'failed',
      error: 'Quota reached',
    });
    expect(gate.startOffsets).toHaveLength(1);
  });

  it('waits for an offline node, and runs when it returns', async () => {
    const { device, agent, privateSpaceId } = await startTestSystem(cleanup, hub);
    await agent.stop();

    const transferId = await enqueueText(device, privateSpaceId, '/notes.txt');
    await expect
      .poll(() => getTransfer(device, transferId))
      .toMatchObject({ waitReason: 'node', attempts: 0 });
    await agent.start();

    expect(await waitForTransfer(device, transferId)).toMatchObject({ state: 'done' });
  });

  it.each([1000, 1_000_000])(
    'of %i bytes fails with "Access removed" when its member is revoked meanwhile',
    async (sizeBytes) => {
      const { device, node, addMember, sharedSpaceId } = await startTestSystem(cleanup, hub);
      const gate = createTransferGate();
      const member = await addMember('readwrite', { overrideParts: gate.overrideParts });
      gate.stallAt(0);
      const { transferId } = await enqueueRandomFile(cleanup, member, sharedSpaceId, sizeBytes);
      await expect.poll(gate.isStalled).toBe(true);
      const { grants } = await device.account.hub.call('GET /nodes/:id/grants', { id: node.id });

      for (const { id } of grants) await device.account.hub.call('DELETE /grants/:id', { id });
      gate.release();

      expect(await waitForTransfer(member, transferId)).toMatchObject({
        state: 'failed',
        error: 'Access removed',
      });
    },
  );

  it('can be retried after its source was unreadable', async () => {
    const { device, privateSpaceId } = await startTestSystem(cleanup, hub);
    device.switchNetwork('offline');
    const { transferId, localPath } = await enqueueRandomFile(cleanup, device, privateSpaceId, 10);
    await rm(localPath);
    device.switchNetwork('wifi');
    expect(await waitForTransfer(device, transferId)).toMatchObject({
      state: 'failed',
      errorCode: 'file_unreadable',
    });

    await writeFile(localPath, 'back again');
    await device.account.transfers.resumeTransfers([transferId]);

    expect(await waitForTransfer(device, transferId)).toMatchObject({ state: 'done', error: null });
  });

  it('with an invalid path fails alone', async () => {
    const { device, privateSpaceId } = await startTestSystem(cleanup, hub);
    const uploads = ['/a.txt', '/../b.txt', '/c.txt'].map((path) => ({
      path,
      content: { text: path },
    }));

    const transferIds = await device.account.transfers.enqueueUploads(privateSpaceId, uploads);

    expect(await device.account.transfers.waitForTransfers(transferIds)).toMatchObject([
      { state: 'done' },
      { state: 'failed', error: 'A name cannot be ".."' },
      { state: 'done' },
    ]);
  });

  it('of text that was saved offline becomes a new version after a restart', async () => {
    const { device, privateSpaceId, privateDirectory } = await startTestSystem(cleanup, hub);
    const { id: fileId, version, path } = await uploadText(device, privateSpaceId, '/notes.txt');
    const edit = { path, content: { text: 'edited' }, base: { fileId, version } };

    device.switchNetwork('offline');
    const [transferId = ''] = await device.account.transfers.enqueueUploads(privateSpaceId, [edit]);
    await device.restart();
    device.switchNetwork('wifi');

    expect(await waitForTransfer(device, transferId)).toMatchObject({ fileId, fileVersion: 2 });
    expect(await readdir(privateDirectory)).toEqual(['notes.txt']);
    expect(await readFile(join(privateDirectory, 'notes.txt'), 'utf8')).toBe('edited');
  });
});

describe('a download', () => {
  it('of a folder keeps its structure', async () => {
    const { device, privateSpaceId } = await startTestSystem(cleanup, hub);
    const { parentId } = await uploadText(device, privateSpaceId, '/Docs/Trips/plan.txt');
    await uploadText(device, privateSpaceId, '/Docs/Trips/Rome/hotel.txt');
    const folder = await device.account.files.getFile(parentId ?? '');

    await device.account.transfers.waitForTransfers(
      await device.account.transfers.enqueueDownloads([folder]),
    );

    expect((await readdir(device.downloadDirectory, { recursive: true })).sort()).toEqual([
      'Trips',
      'Trips/Rome',
      'Trips/Rome/hotel.txt',
      'Trips/plan.txt',
    ]);
  });

  it('resumes after its last whole chunk when the app restarts', async () => {
    const { device, gate, localPath, transferId } = await startPausedDownload();

    await device.restart();
    await device.account.transfers.resumeTransfers([transferId]);

    const { localUri } = await waitForTransfer(device, transferId);
    expect(gate.startOffsets.at(-1)).toBe(CHUNK_BYTES);
    expect(await hashLocalFile(localUri)).toBe(await hashLocalFile(localPath));
  });

  it('fetches everything again when its partial file was damaged', async () => {
    const { device, localPath, transferId } = await startPausedDownload();
    const [partialName = ''] = await readdir(device.downloadDirectory);

    await writeFile(join(device.downloadDirectory, partialName), 'damage', { flag: 'r+' });
    await device.account.transfers.resumeTransfers([transferId]);

    const { localUri } = await waitForTransfer(device, transferId);
    expect(await hashLocalFile(localUri)).toBe(await hashLocalFile(localPath));
  });

  it('leaves no partial file when cancelled', async () => {
    const { device, transferId } = await startPausedDownload();

    await device.account.transfers.cancelTransfers([transferId]);

    expect(await readdir(device.downloadDirectory)).toEqual([]);
  });
});
