import { File } from 'expo-file-system';
import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** Renders `context` as a JPEG without metadata. */
export async function encodeJpeg(context: ImageManipulatorContext): Promise<Uint8Array> {
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(uri);
    return await file.bytes().finally(() => file.delete());
  } finally {
    image.release();
  }
}
