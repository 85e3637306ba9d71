import { afterAll, afterEach } from 'vitest';
import { createCleanupStack } from './cleanup-stack';

/** `cleanup` runs after each test of the calling file, and `fileCleanup` after its last test. */
export function setUpCleanupStacks() {
  const cleanup = createCleanupStack();
  const fileCleanup = createCleanupStack();
  afterEach(cleanup.runAll);
  afterAll(fileCleanup.runAll);
  return { cleanup, fileCleanup };
}
