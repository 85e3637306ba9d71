import { randomUUID } from 'node:crypto';
import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import type { FileQueryInput } from '@tuckloft/core/contract/models/file-query';
import { iterateFiles } from '@tuckloft/core/file-index/file-pages';
import { listFiles } from '@tuckloft/core/file-index/file-queries';
import {
  buildBulkUpsertStatement,
  migrateFileTable,
  migrateSearchIndex,
} from '@tuckloft/core/file-index/file-table';
import { afterAll, expect, it, vi } from 'vitest';
import { createEntryTree } from '../support/data/entry-tree';

const spaceId = randomUUID();
const tree = createEntryTree(spaceId);
tree.addFile('/Trips', { isFolder: true, sizeBytes: 0 });
tree.addFile('/Work', { isFolder: true, sizeBytes: 1 });
['/trip 10.jpg', '/a.txt', '/Trips/trip 1.jpg', '/trip 9.txt'].forEach((path, index) =>
  tree.addFile(path, { sizeBytes: index }),
);
const database = openSqliteDatabase(':memory:');
await migrateFileTable(database);
await migrateSearchIndex(database);
await database.runBatch([buildBulkUpsertStatement(tree.listEntries())]);
afterAll(() => database.close());

async function listNames(input: FileQueryInput): Promise<string[]> {
  const names: string[] = [];
  for await (const { name } of iterateFiles((query) => listFiles(database, spaceId, query), input))
    names.push(name);
  return names;
}

it.each<[FileQueryInput, string[]]>([
  [{}, ['Trips', 'Work', 'a.txt', 'trip 9.txt', 'trip 10.jpg']],
  [{ order: 'desc' }, ['Work', 'Trips', 'trip 10.jpg', 'trip 9.txt', 'a.txt']],
  [{ sort: 'sizeBytes' }, ['Trips', 'Work', 'trip 10.jpg', 'a.txt', 'trip 9.txt']],
  [{ search: 'TRIP' }, ['Trips', 'trip 1.jpg', 'trip 9.txt', 'trip 10.jpg']],
  [{ category: 'image' }, ['trip 1.jpg', 'trip 10.jpg']],
  [{ path: '/Trips', category: 'image' }, ['trip 1.jpg']],
])('lists %j in the same order at every page size', async (query, expectedNames) => {
  for (const limit of [1, 2, 3, 10])
    expect(await listNames({ ...query, limit })).toEqual(expectedNames);
});

it.each<[FileQueryInput, string]>([
  [{ sort: 'modifiedAt', order: 'desc' }, 'files_by_parent'],
  [{ path: '/Trips' }, 'files_by_parent'],
  [{ search: 'trip', category: 'image', sort: 'sizeBytes' }, 'files_by_name'],
])('scans only an index for %j', async (query, indexName) => {
  const querySpy = vi.spyOn(database, 'queryRows');
  await listNames(query);
  const [sql, params] = querySpy.mock.lastCall ?? [];
  querySpy.mockRestore();

  const steps = await database.queryRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params);

  expect(steps.map(({ detail }) => detail).join()).toContain(`COVERING INDEX ${indexName}`);
});

it('tells an empty folder from a path that is no folder', async () => {
  expect(await listNames({ path: '/work' })).toEqual([]);
  for (const query of [{ path: '/Missing' }, { path: '/a.txt' }, { path: '/Missing', search: 'a' }])
    await expect(listNames(query)).rejects.toMatchObject({ code: 'not_found' });
});
