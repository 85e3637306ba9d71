import { v4 as createUuid } from 'uuid';
import type { SpaceDirectories } from '../vault-context';

export const SHARED_DIRECTORY = '/Shared';
export const PRIVATE_DIRECTORY = '/Private';
export const COPIES_DIRECTORY = '/Copies';
export const ARCHIVE_DIRECTORY = '/Set aside';

export const METADATA_DIRECTORY = '/.tuckloft';
export const MARKER_PATH = `${METADATA_DIRECTORY}/marker.json`;
export const MARKER_BACKUP_PATH = `${METADATA_DIRECTORY}/marker.backup.json`;
export const INDEX_PATH = `${METADATA_DIRECTORY}/index.sqlite`;
export const LOCK_PATH = `${METADATA_DIRECTORY}/lock`;
export const INTENT_PATH = `${METADATA_DIRECTORY}/intent.json`;
export const RESERVE_PATH = `${METADATA_DIRECTORY}/reserve`;
export const STAGING_DIRECTORY = `${METADATA_DIRECTORY}/staging`;
export const SPACES_DIRECTORY = `${METADATA_DIRECTORY}/spaces`;

/** Returns an unused path. Whatever is there at the next start-up is removed, unless it can resume. */
export function createStagingPath(): string {
  return `${STAGING_DIRECTORY}/${createUuid()}`;
}

export function getJournalPath({ metadataPath }: SpaceDirectories): string {
  return `${metadataPath}/journal.jsonl`;
}

export function getTrashDirectory({ metadataPath }: SpaceDirectories): string {
  return `${metadataPath}/trash`;
}

export function getVersionsDirectory({ metadataPath }: SpaceDirectories): string {
  return `${metadataPath}/versions`;
}

/** Holds content that is being fetched from another node. Unlike staging, a restart keeps it. */
export function getIncomingDirectory({ metadataPath }: SpaceDirectories): string {
  return `${metadataPath}/incoming`;
}

export function getTrashPath(directories: SpaceDirectories, fileId: string): string {
  return `${getTrashDirectory(directories)}/${fileId}`;
}

export function getVersionPath(
  directories: SpaceDirectories,
  file: { id: string; version: number },
): string {
  return `${getVersionsDirectory(directories)}/${file.id}.${file.version}`;
}
