import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';

const FRAME_SIZE = { width: 640, height: 360 };
const FRAMES_PER_SECOND = 5;
/** The RIFF header and the header of the one `VP8 ` chunk. */
const WEBP_HEADER_BYTES = 20;

/** Builds a seekable WebM of noise without ffmpeg: a lossy WebP picture is one VP8 key frame. */
export async function createSampleVideo(durationSeconds: number): Promise<Uint8Array> {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const picture = await sharp({
    create: { ...FRAME_SIZE, channels: 3, background: 'black', noise },
  })
    .webp()
    .toBuffer();
  const keyFrame = picture.subarray(WEBP_HEADER_BYTES);
  const decoderConfig = {
    codec: 'vp8',
    codedWidth: FRAME_SIZE.width,
    codedHeight: FRAME_SIZE.height,
  };

  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  const track = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(track);
  await output.start();
  for (let index = 0; index < durationSeconds * FRAMES_PER_SECOND; index++) {
    const packet = new EncodedPacket(
      keyFrame,
      'key',
      index / FRAMES_PER_SECOND,
      1 / FRAMES_PER_SECOND,
    );
    await track.add(packet, { decoderConfig });
  }
  await output.finalize();
  if (!output.target.buffer) throw new Error('the muxer produced no output');
  return new Uint8Array(output.target.buffer);
}
