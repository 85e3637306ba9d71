import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import { getParentPath, isWithinPath } from '@tuckloft/core/rules/paths';
import type { BrowserEntry, Destination } from '../browser/browser-source';

export type DestinationPurpose = 'Move' | 'Copy' | 'Send';

export interface DestinationRequest {
  purpose: DestinationPurpose;
  entries: Pick<BrowserEntry, 'name' | 'path' | 'isFolder'>[];
  /** Where the entries are now. */
  source: { nodeId: string; spaceId?: string };
}

/** Sending goes to another node; moving and copying stay on the same one. */
export function isDestinationSpace(
  { purpose, source }: Omit<DestinationRequest, 'entries'>,
  { node, space }: SpaceLocation,
): boolean {
  const isOtherNode = node.id !== source.nodeId;
  return space.access === 'readwrite' && isOtherNode === (purpose === 'Send');
}

/** True for one of the requested folders, and for anything below it. */
export function isInsideEntries(
  { entries, source }: DestinationRequest,
  destination: Destination,
): boolean {
  return (
    destination.spaceId === source.spaceId &&
    entries.some((entry) => entry.isFolder && isWithinPath(destination.path, entry.path))
  );
}

export function isValidDestination(request: DestinationRequest, destination: Destination): boolean {
  const isCurrentFolder =
    destination.spaceId === request.source.spaceId &&
    request.entries.every((entry) => getParentPath(entry.path) === destination.path);
  return !isInsideEntries(request, destination) && !(request.purpose === 'Move' && isCurrentFolder);
}
