import { lstatSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { joinPath } from '@tuckloft/core/rules/paths';

export type SourceEntry = { localPath: string; remotePath: string } & (
  | { kind: 'file'; sizeBytes: number }
  | { kind: 'emptyDirectory' }
  /** A symbolic link, socket, pipe or device. */
  | { kind: 'special' }
  | { kind: 'unreadable'; error: unknown }
);

// Synchronous calls are several times faster here, and nothing else runs during the walk.
function* walkEntry(
  localPath: string,
  remotePath: string,
  readStat: typeof statSync,
): Generator<SourceEntry> {
  const paths = { localPath, remotePath };
  let childNames: string[];
  try {
    const stat = readStat(localPath);
    if (!stat.isDirectory()) {
      yield stat.isFile()
        ? { ...paths, kind: 'file', sizeBytes: stat.size }
        : { ...paths, kind: 'special' };
      return;
    }
    childNames = readdirSync(localPath);
  } catch (error) {
    yield { ...paths, kind: 'unreadable', error };
    return;
  }
  if (childNames.length === 0) yield { ...paths, kind: 'emptyDirectory' };
  for (const name of childNames)
    yield* walkEntry(join(localPath, name), joinPath(remotePath, name), lstatSync);
}

/**
 * Lists what `cp -r localPath` would copy into `parentPath`; `dir/.` copies the contents of `dir`.
 * A symbolic link is followed only when it is `localPath` itself. Throws when that does not exist.
 */
export function walkSource(localPath: string, parentPath: string): SourceEntry[] {
  statSync(localPath);
  const name = basename(localPath);
  const remotePath = ['', '.', '..'].includes(name) ? parentPath : joinPath(parentPath, name);
  return [...walkEntry(localPath, remotePath, statSync)];
}
