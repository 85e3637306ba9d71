import { randomUUID } from 'node:crypto';
import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import { buildBulkUpsertStatement, migrateFileTable } from '@tuckloft/core/file-index/file-table';
import {
  completeMediaStage,
  listPendingMedia,
  migrateMediaColumns,
} from '@tuckloft/vault/media/pending-media';
import { expect, it, onTestFinished } from 'vitest';
import { createEntryTree } from '../support/data/entry-tree';

it('lists a picture for previews only once it has been dated', async () => {
  const database = openSqliteDatabase(':memory:');
  onTestFinished(database.close);
  await migrateFileTable(database);
  await migrateMediaColumns(database);
  const tree = createEntryTree(randomUUID());
  const addFile = (path: string) =>
    database.runBatch([buildBulkUpsertStatement([tree.addFile(path)])]);
  await addFile('/dated.jpg');
  const undatedFiles = await listPendingMedia(database, 'describedHash', 10);
  await addFile('/arrived-meanwhile.jpg');

  await completeMediaStage(database, 'describedHash', undatedFiles);

  expect(await listPendingMedia(database, 'previewedHash', 10)).toMatchObject([
    { path: '/dated.jpg' },
  ]);
});
