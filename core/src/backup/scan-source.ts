import type { SourceAsset } from '../ports/backup-source';
import type { SqlDatabase, SqlStatement } from '../ports/sql-database';
import {
  buildDeleteAssetStatement,
  buildInsertAssetsStatement,
  buildPresenceStatement,
  listScannedAssets,
  type AssetPresence,
  type ScannedAsset,
} from './asset-ledger';
import type { BackupPlan } from './backup-plan';

/** Brings the ledger in line with the source's listing. It reads no content. */
export async function scanSource(database: SqlDatabase, plan: BackupPlan): Promise<void> {
  // An entry becomes null when its asset is listed.
  const scannedById = new Map<string, ScannedAsset | null>();
  for (const asset of await listScannedAssets(database, plan.sourceId))
    scannedById.set(asset.id, asset);
  const albumAssetIds = await listAlbumAssetIds(plan);

  function buildPageStatements(page: SourceAsset[]): SqlStatement[] {
    const statements: SqlStatement[] = [];
    const newAssets: (SourceAsset & { presence: AssetPresence })[] = [];
    for (const asset of page) {
      const scanned = scannedById.get(asset.id);
      // Pages overlap when an asset is added during the listing.
      if (scanned === null) continue;
      scannedById.set(asset.id, null);
      const isInAlbums = albumAssetIds?.has(asset.id) ?? true;
      const presence =
        isInAlbums && (plan.includeVideos || asset.type !== 'video') ? 'included' : 'excluded';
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
  const absentStatements = [...scannedById.values()]
    .filter((scanned) => scanned !== null)
    .filter(({ presence }) => presence === 'included' || presence === 'excluded')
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
