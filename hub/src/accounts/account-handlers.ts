import type { accountRoutes } from '@tuckloft/core/contract/hub/account-routes';
import { changeAccess } from '../access/access-changes';
import type { RouteHandlers } from '../http/route-handlers';
import type { HubContext } from '../hub-context';
import { deleteAccount } from './delete-account';
import { requestSignInCode, signIn } from './sign-in';
import { signOutDevice } from './sign-out';
import { includeUserNodes, loadUser, toUser } from './users';

export function createAccountHandlers(context: HubContext): RouteHandlers<typeof accountRoutes> {
  return {
    async 'POST /auth/code'(request, caller) {
      await requestSignInCode(context, request, caller);
      return null;
    },
    'POST /auth/verify': (request, caller) => signIn(context, request, caller),
    async 'POST /auth/sign-out'(_input, { userId, deviceId }) {
      await signOutDevice(context, userId, deviceId);
      return null;
    },
    async 'GET /account'(_input, { userId }) {
      return { user: toUser(context, await loadUser(context, userId)) };
    },
    'PATCH /account': ({ displayName }, { userId }) =>
      changeAccess(context, async (change) => {
        const { transaction } = change;
        const user = await loadUser(context, userId, transaction);
        await includeUserNodes(context, change, userId);
        return { user: toUser(context, await user.update({ displayName }, { transaction })) };
      }),
    async 'DELETE /account'(_input, { userId }) {
      await deleteAccount(context, userId);
      return null;
    },
    async 'GET /account/devices'(_input, { userId, deviceId }) {
      const devices = await context.database.devices.findAll({
        where: { userId },
        order: [['createdAt', 'DESC']],
      });
      return {
        devices: devices.map(({ id, name, platform, createdAt, lastUsedAt }) => ({
          id,
          name,
          platform,
          createdAt: createdAt.toISOString(),
          lastUsedAt: lastUsedAt.toISOString(),
          isCurrent: id === deviceId,
        })),
      };
    },
    async 'DELETE /account/devices/:id'({ id }, { userId }) {
      await signOutDevice(context, userId, id);
      return null;
    },
  };
}
