import { randomUUID } from 'node:crypto';
import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import { iterateFiles } from '@tuckloft/core/file-index/file-pages';
import { listDescendants } from '@tuckloft/core/file-index/file-queries';
import { buildBulkUpsertStatement, migrateFileTable } from '@tuckloft/core/file-index/file-table';
import { MAX_PAGE_SIZE } from '@tuckloft/core/rules/limits';
import { expect, it, onTestFinished } from 'vitest';
import { createEntryTree } from '../support/data/entry-tree';

/** Indexes `filePaths` in two spaces, and returns the paths below `path` in one of them. */
async function listPathsBelow(path: string, filePaths: string[]): Promise<string[]> {
  const database = openSqliteDatabase(':memory:');
  onTestFinished(database.close);
  await migrateFileTable(database);
  const spaceId = randomUUID();
  await database.runBatch(
    [spaceId, randomUUID()].map((id) =>
      buildBulkUpsertStatement(createEntryTree(id, filePaths).listEntries()),
    ),
  );
  const paths: string[] = [];
  for await (const file of iterateFiles((query) => listDescendants(database, spaceId, query), {
    path,
  }))
    paths.push(file.path);
  return paths;
}

it('lists each descendant after its parent', async () => {
  expect(await listPathsBelow('/', ['/Trip/Day 1/a.jpg', '/b.txt'])).toEqual([
    '/b.txt',
    '/Trip',
    '/Trip/Day 1',
    '/Trip/Day 1/a.jpg',
  ]);
});

it('leaves out siblings whose names begin like the folder', async () => {
  const filePaths = ['/Trip/a.jpg', '/Trip 2/b.jpg', '/Trip.txt', '/Trip0/c.jpg'];

  expect(await listPathsBelow('/trip', filePaths)).toEqual(['/Trip/a.jpg']);
});

it.each([MAX_PAGE_SIZE, 2 * MAX_PAGE_SIZE + 1])(
  'lists each of %i files once',
  async (fileCount) => {
    const filePaths = Array.from({ length: fileCount }, (_, index) => `/Été 🏖/IMG ${index}.jpg`);

    expect(await listPathsBelow('/Été 🏖', filePaths)).toEqual(filePaths.toSorted());
  },
);
