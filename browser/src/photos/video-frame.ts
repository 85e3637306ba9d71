import { PREVIEW_MIME_TYPE } from '@tuckloft/core/contract/node/media-routes';

const MAX_FRAME_PIXELS = 1280;
/** A frame is certain to be drawable only after a seek. */
const FRAME_TIME_SECONDS = 0.1;

/** Returns an early frame of a video as a JPEG. */
export async function readVideoFrame(url: string): Promise<Uint8Array> {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    preload: 'metadata',
  });
  try {
    await new Promise((resolve, reject) => {
      video.onloadedmetadata = () => (video.currentTime = FRAME_TIME_SECONDS);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(`video failed to load: ${video.error?.message}`));
      video.src = url;
    });
    const scale = Math.min(1, MAX_FRAME_PIXELS / Math.max(video.videoWidth, video.videoHeight));
    const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return new Uint8Array(
      await (await canvas.convertToBlob({ type: PREVIEW_MIME_TYPE })).arrayBuffer(),
    );
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
