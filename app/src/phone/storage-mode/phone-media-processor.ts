import { withTimeout } from '@tuckloft/core/async/with-timeout';
import type { PreviewSize } from '@tuckloft/core/contract/node/media-routes';
import { systemClock } from '@tuckloft/core/ports/clock';
import type { Logger } from '@tuckloft/core/ports/logger';
import { splitPath } from '@tuckloft/core/rules/paths';
import {
  PREVIEW_EDGE_PIXELS,
  type MediaMetadata,
  type MediaProcessor,
  type MediaSource,
} from '@tuckloft/vault/media/media-processor';
import { File, type Directory } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import pLimit from 'p-limit';
import { getChildUri } from '../files/file-uri';
import { encodeJpeg } from '../photos/encode-jpeg';
import { readVideoFrame } from '../photos/video-frame';
import { readImageMetadata } from './image-metadata';

/** A picture is decoded whole, at 4 bytes a pixel. Above this the system could kill the app. */
const MAX_DECODED_PIXELS = 52_000_000;
const DECODE_TIMEOUT = {
  clock: systemClock,
  timeoutMs: 30_000,
  createTimeoutError: () => new Error('decoding timed out'),
};
/** Bounds the long edge of a video's frame. That of a thumbnail suits frames up to 2:1. */
const FRAME_EDGE_PIXELS: Record<PreviewSize, number> = {
  thumbnail: 2 * PREVIEW_EDGE_PIXELS.thumbnail,
  screen: PREVIEW_EDGE_PIXELS.screen,
};

async function readVideoMetadata(file: File): Promise<MediaMetadata> {
  const player = createVideoPlayer(null);
  try {
    const loading = new Promise<MediaMetadata>((resolve, reject) => {
      player.addListener('sourceLoad', ({ duration }) =>
        resolve(duration > 0 ? { durationMs: Math.round(duration * 1000) } : {}),
      );
      player.addListener('statusChange', ({ error }) => error && reject(new Error(error.message)));
      player.replaceAsync(file.uri).catch(reject);
    });
    return await withTimeout(loading, DECODE_TIMEOUT);
  } finally {
    player.release();
  }
}

async function renderImage(file: File, size: PreviewSize): Promise<Uint8Array | null> {
  const { width, height } = await readImageMetadata(file);
  if (!width || !height || width * height > MAX_DECODED_PIXELS) return null;
  const edgePixels = size === 'thumbnail' ? Math.min(width, height) : Math.max(width, height);
  const scale = Math.min(1, PREVIEW_EDGE_PIXELS[size] / edgePixels);
  const context = ImageManipulator.manipulate(file.uri);
  try {
    return await encodeJpeg(context.resize({ width: Math.ceil(width * scale) }));
  } finally {
    context.release();
  }
}

export function createPhoneMediaProcessor(root: Directory, logger: Logger): MediaProcessor {
  const limitDecoding = pLimit(1);
  const isVideo = ({ mimeType }: MediaSource) => mimeType.startsWith('video/');

  /** Resolves to null on any failure, because the system's decoders do not say which would pass. */
  function decodeFile<Result>({ diskPath }: MediaSource, decode: (file: File) => Promise<Result>) {
    return limitDecoding(() =>
      withTimeout(decode(new File(getChildUri(root, splitPath(diskPath)))), DECODE_TIMEOUT),
    ).catch((err: unknown) => {
      // Not a warning: the exported log would keep the file name in the decoder's message.
      logger.debug({ err }, 'media file not decoded');
      return null;
    });
  }

  return {
    canExtractVideoFrames: true,
    readMetadata: async (source) =>
      (await decodeFile(source, isVideo(source) ? readVideoMetadata : readImageMetadata)) ?? {},
    renderPreview: (source, size) =>
      decodeFile(source, (file) =>
        isVideo(source)
          ? readVideoFrame(file.uri, FRAME_EDGE_PIXELS[size])
          : renderImage(file, size),
      ),
  };
}
