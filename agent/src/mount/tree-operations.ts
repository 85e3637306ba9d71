import { getParentPath, isWithinPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import type { Request } from 'express';
import {
  ForbiddenError,
  LockedError,
  PreconditionFailedError,
  ResourceTreeNotCompleteError,
  type AuthResponse,
  type Method,
  type Plugin,
  type Resource,
} from 'nephele';
import { DriveResource, type MountState } from './drive-resource';

/** The result of `getLockPermission` when no lock is in the way. */
const LOCK_PERMISSION_GRANTED = 2;

interface Exchange {
  request: Request;
  response: AuthResponse;
  method: Method;
}

interface Relocation {
  resource: Resource;
  destination: Resource;
  overwrite: string | undefined;
}

function toDriveResource(resource: Resource): DriveResource {
  if (!(resource instanceof DriveResource)) throw new TypeError('resource is not a DriveResource');
  return resource;
}

/**
 * Replaces Nephele's DELETE, COPY and MOVE, which handle a folder entry by entry. One operation on
 * the node keeps ids and versions, and puts a deleted folder in the trash as one item.
 */
export function createTreeOperations({ drive, locks }: MountState): Plugin {
  async function requireUnlockedTree({ request, response, method }: Exchange, root: DriveResource) {
    const lockedResources = locks
      .listLocksWithin(root.location.path)
      .map(({ resource }) => resource);
    for (const resource of [root, ...lockedResources]) {
      const permission = await method.getLockPermission(
        request,
        response,
        resource,
        response.locals.user,
      );
      if (permission !== LOCK_PERMISSION_GRANTED) throw new LockedError('The resource is locked');
    }
  }

  async function requireParentFolder(path: string): Promise<void> {
    const parentPath = getParentPath(path);
    if (parentPath === ROOT_PATH || (await drive.findEntry(parentPath))?.isFolder) return;
    throw new ResourceTreeNotCompleteError('The destination folder does not exist');
  }

  /** Runs `operation` after moving what it overwrites to the trash, and undoes that on failure. */
  async function runRelocation(
    exchange: Exchange,
    relocation: Relocation,
    operation: (url: URL) => Promise<unknown>,
  ) {
    const source = toDriveResource(relocation.resource);
    const destination = toDriveResource(relocation.destination);
    const { path, entry } = destination.location;
    const isCaseChange =
      exchange.request.method === 'MOVE' &&
      entry?.id === source.getEntry().id &&
      path !== source.location.path;
    const overlapsSource =
      isWithinPath(path, source.location.path) || isWithinPath(source.location.path, path);
    if (overlapsSource && !isCaseChange)
      throw new ForbiddenError('The source and the destination overlap');
    const replacedEntry = isCaseChange ? null : entry;
    if (replacedEntry && relocation.overwrite === 'F')
      throw new PreconditionFailedError('The destination exists');
    await requireParentFolder(path);
    await requireUnlockedTree(exchange, destination);

    if (replacedEntry) await destination.delete();
    try {
      await operation(await destination.getCanonicalUrl());
    } catch (error) {
      if (replacedEntry) await drive.runOperation({ type: 'restore', fileId: replacedEntry.id });
      throw error;
    }
    exchange.response.status(replacedEntry ? 204 : 201).end();
  }

  // Returning false tells Nephele that the response has been sent.
  return {
    async beforeDelete(request, response, { method, resource }) {
      await requireUnlockedTree({ request, response, method }, toDriveResource(resource));
      await toDriveResource(resource).delete();
      response.status(204).end();
      return false;
    },
    async beforeMove(request, response, { method, ...relocation }) {
      const source = toDriveResource(relocation.resource);
      await requireUnlockedTree({ request, response, method }, source);
      await runRelocation({ request, response, method }, relocation, (url) => source.move(url));
      return false;
    },
    async beforeCopy(request, response, { method, depth, ...relocation }) {
      const source = toDriveResource(relocation.resource);
      const { path } = toDriveResource(relocation.destination).location;
      const omitsMembers = depth === '0' && source.location.isFolder;
      await runRelocation({ request, response, method }, relocation, (url) =>
        omitsMembers ? drive.createFolder(path) : source.copy(url),
      );
      return false;
    },
  };
}
