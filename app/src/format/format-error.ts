import { toErrorBody } from '@tuckloft/core/contract/errors';

/** The message of an expected failure. Other errors get a general one, without technical detail. */
export function formatError(error: unknown): string {
  return toErrorBody(error).message;
}
