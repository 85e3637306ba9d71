import { createTagOptions } from '@tuckloft/vault/media/image-tags';
import ExifReader, { type ExpandedTags } from 'exifreader';
import type { MediaFile } from '../worker-protocol';

/** Formats in which exifreader can locate the metadata without reading the whole file. */
const CONTAINER_MIME_TYPE_PATTERN = /^image\/(jpeg|png|webp|gif|hei[cf]|avif)/;
const TIFF_HEADER_BYTES = 2 * 1024 * 1024;

export async function readImageTags({ filePath, mimeType }: MediaFile): Promise<ExpandedTags> {
  const options = createTagOptions();
  try {
    return CONTAINER_MIME_TYPE_PATTERN.test(mimeType)
      ? await ExifReader.load(filePath, { ...options, length: 'auto', includeOffsets: true })
      : await ExifReader.load(filePath, { ...options, length: TIFF_HEADER_BYTES });
  } catch {
    // exifreader also rejects intact pictures that merely have no metadata.
    return {};
  }
}
