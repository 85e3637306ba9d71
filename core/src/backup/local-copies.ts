import { runAbortableTasks } from '../async/abortable-tasks';
import { hasErrorCode } from '../contract/errors';
import type { FileEntry } from '../contract/models/file-entry';
import { DAY_MS } from '../rules/durations';
import { hashAsset, isRevisionCurrent } from './asset-digests';
import {
  buildDigestStatements,
  findAssetsByHash,
  IS_ON_DEVICE_SQL,
  queryAssets,
} from './asset-ledger';
import { createAssetReader } from './asset-reader';
import type { BackupContext } from './backup-context';
import type { BackupPlan } from './backup-plan';

const HASHES_IN_FLIGHT = 4;

type IdentifiedSource = Pick<BackupPlan, 'sourceId' | 'source'>;

/** Returns those hashes of `files` that belong to an unchanged asset of one of `sources`. */
export async function findLocalHashes(
  { database }: Pick<BackupContext, 'database'>,
  sources: IdentifiedSource[],
  files: FileEntry[],
): Promise<Set<string>> {
  const localHashes = new Set<string>();
  for (const asset of await findAssetsByHash(
    database,
    files.map(({ contentHash }) => contentHash),
  )) {
    const source = sources.find(({ sourceId }) => sourceId === asset.sourceId)?.source;
    // An asset that its source cannot confirm does not count as a copy.
    if (!source || !(await isRevisionCurrent(source, asset).catch(() => false))) continue;
    for (const { contentHash } of asset.digests) localHashes.add(contentHash);
  }
  return localHashes;
}

/**
 * Hashes the assets that no backup has read yet and that could equal one of `files`: those with the
 * same name, or dated within a day. Equal bytes carry an equal date, up to the time zone.
 */
export async function hashPossibleCopies(
  context: BackupContext,
  { sourceId, source }: IdentifiedSource,
  files: FileEntry[],
  signal: AbortSignal,
): Promise<void> {
  const dayNumbers = files.flatMap((file) => {
    const dayNumber = Math.floor(Date.parse(file.takenAt ?? file.modifiedAt) / DAY_MS);
    return [dayNumber - 1, dayNumber, dayNumber + 1];
  });
  const candidates = await queryAssets(context.database, {
    sql: `sourceId = ? AND ${IS_ON_DEVICE_SQL} AND sizeBytes IS NULL AND (
      name IN (SELECT value FROM json_each(?)) OR
      CAST(createdAtMs / ${DAY_MS} AS INTEGER) IN (SELECT value FROM json_each(?)))`,
    params: [
      sourceId,
      JSON.stringify(files.map(({ name }) => name)),
      JSON.stringify([...new Set(dayNumbers)]),
    ],
  });
  const reader = createAssetReader(context, source);
  await runAbortableTasks(
    candidates,
    { concurrency: HASHES_IN_FLIGHT, signal },
    async (asset, taskSignal) => {
      try {
        await reader.withOpenAsset(asset, taskSignal, async (openAsset) => {
          await context.database.runBatch(
            buildDigestStatements(await hashAsset(context, source, asset, openAsset)),
          );
        });
      } catch (error) {
        // An asset that cannot be read is not a usable copy.
        if (!hasErrorCode(error, 'file_unreadable', 'source_changed')) throw error;
      }
    },
  );
}
