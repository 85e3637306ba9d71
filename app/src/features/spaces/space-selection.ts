import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import type { Space, SpaceKind } from '@tuckloft/core/contract/models/space';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';

export function getSpaceLabel(space: Pick<Space, 'kind'>): string {
  return space.kind === 'private' ? 'Private' : 'Shared';
}

export function getSpaceIcon(space: Pick<Space, 'kind'>): 'lock' | 'people' {
  return space.kind === 'private' ? 'lock' : 'people';
}

/** A promoted mirror can have two spaces of one kind, and the second is "Private 2". */
export function getNumberedSpaceLabel({ node, space }: SpaceLocation): string {
  const index = listSpaces(node, space.kind).findIndex(({ id }) => id === space.id);
  return index > 0 ? `${getSpaceLabel(space)} ${index + 1}` : getSpaceLabel(space);
}

/** "Attic laptop · Private" */
export function getLocationLabel({ node, space }: SpaceLocation): string {
  return `${node.name} · ${getNumberedSpaceLabel({ node, space })}`;
}

/** Lists the spaces of `node`, starting with the one of `firstKind`. */
export function listSpaces(node: StorageNode, firstKind: SpaceKind = 'private'): Space[] {
  return [
    ...node.spaces.filter(({ kind }) => kind === firstKind),
    ...node.spaces.filter(({ kind }) => kind !== firstKind),
  ];
}

export function listSpaceLocations(nodes: StorageNode[]): SpaceLocation[] {
  return nodes.flatMap((node) => listSpaces(node).map((space) => ({ node, space })));
}

function countPrivateFiles({ node, space }: SpaceLocation): number {
  if (space.kind !== 'private') return 0;
  return node.spaceUsage.find(({ spaceId }) => spaceId === space.id)?.fileCount ?? 0;
}

/** Returns the space `spaceId`, else the private space with the most files, else the first space. */
export function resolveSelection(
  nodes: StorageNode[],
  spaceId: string | null,
): SpaceLocation | null {
  const locations = listSpaceLocations(nodes);
  locations.sort((left, right) => countPrivateFiles(right) - countPrivateFiles(left));
  return locations.find(({ space }) => space.id === spaceId) ?? locations[0] ?? null;
}
