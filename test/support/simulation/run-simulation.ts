import assert from 'node:assert/strict';
import { isTransferActive } from '@tuckloft/core/transfers/transfer';
import fc from 'fast-check';
import { createCleanupStack } from '../cleanup-stack';
import type { TestHub } from '../system/hub-fixture';
import { runFaultStep } from './fault-steps';
import { runFileStep } from './file-steps';
import { assertConfirmedWritesKept, assertConverged, assertFreedPhotosKept } from './invariants';
import { runPhotoStep } from './photo-steps';
import type { SimulatedPhone } from './simulated-phone';
import { simulationStepsArbitrary, type SimulationStep } from './simulation-steps';
import { startWorld, type SimulationDefects, type World } from './simulation-world';

/** Checks the disks at the moment at which the app asks the system to delete. */
function observeDeletions(world: World, { gallery }: SimulatedPhone): void {
  const { deleteAssets } = gallery.deleter;
  gallery.deleter.deleteAssets = (assetIds) => {
    for (const asset of assetIds.flatMap((id) => gallery.assets.get(id) ?? [])) {
      for (const { bytes } of [asset, ...(asset.companions ?? [])]) {
        world.history.freedTexts.add(Buffer.from(bytes).toString());
      }
    }
    try {
      assertFreedPhotosKept(world);
    } catch (error) {
      // The app would take a thrown error for a cancelled dialog.
      world.failures.push(error);
    }
    return deleteAssets(assetIds);
  };
}

async function runStep(world: World, step: SimulationStep): Promise<void> {
  if (step.group === 'file') await runFileStep(world, step);
  else if (step.group === 'photo') await runPhotoStep(world, step);
  else await runFaultStep(world, step);
  if (!step.isAwaited) return;
  await world.advanceUntil(() => {
    assert.equal(world.runningTasks.size, 0, 'an action hangs');
    const transfers = world.phones.flatMap((phone) => phone.listTransfers());
    const transfer = transfers.find((each) => isTransferActive(each) && !each.waitReason);
    assert.ok(!transfer, `a transfer neither ends nor waits: ${JSON.stringify(transfer)}`);
  });
  assertConfirmedWritesKept(world);
}

/** An upload may have used up its retries, and must work when the user retries it. */
async function finishTransfers(phone: SimulatedPhone): Promise<void> {
  const transfers = phone.listTransfers();
  const failedUploads = transfers.filter(
    ({ direction, state }) => direction === 'upload' && state === 'failed',
  );
  await phone.getAccount().transfers.resumeTransfers(failedUploads.map(({ id }) => id));
  const transfer =
    failedUploads[0] ??
    transfers.find((each) => isTransferActive(each) || each.errorCode === 'internal');
  assert.ok(!transfer, `a transfer does not finish: ${JSON.stringify(transfer)}`);
}

/** Only what a user deleted on the node may remain on the phone. */
async function emptyGallery(phone: SimulatedPhone): Promise<void> {
  if (phone.gallery.assets.size === 0) return;
  const photos = phone.getPhotos();
  await photos.backup.backUpNow();
  await photos.freeItems();
  const { counts, waitReason } = photos.getState();
  assert.ok(
    phone.gallery.assets.size === photos.getCounts().deleted,
    `a photo is never freed: ${JSON.stringify({ counts, waitReason })}`,
  );
}

async function settleWorld(world: World): Promise<void> {
  for (const node of world.nodes) node.planCrash(null);
  await runStep(world, { group: 'fault', type: 'restoreNetwork', isAwaited: true });
  await world.advanceUntil(async () => {
    for (const node of world.nodes) {
      assert.ok(
        (await node.getVault()).hubStatus.getState().isConnected,
        'a node does not reconnect',
      );
    }
    for (const phone of world.phones) await finishTransfers(phone);
  });
  for (const phone of world.phones) await world.advanceUntil(() => emptyGallery(phone));
}

/**
 * Runs `steps` on a new account, then ends every fault. Rejects if a photo left a phone without an
 * intact and durable copy, a confirmed write is lost, work stays stuck or the listings differ.
 */
export async function runSimulation(
  hub: TestHub,
  steps: SimulationStep[],
  defects: SimulationDefects = {},
): Promise<void> {
  const cleanup = createCleanupStack();
  try {
    const world = await startWorld(cleanup, hub, defects);
    for (const phone of world.phones) observeDeletions(world, phone);
    for (const step of steps) await runStep(world, step);
    await settleWorld(world);
    await world.advanceUntil(() => assertConverged(world));
    assertFreedPhotosKept(world);
    assertConfirmedWritesKept(world);
  } finally {
    await cleanup.runAll();
  }
}

/** `seed` fixes the steps and the crash points. Real sockets decide how the steps interleave. */
export function simulateSeed(
  hub: TestHub,
  seed: number,
  defects?: SimulationDefects,
): Promise<void> {
  const property = fc.asyncProperty(simulationStepsArbitrary, (steps) =>
    runSimulation(hub, steps, defects),
  );
  return fc.assert(property, {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: true,
    includeErrorInReport: true,
  });
}
