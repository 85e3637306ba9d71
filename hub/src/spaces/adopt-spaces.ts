import { randomUUID } from 'node:crypto';
import type { StorageManifest } from '@tuckloft/core/contract/control/hub-methods';
import type { AccessChange } from '../access/access-changes';
import type { UserRecord } from '../accounts/account-models';
import type { HubContext } from '../hub-context';
import { createAttachment } from '../nodes/node-attachment';
import type { NodeRecord } from '../nodes/node-models';
import { invalidateOutboxCursor } from '../sync/outbox-cursors';
import { ensurePrivateSpace, ensureSharedSpace } from './ensure-spaces';
import type { SpaceRecord } from './space-model';
import { transferSpaces } from './transfer-spaces';

interface Adoption {
  node: NodeRecord;
  owner: UserRecord;
}

/** Recreates spaces that only the disk remembers. A member's stays hidden until they join again. */
async function recreateSpaces(
  { database, clock }: HubContext,
  { transaction }: AccessChange,
  { node, owner }: Adoption,
  spaces: StorageManifest['spaces'],
): Promise<void> {
  await invalidateOutboxCursor(database, node.id, transaction);
  await database.spaces.bulkCreate(
    spaces.map(({ id, kind, ownerEmail }) => ({
      ...createAttachment(node.id, owner.id),
      id,
      kind,
      ownerEmail: kind === 'private' ? ownerEmail : null,
      ownerUserId: kind === 'private' && ownerEmail === owner.email ? owner.id : null,
      attachedAt: new Date(clock.now()),
    })),
    { ignoreDuplicates: true, transaction },
  );
}

/** Keeps the spaces and grants of the node's previous disk apart, until that disk is paired again. */
async function isolateDetachedRows(
  { database }: HubContext,
  { transaction }: AccessChange,
  { node, owner }: Adoption,
): Promise<void> {
  const options = { where: { accountId: owner.id, lastNodeId: node.id }, transaction };
  const lastNodeId = randomUUID();
  await database.spaces.update({ lastNodeId }, options);
  await database.grants.update({ lastNodeId }, options);
}

/** The disk of a node that was replaced is out of date, and must not displace the newer one. */
function isServedBySuccessor(node: NodeRecord, space: SpaceRecord): boolean {
  return node.formerSpaceIds.includes(space.id) && space.nodeId !== null;
}

/**
 * Gives a node that is being claimed its spaces: those on its disk if they are this owner's, else
 * those that it had when this owner removed it, else new ones. A node can put anything in its
 * manifest, so a space id of another account is never attached and no grant is created from it.
 * Returns the members that only the disk remembers, who need a new invitation.
 */
export async function adoptSpaces(
  context: HubContext,
  change: AccessChange,
  adoption: Adoption,
): Promise<StorageManifest['members']> {
  const { spaces } = context.database;
  const { node, owner } = adoption;
  const { transaction } = change;
  const manifest = node.manifest?.ownerEmail === owner.email ? node.manifest : null;
  const diskSpaces = manifest?.spaces ?? [];

  const knownSpaces = await spaces.findAll({
    where: { id: diskSpaces.map(({ id }) => id) },
    transaction,
  });
  const unknownSpaces = diskSpaces.filter(
    (space) => !knownSpaces.some(({ id }) => id === space.id),
  );
  const ownDiskSpace = knownSpaces.find(
    (space) => space.accountId === owner.id && !isServedBySuccessor(node, space),
  );
  const detachedSpace = await spaces.findOne({
    where: { accountId: owner.id, lastNodeId: node.id },
    transaction,
  });
  const ownSpace = ownDiskSpace ?? (unknownSpaces.length === 0 ? detachedSpace : null);
  if (detachedSpace && ownSpace?.lastNodeId !== node.id)
    await isolateDetachedRows(context, change, adoption);
  if (ownSpace) {
    await transferSpaces(context, change, {
      accountId: owner.id,
      sourceNodeId: ownSpace.lastNodeId,
      targetNode: node,
    });
  }
  if (unknownSpaces.length > 0) await recreateSpaces(context, change, adoption, unknownSpaces);

  const attachment = createAttachment(node.id, owner.id);
  await ensureSharedSpace(context, attachment, transaction);
  await ensurePrivateSpace(
    context,
    attachment,
    { userId: owner.id, email: owner.email },
    transaction,
  );
  return manifest && !ownSpace && unknownSpaces.length > 0 ? manifest.members : [];
}
