import { changeAccess } from '../access/access-changes';
import { deleteListings } from '../files/file-writes';
import type { HubContext } from '../hub-context';
import { unpairNode } from '../nodes/unpair-node';
import { includeUserNodes, loadUser } from './users';

/** Deletes the hub's records of a user. No file on any disk is touched. */
export async function deleteAccount(context: HubContext, userId: string): Promise<void> {
  const { database, clock } = context;
  await changeAccess(context, async (change) => {
    const { transaction } = change;
    const user = await loadUser(context, userId, transaction);
    await includeUserNodes(context, change, userId);
    for (const node of await database.nodes.findAll({ where: { ownerId: userId }, transaction })) {
      await unpairNode(context, change, node);
    }
    await database.nodes.update(
      { manifest: null },
      { where: { lastOwnerId: userId }, transaction },
    );
    await database.grants.update(
      { revokedAt: new Date(clock.now()) },
      { where: { userId, revokedAt: null }, transaction },
    );
    const privateSpaces = await database.spaces.findAll({
      where: { ownerUserId: userId },
      transaction,
    });
    const privateSpaceIds = privateSpaces.map(({ id }) => id);
    await deleteListings(database, privateSpaceIds, transaction);
    await user.destroy({ transaction });
  });
}
