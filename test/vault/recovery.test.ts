import { randomUUID } from 'node:crypto';
import { appendFile, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { INDEX_PATH, MARKER_PATH, SPACES_DIRECTORY } from '@tuckloft/vault/storage/layout';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { flipFirstByte } from '../support/vault/disk-tree';
import {
  OWNER,
  SHARED_SPACE_ID,
  startFileStoreOnRealDisk,
} from '../support/vault/file-store-fixture';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

const SQLITE_PAGE_BYTES = 4096;

async function startStoreWithHistory() {
  const store = await startFileStoreOnRealDisk(cleanup);
  const { shared, directory } = store;
  const gallery = { galleryDate: '2019-02-03T10:00:00', groupId: randomUUID(), isCompanion: true };
  const photo = await shared.uploadFile('/Photos/a.mov', 'clip', { gallery });
  const notes = await shared.editFile(await shared.uploadFile('/notes.txt', 'first'), 'second');
  await shared.runOperation({ type: 'move', fileId: photo.parentId ?? '', name: 'Album' });
  await shared.deleteFile((await shared.uploadFile('/Old/b.txt', 'trashed')).parentId ?? '');

  return {
    ...store,
    indexPath: join(directory, INDEX_PATH),
    markerPath: join(directory, MARKER_PATH),
    journalPath: join(directory, SPACES_DIRECTORY, SHARED_SPACE_ID, 'journal.jsonl'),
    /** Everything that plain files cannot tell. */
    readMetadata: async () => ({
      files: await shared.listFiles(),
      trash: await shared.listTrash(),
      versions: await shared.listVersions(notes.id),
      trashedContent: await shared.lookUpContent('trashed'),
      galleryDate: (await store.getInstance().catalog.findFile(photo.id))?.galleryDate,
      userUsage: (await store.getReport()).userUsage,
    }),
  };
}

describe('the index', () => {
  it('is rebuilt after it is lost', async () => {
    const { restart, indexPath, readMetadata } = await startStoreWithHistory();
    const expected = await readMetadata();

    await restart(() => rm(indexPath));

    expect(await readMetadata()).toEqual(expected);
  });

  it('is rebuilt when it is not a database', async () => {
    const { restart, indexPath, readMetadata } = await startStoreWithHistory();
    const expected = await readMetadata();

    await restart(() => writeFile(indexPath, 'x'.repeat(SQLITE_PAGE_BYTES)));

    expect(await readMetadata()).toEqual(expected);
  });

  it('is rebuilt when a request meets a damaged page', async () => {
    const { restart, indexPath, readMetadata, getInstance } = await startStoreWithHistory();
    const expected = await readMetadata();
    const [table] = await getInstance().services.database.queryRows<{ rootpage: number }>(
      "SELECT rootpage FROM sqlite_schema WHERE name = 'files'",
    );
    const pageEnd = (table?.rootpage ?? 1) * SQLITE_PAGE_BYTES;

    await restart(async () =>
      writeFile(
        indexPath,
        (await readFile(indexPath)).fill(0xff, pageEnd - SQLITE_PAGE_BYTES, pageEnd),
      ),
    );

    await expect.poll(readMetadata).toEqual(expected);
  });

  it('catches up with the journal when it is an older copy', async () => {
    const { shared, restart, indexPath } = await startStoreWithHistory();
    let olderIndex = Buffer.alloc(0);
    await restart(async () => (olderIndex = await readFile(indexPath)));
    const file = await shared.uploadFile('/later.txt', 'later');

    await restart(() => writeFile(indexPath, olderIndex));

    expect(await shared.getFile('/later.txt')).toEqual(file);
  });

  it('still tells damage from good content after a rebuild', async () => {
    const { shared, disk, restart, indexPath } = await startStoreWithHistory();
    await flipFirstByte(disk, '/Shared/Album/a.mov');

    await restart(() => rm(indexPath));

    await expect(shared.readText((await shared.getFile('/Album/a.mov')).id)).rejects.toMatchObject({
      code: 'file_damaged',
    });
  });
});

describe('a journal', () => {
  it('is written again from the index after it is lost', async () => {
    const { restart, indexPath, journalPath, readMetadata } = await startStoreWithHistory();
    const expected = await readMetadata();

    await restart(() => rm(journalPath));
    await restart(() => rm(indexPath));

    expect(await readMetadata()).toEqual(expected);
  });

  it('takes new lines after a torn one', async () => {
    const { shared, restart, indexPath, journalPath } = await startStoreWithHistory();
    await restart(() => appendFile(journalPath, '{"type":"crea'));
    const file = await shared.uploadFile('/later.txt', 'later');

    await restart(() => rm(indexPath));

    expect(await shared.getFile('/later.txt')).toEqual(file);
  });

  it('with a damaged line still leads to a listing of every file', async () => {
    const { shared, restart, indexPath, journalPath } = await startStoreWithHistory();
    const expectedPaths = await shared.listPaths();

    await restart(async () => {
      await rm(indexPath);
      await writeFile(
        journalPath,
        (await readFile(journalPath, 'utf8')).replaceAll('"isFolder":true', '\0'),
      );
    });

    expect(await shared.listPaths()).toEqual(expectedPaths);
  });
});

describe('the marker', () => {
  it('is read from its backup when it is damaged', async () => {
    const { restart, markerPath, readMetadata } = await startStoreWithHistory();
    const expected = await readMetadata();

    await restart(() => writeFile(markerPath, ''));

    expect(await readMetadata()).toEqual(expected);
  });

  it('of a newer format is refused', async () => {
    const { restart, markerPath } = await startStoreWithHistory();

    await expect(restart(() => writeFile(markerPath, '{"formatVersion":2}'))).rejects.toThrow(
      'a newer Tuckloft',
    );
  });

  it('gives a space its files back under the new id that a hub assigns', async () => {
    const { shared, openSpace, changeAccessList } = await startStoreWithHistory();
    const expectedIds = (await shared.listFiles()).map(({ id }) => id);
    const spaceId = randomUUID();

    await changeAccessList({
      spaces: [{ id: spaceId, kind: 'shared', ownerUserId: null, ownerEmail: null }],
    });

    expect((await openSpace(OWNER, spaceId).listFiles()).map(({ id }) => id)).toEqual(expectedIds);
  });
});
