import { startBrowserStack } from './browser-stack';
import { setUpCleanupStacks } from '../cleanup-hooks';

/** Starts one stack for a test file. `cleanup` runs after each test, and `fileCleanup` after the last. */
export async function setUpBrowserSuite() {
  const { cleanup, fileCleanup } = setUpCleanupStacks();
  return { stack: await startBrowserStack(fileCleanup), cleanup, fileCleanup };
}
