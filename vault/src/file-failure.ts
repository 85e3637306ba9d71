import { toErrorBody, type FileFailure } from '@tuckloft/core/contract/errors';
import type { Logger } from '@tuckloft/core/ports/logger';

/** The answer for one file of a transfer. A fault of the node itself is also logged. */
export function toFileFailure(error: unknown, logger: Logger): FileFailure {
  const body = toErrorBody(error);
  if (body.code === 'internal' || body.code === 'disk_error')
    logger.error({ err: error }, 'transfer of a file failed');
  return { state: 'failed', error: body };
}
