import type { SourceAsset, SourcePermission } from '@tuckloft/core/ports/backup-source';
import type { Gallery } from '@tuckloft/core/ports/gallery';
import {
  addListener,
  Album,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
  type AssetMetadata,
  type GranularPermission,
} from 'expo-media-library';
import { Platform } from 'react-native';
import { openAndroidAsset } from './android-assets';
import { openGallerySink } from './gallery-sink';
import { openIosAsset } from './ios-assets';
import { createHiddenPartsCheck } from './ios-hidden-parts';
import { formatRevision, isLocationRedacted } from './location-access';
import { clearTemporaryFiles } from './temporary-files';

const PAGE_SIZE = 5_000;
const MEDIA_PERMISSIONS: GranularPermission[] = ['photo', 'video'];
/** What `getFilename` throws for a deleted asset, on iOS and on Android. */
const MISSING_ASSET_CODES: unknown[] = ['ERR_ASSET_NOT_FOUND', 'ERR_ASSET_PROPERTY_NOT_FOUND'];

async function getPermission(): Promise<SourcePermission> {
  const { granted, canAskAgain, accessPrivileges } = await getPermissionsAsync(
    false,
    MEDIA_PERMISSIONS,
  );
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<void> {
  if ((await getPermission()) === 'limited') await presentPermissionsPicker(['photo', 'video']);
  else await requestPermissionsAsync(false, MEDIA_PERMISSIONS);
}

/** Restricted access gives assets a limitation, so lifting it must make new revisions. */
async function isAccessRestricted(): Promise<boolean> {
  return Platform.OS === 'ios' ? (await getPermission()) === 'limited' : isLocationRedacted();
}

async function* listAssets(albumId?: string): AsyncIterable<SourceAsset[]> {
  // On iOS a query of a deleted album throws.
  const album =
    albumId === undefined ? undefined : (await Album.getAll()).find(({ id }) => id === albumId);
  if (albumId !== undefined && !album) return;
  const isRestricted = await isAccessRestricted();
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const query = new Query()
      .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .limit(PAGE_SIZE)
      .offset(offset);
    const rows = await (album ? query.album(album) : query).exeForMetadata();
    yield rows.map((row) => toSourceAsset(row, isRestricted));
    if (rows.length < PAGE_SIZE) return;
  }
}

function toSourceAsset(row: AssetMetadata, isRestricted: boolean): SourceAsset {
  const isVideo = row.mediaType === MediaType.VIDEO;
  return {
    id: row.id,
    name: row.filename ?? (isVideo ? 'Video.mov' : 'Photo.jpg'),
    type: isVideo ? 'video' : 'photo',
    createdAtMs: row.creationTime ?? row.modificationTime,
    revision: formatRevision([row.modificationTime], isRestricted),
  };
}

async function getRevision(assetId: string): Promise<string | null> {
  // A new `Asset` each time, because on iOS an instance caches what it first read.
  const asset = new Asset(assetId);
  try {
    // On Android `getModificationTime` returns null for a deleted asset and for an undated one.
    await asset.getFilename();
  } catch (error) {
    if (error instanceof Error && 'code' in error && MISSING_ASSET_CODES.includes(error.code))
      return null;
    throw error;
  }
  return formatRevision([await asset.getModificationTime()], await isAccessRestricted());
}

export function createPhoneGallery(): Gallery {
  const isIos = Platform.OS === 'ios';
  const hiddenParts = createHiddenPartsCheck();
  return {
    getPermission,
    requestPermission,
    listAssets(albumId) {
      hiddenParts.clearCache();
      return listAssets(albumId);
    },
    getRevision,
    openAsset: isIos ? (asset) => openIosAsset(asset, hiddenParts.checkAsset) : openAndroidAsset,
    openSink: openGallerySink,
    clearTemporaryFiles,
    deleter: {
      effect: isIos ? 'recentlyDeleted' : 'permanent',
      deleteAssets: (assetIds) => Asset.delete(assetIds.map((id) => new Asset(id))),
    },
    listAlbums: async () =>
      Promise.all(
        (await Album.getAll()).map(async (album) => ({
          id: album.id,
          title: await album.getTitle(),
        })),
      ),
    subscribe(listener) {
      const subscription = addListener(listener);
      return () => subscription.remove();
    },
    // An asset id is a `ph:` or `content:` URI, which expo-image loads.
    getDisplayUri: (assetId) => assetId,
  };
}
