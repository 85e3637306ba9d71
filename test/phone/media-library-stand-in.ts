import type { AssetMetadata, PermissionResponse } from 'expo-media-library';
import { Platform } from 'react-native';

export interface LibraryAsset extends Partial<Omit<AssetMetadata, 'mediaType'>> {
  id: string;
  mediaType: 'image' | 'video' | 'audio';
  uri: string;
  albumId?: string;
  smartAlbumTitle?: string;
  subtypes?: string[];
  isInCloud?: boolean;
  /** Null for a Live Photo whose clip the library cannot produce. */
  livePhotoVideoUri?: string | null;
}

/** The state behind the stand-in of expo-media-library, which follows the library's native source. */
export const library = {
  assets: [] as LibraryAsset[],
  smartAlbumTitles: [] as string[],
  permission: {} as Partial<PermissionResponse>,
};

function getAsset(assetId: string): LibraryAsset {
  const asset = library.assets.find(({ id }) => id === assetId);
  const code = Platform.OS === 'ios' ? 'ERR_ASSET_NOT_FOUND' : 'ERR_ASSET_PROPERTY_NOT_FOUND';
  if (!asset) throw Object.assign(new Error(`asset not found: ${assetId}`), { code });
  return asset;
}

function getIosAsset(assetId: string): LibraryAsset {
  if (Platform.OS !== 'ios') throw new Error('method is only available on iOS');
  return getAsset(assetId);
}

export class Asset {
  static create = jest.fn<Promise<Asset>, [string]>();
  static delete = async (assets: Asset[]) => {
    library.assets = library.assets.filter((asset) => !assets.some(({ id }) => id === asset.id));
  };

  constructor(readonly id: string) {}

  getFilename = async () => getAsset(this.id).filename;
  getModificationTime = async () => getAsset(this.id).modificationTime ?? null;
  getIsInCloud = async () => getIosAsset(this.id).isInCloud ?? false;
  getLivePhotoVideoUri = async () => getIosAsset(this.id).livePhotoVideoUri;
  getMediaSubtypes = async () =>
    getIosAsset(this.id).livePhotoVideoUri === undefined
      ? (getAsset(this.id).subtypes ?? [])
      : ['livePhoto'];

  /** Downloads the original, as the real method does. */
  async getUri() {
    getAsset(this.id).isInCloud = false;
    return getAsset(this.id).uri;
  }
}

export class Query {
  private assets = library.assets;
  private startIndex = 0;
  private maxCount = Infinity;

  within(_field: string, mediaTypes: string[]) {
    this.assets = this.assets.filter(({ mediaType }) => mediaTypes.includes(mediaType));
    return this;
  }

  album({ id }: { id: string }) {
    this.assets = this.assets.filter(({ albumId }) => albumId === id);
    return this;
  }

  orderBy = () => this;
  limit = (maxCount: number) => Object.assign(this, { maxCount });
  offset = (startIndex: number) => Object.assign(this, { startIndex });

  async exeForMetadata() {
    const page = this.assets.slice(this.startIndex, this.startIndex + this.maxCount);
    return page.map((asset) => ({
      filename: null,
      creationTime: null,
      modificationTime: null,
      ...asset,
    }));
  }
}

export const Album = {
  getAll: async () =>
    [...new Set(library.assets.flatMap(({ albumId }) => albumId ?? []))].map((id) => ({ id })),
};
export const AssetField = { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' };
export const MediaType = { IMAGE: 'image', VIDEO: 'video' };
export const MediaSubtype = { LIVE_PHOTO: 'livePhoto', HIGH_FRAME_RATE: 'highFrameRate' };
export const getPermissionsAsync = async () => library.permission;
export const requestPermissionsAsync = jest.fn();
export const presentPermissionsPicker = jest.fn();

// The legacy API, for smart albums.
export const getAlbumsAsync = async () =>
  library.smartAlbumTitles.map((title) => ({ type: 'smartAlbum', title }));
export const getAssetsAsync = async ({ album }: { album: { title: string } }) => ({
  assets: library.assets
    .filter(({ smartAlbumTitle }) => smartAlbumTitle === album.title)
    .map(({ id }) => ({ uri: id })),
});
