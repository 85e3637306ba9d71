import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Access, Role } from '@tuckloft/core/contract/models/membership';
import type { Space } from '@tuckloft/core/contract/models/space';
import type { HubDatabase } from '../database/hub-database';
import type { NodeRecord } from '../nodes/node-models';
import { listMemberships, type Membership } from './memberships';

const NODE_USERS_QUERY = {
  name: 'users-by-node',
  text: `SELECT id AS key, owner_id AS id FROM nodes WHERE id = ANY($1) AND owner_id IS NOT NULL
    UNION ALL SELECT node_id, user_id FROM grants WHERE node_id = ANY($1) AND revoked_at IS NULL`,
};

interface NodeAccess {
  node: NodeRecord;
  role: Role;
}

/**
 * Every check starts from the caller's memberships, so anything outside them is `not_found`.
 * A revoked grant gives `access_removed`; too weak a role gives `forbidden` or `read_only`.
 */
export interface AccessControl {
  requireMember(userId: string, nodeId: string): Promise<NodeAccess>;
  requireOwner(userId: string, nodeId: string): Promise<NodeAccess>;
  requireSpace(userId: string, spaceId: string, access: Access): Promise<Space>;
  /** Returns the space of a file, which may be in the trash. */
  requireFileSpace(userId: string, fileId: string, access: Access): Promise<Space>;
  /** The owner of a node and its active members. */
  listUserIds(nodeId: string): Promise<string[]>;
}

function requireRole(membership: Membership | undefined): Role {
  if (!membership) throw new TuckloftError('not_found');
  if (!membership.role) throw new TuckloftError('access_removed');
  return membership.role;
}

export function createAccessControl(database: HubDatabase): AccessControl {
  async function requireMember(userId: string, nodeId: string): Promise<NodeAccess> {
    const memberships = await listMemberships(database, userId);
    const role = requireRole(memberships.find((membership) => membership.nodeId === nodeId));
    return { role, node: await database.nodes.findByPk(nodeId, { rejectOnEmpty: true }) };
  }

  /** Returns the first of `spaceIds` that the user can see. */
  async function requireAnySpace(
    userId: string,
    spaceIds: string[],
    access: Access,
  ): Promise<Space> {
    const memberships = await listMemberships(database, userId);
    const visibleSpaces = memberships.flatMap(({ spaces }) => spaces);
    const [space] = spaceIds.flatMap((spaceId) => visibleSpaces.filter(({ id }) => id === spaceId));
    if (!space) {
      const isRevoked = memberships.some(({ revokedSpaceIds }) =>
        revokedSpaceIds.some((id) => spaceIds.includes(id)),
      );
      throw new TuckloftError(isRevoked ? 'access_removed' : 'not_found');
    }
    if (access === 'readwrite' && space.access === 'read') throw new TuckloftError('read_only');
    return space;
  }

  return {
    requireMember,
    async requireOwner(userId, nodeId) {
      const nodeAccess = await requireMember(userId, nodeId);
      if (nodeAccess.role !== 'owner') {
        throw new TuckloftError('forbidden', 'Only the owner of this device can do that');
      }
      return nodeAccess;
    },
    requireSpace: (userId, spaceId, access) => requireAnySpace(userId, [spaceId], access),
    async requireFileSpace(userId, fileId, access) {
      // An id is unique only within a space: a move between spaces leaves a deleted row behind.
      const rows = await database.queryRows<{ spaceId: string }>(
        `SELECT space_id AS "spaceId" FROM file_entries WHERE id = $fileId
         ORDER BY deleted_at DESC NULLS FIRST`,
        { fileId },
      );
      const spaceIds = rows.map(({ spaceId }) => spaceId);
      return requireAnySpace(userId, spaceIds, access);
    },
    async listUserIds(nodeId) {
      const rows = await database.queryByKey<{ id: string }>(NODE_USERS_QUERY, nodeId);
      return rows.map(({ id }) => id);
    },
  };
}
