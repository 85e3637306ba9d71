import type { SourceAsset } from '../ports/backup-source';
import type { SqlDatabase, SqlStatement } from '../ports/sql-database';
import {
  buildDeleteAssetStatement,
  buildInsertAssetStatement,
  buildPresenceStatement,
  listScannedAssets,
} from './asset-ledger';
import type { BackupPlan } from './backup-plan';

/** Brings the ledger in line with the source's listing. It reads no content. */
export async function scanSource(database: SqlDatabase, plan: BackupPlan): Promise<void> {
  const scannedAssets = await listScannedAssets(database, plan.sourceId);
  const scannedById = new Map(scannedAssets.map((asset) => [asset.id, asset]));
  const albumAssetIds = await listAlbumAssetIds(plan);
  const listedIds = new Set<string>();

  function buildStatements(asset: SourceAsset): SqlStatement[] {
    // Pages overlap when an asset is added during the listing.
    if (listedIds.has(asset.id)) return [];
    listedIds.add(asset.id);
    const isInAlbums = albumAssetIds?.has(asset.id) ?? true;
    const presence =
      isInAlbums && (plan.includeVideos || asset.type !== 'video') ? 'included' : 'excluded';
    const scanned = scannedById.get(asset.id);
    if (scanned?.revision === asset.revision) {
      return scanned.presence === presence
        ? []
        : [buildPresenceStatement(scanned.assetKey, presence)];
    }
    const insertStatement = buildInsertAssetStatement(plan.sourceId, asset, presence);
    return scanned
      ? [buildDeleteAssetStatement(scanned.assetKey), insertStatement]
      : [insertStatement];
  }

  for await (const page of plan.source.listAssets()) {
    const statements = page.flatMap(buildStatements);
    if (statements.length > 0) await database.runBatch(statements);
  }
  const absentStatements = scannedAssets
    .filter(
      ({ id, presence }) =>
        (presence === 'included' || presence === 'excluded') && !listedIds.has(id),
    )
    .map(({ assetKey }) => buildPresenceStatement(assetKey, 'absent'));
  if (absentStatements.length > 0) await database.runBatch(absentStatements);
}

async function listAlbumAssetIds({ source, albumIds }: BackupPlan): Promise<Set<string> | null> {
  if (!albumIds) return null;
  const assetIds = new Set<string>();
  for (const albumId of albumIds) {
    for await (const page of source.listAssets(albumId)) {
      for (const asset of page) assetIds.add(asset.id);
    }
  }
  return assetIds;
}
