import { afterAll, afterEach } from 'vitest';
import { startBrowserStack } from './browser-stack';
import { createCleanupStack } from './cleanup-stack';

/** Starts one stack for a test file. `cleanup` runs after each test, and `fileCleanup` after the last. */
export async function setUpBrowserSuite() {
  const [cleanup, fileCleanup] = [createCleanupStack(), createCleanupStack()];
  afterEach(cleanup.runAll);
  afterAll(fileCleanup.runAll);
  return { stack: await startBrowserStack(fileCleanup), cleanup, fileCleanup };
}
