import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import { mirroredFileSchema, type MirroredFile } from '@tuckloft/core/contract/node/mirror-routes';
import { statEntry } from '../../catalog/outside-edit';
import {
  fromStoredFileRow,
  matchesDisk,
  type StoredFile,
  type StoredFileRow,
} from '../../catalog/stored-file';
import { fetchContent } from '../peer-content';
import type { CopySync } from './copy-sync';
import { listLostHashes } from './deletion-policy';
import {
  planFetchedContent,
  planFolder,
  planKnownContent,
  planNewIds,
  planPathRelease,
} from './entry-plans';
import { IN_SPACES_SQL, UNLISTED_SQL } from './source-listing';

/** The path follows from the ancestors, which may have moved since the entry was sent. */
const COMPARED_FIELDS = mirroredFileSchema.omit({ path: true }).keyof().options;

async function isIntact(sync: CopySync, file: StoredFile): Promise<boolean> {
  return file.damagedHash === null && matchesDisk(file, await statEntry(sync, file));
}

/** Returns the copy's own entry with the id of `entry`, after renumbering any other that has it. */
async function claimFileId(sync: CopySync, entry: MirroredFile): Promise<StoredFile | null> {
  const current = await sync.index.findFile(entry.id);
  if (!current) {
    // Restoring that item would take the id back, so the entry waits until the item is erased.
    const trashRows = await sync.database.queryRows('SELECT 1 FROM trash WHERE id = ?', [entry.id]);
    if (trashRows.length > 0) throw new TuckloftError('conflict');
    return null;
  }
  // A former main node still has the same ids in spaces of its own.
  const isInOtherSpace = current.spaceId !== entry.spaceId;
  const isSourceRolledBack =
    current.contentHash !== entry.contentHash && current.version >= entry.version;
  if (!isInOtherSpace && !isSourceRolledBack) return current;
  await sync.writer.runTransaction((transaction) => planNewIds(transaction, entry.id));
  return null;
}

/** Finds the content under an id that the source dropped, as in a move to another space. */
async function findUnlistedEntryAtPath(
  sync: CopySync,
  entry: MirroredFile,
): Promise<StoredFile | null> {
  const [row] = await sync.database.queryRows<StoredFileRow>(
    `SELECT * FROM files WHERE contentHash = ? AND ${IN_SPACES_SQL} AND ${UNLISTED_SQL}
       AND (spaceId = ? OR id NOT IN (SELECT id FROM held_deletions)) LIMIT 1`,
    [entry.contentHash, JSON.stringify(sync.spaceIds), entry.spaceId],
  );
  const file = row && fromStoredFileRow(row);
  if (!file || !(await isIntact(sync, file))) return null;
  if (file.spaceId === entry.spaceId) return file;
  // Content that another space lost is about to be held for that space.
  return (await listLostHashes(sync, file.spaceId, [file])).size === 0 ? file : null;
}

/** Runs `commit`, and once more after freeing the name of `entry` if that was taken. */
async function commitAtName(
  { writer }: CopySync,
  entry: MirroredFile,
  commit: () => Promise<void>,
): Promise<void> {
  try {
    await commit();
  } catch (error) {
    if (!hasErrorCode(error, 'conflict')) throw error;
    await writer.runTransaction((transaction) => planPathRelease(transaction, entry));
    await commit();
  }
}

/** Makes the copy match one entry of the source. It is safe to repeat after any interruption. */
export async function applyEntry(sync: CopySync, entry: MirroredFile): Promise<void> {
  const { runTransaction, runGrouped } = sync.writer;
  const current = await claimFileId(sync, entry);
  const hasContent = current?.contentHash === entry.contentHash && (await isIntact(sync, current));
  if (hasContent && COMPARED_FIELDS.every((field) => current[field] === entry[field])) return;

  if (entry.isFolder) {
    return commitAtName(sync, entry, () =>
      runTransaction((transaction) => planFolder(transaction, entry)),
    );
  }
  const unlistedEntry = current ? null : await findUnlistedEntryAtPath(sync, entry);
  const contentEntry = hasContent ? current : unlistedEntry;
  if (contentEntry) {
    return commitAtName(sync, entry, () =>
      runTransaction((transaction) => planKnownContent(transaction, entry, contentEntry.id)),
    );
  }
  const runPlan = current ? runTransaction : runGrouped;
  await fetchContent(sync, entry, sync.signal, (content) =>
    commitAtName(sync, entry, () =>
      runPlan((transaction) => planFetchedContent(transaction, entry, content)),
    ),
  );
}
