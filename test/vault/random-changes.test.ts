import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { getBaseName, getParentPath, isWithinPath } from '@tuckloft/core/rules/paths';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import { removeTree } from '@tuckloft/vault/disk/disk-files';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { readDiskTree, writeOutsideFile } from '../support/vault/disk-tree';
import { startTestFileStore, type TestFileStore } from '../support/vault/file-store-fixture';
import { hashContent } from '../support/vault/space-client';

/** The seed is fixed so that a failure always repeats. Change it, or raise the count, to explore. */
const RUN_PARAMETERS = { seed: 1, numRuns: 25 };

interface ChangeInput {
  path: string;
  file: FileEntry;
  stepNumber: number;
}

// Different contents differ in size or time here. A swap that keeps both counts as damage.
const CHANGES = {
  upload: ({ shared }, { path, stepNumber }) => shared.uploadFile(path, 'x'.repeat(stepNumber % 4)),
  edit: ({ shared }, { file, stepNumber }) =>
    shared.editFile(file, 'edited'.repeat(stepNumber + 1)),
  move: ({ shared }, { file, path }) =>
    shared.runOperation({
      type: 'move',
      fileId: file.id,
      parentPath: getParentPath(path),
      name: getBaseName(path),
    }),
  copy: ({ shared }, { file, path }) =>
    shared.runOperation({ type: 'copy', fileId: file.id, parentPath: getParentPath(path) }),
  delete: ({ shared }, { file }) => shared.deleteFile(file.id),
  async restore({ shared }) {
    const [item] = await shared.listTrash();
    return item && shared.runOperation({ type: 'restore', fileId: item.file.id });
  },
  outsideWrite: ({ disk }, { path, stepNumber }) =>
    writeOutsideFile(disk, `/Shared${path}`, `outside ${stepNumber}`, stepNumber * 1000),
  outsideMove: async ({ disk }, { file, path }) =>
    isWithinPath(getParentPath(path), file.path) ||
    disk.rename(`/Shared${file.path}`, `/Shared${path}`),
  outsideDelete: ({ disk }, { file }) => removeTree(disk, `/Shared${file.path}`),
  scan: ({ scanDisk }) => scanDisk('forget'),
} satisfies Record<string, (store: TestFileStore, input: ChangeInput) => Promise<unknown>>;

// Few names, two of which differ only in letter case, make collisions common.
const stepArbitrary = fc.record({
  change: fc.constantFrom(...(Object.keys(CHANGES) as (keyof typeof CHANGES)[])),
  path: fc
    .array(fc.constantFrom('a', 'A', 'b', 'a (2)'), { minLength: 1, maxLength: 3 })
    .map((names) => `/${names.join('/')}`),
  fileIndex: fc.nat(20),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runSteps(store: TestFileStore, steps: Step[]): Promise<void> {
  const firstFile = await store.shared.uploadFile('/a/b', 'first');
  for (const [stepNumber, { change, path, fileIndex }] of steps.entries()) {
    const files = await store.shared.listFiles();
    try {
      await CHANGES[change](store, {
        path,
        stepNumber,
        file: files[fileIndex % files.length] ?? firstFile,
      });
    } catch (error) {
      // Many random steps are rightly refused.
      if (!(error instanceof TuckloftError) || error.status >= 500) throw error;
    }
  }
  await store.scanDisk('forget');
}

async function expectIndexToMatchDisk({ shared, disk, getInstance }: TestFileStore): Promise<void> {
  const { getDiskPath } = getInstance().catalog;
  const indexed = await Promise.all(
    (await shared.listFiles()).map(
      async (file) => `${await getDiskPath(file)} ${file.contentHash}`,
    ),
  );
  const onDisk = Object.entries(await readDiskTree(disk, '/Shared')).map(
    ([path, text]) => `/Shared${path} ${text === null ? '' : hashContent(text)}`,
  );
  expect(indexed.sort()).toEqual(onDisk.sort());
}

it.each(['posix', 'windows'] as const)(
  'keeps disk, index and journal in agreement through random changes, under %s rules',
  async (nameRules) => {
    const cleanup = createCleanupStack();
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      async (steps) => {
        const store = await startTestFileStore(cleanup, { disk: createMemoryDisk({ nameRules }) });
        await runSteps(store, steps);
        await expectIndexToMatchDisk(store);

        const files = await store.shared.listFiles();
        await store.restart(store.indexFile.delete);
        expect(await store.shared.listFiles()).toEqual(files);
      },
    );

    await fc.assert(property.afterEach(cleanup.runAll), RUN_PARAMETERS);
  },
);
