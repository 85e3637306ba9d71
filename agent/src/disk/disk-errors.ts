import { TuckloftError, type ErrorCode } from '@tuckloft/core/contract/errors';
import { isSystemError, isUnsupportedCall } from './system-errors';

const ERROR_CODES_BY_SYSTEM_CODE: Record<string, ErrorCode> = {
  ENOENT: 'not_found',
  ENOTDIR: 'not_found',
  EEXIST: 'conflict',
  EISDIR: 'conflict',
  ENOTEMPTY: 'conflict',
  ELOOP: 'invalid_path',
  ENAMETOOLONG: 'invalid_name',
  EILSEQ: 'invalid_name',
  EBUSY: 'file_busy',
  ETXTBSY: 'file_busy',
  // Windows reports a file that another program holds open as EPERM.
  EPERM: process.platform === 'win32' ? 'file_busy' : 'disk_error',
  EFBIG: 'file_too_large',
  ENOSPC: 'disk_full',
  EDQUOT: 'disk_full',
};

/** The message names no path, because it is sent to peers. `cause` keeps the system's error. */
export function toDiskError(cause: unknown): unknown {
  if (!isSystemError(cause)) return cause;
  return new TuckloftError(
    ERROR_CODES_BY_SYSTEM_CODE[cause.code ?? ''] ?? 'disk_error',
    undefined,
    { cause },
  );
}

export async function withDiskErrors<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toDiskError(error);
  }
}

/** For calls that not every file system offers. Other failures still count. */
export function skipIfUnsupported(operation: () => void | Promise<void>): Promise<void> {
  return withDiskErrors(async () => {
    try {
      await operation();
    } catch (error) {
      if (!isUnsupportedCall(error)) throw error;
    }
  });
}
