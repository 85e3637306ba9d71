import type { Directory } from 'expo-file-system';

/**
 * Returns the URI of `names` below a `file:` directory. expo-file-system's own joining leaves `[`,
 * `]` and `|` unescaped, and Android refuses a URI that holds them.
 */
export function getChildUri(directory: Pick<Directory, 'uri'>, names: string[]): string {
  return [directory.uri.replace(/\/$/, ''), ...names.map(encodeURIComponent)].join('/');
}
