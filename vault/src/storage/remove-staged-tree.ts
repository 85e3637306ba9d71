import type { Logger } from '@tuckloft/core/ports/logger';
import type { Disk } from '../disk/disk';
import { removeTree } from '../disk/disk-files';

/** Never rejects. Staged content is unlisted, so what cannot be removed must not stop the node. */
export function removeStagedTree(
  { disk, logger }: { disk: Disk; logger: Logger },
  path: string,
): Promise<void> {
  return removeTree(disk, path).catch((err: unknown) =>
    logger.warn({ err, path }, 'staged content left until the next start-up'),
  );
}
