import type { Clock } from '@tuckloft/core/ports/clock';
import { RETENTION_MS } from '@tuckloft/core/rules/limits';

/** When something that was trashed or replaced at `timestamp` is erased. */
export function getExpiryTime(timestamp: string): string {
  return new Date(Date.parse(timestamp) + RETENTION_MS).toISOString();
}

/** What was trashed or replaced at or before the returned time has expired. */
export function getRetentionCutoff(clock: Clock): string {
  return new Date(clock.now() - RETENTION_MS).toISOString();
}
