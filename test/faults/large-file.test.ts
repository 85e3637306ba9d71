import { readdirSync, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { hashLocalFile } from '@tuckloft/agent/cli/local/file-source';
import { expect, it } from 'vitest';
import { measureProcessUsage } from '../support/programs/process-usage';
import { buildTestPrograms, startBuiltSystem } from '../support/programs/program-fixture';
import { writeRandomFile } from '../support/data/random-file';
import { setUpSystemSuite } from '../support/system/system-suite';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { waitUntil } from '../support/wait-until';

const FILE_BYTES = 5 * 1024 ** 3;
const MAX_MEMORY_BYTES = 300_000_000;
const STEP_TIMEOUT_MS = 15 * 60_000;

const { hub, cleanup } = await setUpSystemSuite();

/** Returns the size of the partial file in `directory`, as a fraction of the whole. */
function readProgress(directory: string): number {
  const sizes = readdirSync(directory).map(
    (name) => statSync(join(directory, name), { throwIfNoEntry: false })?.size ?? 0,
  );
  return Math.max(0, ...sizes) / FILE_BYTES;
}

/** Waits until the partial file reaches `fraction`, and returns the least progress seen meanwhile. */
async function waitForProgress(directory: string, fraction: number): Promise<number> {
  let lowestProgress = 1;
  await waitUntil(() => {
    const progress = readProgress(directory);
    lowestProgress = Math.min(lowestProgress, progress);
    return progress >= fraction;
  }, STEP_TIMEOUT_MS);
  return lowestProgress;
}

it('moves 5 GiB up and down in flat memory, resuming after the client and the node are killed', async () => {
  const { agent, commandLine, privateDirectory } = await startBuiltSystem(
    cleanup,
    await buildTestPrograms(cleanup),
    hub,
  );
  const stagingDirectory = join(agent.storageDirectory, '.tuckloft/staging');
  const localDirectory = await createTemporaryDirectory(cleanup);
  const localPath = join(localDirectory, 'archive.bin');
  await writeRandomFile(localPath, FILE_BYTES);
  const contentHash = await hashLocalFile(localPath);
  const startPut = () => commandLine.start('put', localPath, 'attic:private');
  const startGet = () => commandLine.start('get', 'attic:private/archive.bin', localDirectory);

  const { peakMemoryBytes } = await measureProcessUsage(async () => {
    const firstPut = startPut();
    await waitForProgress(stagingDirectory, 0.4);
    await firstPut.stop('SIGKILL');
    const secondPut = startPut();
    expect(await waitForProgress(stagingDirectory, 0.9)).toBeGreaterThan(0.35);
    await agent.process.stop('SIGKILL');
    agent.startProcess();
    expect(await waitForProgress(stagingDirectory, 0.97)).toBeGreaterThan(0.85);
    await secondPut.waitForSuccess();

    await rm(localPath);
    const firstGet = startGet();
    await waitForProgress(localDirectory, 0.4);
    await firstGet.stop('SIGKILL');
    const secondGet = startGet();
    expect(await waitForProgress(localDirectory, 0.6)).toBeGreaterThan(0.35);
    await secondGet.waitForSuccess();
  });

  expect(await hashLocalFile(join(privateDirectory, 'archive.bin'))).toBe(contentHash);
  expect(await hashLocalFile(localPath)).toBe(contentHash);
  expect(peakMemoryBytes).toBeLessThan(MAX_MEMORY_BYTES);
});
