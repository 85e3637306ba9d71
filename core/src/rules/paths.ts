import { TuckloftError } from '../contract/errors';
import { MAX_NAME_BYTES, MAX_PATH_BYTES, MAX_PATH_DEPTH } from './limits';

export const ROOT_PATH = '/';

const textEncoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return textEncoder.encode(text).byteLength;
}

/** A UTF-16 unit takes at most 3 bytes, so most text needs no encoding to tell. */
function exceedsUtf8Bytes(text: string, maxBytes: number): boolean {
  return text.length * 3 > maxBytes && countUtf8Bytes(text) > maxBytes;
}

/** Returns the NFC form of one path segment. Throws `invalid_name` with the cause. */
export function normalizeName(rawName: string): string {
  const name = rawName.normalize('NFC');
  if (name === '') throw new TuckloftError('invalid_name', 'Enter a name');
  if (name === '.' || name === '..') {
    throw new TuckloftError('invalid_name', `A name cannot be "${name}"`);
  }
  if (name.includes('/')) throw new TuckloftError('invalid_name', 'A name cannot contain "/"');
  if (/[\0\ud800-\udfff]/u.test(name)) {
    throw new TuckloftError('invalid_name', 'The name contains a character that cannot be stored');
  }
  if (exceedsUtf8Bytes(name, MAX_NAME_BYTES)) {
    throw new TuckloftError('invalid_name', `A name can be at most ${MAX_NAME_BYTES} bytes long`);
  }
  return name;
}

/** Returns the canonical form of a path inside a space: NFC, one leading slash, no trailing one. */
export function normalizePath(rawPath: string): string {
  if (!rawPath.startsWith('/'))
    throw new TuckloftError('invalid_path', 'A path must start with "/"');
  const segments = splitPath(rawPath);
  if (segments.length > MAX_PATH_DEPTH) {
    throw new TuckloftError('invalid_path', `A path can be at most ${MAX_PATH_DEPTH} levels deep`);
  }
  const path = `/${segments.map(normalizeName).join('/')}`;
  if (exceedsUtf8Bytes(path, MAX_PATH_BYTES)) {
    throw new TuckloftError('invalid_path', `A path can be at most ${MAX_PATH_BYTES} bytes long`);
  }
  return path;
}

export function splitPath(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '');
}

export function joinPath(parentPath: string, name: string): string {
  return parentPath === ROOT_PATH ? `/${name}` : `${parentPath}/${name}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || ROOT_PATH;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Splits `notes.txt` into `notes` and `.txt`. A leading dot starts no extension. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const dotIndex = name.lastIndexOf('.');
  if (dotIndex <= 0) return { stem: name, extension: '' };
  return { stem: name.slice(0, dotIndex), extension: name.slice(dotIndex) };
}

/** Returns the key under which a name or path is unique regardless of letter case. */
export function foldCase(nameOrPath: string): string {
  // Final sigma is the one context-dependent lowercase mapping.
  return nameOrPath.normalize('NFC').toLowerCase().replaceAll('ς', 'σ');
}

/** True when `path` is `ancestorPath` or its descendant. */
export function isWithinPath(path: string, ancestorPath: string): boolean {
  return (
    ancestorPath === ROOT_PATH || `${foldCase(path)}/`.startsWith(`${foldCase(ancestorPath)}/`)
  );
}

/** Inserts `suffix` before the extension, and shortens the name as needed to fit `maxBytes`. */
export function addNameSuffix(name: string, suffix: string, maxBytes = MAX_NAME_BYTES): string {
  const parts = splitExtension(name);
  const isExtensionKept = countUtf8Bytes(suffix + parts.extension) < maxBytes;
  const ending = isExtensionKept ? suffix + parts.extension : suffix;
  const characters = [...(isExtensionKept ? parts.stem : name)];
  while (characters.length > 0 && countUtf8Bytes(characters.join('') + ending) > maxBytes) {
    characters.pop();
  }
  return characters.join('') + ending;
}

/** The names that keep both files: `a.txt` for number 1, then `a (2).txt` and so on. */
export function getNumberedName(name: string, number: number, maxBytes?: number): string {
  return number === 1 ? name : addNameSuffix(name, ` (${number})`, maxBytes);
}
