import { setUpCleanupStacks } from '../cleanup-hooks';
import { startTestHub } from './hub-fixture';

/** Starts one hub for a test file. `cleanup` runs after each test, and `fileCleanup` after the last. */
export async function setUpSystemSuite() {
  const { cleanup, fileCleanup } = setUpCleanupStacks();
  return { hub: await startTestHub(fileCleanup), cleanup, fileCleanup };
}
