import type { SourceAsset } from '../ports/backup-source';
import type { SqlDatabase, SqlStatement } from '../ports/sql-database';
import {
  buildDeleteAssetStatement,
  buildInsertAssetsStatement,
  buildPresenceStatement,
  listScannedAssets,
  type AssetPresence,
} from './asset-ledger';
import type { BackupPlan } from './backup-plan';

/** Brings the ledger in line with the source's listing. It reads no content. */
export async function scanSource(database: SqlDatabase, plan: BackupPlan): Promise<void> {
  const scannedAssets = await listScannedAssets(database, plan.sourceId);
  const scannedById = new Map(scannedAssets.map((asset) => [asset.id, asset]));
  const albumAssetIds = await listAlbumAssetIds(plan);
  const listedIds = new Set<string>();

  function buildPageStatements(page: SourceAsset[]): SqlStatement[] {
    const statements: SqlStatement[] = [];
    const newAssets: (SourceAsset & { presence: AssetPresence })[] = [];
    for (const asset of page) {
      // Pages overlap when an asset is added during the listing.
      if (listedIds.has(asset.id)) continue;
      listedIds.add(asset.id);
      const isInAlbums = albumAssetIds?.has(asset.id) ?? true;
      const presence =
        isInAlbums && (plan.includeVideos || asset.type !== 'video') ? 'included' : 'excluded';
      const scanned = scannedById.get(asset.id);
      if (scanned?.revision !== asset.revision) {
        if (scanned) statements.push(buildDeleteAssetStatement(scanned.assetKey));
        newAssets.push({ ...asset, presence });
      } else if (scanned.presence !== presence) {
        statements.push(buildPresenceStatement(scanned.assetKey, presence));
      }
    }
    if (newAssets.length > 0) statements.push(buildInsertAssetsStatement(plan.sourceId, newAssets));
    return statements;
  }

  for await (const page of plan.source.listAssets()) {
    const statements = buildPageStatements(page);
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
