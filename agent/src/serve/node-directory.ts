import { join } from 'node:path';

/** The part of the home directory that holds the node's key, access list, status and logs. */
export function getNodeDirectory(homeDirectory: string): string {
  return join(homeDirectory, 'node');
}
