import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { remoteAppRoutes } from '@tuckloft/core/contract/hub/remote-app-routes';
import type { RouteHandlers } from '../http/route-handlers';
import type { HubContext } from '../hub-context';
import { defineRemoteAppModel, toRemoteApp, type RemoteAppRecord } from './remote-app-model';

export const MAX_REMOTE_APP_COUNT = 100;

export function createRemoteAppHandlers(
  context: HubContext,
): RouteHandlers<typeof remoteAppRoutes> {
  const { database, access } = context;
  const remoteApps = defineRemoteAppModel(database.sequelize);

  async function requireOwnEntry(userId: string, id: string): Promise<RemoteAppRecord> {
    const record = await remoteApps.findOne({ where: { id, ownerId: userId } });
    if (!record) throw new TuckloftError('not_found');
    await access.requireOwner(userId, record.nodeId);
    return record;
  }

  return {
    async 'GET /nodes/:id/remote-apps'({ id: nodeId }, { userId }) {
      await access.requireOwner(userId, nodeId);
      const records = await remoteApps.findAll({
        where: { nodeId, ownerId: userId },
        order: ['id'],
      });
      return {
        remoteApps: records
          .map(toRemoteApp)
          .sort((left, right) => left.name.localeCompare(right.name)),
        appsUrl: context.settings.appsUrl,
      };
    },

    async 'POST /nodes/:id/remote-apps'({ id: nodeId, ...settings }, { userId }) {
      const { node } = await access.requireOwner(userId, nodeId);
      if (!node.capabilities.remoteApps) {
        throw new TuckloftError('unsupported', 'This device cannot open remote apps');
      }
      const ownership = { nodeId, ownerId: userId };
      if ((await remoteApps.count({ where: ownership })) >= MAX_REMOTE_APP_COUNT) {
        throw new TuckloftError(
          'invalid_request',
          `A device can have at most ${MAX_REMOTE_APP_COUNT} remote apps`,
        );
      }
      return { remoteApp: toRemoteApp(await remoteApps.create({ ...ownership, settings })) };
    },

    async 'PUT /remote-apps/:id'({ id, ...settings }, { userId }) {
      const record = await requireOwnEntry(userId, id);
      return { remoteApp: toRemoteApp(await record.update({ settings })) };
    },

    async 'DELETE /remote-apps/:id'({ id }, { userId }) {
      const record = await requireOwnEntry(userId, id);
      await record.destroy();
      return null;
    },
  };
}
