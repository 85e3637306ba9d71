import type { NodeMethods } from '@tuckloft/core/contract/control/node-methods';
import type { MethodHandlers } from '@tuckloft/core/control-channel/control-channel';
import type { SessionHandlers } from '@tuckloft/core/link/link-server';
import type { Catalog } from '../catalog/catalog';
import { getFileHash } from '../catalog/content-handlers';
import { toFileEntry } from '../catalog/stored-file';
import type { StorageServices } from '../storage-services';
import type { HubSession } from './hub-session';

export interface ControlHandlerParts {
  services: StorageServices;
  catalog: Catalog;
  hubSession: HubSession;
  sessionHandlers: SessionHandlers;
}

/** Everything that the hub may ask of a node. The node checks each named user again. */
export function createControlHandlers({
  services,
  catalog,
  hubSession,
  sessionHandlers,
}: ControlHandlerParts): MethodHandlers<NodeMethods> {
  return {
    ...sessionHandlers,
    async applyAccessList({ accessList }) {
      await hubSession.applyAccessList(accessList);
      return null;
    },
    async runFileOperation({ userId, deviceName, operationId, operation }) {
      const file = await catalog.runOperation(
        { userId, deviceName, devicePublicKey: null },
        operationId,
        operation,
      );
      // The operation has succeeded either way, and the outbox keeps its changes for a retry.
      await hubSession
        .publishChanges()
        .catch((err: unknown) => services.logger.warn({ err }, 'operation not published yet'));
      return { file: toFileEntry(file) };
    },
    getFileHash: ({ userId, fileId }) =>
      getFileHash(services, { userId, deviceName: '', devicePublicKey: null }, fileId),
  };
}
