import assert from 'node:assert/strict';
import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import { FILE_COLUMNS } from '@tuckloft/core/file-index/file-row';
import { buildChangeStatements, migrateFileTable } from '@tuckloft/core/file-index/file-table';
import { getTrashDirectory, getVersionsDirectory } from '@tuckloft/vault/storage/layout';
import { readDiskTree } from './disk-tree';
import { OWNER, SHARED_SPACE_ID, type TestFileStore } from './file-store-fixture';
import { hashContent, type SpaceClient } from './space-client';

async function readVersionTexts(client: SpaceClient, fileId: string): Promise<string[]> {
  const versions = await client.listVersions(fileId);
  return Promise.all(versions.map(({ version }) => client.readText(fileId, { version })));
}

async function readSpaceState(store: TestFileStore, spaceId: string) {
  const client = store.openSpace(OWNER, spaceId);
  const space = store.getInstance().services.storage.getSpace(spaceId);
  const entries = await client.listFiles();
  const tree = await readDiskTree(store.disk, space.contentPath);
  assert.deepEqual(
    Object.fromEntries(entries.map(({ path, contentHash }) => [path, contentHash])),
    Object.fromEntries(
      Object.entries(tree).map(([path, text]) => [path, text === null ? '' : hashContent(text)]),
    ),
    'the index differs from the disk',
  );

  const files = await Promise.all(
    entries.map(async ({ id, path, version, modifiedByDevice }) => ({
      path,
      version,
      modifiedByDevice,
      text: tree[path],
      versionTexts: await readVersionTexts(client, id),
    })),
  );
  const trashTexts = Object.values(await readDiskTree(store.disk, getTrashDirectory(space))).sort();
  const versionTexts = Object.values(await readDiskTree(store.disk, getVersionsDirectory(space)));
  const diskBytes = Buffer.byteLength(
    [...Object.values(tree), ...trashTexts, ...versionTexts].join(''),
  );
  const trashPaths = (await client.listTrash()).map(({ file }) => file.path).sort();
  return { files, trashPaths, trashTexts, diskBytes };
}

/** With no hub attached the outbox holds the whole history, which must rebuild the listing. */
async function assertOutboxMatchesIndex(store: TestFileStore): Promise<void> {
  const { outbox, database } = store.getInstance().services;
  const replica = openSqliteDatabase(':memory:');
  await migrateFileTable(replica);
  const entries = await outbox.listUnpublished(Number.MAX_SAFE_INTEGER);
  await replica.runBatch(entries.flatMap(({ change }) => buildChangeStatements(change)));
  const sql = `SELECT ${FILE_COLUMNS.join()} FROM files ORDER BY id`;
  const replicaRows = await replica.queryRows(sql);
  await replica.close();
  assert.deepEqual(
    replicaRows,
    await database.queryRows(sql),
    'the published changes differ from the index',
  );
}

/** Describes the owner's spaces without ids or times. Throws unless disk, index, usage and outbox agree. */
export async function readConsistentState(store: TestFileStore) {
  const shared = await readSpaceState(store, SHARED_SPACE_ID);
  const own = await readSpaceState(store, OWNER.spaceId);
  const { usedBytes } = await store.getReport();
  assert.equal(usedBytes, shared.diskBytes + own.diskBytes, 'usedBytes differs from the disk');
  await assertOutboxMatchesIndex(store);
  return { shared, own };
}

export type StoredState = Awaited<ReturnType<typeof readConsistentState>>;
