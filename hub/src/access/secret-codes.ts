import { createHmac, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@tuckloft/core/contract/models/fields';
import type { Caller } from '../http/route-handlers';
import type { HubContext } from '../hub-context';

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** A pairing code or an invitation code. */
export function generateShortCode(): string {
  return generateCode(CODE_ALPHABET, CODE_LENGTH);
}

export function hashCode({ signingKey }: HubContext, scope: string, code: string): string {
  return createHmac('sha256', signingKey).update(`code:${scope}:${code}`).digest('hex');
}

/** Counts a failure of `redeemCode` against the caller's account and address. */
export function limitCodeGuesses<Result>(
  { rateLimiter }: HubContext,
  caller: Caller,
  redeemCode: () => Promise<Result>,
): Promise<Result> {
  return rateLimiter.limitFailures('failedCodesPerUser', caller.userId, () =>
    rateLimiter.limitFailures('failedCodesPerAddress', caller.address, redeemCode),
  );
}
