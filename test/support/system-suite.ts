import { afterAll, afterEach } from 'vitest';
import { createCleanupStack } from './cleanup-stack';
import { startTestHub } from './hub-fixture';

/** Starts one hub for a test file. `cleanup` runs after each test, and `fileCleanup` after the last. */
export async function setUpSystemSuite() {
  const fileCleanup = createCleanupStack();
  const cleanup = createCleanupStack();
  afterEach(() => cleanup.runAll());
  afterAll(() => fileCleanup.runAll());
  return { hub: await startTestHub(fileCleanup), cleanup, fileCleanup };
}
