import { normalizeName, splitPath } from '@tuckloft/core/rules/paths';
import { BadRequestError } from 'nephele';

function decodeSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    throw new BadRequestError('The URL is not valid percent-encoded UTF-8');
  }
}

/** Each segment is checked after decoding, so an encoded slash or `..` cannot leave the drive. */
export function parseDrivePath({ pathname }: Pick<URL, 'pathname'>): string {
  return `/${splitPath(pathname).map(decodeSegment).map(normalizeName).join('/')}`;
}

export function toDriveUrl(path: string, baseUrl: URL): URL {
  return new URL(path.split('/').map(encodeURIComponent).join('/'), baseUrl);
}
