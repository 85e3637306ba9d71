import { Directory, Paths } from 'expo-file-system';

/**
 * Where the app keeps what the system must not purge. It is excluded from iCloud backups at
 * start-up, and the Files app on iOS hides it because its name starts with a dot.
 */
export function getPrivateDirectory(...names: string[]): Directory {
  return new Directory(Paths.document, '.private', ...names);
}
