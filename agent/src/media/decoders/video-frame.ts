import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);

const FFMPEG_TIMEOUT_MS = 20_000;
const MAX_FRAME_BYTES = 32_000_000;
/** Leaves out playlist formats, which would make ffmpeg open other files or URLs. */
const ALLOWED_FORMATS = 'mov,matroska,avi,mpegts,mpeg,asf,flv,ogg';

export async function isFfmpegInstalled(): Promise<boolean> {
  try {
    await runProgram('ffmpeg', ['-version'], { timeout: FFMPEG_TIMEOUT_MS });
    return true;
  } catch {
    return false;
  }
}

/** Returns an upright JPEG of the frame at one second, which skips a fade from black. */
export async function extractVideoFrame(filePath: string): Promise<Buffer> {
  const frame = await extractFrameAt(filePath, 1);
  // For a shorter clip ffmpeg succeeds without output.
  return frame.byteLength > 0 ? frame : extractFrameAt(filePath, 0);
}

async function extractFrameAt(filePath: string, positionSeconds: number): Promise<Buffer> {
  const { stdout } = await runProgram(
    'ffmpeg',
    [
      ['-nostdin', '-loglevel', 'fatal', '-threads', '1'],
      ['-protocol_whitelist', 'file', '-format_whitelist', ALLOWED_FORMATS],
      ['-ss', String(positionSeconds), '-i', `file:${filePath}`],
      ['-frames:v', '1', '-q:v', '3', '-f', 'mjpeg', 'pipe:1'],
    ].flat(),
    { encoding: 'buffer', maxBuffer: MAX_FRAME_BYTES, timeout: FFMPEG_TIMEOUT_MS },
  );
  return stdout;
}
