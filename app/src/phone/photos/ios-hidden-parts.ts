import type { AssetLimitation } from '@tuckloft/core/ports/backup-source';
import { getPermissionsAsync } from 'expo-media-library';
import { getAlbumsAsync, getAssetsAsync } from 'expo-media-library/legacy';
import pMemoize, { pMemoizeClear } from 'p-memoize';

/** Smart albums can be told apart only by title, which is in the app's language: English. */
const ALBUM_TITLES = ['Bursts', 'RAW'];

export type CheckHiddenParts = (assetId: string) => Promise<AssetLimitation | null>;

/** Returns null when one of the albums cannot be read, as with limited access. */
async function listAlbumAssetIds(): Promise<Set<string> | null> {
  if ((await getPermissionsAsync()).accessPrivileges !== 'all') return null;
  const albums = await getAlbumsAsync({ includeSmartAlbums: true });
  const assetIds = new Set<string>();
  for (const albumTitle of ALBUM_TITLES) {
    const album = albums.find(({ type, title }) => type === 'smartAlbum' && title === albumTitle);
    if (!album) return null;
    const { assets } = await getAssetsAsync({ album, first: album.assetCount });
    for (const { uri } of assets) assetIds.add(uri);
  }
  return assetIds;
}

/**
 * Deleting a photo also deletes the other frames of its burst and the RAW half of its pair, which
 * expo-media-library cannot read. Only the system's smart albums show which photos have them.
 */
export function createHiddenPartsCheck(): { checkAsset: CheckHiddenParts; clearCache(): void } {
  const getAssetIds = pMemoize(listAlbumAssetIds);
  return {
    async checkAsset(assetId) {
      const assetIds = await getAssetIds();
      if (!assetIds) return 'hiddenPartsUnknown';
      return assetIds.has(assetId) ? 'hiddenParts' : null;
    },
    clearCache: () => pMemoizeClear(getAssetIds),
  };
}
