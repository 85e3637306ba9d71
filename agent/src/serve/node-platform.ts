import { existsSync } from 'node:fs';
import type { NodePlatform } from '@tuckloft/core/contract/models/storage-node';

/** Files that identify Synology, QNAP, Unraid, OpenMediaVault and TrueNAS. */
const NAS_MARKER_PATHS = [
  '/etc/synoinfo.conf',
  '/etc/config/qpkg.conf',
  '/etc/unraid-version',
  '/etc/openmediavault',
  '/data/freenas-v1.db',
];

export function getNodePlatform(
  systemPlatform: NodeJS.Platform = process.platform,
  hasPath: (path: string) => boolean = existsSync,
): NodePlatform {
  if (systemPlatform === 'win32') return 'windows';
  if (systemPlatform === 'darwin') return 'macos';
  return NAS_MARKER_PATHS.some((path) => hasPath(path)) ? 'nas' : 'linux';
}
