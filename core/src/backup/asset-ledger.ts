import type { AssetLimitation, SourceAsset } from '../ports/backup-source';
import type { SqlDatabase, SqlStatement } from '../ports/sql-database';
import { sumSizeBytes } from '../rules/total-size';

/**
 * `excluded` assets are left out by the settings. `absent` ones are no longer listed; their hashes
 * are kept, because a withdrawn permission or an unmounted card can bring them back.
 */
export type AssetPresence = 'included' | 'excluded' | 'absent' | 'removedLocally';

export interface PartDigest {
  sizeBytes: number;
  contentHash: string;
}

/** One revision of an asset on this device, independent of any backup target. */
export interface LedgerAsset extends SourceAsset {
  assetKey: number;
  sourceId: string;
  limitation: AssetLimitation | null;
  /** Empty until the asset has been hashed. */
  digests: PartDigest[];
}

export interface ScannedAsset {
  assetKey: number;
  id: string;
  revision: string;
  presence: AssetPresence;
}

export const IS_ON_DEVICE_SQL = "presence IN ('included', 'excluded')";
/**
 * The unary plus makes SQLite read the ledger's tables in key order. Through the index on asset ids,
 * which are random on iOS, every row of a large gallery would miss the page cache.
 */
export const IS_FROM_SOURCE_SQL = '+sourceId = ?';

/** Returns the assets that match `condition`, newest first. */
export async function queryAssets(
  database: SqlDatabase,
  condition: SqlStatement,
): Promise<LedgerAsset[]> {
  const rows = await database.queryRows<Omit<LedgerAsset, 'digests'> & { digestsJson: string }>(
    `SELECT assetKey, sourceId, id, revision, name, type, createdAtMs, limitation,
       (SELECT json_group_array(
          json_object('sizeBytes', part.sizeBytes, 'contentHash', contentHash) ORDER BY partIndex)
        FROM backup_parts AS part WHERE part.assetKey = asset.assetKey) AS digestsJson
     FROM backup_assets AS asset WHERE ${condition.sql} ORDER BY createdAtMs DESC, assetKey DESC`,
    condition.params,
  );
  return rows.map(({ digestsJson, ...row }) => ({
    ...row,
    digests: JSON.parse(digestsJson) as PartDigest[],
  }));
}

export function findAssetsByKey(
  database: SqlDatabase,
  assetKeys: number[],
): Promise<LedgerAsset[]> {
  return queryAssets(database, {
    sql: 'assetKey IN (SELECT value FROM json_each(?))',
    params: [JSON.stringify(assetKeys)],
  });
}

/** Returns the assets on this device that have a part with one of `contentHashes`. */
export function findAssetsByHash(
  database: SqlDatabase,
  contentHashes: string[],
): Promise<LedgerAsset[]> {
  return queryAssets(database, {
    sql: `${IS_ON_DEVICE_SQL} AND assetKey IN (
      SELECT assetKey FROM backup_parts WHERE contentHash IN (SELECT value FROM json_each(?)))`,
    params: [JSON.stringify(contentHashes)],
  });
}

export function listScannedAssets(
  database: SqlDatabase,
  sourceId: string,
): Promise<ScannedAsset[]> {
  return database.queryRows(
    `SELECT assetKey, id, revision, presence FROM backup_assets WHERE ${IS_FROM_SOURCE_SQL}`,
    [sourceId],
  );
}

/** One statement for all `assets`, because on a phone each statement is a native round trip. */
export function buildInsertAssetsStatement(
  sourceId: string,
  assets: (SourceAsset & { presence: AssetPresence })[],
): SqlStatement {
  return {
    sql: `INSERT INTO backup_assets (sourceId, id, revision, name, type, createdAtMs, presence)
          SELECT ?, value ->> 'id', value ->> 'revision', value ->> 'name', value ->> 'type',
            value ->> 'createdAtMs', value ->> 'presence'
          FROM json_each(?)`,
    params: [sourceId, JSON.stringify(assets)],
  };
}

/** Also deletes the asset's digests and its state in every space. */
export function buildDeleteAssetStatement(assetKey: number): SqlStatement {
  return { sql: 'DELETE FROM backup_assets WHERE assetKey = ?', params: [assetKey] };
}

export function buildPresenceStatement(assetKey: number, presence: AssetPresence): SqlStatement {
  return {
    sql: 'UPDATE backup_assets SET presence = ? WHERE assetKey = ?',
    params: [presence, assetKey],
  };
}

export function buildDigestStatements({
  assetKey,
  digests,
  limitation,
}: LedgerAsset): SqlStatement[] {
  return [
    {
      sql: 'UPDATE backup_assets SET sizeBytes = ?, limitation = ? WHERE assetKey = ?',
      params: [sumSizeBytes(digests), limitation, assetKey],
    },
    ...digests.map(({ sizeBytes, contentHash }, partIndex) => ({
      sql: 'INSERT OR REPLACE INTO backup_parts VALUES (?, ?, ?, ?)',
      params: [assetKey, partIndex, sizeBytes, contentHash],
    })),
  ];
}

/** For an asset whose bytes changed under the same revision: no space holds a verified copy. */
export function buildInvalidateStatements(assetKey: number): SqlStatement[] {
  return [
    'DELETE FROM backup_parts WHERE assetKey = ?',
    "DELETE FROM backup_items WHERE assetKey = ? AND state <> 'failed'",
    'UPDATE backup_assets SET sizeBytes = NULL WHERE assetKey = ?',
  ].map((sql) => ({ sql, params: [assetKey] }));
}
