import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { memberRoutes } from '@tuckloft/core/contract/hub/member-routes';
import { changeAccess } from '../access/access-changes';
import { limitCodeGuesses } from '../access/secret-codes';
import { loadUser } from '../accounts/users';
import type { RouteHandlers } from '../http/route-handlers';
import type { HubContext } from '../hub-context';
import { getNodeView } from '../nodes/node-views';
import { sendEraseNotice } from './erase-notices';
import { getGrantView, listGrantViews } from './grant-views';
import { requireOwnedGrant, revokeGrant, updateGrant } from './grants';
import { acceptInvite, createInvite, listOpenInvites } from './invites';

export function createMemberHandlers(context: HubContext): RouteHandlers<typeof memberRoutes> {
  const { access, database } = context;
  return {
    async 'POST /nodes/:id/invites'(input, { userId }) {
      const { node } = await access.requireOwner(userId, input.id);
      if (node.isReadOnly) throw new TuckloftError('read_only', 'This device is read-only');
      return { invite: await createInvite(context, node.id, input.access) };
    },
    async 'GET /nodes/:id/invites'({ id }, { userId }) {
      await access.requireOwner(userId, id);
      return { invites: await listOpenInvites(context, id) };
    },
    async 'DELETE /invites/:code'({ code }, { userId }) {
      // Anybody but the owner gets the answer for an unknown code, so this cannot test guesses.
      const ownedNodes = await database.nodes.findAll({ where: { ownerId: userId } });
      const where = { code, usedBy: null, nodeId: ownedNodes.map(({ id }) => id) };
      if ((await database.invites.destroy({ where })) === 0) throw new TuckloftError('not_found');
      return null;
    },
    async 'POST /invites/accept'({ code }, caller) {
      const nodeId = await limitCodeGuesses(context, caller, () =>
        changeAccess(context, async (change) =>
          acceptInvite(
            context,
            change,
            code,
            await loadUser(context, caller.userId, change.transaction),
          ),
        ),
      );
      return { node: await getNodeView(context, caller.userId, nodeId) };
    },
    async 'GET /nodes/:id/grants'({ id }, { userId }) {
      await access.requireOwner(userId, id);
      return { grants: await listGrantViews(context, id) };
    },
    async 'PATCH /grants/:id'({ id, ...changes }, caller) {
      const grant = await requireOwnedGrant(context, caller.userId, id);
      await updateGrant(context, grant, changes, caller);
      return { grant: await getGrantView(context, grant) };
    },
    async 'DELETE /grants/:id'({ id }, caller) {
      await revokeGrant(context, await requireOwnedGrant(context, caller.userId, id), caller);
      return null;
    },
    async 'POST /grants/:id/erase-notice'({ id }, { userId }) {
      const grant = await requireOwnedGrant(context, userId, id);
      await sendEraseNotice(context, grant);
      return { grant: await getGrantView(context, grant) };
    },
  };
}
