import type { AssetLimitation, OpenAsset, SourceAsset } from '@tuckloft/core/ports/backup-source';
import { getBaseName, splitExtension } from '@tuckloft/core/rules/paths';
import { File, type Directory } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Asset, MediaSubtype } from 'expo-media-library';
import { deleteIfPresent } from '../files/file-streams';
import { createFilePart } from './file-part';
import type { CheckHiddenParts } from './ios-hidden-parts';
import { assertFreeSpace, createTemporaryDirectory } from './temporary-files';
import { readVideoFrame } from './video-frame';

/** The stem under which Photos stores the rendered result of an edit. */
const RENDER_STEM = 'FullSizeRender';

/** Copies the asset out of the library, which downloads it from iCloud when necessary. */
export async function openIosAsset(
  sourceAsset: SourceAsset,
  checkHiddenParts: CheckHiddenParts,
): Promise<OpenAsset> {
  const directory = createTemporaryDirectory();
  try {
    const copy = await copyAsset(sourceAsset, directory);
    const findHiddenParts = sourceAsset.type === 'video' ? checkSlowMotion : checkHiddenParts;
    return {
      ...copy,
      limitation: copy.limitation ?? (await findHiddenParts(sourceAsset.id)),
      close: async () => deleteIfPresent(directory),
    };
  } catch (error) {
    // The library reports a full disk like any other failure.
    try {
      assertFreeSpace();
    } finally {
      deleteIfPresent(directory);
    }
    throw error;
  }
}

async function copyAsset(
  sourceAsset: SourceAsset,
  directory: Directory,
): Promise<Omit<OpenAsset, 'close'>> {
  const { id, type, createdAtMs } = sourceAsset;
  const asset = new Asset(id);
  // Asked first, because the calls below download the original. It also throws without permission,
  // where `copyAsync` would never settle.
  const isInCloud = await asset.getIsInCloud();
  const libraryUri = await asset.getUri();
  const libraryName = splitExtension(getBaseName(libraryUri));
  const isRenderedPhoto = type === 'photo' && libraryName.stem === RENDER_STEM;
  const { stem, extension } = splitExtension(sourceAsset.name);
  // The render of an edited HEIC or RAW file can be a JPEG.
  const file = new File(directory, `main${isRenderedPhoto ? libraryName.extension : extension}`);
  await copyAsync({ from: id, to: file.uri });

  // For a video `getUri` names the original, while `copyAsync` prefers the edited version.
  const isEdited = isRenderedPhoto || (type === 'video' && new File(libraryUri).size !== file.size);
  const clip = await copyLivePhotoClip(asset, directory);
  return {
    parts: (clip ? [file, clip] : [file]).map((part) =>
      createFilePart(stem + part.extension, part, createdAtMs ?? 0),
    ),
    limitation: getLimitation(isEdited, isInCloud),
    readVideoFrame: type === 'video' ? () => readVideoFrame(file.uri) : undefined,
  };
}

function getLimitation(isEdited: boolean, isInCloud: boolean): AssetLimitation | null {
  if (isEdited) return 'editWithoutOriginal';
  return isInCloud ? 'reducedCopy' : null;
}

/** The copy of a slow-motion video has every frame, but not the range that plays slowly. */
async function checkSlowMotion(assetId: string): Promise<AssetLimitation | null> {
  const subtypes = await new Asset(assetId).getMediaSubtypes();
  return subtypes.includes(MediaSubtype.HIGH_FRAME_RATE) ? 'hiddenParts' : null;
}

async function copyLivePhotoClip(asset: Asset, directory: Directory): Promise<File | null> {
  if (!(await asset.getMediaSubtypes()).includes(MediaSubtype.LIVE_PHOTO)) return null;
  const clipUri = await asset.getLivePhotoVideoUri();
  if (!clipUri) throw new Error(`getLivePhotoVideoUri returned null for Live Photo ${asset.id}`);
  // The library writes the clip to the system's temporary directory and never deletes it.
  const clip = new File(clipUri);
  await clip.move(directory);
  return clip;
}
