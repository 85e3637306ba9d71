import { TuckloftError } from '@tuckloft/core/contract/errors';
import { changeAccess } from '../access/access-changes';
import type { HubContext } from '../hub-context';
import { includeUserNodes } from './users';

/** Invalidates the device's token, and takes its key off the access list of every node. */
export async function signOutDevice(
  context: HubContext,
  userId: string,
  deviceId: string,
): Promise<void> {
  await changeAccess(context, async (change) => {
    const { transaction } = change;
    const deletedCount = await context.database.devices.destroy({
      where: { id: deviceId, userId },
      transaction,
    });
    if (deletedCount === 0) throw new TuckloftError('not_found', 'That device is not signed in');
    await includeUserNodes(context, change, userId);
    change.removedUserIds.add(userId);
  });
}
