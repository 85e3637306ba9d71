import { TuckloftError } from '../../contract/errors';
import type { FileOperation } from '../../contract/models/file-operation';
import { iterateFiles } from '../../file-index/file-pages';
import type { NodeConnection } from '../../link/node-connection';
import type { SqlDatabase } from '../../ports/sql-database';

/** What the replica listed below a folder when the user deleted it. */
export interface FolderSummary {
  id: string;
  spaceId: string;
  path: string;
  /** Grows with each edit, and with each entry that is added or moved in. */
  versionSum: number;
  /** Ids are ordered by time, so this shows an addition also when other entries have left. */
  newestId: string;
}

/** Resolves to undefined unless `operation` deletes a folder that the replica lists. */
export async function summarizeDeletedFolder(
  database: SqlDatabase,
  operation: FileOperation,
): Promise<FolderSummary | undefined> {
  // Every operation makes the query, so that concurrent calls resolve in their order.
  const [summary] = await database.queryRows<FolderSummary>(
    // "0" is the character after "/".
    `SELECT folder.id, folder.spaceId, folder.path,
       total(child.version) AS versionSum, coalesce(max(child.id), '') AS newestId
     FROM files AS folder LEFT JOIN files AS child ON child.spaceId = folder.spaceId
       AND child.pathKey > folder.pathKey || '/' AND child.pathKey < folder.pathKey || '0'
     WHERE folder.id = ? AND folder.isFolder GROUP BY folder.id`,
    [operation.type === 'delete' ? operation.fileId : null],
  );
  return summary;
}

/** Throws `conflict` when the folder on the node holds content that `summary` does not cover. */
export async function checkFolderHasNothingNew(
  connection: NodeConnection,
  summary: FolderSummary,
  signal: AbortSignal,
): Promise<void> {
  const { spaceId: id, path } = summary;
  const { file: folder } = await connection.call('GET /spaces/:id/entry', { id, path }, { signal });
  // An earlier attempt may have deleted it, and the node then repeats its answer.
  if (folder?.id !== summary.id) return;
  const entries = iterateFiles(
    (query) => connection.call('GET /spaces/:id/files', { ...query, id }, { signal }),
    { path, recursive: true },
  );
  let versionSum = 0;
  for await (const entry of entries) {
    versionSum += entry.version;
    if (entry.id > summary.newestId || versionSum > summary.versionSum) {
      throw new TuckloftError(
        'conflict',
        `"${folder.name}" has new or edited files, so it was kept`,
      );
    }
  }
}
