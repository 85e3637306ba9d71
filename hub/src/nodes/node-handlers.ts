import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { storageNodeRoutes } from '@tuckloft/core/contract/hub/storage-node-routes';
import { changeAccess } from '../access/access-changes';
import { limitCodeGuesses } from '../access/secret-codes';
import type { RouteHandlers } from '../http/route-handlers';
import type { HubContext } from '../hub-context';
import { lockOwnedNode } from './lock-node';
import { updateNodeSettings } from './node-settings';
import { getNodeView, listNodeViews } from './node-views';
import { claimNode } from './pairing';
import { promoteMirror } from './promote-mirror';
import { unpairNode } from './unpair-node';

export function createNodeHandlers(context: HubContext): RouteHandlers<typeof storageNodeRoutes> {
  const { access, database, clock } = context;
  return {
    'GET /nodes': (_input, { userId }) => listNodeViews(context, userId),
    async 'POST /nodes/claim'({ code }, caller) {
      const nodeId = await limitCodeGuesses(context, caller, () =>
        claimNode(context, caller.userId, code),
      );
      return { node: await getNodeView(context, caller.userId, nodeId) };
    },
    async 'PATCH /nodes/:id'(input, { userId }) {
      await access.requireOwner(userId, input.id);
      await updateNodeSettings(context, userId, input);
      return { node: await getNodeView(context, userId, input.id) };
    },
    async 'DELETE /nodes/:id'({ id }, { userId }) {
      await access.requireOwner(userId, id);
      await changeAccess(context, async (change) =>
        unpairNode(context, change, await lockOwnedNode(context, change, id, userId)),
      );
      return null;
    },
    async 'POST /nodes/:id/promote-mirror'({ id }, { userId }) {
      await access.requireOwner(userId, id);
      return { node: await getNodeView(context, userId, await promoteMirror(context, userId, id)) };
    },
    async 'POST /nodes/:id/backups'({ id }, { userId }) {
      const { role } = await access.requireMember(userId, id);
      if (role === 'read') throw new TuckloftError('read_only');
      await database.grants.update(
        { lastBackupAt: new Date(clock.now()) },
        { where: { nodeId: id, userId } },
      );
      return null;
    },
  };
}
