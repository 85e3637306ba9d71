import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { encodeJpeg } from './encode-jpeg';

const MAX_FRAME_PIXELS = 1280;

/** Returns the first frame of a local video as a JPEG. */
export async function readVideoFrame(
  videoUri: string,
  maxEdgePixels = MAX_FRAME_PIXELS,
): Promise<Uint8Array> {
  const player = createVideoPlayer(null);
  try {
    // iOS returns no thumbnails until the source has loaded.
    await player.replaceAsync(videoUri);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: maxEdgePixels,
      maxHeight: maxEdgePixels,
    });
    if (!frame) throw new Error('generateThumbnailsAsync returned no frame');
    return await encodeJpeg(ImageManipulator.manipulate(frame));
  } finally {
    player.release();
  }
}
