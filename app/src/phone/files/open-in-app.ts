import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { ContentSource } from '@tuckloft/core/gateway/content-gateway';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { appendFileStream, deleteIfPresent } from './file-streams';
import { getChildUri } from './file-uri';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export async function openInApp(localUri: string, mimeType: string): Promise<void> {
  const file = new File(localUri);
  if (!file.exists) throw new TuckloftError('not_found', 'The file has been moved or deleted');
  if (Platform.OS === 'ios') return shareAsync(file.uri);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch (cause) {
    throw new TuckloftError('unsupported', 'No app on this phone opens this kind of file', {
      cause,
    });
  }
}

const getCacheDirectory = () => new Directory(Paths.cache, 'opened');

export function clearCachedContent(): void {
  deleteIfPresent(getCacheDirectory());
}

/** Copies the content to the cache, which keeps only the file opened last. Returns its URI. */
export async function cacheContent(source: ContentSource, signal: AbortSignal): Promise<string> {
  clearCachedContent();
  const file = new File(getChildUri(getCacheDirectory(), [source.name]));
  await appendFileStream(file, source.readRange({ offset: 0 }, signal));
  return file.uri;
}
