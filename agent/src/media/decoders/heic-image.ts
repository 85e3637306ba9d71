import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { PreviewSize } from '@tuckloft/core/contract/node/media-routes';
import type { MainModule as Libheif } from 'libheif-js/libheif-wasm/libheif';
import type { Sharp } from 'sharp';
import { openImage } from './open-image';

// Values from libheif's C header. Its JavaScript wrapper cannot reach embedded thumbnails.
const COLORSPACE_RGB = 1;
const CHROMA_INTERLEAVED_RGB = 10;
const CHANNEL_INTERLEAVED = 10;
const ERROR_STRUCT_BYTES = 12;
const POINTER_BYTES = 4;

const CHANNEL_COUNT = 3;
const MIN_EMBEDDED_THUMBNAIL_WIDTH = 240;

/** Decodes the primary image or, for a thumbnail, the much cheaper embedded one where it exists. */
export async function openHeicImage(filePath: string, size: PreviewSize): Promise<Sharp> {
  const libheif = createRequire(import.meta.url)('libheif-js/wasm-bundle') as Libheif;
  const fileBytes = await readFile(filePath);
  const filePointer = libheif._malloc(fileBytes.byteLength);
  const context = libheif._heif_context_alloc();
  try {
    getHeap(libheif).set(fileBytes, filePointer);
    callWithOutput(libheif, (error) =>
      libheif._heif_context_read_from_memory_without_copy(
        error,
        context,
        filePointer,
        fileBytes.byteLength,
        0,
      ),
    );
    const primary = callWithOutput(libheif, (error, output) =>
      libheif._heif_context_get_primary_image_handle(error, context, output),
    );
    try {
      const thumbnail = size === 'thumbnail' ? decodeEmbeddedThumbnail(libheif, primary) : null;
      return thumbnail ?? decodeHandle(libheif, primary);
    } finally {
      libheif._heif_image_handle_release(primary);
    }
  } finally {
    libheif._heif_context_free(context);
    libheif._free(filePointer);
  }
}

function decodeEmbeddedThumbnail(libheif: Libheif, primary: number): Sharp | null {
  if (libheif._heif_image_handle_get_number_of_thumbnails(primary) === 0) return null;
  const thumbnailId = callWithOutput(libheif, (_error, output) =>
    libheif._heif_image_handle_get_list_of_thumbnail_IDs(primary, output, 1),
  );
  const thumbnail = callWithOutput(libheif, (error, output) =>
    libheif._heif_image_handle_get_thumbnail(error, primary, thumbnailId, output),
  );
  try {
    const isLargeEnough =
      libheif._heif_image_handle_get_width(thumbnail) >= MIN_EMBEDDED_THUMBNAIL_WIDTH;
    return isLargeEnough ? decodeHandle(libheif, thumbnail) : null;
  } catch {
    // Some cameras embed a thumbnail that libheif cannot decode, although it decodes the picture.
    return null;
  } finally {
    libheif._heif_image_handle_release(thumbnail);
  }
}

function decodeHandle(libheif: Libheif, handle: number): Sharp {
  const image = callWithOutput(libheif, (error, output) =>
    libheif._heif_decode_image(error, handle, output, COLORSPACE_RGB, CHROMA_INTERLEAVED_RGB, 0),
  );
  try {
    const width = libheif._heif_image_get_width(image, CHANNEL_INTERLEAVED);
    const height = libheif._heif_image_get_height(image, CHANNEL_INTERLEAVED);
    let planePointer = 0;
    const strideBytes = callWithOutput(libheif, (_error, output) => {
      planePointer = libheif._heif_image_get_plane_readonly(image, CHANNEL_INTERLEAVED, output);
    });
    const heap = getHeap(libheif);
    const rows = Array.from({ length: height }, (_, rowIndex) => {
      const rowPointer = planePointer + rowIndex * strideBytes;
      return heap.subarray(rowPointer, rowPointer + width * CHANNEL_COUNT);
    });
    return openImage(Buffer.concat(rows), { raw: { width, height, channels: CHANNEL_COUNT } });
  } finally {
    libheif._heif_image_release(image);
  }
}

/** Calls a C function that fills a `heif_error` and one 32-bit output, and returns that output. */
function callWithOutput(
  libheif: Libheif,
  callFunction: (errorPointer: number, outputPointer: number) => unknown,
): number {
  const errorPointer = libheif._malloc(ERROR_STRUCT_BYTES + POINTER_BYTES);
  const outputPointer = errorPointer + ERROR_STRUCT_BYTES;
  try {
    getHeap(libheif).writeUInt32LE(0, errorPointer);
    callFunction(errorPointer, outputPointer);
    const errorCode = getHeap(libheif).readUInt32LE(errorPointer);
    if (errorCode !== 0) throw new Error(`libheif failed with error code ${errorCode}`);
    return getHeap(libheif).readUInt32LE(outputPointer);
  } finally {
    libheif._free(errorPointer);
  }
}

/** The heap is replaced whenever it grows, so a view must not be kept across calls. */
function getHeap(libheif: Libheif): Buffer {
  return Buffer.from((libheif.HEAPU8 as Uint8Array).buffer);
}
