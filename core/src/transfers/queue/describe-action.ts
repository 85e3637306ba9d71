import { getBaseName } from '../../rules/paths';
import type { FileAction } from '../transfer-queue';

/** Returns the text under which a queued action is listed in Transfers. */
export function describeAction({ name, operation }: FileAction): string {
  const describeFolder = (path: string) => getBaseName(path) || 'the top folder';
  switch (operation.type) {
    case 'createFolder':
      return `Create folder ${name}`;
    case 'move':
      return operation.parentPath === undefined
        ? `Rename ${name} to ${operation.name ?? name}`
        : `Move ${name} to ${describeFolder(operation.parentPath)}`;
    case 'copy':
      return `Copy ${name} to ${describeFolder(operation.parentPath)}`;
    case 'delete':
      return `Delete ${name}`;
    case 'restore':
      return `Restore ${name}`;
  }
}
