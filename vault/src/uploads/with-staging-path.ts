import type { Caller } from '../access/gate';
import { createStagingPath } from '../storage/layout';
import { removeStagedTree } from '../storage/remove-staged-tree';
import type { StorageServices } from '../storage-services';

/** Holds `sizeBytes` of quota and a staging path while `operation` runs, for a write that cannot resume. */
export async function withStagingPath<Result>(
  { disk, quota, storage, logger }: StorageServices,
  caller: Caller,
  sizeBytes: number,
  operation: (stagingPath: string) => Promise<Result>,
): Promise<Result> {
  const reservation = quota.reserveBytes(caller.userId, sizeBytes, await disk.getVolume());
  const stagingPath = createStagingPath();
  try {
    return await operation(stagingPath);
  } catch (error) {
    await storage.requireMarker();
    throw error;
  } finally {
    reservation.release();
    await removeStagedTree({ disk, logger }, stagingPath);
  }
}
