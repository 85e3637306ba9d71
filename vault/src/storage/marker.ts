import type { StorageManifest } from '@tuckloft/core/contract/control/hub-methods';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { AccessList } from '@tuckloft/core/contract/models/access-list';
import { accessSchema } from '@tuckloft/core/contract/models/membership';
import { spaceKindSchema } from '@tuckloft/core/contract/models/space';
import { joinPath } from '@tuckloft/core/rules/paths';
import { fromString } from 'uint8arrays';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod';
import type { Disk } from '../disk/disk';
import { readJsonFile, writeFileAtomically } from '../disk/disk-files';
import { addIdSuffix, toDiskName } from '../disk/disk-names';
import {
  MARKER_BACKUP_PATH,
  MARKER_PATH,
  PRIVATE_DIRECTORY,
  SHARED_DIRECTORY,
  SPACES_DIRECTORY,
} from './layout';

const FORMAT_VERSION = 1;

const copySourceSchema = z.object({ nodeId: z.uuid(), name: z.string() });

const markerSpaceSchema = z.object({
  id: z.uuid(),
  kind: spaceKindSchema,
  ownerEmail: z.string().nullable(),
  contentPath: z.string(),
  metadataPath: z.string(),
  /** Set while the space is the second copy of another node's space. */
  source: copySourceSchema.optional(),
  /** Where a promotion in progress moves `contentPath`. */
  adoptedPath: z.string().optional(),
});
export type MarkerSpace = z.infer<typeof markerSpaceSchema>;
export type CopiedSpace = MarkerSpace & { source: z.infer<typeof copySourceSchema> };

const markerSchema = z.object({
  formatVersion: z.int(),
  storageId: z.uuid(),
  /** Null until the first pairing. */
  ownerEmail: z.string().nullable(),
  spaces: z.array(markerSpaceSchema),
  members: z.array(z.object({ email: z.string(), access: accessSchema })),
});
export type Marker = z.infer<typeof markerSchema>;

export function createMarker(storageId: string = createUuid()): Marker {
  return { formatVersion: FORMAT_VERSION, storageId, ownerEmail: null, spaces: [], members: [] };
}

/** Returns null when there is no marker. A damaged one is read from its backup. */
export async function readMarker(disk: Disk): Promise<Marker | null> {
  if (!(await disk.stat(MARKER_PATH))) return null;
  const header = await readJsonFile(disk, MARKER_PATH, markerSchema.pick({ formatVersion: true }));
  if (header && header.formatVersion > FORMAT_VERSION) {
    throw new TuckloftError(
      'unsupported',
      'This storage folder was set up by a newer Tuckloft. Update to open it',
    );
  }
  const marker =
    (await readJsonFile(disk, MARKER_PATH, markerSchema)) ??
    (await readJsonFile(disk, MARKER_BACKUP_PATH, markerSchema));
  if (!marker) {
    throw new TuckloftError('disk_error', `${MARKER_PATH} in the storage folder is damaged`);
  }
  return marker;
}

export function encodeMarker(marker: Marker): Uint8Array {
  return fromString(`${JSON.stringify(marker, null, 2)}\n`);
}

export async function writeMarker(disk: Disk, marker: Marker): Promise<void> {
  await writeFileAtomically(disk, MARKER_BACKUP_PATH, encodeMarker(marker));
  await writeFileAtomically(disk, MARKER_PATH, encodeMarker(marker));
}

function getOwnerEmail(accessList: AccessList | null): string | null {
  return accessList?.users.find(({ role }) => role === 'owner')?.email ?? null;
}

export function belongsToAnotherOwner(marker: Marker, accessList: AccessList | null): boolean {
  const ownerEmail = getOwnerEmail(accessList);
  return ownerEmail !== null && marker.ownerEmail !== null && ownerEmail !== marker.ownerEmail;
}

/** Adds the spaces and people of `accessList`. A space that the hub no longer lists is kept. */
export function mergeAccessList(marker: Marker, accessList: AccessList | null): Marker {
  if (!accessList) return marker;
  const spaces = marker.spaces.map((space) => ({ ...space }));
  const isListed = (space: MarkerSpace) => accessList.spaces.some(({ id }) => id === space.id);
  for (const { id, kind, ownerEmail } of accessList.spaces) {
    if (spaces.some((space) => space.id === id)) continue;
    // A hub that lost its database may give a known person's space a new id.
    const predecessor = spaces.find(
      (space) =>
        space.kind === kind && space.ownerEmail === ownerEmail && !space.source && !isListed(space),
    );
    if (predecessor) predecessor.id = id;
    else spaces.push(createMarkerSpace({ id, kind, ownerEmail }, spaces));
  }
  const members = accessList.users.flatMap(({ email, role }) =>
    role === 'owner' ? [] : [{ email, access: role }],
  );
  return { ...marker, ownerEmail: getOwnerEmail(accessList) ?? marker.ownerEmail, spaces, members };
}

export function createMarkerSpace(
  space: Pick<MarkerSpace, 'id' | 'kind' | 'ownerEmail'>,
  otherSpaces: MarkerSpace[],
  basePath = '',
): MarkerSpace {
  // Windows rules apply everywhere, so that the disk can move between systems.
  const userName = toDiskName(
    (space.ownerEmail ?? space.id).replaceAll('/', '_'),
    space.id,
    'windows',
  );
  const path =
    basePath + (space.kind === 'shared' ? SHARED_DIRECTORY : joinPath(PRIVATE_DIRECTORY, userName));
  const isTaken = otherSpaces.some(({ contentPath }) => contentPath === path);
  // A space that was given a new id keeps the metadata directory of its old one.
  const metadataPath = joinPath(SPACES_DIRECTORY, space.id);
  const isMetadataTaken = otherSpaces.some((other) => other.metadataPath === metadataPath);
  return {
    ...space,
    contentPath: isTaken ? addIdSuffix(path, space.id) : path,
    metadataPath: isMetadataTaken ? joinPath(SPACES_DIRECTORY, createUuid()) : metadataPath,
  };
}

export function toManifest(marker: Marker | null): StorageManifest | null {
  if (!marker?.ownerEmail) return null;
  return {
    ownerEmail: marker.ownerEmail,
    spaces: marker.spaces
      .filter(({ source }) => !source)
      .map(({ id, kind, ownerEmail }) => ({ id, kind, ownerEmail })),
    members: marker.members,
  };
}
