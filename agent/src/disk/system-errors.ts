import { getSystemErrorMap } from 'node:util';

export function isSystemError(error: unknown): error is NodeJS.ErrnoException & { errno: number } {
  return error instanceof Error && 'errno' in error && typeof error.errno === 'number';
}

export function hasSystemCode(error: unknown, ...codes: string[]): boolean {
  return isSystemError(error) && codes.includes(error.code ?? '');
}

/** True for a call that the file system does not offer, as on some network shares and FAT mounts. */
export function isUnsupportedCall(error: unknown): boolean {
  return hasSystemCode(error, 'EINVAL', 'ENOTSUP', 'EPERM');
}

/** Resolves to null when `operation` fails because its path does not exist. */
export async function ignoreMissingPath<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasSystemCode(error, 'ENOENT')) return null;
    throw error;
  }
}

/** Returns one line for the user, such as `/mnt/disk: permission denied`. */
export function describeError(error: unknown): string {
  if (isSystemError(error) && error.path) {
    const [, description = error.message] = getSystemErrorMap().get(error.errno) ?? [];
    return `${error.path}: ${description}`;
  }
  return error instanceof Error ? error.message : String(error);
}
