import type { Caller } from '../access/gate';
import { removeTree } from '../disk/disk-files';
import { createStagingPath } from '../storage/layout';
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
    await removeTree(disk, stagingPath).catch((err: unknown) =>
      logger.warn({ err }, 'staged content left until the next start-up'),
    );
  }
}
