import type { OpenAsset, SourceAsset } from '@tuckloft/core/ports/backup-source';
import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { createFilePart } from './file-part';
import { isLocationRedacted } from './location-access';
import { readVideoFrame } from './video-frame';

/** Reads the original in place. A motion photo is a single file. */
export async function openAndroidAsset({ id, name, type }: SourceAsset): Promise<OpenAsset> {
  const uri = await new Asset(id).getUri();
  return {
    parts: [createFilePart(name, new File(uri))],
    limitation: (await isLocationRedacted()) ? 'locationRemoved' : null,
    readVideoFrame: type === 'video' ? () => readVideoFrame(uri) : undefined,
    close: async () => {},
  };
}
