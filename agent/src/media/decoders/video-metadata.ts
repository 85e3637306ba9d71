import { open } from 'node:fs/promises';
import { parseMetadataDate } from '@tuckloft/core/rules/taken-at';
import type { MediaMetadata } from '@tuckloft/vault/media/media-processor';
import createMediaInfo, { type Track } from 'mediainfo.js';

export async function readVideoMetadata(filePath: string): Promise<MediaMetadata> {
  const tracks = await readTracks(filePath);
  const general = tracks.find((track) => track['@type'] === 'General');
  const video = tracks.find((track) => track['@type'] === 'Video');
  const isSideways = Math.round(Number(video?.Rotation ?? 0)) % 180 !== 0;
  return {
    // Recorded_Date has the camera's offset; Encoded_Date is in UTC.
    metadataDate:
      parseMetadataDate(general?.Recorded_Date ?? '') ??
      parseMetadataDate(general?.Encoded_Date ?? ''),
    width: (isSideways ? video?.Height : video?.Width) || undefined,
    height: (isSideways ? video?.Width : video?.Height) || undefined,
    durationMs: general?.Duration ? Math.round(general.Duration * 1000) : undefined,
    camera: general?.Encoded_Hardware_Name,
    location: parseLocation(general?.Recorded_Location ?? ''),
  };
}

async function readTracks(filePath: string): Promise<readonly Track[]> {
  const mediaInfo = await createMediaInfo();
  const file = await open(filePath);
  try {
    const result = await mediaInfo.analyzeData(
      (await file.stat()).size,
      async (length, position) => {
        const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
        return buffer.subarray(0, bytesRead);
      },
    );
    return result.media?.track ?? [];
  } finally {
    mediaInfo.close();
    await file.close();
  }
}

/** Parses MediaInfo's form of a position, `52.2097°N 0.8955°W`. */
function parseLocation(text: string): MediaMetadata['location'] {
  const match = /^(\d+\.\d+)°([NS]) (\d+\.\d+)°([EW])/.exec(text);
  if (!match) return undefined;
  const [, latitude, northOrSouth, longitude, eastOrWest] = match;
  return {
    latitude: Number(latitude) * (northOrSouth === 'N' ? 1 : -1),
    longitude: Number(longitude) * (eastOrWest === 'E' ? 1 : -1),
  };
}
