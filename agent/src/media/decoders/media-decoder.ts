import type { PreviewSize } from '@tuckloft/core/contract/node/media-routes';
import { describeImageTags } from '@tuckloft/vault/media/image-tags';
import { PREVIEW_EDGE_PIXELS, type MediaMetadata } from '@tuckloft/vault/media/media-processor';
import type { Sharp } from 'sharp';
import type { MediaFile } from '../worker-protocol';
import { openHeicImage } from './heic-image';
import { readImageTags } from './image-metadata';
import { openImage } from './open-image';
import { isRawImage, openRawPreview } from './raw-image';
import { extractVideoFrame } from './video-frame';
import { readVideoMetadata } from './video-metadata';

const JPEG_QUALITY = 80;

export async function readMetadata(file: MediaFile): Promise<MediaMetadata> {
  if (file.mimeType.startsWith('video/')) return readVideoMetadata(file.filePath);
  const [tags, uprightSize] = await Promise.all([
    readImageTags(file),
    // The date of a picture whose pixels are damaged is still worth having.
    readUprightSize(file).catch(() => undefined),
  ]);
  return { ...describeImageTags(tags), width: uprightSize?.width, height: uprightSize?.height };
}

export async function renderPreview(file: MediaFile, size: PreviewSize): Promise<Uint8Array> {
  const edgePixels = PREVIEW_EDGE_PIXELS[size];
  const image = await openMedia(file, size);
  return image
    .resize(edgePixels, edgePixels, {
      fit: size === 'thumbnail' ? 'outside' : 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

async function readUprightSize(file: MediaFile): Promise<{ width: number; height: number }> {
  if (isRawImage(file.mimeType)) return openRawPreview(file);
  return (await openImage(file.filePath).metadata()).autoOrient;
}

async function openMedia(file: MediaFile, size: PreviewSize): Promise<Sharp> {
  if (file.mimeType.startsWith('video/')) return openImage(await extractVideoFrame(file.filePath));
  if (isRawImage(file.mimeType)) return (await openRawPreview(file)).image;
  const image = openImage(file.filePath);
  // sharp reads the header of a HEIC file, whatever its extension, but has no HEVC decoder.
  const { compression } = await image.metadata();
  return compression === 'hevc' ? openHeicImage(file.filePath, size) : image;
}
