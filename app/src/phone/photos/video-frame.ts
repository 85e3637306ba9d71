import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

const MAX_FRAME_PIXELS = 1280;
const JPEG_QUALITY = 0.8;

/** Returns the first frame of a local video as a JPEG. */
export async function readVideoFrame(videoUri: string): Promise<Uint8Array> {
  const player = createVideoPlayer(null);
  try {
    // iOS returns no thumbnails until the source has loaded.
    await player.replaceAsync(videoUri);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: MAX_FRAME_PIXELS,
      maxHeight: MAX_FRAME_PIXELS,
    });
    if (!frame) throw new Error('generateThumbnailsAsync returned no frame');
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  } finally {
    player.release();
  }
}
